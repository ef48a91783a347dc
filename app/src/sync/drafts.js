import pLimit from "p-limit";
import { readAll } from "./storedValues.js";

const DRAFT_FORMAT = 1;

/** Typing that was not saved yet, kept by the form's name: `{ recordId, opened, typed }`. */
export function createDrafts({ storage, clock, onRemoved }) {
  const drafts = new Map();
  const inTurn = pLimit(1);
  let isClosed = false;
  // A draft is a courtesy. When storage refuses it, Save is where the person is told.
  const store = (work) => inTurn(() => isClosed || work()).catch(() => {});

  return {
    get: (name) => drafts.get(name),
    isFor: (recordId) => [...drafts.values()].some((draft) => draft.recordId === recordId),

    set(name, draft) {
      drafts.set(name, draft);
      return store(
        () =>
          drafts.get(name) === draft &&
          storage.set(name, JSON.stringify({ format: DRAFT_FORMAT, ...draft, keptAt: clock.now() })),
      );
    },

    async remove(name) {
      if (!drafts.delete(name)) return;
      onRemoved(name);
      await store(() => storage.remove([name]));
    },

    /** For a draft that another tab has saved or discarded. */
    forget: (name) => drafts.delete(name),
    close: () => inTurn(() => (isClosed = true)),

    async load() {
      for (const { key, value } of await readAll(storage))
        if (value?.format === DRAFT_FORMAT) drafts.set(key, value);
    },
  };
}
