import { applyPatch } from "../../../rules/patches";
import { describeChanges, saveSentences } from "../../../rules/records/changeWords";
import { recordKinds } from "../../../rules/records/recordKinds";
import { capitalised } from "../../../rules/text";
import { changesIn, mergeEntries } from "../sync/entries";

const valuesAfter = ({ base, patch }) => applyPatch(base, patch);

/** What an outbox entry is about: its case, where it has one. */
export const entryHeading = (entry) => entry.caseTitle ?? capitalised(recordKinds[entry.kind].noun);

/** What an outbox entry does, as short sentences. */
export function entrySentences(entry) {
  const kind = recordKinds[entry.kind];
  const record = { id: entry.recordId, ...valuesAfter(entry) };
  return saveSentences(kind, {
    action: entry.action,
    title: kind.titleOf(record),
    changes: changesIn(entry),
    record,
  });
}

/** Everything typed into a record's entries, as text to keep elsewhere. */
export function typedText(entries) {
  const edit = mergeEntries(entries);
  const changes = describeChanges(recordKinds[edit.kind], changesIn(edit), {
    id: edit.recordId,
    ...valuesAfter(edit),
  });
  return changes.map(({ label, to, long }) => (long ? to : `${label}: ${to ?? "(cleared)"}`)).join("\n");
}
