import { useMemo, useState } from "react";
import { debtorNames } from "../../../rules/cases/caseDebtors";
import { orderGaps } from "../../../rules/credit/creditRequest";
import { connectionGap } from "../../../rules/integrations/providers";
import { orderReport, uploadReport } from "../services/api/creditCalls";
import { chooseFiles } from "../services/files/pickFiles";
import { useFieldForm } from "./useFieldForm";
import { useIntegration } from "./useIntegration";
import { useWorkspace } from "./useSession";
import { useWorkflow } from "./useWorkflow";

const consentField = (name) => ({
  kind: "flag",
  label: `${name} has given consent`,
  initial: false,
  refusal: (isGiven) => !isGiven && "A credit report needs this debtor's consent.",
});

/** The form that takes each debtor's consent, and then orders a report (`submit`) or takes one as a file (`upload`). */
export function useCreditRequest(onDone) {
  const workspace = useWorkspace();
  const workflow = useWorkflow();
  const { id: caseId, debtorName, jointDebtorName } = workflow.caseRecord;
  const [key] = useState(() => workspace.newId());
  const [isUploading, setUploading] = useState(false);
  const fields = useMemo(
    () =>
      Object.fromEntries(
        debtorNames({ debtorName, jointDebtorName }).map((name, place) => [
          `consent${place}`,
          consentField(name),
        ]),
      ),
    [debtorName, jointDebtorName],
  );
  const form = useFieldForm({ fields, onSubmit: () => orderReport(workspace, caseId, key).then(onDone) });

  async function sendChosenFile() {
    const [file] = await chooseFiles({ multiple: false });
    if (file) await uploadReport(workspace, caseId, file).then(onDone);
  }

  async function upload() {
    setUploading(true);
    await form.submitWith(sendChosenFile);
    setUploading(false);
  }

  return {
    form,
    upload,
    isUploading,
    gaps: orderGaps(workflow),
    unconnected: connectionGap(useIntegration("credit")),
  };
}
