import { UUID } from "../fields/valueKinds.js";
import { changedElsewhere, invalid } from "../problems.js";

/** Refuses a save that was not made on the record's current version. */
export function checkVersion(kind, current, version) {
  if (!Number.isSafeInteger(version) || version < 0) {
    throw invalid({ version: "Send the version of the record that you are changing, as a whole number." });
  }
  if (version !== current.version) throw changedElsewhere(kind.noun, current);
}

export const isId = (value) => typeof value === "string" && UUID.test(value);

export function checkNewId(id) {
  if (!isId(id)) throw invalid({ id: "An id must be a UUID." });
  return id.toLowerCase();
}

export const idTaken = (kind) =>
  invalid({ id: `A ${kind.noun} with this id exists already, or was deleted.` }, "id_taken");

/**
 * The answer to a new record whose id is taken. A second device that adds the same part of a process gets it at its
 * first version, so that device's later edits cannot pass a colleague's unseen. Anything else is refused.
 */
export function answerRepeat(kind, existing, added) {
  if (!existing || existing.caseId !== added.caseId || !kind.isFromProcess(added, existing))
    throw idTaken(kind);
  return { ...existing, version: 1 };
}
