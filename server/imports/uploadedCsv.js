import { limits } from "../../rules/limits.js";
import { Problem, tooLarge } from "../../rules/problems.js";
import { takesFile } from "../files/multipartBody.js";
import { createWorkerPool } from "../workers/workerPool.js";

const readInWorker = createWorkerPool(new URL("./csvWorker.js", import.meta.url));

export const takesCsv = takesFile({ mostBytes: limits.csv.bytes });

function refuseIfExhausted(error) {
  const isExhausted = error.name === "AbortError" || error.code === "ERR_WORKER_OUT_OF_MEMORY";
  throw isExhausted
    ? tooLarge("This file has too many cells to read. Split it, and upload each part.")
    : error;
}

/** What one of csvWorker.js's readers makes of the request's file. */
export async function readUploadedCsv({ req }, reader, settings) {
  const { read, refusal } = await readInWorker({ reader, path: req.file.path, settings }).catch(
    refuseIfExhausted,
  );
  if (refusal) throw new Problem(refusal.status, refusal.code, refusal.detail, refusal);
  return read;
}
