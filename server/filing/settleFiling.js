import { isSameCaseNumber } from "../../rules/cases/caseNumbers.js";
import { wasFiled } from "../../rules/cases/caseStatus.js";
import { deedOf, filedChanges } from "../../rules/filing/filingRules.js";
import { todayAtCourt } from "../../rules/packets/requirements.js";
import { advanceCase } from "../cases/caseProgress.js";
import { lockCase } from "../cases/caseSql.js";
import { caseStore } from "../cases/caseStore.js";
import { recordDeed } from "../cases/recordDeed.js";
import { reviseRecord } from "../records/versionedWrite.js";
import { lockAwaitedFiling, markAnswered, storeOutcome } from "./filingSql.js";

/** Ends a filing and moves its locked case to match. Returns the filing. */
export async function settleFiling(request, caseRecord, filing, outcome) {
  const settled = { filingPending: false };
  if (outcome.status === "accepted") {
    const revise = (current) => filedChanges(current, outcome);
    await advanceCase(
      request,
      await reviseRecord(request, caseStore, caseRecord.id, deedOf(outcome), revise),
      settled,
    );
  } else await recordDeed(request, caseRecord, deedOf(outcome), settled);
  return storeOutcome(request.db, filing, outcome);
}

/** Runs `work(request, caseRecord, filing)` with both locked, unless the filing has been answered meanwhile. */
const whileAwaited = (request, { caseId, ...key }, work) =>
  request.db.transaction(async (db) => {
    const caseRecord = await lockCase(db, request.actor, caseId);
    const filing = await lockAwaitedFiling(db, key);
    return filing && work({ ...request, db }, caseRecord, filing);
  });

function outcomeOf(answer, caseRecord) {
  const { status, message, petitionDate, filedAt } = answer;
  if (status === "void")
    return {
      status: "rejected",
      settledBy: "gateway",
      message: message ?? "The gateway confirms that it never reached the court.",
    };
  if (status === "rejected")
    return { status, settledBy: "court", message: message ?? "No reason was given." };
  return { ...answer, settledBy: "court", petitionDate: petitionDate ?? todayAtCourt(caseRecord, filedAt) };
}

/** Takes the gateway's last word. An acceptance counts even after the filing was given up here. */
export const takeLastWord = (outside, awaited, answer) =>
  whileAwaited(outside, awaited, async (request, caseRecord, filing) => {
    const outcome = outcomeOf(answer, caseRecord);
    const isAccepted = outcome.status === "accepted";
    await markAnswered(request.db, filing);
    if (isAccepted && wasFiled(caseRecord) && !isSameCaseNumber(caseRecord.caseNumber, outcome.caseNumber)) {
      await recordDeed(request, caseRecord, "filingRepeated");
      await storeOutcome(request.db, filing, outcome);
    } else if (isAccepted || filing.status === "pending")
      await settleFiling(request, caseRecord, filing, outcome);
  });

/** Ends a filing, unless it has gone out. */
export const dropUnsent = (outside, awaited, message) =>
  whileAwaited(
    outside,
    awaited,
    (request, caseRecord, filing) =>
      filing.status === "pending" &&
      !filing.sentAt &&
      settleFiling(request, caseRecord, filing, { status: "rejected", settledBy: "gateway", message }),
  );
