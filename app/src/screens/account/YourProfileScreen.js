import { profileFields } from "../../../../rules/accounts/accountFields";
import Field from "../../components/forms/Field";
import FormPage from "../../components/forms/FormPage";
import ConnectionNote from "../../components/sync/ConnectionNote";
import { useFieldForm } from "../../hooks/useFieldForm";
import { useSession } from "../../hooks/useSession";
import { useIsOnline } from "../../hooks/useSynced";
import { accountCalls } from "../../services/api/accountCalls";
import { refreshUser } from "../../services/session";
import { showToast } from "../../services/toast";

export default function YourProfileScreen({ navigation }) {
  const { api, user } = useSession();
  const form = useFieldForm({
    fields: profileFields,
    values: user,
    async onSubmit(profile) {
      await accountCalls.saveProfile(api, profile);
      await refreshUser();
      showToast("Saved");
      navigation.popTo("Main", { screen: "Account" });
    },
  });
  return (
    <FormPage form={form} title="Edit profile" disabled={!useIsOnline()}>
      <ConnectionNote what="Changing your profile" />
      <Field
        form={form}
        name="displayName"
        autoComplete="name"
        hint="Colleagues see it on your notes and changes."
        isLast
      />
    </FormPage>
  );
}
