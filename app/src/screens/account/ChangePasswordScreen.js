import { passwordChangeFields } from "../../../../rules/accounts/accountFields";
import Notice from "../../components/common/Notice";
import Field from "../../components/forms/Field";
import FormPage from "../../components/forms/FormPage";
import ConnectionNote from "../../components/sync/ConnectionNote";
import { useFieldForm } from "../../hooks/useFieldForm";
import { useSession } from "../../hooks/useSession";
import { useIsOnline } from "../../hooks/useSynced";
import { accountCalls } from "../../services/api/accountCalls";
import { rememberPassword } from "../../services/session";
import { showToast } from "../../services/toast";

export default function ChangePasswordScreen({ navigation }) {
  const { api, user } = useSession();
  const form = useFieldForm({
    fields: passwordChangeFields,
    async onSubmit(passwords) {
      await accountCalls.changePassword(api, passwords);
      await rememberPassword(user.id, passwords.newPassword);
      showToast("Password changed");
      navigation.popTo("Main", { screen: "Account" });
    },
  });
  return (
    <FormPage form={form} title="Change password" submitLabel="Save password" disabled={!useIsOnline()}>
      <ConnectionNote what="Changing your password" />
      <Field form={form} name="currentPassword" autoComplete="current-password" />
      <Field form={form} name="newPassword" autoComplete="new-password" isLast />
      <Notice text="Your other devices will be signed out. Their unsent changes are kept until you sign in again." />
    </FormPage>
  );
}
