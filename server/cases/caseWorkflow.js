import { debtorsIn } from "../../rules/cases/caseDebtors.js";
import { readWorkflow } from "../../rules/workflow/readWorkflow.js";
import { debtStore } from "../debts/debtStore.js";
import { sectionStore, unsealSsns } from "../workflow/sectionStore.js";

export const caseDataOf = async ({ db, actor }, caseRecord) => ({
  caseRecord,
  sections: await sectionStore.list(db, actor, { caseId: caseRecord.id }),
  debts: await debtStore.list(db, actor, { caseId: caseRecord.id }),
});

export async function workflowOf(request, caseRecord) {
  const { sections, debts } = await caseDataOf(request, caseRecord);
  return readWorkflow(caseRecord, sections, debts);
}

/** Who the debtors are, for a partner: with full SSNs, whose use the caller must write to the history. */
export async function identifiedDebtors(request, workflow) {
  const ssns = await unsealSsns(request, workflow.caseRecord.id);
  return debtorsIn(workflow).map(
    ({ person, name, firstName, middleName, lastName, suffix, ssn, ein, address }) => ({
      name,
      firstName,
      middleName,
      lastName,
      suffix,
      ssn: ssn && ssns[person],
      ein,
      address,
    }),
  );
}
