import { limits } from "../limits.js";
import { invalid, Problem, tooLarge } from "../problems.js";
import { cleanLine } from "../text.js";

export const PDF = "application/pdf";
export const JPEG = "image/jpeg";
export const PNG = "image/png";
export const HEIC = "image/heic";

/** What a document may be. `start` matches its first bytes, since pickers and names mislabel files. */
const fileTypes = {
  [PDF]: { ending: "pdf", start: /^(\xEF\xBB\xBF)?\s*%PDF-/ },
  [JPEG]: { ending: "jpg", start: /^\xFF\xD8\xFF/ },
  [PNG]: { ending: "png", start: /^\x89PNG/ },
  [HEIC]: { ending: "heic", start: /^[^]{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/ },
};

const KNOWN_ENDING = /\.(pdf|jpe?g|png|hei[cf])$/i;
const LONGEST_NAME = 120;

export const documentMediaTypes = Object.keys(fileTypes);

/** How many of a file's first bytes tell its type. */
export const TELLING_BYTES = 32;

export function formatSize(bytes) {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((kilobytes / 1024).toFixed(1))} MB`;
}

export const fileRefusal = (code, detail) => invalid({ file: detail }, code);

export const emptyFile = () => fileRefusal("empty_file", "This file is empty. Save or download it again.");

export const fileTooLarge = (mostBytes = limits.upload.bytes) =>
  tooLarge(`This file is too large. A file may be at most ${formatSize(mostBytes)}.`);

/** The media type that a document's first bytes show, or a refusal. */
export function checkMediaType(firstBytes) {
  if (!firstBytes.length) throw emptyFile();
  const start = String.fromCharCode(...firstBytes.slice(0, TELLING_BYTES));
  const mediaType = documentMediaTypes.find((type) => fileTypes[type].start.test(start));
  if (mediaType) return mediaType;
  const what = /^(\xEF\xBB\xBF)?\s*<(!doctype html|html)/i.test(start) ? "is a web page, not" : "is not";
  const detail = `This file ${what} a PDF, JPEG, PNG or HEIC. Print it to a PDF, or take a photo of it.`;
  throw new Problem(415, "wrong_kind_of_file", detail);
}

/** A file's name as it is kept: one line, short enough to name a document. */
export const tidyFileName = (name) =>
  [...cleanLine(name)].slice(0, LONGEST_NAME).join("").trim() || "Document";

/** A name that any system can save a file under, with the ending that its type calls for. */
export function nameToSaveAs(name, mediaType) {
  const stem = name
    .replace(KNOWN_ENDING, "")
    .replace(/[\\/:*?"<>|%#]/g, "-")
    .replace(/^\.+/, "");
  // A name may take 255 bytes, and a character four.
  return `${[...stem].slice(0, 60).join("").trim() || "Document"}.${fileTypes[mediaType].ending}`;
}
