import sql from "sql-template-tag";
import { eventKind } from "../../rules/calendar/eventKind.js";
import { caseRecordSql } from "../records/caseRecordSql.js";
import { nextStamp } from "../records/stampSql.js";
import { eventColumns, insertOf, listEvents, updateOf } from "./eventSql.js";

export const eventStore = {
  kind: eventKind,
  ...caseRecordSql(sql`events`, eventColumns),
  list: listEvents,
  insert: (db, actor, event) =>
    db.row(sql`${insertOf(actor, [event])} on conflict do nothing returning ${eventColumns}`),
  update: (db, actor, event) =>
    db.row(sql`${updateOf(actor, [event], nextStamp(actor))} returning ${eventColumns}`),
};
