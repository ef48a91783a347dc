import { tones } from "../../constants/theme";
import Notice from "../common/Notice";
import Words from "../common/Words";
import Field from "../forms/Field";

/** How an event follows from its case's dates, and whether that still holds. */
export default function CountedNote({ form, event }) {
  return (
    <>
      {form.opened.needsReview && (
        <Notice
          tone="amber"
          text="The case changed chapter. Check this deadline against the court's new notice, then clear the mark."
        >
          <Field form={form} name="needsReview" />
        </Notice>
      )}
      <Notice icon={event.rule ? "calculator-outline" : undefined} text={event.basis}>
        {event.rule && (
          <Words size="tiny" color={tones.blue.text}>
            Counted by Rule 9006(a) with federal holidays only. The court's notice governs.
          </Words>
        )}
      </Notice>
    </>
  );
}
