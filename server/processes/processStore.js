import sql from "sql-template-tag";
import { limits } from "../../rules/limits.js";
import { invalid } from "../../rules/problems.js";
import { processKind } from "../../rules/tasks/processKind.js";
import { caseRecordSql } from "../records/caseRecordSql.js";
import { nextStamp, stampColumns } from "../records/stampSql.js";

const columns = sql`
  id, firm_id as "firmId", 'process' as kind, false as "builtIn", '/processes/' || id as "fileRef", name, chapter,
  is_default as "isDefault", tasks, documents, ${stampColumns}`;

const savedColumns = sql`name, chapter, is_default, tasks, documents`;

const savedValues = ({ name, chapter, isDefault, tasks, documents }) =>
  sql`${name}, ${chapter}, ${isDefault}, ${JSON.stringify(tasks)}, ${JSON.stringify(documents)}`;

const replaceDefault = (db, actor, { id, chapter, isDefault }) =>
  isDefault &&
  db.run(sql`
    update processes set is_default = false, ${nextStamp(actor)}
    where firm_id = ${actor.firmId} and is_default and chapter is not distinct from ${chapter} and id <> ${id}`);

export const processStore = {
  kind: processKind,
  ...caseRecordSql(sql`processes`, columns),

  async insert(db, actor, process) {
    const { count } = await db.row(sql`select count(*) from processes where firm_id = ${actor.firmId}`);
    if (count >= limits.process.inFirm)
      throw invalid({ id: `A firm can have at most ${limits.process.inFirm} processes. Delete one first.` });
    await replaceDefault(db, actor, process);
    return db.row(sql`
      insert into processes (firm_id, id, updated_by_name, ${savedColumns})
      values (${actor.firmId}, ${process.id}, ${actor.displayName}, ${savedValues(process)})
      on conflict do nothing returning ${columns}`);
  },

  async update(db, actor, process) {
    await replaceDefault(db, actor, process);
    return db.row(sql`
      update processes set (${savedColumns}) = (${savedValues(process)}), ${nextStamp(actor)}
      where firm_id = ${actor.firmId} and id = ${process.id} returning ${columns}`);
  },
};

export const listDefaultProcesses = (db, actor) =>
  db.rows(sql`select ${columns} from processes where firm_id = ${actor.firmId} and is_default`);
