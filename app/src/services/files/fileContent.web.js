export const clearPassingFiles = () => undefined;

export async function contentOfAsset({ uri, file }) {
  URL.revokeObjectURL(uri);
  return file;
}

export const contentOfBytes = (bytes, { mediaType }) => new Blob([bytes], { type: mediaType });

export const firstBytesOf = async (content, count) =>
  new Uint8Array(await content.slice(0, count).arrayBuffer());

export const appendFile = (form, { name, mediaType, content }) =>
  form.append("file", new File([content], name, { type: mediaType }));
