import sql from "sql-template-tag";
import { SYNC_EVERY_MINUTES } from "../../rules/integrations/caseSources.js";

// A `source` is one firm's connection: `{ firmId, provider }`.
const of = ({ firmId, provider }) => sql`firm_id = ${firmId} and provider = ${provider}`;

export const findSyncSettings = (db, source) =>
  db.row(sql`
    select credentials is not null as connected, default_chapter as "defaultChapter",
      default_district as "defaultDistrict", sync_asked_at as "askedAt"
    from integrations where ${of(source)}`);

export const storeDefaults = (db, source, { defaultChapter, defaultDistrict }) =>
  db.run(sql`
    update integrations set default_chapter = ${defaultChapter}, default_district = ${defaultDistrict}
    where ${of(source)}`);

export const markSyncAsked = (db, source) =>
  db.rows(sql`
    update integrations set sync_asked_at = next_instant(sync_asked_at), sync_tried_at = now() where ${of(source)}`);

/** A sync that was asked for since `askedAt` is still to come. */
export const markSyncEnded = (db, source, { askedAt, isWhole, error }) =>
  db.rows(sql`
    update integrations set sync_asked_at = nullif(sync_asked_at, ${askedAt}),
      last_error = case when credentials is not null then ${error}::text end,
      last_sync_at = case when ${isWhole} then clock_timestamp() else last_sync_at end
    where ${of(source)}`);

export const listDueSources = (db, providers) =>
  db.rows(sql`
    select firm_id as "firmId", provider from integrations
    where provider = any(${providers}) and credentials is not null
      and sync_tried_at < now() - make_interval(mins => ${SYNC_EVERY_MINUTES - 1})`);

export const listLinks = (db, source) =>
  db.rows(sql`select partner_id as "partnerId", case_id as "caseId" from partner_links where ${of(source)}`);

export const insertLinks = (db, { firmId, provider }, links) =>
  db.run(sql`
    insert into partner_links (firm_id, provider, partner_id, case_id)
    select ${firmId}, ${provider}, unnest(${links.map(({ partnerId }) => partnerId)}::text[]),
      unnest(${links.map(({ id }) => id)}::uuid[])`);

/** The linked cases of which the partner has not heard the latest, as `{ partnerId, report }`. */
export const listUnreported = (db, source) =>
  db.rows(sql`
    select partner_id as "partnerId", report
    from (select * from partner_links where ${of(source)}) links
      join cases on cases.firm_id = links.firm_id and cases.id = case_id,
      jsonb_build_object('status', status, 'chapter', chapter, 'district', district, 'caseNumber', case_number,
        'petitionDate', petition_date, 'first341Date', first_341_date) as report
    where report is distinct from reported order by partner_id`);

export const markReported = (db, source, { partnerId, report }) =>
  db.rows(sql`
    update partner_links set reported = ${JSON.stringify(report)} where ${of(source)} and partner_id = ${partnerId}`);

/** Its links stay, but not what was reported through them. */
export const markDeleted = (db, firmId, caseId, fingerprints) =>
  db.run(sql`
    with forgotten as (update partner_links set reported = null where firm_id = ${firmId} and case_id = ${caseId})
    insert into deleted_case_marks (firm_id, case_id, fingerprint)
    select ${firmId}, ${caseId}, unnest(${fingerprints}::text[])`);

export const listDeletedMarks = (db, firmId) =>
  db.rows(sql`select fingerprint, case_id as "caseId" from deleted_case_marks where firm_id = ${firmId}`);
