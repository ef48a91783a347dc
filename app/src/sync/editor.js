import { caseTitle } from "../../../rules/cases/caseTitle.js";
import { isEmpty, patchBetween } from "../../../rules/patches.js";
import { syncedKinds } from "./syncedKinds.js";

const NOT_STORED =
  "Not saved: this device's storage is full or unavailable. Free some space, then save again.";
const READ_ONLY = "Not saved: you are viewing read-only. Sign in with a connection to make changes.";

/**
 * The one way to change a record, connected or not: validate, then append to the outbox. Each call resolves once
 * the edit is in storage, with the record that a further edit from the same form builds on. `opened` is the
 * record as the person saw it.
 */
export function createEditor({ outbox, views, clock, currentUser, readOnly, onSaved }) {
  const contextFor = ({ caseId }) => ({
    actor: currentUser(),
    caseRecord: caseId ? views.get("case", caseId) : undefined,
  });

  async function queue(kind, action, opened, patch) {
    if (readOnly) throw new Error(READ_ONLY);
    const saved = kind.withPatch(opened, patch);
    const caseId = kind.caseIdOf(saved);
    const caseRecord = kind.name === "case" ? saved : contextFor(saved).caseRecord;
    const edit = {
      kind: kind.name,
      recordId: opened.id,
      caseId,
      action,
      baseVersion: opened.version,
      base: action === "create" ? {} : kind.valuesOf(opened),
      patch,
      caseTitle: caseRecord ? caseTitle(caseRecord) : outbox.entriesFor(kind.name, opened.id)[0]?.caseTitle,
      madeAt: new Date(clock.now()).toISOString(),
    };
    await outbox.add(edit).catch((cause) => {
      throw new Error(NOT_STORED, { cause });
    });
    onSaved(edit);
    return saved;
  }

  return {
    contextFor,

    async create(kindName, id, input) {
      const kind = syncedKinds[kindName];
      const values = kind.check(null, input, contextFor(input));
      return queue(kind, "create", { id, version: 0 }, patchBetween({}, values));
    },

    async update(kindName, opened, changes) {
      const kind = syncedKinds[kindName];
      const patch = patchBetween(kind.valuesOf(opened), kind.check(opened, changes, contextFor(opened)));
      const wasRefused = outbox.entriesFor(kindName, opened.id)[0]?.refusal?.errors;
      return isEmpty(patch) && !wasRefused ? opened : queue(kind, "update", opened, patch);
    },

    remove: (kindName, opened) => queue(syncedKinds[kindName], "delete", opened, {}),
  };
}
