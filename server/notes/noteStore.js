import sql from "sql-template-tag";
import { noteKind } from "../../rules/notes/noteKind.js";
import { caseRecordSql } from "../records/caseRecordSql.js";
import { nextStamp, stampColumns } from "../records/stampSql.js";

const columns = sql`
  id, case_id as "caseId", date, text, author_id as "authorId", author_name as "authorName", ${stampColumns}`;

export const noteStore = {
  kind: noteKind,
  ...caseRecordSql(sql`notes`, columns),

  insert: (db, actor, note) =>
    db.row(sql`
      insert into notes (firm_id, id, case_id, date, text, author_id, author_name, updated_by_name)
      values (${actor.firmId}, ${note.id}, ${note.caseId}, ${note.date}, ${note.text}, ${actor.id},
        ${actor.displayName}, ${actor.displayName})
      on conflict do nothing returning ${columns}`),

  update: (db, actor, note) =>
    db.row(sql`
      update notes set text = ${note.text}, ${nextStamp(actor)}
      where firm_id = ${actor.firmId} and id = ${note.id} returning ${columns}`),
};
