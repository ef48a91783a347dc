import { isMap } from "../../../rules/patches.js";
import { SUMMARY } from "./shelf.js";
import { recordKey, syncedKinds } from "./syncedKinds.js";

const placeOf = (kind, record) => [syncedKinds[kind].groupOf(record), recordKey(kind, record.id)];

const isNewer = (record, kept) =>
  record.version > kept.version || (record.version === kept.version && record.updatedAt > kept.updatedAt);

/**
 * What the server last said, and nothing else: its records, and a summary of each read (see reader.js). Screens
 * read it from memory; the shelf keeps it across restarts.
 */
export function createCache({ shelf, onChange }) {
  const records = Object.fromEntries(Object.keys(syncedKinds).map((kind) => [kind, new Map()]));
  const summaries = new Map();
  // A count of changes, by which a slow reply can tell what has happened since it was asked for.
  const changedAt = new Map();
  let moment = 0;

  function stamp(kind, id) {
    changedAt.set(recordKey(kind, id), ++moment);
    onChange(kind);
  }

  function drop(kind, id) {
    const record = records[kind].get(id);
    records[kind].delete(id);
    stamp(kind, id);
    return record && shelf.remove(...placeOf(kind, record));
  }

  const all = (kind) => [...records[kind].values()];

  const ofCase = (caseId) =>
    Object.values(syncedKinds).flatMap(({ name, caseIdOf }) =>
      all(name)
        .filter((record) => caseIdOf(record) === caseId)
        .map((record) => [name, record]),
    );

  return {
    all,
    ofCase,
    drop,
    get: (kind, id) => records[kind].get(id),
    /** Cases that are not here though records in their group are, as after a crash or a late reply. */
    missingCaseIds() {
      const ids = Object.values(syncedKinds).flatMap(({ name, caseIdOf, groupOf }) =>
        all(name)
          .filter((record) => groupOf(record) === caseIdOf(record))
          .map(caseIdOf),
      );
      return [...new Set(ids)].filter((id) => id && !records.case.has(id));
    },
    summary: (key) => summaries.get(key)?.value,
    now: () => ++moment,
    changedSince: (kind, id, then) => changedAt.get(recordKey(kind, id)) > then,

    /** An older copy never replaces a newer one. Resolves once the record is stored. */
    put(kind, record) {
      const kept = records[kind].get(record.id);
      const isNews = !kept || isNewer(record, kept);
      if (isNews) {
        records[kind].set(record.id, record);
        stamp(kind, record.id);
      }
      const place = placeOf(kind, record);
      return isNews || !shelf.has(...place) ? shelf.put(...place, isNews ? record : kept) : undefined;
    },

    /** Stores a record again that was dropped to make room and is still in memory. */
    keep(kind, id) {
      const record = records[kind].get(id);
      if (!record) return;
      const [group, name] = placeOf(kind, record);
      if (shelf.has(group, name)) return;
      shelf.use(group);
      shelf.put(group, name, record);
    },

    /** A summary without a group is kept in memory only. A stored one vouches that its group is whole. */
    putSummary({ key, group }, value) {
      const isNews = JSON.stringify(summaries.get(key)?.value) !== JSON.stringify(value);
      if (isNews) summaries.set(key, { group, value });
      const name = `${SUMMARY}/${key}`;
      if (group && (isNews || !shelf.has(group, name))) shelf.put(group, name, value).then(() => onChange());
      onChange();
    },

    isStored: ({ key, group }) => shelf.has(group, `${SUMMARY}/${key}`),

    dropCase(caseId) {
      for (const [kind, record] of ofCase(caseId)) drop(kind, record.id);
      for (const [key, { group }] of summaries) if (group === caseId) summaries.delete(key);
      return shelf.removeGroup(caseId);
    },

    /** A copy from before my own last write is no better than a damaged one: an edit of it would undo that write. */
    async load(versionReached) {
      const damagedGroups = new Set();
      for (const { group, name, value } of await shelf.load()) {
        const [kind] = name.split("/");
        const isRecord = records[kind] && name === recordKey(kind, value?.id);
        if (kind === SUMMARY && isMap(value)) summaries.set(name.slice(SUMMARY.length + 1), { group, value });
        else if (isRecord && value.version >= versionReached(kind, value.id))
          records[kind].set(value.id, value);
        else {
          damagedGroups.add(group);
          shelf.remove(group, name);
        }
      }
      for (const [key, { group }] of summaries) {
        if (!damagedGroups.has(group)) continue;
        summaries.delete(key);
        shelf.remove(group, `${SUMMARY}/${key}`);
      }
    },
  };
}
