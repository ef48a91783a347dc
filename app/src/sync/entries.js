import { combineEdits } from "../../../rules/merges.js";
import { applyPatch, isEmpty, listChanges } from "../../../rules/patches.js";

/*
 * An outbox entry, format 1:
 *   id           its Idempotency-Key
 *   order        its place in the queue
 *   kind, recordId, caseId, action ("create", "update" or "delete")
 *   baseVersion  the version that its author saw; 0 for a record not yet on the server
 *   base, patch  the values that its author saw, and the change as a JSON merge patch
 *   caseTitle, madeAt   only for showing it
 *   sent         true from before its first request; it never changes after that
 *   refusal      the server's answer, while the entry is parked
 */
export const ENTRY_FORMAT = 1;

export const changesIn = ({ base, patch }) => listChanges(base, applyPatch(base, patch));

/** Whether a patch sets or clears the value at a path. */
export const touches = (patch, path) =>
  path.reduce((inner, key) => (inner === null ? null : inner?.[key]), patch) !== undefined;

/** The last word counts: a save from a form that was still open takes back a delete that has not gone yet. */
function actionOf(entries) {
  if (entries.at(-1).action === "delete") return "delete";
  return entries.find(({ action }) => action !== "delete").action;
}

/** One edit with the effect of a record's entries, in the first one's place. */
export const mergeEntries = (entries) => ({
  ...entries.reduce((earlier, later) => ({
    ...earlier,
    ...combineEdits(earlier, later),
    baseVersion: Math.min(earlier.baseVersion, later.baseVersion),
    caseId: later.caseId,
    caseTitle: later.caseTitle,
    madeAt: later.madeAt,
  })),
  action: actionOf(entries),
});

/** Whether merged entries undo each other, so that there is nothing to send. */
export const cancelOut = (first, merged) =>
  first.action === "create"
    ? merged.action === "delete"
    : merged.action === "update" && isEmpty(merged.patch);

/**
 * Whether merging left out a value because the edit put it back. The server may hold another by now, saved from a
 * second form on this device, so such an edit must still be sent.
 */
export const leavesOut = (merged, edit) =>
  merged.action === "update" && changesIn(edit).some(({ path }) => !touches(merged.patch, path));

export const isConflict = (entry) => entry.refusal?.status === 409;

export const isRefused = (entry) => Boolean(entry.refusal) && !isConflict(entry);
