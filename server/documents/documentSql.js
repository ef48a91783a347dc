import sql from "sql-template-tag";
import { caseRecordSql } from "../records/caseRecordSql.js";
import { nextStamp, quietStamp, stampColumns } from "../records/stampSql.js";

const columns = sql`
  id, case_id as "caseId", parent_id as "parentId", checklist_key as "checklistKey", name, type, required, status,
  file_name as "fileName", storage_path as "storagePath", media_type as "mediaType", size_bytes as "sizeBytes",
  page_count as "pageCount", uploaded_at as "uploadedAt", ${stampColumns}`;

const savedColumns = sql`
  name, type, required, status, file_name, storage_path, media_type, size_bytes, page_count, uploaded_at`;

const savedValues = (document) => sql`
  ${document.name}, ${document.type}, ${document.required}, ${document.status}, ${document.fileName},
  ${document.storagePath}, ${document.mediaType}, ${document.sizeBytes}, ${document.pageCount}, ${document.uploadedAt}`;

export const documentRows = caseRecordSql(sql`documents`, columns);

export const insertDocument = (db, actor, document) =>
  db.row(sql`
    insert into documents (firm_id, id, case_id, parent_id, updated_by_name, ${savedColumns})
    values (${actor.firmId}, ${document.id}, ${document.caseId}, ${document.parentId}, ${actor.displayName},
      ${savedValues(document)})
    on conflict do nothing returning ${columns}`);

export const updateDocument = (db, actor, document) =>
  db.row(sql`
    update documents set (${savedColumns}) = (${savedValues(document)}), ${nextStamp(actor)}
    where firm_id = ${actor.firmId} and id = ${document.id} returning ${columns}`);

const furtherFiles = (actor, id) =>
  sql`select from documents where firm_id = ${actor.firmId} and parent_id = ${id}`;

export const hasFurtherFiles = async (db, actor, id) =>
  Boolean(await db.row(sql`${furtherFiles(actor, id)} limit 1`));

export const detachFurtherFiles = (db, actor, id) =>
  db.rows(sql`
    update documents set parent_id = null, ${quietStamp}
    where firm_id = ${actor.firmId} and parent_id = ${id}`);

export const markMissingIfEmpty = (db, actor, id) =>
  db.rows(sql`
    update documents set status = 'missing', ${quietStamp}
    where firm_id = ${actor.firmId} and id = ${id} and file_name is null and not exists (${furtherFiles(actor, id)})`);

export const countRequired = (db, actor, caseId) =>
  db.row(sql`
    select count(*) as total, count(*) filter (where status <> 'missing') as received
    from documents where firm_id = ${actor.firmId} and case_id = ${caseId} and required`);

export const hasDefaultRows = async (db, actor, caseId) =>
  Boolean(
    await db.row(sql`
      select from documents
      where firm_id = ${actor.firmId} and case_id = ${caseId} and checklist_key is not null limit 1`),
  );

/** Adds the rows that their cases lack, and counts the required ones. `age`, in milliseconds, keeps them in order. */
export const insertDefaultRows = (db, actor, rows) =>
  db.row(sql`
    with added as (
      insert into documents (firm_id, id, case_id, checklist_key, name, type, required, updated_by_name, created_at)
      select ${actor.firmId}, coalesce(id, gen_random_uuid()), "caseId", "checklistKey", name, type, required,
        ${actor.displayName}, statement_timestamp() - age * interval '1 millisecond'
      from json_to_recordset(${JSON.stringify(rows)})
        as needed (id uuid, "caseId" uuid, "checklistKey" text, name text, type text, required boolean, age integer)
      on conflict (firm_id, case_id, checklist_key) do nothing returning required)
    select count(*) filter (where required) as required from added`);
