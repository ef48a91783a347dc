import fs from "node:fs";
import { buffer } from "node:stream/consumers";
import { checkMediaType, fileRefusal, PDF, TELLING_BYTES } from "../../rules/files/fileTypes.js";
import { limits } from "../../rules/limits.js";
import { tooLarge } from "../../rules/problems.js";
import { formatCount } from "../../rules/text.js";
import { createWorkerPool } from "../workers/workerPool.js";
import { flushFile } from "./fileStore.js";

const inspectPdf = createWorkerPool(new URL("./pdfWorker.js", import.meta.url), { growthMegabytes: 768 });
const inImageWorker = createWorkerPool(new URL("./imageWorker.js", import.meta.url), { threads: 2 });

async function inspectImage(input) {
  // sharp asks to be loaded by the main thread first, so that its libraries outlive the workers.
  await import("sharp");
  return inImageWorker(input);
}

const refusals = {
  password: () =>
    fileRefusal(
      "needs_password",
      "This PDF needs a password to open. Open it with the password, print it to a new PDF, and upload that.",
    ),
  damaged: () =>
    fileRefusal("damaged_file", "This file is damaged and cannot be opened. Save or scan it again."),
  pages: () => tooLarge(`A PDF may have at most ${formatCount(limits.upload.pages)} pages. Split this one.`),
  pixels: () => tooLarge(`An image may be at most ${limits.upload.megapixels} megapixels.`),
  effort: () =>
    fileRefusal("too_complex", "This file took too long to open. Try again, or print it to a new PDF."),
};

/** For a worker that ran out of time or memory on a file. */
export function refuseIfTooHard(error) {
  if (error.name === "AbortError" || error.code === "ERR_WORKER_OUT_OF_MEMORY") throw refusals.effort();
  throw error;
}

/** Checks that a request's upload (multipartBody.js) is a PDF or picture that opens, and describes it for addDocumentFile. */
export async function inspectUpload({ req, body }) {
  const place = req.file.path;
  const mediaType = checkMediaType(await buffer(fs.createReadStream(place, { end: TELLING_BYTES })));
  const inspect = mediaType === PDF ? inspectPdf : inspectImage;
  const { fault, ...found } = await inspect({ place, mediaType, previewPlace: `${place}.jpg` }).catch(
    refuseIfTooHard,
  );
  if (fault) throw refusals[fault]();
  await flushFile(place);
  return { ...found, place, mediaType, fileName: body.file.name, sizeBytes: body.file.sizeBytes };
}
