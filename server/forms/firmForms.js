import sql from "sql-template-tag";
import { formById, isKnownEdition } from "../../rules/forms/officialForms.js";

/** The firm's blanks that can be filled, as `{ formId, edition, storagePath }`. A superseded one is left out. */
export async function listFirmForms(db, firmId) {
  const held = await db.rows(sql`
    select form_id as "formId", edition, storage_path as "storagePath"
    from firm_forms where firm_id = ${firmId} order by form_id`);
  return held.filter(({ formId, edition }) => isKnownEdition(formById(formId), edition));
}

const shownColumns = sql`id, form_id as "formId", edition, file_name as "fileName", added_at as "addedAt"`;

export const listHeldForms = (db, firmId) =>
  db.rows(sql`select ${shownColumns} from firm_forms where firm_id = ${firmId} order by form_id`);

export const insertFirmForm = (db, firmId, { formId, edition, storagePath, fileName }) =>
  db.row(sql`
    insert into firm_forms (firm_id, form_id, edition, storage_path, file_name)
    values (${firmId}, ${formId}, ${edition}, ${storagePath}, ${fileName}) returning ${shownColumns}`);

/** Removes the blank with this `id` or of this `formId`, and gives its `storagePath`. */
export const deleteFirmForm = (db, firmId, { id, formId }) =>
  db.row(sql`
    delete from firm_forms where firm_id = ${firmId} and ${id ? sql`id = ${id}` : sql`form_id = ${formId}`}
    returning storage_path as "storagePath"`);
