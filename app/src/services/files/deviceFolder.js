import { Directory, File, Paths } from "expo-file-system";

/**
 * A folder of files that last. It is looked up anew each time, since an update can move the app's own folder, and it
 * is not in the cache folder, which the system may empty.
 */
export function deviceFolder(key) {
  const folder = () => new Directory(Paths.document, "files", ...key.replace(/[^\w/.-]/g, "_").split("/"));
  const at = (name) => new File(folder(), name);
  return {
    get: async (name) => (at(name).exists ? at(name) : undefined),

    async put(name, content) {
      folder().create({ intermediates: true, idempotent: true });
      // A copy that is cut short must not pass for the file.
      const partial = at(`${name}.part`);
      await content.copy(partial, { overwrite: true });
      await partial.move(at(name), { overwrite: true });
    },

    list: async () =>
      (folder().exists ? folder().list() : []).map((file) => ({
        name: file.name,
        size: file.size,
        storedAt: file.modificationTime,
      })),

    async remove(names) {
      for (const file of names.map(at)) if (file.exists) file.delete();
    },

    async wipe() {
      if (folder().exists) folder().delete();
    },
  };
}
