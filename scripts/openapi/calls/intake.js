import { caseKind } from "../../../rules/cases/caseKind.js";
import { documentKind } from "../../../rules/documents/documentKind.js";
import { settlementFields } from "../../../rules/intake/differences.js";
import { intakeStatusLabels, mailedLinkFields, sectionMarks } from "../../../rules/intake/intakeRequest.js";
import { questionnaire, questionsIn } from "../../../rules/intake/questionnaire.js";
import { answered, changed, entered, stored } from "../fieldSchemas.js";
import { documentProblems } from "../problems.js";
import {
  among,
  anything,
  arrayOf,
  count,
  eachOrNull,
  flag,
  id,
  instant,
  named,
  noted,
  object,
  text,
  together,
} from "../shapes.js";
import { accounts } from "./accounts.js";
import { tooManyDebts } from "./workflow.js";

const status = among(Object.keys(intakeStatusLabels));
const section = among(questionnaire.map(({ name }) => name));
const conflicts = arrayOf(named("Conflict"));
const sentFiles = arrayOf(named("SentFile"));
const { joint, debtorKind } = caseKind.fields;

/** A client's answers are some of the step's own, but for debts, which a case keeps as records. */
const payloadOf = ({ name, label }) => named(name === "debts" ? "ListedDebts" : `${label}Payload`);
const answers = object(Object.fromEntries(questionnaire.map((step) => [step.name, payloadOf(step)])));

const Intake = object({
  id,
  caseId: id,
  status,
  sentAt: instant,
  sentByName: text,
  expiresAt: instant,
  ...eachOrNull({ revokedAt: instant, savedAt: instant, submittedAt: instant, importedAt: instant }),
  awaitsImport: flag,
  finishedSections: arrayOf(section),
  conflicts,
});

const Portal = object({
  firmName: text,
  status,
  expiresAt: instant,
  filer: stored({ joint, debtorKind }),
  answers,
  finishedSections: arrayOf(section),
  documents: arrayOf(
    together(
      object({ id, name: text, files: sentFiles }, { hint: text }),
      stored({ type: documentKind.fields.type }),
    ),
  ),
  otherFiles: sentFiles,
});

export const intake = {
  tag: "Intake",
  schemas: {
    Intake,
    Conflict: object(
      { section, field: text, staffValue: anything, debtorValue: anything },
      { debtId: noted(id, "The debt that the client's may repeat.") },
    ),
    Portal,
    ListedDebts: answered(questionsIn("debts").savedFields),
    SentFile: object({ id, name: text, sizeBytes: count }),
  },
  calls: {
    "POST /cases/:id/intake": {
      summary: "Create a portal link",
      notes:
        "It ends any earlier link. The token is the `url`'s whole fragment. A repeat under an Idempotency-Key has no `url`.",
      gives: together(
        Intake,
        object(
          { isLocal: noted(flag, "Whether the link works only on the server's own computer.") },
          { url: text },
        ),
      ),
    },
    "GET /intake/:id": { summary: "Read an intake", gives: together(Intake, object({ answers })) },
    "POST /intake/:id/email": {
      summary: "Mail a portal link",
      notes: "The server keeps no token, so hand back the `url` that it gave.",
      body: entered(mailedLinkFields),
      gives: together(accounts.schemas.Mailed, object({ caseId: id })),
      problems: [{ 422: { link_ended: "`url` is not the live link." } }],
    },
    "DELETE /intake/:id/link": { summary: "Revoke a portal link" },
    "POST /intake/:id/import": {
      summary: "Import an intake",
      notes: "What staff have edited is kept, and listed in `conflicts`. Importing again adds nothing.",
      gives: object({ caseId: id, conflicts }),
      problems: [{ 422: { not_submitted: "The client has not submitted it yet." } }, tooManyDebts],
    },
    "POST /intake/:id/settle": {
      summary: "Settle a conflict",
      notes: "Only debts can `both` be kept. The answer has the conflicts that remain.",
      body: together(
        entered(settlementFields),
        object({}, { version: noted(count, "Of the step or debt that was looked at.") }),
      ),
      gives: object({ caseId: id, conflicts }),
      problems: [{ 422: { already_settled: "There is no such conflict now." } }, tooManyDebts],
    },
    "GET /portal": { summary: "Read the questionnaire", gives: named("Portal") },
    "PUT /portal/:section": questionnaire.map((step) => ({
      at: { section: step.name },
      summary: `Answer the ${step.name} section`,
      notes:
        "`payload` is a JSON merge patch, with no version. A repeat under an Idempotency-Key comes without it.",
      body: together(changed(sectionMarks), object({}, { payload: changed(step.savedFields) })),
      gives: object({ section: among([step.name]) }, { payload: payloadOf(step) }),
      problems: [{ 422: { already_submitted: "The answers are locked until the firm sends a new link." } }],
    })),
    "POST /portal/documents": {
      summary: "Send a document",
      form: object({}, { id: noted(id, "Of the required document that it is for.") }),
      gives: named("SentFile"),
      problems: [documentProblems],
    },
    "POST /portal/submit": {
      summary: "Submit the questionnaire",
      notes: "Sections may be unfinished.",
      gives: object({ status }),
    },
  },
};
