import fs from "node:fs/promises";
import { debtorNames } from "../../rules/cases/caseDebtors.js";
import { debtsToImport } from "../../rules/credit/creditImport.js";
import {
  checkCanOrder,
  checkConsent,
  creditSummary,
  isBeingOrdered,
  noReportYet,
} from "../../rules/credit/creditRequest.js";
import { fileRefusal } from "../../rules/files/fileTypes.js";
import { invalid } from "../../rules/problems.js";
import { identifiedDebtors, workflowOf } from "../cases/caseWorkflow.js";
import { recordDeed } from "../cases/recordDeed.js";
import { lockRequestedCase, requestedCase } from "../cases/requestedCase.js";
import { debtStore } from "../debts/debtStore.js";
import { takesFile } from "../files/multipartBody.js";
import { partnerAccount } from "../partners/partnerAccount.js";
import { createRecords } from "../records/versionedWrite.js";
import { readReply } from "./bureau.js";
import { creditJob, withFindings } from "./creditJob.js";
import { findReports, insertReport, storeReply } from "./creditSql.js";

const PATH = "/cases/:id/credit";

const startReport = ({ db, actor }, caseRecord, details) =>
  insertReport(db, actor, { caseId: caseRecord.id, consentFrom: debtorNames(caseRecord), ...details });

async function readIfUpload(request) {
  const { req, body } = request;
  await requestedCase(request);
  checkConsent(req.file ? body.consent === "true" : body.consent);
  if (!req.file) return undefined;
  const reply = await readReply(await fs.readFile(req.file.path));
  if (reply.fault)
    throw fileRefusal(
      "not_a_credit_report",
      `This file ${reply.fault}. Upload the report's XML file as it came from your credit vendor.`,
    );
  return reply;
}

async function keepUpload(request, caseRecord) {
  const { db, actor, prepared: reply } = request;
  const { id } = await startReport(request, caseRecord, { source: "upload" });
  await recordDeed(request, caseRecord, "creditUploaded");
  return storeReply(db, { firmId: actor.firmId, id }, withFindings(reply, caseRecord));
}

async function order(request, caseRecord) {
  const { db, actor, jobs, secrets } = request;
  await partnerAccount(request, actor.firmId, "credit");
  const workflow = await workflowOf(request, caseRecord);
  checkCanOrder(workflow);
  const sealedParties = secrets.seal(JSON.stringify(await identifiedDebtors(request, workflow)));
  const report = await startReport(request, caseRecord, { source: "bureau", sealedParties });
  await recordDeed(request, caseRecord, "creditOrdered");
  await jobs.enqueue(db, creditJob, { firmId: actor.firmId, id: report.id });
  return report;
}

async function requestReport(request) {
  const { db, actor, prepared: upload } = request;
  const caseRecord = await lockRequestedCase(request);
  const { latest } = await findReports(db, actor, caseRecord.id);
  if (!isBeingOrdered(latest)) return (upload ? keepUpload : order)(request, caseRecord);
  if (upload)
    throw invalid({ file: "A report is on its way from the bureau. Wait for it first." }, "report_pending");
  // A second tap buys nothing.
  return latest;
}

async function latestReport(request) {
  const { id } = await requestedCase(request);
  const { latest } = await findReports(request.db, request.actor, id);
  if (!latest) throw noReportYet();
  return latest;
}

async function importCreditors(request) {
  const { db, actor, body } = request;
  const caseRecord = await lockRequestedCase(request);
  const { ready } = await findReports(db, actor, caseRecord.id);
  const debts = await debtStore.list(db, actor, { caseId: caseRecord.id });
  const added = debtsToImport(ready, body, { caseRecord, debts });
  await createRecords(request, debtStore, caseRecord, added);
  return { added: added.length };
}

export const creditFeature = {
  routes: [
    {
      method: "post",
      path: PATH,
      status: 202,
      permission: "pullCredit",
      ...takesFile({ orJson: true }),
      prepare: readIfUpload,
      handle: requestReport,
    },
    { method: "get", path: PATH, handle: latestReport },
    {
      method: "post",
      path: `${PATH}/import`,
      handle: importCreditors,
      caseIdOf: (_added, { params }) => params.id,
    },
  ],
  jobs: [creditJob],
  // MISMO has no way to try a login short of buying a report.
  partners: { credit: {} },
  dashboard: async (db, actor, { id }) => ({ credit: creditSummary(await findReports(db, actor, id)) }),
};
