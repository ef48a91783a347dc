import { checklistItems } from "../documents/checklist.js";
import { hintFor } from "../documents/defaultDocuments.js";
import { answersInReply } from "./questionnaire.js";

/** A file under the name that the client gave it, whatever staff have called it since. */
export const sentFile = ({ id, fileName, sizeBytes }) => ({ id, name: fileName, sizeBytes });

/** The checklist row that an upload is for. Without one it is still kept, as a document of its own. */
export const rowToFill = (documents, id) => documents.find((row) => row.id === id && row.required)?.id;

function paperwork(intake, documents) {
  const uploads = new Set(intake.uploads);
  const items = checklistItems(documents).map((item) => ({
    ...item,
    files: item.files.filter(({ storagePath }) => uploads.has(storagePath)).map(sentFile),
  }));
  return {
    documents: items
      .filter(({ row, status, files }) => row.required && (status === "missing" || files.length))
      .map(({ row, files }) => ({
        id: row.id,
        name: row.name.replace("(joint debtor)", "(spouse)").replace(/\bSSN\b/, "Social Security number"),
        type: row.type,
        hint: hintFor(row),
        files,
      })),
    otherFiles: items.filter(({ row }) => !row.required).flatMap(({ files }) => files),
  };
}

/** All that a link shows: the client's own answers and files, and which documents are still needed. */
export const portalView = (intake, { joint, debtorKind }, documents) => ({
  firmName: intake.firmName,
  status: intake.status,
  expiresAt: intake.expiresAt,
  filer: { joint, debtorKind },
  answers: answersInReply(intake.answers),
  finishedSections: intake.finishedSections,
  ...paperwork(intake, documents),
});
