import { clear, createStore, entries, get, promisifyRequest } from "idb-keyval";

// In a browser AsyncStorage is localStorage, which reaches other tabs and the disk up to seconds late. So each
// write to the outbox is also committed to a journal in IndexedDB, which has the last word after a crash or
// another tab's write. A removed key stays marked in it until the removal has surely arrived everywhere.

const LAST_WRITE = "last-write";
const SURELY_ARRIVED = 10 * 60_000;

const inOutbox = (key) => key.startsWith("outbox/");
const journalOf = (scope) => createStore(scope, "outbox");

export const forgetJournal = (scope) => clear(journalOf(scope));

export function journalledStorage(scope, plain) {
  const journal = journalOf(scope);
  let journalled = new Map();
  let lastWrite;

  async function commit(pairs) {
    const write = crypto.randomUUID();
    await journal("readwrite", (store) => {
      for (const [key, value] of [...pairs, [LAST_WRITE, write]]) store.put(value, key);
      return promisifyRequest(store.transaction);
    });
    for (const [key, value] of pairs) journalled.set(key, value);
    lastWrite = write;
  }

  async function readJournal() {
    journalled = new Map((await entries(journal)).filter(([key]) => inOutbox(key)));
    const longGone = [...journalled.keys()].filter(
      (key) => Date.now() - journalled.get(key).removedAt > SURELY_ARRIVED,
    );
    if (!longGone.length) return;
    await plain.remove(longGone);
    await journal("readwrite", (store) => longGone.forEach((key) => store.delete(key)));
  }

  const storage = {
    async keys(prefix = "") {
      const known = new Set([...(await plain.keys(prefix)), ...journalled.keys()]);
      return [...known].filter((key) => key.startsWith(prefix) && !journalled.get(key)?.removedAt);
    },
    get: async (key) => journalled.get(key)?.text ?? plain.get(key),
    async set(key, text) {
      await plain.set(key, text);
      if (!inOutbox(key)) return;
      await commit([[key, { text }]]).catch(async (error) => {
        if (!journalled.has(key)) await plain.remove([key]);
        throw error;
      });
    },
    async remove(keys) {
      if (keys.some(inOutbox))
        await commit(keys.filter(inOutbox).map((key) => [key, { removedAt: Date.now() }]));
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
