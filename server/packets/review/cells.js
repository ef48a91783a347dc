import { joined } from "../../../rules/forms/printedText.js";
import { formatTypedMoney } from "../../../rules/money.js";

// What the typeset sections share. A section is data for `section` in pdf/blocks.js.

export const dollars = (cents) => (cents === null ? "" : formatTypedMoney(cents).replace(/^-?/, "$&$$"));

export const amountColumn = (title) => ({ title, width: 76, align: "right" });

export const dotted = (parts) => joined(parts, " · ");

/** A name over its details. */
export const entry = (name, ...details) => [["strong", name], ...details.map((detail) => ["note", detail])];

/** A table of `[label, cents]`, with such a pair as its `total`. */
export const amountTable = (heading, amounts, [totalLabel, totalCents]) => ({
  heading,
  columns: [{}, { width: 110, align: "right" }],
  rows: amounts.map(([label, cents]) => [label, dollars(cents)]),
  total: [totalLabel, dollars(totalCents)],
  padding: 4,
});
