import sql, { empty } from "sql-template-tag";
import { rangeOf } from "../../rules/calendar/eventListQuery.js";
import { DAY } from "../../rules/dates.js";
import { BEFORE_ALL } from "../http/paging.js";
import { quietStamp, stampColumns } from "../records/stampSql.js";

export const eventColumns = sql`
  events.id, firm_id as "firmId", case_id as "caseId", events.title, events.type,
  events.date is not null as "allDay", events.date, start_at as "startAt", end_at as "endAt",
  time_zone as "timeZone", events.location, reminder_min as "reminderMin", events.outcome,
  from_notice as "fromNotice", needs_review as "needsReview", events.rule, events.basis,
  counted_date as "countedDate", counted_chapter as "countedChapter", ${stampColumns},
  (select debtor_name from cases where cases.firm_id = events.firm_id and cases.id = case_id) as "debtorName"`;

const savedColumns = sql`
  case_id, title, type, date, start_at, end_at, time_zone, location, reminder_min, outcome, from_notice,
  needs_review, rule, basis, counted_date, counted_chapter`;

const givenValues = sql`
  "caseId", given.title, given.type, given.date, "startAt", "endAt", "timeZone", given.location, "reminderMin",
  given.outcome, "fromNotice", "needsReview", given.rule, given.basis, "countedDate", "countedChapter"`;

const given = (events) => sql`
  json_to_recordset(${JSON.stringify(events)}) as given (
    id uuid, "caseId" uuid, title text, type text, date date, "startAt" timestamptz, "endAt" timestamptz,
    "timeZone" text, location text, "reminderMin" integer, outcome text, "fromNotice" boolean,
    "needsReview" boolean, rule text, basis text, "countedDate" date, "countedChapter" smallint)`;

export const insertOf = (actor, events) => sql`
  insert into events (firm_id, id, updated_by_name, ${savedColumns})
  select ${actor.firmId}, given.id, ${actor.displayName}, ${givenValues} from ${given(events)}`;

export const updateOf = (actor, events, stamp) => sql`
  update events set (${savedColumns}) = (${givenValues}), ${stamp}
  from ${given(events)}
  where firm_id = ${actor.firmId} and events.id = given.id and events.id = any(${events.map(({ id }) => id)})`;

const ofCase = (actor, caseId) =>
  sql`select ${eventColumns} from events where firm_id = ${actor.firmId} and case_id = ${caseId}`;

export const listCaseEvents = (db, actor, caseId) =>
  db.rows(sql`${ofCase(actor, caseId)} order by start_at, id`);

export const listCountedEvents = (db, actor, caseId) =>
  db.rows(sql`${ofCase(actor, caseId)} and counted_date is not null`);

export const removeEvents = (db, actor, events) =>
  db.rows(
    sql`delete from events where firm_id = ${actor.firmId} and id = any(${events.map(({ id }) => id)})`,
  );

export const touchCaseEvents = (db, actor, caseId) =>
  db.rows(sql`update events set ${quietStamp} where firm_id = ${actor.firmId} and case_id = ${caseId}`);

/**
 * The events that overlap a range, by start. Those that began over a day before it come from an index of long
 * events, so the firm's past is never read through.
 */
export function listEvents(db, actor, { caseId, after: [startAt, id] = BEFORE_ALL, count, ...bounds }) {
  const { from, to } = rangeOf(bounds);
  const dayBefore = new Date(Date.parse(from.outermost) - DAY).toISOString();
  const matching = sql`
    select * from events
    where firm_id = ${actor.firmId} ${caseId ? sql`and case_id = ${caseId}` : empty}
      and coalesce(date >= ${from.date}, end_at >= ${from.instant})
      and coalesce(date <= ${to.date}, start_at <= ${to.instant})`;
  // Not a row comparison, from which the index would start even when the range begins later.
  const unseen = sql`start_at >= ${startAt} and (start_at > ${startAt} or id > ${id})`;
  return db.rows(sql`
    with long as materialized (
      ${matching} and end_at - start_at > interval '24 hours' and end_at >= ${from.outermost})
    select ${eventColumns} from (
      select * from long where start_at < ${dayBefore} and ${unseen}
      union all
      (${matching} and start_at between ${dayBefore} and ${to.outermost} and ${unseen}
        order by start_at, id limit ${count})
      order by start_at, id limit ${count}) events
    order by start_at, id`);
}

/** Locks the case that an event leaves and the one that it joins in one order, so opposite moves cannot deadlock. */
export const lockCasesOfMove = (db, actor, eventId, caseId) =>
  db.rows(sql`
    select from cases
    where firm_id = ${actor.firmId}
      and id in (${caseId}, (select case_id from events where firm_id = ${actor.firmId} and id = ${eventId}))
    order by id for no key update`);
