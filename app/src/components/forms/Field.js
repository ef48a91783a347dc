import { memo, useCallback, useMemo } from "react";
import { Platform } from "react-native";
import { isAsked } from "../../../../rules/fields/checkFields";
import { fieldNamed } from "../../../../rules/fields/fieldTree";
import { labelFor } from "../../../../rules/fields/fieldWords";
import { useFieldState, useFormValue } from "../../hooks/useFormValue";
import { fieldControls } from "./fieldControls";

/** A field that is known to apply. `form.propsFor(name, description)` may add to its control's props. */
export function AskedField({ form, name, isLast = false, ...rest }) {
  const description = fieldNamed(form.fields, name);
  const { Control, isLine, props } = fieldControls[description.kind];
  const state = useFieldState(form, name);

  // With a keyboard Tab moves on and Enter submits. A phone has one key for both.
  const submits = isLast || Platform.OS === "web";
  const lineProps = isLine && {
    enterKeyHint: submits ? "done" : "next",
    submitBehavior: "submit",
    blurOnSubmit: false,
    onSubmitEditing: submits ? form.submit : () => form.moveOnFrom(name),
  };

  const { shownFields } = form;
  const noteControl = useCallback(
    (control) => void shownFields.set(name, { control, isLine }),
    [shownFields, name, isLine],
  );
  const added = useMemo(() => form.propsFor?.(name, description), [form, name, description]);

  return (
    <Control
      ref={noteControl}
      label={labelFor(description, form.context)}
      hint={form.context?.forClient ? undefined : description.hint}
      required={Boolean(description.required)}
      disabled={form.readOnly}
      {...state}
      {...lineProps}
      {...props?.(description, form.context)}
      {...added}
      {...rest}
    />
  );
}

function ConditionalField({ form, name, ...rest }) {
  const applies = useFormValue(form, (values) => isAsked(form.fields[name], values, form.context));
  return applies && <AskedField form={form} name={name} {...rest} />;
}

/** One described field of a form (see useFieldForm), shown only while it applies. Other props go to its control. */
export default memo(function Field(props) {
  return props.form.fields[props.name].when ? <ConditionalField {...props} /> : <AskedField {...props} />;
});
