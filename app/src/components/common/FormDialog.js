import SubmitButton from "../forms/SubmitButton";
import ActionButton from "./ActionButton";
import Dialog from "./Dialog";

/** A Dialog around a short form. `submit` is its main button's props. */
export default function FormDialog({ form, submit, children, ...dialog }) {
  return (
    <Dialog {...dialog}>
      {children}
      <SubmitButton form={form} {...submit} />
      <ActionButton label="Cancel" variant="secondary" onPress={dialog.onDismiss} />
    </Dialog>
  );
}
