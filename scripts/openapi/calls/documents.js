import { documentKind } from "../../../rules/documents/documentKind.js";
import { documentMediaTypes, JPEG, PDF } from "../../../rules/files/fileTypes.js";
import { pagingQuery } from "../../../rules/records/listQuery.js";
import { answered, changed, entered, fromZod, stored, withOwnId, withVersion } from "../fieldSchemas.js";
import { documentProblems, idTaken } from "../problems.js";
import { versioned, versionQuery } from "../recordCalls.js";
import {
  among,
  count,
  eachOrNull,
  id,
  instant,
  listOf,
  named,
  noted,
  object,
  orNull,
  text,
  together,
} from "../shapes.js";

const ALL = "/cases/:id/documents";
const ONE = `${ALL}/:documentId`;
const { name, type, required, status } = documentKind.fields;
const gives = named("Document");
const noFile = { 404: { no_file: "The document has no file." } };

export const documentRecord = together(
  versioned,
  stored(documentKind.fields),
  object({
    sizeBytes: count,
    ...eachOrNull({
      parentId: noted(id, "The checklist row that this is a further file of."),
      checklistKey: text,
      storagePath: text,
      mediaType: among(documentMediaTypes),
      pageCount: count,
      uploadedAt: instant,
    }),
  }),
);

export const documents = {
  tag: "Documents",
  schemas: { Document: documentRecord },
  calls: {
    [`GET ${ALL}`]: {
      summary: "List documents",
      query: fromZod(pagingQuery.schema),
      gives: listOf(gives, {
        progress: noted({ ...count, maximum: 100 }, "The percentage of the required ones that are in."),
      }),
    },
    [`POST ${ALL}`]: {
      summary: "Add a document",
      notes:
        "JSON adds a missing row to the checklist, and a form uploads a file. A further file for a filled row is a document of its own.",
      body: withOwnId(entered({ name, type, required })),
      form: together(
        answered({ name, type }),
        object({}, { id: noted(id, "Of the row to fill, or for the new document.") }),
      ),
      gives,
      problems: [idTaken, documentProblems],
    },
    [`GET ${ONE}`]: { summary: "Read a document", gives },
    [`PUT ${ONE}`]: {
      summary: "Save a document",
      body: withVersion(
        changed({ name, type, required, status }),
        object(
          {},
          {
            fileName: noted(
              orNull(text),
              "Null deletes the file and keeps the row. Any other value is ignored.",
            ),
          },
        ),
      ),
      gives,
    },
    [`DELETE ${ONE}`]: {
      summary: "Delete a document",
      notes:
        "A required row that has a file loses the file and stays. A row's further files are never deleted with it.",
      query: versionQuery,
    },
    [`GET ${ONE}/file`]: { summary: "Download a document", sends: documentMediaTypes, problems: [noFile] },
    [`GET ${ONE}/preview`]: {
      summary: "Preview a document",
      notes: "A picture comes as an upright JPEG.",
      sends: [PDF, JPEG],
      problems: [noFile],
    },
  },
};
