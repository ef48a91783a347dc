import {
  checkMediaType,
  fileTooLarge,
  PDF,
  TELLING_BYTES,
  tidyFileName,
} from "../../../../rules/files/fileTypes";
import { limits } from "../../../../rules/limits";
import { firstBytesOf } from "./fileContent";
import { shrinkImage } from "./shrinkImage";

// A letter page at about 250 dots an inch. Counting pixels, not the longer side, keeps a long receipt legible.
const MOST_PIXELS = 6_000_000;
const WORTH_SHRINKING = 400 * 1024;

function sizeFor({ width, height }) {
  const scale = Math.min(1, Math.sqrt(MOST_PIXELS / (width * height)));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

const typed = async (content) => ({
  content,
  mediaType: checkMediaType(await firstBytesOf(content, TELLING_BYTES)),
});

async function compressed(file) {
  if (file.mediaType === PDF || file.content.size < WORTH_SHRINKING) return file;
  // What this device cannot decode, such as HEIC in most browsers, goes as it is, for the server to judge.
  const smaller = await shrinkImage(file, { sizeFor, quality: 0.8 }).catch(() => undefined);
  return smaller?.size < file.content.size ? typed(smaller) : file;
}

/** A picked file as it should be uploaded: typed by its bytes and, if a picture, compressed. Or a refusal. */
export async function prepareDocument({ name, content }) {
  const file = await compressed(await typed(content));
  if (file.content.size > limits.upload.bytes) throw fileTooLarge();
  return { ...file, name: tidyFileName(name) };
}
