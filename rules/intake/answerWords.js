import { fieldNamed } from "../fields/fieldTree.js";
import { describeFieldChange, labelFor, rowTitle } from "../fields/fieldWords.js";
import { displayValue } from "../fields/valueKinds.js";
import { addressInLine, joined } from "../forms/printedText.js";
import { formatMoney } from "../money.js";
import { assetTitle } from "../workflow/assetFields.js";
import { stepNamed } from "../workflow/steps.js";
import { canKeepBoth } from "./differences.js";
import { isBlank } from "./sameAnswer.js";

const addressInWords = (address) =>
  joined([addressInLine(address), address.county && `(${address.county})`], " ");

const figureOf = ({ valueCents, amountCents: cents = valueCents }) =>
  cents === undefined ? undefined : formatMoney(cents);

/**
 * What has been answered among some values, in order, as `{ name, label, words }`. A group or row has its own `lines`
 * in the place of `words`, and an asset or debt its `figure`.
 */
export const answerLines = (fields, values, context) =>
  Object.entries(fields).flatMap(([name, field]) => {
    const value = values[name];
    if (isBlank(value) || (field.kind === "flag" && !value)) return [];
    const label = labelFor(field, context);
    const linesOf = (inner) => answerLines(field.fields, inner, context);
    if (field.kind === "rows")
      return Object.entries(value).map(([id, row]) => ({
        name: `${name}.${id}`,
        label: rowTitle(field, row, context),
        figure: figureOf(row),
        lines: linesOf(row),
      }));
    if (field.isOneAnswer) return { name, label, words: addressInWords(value) };
    if (field.fields) return { name, label, lines: linesOf(value) };
    const asset = field.kind === "rowLink" && context.assets?.[value];
    return { name, label, words: asset ? assetTitle(asset, context) : displayValue(field, value) };
  });

function valueInWords(field, value) {
  if (!value || !field.fields) return displayValue(field, value);
  if (field.isOneAnswer) return addressInWords(value);
  const lines = answerLines(field.fields, value, {}).filter(({ words }) => words);
  return lines.map(({ label, words }) => `${label}: ${words}`).join("\n");
}

const debtInWords = (debt) =>
  debt &&
  joined(
    [
      debt.creditorName,
      formatMoney(debt.amountCents),
      debt.description,
      debt.accountLast4 && `Ends in ${debt.accountLast4}`,
    ],
    "\n",
  );

/** A conflict as `{ label, ours, theirs }` in words, null for a side that is empty. `payload` is its step's. */
export function conflictInWords(conflict, payload) {
  const { section, staffValue: from, debtorValue: to } = conflict;
  if (section === "debts") {
    const label = canKeepBoth(conflict) ? "Is this the same debt?" : `Debt (${(from ?? to).creditorName})`;
    return { label, ours: debtInWords(from), theirs: debtInWords(to) };
  }
  const { fields } = stepNamed(section);
  const field = fieldNamed(fields, conflict.field);
  const { label } = describeFieldChange(fields, { path: conflict.field.split("."), from, to }, payload);
  return { label, ours: valueInWords(field, from), theirs: valueInWords(field, to) };
}
