import { pipeline } from "node:stream/promises";
import sql from "sql-template-tag";
import { exportHeading, exportLine } from "../../rules/imports/caseColumns.js";
import { caseColumns } from "../cases/caseSql.js";
import { beginDownload } from "../http/downloads.js";
import { casePages } from "./importSql.js";

const contactColumn = sql`
  (select json_build_object('phone', payload -> 'phone', 'email', payload -> 'email', 'address', payload -> 'address')
    from workflow_sections
    where workflow_sections.firm_id = cases.firm_id and case_id = cases.id and section = 'debtor') as contact`;

/** Differs whenever the export would, since every change to a row advances its `updated_at`. */
const stateOfExport = (db, { firmId }) =>
  db.row(sql`
    select count(*), sum(extract(epoch from updated_at)) from (
      select updated_at from cases where firm_id = ${firmId}
      union all
      select updated_at from workflow_sections where firm_id = ${firmId} and section = 'debtor') exported`);

async function* exportedLines(db, actor) {
  yield exportHeading;
  for await (const page of casePages(db, actor, sql`${caseColumns(actor)}, ${contactColumn}`))
    yield page.map(({ contact, ...record }) => exportLine({ ...contact, ...record })).join("");
}

export const exportRoute = {
  method: "get",
  path: "/exports/cases",
  handle: async ({ db, actor }) => ({
    state: await stateOfExport(db, actor),
    lines: exportedLines(db, actor),
  }),
  async send({ state, lines }, req, res) {
    if (!beginDownload(req, res, "cases.csv", JSON.stringify([exportHeading, state]))) return;
    await pipeline(lines, res).catch((error) => {
      if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
    });
  },
};
