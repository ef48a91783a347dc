import { CSV } from "../../../../rules/csv/cells";
import { fileTooLarge } from "../../../../rules/files/fileTypes";
import { limits } from "../../../../rules/limits";
import { contentOfBytes } from "./fileContent";
import { chooseFiles } from "./pickFiles";
import { waysToShare } from "./shareFile";
import { sendFile } from "./transfers";

export const chooseCsv = async () => (await chooseFiles({ multiple: false }))[0];

/** Resolves with the server's answer. */
export async function sendCsv({ connection }, call) {
  if (call.file.content.size > limits.csv.bytes) throw fileTooLarge(limits.csv.bytes);
  return (await sendFile(connection.send, call)).body;
}

/** A download in a browser, and the share sheet on a phone. */
export const handOverFile = (file) => waysToShare.at(-1).handOn(file);

export async function handOverCsv(name, text) {
  const file = { name, mediaType: CSV };
  await handOverFile({ ...file, content: contentOfBytes(new TextEncoder().encode(text), file) });
}
