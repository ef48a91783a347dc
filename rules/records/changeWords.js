import { capitalised } from "../text.js";

const DEEDS = { create: "added", delete: "deleted" };

function changeSentence({ label, to, long, secret }) {
  if (secret) return `${label} changed`;
  if (to === null) return `${label} cleared`;
  return long ? `${label} edited` : `${label} set to ${to}`;
}

/**
 * Changes as `{ path, label, from, to, long, secret, sentence }`, all in words. `record` has at least its id. With
 * `findRecord(kind, id)`, a link to another record is given by name.
 */
export function describeChanges(kind, changes, record, findRecord) {
  return changes.flatMap((change) => {
    const words = kind.describe(change, record, findRecord);
    return words ? [{ path: change.path, sentence: changeSentence(words), ...words }] : [];
  });
}

/** What one save did, as short sentences: "Trustee set to R. Castellano", "Meeting note added". */
export function saveSentences(kind, { action, title, changes, record }) {
  const suffix = title ? `: ${title}` : "";
  if (action in DEEDS) return [`${capitalised(kind.noun)} ${DEEDS[action]}${suffix}`];
  if (kind.deeds?.[action]) return [kind.deeds[action]];
  const prefix = title ? `${title}: ` : "";
  const sentences = describeChanges(kind, changes, record).map(({ sentence }) => prefix + sentence);
  return sentences.length ? sentences : [`${capitalised(kind.noun)} saved${suffix}`];
}
