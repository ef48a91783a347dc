import { z } from "zod/v3";
import { districts } from "../districts.js";
import { cleanLine } from "../text.js";
import { hiddenSsn, isSsnMask } from "./ssnMasks.js";

/** Text that `read` turns into its stored spelling, or else refuses with the hint. */
const readBy = (read, hint) => ({
  schema: () =>
    z
      .string({ message: hint })
      .max(60, hint)
      .transform(cleanLine)
      .transform((text) => (text ? read(text) || undefined : null))
      .refine((value) => value !== undefined, hint),
});

const spelled = (pattern, spelling) => (text) => {
  const digits = text.replace(/[\s\u2010-\u2015-]/g, "");
  return pattern.test(digits) && digits.replace(pattern, spelling).replace(/-$/, "");
};

const readSsn = spelled(/^(\d{3})(\d\d)(\d{4})$/, "$1-$2-$3");

const isPhone = (text) =>
  /^\+?\d{7,15}(,?(x|ext)\d{1,6})?$/i.test(text.replace(/[\s()./\u2010-\u2015-]/g, ""));

// American Samoa and the armed forces have postal codes but no bankruptcy court.
const stateCodes = new Map([
  ...districts.map(({ name, state }) => [
    name.replace(/.*District of (?!Columbia)(the )?/, "").toUpperCase(),
    state,
  ]),
  ...[...districts.map(({ state }) => state), "AS", "AA", "AE", "AP"].map((code) => [code, code]),
]);

/** The kinds of value (see valueKinds.js) that are codes with a set spelling. */
export const identifierKinds = {
  phone: readBy((text) => isPhone(text) && text, "Enter a phone number such as (312) 555-0142."),
  ssn: {
    ...readBy((text) => (isSsnMask(text) ? text : readSsn(text)), "Enter all nine digits."),
    display: hiddenSsn,
  },
  ein: readBy(spelled(/^(\d\d)(\d{7})$/, "$1-$2"), "Enter nine digits, such as 12-3456789."),
  zip: readBy(spelled(/^(\d{5})(\d{4})?$/, "$1-$2"), "Enter five digits, or nine."),
  lastFour: readBy(spelled(/^[x*•.…]*(\d{4})$/i, "$1"), "Enter only the last four digits."),
  state: readBy(
    (text) => stateCodes.get(text.replaceAll(".", "").toUpperCase()),
    "Enter a state, such as IL.",
  ),
};
