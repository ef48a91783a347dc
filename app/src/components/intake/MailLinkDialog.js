import { linkMailFields } from "../../../../rules/intake/intakeRequest";
import { useFieldForm } from "../../hooks/useFieldForm";
import { useWorkflow } from "../../hooks/useWorkflow";
import FormDialog from "../common/FormDialog";
import Field from "../forms/Field";

export default function MailLinkDialog({ onSend, onDismiss }) {
  const form = useFieldForm({
    fields: linkMailFields,
    values: { email: useWorkflow().debtor.email },
    onSubmit: ({ email }) => onSend(email).then(onDismiss),
  });
  return (
    <FormDialog
      form={form}
      title="E-mail the link"
      subtitle="The message does not mention bankruptcy."
      icon="mail-outline"
      submit={{ label: "Send e-mail" }}
      onDismiss={onDismiss}
    >
      <Field form={form} name="email" isLast />
    </FormDialog>
  );
}
