import { documentKind, NO_FILE } from "../../rules/documents/documentKind.js";
import { advanceCase } from "../cases/caseProgress.js";
import { dropFile } from "../files/fileStore.js";
import {
  countRequired,
  detachFurtherFiles,
  documentRows,
  hasFurtherFiles,
  insertDocument,
  markMissingIfEmpty,
  updateDocument,
} from "./documentSql.js";

/** Where a picture's upright JPEG is kept, if it needed one. */
export const previewPathOf = (storagePath) => `${storagePath}.jpg`;

export const documentStore = {
  kind: documentKind,
  ...documentRows,

  insert: (db, actor, document) => insertDocument(db, actor, { ...NO_FILE, ...document }),

  async update(db, actor, document) {
    if (document.fileName) return updateDocument(db, actor, document);
    const isFilled = document.status !== "missing" && (await hasFurtherFiles(db, actor, document.id));
    return updateDocument(db, actor, {
      ...document,
      ...NO_FILE,
      status: isFilled ? document.status : "missing",
    });
  },

  async remove(db, actor, document) {
    await detachFurtherFiles(db, actor, document.id);
    await documentRows.remove(db, actor, document);
  },

  async afterWrite(request, { before, after, caseRecord }) {
    const { db, actor } = request;
    if (before?.storagePath && !after?.storagePath) {
      dropFile(request, before.storagePath);
      dropFile(request, previewPathOf(before.storagePath));
    }
    if (!after && before.parentId) await markMissingIfEmpty(db, actor, before.parentId);
    const { total, received } = await countRequired(db, actor, caseRecord.id);
    return advanceCase(request, caseRecord, { missingDocuments: total - received });
  },
};
