import { isAsked } from "../../../rules/fields/checkFields.js";
import { displayValue } from "../../../rules/fields/valueKinds.js";
import { addressInLine, joined } from "../../../rules/forms/printedText.js";
import { stepNamed } from "../../../rules/workflow/steps.js";

const UNANSWERED = [["warning", "To complete"]];

function inWords(field, value) {
  if (field.isOneAnswer) return addressInLine(value);
  if (!field.fields) return displayValue(field, value);
  return joined(
    Object.entries(field.fields).map(([name, inner]) => inWords(inner, value[name])),
    field.fields.lastName ? " " : ", ",
  );
}

/** Each question that applies, with its answer. One that is optional and unanswered is left out. */
function answerRows(fields, values, workflow) {
  return Object.entries(fields).flatMap(([name, field]) => {
    const value = values[name];
    if (!isAsked(field, values, workflow)) return [];
    if (field.kind === "group" && !field.isOneAnswer) return answerRows(field.fields, value, workflow);
    if (field.kind === "flag" && !value) return [];
    const answers = (field.kind === "rows" ? Object.values(value) : [value]).map((one) =>
      inWords(field, one),
    );
    const shown = answers.some(Boolean) ? answers : [field.needed && UNANSWERED];
    return shown.filter(Boolean).map((answer, place) => [[["label", place ? "" : field.label]], answer]);
  });
}

/** No table, or one of the answers to some fields. */
export function answerTables(heading, fields, values, workflow) {
  const rows = answerRows(fields, values, workflow);
  return rows.length ? [{ heading, columns: [{ width: 236 }, {}], rows, padding: 3.5 }] : [];
}

const { parts } = stepNamed("debtor");
const spouseAt = parts.findIndex(({ fields }) => fields.spouse);
const fieldsOf = (from, to) => Object.assign({}, ...parts.slice(from, to).map(({ fields }) => fields));

const topics = [
  ["Debtor", fieldsOf(0, spouseAt)],
  ["Joint debtor", fieldsOf(spouseAt, spouseAt + 1)],
  ["The case", fieldsOf(spouseAt + 1)],
];

export const debtorSection = (workflow) => ({
  lead: "The answers that the voluntary petition asks for.",
  tables: topics.flatMap(([title, fields]) => answerTables(title, fields, workflow.debtor, workflow)),
});
