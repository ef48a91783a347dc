import Page from "../common/Page";
import TopBar from "../common/TopBar";
import RestoredNotice from "./RestoredNotice";
import SubmitButton from "./SubmitButton";

/** The Page of a form with one button to save it. */
export default function FormPage({
  form,
  title,
  submitLabel = "Save changes",
  disabled,
  otherAction,
  children,
}) {
  return (
    <Page
      narrow
      bar={<TopBar title={title} exit="close" />}
      footer={<SubmitButton form={form} label={submitLabel} disabled={disabled} otherAction={otherAction} />}
    >
      <RestoredNotice form={form} />
      {children}
    </Page>
  );
}
