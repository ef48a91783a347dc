import sql, { empty } from "sql-template-tag";
import { BEFORE_ALL } from "../http/paging.js";

/** The statements that are alike for every table of a case's records. `table` and `columns` are `sql` fragments. */
export function caseRecordSql(table, columns) {
  const one = (actor, id) =>
    sql`select ${columns} from ${table} where firm_id = ${actor.firmId} and id = ${id}`;
  return {
    find: (db, actor, id) => db.row(one(actor, id)),
    lock: (db, actor, id) => db.row(sql`${one(actor, id)} for update`),
    remove: (db, actor, { id }) =>
      db.rows(sql`delete from ${table} where firm_id = ${actor.firmId} and id = ${id}`),
    list: (db, actor, { caseId, after: [createdAt, id] = BEFORE_ALL, count = null }) =>
      db.rows(sql`
        select ${columns} from ${table}
        where firm_id = ${actor.firmId} ${caseId ? sql`and case_id = ${caseId}` : empty}
          and (created_at, id) > (${createdAt}, ${id})
        order by created_at, id limit ${count}`),
  };
}
