import { compareText } from "../text.js";

export const percentReceived = ({ received, total }) => (total ? Math.round((100 * received) / total) : 100);

function statusOf(files) {
  if (!files.length) return "missing";
  return files.every(({ status }) => status === "reviewed") ? "reviewed" : "received";
}

/**
 * A case's documents as people see them, oldest first: `{ row, files, status }`. `files` are the documents that hold
 * the row's files, itself among them if it has one.
 */
export function checklistItems(documents) {
  const inOrder = [...documents].sort((a, b) => compareText(a.createdAt + a.id, b.createdAt + b.id));
  const ids = new Set(documents.map(({ id }) => id));
  const rows = inOrder.filter(({ parentId }) => !ids.has(parentId));
  const filesByRow = new Map(rows.map(({ id }) => [id, []]));
  for (const document of inOrder.filter(({ fileName }) => fileName))
    (filesByRow.get(document.id) ?? filesByRow.get(document.parentId)).push(document);
  return rows.map((row) => ({
    row,
    files: filesByRow.get(row.id),
    status: statusOf(filesByRow.get(row.id)),
  }));
}

export function checklistProgress(items) {
  const required = items.filter(({ row }) => row.required);
  const counts = { total: required.length, received: required.filter(({ files }) => files.length).length };
  return { ...counts, missing: counts.total - counts.received, percent: percentReceived(counts) };
}
