import { isRefused } from "./entries.js";
import { recordKey, syncedKinds } from "./syncedKinds.js";

function overlay(kind, record, entries, user) {
  const [first] = entries;
  const created = first.action === "create" && {
    ...kind.startsWith(user, first),
    id: first.recordId,
    version: 0,
    createdAt: first.madeAt,
    updatedAt: first.madeAt,
    updatedByName: user.displayName,
  };
  const start = record ?? created;
  if (!start || entries.some(({ action }) => action === "delete")) return undefined;
  // A form opened on this must build on the waiting edits' version, not on a newer one that they partly hide.
  // Nor on a newer one than it shows, when a full store has kept only an older copy.
  return {
    ...entries.reduce((shown, { patch }) => kind.withPatch(shown, patch), start),
    version: Math.min(first.baseVersion, start.version),
    // Its correction is sent in the refused edit's place, so it is judged against what the server holds.
    ...(isRefused(first) && { serverCopy: record ?? null }),
  };
}

/** Records as screens show them: the server's copy with my waiting edits on top. An unchanged one keeps its identity. */
export function createViews({ cache, outbox, currentUser }) {
  const records = new Map();
  const listsByKind = new Map();

  function get(kindName, id) {
    const kind = syncedKinds[kindName];
    const cached = cache.get(kindName, id);
    const entries = outbox.entriesFor(kindName, id);
    if (cached && !entries.length) return cached;
    const known = records.get(recordKey(kindName, id));
    if (known && known.cached === cached && known.entries === entries) return known.view;
    const record = cached ?? kind.blank(id);
    const view = entries.length ? overlay(kind, record, entries, currentUser()) : record;
    records.set(recordKey(kindName, id), { cached, entries, view });
    return view;
  }

  function gather(kindName, caseId) {
    const edited = new Set(
      outbox
        .entries()
        .filter(({ kind }) => kind === kindName)
        .map(({ recordId }) => recordId),
    );
    const cached = cache
      .all(kindName)
      .map((record) => (edited.delete(record.id) ? get(kindName, record.id) : record));
    const created = [...edited].map((id) => get(kindName, id));
    return [...cached, ...created].filter(
      (view) => view && (!caseId || syncedKinds[kindName].caseIdOf(view) === caseId),
    );
  }

  return {
    get,

    /** All records of a kind on this device, or one case's, in no particular order. */
    list(kindName, caseId) {
      if (!listsByKind.has(kindName)) listsByKind.set(kindName, new Map());
      const lists = listsByKind.get(kindName);
      const known = lists.get(caseId);
      if (known?.isFresh) return known.items;
      const items = gather(kindName, caseId);
      const isSame =
        known?.items.length === items.length && items.every((item, place) => item === known.items[place]);
      lists.set(caseId, { items: isSame ? known.items : items, isFresh: true });
      return lists.get(caseId).items;
    },

    outdate: (kindName) => listsByKind.get(kindName)?.forEach((list) => (list.isFresh = false)),
  };
}
