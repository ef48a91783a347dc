import { Readable } from "node:stream";
import { importSettings, importTally } from "../../rules/imports/readCaseFile.js";
import { findAnswer } from "../http/idempotentWrite.js";
import { addCases, knownCases, withNewId } from "./addCases.js";
import { exportRoute } from "./exportRoute.js";
import { findImportProgress, takeImportTurn } from "./importTurn.js";
import { runCsvJob, takesCsv } from "./uploadedCsv.js";

/** The worker checks a few batches ahead of the one that is being stored. */
const checkedInOrder = (batches, settings) =>
  Readable.from(batches).map((batch) => runCsvJob("checkedCases", { batch, settings }), { concurrency: 2 });

/** Each batch commits by itself. An import that is cut short keeps whole cases, and running it again adds the rest. */
async function importCases(request) {
  const { db, actor, req, body } = request;
  const settings = importSettings(body);
  const { batches, total, ...read } = await runCsvJob("caseRows", { path: req.file.path, settings });
  if (!settings.dryRun) {
    req.importTurn = await takeImportTurn(db, actor.firmId, total);
    // A repeat must add nothing. It goes on to fail on its key, and so gets the first answer.
    if (await findAnswer(db, actor, req.headers["idempotency-key"])) return {};
  }

  const { tally, sift } = importTally(await knownCases(request));
  for await (const { cases, problems } of checkedInOrder(batches, settings)) {
    read.problems.push(...problems);
    const fresh = sift(cases);
    const store = (tx) => addCases({ ...request, db: tx }, fresh.map(withNewId));
    if (!settings.dryRun) await req.importTurn.commitBatch(cases.length + problems.length, store);
  }
  const { created, skipped } = tally;
  return settings.dryRun ? { ...tally, ...read } : { created, skipped, problems: read.problems };
}

const routes = [
  {
    method: "post",
    path: "/imports/cases",
    ...takesCsv,
    prepare: importCases,
    handle: ({ prepared }) => prepared,
    release: (req, services) => Promise.all([req.importTurn?.end(), takesCsv.release(req, services)]),
  },
  {
    method: "get",
    path: "/imports/progress",
    handle: async ({ db, actor }) => ({ running: (await findImportProgress(db, actor.firmId)) ?? null }),
  },
  exportRoute,
];

export const importFeature = { routes: routes.map((route) => ({ ...route, permission: "transferCases" })) };
