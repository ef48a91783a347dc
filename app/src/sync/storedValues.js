/*
 * The sync core keeps text in a storage of four async calls: `keys(prefix)`, `get(key)`, `set(key, text)` and
 * `remove(keys)`.
 */

export const storageUnder = (storage, prefix) => ({
  keys: async (start = "") => (await storage.keys(prefix + start)).map((key) => key.slice(prefix.length)),
  get: (key) => storage.get(prefix + key),
  set: (key, text) => storage.set(prefix + key, text),
  remove: (keys) => storage.remove(keys.map((key) => prefix + key)),
});

/** Everything stored, as `{ key, text, value }`. One that cannot be read has no `value` and spoils no other. */
export async function readAll(storage) {
  async function read(key) {
    try {
      const text = await storage.get(key);
      return text === null ? [] : [{ key, text, value: JSON.parse(text) }];
    } catch {
      return [{ key }];
    }
  }
  return (await Promise.all((await storage.keys()).map(read))).flat();
}
