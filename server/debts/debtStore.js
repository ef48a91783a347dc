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

function savedValues(debt) {
  const { caseId, source, creditorName, amountCents, secured, ...details } = debtKind.valuesOf(debt);
  return sql`${creditorName}, ${amountCents}, ${secured}, ${JSON.stringify(compacted(details))}`;
}

export const debtStore = {
  kind: debtKind,
  find: (...query) => rowSql.find(...query).then(asDebt),
  lock: (...query) => rowSql.lock(...query).then(asDebt),
  list: async (...query) => (await rowSql.list(...query)).map(asDebt),
  remove: rowSql.remove,

  async insert(db, actor, debt) {
    const { count } = await db.row(
      sql`select count(*) from debts where firm_id = ${actor.firmId} and case_id = ${debt.caseId}`,
    );
    checkRoomForDebt(count);
    const inserted = await db.row(sql`
      insert into debts (firm_id, id, case_id, source, creditor_name, amount_cents, secured, details, updated_by_name)
      values (${actor.firmId}, ${debt.id}, ${debt.caseId}, ${debt.source}, ${savedValues(debt)}, ${actor.displayName})
      on conflict do nothing returning ${columns}`);
    return asDebt(inserted);
  },

  async update(db, actor, debt) {
    const updated = await db.row(sql`
      update debts set (creditor_name, amount_cents, secured, details) = (${savedValues(debt)}), ${nextStamp(actor)}
      where firm_id = ${actor.firmId} and id = ${debt.id} returning ${columns}`);
    return asDebt(updated);
  },

  async afterWrite(request, { after, caseRecord }) {
    if (after) await advanceCase(request, caseRecord, { happening: "dataEntered" });
  },
};

/** The creditors most used in the firm's latest debts, each with its newest address. */
export const listCreditors = (db, { firmId }) =>
  db.rows(sql`
    select "creditorName", address from (
      select distinct on (lower(creditor_name)) creditor_name as "creditorName", details -> 'address' as address,
        count(*) over (partition by lower(creditor_name)) as uses
      from (
        select creditor_name, details, updated_at from debts
        where firm_id = ${firmId} and details -> 'address' ->> 'street' is not null
        order by updated_at desc limit ${DEBTS_SCANNED}) latest
      order by lower(creditor_name), updated_at desc) used
    order by uses desc, "creditorName" limit ${CREDITORS_SUGGESTED}`);
