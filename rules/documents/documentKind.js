import { v5 as namedId } from "uuid";
import { spellingKey } from "../csv/cells.js";
import { optionsFrom } from "../fields/valueKinds.js";
import { defineRecordKind } from "../records/defineRecordKind.js";

export const documentTypeLabels = {
  paystub: "Pay stub",
  tax: "Tax",
  bank: "Bank",
  id: "ID",
  other: "Other",
  packet: "Packet",
};

export const documentStatusLabels = { missing: "Missing", received: "Received", reviewed: "Reviewed" };

/** It follows from the case and the name, so two devices that add a process arrive at one record. */
export const processDocumentId = (caseId, name) =>
  namedId(`quittance:document/${caseId}/${spellingKey(name)}`, namedId.URL);

function crossCheck({ status, required, fileName }, current) {
  if (current?.parentId && required)
    return { required: "This file belongs to a checklist row. Mark that row instead." };
  if (current?.parentId && !fileName)
    return { fileName: "This document is only a file. Delete the document instead." };
  const isMissing = (current?.status ?? "missing") === "missing";
  if (isMissing === (status === "missing")) return {};
  return {
    status: isMissing
      ? "A document is missing until its file is uploaded."
      : "A document that has a file is not missing. Delete the file first.",
  };
}

const described = defineRecordKind({
  name: "document",
  noun: "document",
  collection: "documents",
  fields: {
    caseId: { kind: "link", label: "Case", required: true, fixed: true },
    name: { kind: "text", label: "Name", required: "Enter the document's name." },
    type: { kind: "choice", label: "Type", initial: "other", options: optionsFrom(documentTypeLabels) },
    required: { kind: "flag", label: "Required", initial: false },
    fileName: { kind: "text", label: "File" },
    status: {
      kind: "choice",
      label: "Status",
      initial: "missing",
      options: optionsFrom(documentStatusLabels),
    },
  },
  crossCheck,
  titleOf: ({ name }) => name,
  isFromProcess: ({ id, caseId, name }) => Boolean(name) && id === processDocumentId(caseId, name),
});

const sentences = {
  required: ({ to }) => (to ? "Marked required" : "Marked not required"),
  status: ({ to }) => `Marked ${to}`,
  fileName: ({ from, to }) => (to ? `${to} uploaded` : `${from} deleted`),
};

export const documentKind = {
  ...described,

  /** Only an upload sets `fileName`. A save may clear it, which deletes the file and keeps the row. */
  check: (current, { fileName, ...patch }, context) =>
    described.check(current, fileName === null ? { ...patch, fileName } : patch, context),

  describe(change) {
    const [name] = change.path;
    const words = name in described.fields ? described.describe(change) : null;
    return words && name in sentences ? { ...words, sentence: sentences[name](change) } : words;
  },
};

/** What the server knows of a document's file, while there is none. */
export const NO_FILE = {
  fileName: null,
  storagePath: null,
  mediaType: null,
  sizeBytes: 0,
  pageCount: null,
  uploadedAt: null,
};

/** Deleting such a document deletes its file, and leaves its row on the checklist. */
export const outlivesItsFile = (document) => document.required && Boolean(document.fileName);

/**
 * Where an upload goes, given the `row` that its `id` names, if any. It `fills` a missing row; otherwise it is a new
 * document, under that row if there is one. `values` are the fields of the document that gets the file.
 */
export function placeUpload(row, { id, caseId, name, type, fileName }) {
  const fills = row?.status === "missing";
  const chosen = {
    caseId,
    name: name?.trim() || (fills ? row.name : fileName),
    type: type || row?.type,
  };
  const values = { ...documentKind.check(fills ? row : null, chosen), fileName, status: "received" };
  if (fills) return { fills, id: row.id, values };
  const parentId = row ? (row.parentId ?? row.id) : null;
  return { fills, id: row ? undefined : id || undefined, values: { ...values, parentId } };
}
