import sql from "sql-template-tag";
import { BEFORE_ALL } from "../http/paging.js";

const PAGE = 500;

export const insertCases = (db, actor, cases) =>
  db.run(sql`
    insert into cases (firm_id, updated_by_name, id, chapter, chapter_11_kind, debtor_kind, debtor_name, joint,
      joint_debtor_name, district, trustee, case_number, status, status_before_close, filed_by_hand, petition_date,
      first_341_date, missing_documents)
    select ${actor.firmId}, ${actor.displayName}, given.* from json_to_recordset(${JSON.stringify(cases)}) as given (
      id uuid, chapter smallint, "chapter11Kind" text, "debtorKind" text, "debtorName" text, joint boolean,
      "jointDebtorName" text, district text, trustee text, "caseNumber" text, status text, "statusBeforeClose" text,
      "filedByHand" boolean, "petitionDate" date, "first341Date" date, "missingDocuments" integer)`);

export const insertIndexEntries = (db, actor, entries) =>
  db.run(sql`
    insert into case_words (firm_id, word, case_id, names)
    select ${actor.firmId}, unnest(words), id, names
    from json_to_recordset(${JSON.stringify(entries)}) as given (id uuid, words text[], names text)`);

export const insertDebtorSections = (db, actor, sections) =>
  db.run(sql`
    insert into workflow_sections
      (firm_id, case_id, section, payload, reviewed, ssn_entries, sealed_ssns, updated_by_name)
    select ${actor.firmId}, "caseId", 'debtor', payload, false, '{}', '{}', ${actor.displayName}
    from json_to_recordset(${JSON.stringify(sections)}) as given ("caseId" uuid, payload json)`);

/** All of a firm's cases, oldest first, a page at a time so that no one statement is long. */
export async function* casePages(db, actor, columns) {
  let [createdAt, id] = BEFORE_ALL;
  for (;;) {
    const page = await db.rows(sql`
      select ${columns} from cases where firm_id = ${actor.firmId} and (created_at, id) > (${createdAt}, ${id})
      order by created_at, id limit ${PAGE}`);
    yield page;
    if (page.length < PAGE) return;
    ({ createdAt, id } = page.at(-1));
  }
}

export const identityColumns = sql`
  id, created_at as "createdAt", debtor_name as "debtorName", chapter, district, case_number as "caseNumber"`;

/**
 * Every row that hangs on a case is checked against the table of cases, by a plan made for the size that the table
 * had. Made when it was small, that plan reads it through; so have it measured again whenever it has grown fourfold.
 */
export async function keepPlansFit(db) {
  const { isOutgrown } = await db.row(sql`
    select pg_relation_size(oid) > 4 * greatest(relpages, 1) * current_setting('block_size')::bigint as "isOutgrown"
    from pg_class where oid = 'cases'::regclass`);
  if (isOutgrown) await db.rows(sql`analyze (skip_locked) cases (firm_id, id), events (firm_id, start_at)`);
}
