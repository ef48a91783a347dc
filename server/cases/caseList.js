import sql, { empty } from "sql-template-tag";
import { z } from "zod/v3";
import { caseListQuery } from "../../rules/cases/caseListQuery.js";
import { matchedWord, queryReadings } from "../../rules/cases/caseSearch.js";
import { AFTER_ALL, BEFORE_ALL, cursorId, instantAndId, pageOf, readCursor } from "../http/paging.js";
import { scanIndex } from "./caseSearchSql.js";
import { caseColumns } from "./caseSql.js";

/** The orders that cases are listed in. `scan` gives the rows after a place; `placeOf` gives a row's place. */
const newest = {
  start: AFTER_ALL,
  cursor: instantAndId,
  placeOf: ({ createdAt, id }) => [createdAt, id],
  scan: (db, actor, _readings, { filters, after: [createdAt, id], count }) =>
    db.rows(sql`
      select ${caseColumns(actor)} from cases
      where firm_id = ${actor.firmId} and (created_at, id) < (${createdAt}, ${id}) ${filters}
      order by created_at desc, id desc limit ${count}`),
};

const recentlyOpened = {
  ...newest,
  placeOf: ({ lastOpenedAt, id }) => [lastOpenedAt, id],
  scan: (db, actor, _readings, { filters, after: [openedAt, id], count }) =>
    db.rows(sql`
      select ${caseColumns(actor)}
      from case_opens join cases on cases.firm_id = case_opens.firm_id and cases.id = case_id
      where case_opens.firm_id = ${actor.firmId} and user_id = ${actor.id}
        and (opened_at, case_id) < (${openedAt}, ${id}) ${filters}
      order by opened_at desc, case_id desc limit ${count}`),
};

const byMatchedWord = {
  start: ["", BEFORE_ALL[1]],
  cursor: z.tuple([z.string().regex(/^[#\p{L}\p{N}]+$/u), cursorId]),
  placeOf: ({ word, id }) => [word, id],
  scan: scanIndex,
};

export async function listCases({ db, actor, req }) {
  const { q, chapter, status, sort, limit, cursor } = caseListQuery(req.query);
  const order = (sort && recentlyOpened) || (q && byMatchedWord) || newest;
  const filters = sql`${chapter ? sql`and chapter = ${chapter}` : empty} ${status ? sql`and status = ${status}` : empty}`;
  const readings = q && queryReadings(q);

  // The shared rule has the last word on what matches, and a case is listed under the first word that does.
  function belongs(row) {
    const word = matchedWord(row, readings);
    return word !== undefined && (row.word ?? word) === word;
  }

  // One term's scan from the start of the index is exact, and meets each case's first word first.
  const isExact = !q || (!sort && !cursor && readings.every((terms) => terms.length === 1));

  const found = new Map();
  let after = readCursor(cursor, order.cursor) ?? order.start;
  for (let count = limit + 1; after && found.size <= limit; count *= 2) {
    const rows = await order.scan(db, actor, readings, { filters, after, count });
    for (const row of rows) if (!found.has(row.id) && (isExact || belongs(row))) found.set(row.id, row);
    after = rows.length === count && order.placeOf(rows.at(-1));
  }
  const page = pageOf([...found.values()], limit, order.placeOf);
  for (const item of page.items) item.word = undefined;
  return page;
}
