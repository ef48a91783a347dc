import { limits } from "../../rules/limits.js";
import { Problem, tooLarge } from "../../rules/problems.js";
import { takesFile } from "../files/multipartBody.js";
import { createWorkerPool } from "../workers/workerPool.js";

const inWorker = createWorkerPool(new URL("./csvWorker.js", import.meta.url), { youngMegabytes: 48 });

export const takesCsv = takesFile({ mostBytes: limits.csv.bytes });

function refuseIfExhausted(error) {
  const isExhausted = error.name === "AbortError" || error.code === "ERR_WORKER_OUT_OF_MEMORY";
  throw isExhausted
    ? tooLarge("This file has too many cells to read. Split it, and upload each part.")
    : error;
}

/** Runs one of csvWorker.js's jobs. */
export async function runCsvJob(job, input) {
  const { result, refusal } = await inWorker({ job, ...input }).catch(refuseIfExhausted);
  if (refusal) throw new Problem(refusal.status, refusal.code, refusal.detail, refusal);
  return result;
}
