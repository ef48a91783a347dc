import { z } from "zod/v3";
import { formatMoney, formatTypedMoney, parseMoney } from "../money.js";
import { formatCount } from "../text.js";

const MOST_CENTS = 1e13 - 1;
const MONEY_HINT = "Enter dollars and cents, such as 1,234.50.";

/** The kinds of value (see valueKinds.js) that are numbers. Only a `signed` amount may be negative. */
export const numberKinds = {
  money: {
    schema: ({ signed }) =>
      z
        .number({ message: MONEY_HINT })
        .int("An amount is a whole number of cents.")
        .refine((cents) => signed || cents >= 0, "An amount cannot be negative.")
        .refine((cents) => Math.abs(cents) <= MOST_CENTS, `Enter at most ${formatMoney(MOST_CENTS)}.`),
    fromText: parseMoney,
    toText: formatTypedMoney,
    display: formatMoney,
  },
  wholeNumber: {
    schema: ({ min = 0, max }) =>
      z.custom(
        (number) => Number.isInteger(number) && number >= min && number <= max,
        `Enter a whole number from ${min} to ${max}.`,
      ),
    fromText: (text) =>
      /^(\d{1,3}(,\d{3})+|\d+)$/.test(text.trim()) ? Number(text.replaceAll(",", "")) : null,
    toText: String,
    // A year takes no comma.
    display: (number) => (number < 10_000 ? String(number) : formatCount(number)),
  },
};
