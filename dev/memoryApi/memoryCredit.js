import { debtorNames } from "../../rules/cases/caseDebtors.js";
import { debtsToImport } from "../../rules/credit/creditImport.js";
import { checkCanOrder, checkConsent, creditSummary, noReportYet } from "../../rules/credit/creditRequest.js";
import { reportFindings } from "../../rules/credit/reportFindings.js";
import { readWorkflow } from "../../rules/workflow/readWorkflow.js";
import { sampleLiabilities } from "../partners/sampleReport.js";
import { checkConnected } from "./memoryIntegrations.js";
import { newId, nextInstant } from "./memoryRecords.js";

const PATH = "/cases/:id/credit";
const SAMPLE_REPLY = { subjects: [], liabilities: sampleLiabilities, missingFiles: [], bankruptcies: [] };

const reportOn = (records, caseId) => records.table("credit").get(records.find("case", caseId).id);

/** Ordered or uploaded, a report is ready at once and holds the three sample tradelines. */
function requestReport({ records, actor, params, body }) {
  const caseRecord = records.find("case", params.id);
  const { id: caseId } = caseRecord;
  checkConsent(String(body.consent) === "true");
  if (!body.file) {
    checkConnected({ records, actor }, "credit");
    checkCanOrder(readWorkflow(caseRecord, records.list("section", caseId), []));
  }
  records.table("credit").set(caseId, {
    id: newId(),
    caseId,
    status: "ready",
    source: body.file ? "upload" : "bureau",
    consent: true,
    consentFrom: debtorNames(caseRecord),
    requestedByName: actor.displayName,
    requestedAt: nextInstant(),
    ...reportFindings(SAMPLE_REPLY, caseRecord),
  });
  return reportOn(records, caseId);
}

function latestReport({ records, params }) {
  if (!reportOn(records, params.id)) throw noReportYet();
  return reportOn(records, params.id);
}

function importCreditors({ records, params: { id }, body }) {
  const known = { caseRecord: records.find("case", id), debts: records.list("debt", id) };
  const added = debtsToImport(reportOn(records, id), body, known);
  for (const debt of added) records.create("debt", debt);
  return { added: added.length };
}

export const memoryCredit = {
  routes: [
    { method: "post", path: PATH, status: 202, permission: "pullCredit", handle: requestReport },
    { method: "get", path: PATH, handle: latestReport },
    { method: "post", path: `${PATH}/import`, handle: importCreditors },
  ],
  dashboard: ({ records }, { id }) => ({
    credit: creditSummary({ latest: reportOn(records, id), ready: reportOn(records, id) }),
  }),
};
