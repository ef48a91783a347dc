import { wasFiled } from "../../rules/cases/caseStatus.js";
import { checkDocketEntry, checkFiling, docketOutcome, noFilingYet } from "../../rules/filing/filingRules.js";
import { recordDeed } from "../cases/recordDeed.js";
import { lockRequestedCase, requestedCase } from "../cases/requestedCase.js";
import { latestPacket } from "../packets/latestPacket.js";
import { partnerAccount } from "../partners/partnerAccount.js";
import { filingJob } from "./filingJob.js";
import { findLatestFiling, insertFiling, nextReference, storeOutcome } from "./filingSql.js";
import { tryGatewayLogin } from "./gateway.js";
import { settleFiling } from "./settleFiling.js";
import { uploadPackageRoute } from "./uploadPackage.js";

const PATH = "/cases/:id/filing";

async function file(request) {
  const { db, actor, body, jobs } = request;
  const caseRecord = await lockRequestedCase(request);
  const { id: caseId } = caseRecord;
  const latest = await findLatestFiling(db, actor, caseId);
  const isSecondTap = latest?.status === "pending" && latest.packetDocId === body.packetDocId;
  if (isSecondTap) return latest;

  const packetDocId = checkFiling(body, caseRecord, await latestPacket(request, caseRecord));
  await partnerAccount(request, actor.firmId, "court");
  const filing = await insertFiling(db, actor, {
    caseId,
    packetDocId,
    reference: await nextReference(db, actor, caseId),
  });
  await recordDeed(request, caseRecord, "filingRequested", { filingPending: true });
  await jobs.enqueue(db, filingJob, { firmId: actor.firmId, id: filing.id });
  return filing;
}

async function readLatest(request) {
  const { id } = await requestedCase(request);
  const filing = await findLatestFiling(request.db, request.actor, id);
  if (!filing) throw noFilingYet();
  return filing;
}

async function recordFromDocket(request) {
  const { db, actor, body } = request;
  const caseRecord = await lockRequestedCase(request);
  const entry = checkDocketEntry(body, caseRecord, Date.now());
  const filing = caseRecord.filingPending
    ? await findLatestFiling(db, actor, caseRecord.id)
    : await insertFiling(db, actor, { caseId: caseRecord.id });
  return settleFiling(request, caseRecord, filing, docketOutcome(entry, actor));
}

async function takeBackWithTheStatus({ db, actor }, { before, after }) {
  if (!before || !wasFiled(before) || wasFiled(after)) return;
  const filing = await findLatestFiling(db, actor, after.id);
  const message = `${actor.displayName} marked the case as not filed.`;
  if (filing?.settledBy === "attorney")
    await storeOutcome(db, filing, { status: "rejected", settledBy: "attorney", message });
}

export const filingFeature = {
  routes: [
    { method: "post", path: PATH, status: 202, permission: "fileCase", handle: file },
    { method: "get", path: PATH, handle: readLatest },
    { method: "post", path: `${PATH}/record`, permission: "fileCase", handle: recordFromDocket },
    uploadPackageRoute,
  ],
  jobs: [filingJob],
  partners: { court: { tryAccount: tryGatewayLogin } },
  dashboard: async (db, actor, { id }) => ({ filing: (await findLatestFiling(db, actor, id)) ?? null }),
  afterCaseSaved: takeBackWithTheStatus,
};
