import { isEmpty } from "../patches.js";
import { invalid } from "../problems.js";
import { inSentence } from "../text.js";
import { valueKinds } from "./valueKinds.js";

/*
 * A field is described once, as data: `{ kind, label }`, the settings of its kind (`options`, `min`, `max`), and
 * optionally a `hint`, `required` (true, or the message to show), `initial` (its value when left empty), `fixed` (set at
 * creation only) and `when(values, context)`. A field whose `when` is false is not asked and holds no value;
 * `when` sees the fields described before it.
 */

const schemas = new WeakMap();

function schemaOf(field) {
  if (!schemas.has(field)) schemas.set(field, valueKinds[field.kind].schema(field));
  return schemas.get(field);
}

function missingMessage({ kind, label, required }) {
  if (typeof required === "string") return required;
  return `${kind === "choice" || kind === "link" ? "Choose" : "Enter"} the ${inSentence(label)}.`;
}

export const isAsked = (field, values, context) => field.when?.(values, context) ?? true;

function checkValue(field, given) {
  const parsed = given === null ? { data: null } : schemaOf(field).safeParse(given);
  if (parsed.error) return { value: null, error: parsed.error.issues[0].message };
  const value = parsed.data ?? field.initial ?? null;
  return { value, error: value === null && field.required ? missingMessage(field) : undefined };
}

/** The tidied `values` of the described fields, and `errors` by field name. Anything else in `input` is left out. */
export function checkFields(fields, input, context) {
  const values = {};
  const errors = {};
  for (const [name, field] of Object.entries(fields)) {
    const { value = null, error } = isAsked(field, values, context)
      ? checkValue(field, input[name] ?? null)
      : {};
    values[name] = value;
    if (error) errors[name] = error;
  }
  return { values, errors };
}

/** The tidied values, or a refusal that names each wrong field. */
export function validValues(fields, input, context) {
  const { values, errors } = checkFields(fields, input, context);
  if (!isEmpty(errors)) throw invalid(errors);
  return values;
}
