import { z } from "zod/v3";
import { calendarValueKinds } from "../calendar/calendarValueKinds.js";
import { formatDate, formatTypedDate, parseTypedDate } from "../dates.js";
import { cleanLine, cleanText, formatCount, inSentence } from "../text.js";
import { identifierKinds } from "./identifierKinds.js";
import { numberKinds } from "./numberKinds.js";

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const isRowId = (id) =>
  typeof id === "string" && /^[\w-]{1,64}$/.test(id) && !(id in Object.prototype) && id !== "prototype";

const saying = (message) => ({ errorMap: () => ({ message }) });

const textSchema = (clean, { label, min = 0, max = 120 }) =>
  z
    .string(saying(`${label} must be text.`))
    .transform(clean)
    .refine((text) => text === "" || [...text].length >= min, `Use at least ${min} characters.`)
    .refine(
      (text) => text.length <= max || [...text].length <= max,
      `Use at most ${formatCount(max)} characters.`,
    )
    .transform((text) => text || null);

const EMAIL_HINT = "Enter an e-mail address such as name@example.com.";
const DATE_HINT = "Enter a real date, month first, such as 1/7/2027.";

const trueOrFalse = {
  schema: ({ label }) => z.boolean(saying(`${label} must be true or false.`)),
  display: (value) => (value ? "Yes" : "No"),
};

/**
 * What each kind of field holds.
 * - `schema(field)` checks and tidies a stored value.
 * - `fromText` and `toText` convert what a person types. Text that `fromText` cannot read is passed on as it
 *   is, for the schema to refuse.
 * - `display(value, field)` puts a value into words.
 */
export const valueKinds = {
  ...calendarValueKinds,
  text: { schema: (field) => textSchema(cleanLine, field) },
  longText: { keepsSpaces: true, schema: (field) => textSchema(cleanText, field) },
  flag: trueOrFalse,
  // Unlike a tick box, it is neither until someone answers.
  yesNo: trueOrFalse,
  ...numberKinds,
  ...identifierKinds,
  rowLink: {
    schema: ({ label }) => z.custom(isRowId, `Choose the ${inSentence(label)} from the list.`),
    display: (_id, { noun }) => `a listed ${noun}`,
  },
  choice: {
    schema: ({ label, options }) =>
      z.custom(
        (value) => options.some((option) => option.value === value),
        `Choose the ${inSentence(label)} from the list.`,
      ),
    display: (value, { options }) => options.find((option) => option.value === value)?.label ?? String(value),
  },
  date: {
    schema: () => z.string(saying(DATE_HINT)).max(40).transform(parseTypedDate).refine(Boolean, DATE_HINT),
    toText: formatTypedDate,
    display: formatDate,
  },
  email: {
    schema: () =>
      z
        .string(saying(EMAIL_HINT))
        .max(300)
        .transform(cleanLine)
        .pipe(z.string(saying(EMAIL_HINT)).toLowerCase().email()),
  },
  password: {
    keepsSpaces: true,
    schema: ({ label, min = 1, max }) =>
      z
        .string(saying(`${label} must be text.`))
        .min(min, min > 1 ? `Use at least ${min} characters.` : `Enter the ${inSentence(label)}.`)
        .max(max, `Use at most ${max} characters.`)
        .transform((password) => password.normalize("NFKC")),
  },
  link: {
    schema: ({ label }) =>
      z
        .string(saying(`Choose the ${inSentence(label)}.`))
        .regex(UUID)
        .toLowerCase(),
  },
};

export const optionsFrom = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

export const displayValue = (field, value) =>
  value === null || value === undefined ? null : (valueKinds[field.kind].display ?? String)(value, field);
