import { connectionFields } from "../../../../rules/integrations/providers";
import { useFieldForm } from "../../hooks/useFieldForm";
import FormDialog from "../common/FormDialog";
import Field from "../forms/Field";

export default function ConnectDialog({ label, onConnect, onDismiss }) {
  const form = useFieldForm({ fields: connectionFields, values: { connected: true }, onSubmit: onConnect });
  return (
    <FormDialog
      form={form}
      title={label}
      subtitle="Your firm's login with this partner"
      icon="link-outline"
      submit={{ label: "Connect" }}
      onDismiss={onDismiss}
    >
      <Field form={form} name="username" autoCapitalize="none" />
      <Field
        form={form}
        name="password"
        autoComplete="new-password"
        hint="It is stored encrypted, and never shown again."
        isLast
      />
    </FormDialog>
  );
}
