import { isMap } from "../../../rules/patches.js";
import { ENTRY_FORMAT } from "./entries.js";
import { readAll } from "./storedValues.js";
import { recordKey, syncedKinds } from "./syncedKinds.js";

const NONE = Object.freeze([]);

const keyOf = ({ kind, recordId }) => recordKey(kind, recordId);
const inOrder = (a, b) => a.order - b.order;

const isReadable = (key, value) =>
  value?.format === ENTRY_FORMAT &&
  value.id === key &&
  value.kind in syncedKinds &&
  (isMap(value.patch) || isMap(value.versions));

/**
 * The outbox's contents, one storage key each, mirrored in memory. When an entry succeeds, a receipt takes its
 * key in one write: `versions: { from, to }` says that every step between those versions was this device's.
 */
export function createOutboxStore({ storage, onChange }) {
  const stored = new Map();
  const entriesByRecord = new Map();
  const receiptsByRecord = new Map();
  let queue;
  let unreadable = NONE;

  /** Puts `item` in the place of whatever has that id. Each record's list is replaced, never changed. */
  function remember(id, item, text) {
    const former = stored.get(id)?.item;
    if (item) stored.set(id, { item, text });
    else stored.delete(id);
    for (const changed of [former, item].filter(Boolean)) {
      const lists = changed.versions ? receiptsByRecord : entriesByRecord;
      const others = (lists.get(keyOf(changed)) ?? NONE).filter((other) => other.id !== id);
      const list = changed === item ? [...others, item].sort(inOrder) : others;
      if (list.length) lists.set(keyOf(changed), list);
      else lists.delete(keyOf(changed));
    }
    queue = undefined;
    onChange((item ?? former)?.kind);
  }

  async function remove(ids) {
    await storage.remove(ids);
    for (const id of ids) remember(id);
  }

  return {
    remove,
    entries: () => (queue ??= [...entriesByRecord.values()].flat().sort(inOrder)),
    entriesFor: (kind, id) => entriesByRecord.get(recordKey(kind, id)) ?? NONE,
    receipts: () => [...receiptsByRecord.values()].flat().sort(inOrder),
    receiptsFor: (entry) => receiptsByRecord.get(keyOf(entry)) ?? NONE,
    nextOrder: () => [...stored.values()].reduce((last, { item }) => Math.max(last, item.order), 0) + 1,
    unreadable: () => unreadable,

    /** Whatever the item `replaces` is void from the moment that it is written, removed yet or not. */
    async write(item) {
      const text = JSON.stringify(item);
      await storage.set(item.id, text);
      const replaced = item.replaces?.filter((id) => stored.has(id)) ?? NONE;
      for (const id of replaced) remember(id);
      remember(item.id, item, text);
      if (replaced.length) await storage.remove(replaced).catch(() => {});
    },

    async load() {
      const found = await readAll(storage);
      const replaced = new Set(found.flatMap(({ value }) => value?.replaces ?? []));
      const live = found.filter(({ key }) => !replaced.has(key));
      const readable = new Map(
        live.filter(({ key, value }) => isReadable(key, value)).map((item) => [item.key, item]),
      );
      for (const id of stored.keys()) if (!readable.has(id)) remember(id);
      for (const [id, { value, text }] of readable)
        if (stored.get(id)?.text !== text) remember(id, value, text);
      unreadable = live.map(({ key }) => key).filter((key) => !readable.has(key));
      onChange();
      if (live.length < found.length) await storage.remove([...replaced]);
    },
  };
}
