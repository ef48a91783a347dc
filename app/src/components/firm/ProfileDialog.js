import { shapedValues } from "../../../../rules/fields/fieldTree";
import { patchBetween } from "../../../../rules/patches";
import { useFieldForm } from "../../hooks/useFieldForm";
import { useFirmCall } from "../../hooks/useFirmCall";
import { showToast } from "../../services/toast";
import { firmProfileRead } from "../../sync/reads/formReads";
import FormDialog from "../common/FormDialog";
import FieldList from "../forms/FieldList";

const FOR_STAFF = { forClient: false };

/** Edits some `fields` of the firm's profile, and saves what changed to `path`. */
export default function ProfileDialog({ fields, values, path, ...dialog }) {
  const call = useFirmCall(firmProfileRead);

  async function save(edited) {
    await call("PUT", path, patchBetween(shapedValues(fields, values), shapedValues(fields, edited)));
    dialog.onDismiss();
    showToast("Saved");
  }

  const form = useFieldForm({ fields, values, context: FOR_STAFF, onSubmit: save });
  return (
    <FormDialog form={form} submit={{ label: "Save changes" }} {...dialog}>
      <FieldList form={form} names={Object.keys(fields)} title={dialog.title} />
    </FormDialog>
  );
}
