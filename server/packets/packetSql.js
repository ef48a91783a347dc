import sql from "sql-template-tag";

export const findPacket = async (db, actor, caseId) =>
  (await db.row(sql`
    select document_id as "documentId", template, attorney_id as "attorneyId", is_draft as "isDraft",
      has_petition as "hasPetition", basis, to_complete as "toComplete"
    from packets join documents using (firm_id, case_id, storage_path)
    where firm_id = ${actor.firmId} and case_id = ${caseId} and documents.id = document_id`)) ?? null;

export function savePacket(db, actor, document, packet) {
  const columns = sql`document_id, storage_path, template, attorney_id, is_draft, has_petition, basis, to_complete`;
  const values = sql`
    ${document.id}, ${document.storagePath}, ${JSON.stringify(packet.template)}, ${packet.attorneyId},
    ${packet.isDraft}, ${packet.hasPetition}, ${JSON.stringify(packet.basis)}, ${JSON.stringify(packet.toComplete)}`;
  return db.rows(sql`
    insert into packets (firm_id, case_id, ${columns}) values (${actor.firmId}, ${document.caseId}, ${values})
    on conflict (firm_id, case_id) do update set (${columns}) = (${values})`);
}

export const setChecklistKey = (db, actor, documentId, checklistKey) =>
  db.rows(sql`
    update documents set checklist_key = ${checklistKey} where firm_id = ${actor.firmId} and id = ${documentId}`);
