/** What a device keeps across restarts. Like a browser's, it refuses a write that would grow it past its `quota`. */
export function createDisk() {
  const values = new Map();
  const sizeOf = (key, text) => (text === undefined ? 0 : key.length + text.length);

  const disk = {
    values,
    quota: Infinity,
    /** Reading one of these keys fails, as it does for a value over 2 MB on Android. */
    unreadable: new Set(),
    size: () => [...values].reduce((sum, [key, text]) => sum + sizeOf(key, text), 0),

    keys: (prefix = "") => [...values.keys()].filter((key) => key.startsWith(prefix)),
    get(key) {
      if (disk.unreadable.has(key)) throw new Error("Row too big to fit into CursorWindow");
      return values.get(key) ?? null;
    },
    set(key, text) {
      const growth = sizeOf(key, text) - sizeOf(key, values.get(key));
      if (growth > 0 && disk.size() + growth > disk.quota) throw new Error("The quota has been exceeded.");
      disk.unreadable.delete(key);
      values.set(key, text);
    },
    remove: (key) => values.delete(key),
  };
  return disk;
}
