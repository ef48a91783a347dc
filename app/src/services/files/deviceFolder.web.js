import { createStore, delMany, get, getMany, keys, set } from "idb-keyval";

const store = createStore("quittance-files", "files");

export function deviceFolder(key) {
  const prefix = `${key}/`;
  const ownKeys = async () => (await keys(store)).filter((stored) => stored.startsWith(prefix));
  return {
    get: async (name) => (await get(prefix + name, store))?.content,

    async put(name, original) {
      // A picked File only points at the disk, where it may change or go.
      const content = new Blob([await original.arrayBuffer()], { type: original.type });
      await set(prefix + name, { name, content, size: content.size, storedAt: Date.now() }, store);
    },

    list: async () => (await getMany(await ownKeys(), store)).filter(Boolean),
    remove: (names) =>
      delMany(
        names.map((name) => prefix + name),
        store,
      ),
    wipe: async () => delMany(await ownKeys(), store),
  };
}
