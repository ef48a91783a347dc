import Notice from "../common/Notice";
import Page from "../common/Page";
import TopBar from "../common/TopBar";
import SubmitButton from "./SubmitButton";

/** The Page of a form with one button to save it. */
export default function FormPage({ form, title, submitLabel = "Save changes", disabled, children }) {
  return (
    <Page
      narrow
      bar={<TopBar title={title} exit="close" />}
      footer={<SubmitButton form={form} label={submitLabel} disabled={disabled} />}
    >
      {form.wasRestored && <Notice icon="refresh-outline" text="Your unsaved typing was restored." />}
      {children}
    </Page>
  );
}
