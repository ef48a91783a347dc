import { connectionFields } from "../../../../rules/integrations/providers";
import { useFieldForm } from "../../hooks/useFieldForm";
import FormDialog from "../common/FormDialog";
import Field from "../forms/Field";
import CaseDefaultFields, { neededDefaults } from "./CaseDefaultFields";

const withDefaults = { ...connectionFields, ...neededDefaults };

export default function ConnectDialog({ label, asksDefaults, onConnect, onDismiss }) {
  const fields = asksDefaults ? withDefaults : connectionFields;
  const form = useFieldForm({ fields, values: { connected: true }, onSubmit: onConnect });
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
        isLast={!asksDefaults}
      />
      {asksDefaults && <CaseDefaultFields form={form} />}
    </FormDialog>
  );
}
