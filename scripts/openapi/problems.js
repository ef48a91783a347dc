import { count, instant, mapOf, named, noted, object, text } from "./shapes.js";

// A set of problems is `{ [status]: { [code]: meaning } }`.

const current = {
  ...object({ version: count }, { updatedAt: instant, updatedByName: text }),
  additionalProperties: true,
};

export const Problem = object(
  { status: count, code: text, detail: noted(text, "A sentence fit to show a person.") },
  {
    errors: noted(mapOf(text), "With a 422: what is wrong with each field. A nested one is named with dots."),
    current: noted(current, "With a 409: the whole record as it is now."),
  },
);

const SEND_AGAIN = "Send it again later, with the same key.";

const noFirm = { firm_needed: "The caller is not a member of a firm." };
const invalid = { invalid: "A rule refuses a field." };

export const keyReused = { 422: { key_reused: "The Idempotency-Key was used for another request." } };

/** The sets that many calls share. */
export const usualProblems = {
  Unreadable: { 400: { unreadable_request: "The body, address, cursor or Idempotency-Key cannot be read." } },
  NoSession: {
    401: {
      signed_out: "The token is missing, or its session has ended.",
      membership_ended: "The caller was removed from the firm.",
    },
  },
  NoFirm: { 403: noFirm },
  NoRole: { 403: { ...noFirm, role_needed: "`detail` names the role that may do this." } },
  NotFound: { 404: { not_found: "There is no such record, or it is another firm's." } },
  ChangedElsewhere: { 409: { changed_elsewhere: "The version is not the current one." } },
  TooLarge: { 413: { too_large: "`detail` names the limit." } },
  WrongKindOfFile: {
    415: { wrong_kind_of_file: "By its first bytes, the file is not of a kind that the call takes." },
  },
  Invalid: { 422: invalid },
  InvalidWrite: { 422: { ...invalid, ...keyReused[422] } },
  TooMany: { 429: { too_many: "`detail` names the limit, and `Retry-After` any wait in seconds." } },
  ServerFault: { 500: { server_fault: `The server failed. ${SEND_AGAIN}` } },
  Unavailable: {
    503: {
      database_unreachable: `The database is out of reach. ${SEND_AGAIN}`,
      disk_failed: `The disk failed. ${SEND_AGAIN}`,
    },
  },
  DiskFull: { 507: { disk_full: `The disk is full. ${SEND_AGAIN}` } },
};

export const idTaken = { 422: { id_taken: "A record with this `id` exists, or a deleted case had it." } };

export const caseGone = { 422: { case_gone: "`caseId` names none of the firm's cases." } };

export const uploadProblems = {
  422: { no_file: "The form has no `file`.", empty_file: "The file is empty." },
};

const tooComplex = { too_complex: "A file took too long, or too much memory, to open." };

export const documentProblems = {
  ...usualProblems.WrongKindOfFile,
  422: {
    damaged_file: "The file cannot be opened.",
    needs_password: "The PDF needs a password.",
    ...tooComplex,
  },
};

export const pdfProblems = {
  422: { pdf_not_made: "A file that belongs in the PDF cannot be read.", ...tooComplex },
};

export const csvProblems = {
  422: {
    not_utf8: "The file is not UTF-8 text.",
    broken_csv: "A quotation mark is not closed.",
    no_rows: "There are no rows under a row of column names.",
  },
};

export const notSetUp = { 422: { partner_not_set_up: "The server's settings name no such partner." } };

export const partnerProblems = {
  422: { ...notSetUp[422], partner_not_connected: "The firm has not connected to the partner." },
};

export const linkProblems = {
  401: { unknown_link: "The token is no link's." },
  410: { link_ended: "The link expired, or was revoked or replaced." },
};

/** The response for one status, from its meanings by code. */
export const problemResponse = (meanings) => ({
  description: Object.entries(meanings)
    .map(([code, meaning]) => `- \`${code}\`: ${meaning}`)
    .join("\n"),
  content: {
    "application/problem+json": {
      schema: { ...named("Problem"), type: "object", properties: { code: { enum: Object.keys(meanings) } } },
    },
  },
});
