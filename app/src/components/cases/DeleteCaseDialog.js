import { invalid } from "../../../../rules/problems";
import { searchWords } from "../../../../rules/search";
import { useFieldForm } from "../../hooks/useFieldForm";
import { useWorkspace } from "../../hooks/useSession";
import { showTab } from "../../navigation/moves";
import { deleteCase } from "../../services/api/caseCalls";
import { showToast } from "../../services/toast";
import FormDialog from "../common/FormDialog";
import Words from "../common/Words";
import Field from "../forms/Field";

const fields = {
  name: { kind: "text", label: "Type the debtor's name to confirm", required: "Type the debtor's name." },
};

export default function DeleteCaseDialog({ record, onDismiss }) {
  const workspace = useWorkspace();
  const form = useFieldForm({
    fields,
    async onSubmit({ name }) {
      if (searchWords(name).join() !== searchWords(record.debtorName).join())
        throw invalid({ name: "That is not this debtor's name." });
      await deleteCase(workspace, record.id);
      showToast("Case deleted");
      showTab("Cases");
    },
  });

  return (
    <FormDialog
      form={form}
      submit={{ label: "Delete for good", variant: "danger" }}
      title="Delete this case?"
      icon="trash-outline"
      tone="red"
      onDismiss={onDismiss}
    >
      <Words>
        The case of <Words weight="bold">{record.debtorName}</Words> and everything in it will be deleted for
        the whole firm. This cannot be undone.
      </Words>
      <Field form={form} name="name" isLast />
    </FormDialog>
  );
}
