import { isEmpty, isMap } from "../patches.js";
import { invalid } from "../problems.js";
import { formatCount, inSentence } from "../text.js";
import { mapNested, withoutNulls } from "./fieldTree.js";
import { isRowId, valueKinds } from "./valueKinds.js";

/*
 * A field is described once, as data: `{ kind, label }`, the settings of its kind (`options`, `min`, `max`), and
 * optionally a `hint`, `required` (true, or the message to show), `initial` (its value when left empty), `fixed` (set at
 * creation only) and `when(values, context)`. A field whose `when` is false is not asked and holds no value;
 * `when` sees the fields described before it, in its own group or row (fieldTree.js). A context that is `forClient`
 * asks nothing that is `staffOnly`. `refusal(value, values)` says why a value does not fit those before it.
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

export const isAsked = (field, values, context) =>
  !(field.staffOnly && context?.forClient) && (!field.when || Boolean(field.when(values, context)));

export function checkValue(field, given) {
  const parsed = given === null ? { data: null } : schemaOf(field).safeParse(given);
  if (parsed.error) return { value: null, error: parsed.error.issues[0].message };
  const value = parsed.data ?? field.initial ?? null;
  return { value, error: value === null && field.required ? missingMessage(field) : undefined };
}

function shapeError({ kind, label, max }, given) {
  if (given === null) return undefined;
  if (kind === "group") return isMap(given) ? undefined : `${label} must be an object of fields.`;
  if (
    !isMap(given) ||
    !Object.entries(given).every(([id, row]) => isRowId(id) && (row === null || isMap(row)))
  )
    return `${label} must be an object of rows, keyed by ids of letters, digits and hyphens.`;
  return Object.keys(given).length > max ? `${label} can list at most ${formatCount(max)}.` : undefined;
}

function checkMap(fields, input, applies, report, path = []) {
  const values = {};
  for (const [name, field] of Object.entries(fields)) {
    const isChecked = applies(field, values);
    const given = isChecked ? (input[name] ?? null) : null;
    if (field.fields) {
      const error = shapeError(field, given);
      if (error) report([...path, name], error);
      values[name] = mapNested(field, error ? null : given, (inner, map, keys) =>
        withoutNulls(checkMap(inner, map, applies, report, [...path, name, ...keys])),
      );
    } else {
      const { value = null, error } = isChecked ? checkValue(field, given) : {};
      const objection = error ?? (value !== null && field.refusal?.(value, values));
      if (objection) report([...path, name], objection);
      values[name] = value;
    }
  }
  return values;
}

function checkWhere(fields, input, applies) {
  const errors = {};
  const values = checkMap(fields, input, applies, (path, error) => (errors[path.join(".")] = error));
  return { values, errors };
}

/** The tidied `values` of the described fields, and `errors` by dotted name. Anything else in `input` is left out. */
export const checkFields = (fields, input, context) =>
  checkWhere(fields, input, (field, values) => isAsked(field, values, context));

/** Like checkFields, but keeps the answers to questions that are not being asked now. */
export const checkEveryField = (fields, input) => checkWhere(fields, input, () => true);

/** The tidied values, or a refusal that names each wrong field. */
export function validValues(fields, input, context) {
  const { values, errors } = checkFields(fields, input, context);
  if (!isEmpty(errors)) throw invalid(errors);
  return values;
}
