import sql from "sql-template-tag";
import { v5 as namedId } from "uuid";

const columns = sql`
  id, firm_id as "firmId", case_id as "caseId", packet_doc_id as "packetDocId", status, reference,
  receipt_number as "receiptNumber", message, filed_at as "filedAt", case_number as "caseNumber",
  petition_date as "petitionDate", requested_by as "requestedBy", requested_by_name as "requestedByName",
  requested_at as "requestedAt", sent_at as "sentAt", settled_by as "settledBy", settled_at as "settledAt"`;

const one = ({ firmId, id }) => sql`firm_id = ${firmId} and id = ${id}`;

/** The filings that the gateway may still act on, even if they have ended here. */
export const awaitsGateway = sql`
  not is_answered and (status = 'pending' or settled_at > now() - interval '30 days')
  and not exists (
    select from filings later
    where (later.firm_id, later.case_id, later.reference) = (filings.firm_id, filings.case_id, filings.reference)
      and later.requested_at > filings.requested_at)`;

export const findFiling = (db, filing) => db.row(sql`select ${columns} from filings where ${one(filing)}`);

export const lockAwaitedFiling = (db, filing) =>
  db.row(sql`select ${columns} from filings where ${one(filing)} and ${awaitsGateway} for update`);

export const findLatestFiling = (db, { firmId }, caseId) =>
  db.row(sql`
    select ${columns} from filings where firm_id = ${firmId} and case_id = ${caseId}
    order by settled_at desc nulls first limit 1`);

/**
 * A case keeps its reference until the gateway has given its last word on it. So a filing made again, after an
 * unknown outcome or from a restored backup, is to the gateway the same filing.
 */
export async function nextReference(db, { firmId }, caseId) {
  const { count } = await db.row(sql`
    select count(distinct reference) from filings where firm_id = ${firmId} and case_id = ${caseId} and is_answered`);
  return namedId(`${firmId}/${caseId}/${count}`, namedId.URL);
}

export const insertFiling = (db, actor, { caseId, packetDocId, reference }) =>
  db.row(sql`
    insert into filings (firm_id, id, case_id, packet_doc_id, reference, requested_by, requested_by_name)
    values (${actor.firmId}, gen_random_uuid(), ${caseId}, ${packetDocId}, ${reference}, ${actor.id}, ${actor.displayName})
    returning ${columns}`);

/** Gives a row to the one caller who may send the papers. */
export const claimSending = (db, filing) =>
  db.row(
    sql`update filings set sent_at = now() where ${one(filing)} and status = 'pending' and sent_at is null returning id`,
  );

export const noteOnPending = (db, filing, message) =>
  db.rows(sql`update filings set message = ${message} where ${one(filing)} and status = 'pending'`);

export const markAnswered = (db, filing) =>
  db.rows(sql`update filings set is_answered = true where ${one(filing)}`);

export const storeOutcome = (
  db,
  filing,
  { status, settledBy, message, receiptNumber, caseNumber, petitionDate, filedAt },
) =>
  db.row(sql`
    update filings
    set status = ${status}, settled_by = ${settledBy}, settled_at = clock_timestamp(), message = ${message},
      receipt_number = ${receiptNumber}, case_number = ${caseNumber}, petition_date = ${petitionDate}, filed_at = ${filedAt}
    where ${one(filing)} returning ${columns}`);
