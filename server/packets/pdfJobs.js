import { formatSize } from "../../rules/files/fileTypes.js";
import { limits } from "../../rules/limits.js";
import { todayAtCourt } from "../../rules/packets/requirements.js";
import { invalid, tooLarge } from "../../rules/problems.js";
import { formatCount } from "../../rules/text.js";
import { previewOf } from "../documents/documentFiles.js";
import { refuseIfTooHard } from "../files/inspectUpload.js";
import { createWorkerPool } from "../workers/workerPool.js";

const inWorker = createWorkerPool(new URL("./packetWorker.js", import.meta.url), {
  threads: 2,
  // Packets come in runs (make, correct, make again), and a thread takes a second to warm up.
  idleSeconds: 120,
  heapMegabytes: 1024,
  youngMegabytes: 96,
});

/** Runs one of packetWorker's jobs. It can take seconds, so never call it inside a transaction. */
export async function runPdfJob(job, input) {
  const { fault, ...result } = await inWorker({ job, ...input }).catch(refuseIfTooHard);
  if (fault) throw invalid({ file: fault }, "pdf_not_made");
  return result;
}

/** What a PDF may print, from packetFacts and readFirmProfile. */
export const printedFacts = ({ workflow, now }, firm, attorney) => ({
  workflow,
  firm,
  attorney,
  today: todayAtCourt(workflow.caseRecord, now),
});

/** A part (see planPacket) with the places of its uploads, for the worker. */
export const withUploadPlaces = (services, part) => ({
  ...part,
  uploads: part.uploads.map((document) => previewOf(services, document)),
});

export function checkRoomForFiles(files) {
  const { bytes, pages } = limits.packet;
  const total = (name) => files.reduce((sum, file) => sum + file[name], 0);
  if (total("sizeBytes") > bytes || total("pageCount") > pages) {
    throw tooLarge(
      `The files in one packet may total ${formatSize(bytes)} and ${formatCount(pages)} pages. Replace the largest with smaller scans.`,
    );
  }
}
