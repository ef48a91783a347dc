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

/** One edit with the effect of a record's entries, in the first one's place. */
export const mergeEntries = (entries) =>
  entries.reduce((earlier, later) => ({
    ...earlier,
    ...combineEdits(earlier, later),
    action: later.action === "delete" ? "delete" : earlier.action,
    caseId: later.caseId,
    caseTitle: later.caseTitle,
    madeAt: later.madeAt,
  }));

/** Whether merged entries undo each other, so that there is nothing to send. */
export const cancelOut = (first, merged) =>
  first.action === "create"
    ? merged.action === "delete"
    : merged.action === "update" && isEmpty(merged.patch);

export const isConflict = (entry) => entry.refusal?.status === 409;
