import { money, sentence } from "../fields/fieldMakers.js";
import { inSentence } from "../text.js";

/**
 * Money fields from `[name, line, label, ask, settings]`, each named `<name>Cents`. Where the form says "Specify"
 * (`isSpecified`), an amount brings up a `<name>Detail` field.
 */
export const amountLines = (lines) =>
  Object.fromEntries(
    lines.flatMap(([name, line, label, ask, { isSpecified, ...more } = {}]) => {
      const amount = [`${name}Cents`, money(label, ask, { line, ...more })];
      if (!isSpecified) return [amount];
      const when = (values) => values[`${name}Cents`];
      return [
        amount,
        [
          `${name}Detail`,
          sentence(`Specify ${inSentence(label)}`, "What is that amount?", { needed: true, when }),
        ],
      ];
    }),
  );

/** The amounts among some values, as `[line, cents]`. */
export const amountsOnLines = (fields, values) =>
  Object.entries(fields)
    .filter(([, { kind }]) => kind === "money")
    .map(([name, { line }]) => [line, values[name] ?? 0]);

/** Adds up `[line, cents]` pairs into a map from line to cents. */
export function totalsByLine(amounts) {
  const totals = {};
  for (const [line, cents] of amounts) totals[line] = (totals[line] ?? 0) + cents;
  return totals;
}
