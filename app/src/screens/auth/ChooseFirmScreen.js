import { useState } from "react";
import { joinFields, newFirmFields } from "../../../../rules/accounts/firmFields";
import WelcomePage from "../../components/auth/WelcomePage";
import FilterTabs from "../../components/common/FilterTabs";
import TextLink from "../../components/common/TextLink";
import Field from "../../components/forms/Field";
import SubmitButton from "../../components/forms/SubmitButton";
import { useFieldForm } from "../../hooks/useFieldForm";
import { useSession } from "../../hooks/useSession";
import { accountCalls } from "../../services/api/accountCalls";
import { refreshUser, signOut } from "../../services/session";

const ways = [
  { value: "create", label: "Create a firm" },
  { value: "join", label: "Join a firm" },
];

export default function ChooseFirmScreen() {
  const { api, user } = useSession();
  const [way, setWay] = useState("create");

  const entering = (call) => async (values) => {
    // An earlier try may have worked though its answer was lost.
    await call(api, values).catch((error) => error.code === "already_member" || Promise.reject(error));
    await refreshUser();
  };
  const newFirm = useFieldForm({ fields: newFirmFields, onSubmit: entering(accountCalls.createFirm) });
  const invite = useFieldForm({ fields: joinFields, onSubmit: entering(accountCalls.joinFirm) });

  return (
    <WelcomePage
      title={`Welcome, ${user.displayName}`}
      intro="Cases belong to a firm. Start yours, or join your colleagues."
    >
      <FilterTabs label="Your firm" options={ways} value={way} onChange={setWay} />
      {way === "create" && (
        <>
          <Field form={newFirm} name="name" autoComplete="organization" isLast />
          <Field
            form={newFirm}
            name="isAttorney"
            hint="You will be the firm's admin. Only attorneys can file and close cases."
          />
          <SubmitButton form={newFirm} label="Create firm" />
        </>
      )}
      {way === "join" && (
        <>
          <Field
            form={invite}
            name="inviteCode"
            autoCapitalize="characters"
            hint="Your firm's admin finds it under Account."
            isLast
          />
          <SubmitButton form={invite} label="Join firm" />
        </>
      )}
      <TextLink label="Sign out" onPress={signOut} />
    </WelcomePage>
  );
}
