import { isAsked } from "../../../rules/fields/checkFields";
import { valueKinds } from "../../../rules/fields/valueKinds";

// A form holds what was typed; rules and records hold values.

export function toTyped(fields, values) {
  const typed = {};
  for (const [name, { kind, initial = null }] of Object.entries(fields)) {
    const value = values[name] ?? initial;
    typed[name] = value === null ? "" : (valueKinds[kind].toText?.(value) ?? value);
  }
  return typed;
}

/** What is typed in a field that no longer applies stays in the form, in case it applies again, but is no value. */
export function fromTyped(fields, typed, context) {
  const values = {};
  for (const [name, field] of Object.entries(fields)) {
    const { fromText, keepsSpaces } = valueKinds[field.kind];
    const entry = typed[name] ?? "";
    const isBlank = (keepsSpaces ? entry : String(entry).trim()) === "";
    values[name] = isBlank || !isAsked(field, values, context) ? null : (fromText?.(entry) ?? entry);
  }
  return values;
}
