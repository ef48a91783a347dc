import sql from "sql-template-tag";
import { taskKind } from "../../rules/tasks/taskKind.js";
import { caseRecordSql } from "../records/caseRecordSql.js";
import { nextStamp, quietStamp, stampColumns } from "../records/stampSql.js";

const columns = sql`
  id, case_id as "caseId", title, due_at as "dueAt", done, template_id as "templateId", anchor,
  offset_days as "offsetDays", ${stampColumns}`;

export const taskStore = {
  kind: taskKind,
  ...caseRecordSql(sql`tasks`, columns),

  insert: (db, actor, task) =>
    db.row(sql`
      insert into tasks (firm_id, id, case_id, title, due_at, done, template_id, anchor, offset_days, updated_by_name)
      values (${actor.firmId}, ${task.id}, ${task.caseId}, ${task.title}, ${task.dueAt}, ${task.done},
        ${task.templateId}, ${task.anchor}, ${task.offsetDays}, ${actor.displayName})
      on conflict do nothing returning ${columns}`),

  update: (db, actor, task) =>
    db.row(sql`
      update tasks set title = ${task.title}, due_at = ${task.dueAt}, done = ${task.done}, ${nextStamp(actor)}
      where firm_id = ${actor.firmId} and id = ${task.id} returning ${columns}`),
};

export const updateDueDates = (db, actor, caseId, tasks) =>
  db.rows(sql`
    update tasks set due_at = "dueAt", ${quietStamp}
    from json_to_recordset(${JSON.stringify(tasks)}) as moved (id uuid, "dueAt" timestamptz)
    where firm_id = ${actor.firmId} and case_id = ${caseId} and tasks.id = moved.id`);

export const insertTasks = (db, actor, tasks) =>
  db.run(sql`
    insert into tasks (firm_id, id, case_id, title, due_at, done, template_id, anchor, offset_days, updated_by_name)
    select ${actor.firmId}, id, "caseId", title, "dueAt", false, "templateId", anchor, "offsetDays", ${actor.displayName}
    from json_to_recordset(${JSON.stringify(tasks)}) as given (
      id uuid, "caseId" uuid, title text, "dueAt" timestamptz, "templateId" text, anchor text, "offsetDays" integer)`);
