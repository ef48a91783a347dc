import { caseKind } from "../cases/caseKind.js";
import { wasFiled } from "../cases/caseStatus.js";
import { validValues } from "../fields/checkFields.js";
import { todayAtCourt } from "../packets/requirements.js";
import { invalid, Problem } from "../problems.js";

export const filingFields = { packetDocId: { kind: "link", label: "Packet", required: true } };

const obstacle = (field, code, detail) => invalid({ [field]: detail }, code);

export const noFilingYet = () => new Problem(404, "no_filing", "This case has no filing yet.");

/** Why a packet (see packetStanding) cannot go to the court, as a refusal, or undefined when it can. */
export function packetObstacle({ document, isCurrent, hasPetition, unmet }) {
  const because = (code, detail) => obstacle("packetDocId", code, detail);
  if (!document) return because("no_packet", "Generate the packet first.");
  if (unmet.length)
    return because("packet_is_draft", "The packet is a draft until its requirements are met.");
  if (!isCurrent) return because("packet_out_of_date", "The packet is out of date. Generate it again.");
  if (!hasPetition)
    return because(
      "no_petition",
      "The packet has no petition. Add the official form or upload a completed one, then generate it again.",
    );
  return undefined;
}

export function caseObstacle(caseRecord) {
  if (wasFiled(caseRecord)) return obstacle("status", "case_filed", "This case is already filed.");
  return caseRecord.status === "closed"
    ? obstacle("status", "case_closed", "Reopen this case first.")
    : undefined;
}

function readinessObstacle({ status, filingPending }) {
  if (filingPending) return obstacle("status", "filing_pending", "This case's filing is still pending.");
  if (status === "ready") return undefined;
  return obstacle(
    "status",
    "case_not_ready",
    "The case is not ready yet. Finish its workflow and get its required documents.",
  );
}

export const filingObstacle = (caseRecord, packet) =>
  caseObstacle(caseRecord) ?? readinessObstacle(caseRecord) ?? packetObstacle(packet);

/** The id of the packet to file, or a refusal. */
export function checkFiling(asked, caseRecord, packet) {
  const { packetDocId } = validValues(filingFields, asked);
  const refusal = filingObstacle(caseRecord, packet);
  if (refusal) throw refusal;
  if (packetDocId !== packet.document.id)
    throw obstacle(
      "packetDocId",
      "packet_out_of_date",
      "This is not the case's latest packet. Review the latest one and file that.",
    );
  return packetDocId;
}

const ifFiled = ({ filed }) => filed === true;
const { caseNumber, petitionDate } = caseKind.fields;

/** What an attorney reads off the court's docket. */
export const docketFields = {
  filed: {
    kind: "yesNo",
    label: "Is the case on the court's docket?",
    required: "Say whether the docket shows the case.",
  },
  caseNumber: { ...caseNumber, isVerbatim: true, required: true, when: ifFiled },
  petitionDate: { ...petitionDate, required: true, when: ifFiled },
  receiptNumber: { kind: "text", label: "Receipt number", max: 60, isVerbatim: true, when: ifFiled },
};

/** Serves a filing made by hand, and a pending one whose outcome only the docket can tell. */
export function checkDocketEntry(asked, caseRecord, now) {
  const entry = validValues(docketFields, asked);
  const refusal = caseObstacle(caseRecord);
  if (refusal) throw refusal;
  if (!entry.filed && !caseRecord.filingPending)
    throw obstacle("filed", "no_filing", "This case has no pending filing.");
  if (entry.filed && entry.petitionDate > todayAtCourt(caseRecord, now))
    throw invalid({ petitionDate: "The petition date cannot be in the future." });
  return entry;
}

/** What filing changes in a case. The court may name the trustee and the 341 meeting at once. */
export function filedChanges(caseRecord, { caseNumber, petitionDate, trustee, first341Date, settledBy }) {
  const meeting = first341Date ?? caseRecord.first341Date;
  return {
    ...(!wasFiled(caseRecord) && { status: "filed", statusBeforeClose: null }),
    filedByHand: settledBy === "attorney",
    caseNumber,
    petitionDate,
    trustee: trustee ?? caseRecord.trustee,
    first341Date: meeting && meeting >= petitionDate ? meeting : null,
  };
}

/** The history's name (see caseKind's `deeds`) for how a filing ended. */
export function deedOf({ status, settledBy }) {
  if (status === "accepted") return settledBy === "court" ? "filingAccepted" : "filingRecorded";
  return settledBy === "court" ? "filingRejected" : "filingDropped";
}

export const docketOutcome = ({ filed, ...entry }, { displayName }) =>
  filed
    ? { ...entry, status: "accepted", settledBy: "attorney" }
    : {
        status: "rejected",
        settledBy: "attorney",
        message: `${displayName} found no such case on the court's docket.`,
      };
