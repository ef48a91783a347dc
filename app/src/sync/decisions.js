import { compareEdit, keepBothTexts } from "../../../rules/merges.js";
import { patchOf } from "../../../rules/patches.js";
import { mergeEntries } from "./entries.js";
import { syncedKinds } from "./syncedKinds.js";

/** All my waiting edits to a record, set against the copy that a colleague saved. */
export function conflictIn(entries) {
  const edit = mergeEntries(entries);
  const kind = syncedKinds[edit.kind];
  const theirs = entries[0].refusal.current;
  const compared = edit.action === "delete" ? { ...edit, patch: {} } : edit;
  return { kind, edit, theirs, ...compareEdit(compared, kind.valuesOf(theirs)) };
}

function overwriteEdit(entries, picks) {
  const { kind, edit, theirs, clashes, onlyMine } = conflictIn(entries);
  const pickFor = ({ path }) => picks[path.join(".")] ?? "mine";
  const picked = clashes
    .filter((clash) => pickFor(clash) !== "theirs")
    .map((clash) => (pickFor(clash) === "both" ? { ...clash, to: keepBothTexts(clash) } : clash));
  const changes = [...onlyMine, ...picked];
  if (edit.action === "update" && !changes.length) return undefined;
  return { ...edit, baseVersion: theirs.version, base: kind.valuesOf(theirs), patch: patchOf(changes) };
}

/** What a person can do with a record's waiting entries. Each answers false if those changed while they chose. */
export function createDecisions({ outbox, onDecided }) {
  async function decide(entries, edit) {
    const isDone = await outbox.decide(entries, edit);
    if (isDone) onDecided([...new Set(entries.map(({ recordId }) => recordId))]);
    return isDone;
  }

  /** A record's entries and, for a case that never reached the server, those of its records. */
  function withDependents(entries) {
    const [{ kind, action, recordId }] = entries;
    if (kind !== "case" || action !== "create") return entries;
    const inCase = outbox.entries().filter(({ caseId }) => caseId === recordId);
    return [...new Set(inCase.flatMap((entry) => outbox.entriesFor(entry.kind, entry.recordId)))];
  }

  return {
    withDependents,
    discard: (entries) => decide(entries),
    /** `picks` maps a clash's dotted path to "mine" (the default), "theirs" or "both". */
    overwrite: (entries, picks = {}) => decide(entries, overwriteEdit(entries, picks)),
    sendAgain: (entries) => decide(entries, mergeEntries(entries)),
  };
}
