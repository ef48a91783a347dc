import { documentKind, NO_FILE } from "../../../rules/documents/documentKind.js";

/*
 * An upload is queued as a new document whose patch also has `upload: { name, mediaType, sizeBytes, rowId }`. Being
 * a record of its own, it holds up no edit and no other upload. The server decides whether it fills its row.
 */

function callFor({ action, caseId, recordId, baseVersion, patch: { upload, ...values } }) {
  const path = `/cases/${caseId}/documents`;
  if (action === "delete")
    return { method: "DELETE", path: `${path}/${recordId}`, query: { version: baseVersion } };
  if (action === "update")
    return { method: "PUT", path: `${path}/${recordId}`, body: { ...values, version: baseVersion } };
  if (!upload) return { method: "POST", path, body: { ...values, id: recordId } };
  return {
    method: "POST",
    path,
    body: { id: upload.rowId ?? recordId },
    upload: { ...upload, id: recordId },
  };
}

/** A row's own edits go first, so that the row exists and they do not meet the version that the upload makes. */
function awaitsItsRow({ patch: { upload } }, entriesFor) {
  const [first] = upload?.rowId ? entriesFor("document", upload.rowId) : [];
  return Boolean(first) && (first.action === "create" || !first.refusal);
}

export const documentSync = (awaitsItsCase) => ({
  callFor,
  check: (current, { upload, ...patch }, context) => ({
    ...documentKind.check(current, patch, context),
    ...(upload && { upload, status: "received" }),
  }),
  startsWith: (_user, { patch }) => ({ ...NO_FILE, upload: patch.upload }),
  laneOf: ({ caseId, patch }) => (patch.upload ? "uploads" : caseId),
  isHeldBack: (entry, entriesFor) => awaitsItsCase(entry, entriesFor) || awaitsItsRow(entry, entriesFor),
  // What a delete does depends on whether the document is required and has a file, so edits to those must arrive.
  absorbs: (earlier, later) => later.action !== "delete" || earlier.action === "create",
  landedOn: ({ patch }, record) =>
    record && record.id === patch.upload?.rowId
      ? { recordId: record.id, baseVersion: record.version - 1 }
      : undefined,
});
