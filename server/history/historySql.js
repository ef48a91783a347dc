import sql from "sql-template-tag";

export const recordHistory = (db, actor, { caseId, kind, recordId, action, title, changes = [] }) =>
  db.run(sql`
    insert into history (firm_id, case_id, kind, record_id, action, title, changes, author_id, author_name)
    values (${actor.firmId}, ${caseId}, ${kind}, ${recordId}, ${action}, ${title}, ${JSON.stringify(changes)},
      ${actor.id}, ${actor.displayName})`);

export const listHistory = (db, actor, caseId, { beforeId = Number.MAX_SAFE_INTEGER, count }) =>
  db.rows(sql`
    select id, kind, record_id as "recordId", action, title, changes, author_name as "authorName",
      created_at as "createdAt"
    from history
    where firm_id = ${actor.firmId} and case_id = ${caseId} and id < ${beforeId}
    order by id desc limit ${count}`);
