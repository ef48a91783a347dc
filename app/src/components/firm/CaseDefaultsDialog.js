import { useFieldForm } from "../../hooks/useFieldForm";
import FormDialog from "../common/FormDialog";
import CaseDefaultFields, { neededDefaults } from "./CaseDefaultFields";

export default function CaseDefaultsDialog({ integration, onSave, onDismiss }) {
  const form = useFieldForm({ fields: neededDefaults, values: integration, onSubmit: onSave });
  return (
    <FormDialog
      form={form}
      title="Defaults for new cases"
      subtitle="Cases that came in earlier stay as they are"
      icon="options-outline"
      submit={{ label: "Save and sync" }}
      onDismiss={onDismiss}
    >
      <CaseDefaultFields form={form} />
    </FormDialog>
  );
}
