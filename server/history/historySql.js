import sql from "sql-template-tag";

export const recordHistory = (
  db,
  actor,
  { caseId, kind, recordId, action, title, changes = [], statusMove },
) =>
  db.run(sql`
    insert into history (firm_id, case_id, kind, record_id, action, title, changes, status_move, author_id, author_name)
    values (${actor.firmId}, ${caseId}, ${kind}, ${recordId}, ${action}, ${title}, ${JSON.stringify(changes)},
      ${statusMove}, ${actor.id}, ${actor.displayName})`);

/** The same for many entries, in one statement. */
export const recordHistories = (db, actor, entries) =>
  db.run(sql`
    insert into history (firm_id, author_id, author_name, case_id, kind, record_id, action, title, changes, status_move)
    select ${actor.firmId}, ${actor.id}, ${actor.displayName}, given.*
    from json_to_recordset(${JSON.stringify(entries)})
      as given ("caseId" uuid, kind text, "recordId" text, action text, title text, changes json, "statusMove" json)`);

export const listHistory = (db, actor, caseId, { beforeId = Number.MAX_SAFE_INTEGER, count }) =>
  db.rows(sql`
    select id, kind, record_id as "recordId", action, title, changes, status_move as "statusMove",
      author_name as "authorName", created_at as "createdAt"
    from history where firm_id = ${actor.firmId} and case_id = ${caseId} and id < ${beforeId}
    order by id desc limit ${count}`);

/** The saves that people made to a case's workflow steps, as `{ recordId, changes }`. */
export const listSectionSaves = (db, actor, caseId) =>
  db.rows(sql`
    select record_id as "recordId", changes from history
    where firm_id = ${actor.firmId} and case_id = ${caseId} and kind = 'section' and action = 'update'`);
