import { debtKind } from "../../rules/debts/debtKind.js";
import { creditorsAmong } from "../../rules/debts/debtLists.js";
import { validValues } from "../../rules/fields/checkFields.js";
import { idFilter, listQuery } from "../../rules/records/listQuery.js";
import { checkVersion } from "../../rules/records/versions.js";
import { blankSection, sectionId, sectionKind } from "../../rules/workflow/sectionKind.js";
import { noSsnSaved, setSsnsApart, showSsnActions, showSsnFields } from "../../rules/workflow/sectionSsns.js";
import { workflowStepAfter } from "../../rules/workflow/steps.js";
import { memoryRecordRoutes, pageOf } from "./memoryRecords.js";

function readSection({ records, params }) {
  const id = sectionId(records.find("case", params.id).id, params.section);
  return records.table("section").get(id) ?? blankSection(id);
}

function saveSection(request) {
  const { records, body } = request;
  const current = readSection(request);
  checkVersion(sectionKind, current, body.version);
  return writeSection(records, "update", current, body);
}

export function writeSection(records, action, current, body) {
  const values = sectionKind.check(current, body);
  const { ssns, ...shown } = setSsnsApart({ ...current, ...values });
  records.table("ssns").set(current.id, { ...records.table("ssns").get(current.id), ...ssns });
  return records.write("section", action, current, { ...values, ...shown });
}

function showSsn({ records, params, body }) {
  const caseId = records.find("case", params.id).id;
  const recordId = sectionId(caseId, "debtor");
  const { person } = validValues(showSsnFields, body);
  const ssn = records.table("ssns").get(recordId)?.[person];
  if (!ssn) throw noSsnSaved();
  records.addToHistory({ caseId, kind: "section", recordId, action: showSsnActions[person] });
  return { caseId, ssn };
}

function listDebts({ records, query }) {
  const { caseId, ...paging } = listQuery({ caseId: idFilter })(query);
  return pageOf(records.list("debt", caseId), paging);
}

export const memoryWorkflow = {
  routes: [
    { method: "get", path: "/cases/:id/workflow/:section", handle: readSection },
    { method: "put", path: "/cases/:id/workflow/:section", handle: saveSection },
    { method: "post", path: "/cases/:id/show-ssn", handle: showSsn },
    { method: "get", path: "/debts", handle: listDebts },
    ...memoryRecordRoutes(debtKind),
    {
      method: "get",
      path: "/creditors",
      handle: ({ records }) => ({ items: creditorsAmong(records.list("debt")), next: null }),
    },
  ],

  dashboard: ({ records }, { id }) => ({
    sections: records.list("section", id),
    debts: records.list("debt", id),
  }),

  afterWrite({ records }, { kind, after }) {
    if (!after || (kind !== sectionKind && kind !== debtKind)) return;
    const reviewed = records.list("section", after.caseId).filter((section) => section.reviewed);
    const workflowStep = workflowStepAfter(reviewed.map(({ section }) => section));
    records.advanceCase(after.caseId, { happening: "dataEntered", workflowStep });
  },
};
