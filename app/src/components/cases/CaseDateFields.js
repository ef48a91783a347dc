import { useFormValue } from "../../hooks/useFieldForm";
import Field from "../forms/Field";
import FieldPair from "../forms/FieldPair";

const hasReachedCourt = (values) =>
  Boolean(values.status === "filed" || values.caseNumber || values.petitionDate || values.first341Date);

/** The court's dates, asked once a case has reached the court. */
export default function CaseDateFields({ form }) {
  const applies = useFormValue(form, hasReachedCourt) || hasReachedCourt(form.opened ?? {});
  if (!applies) return null;
  return (
    <FieldPair>
      <Field form={form} name="petitionDate" />
      <Field form={form} name="first341Date" isLast />
    </FieldPair>
  );
}
