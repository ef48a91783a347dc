import { useLayoutEffect, useReducer, useRef } from "react";
import { fieldNamed } from "../../../rules/fields/fieldTree";
import { fromTyped, soundValues } from "../utils/typedValues";

const overlap = (name = "", other = "") => name.startsWith(other) || other.startsWith(name);

/**
 * Follows what `read` finds in the part of a form that has a dotted `name`, and redraws only when that changes. It is
 * read while drawing, so a key pays for none of it.
 */
export function useFormReading({ lastChange }, name, read) {
  const [reading, readAfter] = [read(), lastChange.get()];
  const text = JSON.stringify(reading);
  const drawnText = useRef();
  const [, readAgain] = useReducer((redraws) => (text === drawnText.current ? redraws : redraws + 1), 0);
  useLayoutEffect(() => {
    drawnText.current = text;
    if (lastChange.get() !== readAfter) readAgain();
    return lastChange.listen((change) => overlap(name, change.name) && readAgain());
  });
  return reading;
}

/** The `value`, `error` and `onChange` of one field's control. */
export const useFieldState = (form, name) => ({
  ...useFormReading(form, name, () => ({
    value: form.getValues(name),
    error: form.getErrors(name)?.message,
  })),
  onChange: (value) => void form.register(name).onChange({ type: "change", target: { name, value } }),
});

/** The fields of the whole form, or of the group or row with a dotted name. */
export const fieldsWithin = ({ fields }, name) => (name ? fieldNamed(fields, name).fields : fields);

/** Follows something worked out from a form's values, or from those `within` a group or row. */
export const useFormValue = (form, derive, within) =>
  useFormReading(form, within, () =>
    derive(fromTyped(fieldsWithin(form, within), form.getValues(within) ?? {}, form.context)),
  );

/** A form's values without those that are wrong so far, for a total that follows the typing. */
export const useSoundValues = (form) =>
  useFormValue(form, (values) => soundValues(form.fields, values, form.context));
