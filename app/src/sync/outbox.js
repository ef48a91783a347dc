import { cancelOut, ENTRY_FORMAT, isRefused, leavesOut, mergeEntries } from "./entries.js";
import { createOutboxStore } from "./outboxStore.js";
import { mayAbsorb, syncedKinds } from "./syncedKinds.js";

const RECEIPTS_KEPT = 200;

/** The queue of edits that were saved on this device. Every change to it holds one lock, across tabs. */
export function createOutbox({ storage, tabs, newId, onChange }) {
  const store = createOutboxStore({ storage, onChange });
  const { entries, entriesFor, unreadable } = store;
  const siblingsOf = (entry) => entriesFor(entry.kind, entry.recordId);
  let isBehind = true;
  let isClosed = false;

  const exclusively = (work) =>
    tabs.exclusive(async ({ changedElsewhere }) => {
      if (isClosed) throw new Error("The outbox is closed.");
      isBehind ||= changedElsewhere;
      if (isBehind) await store.load();
      isBehind = false;
      return work();
    });

  /** An entry as it now is, unless it was sent or dropped in the meantime. */
  const stillFirst = (entry) => (siblingsOf(entry)[0]?.id === entry.id ? siblingsOf(entry)[0] : undefined);

  /** Works on different records side by side. The lock is held until all have ended, well or not. */
  const eachExclusively = (items, work) =>
    exclusively(async () => {
      const results = items.map(work);
      await Promise.allSettled(results);
      return Promise.all(results);
    });

  /** The version that an edit builds on: the one its author saw, moved past this device's own writes only. */
  function movedVersion(edit) {
    const { from, to } = store.receiptsFor(edit).at(-1)?.versions ?? {};
    return from <= edit.baseVersion && edit.baseVersion < to ? to : edit.baseVersion;
  }

  /** Last first, so that a crash leaves no entry without the one that it builds on. */
  async function drop(dropped) {
    for (const entry of [...dropped].reverse()) await store.remove([...(entry.replaces ?? []), entry.id]);
  }

  /** Stores an edit under a new key, in the place of the entries that it replaces. */
  const enqueue = (edit, replaced = []) =>
    store.write({
      ...edit,
      format: ENTRY_FORMAT,
      id: newId(),
      order: replaced[0]?.order ?? store.nextOrder(),
      sent: false,
      refusal: undefined,
      replaces: replaced.length ? replaced.flatMap(({ id, replaces = [] }) => [...replaces, id]) : undefined,
    });

  function add(edit) {
    const waiting = siblingsOf(edit);
    const [first, last] = [waiting[0], waiting.at(-1)];
    if (first && isRefused(first)) {
      // Saving a refused record again is how its author corrects it.
      const corrected = mergeEntries([...waiting, edit]);
      return cancelOut(first, corrected) ? drop(waiting) : enqueue(corrected, waiting);
    }
    if (last && !last.sent && movedVersion(last) === movedVersion(edit) && mayAbsorb(last, edit)) {
      const merged = mergeEntries([last, edit]);
      if (!leavesOut(merged, edit)) return cancelOut(last, merged) ? drop([last]) : store.write(merged);
    }
    return enqueue(edit);
  }

  function settle(entry, version) {
    const { format, id, order, kind, recordId, baseVersion, replaces = [] } = entry;
    const earlier = store.receiptsFor(entry);
    const run = earlier.at(-1)?.versions;
    const versions = {
      from: run?.to === baseVersion ? run.from : baseVersion,
      to: version ?? baseVersion + 1,
    };
    return store.write({
      format,
      id,
      order,
      kind,
      recordId,
      versions,
      replaces: [...replaces, ...earlier.map((receipt) => receipt.id)],
    });
  }

  async function claim(entry) {
    const current = stillFirst(entry);
    if (!current || current.refusal) return [];
    if (!current.sent) await store.write({ ...current, sent: true, baseVersion: movedVersion(current) });
    return stillFirst(entry);
  }

  async function conclude({ entry, record, refusal }) {
    const current = stillFirst(entry);
    if (!current) return;
    if (refusal) await store.write({ ...current, refusal });
    else await settle({ ...current, ...syncedKinds[entry.kind].landedOn(entry, record) }, record?.version);
  }

  return {
    entries,
    entriesFor,
    unreadable,
    catchUp: () => exclusively(() => {}),
    /** Finishes what was asked so far and takes nothing more, so that a wipe leaves nothing behind. */
    close: () => exclusively(() => (isClosed = true)).catch(() => (isClosed = true)),
    /** The version that this device's last accepted write gave a record. */
    versionReached: (kind, recordId) => store.receiptsFor({ kind, recordId }).at(-1)?.versions.to ?? 0,
    add: (edit) => exclusively(() => add(edit)),
    /** Freezes entries before their first request, and returns them as they must be sent. */
    claim: async (waiting) => (await eachExclusively(waiting, claim)).flat(),
    /** Takes the server's answers (see delivery.js): a refused entry is parked, and any other is done. */
    conclude: (outcomes) => eachExclusively(outcomes, conclude),

    /**
     * Drops the entries that a person was shown, or replaces them with one edit. Does nothing, and answers false,
     * when those records have other entries by now.
     */
    decide: (shown, edit) =>
      exclusively(async () => {
        const current = new Set(shown.flatMap(siblingsOf));
        if (current.size !== shown.length || !shown.every((entry) => current.has(entry))) return false;
        await (edit ? enqueue(edit, shown) : drop(shown));
        return true;
      }),

    dropUnreadable: () =>
      exclusively(async () => {
        await storage.remove(unreadable());
        await store.load();
      }),

    /** Old receipts go, but for those that a waiting edit or a draft still builds on. */
    tidy: (hasDraft) =>
      exclusively(() => {
        const old = store.receipts().slice(0, -RECEIPTS_KEPT);
        const unused = old.filter((receipt) => !siblingsOf(receipt).length && !hasDraft(receipt.recordId));
        return unused.length ? store.remove(unused.map(({ id }) => id)) : undefined;
      }),
  };
}
