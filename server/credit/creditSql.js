import sql from "sql-template-tag";

const columns = sql`
  id, case_id as "caseId", status, source, true as consent, consent_from as "consentFrom",
  requested_by_name as "requestedByName", requested_at as "requestedAt", order_id as "orderId", message, warnings,
  tradelines`;

const stillRequested = ({ firmId, id }) => sql`firm_id = ${firmId} and id = ${id} and status = 'requested'`;

/** A case's `latest` report, and its latest `ready` one, which a later failure leaves in place. */
export async function findReports(db, { firmId }, caseId) {
  const [latest, earlier] = await db.rows(sql`
    select * from (
      select distinct on (status = 'ready') ${columns} from credit_reports
      where firm_id = ${firmId} and case_id = ${caseId} order by status = 'ready', requested_at desc) newest
    order by "requestedAt" desc`);
  return { latest, ready: latest?.status === "ready" ? latest : earlier };
}

export const insertReport = (db, actor, { caseId, source, consentFrom, sealedParties }) =>
  db.row(sql`
    insert into credit_reports (firm_id, id, case_id, status, source, consent_from, requested_by_name, sealed_parties)
    values (${actor.firmId}, gen_random_uuid(), ${caseId}, 'requested', ${source}, ${JSON.stringify(consentFrom)},
      ${actor.displayName}, ${sealedParties})
    returning ${columns}`);

export const findOpenOrder = (db, report) =>
  db.row(sql`
    select case_id as "caseId", order_id as "orderId", sealed_parties as "sealedParties",
      extract(epoch from clock_timestamp() - requested_at)::integer as "ageSeconds"
    from credit_reports where ${stillRequested(report)}`);

/** Gives a row to the one caller who may place the order. */
export const claimOrder = (db, report) =>
  db.row(
    sql`update credit_reports set sent_at = now() where ${stillRequested(report)} and sent_at is null returning id`,
  );

export const storeReply = (db, report, { status, orderId, message, warnings = [], tradelines = [] }) =>
  db.row(sql`
    update credit_reports
    set status = ${status}, order_id = coalesce(order_id, ${orderId}), message = ${message},
      warnings = ${JSON.stringify(warnings)}, tradelines = ${JSON.stringify(tradelines)},
      sealed_parties = case when ${status === "requested"} then sealed_parties end
    where ${stillRequested(report)} returning ${columns}`);
