import { useRef, useState } from "react";
import { createFormControl, set } from "react-hook-form";
import useLatestCallback from "use-latest-callback";
import { validValues } from "../../../rules/fields/checkFields";
import { leafFields } from "../../../rules/fields/fieldTree";
import { createStore } from "../utils/store";
import { fromTyped, toTyped } from "../utils/typedValues";

/** Holds the typing and its errors outside React. Components follow them through useFormValue.js. */
function openForm(defaultValues, resolver) {
  const form = createFormControl({ defaultValues, resolver, shouldFocusError: false });
  const lastChange = createStore();
  form.subscribe({ formState: { values: true, errors: true }, callback: lastChange.set });
  return { ...form, lastChange };
}

/**
 * A form over described fields (rules/fields), for Field, FieldParts and SubmitButton. It starts from `values`, or
 * from earlier `typing`. `check(values)` returns what `onSubmit` is given, or throws a refusal; so may `onSubmit`.
 * An error goes to its field or, when that is not on screen, over the button.
 */
export function useFieldForm({
  fields,
  values = {},
  typing = toTyped(fields, values),
  context,
  check = (given) => validValues(fields, given, context),
  onSubmit,
}) {
  const [shownFields] = useState(() => new Map());
  const [busy] = useState(() => createStore(false));
  const hasFailed = useRef(false);
  const checkTyped = (typed) => check(fromTyped(fields, typed, context));
  const shownErrorsIn = ({ errors = {} }) =>
    Object.entries(errors).filter(([name]) => shownFields.get(name)?.control);

  const resolver = useLatestCallback((typed) => {
    const errors = {};
    try {
      checkTyped(typed);
    } catch (refusal) {
      for (const [name, message] of shownErrorsIn(refusal)) set(errors, name, { type: "rule", message });
    }
    return { values: typed, errors };
  });
  const [form] = useState(() => openForm(typing, resolver));

  const namesInOrder = () => leafFields(fields, form.getValues()).map(({ name }) => name);

  function showFailure(error) {
    const shown = new Map(shownErrorsIn(error));
    for (const [name, message] of shown) form.setError(name, { message });
    if (shown.size) shownFields.get(namesInOrder().find((name) => shown.has(name))).control.focus();
    else form.setError("root", { message: error.message });
  }

  /** Runs `action`, shows its refusal if any, and tells whether it went well. */
  async function attempt(action) {
    if (busy.get()) return false;
    busy.set(true);
    if (hasFailed.current) form.clearErrors();
    hasFailed.current = false;
    try {
      await action();
    } catch (failure) {
      hasFailed.current = true;
      // From now on each key checks again. A sound form is spared this, as it redraws every field.
      await form.handleSubmit(() => {})();
      showFailure(failure);
    }
    busy.set(false);
    return !hasFailed.current;
  }

  /** Checks the form and then runs `action` in the place of `onSubmit`. */
  const submitWith = (action) => attempt(() => action(checkTyped(form.getValues())));

  function moveOnFrom(name) {
    const lines = namesInOrder().filter(
      (other) => shownFields.get(other)?.isLine && shownFields.get(other).control,
    );
    const next = lines[lines.indexOf(name) + 1];
    if (next) shownFields.get(next).control.focus();
    else shownFields.get(name).control.blur();
  }

  return {
    ...form,
    fields,
    context,
    shownFields,
    busy,
    submit: () => submitWith(onSubmit),
    submitWith,
    attempt,
    moveOnFrom,
  };
}
