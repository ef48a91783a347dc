import { createStore, delMany, entries, get, keys as keysIn, promisifyRequest } from "idb-keyval";
import { readAll, storageUnder } from "../sync/storedValues";

// In a browser AsyncStorage is localStorage, which reaches other tabs and the disk up to seconds late. So each
// write to the outbox or to a draft is also committed to a journal in IndexedDB, which has the last word after a
// crash or another tab's write. A removed key stays marked in it until the removal has surely arrived everywhere.

const DRAFTS = "drafts/";
const LAST_WRITE = "last-write";
const SURELY_ARRIVED = 10 * 60_000;

const inOutbox = (key) => key.startsWith("outbox/");
const isJournalled = (key) => inOutbox(key) || key.startsWith(DRAFTS);
const journalOf = (scope) => createStore(scope, "outbox");

export async function forgetJournal(scope, prefix = "") {
  const journal = journalOf(scope);
  await delMany(
    (await keysIn(journal)).filter((key) => key.startsWith(prefix)),
    journal,
  );
}

export function journalledStorage(scope, plain) {
  const journal = journalOf(scope);
  let journalled = new Map();
  let lastWrite = null;
  const gathered = [];
  let committed;

  async function commitTogether(pairs) {
    // Only the outbox is written under the lock, and only its writes make other tabs read again.
    const write = pairs.some(([key]) => inOutbox(key)) && crypto.randomUUID();
    await journal("readwrite", (store) => {
      for (const [key, value] of pairs) store.put(value, key);
      if (write) store.put(write, LAST_WRITE);
      return promisifyRequest(store.transaction);
    });
    for (const [key, value] of pairs) journalled.set(key, value);
    if (write) lastWrite = write;
  }

  /** Writes that are made side by side, as for a batch, share one transaction. */
  function commit(pairs) {
    if (!gathered.length) committed = Promise.resolve().then(() => commitTogether(gathered.splice(0)));
    gathered.push(...pairs);
    return committed;
  }

  /** The last key typed before a page closes may reach localStorage only. */
  async function yieldToNewerDrafts() {
    for (const { key, value } of await readAll(storageUnder(plain, DRAFTS))) {
      const { writtenAt, removedAt } = journalled.get(DRAFTS + key) ?? {};
      if (value?.keptAt >= (writtenAt ?? removedAt)) journalled.delete(DRAFTS + key);
    }
  }

  async function readJournal() {
    journalled = new Map((await entries(journal)).filter(([key]) => isJournalled(key)));
    await yieldToNewerDrafts();
    const longGone = [...journalled.keys()].filter(
      (key) => Date.now() - journalled.get(key).removedAt > SURELY_ARRIVED,
    );
    if (!longGone.length) return;
    await plain.remove(longGone);
    await delMany(longGone, journal);
  }

  const storage = {
    async keys(prefix = "") {
      const known = new Set([...(await plain.keys(prefix)), ...journalled.keys()]);
      return [...known].filter((key) => key.startsWith(prefix) && !journalled.get(key)?.removedAt);
    },
    get: async (key) => journalled.get(key)?.text ?? plain.get(key),
    async set(key, text) {
      if (!isJournalled(key)) return plain.set(key, text);
      const former = await plain.get(key);
      await plain.set(key, text);
      return commit([[key, { text, writtenAt: Date.now() }]]).catch(async (error) => {
        await (former === null ? plain.remove([key]) : plain.set(key, former));
        throw error;
      });
    },
    async remove(keys) {
      if (keys.some(isJournalled))
        await commit(keys.filter(isJournalled).map((key) => [key, { removedAt: Date.now() }]));
      await plain.remove(keys);
    },
  };

  async function whileLocked(work, onWritten) {
    const latest = await get(LAST_WRITE, journal);
    const changedElsewhere = latest !== lastWrite;
    if (changedElsewhere) await readJournal();
    lastWrite = latest;
    try {
      return await work({ changedElsewhere });
    } finally {
      if (lastWrite !== latest) onWritten();
    }
  }

  return { storage, whileLocked };
}
