import { debtFields } from "../debts/debtFields.js";
import { askedValues } from "../fields/answers.js";
import { checkEveryField } from "../fields/checkFields.js";
import { rows } from "../fields/fieldMakers.js";
import { compacted, mapValues } from "../fields/fieldTree.js";
import { limits } from "../limits.js";
import { applyPatch, isEmpty, isMap } from "../patches.js";
import { invalid, Problem } from "../problems.js";
import { readWorkflow } from "../workflow/readWorkflow.js";
import { setSsnsApart, strayMaskErrors, withSsnMasks } from "../workflow/sectionSsns.js";
import { steps } from "../workflow/steps.js";

// What a client is asked: the workflow's own fields, less the staff's. `answers` are payloads by section name.

const PLAIN_WORDS = {
  asset: "item",
  "party to notify": "collector or lawyer",
  Debtor: "Mine",
  Spouse: "My spouse's",
  "Debtor only": "Only me",
  "Joint debtor only": "Only my spouse",
  "Both debtors": "My spouse and I",
  "A debtor and someone else": "Shared with someone else",
  "Real estate": "House, condo or land",
  "Other money owed to the debtor": "Other money owed to you",
  "Other contingent claim": "Money you may be owed later",
};
const plainly = (words) => PLAIN_WORDS[words] ?? words;

const clientFields = (fields, overrides) =>
  Object.fromEntries(
    Object.entries(fields)
      .filter(([, { staffOnly }]) => !staffOnly)
      .map(([name, { initial, ...field }]) => [
        name,
        {
          ...field,
          noun: plainly(field.noun),
          options: field.options?.map((option) => ({ ...option, label: plainly(option.label) })),
          fields: field.fields && clientFields(field.fields, overrides),
          ...overrides,
        },
      ]),
  );

const debts = rows("Debts", "What you owe", debtFields, {
  noun: "debt",
  titleOf: ({ creditorName }) => creditorName,
  needed: true,
  max: limits.intake.debts,
});
const debtListParts = [{ title: debts.label, ask: debts.ask, fields: { debts } }];

/** Like the workflow's steps. `savedFields` require nothing, so that a half-filled row is saved too. */
export const questionnaire = steps.map(({ name, label, ask, parts: staffParts }) => {
  const parts = (name === "debts" ? debtListParts : staffParts).map((part) => ({
    ...part,
    fields: clientFields(part.fields),
  }));
  const fields = Object.assign({}, ...parts.map((part) => part.fields));
  return { name, label, ask, parts, fields, savedFields: clientFields(fields, { required: false }) };
});

export function questionsIn(section) {
  const step = questionnaire.find(({ name }) => name === section);
  if (!step) throw new Problem(404, "not_found", "The questionnaire has no such section.");
  return step;
}

const bySection = (payloadOf) =>
  Object.fromEntries(questionnaire.map((step) => [step.name, payloadOf(step)]));

/** A section's payload once a merge patch is applied, or a refusal. */
export function checkAnswers(section, payload, patch) {
  const { savedFields } = questionsIn(section);
  if (!isMap(patch)) throw invalid({ payload: "The payload must be an object of fields." });
  const checked = checkEveryField(savedFields, applyPatch(payload, patch));
  const errors = { ...strayMaskErrors(payload, checked.values), ...checked.errors };
  if (!isEmpty(errors)) throw invalid(errors);
  return compacted(checked.values);
}

/** The context of the fields' conditions. Of the case it knows only who is filing. */
export function clientContext({ joint, debtorKind }, answers) {
  const sections = Object.entries(answers).map(([section, payload]) => ({
    id: `intake.${section}`,
    section,
    payload,
  }));
  return { ...readWorkflow({ id: "intake", joint, debtorKind }, sections, []), forClient: true };
}

/** The answers to the questions that apply. */
export function countedAnswers(filer, answers) {
  const context = clientContext(filer, answers);
  return bySection(({ name, fields }) => compacted(askedValues(fields, answers[name] ?? {}, context)));
}

/** Answers as a reply gives them, with `ssnLast4` in the place of `ssn`. */
export const answersInReply = (answers) =>
  bySection(({ name }) => setSsnsApart({ payload: answers[name] ?? {}, ssnEntries: {} }).payload);

/** A reply's answers as forms hold them, with a mask as `ssn`. */
export const answersFromReply = (answers) =>
  mapValues(answers, (payload, section) =>
    compacted(
      checkEveryField(
        questionsIn(section).savedFields,
        withSsnMasks({ payload, ssnEntries: { debtor: 1, spouse: 1 } }),
      ).values,
    ),
  );
