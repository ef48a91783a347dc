import { askedValues } from "../../../rules/fields/answers";
import { checkEveryField, checkValue } from "../../../rules/fields/checkFields";
import { mapLeaves } from "../../../rules/fields/fieldTree";
import { valueKinds } from "../../../rules/fields/valueKinds";

// A form holds what was typed; rules and records hold values.

export const toTyped = (fields, values) =>
  mapLeaves(fields, values, (given, { kind, initial = null }) => {
    const value = given ?? initial;
    return value === null ? "" : (valueKinds[kind].toText?.(value) ?? value);
  });

function readEntry(typed, { kind }) {
  const { fromText, keepsSpaces } = valueKinds[kind];
  const entry = typed ?? "";
  const isBlank = (keepsSpaces ? entry : String(entry).trim()) === "";
  return isBlank ? null : (fromText?.(entry) ?? entry);
}

/** What is typed in a field that no longer applies stays in the form, in case it applies again, but is no value. */
export const fromTyped = (fields, typed, context) => askedValues(fields, typed, context, readEntry);

/** A form's values without those that are wrong so far. */
export const soundValues = (fields, values, context) =>
  askedValues(fields, checkEveryField(fields, values).values, context);

/** The typing with each amount and date in one spelling, so that "600" and "600.00" do not differ. */
export const respelled = (fields, typed) =>
  mapLeaves(fields, typed, (entry, field) => {
    const { toText } = valueKinds[field.kind];
    const value = toText && entry ? checkValue(field, readEntry(entry, field)).value : null;
    return value === null ? entry : toText(value);
  });

/** A copy of the typing that is fit to keep as a draft. */
export const withoutSecrets = (fields, typed) =>
  mapLeaves(fields, typed, (entry, { secret }) => (secret ? null : entry));
