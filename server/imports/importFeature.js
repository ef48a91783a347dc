import { pipeline } from "node:stream/promises";
import { setImmediate as letOthersRun } from "node:timers/promises";
import sql from "sql-template-tag";
import { CSV } from "../../rules/csv/cells.js";
import { exportHeading, exportLine } from "../../rules/imports/caseColumns.js";
import { importSettings, importTally } from "../../rules/imports/readCaseFile.js";
import { caseColumns } from "../cases/caseSql.js";
import { findAnswer } from "../http/idempotentWrite.js";
import { API_HEADERS } from "../http/replies.js";
import { addCases, knownCases, withNewId } from "./addCases.js";
import { casePages, contactColumn, keepPlansFit } from "./importSql.js";
import { findImportProgress, takeImportTurn } from "./importTurn.js";
import { readUploadedCsv, takesCsv } from "./uploadedCsv.js";

/** Each batch commits by itself. An import that is cut short keeps whole cases, and running it again adds the rest. */
async function importCases(request) {
  const { db, actor, req, body } = request;
  const settings = importSettings(body);
  const { batches, total, ...read } = await readUploadedCsv(request, "cases", settings);
  if (!settings.dryRun) {
    req.importTurn = await takeImportTurn(db, actor.firmId, total);
    // A repeat must add nothing. It goes on to fail on its key, and so gets the first answer.
    if (await findAnswer(db, actor, req.headers["idempotency-key"])) return {};
  }

  const { tally, sift } = importTally(await knownCases(request));
  for (const batch of batches) {
    const cases = JSON.parse(batch);
    const fresh = sift(cases);
    if (settings.dryRun) await letOthersRun();
    else {
      await db.transaction(async (tx) => {
        await req.importTurn.advance(tx, cases.length);
        await addCases({ ...request, db: tx }, fresh.map(withNewId));
      });
      await keepPlansFit(db);
    }
  }
  const { created, skipped } = tally;
  return settings.dryRun ? { ...tally, ...read } : { created, skipped, problems: read.problems };
}

async function* exportedLines({ db, actor }) {
  yield exportHeading;
  for await (const page of casePages(db, actor, sql`${caseColumns(actor)}, ${contactColumn}`))
    yield page.map(({ contact, ...record }) => exportLine({ ...contact, ...record })).join("");
}

async function sendCsv(lines, _req, res) {
  res.writeHead(200, {
    ...API_HEADERS,
    "Content-Type": `${CSV}; charset=utf-8`,
    "Content-Disposition": 'attachment; filename="cases.csv"',
  });
  await pipeline(lines, res).catch((error) => {
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  });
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
  { method: "get", path: "/exports/cases", handle: exportedLines, send: sendCsv },
];

export const importFeature = { routes: routes.map((route) => ({ ...route, permission: "transferCases" })) };
