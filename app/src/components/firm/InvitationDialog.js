import { invitationFields } from "../../../../rules/accounts/invitationFields";
import { useFieldForm } from "../../hooks/useFieldForm";
import { useFirmCall } from "../../hooks/useFirmCall";
import { showToast } from "../../services/toast";
import FormDialog from "../common/FormDialog";
import Field from "../forms/Field";

export default function InvitationDialog({ onDismiss }) {
  const call = useFirmCall();
  const form = useFieldForm({
    fields: invitationFields,
    async onSubmit(invitation) {
      const { delivery } = await call("POST", "/firm/invitations", invitation);
      showToast(
        delivery === "email"
          ? "Invitation sent"
          : "This server sends no mail yet. The invitation is in its terminal.",
      );
      onDismiss();
    },
  });
  return (
    <FormDialog
      form={form}
      title="Invite a colleague"
      icon="mail-outline"
      submit={{ label: "Send invitation" }}
      onDismiss={onDismiss}
    >
      <Field form={form} name="email" isLast />
    </FormDialog>
  );
}
