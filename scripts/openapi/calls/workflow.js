import { debtKind } from "../../../rules/debts/debtKind.js";
import { sectionKind } from "../../../rules/workflow/sectionKind.js";
import { showSsnFields } from "../../../rules/workflow/sectionSsns.js";
import { steps } from "../../../rules/workflow/steps.js";
import { answered, changed, entered, stored, withVersion } from "../fieldSchemas.js";
import { listCall, recordCalls, stamp, versioned } from "../recordCalls.js";
import { among, count, id, listOf, mapOf, named, noted, object, text, together } from "../shapes.js";

const { version, ...onceSaved } = stamp;
const { caseId, source, creditorName, amountCents, secured, ...details } = debtKind.fields;

export const tooManyDebts = { 422: { too_many_debts: "`detail` names the most that a case can hold." } };

const sectionOf = ({ name, label }) =>
  together(
    stored(sectionKind.fields),
    object(
      {
        id: text,
        section: among([name]),
        version: noted(version, "0 until it is first saved."),
        payload: named(`${label}Payload`),
        ssnEntries: noted(mapOf(count), "How many times each person's SSN has been entered."),
      },
      onceSaved,
    ),
  );

const forEachStep = (describe) =>
  steps.map((step) => ({
    at: { section: step.name },
    gives: named(`${step.label}Section`),
    ...describe(step),
  }));

export const workflow = {
  tag: "Workflow",
  schemas: {
    Section: { oneOf: steps.map(({ label }) => named(`${label}Section`)) },
    ...Object.fromEntries(
      steps.flatMap((step) => [
        [`${step.label}Section`, sectionOf(step)],
        [`${step.label}Payload`, answered(step.fields)],
      ]),
    ),
    Debt: together(
      versioned,
      stored({ caseId, source, creditorName, amountCents, secured }),
      answered(details),
    ),
  },
  calls: {
    "GET /cases/:id/workflow/:section": forEachStep(({ name }) => ({ summary: `Read the ${name} step` })),
    "PUT /cases/:id/workflow/:section": forEachStep(({ name, fields }) => ({
      summary: `Save the ${name} step`,
      notes: "`payload` is a JSON merge patch (RFC 7396). `reviewed: true` is what Next sends.",
      body: withVersion(changed(sectionKind.fields), object({}, { payload: changed(fields) })),
    })),
    "POST /cases/:id/show-ssn": {
      summary: "Show an SSN",
      notes: "The history records it. A repeat under an Idempotency-Key comes without `ssn`.",
      body: entered(showSsnFields),
      gives: object({ caseId: id }, { ssn: text }),
    },
    ...listCall(debtKind),
    ...recordCalls(debtKind, { create: { problems: [tooManyDebts] } }),
    "GET /creditors": {
      summary: "List creditors",
      notes: "Those most used in the firm's latest debts, each with its newest address.",
      gives: listOf(stored({ creditorName, address: details.address })),
    },
  },
};
