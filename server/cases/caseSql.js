import sql from "sql-template-tag";
import { isId } from "../../rules/records/versions.js";
import { nextStamp, quietStamp, stampColumns } from "../records/stampSql.js";

export const caseColumns = (actor) => sql`
  cases.id, cases.firm_id as "firmId", chapter, chapter_11_kind as "chapter11Kind", debtor_kind as "debtorKind",
  debtor_name as "debtorName", joint, joint_debtor_name as "jointDebtorName", district, trustee,
  case_number as "caseNumber", status, status_before_close as "statusBeforeClose", filed_by_hand as "filedByHand",
  petition_date as "petitionDate", first_341_date as "first341Date", workflow_step as "workflowStep",
  missing_documents as "missingDocuments", filing_pending as "filingPending", ${stampColumns},
  (select opened_at from case_opens mine
    where mine.firm_id = cases.firm_id and mine.case_id = cases.id and mine.user_id = ${actor.id}) as "lastOpenedAt"`;

const savedColumns = sql`
  chapter, chapter_11_kind, debtor_kind, debtor_name, joint, joint_debtor_name, district, trustee, case_number,
  status, status_before_close, filed_by_hand, petition_date, first_341_date`;

const savedValues = (record) => sql`
  ${record.chapter}, ${record.chapter11Kind}, ${record.debtorKind}, ${record.debtorName}, ${record.joint},
  ${record.jointDebtorName}, ${record.district}, ${record.trustee}, ${record.caseNumber}, ${record.status},
  ${record.statusBeforeClose}, ${record.filedByHand}, ${record.petitionDate}, ${record.first341Date}`;

const oneCase = (actor, id) =>
  sql`select ${caseColumns(actor)} from cases where firm_id = ${actor.firmId} and id = ${id}`;

export const findCase = (db, actor, id) => db.row(oneCase(actor, id));

/** `id` may come straight from a request's body. */
export const lockCase = async (db, actor, id) =>
  isId(id) ? db.row(sql`${oneCase(actor, id)} for no key update`) : undefined;

export async function insertCase(db, actor, record) {
  const inserted = await db.row(sql`
    insert into cases (firm_id, id, updated_by_name, ${savedColumns})
    values (${actor.firmId}, ${record.id}, ${actor.displayName}, ${savedValues(record)})
    on conflict do nothing returning ${caseColumns(actor)}`);
  const wasDeleted = await db.row(
    sql`select from deleted_cases where firm_id = ${actor.firmId} and id = ${record.id}`,
  );
  return wasDeleted ? undefined : inserted;
}

export const updateCase = (db, actor, record) =>
  db.row(sql`
    update cases set (${savedColumns}) = (${savedValues(record)}), ${nextStamp(actor)}
    where firm_id = ${actor.firmId} and id = ${record.id} returning ${caseColumns(actor)}`);

/** What the server works out by itself. It advances `updatedAt` but not the version. */
export const updateCaseProgress = (
  db,
  actor,
  { id, status, workflowStep, missingDocuments, filingPending },
) =>
  db.row(sql`
    update cases set status = ${status}, workflow_step = ${workflowStep}, missing_documents = ${missingDocuments},
      filing_pending = ${filingPending}, ${quietStamp}
    where firm_id = ${actor.firmId} and id = ${id} returning ${caseColumns(actor)}`);

export const removeCase = (db, actor, { id }) =>
  db.rows(sql`
    with removed as (delete from cases where firm_id = ${actor.firmId} and id = ${id} returning firm_id, id)
    insert into deleted_cases select firm_id, id from removed`);

/** Returns nothing when there is no such case. */
export const markCaseOpened = (db, actor, id) =>
  db.row(sql`
    insert into case_opens (firm_id, case_id, user_id, opened_at)
    select firm_id, id, ${actor.id}, next_instant(
      (select max(opened_at) from case_opens where firm_id = ${actor.firmId} and user_id = ${actor.id}))
    from cases where firm_id = ${actor.firmId} and id = ${id} for key share
    on conflict (firm_id, case_id, user_id) do update set opened_at = excluded.opened_at
    returning opened_at as "lastOpenedAt"`);

// Steps through the index from one trustee to the next, so the time does not grow with the number of cases.
export const listTrustees = (db, { firmId }) =>
  db.rows(sql`
    with recursive used as (
      (select district, trustee from cases
        where firm_id = ${firmId} and trustee is not null order by district, trustee limit 1)
      union all
      select following.* from used, lateral (
        select district, trustee from cases
        where firm_id = ${firmId} and trustee is not null and (district, trustee) > (used.district, used.trustee)
        order by district, trustee limit 1) following)
    select district, trustee as name from used`);
