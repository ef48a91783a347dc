import { mapValues } from "../../../rules/fields/fieldTree.js";
import { PDF } from "../../../rules/files/fileTypes.js";
import { caseValues } from "../../../rules/packets/caseValues.js";
import { firmFileFields } from "../../../rules/packets/firmFiles.js";
import { publicForms, templateFields, templateLists } from "../../../rules/packets/packetTemplates.js";
import { answered, changed, entered, fromZod, stored, withOwnId, withVersion } from "../fieldSchemas.js";
import { documentProblems, idTaken, pdfProblems, usualProblems } from "../problems.js";
import { stamp, versioned, versionQuery } from "../recordCalls.js";
import {
  among,
  anything,
  arrayOf,
  count,
  eachOrNull,
  fileRef,
  flag,
  id,
  listOf,
  mapOf,
  named,
  noted,
  object,
  orNull,
  text,
  together,
} from "../shapes.js";
import { documentRecord } from "./documents.js";

const PACKET = "/cases/:id/packet";
const { parts, ...otherLists } = mapValues(templateLists, fromZod);
const templateId = noted(text, "By default, the template that fits the case best.");
const toComplete = noted(arrayOf(text), "The lines that were left blank.");
const match = orNull(among(caseValues.map(({ value }) => value)));
const aForm = { params: { formId: among(publicForms.map((form) => form.id)) } };
const noBlank = { 422: { no_blank: "The firm has not added this form's blank." } };
const noSuchForm = { 404: { no_such_form: "A packet has no such form." } };

const Template = together(
  object(
    { id: text, firmId: orNull(id), kind: among(["packet"]), builtIn: flag, fileRef },
    { note: text, ...stamp },
  ),
  stored(templateFields),
  object({ parts, ...otherLists }),
);

const Packet = object({
  documentId: id,
  template: noted(named("Template"), "As it was then."),
  attorneyId: orNull(id),
  isDraft: flag,
  hasPetition: flag,
  basis: noted(mapOf(anything), "Digests of what it printed."),
  toComplete,
});

const FirmPdf = together(
  versioned,
  stored(firmFileFields),
  object({
    storagePath: text,
    sizeBytes: count,
    pageCount: count,
    fields: arrayOf(object({ number: count, name: text, kind: among(["text", "tick"]), page: count, match })),
  }),
);

const requirement = object({
  label: text,
  problem: text,
  fix: object({ place: text }, { step: text, debtId: id, name: text }),
});

const packetCalls = {
  [`POST ${PACKET}`]: {
    summary: "Generate a packet",
    notes: "It is a draft while its template's requirements are unmet.",
    body: object({}, eachOrNull({ templateId, attorneyId: noted(id, "Who signs.") })),
    gives: together(
      documentRecord,
      object({ templateId: text, isDraft: flag, hasPetition: flag, toComplete }),
    ),
    problems: [pdfProblems],
  },
  [`GET ${PACKET}`]: {
    summary: "Read the latest packet",
    gives: object({
      document: named("Document"),
      isCurrent: flag,
      hasPetition: flag,
      unmet: arrayOf(requirement),
    }),
    problems: [{ 404: { no_packet: "The case has none." } }],
  },
  [`GET ${PACKET}/ssn-statement`]: {
    summary: "Download Form 121",
    notes: "It has full SSNs, so it is never stored, and the history records it.",
    sends: [PDF],
    problems: [usualProblems.Invalid, noBlank, pdfProblems],
  },
  [`GET ${PACKET}/trustee`]: {
    summary: "Download the trustee packet",
    query: object({}, { templateId }),
    sends: [PDF],
    problems: [
      { 422: { no_papers: "None of the trustee's papers is on file." } },
      usualProblems.TooLarge,
      pdfProblems,
    ],
  },
  [`GET ${PACKET}/forms/:formId`]: {
    ...aForm,
    summary: "Download a captioned form",
    sends: [PDF],
    problems: [noSuchForm, noBlank, pdfProblems],
  },
  [`POST ${PACKET}/forms/:formId`]: {
    ...aForm,
    summary: "Upload a completed form",
    notes: "It replaces an earlier upload of that form.",
    form: object({}),
    gives: named("Document"),
    problems: [noSuchForm, documentProblems],
  },
};

const templateCalls = {
  "GET /packet-templates": {
    summary: "List templates",
    notes: "The firm's own and the built-in ones, with all else that the firm brings to a packet.",
    gives: listOf(named("Template"), {
      files: arrayOf(object({ id, name: text, pageCount: count, fieldCount: count, matchedCount: count })),
      blanks: arrayOf(object({ formId: text, edition: text })),
      attorneys: arrayOf(object({ id, name: text })),
    }),
  },
  "POST /packet-templates": {
    summary: "Create a template",
    body: withOwnId(entered(templateFields), object({ parts }, otherLists)),
    gives: named("Template"),
    problems: [idTaken],
  },
  "GET /packet-templates/:id": { summary: "Read a template", params: { id: text }, gives: named("Template") },
  "PUT /packet-templates/:id": {
    summary: "Save a template",
    body: withVersion(changed(templateFields), object({}, { parts, ...otherLists })),
    gives: named("Template"),
  },
  "DELETE /packet-templates/:id": { summary: "Delete a template", query: versionQuery },
  "POST /packet-files": {
    summary: "Add a firm PDF",
    form: answered(firmFileFields),
    gives: named("FirmPdf"),
    problems: [documentProblems, pdfProblems],
  },
  "GET /packet-files/:id": { summary: "Read a firm PDF", gives: named("FirmPdf") },
  "PUT /packet-files/:id": {
    summary: "Save a firm PDF",
    body: withVersion(
      changed(firmFileFields),
      object({}, { matches: noted(mapOf(match), "What fills each field, by its `number`.") }),
    ),
    gives: named("FirmPdf"),
  },
  "DELETE /packet-files/:id": {
    summary: "Delete a firm PDF",
    query: versionQuery,
    problems: [{ 422: { file_in_use: "A template has it as a part." } }],
  },
  "GET /packet-files/:id/preview": {
    summary: "Preview a firm PDF",
    query: object(
      {},
      { caseId: noted(id, "The case to fill it from. Without one, each field shows its number.") },
    ),
    sends: [PDF],
    problems: [pdfProblems],
  },
};

export const packets = {
  tag: "Packets",
  schemas: { Packet, Template, FirmPdf },
  calls: { ...packetCalls, ...templateCalls },
};
