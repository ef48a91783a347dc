import fs from "node:fs";
import { placeUpload } from "../../rules/documents/documentKind.js";
import { JPEG, nameToSaveAs, PDF } from "../../rules/files/fileTypes.js";
import { Problem } from "../../rules/problems.js";
import { checkNewId } from "../../rules/records/versions.js";
import { keepFile, newStoragePath, placeOf } from "../files/fileStore.js";
import { createRecord, reviseRecord } from "../records/versionedWrite.js";
import { documentStore, previewPathOf } from "./documentStore.js";

/**
 * Gives a locked case a file, and returns the document that holds it (see placeUpload). `file` is what inspectUpload
 * gives: `{ place, fileName, mediaType, sizeBytes, pageCount }`, with `place` in an incoming folder.
 */
export async function addDocumentFile(
  request,
  caseRecord,
  { id, name, type },
  { place, previewPlace, ...file },
) {
  const caseId = caseRecord.id;
  const named = id && (await documentStore.find(request.db, request.actor, checkNewId(id)));
  const row = named?.caseId === caseId ? named : undefined;
  const placed = placeUpload(row, { id, caseId, name, type, fileName: file.fileName });

  const storagePath = newStoragePath(request, caseId);
  await keepFile(request, place, storagePath);
  if (previewPlace) await keepFile(request, previewPlace, previewPathOf(storagePath));

  const values = { ...placed.values, ...file, storagePath, uploadedAt: new Date().toISOString() };
  if (placed.fills) return reviseRecord(request, documentStore, placed.id, "upload", () => values);
  const insert = (db, actor, document) => documentStore.insert(db, actor, { ...document, ...values });
  return createRecord(request, { ...documentStore, insert }, { id: placed.id, caseId, name: values.name });
}

/** A document's file as it was uploaded: `{ place, name, mediaType }`. */
export function originalOf(services, { storagePath, name, mediaType }) {
  if (!storagePath) throw new Problem(404, "no_file", "This document has no file.");
  return { place: placeOf(services, storagePath), name: nameToSaveAs(name, mediaType), mediaType };
}

/** The same in a form that any browser shows and a packet can take: a PDF, or an upright JPEG on white. */
export function previewOf(services, document) {
  const original = originalOf(services, document);
  const storagePath = previewPathOf(document.storagePath);
  const isConverted = document.mediaType !== PDF && fs.existsSync(placeOf(services, storagePath));
  return isConverted ? originalOf(services, { ...document, storagePath, mediaType: JPEG }) : original;
}
