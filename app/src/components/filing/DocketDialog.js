import { checkDocketEntry, docketFields } from "../../../../rules/filing/filingRules";
import { todayAtCourt } from "../../../../rules/packets/requirements";
import { useFieldForm } from "../../hooks/useFieldForm";
import { useNow } from "../../hooks/useNow";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useWorkspace } from "../../hooks/useSession";
import { recordDocketEntry } from "../../services/api/filingCalls";
import { showToast } from "../../services/toast";
import FormDialog from "../common/FormDialog";
import Field from "../forms/Field";

/** Records a filing made by hand or, while one is pending, what the court's docket shows of it. */
export default function DocketDialog({ onClose }) {
  const workspace = useWorkspace();
  const caseRecord = useOpenCase();
  const { instant: now } = useNow();
  const { id, filingPending } = caseRecord;
  const form = useFieldForm({
    fields: docketFields,
    values: filingPending ? {} : { filed: true, petitionDate: todayAtCourt(caseRecord, now) },
    check: (given) => checkDocketEntry(given, caseRecord, now),
    async onSubmit(entry) {
      await recordDocketEntry(workspace, id, entry);
      onClose();
      showToast(entry.filed ? "Filing recorded" : "Recorded as not filed");
    },
  });
  return (
    <FormDialog
      form={form}
      title={filingPending ? "What the docket shows" : "Record a filing"}
      subtitle={
        filingPending
          ? "Search the court's CM/ECF for the debtor first."
          : "From the court's notice of filing"
      }
      icon="create-outline"
      submit={{ label: "Record" }}
      onDismiss={onClose}
    >
      {filingPending && <Field form={form} name="filed" />}
      <Field form={form} name="caseNumber" />
      <Field form={form} name="petitionDate" hint="The deadlines count from this date." />
      <Field form={form} name="receiptNumber" isLast />
    </FormDialog>
  );
}
