import { may } from "../permissions.js";

export const statusLabels = {
  draft: "Draft",
  intake: "Intake",
  preparing: "Preparing",
  ready: "Ready",
  filed: "Filed",
  closed: "Closed",
};

export const LAST_WORKFLOW_STEP = 4;

const NEW_CASE = { status: "draft", workflowStep: 0, missingDocuments: 0 };
const UNFILED = ["draft", "intake", "preparing", "ready"];

/** A move that the server refused never happened, so its correction starts from the `serverCopy`. */
const startOfMove = (current) =>
  (current?.serverCopy === undefined ? current : current.serverCopy) ?? NEW_CASE;

const isReadyToFile = (record) => record.workflowStep >= LAST_WORKFLOW_STEP && record.missingDocuments === 0;

/** For each status: where a person may move a case to it from, and where each kind of happening does. */
const moves = {
  draft: { byHand: ["intake", "preparing"] },
  intake: { byHand: ["draft", "preparing"], inviteSent: ["draft"] },
  preparing: { byHand: ["draft", "intake"], dataEntered: ["draft", "intake"], notReady: ["ready"] },
  ready: { byHand: UNFILED, ready: ["intake", "preparing"] },
  filed: { byHand: UNFILED, permission: "markFiled" },
  closed: { byHand: [...UNFILED, "filed"], permission: "closeCase" },
};

const movedBy = (happening, status) =>
  Object.keys(moves).find((to) => moves[to][happening]?.includes(status)) ?? status;

/** The status that a case takes by itself, after an optional happening: "inviteSent" or "dataEntered". */
export const automaticStatus = (record, happening) =>
  record.filingPending
    ? record.status
    : movedBy(isReadyToFile(record) ? "ready" : "notReady", movedBy(happening, record.status));

/** The permission that a move by hand needs, if any. `current` is null for a new case. */
export function permissionToMove(current, to) {
  const from = startOfMove(current).status;
  if (to === from || !Object.keys(moves).includes(to)) return undefined;
  return from === "closed" ? "reopenCase" : moves[to].permission;
}

/** Why a case cannot be moved to a status by hand, or undefined when it can. */
export function obstacleToMove(current, to) {
  const record = startOfMove(current);
  const { status: from, statusBeforeClose } = record;
  if (to === from) return undefined;
  if (record.filingPending) return "The status cannot change while a filing is pending.";
  if (from === "closed") {
    return to === statusBeforeClose
      ? undefined
      : `This case reopens as ${statusLabels[statusBeforeClose]}, the status it had.`;
  }
  if (!moves[to].byHand.includes(from)) {
    return from === "filed"
      ? "A filed case cannot return to an earlier status."
      : `A case cannot be moved from ${statusLabels[from]} to ${statusLabels[to]} by hand.`;
  }
  if (to === "ready" && !isReadyToFile(record)) {
    return "A case is ready once its required documents are in and its workflow has reached the last step.";
  }
  return undefined;
}

export const statusesOpenTo = (user, current) =>
  Object.keys(moves).filter((to) => {
    const permission = permissionToMove(current, to);
    return !obstacleToMove(current, to) && (!permission || may(user, permission));
  });

/** What a case must remember about a move by hand. */
export function statusTrail(current, to) {
  const { status: from, statusBeforeClose = null, filedByHand = false } = startOfMove(current);
  if (to === from) return { statusBeforeClose, filedByHand };
  return {
    statusBeforeClose: to === "closed" ? from : null,
    filedByHand: filedByHand || (to === "filed" && from !== "closed"),
  };
}

export const wasFiled = (record) => record.status === "filed" || record.statusBeforeClose === "filed";

export const canUndoFiled = (record) => record.status === "filed" && record.filedByHand;

export const statusAfterUndoingFiled = (record) => automaticStatus({ ...record, status: "preparing" });
