import sql from "sql-template-tag";
import { formById, isKnownEdition } from "../../rules/forms/officialForms.js";

/** The firm's blanks that can be filled, as `{ formId, edition, storagePath }`. A superseded one is left out. */
export async function listFirmForms(db, firmId) {
  const held = await db.rows(sql`
    select form_id as "formId", edition, storage_path as "storagePath"
    from firm_forms where firm_id = ${firmId} order by form_id`);
  return held.filter(({ formId, edition }) => isKnownEdition(formById(formId), edition));
}
