import { useRef, useState } from "react";
import { set, useForm, useWatch } from "react-hook-form";
import { validValues } from "../../../rules/fields/checkFields";
import { fromTyped, toTyped } from "../utils/typedValues";

/**
 * A form over described fields (rules/fields), for Field and SubmitButton. `check(values)` returns the tidied
 * values or throws a refusal; so may `onSubmit`. An error goes to its field or, when that is not on screen, over
 * the button.
 */
export function useFieldForm({
  fields,
  values = {},
  context,
  check = (given) => validValues(fields, given, context),
  onSubmit,
}) {
  const [shownFields] = useState(() => new Map());
  const isBusy = useRef(false);
  const checkTyped = (typed) => check(fromTyped(fields, typed, context));
  const shownErrorsIn = ({ errors = {} }) =>
    Object.entries(errors).filter(([name]) => shownFields.get(name)?.control);

  const form = useForm({
    defaultValues: toTyped(fields, values),
    shouldFocusError: false,
    resolver(typed) {
      const errors = {};
      try {
        checkTyped(typed);
      } catch (refusal) {
        for (const [name, message] of shownErrorsIn(refusal)) set(errors, name, { type: "rule", message });
      }
      return { values: typed, errors };
    },
  });

  const inFormOrder = (names) =>
    Object.keys(fields).flatMap((field) => names.filter((name) => name.split(".")[0] === field));

  function showFailure(error) {
    const shown = new Map(shownErrorsIn(error));
    for (const [name, message] of shown) form.setError(name, { message });
    if (shown.size) shownFields.get(inFormOrder([...shown.keys()])[0]).control.focus();
    else form.setError("root", { message: error.message });
  }

  async function submit() {
    if (isBusy.current) return;
    isBusy.current = true;
    let failure;
    const attempt = async () => onSubmit(checkTyped(form.getValues()));
    const attemptOnce = () => attempt().catch((error) => (failure = error));
    await form.handleSubmit(attemptOnce, attemptOnce)();
    if (failure) showFailure(failure);
    isBusy.current = false;
  }

  function moveOnFrom(name) {
    const lines = inFormOrder([...shownFields.keys()]).filter(
      (other) => shownFields.get(other).isLine && shownFields.get(other).control,
    );
    const next = lines[lines.indexOf(name) + 1];
    if (next) shownFields.get(next).control.focus();
    else shownFields.get(name).control.blur();
  }

  return { ...form, fields, context, shownFields, submit, moveOnFrom };
}

/** Follows something worked out from a form's values, and redraws only when that changes. */
export const useFormValue = ({ control, fields, context }, derive) =>
  useWatch({ control, compute: (typed) => derive(fromTyped(fields, typed, context)) });
