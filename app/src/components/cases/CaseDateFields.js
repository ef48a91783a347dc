import { meetingWindowWarning } from "../../../../rules/calendar/meetingWindow";
import { parseTypedDate } from "../../../../rules/dates";
import { useFormValue } from "../../hooks/useFormValue";
import Notice from "../common/Notice";
import Field from "../forms/Field";
import FieldPair from "../forms/FieldPair";

const hasReachedCourt = (values) =>
  Boolean(values.status === "filed" || values.caseNumber || values.petitionDate || values.first341Date);

const warningFor = ({ chapter, petitionDate, first341Date }) =>
  meetingWindowWarning({
    chapter,
    petitionDate: parseTypedDate(petitionDate ?? ""),
    first341Date: parseTypedDate(first341Date ?? ""),
  });

/** The court's dates, asked once a case has reached the court. */
export default function CaseDateFields({ form }) {
  const applies = useFormValue(form, hasReachedCourt) || hasReachedCourt(form.opened ?? {});
  const warning = useFormValue(form, warningFor);
  if (!applies) return null;
  return (
    <>
      <FieldPair>
        <Field form={form} name="petitionDate" />
        <Field form={form} name="first341Date" isLast />
      </FieldPair>
      {warning && <Notice tone="amber" text={warning} />}
    </>
  );
}
