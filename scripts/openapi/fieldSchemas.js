import { zodToJsonSchema } from "zod-to-json-schema";
import { caseKind } from "../../rules/cases/caseKind.js";
import { checkValue } from "../../rules/fields/checkFields.js";
import { mapValues } from "../../rules/fields/fieldTree.js";
import { sameValue } from "../../rules/patches.js";
import {
  among,
  count,
  date,
  flag,
  id,
  instant,
  mapOf,
  named,
  noted,
  object,
  orNull,
  text,
  together,
} from "./shapes.js";

// JSON Schema from what checks requests: the fields of rules/, and its zod schemas.

export const fromZod = (schema) => ({
  ...zodToJsonSchema(schema, {
    $refStrategy: "none",
    pipeStrategy: "output",
    removeAdditionalStrategy: "strict",
  }),
  $schema: undefined,
});

/** The last number on the way from an accepted one to a refused one that is still accepted. */
function lastAccepted(accepted, refused, isAccepted) {
  const middle = Math.trunc((accepted + refused) / 2);
  if (middle === accepted || middle === refused) return accepted;
  return isAccepted(middle)
    ? lastAccepted(middle, refused, isAccepted)
    : lastAccepted(accepted, middle, isAccepted);
}

// Many limits lie inside a check, where no converter can see them. So the check itself is asked what it takes.
const accepts = (field, value) => !checkValue(field, value).error;

const boundedText = (field) => ({
  ...text,
  minLength: field.min ?? (field.required ? 1 : undefined),
  maxLength: lastAccepted(field.min ?? 1, 2 ** 17, (length) => accepts(field, "x".repeat(length))),
});

function boundedInteger(field) {
  const bound = (beyond) => lastAccepted(field.min ?? 0, beyond, (number) => accepts(field, number));
  return { type: "integer", minimum: bound(-(2 ** 52)), maximum: bound(2 ** 52) };
}

/** A code with a set spelling, which its refusal describes. */
const spelledText = (field) => noted(text, checkValue(field, "?").error);

const valuesOf = ({ options }) => options.map(({ value }) => value);

export const districtIds = valuesOf(caseKind.fields.district);

const byKind = {
  text: boundedText,
  longText: boundedText,
  password: (field) => ({ ...boundedText(field), format: "password" }),
  email: () => ({ ...text, format: "email" }),
  flag: () => flag,
  yesNo: () => flag,
  choice: (field) => (sameValue(valuesOf(field), districtIds) ? named("District") : among(valuesOf(field))),
  money: (field) => noted({ ...boundedInteger(field), format: "int64" }, "Cents."),
  wholeNumber: boundedInteger,
  minutesBefore: (field) => noted(boundedInteger(field), "Minutes before the start."),
  dayOffset: (field) => noted(boundedInteger(field), "Days."),
  date: () => date,
  instant: () => instant,
  dueDay: () => noted(text, "An instant. A date is taken as its noon in UTC."),
  link: () => id,
  rowLink: ({ noun }) => noted(text, `The key of the ${noun}'s row.`),
  timeZone: spelledText,
  phone: spelledText,
  ssn: spelledText,
  ein: spelledText,
  zip: spelledText,
  lastFour: spelledText,
  state: spelledText,
  group: (field, convert) => convert(field.fields),
  rows: (field, convert) => ({
    ...mapOf(convert === changed ? orNull(convert(field.fields)) : convert(field.fields)),
    description: "Rows by their keys.",
    maxProperties: field.max,
  }),
};

const conditionOf = ({ when, required }) =>
  when && (required ? "Required where it applies." : "Only where it applies.");

function schemaOf(field, convert) {
  const { description, ...schema } = byKind[field.kind](field, convert);
  const notes = [description, field.hint, conditionOf(field)].filter(Boolean).join(" ");
  return { title: field.label, description: notes || undefined, ...schema };
}

const isRequired = ({ required, when }) => Boolean(required) && !when;

const where = (fields, isWanted) =>
  Object.fromEntries(Object.entries(fields).filter(([, field]) => isWanted(field)));

/** Fields as a request gives them whole. */
export function entered(fields) {
  const optional = (field) => ({ ...orNull(schemaOf(field, entered)), default: field.initial ?? undefined });
  return object(
    mapValues(where(fields, isRequired), (field) => schemaOf(field, entered)),
    mapValues(
      where(fields, (field) => !isRequired(field)),
      optional,
    ),
  );
}

/** Fields as a merge patch gives them. */
export function changed(fields) {
  const clearable = (field) =>
    isRequired(field) ? schemaOf(field, changed) : orNull(schemaOf(field, changed));
  return object(
    {},
    mapValues(
      where(fields, ({ fixed }) => !fixed),
      clearable,
    ),
  );
}

/** Fields as an answer gives them that leaves out the empty ones. */
export function answered({ ssn, ...fields }) {
  const lastFour = ssn && { ssnLast4: { title: `${ssn.label}, last four digits`, ...text } };
  return object({}, { ...mapValues(fields, (field) => schemaOf(field, answered)), ...lastFour });
}

/** Fields as an answer gives them that has every one, null where it is empty. */
export function stored(fields) {
  const isNeverEmpty = (field) =>
    !field.when && (field.required || field.fields || (field.initial ?? null) !== null);
  return object(
    mapValues(fields, (field) =>
      isNeverEmpty(field) ? schemaOf(field, answered) : orNull(schemaOf(field, answered)),
    ),
  );
}

export const withVersion = (...parts) =>
  together(object({ version: noted(count, "The version that the change was made on.") }), ...parts);

export const withOwnId = (...parts) =>
  together(object({}, { id: noted(id, "Made by the server unless it is given.") }), ...parts);
