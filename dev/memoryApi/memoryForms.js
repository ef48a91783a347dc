/** A browser's file part is a Blob; a phone's only says where the file is. */
export const bytesOfPart = async (part) => (part.uri ? await fetch(part.uri) : part).arrayBuffer();

/** A multipart form as the plain body that in-memory routes take: its fields, and `file: { name, bytes }`. */
export async function readForm(form, bytesOf) {
  const { file, fileName = file.name, ...fields } = Object.fromEntries(form.entries());
  return { ...fields, file: { name: fileName, bytes: [...new Uint8Array(await bytesOf(file))] } };
}
