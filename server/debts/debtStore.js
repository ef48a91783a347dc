import sql from "sql-template-tag";
import { checkRoomForDebt, debtKind } from "../../rules/debts/debtKind.js";
import { compacted } from "../../rules/fields/fieldTree.js";
import { advanceCase } from "../cases/caseProgress.js";
import { caseRecordSql } from "../records/caseRecordSql.js";
import { nextStamp, stampColumns } from "../records/stampSql.js";

const DEBTS_SCANNED = 10_000;
const CREDITORS_SUGGESTED = 1000;

const columns = sql`
  id, case_id as "caseId", creditor_name as "creditorName", amount_cents as "amountCents", secured, source, details,
  ${stampColumns}`;

const rowSql = caseRecordSql(sql`debts`, columns);

function asDebt(row) {
  if (!row) return undefined;
  const { details, ...debt } = row;
  return { ...debt, ...details };
}

function savedParts(debt) {
  const { caseId, source, creditorName, amountCents, secured, ...details } = debtKind.valuesOf(debt);
  return { id: debt.id, source, creditorName, amountCents, secured, details: compacted(details) };
}

const countingDebts = (actor, caseId, change) => sql`
  update cases set debt_count = debt_count + ${change} where firm_id = ${actor.firmId} and id = ${caseId}
  returning debt_count`;

/** Adds debts of one case, and gives those whose ids were free. `age`, in milliseconds, keeps them in order. */
async function insertAll(db, actor, debts) {
  const [{ caseId }] = debts;
  const given = debts.map((debt, place) => ({ ...savedParts(debt), age: debts.length - 1 - place }));
  const rows = await db.rows(sql`
    with counted as (${countingDebts(actor, caseId, debts.length)})
    insert into debts (firm_id, case_id, updated_by_name, created_at, id, source, creditor_name, amount_cents, secured, details)
    select ${actor.firmId}, ${caseId}, ${actor.displayName}, statement_timestamp() - age * interval '1 millisecond',
      id, source, "creditorName", "amountCents", secured, details
    from json_to_recordset(${JSON.stringify(given)}) as given (
      id uuid, source text, "creditorName" text, "amountCents" bigint, secured boolean, details json, age integer)
    on conflict do nothing returning ${columns}, (select debt_count from counted) as "countInCase"`);
  if (rows.length) checkRoomForDebt(rows[0].countInCase - 1);
  return rows.map(({ countInCase, ...row }) => asDebt(row));
}

export const debtStore = {
  kind: debtKind,
  find: (...query) => rowSql.find(...query).then(asDebt),
  lock: (...query) => rowSql.lock(...query).then(asDebt),
  list: async (...query) => (await rowSql.list(...query)).map(asDebt),
  insertAll,
  insert: async (db, actor, debt) => (await insertAll(db, actor, [debt]))[0],

  async remove(db, actor, debt) {
    await db.run(countingDebts(actor, debt.caseId, -1));
    await rowSql.remove(db, actor, debt);
  },

  async update(db, actor, debt) {
    const { creditorName, amountCents, secured, details } = savedParts(debt);
    const updated = await db.row(sql`
      update debts set creditor_name = ${creditorName}, amount_cents = ${amountCents}, secured = ${secured},
        details = ${JSON.stringify(details)}, ${nextStamp(actor)}
      where firm_id = ${actor.firmId} and id = ${debt.id} returning ${columns}`);
    return asDebt(updated);
  },

  afterWrite: (request, { after, caseRecord }) =>
    after && advanceCase(request, caseRecord, { happening: "dataEntered" }),
};

/** The creditors most used in the firm's latest debts, each with its newest address. */
export const listCreditors = (db, { firmId }) =>
  db.rows(sql`
    select creditor_name as "creditorName", details -> 'address' as address from (
      select (array_agg(id order by updated_at desc))[1] as newest, count(*) as uses, name
      from (
        select id, lower(creditor_name) collate "C" as name, updated_at from debts
        where firm_id = ${firmId} and details -> 'address' ->> 'street' is not null
        order by updated_at desc limit ${DEBTS_SCANNED}) latest
      group by name order by uses desc, name limit ${CREDITORS_SUGGESTED}) used
    join debts on firm_id = ${firmId} and id = newest
    order by uses desc, name`);
