import { recordKinds } from "../../../rules/records/recordKinds.js";
import { documentSync } from "./documentSync.js";
import { AGENDA_GROUP } from "./reads/eventReads.js";
import { sectionSyncing } from "./sectionSyncing.js";

export const awaitsItsCase = (entry, entriesFor) =>
  entry.kind !== "case" && entriesFor("case", entry.caseId)[0]?.action === "create";

function callFor({ kind, action, recordId, baseVersion, patch }) {
  const path = `/${recordKinds[kind].collection}`;
  if (action === "create") return { method: "POST", path, body: { ...patch, id: recordId } };
  if (action === "delete")
    return { method: "DELETE", path: `${path}/${recordId}`, query: { version: baseVersion } };
  return { method: "PUT", path: `${path}/${recordId}`, body: { ...patch, version: baseVersion } };
}

const usually = (kind) => ({
  /** The request that sends an entry. */
  callFor,
  /** Entries in one lane go one at a time, in order. */
  laneOf: (entry) => entry.caseId ?? entry.recordId,
  isHeldBack: awaitsItsCase,
  /** Whether an entry that was never sent may take in a later one. */
  absorbs: () => true,
  /** Records are dropped from a full cache by the group. */
  groupOf: kind.caseIdOf,
  /** What the server will add to a new record. */
  startsWith: () => ({}),
  /** The record that an id names before anyone has saved it, for a kind that is never created. */
  blank: () => undefined,
  /** The `{ recordId, baseVersion }` of another record, when the server applied the entry to that one. */
  landedOn: () => undefined,
});

/** Where a kind of record syncs differently from the usual. */
const particulars = {
  case: {
    startsWith: () => ({ workflowStep: 0, missingDocuments: 0 }),
    // Filed and then closed is not the same as closed.
    absorbs: (earlier, later) => !(earlier.patch.status && later.patch.status),
  },
  note: { startsWith: (user) => ({ authorId: user.id, authorName: user.displayName }) },
  section: sectionSyncing,
  document: documentSync(awaitsItsCase),
  event: { groupOf: () => AGENDA_GROUP },
};

export const syncedKinds = Object.fromEntries(
  Object.entries(recordKinds).map(([name, kind]) => [
    name,
    { ...kind, ...usually(kind), ...particulars[name] },
  ]),
);

/** Another device may add the same part of a process first, and an edit folded into mine would then be lost. */
export function mayAbsorb(earlier, later) {
  const { isFromProcess, absorbs } = syncedKinds[earlier.kind];
  return !isFromProcess({ ...earlier.patch, id: earlier.recordId }) && absorbs(earlier, later);
}

export const recordKey = (kind, id) => `${kind}/${id}`;

export const groupsNeededBy = (entries) =>
  new Set(
    entries.flatMap(({ kind, recordId, caseId }) => [
      caseId,
      syncedKinds[kind].groupOf({ id: recordId, caseId }),
    ]),
  );
