import fs from "node:fs";
import { checkCaseRows, readCaseRows } from "../../rules/imports/readCaseFile.js";
import { Problem } from "../../rules/problems.js";
import { readProcessFile } from "../../rules/tasks/readProcessFile.js";
import { inBatches } from "./batches.js";

const jobs = {
  process: ({ path }) => readProcessFile(fs.readFileSync(path)),
  caseRows({ path, settings }) {
    const { rows, ...read } = readCaseRows(fs.readFileSync(path), settings);
    // As text, the batches pass through the main thread at no cost.
    return { ...read, total: rows.length, batches: inBatches(rows).map((batch) => JSON.stringify(batch)) };
  },
  checkedCases: ({ batch, settings }) => checkCaseRows(JSON.parse(batch), settings),
};

export default function runJob({ job, ...input }) {
  try {
    return { result: jobs[job](input) };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return { refusal: { ...error } };
  }
}
