import {
  checkDocketEntry,
  checkFiling,
  deedOf,
  docketOutcome,
  filedChanges,
  noFilingYet,
} from "../../rules/filing/filingRules.js";
import { todayAtCourt } from "../../rules/packets/requirements.js";
import { sampleRulings } from "../partners/sampleRulings.js";
import { checkConnected } from "./memoryIntegrations.js";
import { latestMemoryPacket } from "./memoryPackets.js";
import { newId, nextInstant } from "./memoryRecords.js";

const PATH = "/cases/:id/filing";
// Only the real server packs files.
const EMPTY_ZIP = [0x50, 0x4b, 5, 6, ...Array(18).fill(0)];

function settle({ records, actor }, caseRecord, outcome) {
  const now = nextInstant();
  const filing = {
    id: newId(),
    caseId: caseRecord.id,
    requestedByName: actor.displayName,
    requestedAt: now,
    settledAt: now,
    ...outcome,
  };
  if (filing.status === "accepted")
    records.write("case", deedOf(filing), caseRecord, filedChanges(caseRecord, filing));
  records.table("filings").set(caseRecord.id, filing);
  return filing;
}

/** This court answers at once. It accepts, unless `state.courtRuling` is "reject". */
function file(request) {
  const { records, state, params, body } = request;
  const caseRecord = records.find("case", params.id);
  const packetDocId = checkFiling(body, caseRecord, latestMemoryPacket(request, caseRecord));
  checkConnected(request, "court");
  const ruling = sampleRulings[state.courtRuling ?? "accept"](records.table("filings").size + 1);
  const petitionDate = ruling.filedAt && todayAtCourt(caseRecord, ruling.filedAt);
  return settle(request, caseRecord, { ...ruling, packetDocId, petitionDate, settledBy: "court" });
}

function readLatest({ records, params }) {
  const filing = records.table("filings").get(records.find("case", params.id).id);
  if (!filing) throw noFilingYet();
  return filing;
}

function record(request) {
  const caseRecord = request.records.find("case", request.params.id);
  return settle(
    request,
    caseRecord,
    docketOutcome(checkDocketEntry(request.body, caseRecord, Date.now()), request.actor),
  );
}

export const memoryFiling = {
  routes: [
    { method: "post", path: PATH, status: 202, permission: "fileCase", handle: file },
    { method: "get", path: PATH, handle: readLatest },
    { method: "post", path: `${PATH}/record`, permission: "fileCase", handle: record },
    { method: "get", path: `${PATH}/package`, permission: "fileCase", handle: () => EMPTY_ZIP },
  ],
  dashboard: ({ records }, { id }) => ({ filing: records.table("filings").get(id) ?? null }),
};
