import fs from "node:fs";
import { readCaseFile } from "../../rules/imports/readCaseFile.js";
import { Problem } from "../../rules/problems.js";
import { readProcessFile } from "../../rules/tasks/readProcessFile.js";
import { inBatches } from "./batches.js";

const readers = {
  process: readProcessFile,
  cases(bytes, settings) {
    const { cases, ...read } = readCaseFile(bytes, settings);
    // As text, the batches reach the main thread at no cost, and it unpacks one at a time.
    return { ...read, total: cases.length, batches: inBatches(cases).map((batch) => JSON.stringify(batch)) };
  },
};

export default function readCsv({ reader, path, settings }) {
  try {
    return { read: readers[reader](fs.readFileSync(path), settings) };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return { refusal: { ...error } };
  }
}
