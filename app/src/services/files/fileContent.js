import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";

/*
 * A file in the app is `{ name, mediaType, content }`. Its content has a `size`; on a phone it is a file on disk, and
 * in a browser a Blob.
 */

const passingFolder = () => new Directory(Paths.cache, "passing");

/** A place for a file that is only being shown or handed on. */
export function passingFile(name) {
  const folder = new Directory(passingFolder(), randomUUID());
  folder.create({ intermediates: true });
  return new File(folder, name);
}

export function clearPassingFiles() {
  if (passingFolder().exists) passingFolder().delete();
}

/** Takes over the copy that a picker made, so that it is cleared with the other passing files. */
export async function contentOfAsset({ uri }) {
  const [picked, content] = [new File(uri), passingFile("picked")];
  await (uri.startsWith(Paths.cache.uri) ? picked.move(content) : picked.copy(content));
  return content;
}

export function contentOfBytes(bytes, { name }) {
  const content = passingFile(name);
  content.create();
  content.write(bytes);
  return content;
}

export async function firstBytesOf(content, count) {
  const handle = content.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(Math.min(count, content.size));
  } finally {
    handle.close();
  }
}

// Android fails the whole request when a part has no name or no valid type.
export const appendFile = (form, { name, mediaType, content }) =>
  form.append("file", { uri: content.uri, name, type: mediaType });
