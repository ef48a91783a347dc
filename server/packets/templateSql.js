import sql from "sql-template-tag";
import { builtInTemplates } from "../../rules/packets/builtInTemplates.js";
import { lockFirm } from "../firms/firmSql.js";
import { caseRecordSql } from "../records/caseRecordSql.js";
import { nextStamp, stampColumns } from "../records/stampSql.js";

const templateColumns = sql`
  id, firm_id as "firmId", 'packet' as kind, false as "builtIn", '/packet-templates/' || id as "fileRef", name,
  chapter, debtor_kind as "debtorKind", district, trustee, parts, checks, required_documents as "requiredDocuments",
  ${stampColumns}`;

const savedColumns = sql`name, chapter, debtor_kind, district, trustee, parts, checks, required_documents`;

const savedValues = ({
  name,
  chapter,
  debtorKind,
  district,
  trustee,
  parts,
  checks,
  requiredDocuments,
}) => sql`
  ${name}, ${chapter}, ${debtorKind}, ${district}, ${trustee}, ${JSON.stringify(parts)}, ${JSON.stringify(checks)},
  ${JSON.stringify(requiredDocuments)}`;

export const templateRows = {
  ...caseRecordSql(sql`packet_templates`, templateColumns),
  insert: (db, actor, template) =>
    db.row(sql`
      insert into packet_templates (firm_id, id, updated_by_name, ${savedColumns})
      values (${actor.firmId}, ${template.id}, ${actor.displayName}, ${savedValues(template)})
      on conflict do nothing returning ${templateColumns}`),
  update: (db, actor, template) =>
    db.row(sql`
      update packet_templates set (${savedColumns}) = (${savedValues(template)}), ${nextStamp(actor)}
      where firm_id = ${actor.firmId} and id = ${template.id} returning ${templateColumns}`),
};

export const listTemplates = async (db, actor) => [
  ...(await templateRows.list(db, actor, {})),
  ...builtInTemplates,
];

const fileColumns = sql`
  id, name, storage_path as "storagePath", size_bytes as "sizeBytes", page_count as "pageCount", fields, ${stampColumns}`;

export const firmFileRows = {
  ...caseRecordSql(sql`packet_files`, fileColumns),
  insert: (db, actor, { name, storagePath, sizeBytes, pageCount, fields }) =>
    db.row(sql`
      insert into packet_files (firm_id, id, name, storage_path, size_bytes, page_count, fields, updated_by_name)
      values (${actor.firmId}, gen_random_uuid(), ${name}, ${storagePath}, ${sizeBytes}, ${pageCount},
        ${JSON.stringify(fields)}, ${actor.displayName})
      returning ${fileColumns}`),
  update: (db, actor, { id, name, fields }) =>
    db.row(sql`
      update packet_files set name = ${name}, fields = ${JSON.stringify(fields)}, ${nextStamp(actor)}
      where firm_id = ${actor.firmId} and id = ${id} returning ${fileColumns}`),
};

/** Makes a firm's changes to templates and PDFs take turns, so that no template names a PDF that has just gone. */
export const lockLibrary = (db, actor) => lockFirm(db, actor.firmId);
