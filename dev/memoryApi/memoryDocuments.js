import { checklistItems, checklistProgress } from "../../rules/documents/checklist.js";
import { documentsNowNeeded } from "../../rules/documents/defaultDocuments.js";
import { NO_FILE, outlivesItsFile, placeUpload } from "../../rules/documents/documentKind.js";
import { checkMediaType, tidyFileName } from "../../rules/files/fileTypes.js";
import { notFound } from "../../rules/problems.js";
import { listQuery } from "../../rules/records/listQuery.js";
import { newId, nextInstant, pageOf } from "./memoryRecords.js";

const ALL = "/cases/:id/documents";
const ONE = `${ALL}/:documentId`;
const BLANK = { ...NO_FILE, parentId: null, checklistKey: null, status: "missing" };

const itemsOf = (records, caseId) => checklistItems(records.list("document", caseId));

function list({ records, params, query }) {
  const { id } = records.find("case", params.id);
  const page = pageOf(records.list("document", id), listQuery({})(query));
  return { ...page, progress: checklistProgress(itemsOf(records, id)).percent };
}

/** Files are told by their first bytes, but not opened or converted. */
export function addDocument({ records, params, body: { file, ...fields } }) {
  const { id: caseId } = records.find("case", params.id);
  if (!file) return records.create("document", { ...fields, caseId }, BLANK);
  const mediaType = checkMediaType(file.bytes);
  const row = records.list("document", caseId).find(({ id }) => id === fields.id);
  const {
    fills,
    id = newId(),
    values,
  } = placeUpload(row, { ...fields, caseId, fileName: tidyFileName(file.name) });
  const stored = {
    storagePath: newId(),
    mediaType,
    sizeBytes: file.bytes.length,
    pageCount: 1,
    uploadedAt: nextInstant(),
  };
  records.table("files").set(stored.storagePath, file.bytes);
  return fills
    ? records.write("document", "upload", row, { ...values, ...stored })
    : records.write("document", "create", null, { ...BLANK, id, ...values, ...stored });
}

function remove({ records, params, query }) {
  const document = records.find("document", params.documentId);
  const version = Number(query.version ?? document.version);
  if (outlivesItsFile(document)) records.update("document", document.id, { version, fileName: null });
  else records.remove("document", document.id, version);
}

function bytesOf({ records, params }) {
  const bytes = records.table("files").get(records.find("document", params.documentId).storagePath);
  if (!bytes) throw notFound("file");
  return bytes;
}

function seed({ records, actor }, before, after) {
  const present = records.list("document", after.id).map(({ checklistKey }) => checklistKey);
  for (const row of documentsNowNeeded(before, after).filter(
    ({ checklistKey }) => !present.includes(checklistKey),
  )) {
    const [id, now] = [newId(), nextInstant()];
    const stamp = { version: 1, createdAt: now, updatedAt: now, updatedByName: actor.displayName };
    records.table("document").set(id, { ...BLANK, ...row, ...stamp, id, caseId: after.id });
  }
}

function settle({ records }, caseId) {
  const items = itemsOf(records, caseId);
  for (const { row, files } of items) {
    const status = files.length ? row.status : "missing";
    if (!row.fileName && (row.storagePath || status !== row.status))
      records.table("document").set(row.id, { ...row, ...NO_FILE, status, updatedAt: nextInstant() });
  }
  records.advanceCase(caseId, { missingDocuments: checklistProgress(items).missing });
}

export const memoryDocuments = {
  routes: [
    { method: "get", path: ALL, handle: list },
    { method: "post", path: ALL, status: 201, handle: addDocument },
    {
      method: "get",
      path: ONE,
      handle: ({ records, params }) => records.find("document", params.documentId),
    },
    {
      method: "put",
      path: ONE,
      handle: ({ records, params, body }) => records.update("document", params.documentId, body),
    },
    { method: "delete", path: ONE, status: 204, handle: remove },
    { method: "get", path: `${ONE}/file`, handle: bytesOf },
    { method: "get", path: `${ONE}/preview`, handle: bytesOf },
  ],

  dashboard: ({ records }, { id }) => ({ documents: records.list("document", id) }),

  afterWrite(request, { kind, before, after }) {
    const isCaseSave = kind.name === "case" && Boolean(after);
    if (isCaseSave) seed(request, before, after);
    if (isCaseSave || kind.name === "document") settle(request, kind.caseIdOf(after ?? before));
  },
};
