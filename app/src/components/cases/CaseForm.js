import { memo } from "react";
import { caseKind } from "../../../../rules/cases/caseKind";
import { statusesOpenTo } from "../../../../rules/cases/caseStatus";
import { useFormValue } from "../../hooks/useFormValue";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useUser } from "../../hooks/useSession";
import Field from "../forms/Field";
import FieldPair from "../forms/FieldPair";
import FormPage from "../forms/FormPage";
import CaseDateFields from "./CaseDateFields";
import CaseNumberWarning from "./CaseNumberWarning";
import TrusteeField from "./TrusteeField";

const StatusField = memo(function StatusField({ form }) {
  const allowed = statusesOpenTo(useUser(), form.opened ?? null);
  const statuses = caseKind.fields.status.options.filter(({ value }) => allowed.includes(value));
  return <Field form={form} name="status" options={statuses} />;
});

export default function CaseForm({ record, title, submitLabel, onSaved }) {
  const form = useRecordForm({ kind: caseKind, record, onSaved });
  const offersJoint = useFormValue(form, ({ debtorKind, joint }) => debtorKind !== "company" || joint);

  return (
    <FormPage form={form} title={title} submitLabel={submitLabel}>
      <FieldPair>
        <Field form={form} name="chapter" />
        <Field form={form} name="debtorKind" />
      </FieldPair>
      <Field form={form} name="chapter11Kind" />
      <Field form={form} name="debtorName" />
      {offersJoint && <Field form={form} name="joint" label="Joint filing with a spouse" />}
      <Field form={form} name="jointDebtorName" />
      <Field form={form} name="district" />
      <TrusteeField form={form} />
      <FieldPair>
        <Field
          form={form}
          name="caseNumber"
          placeholder="Optional until filed"
          autoCapitalize="none"
          keyboardType="numbers-and-punctuation"
        />
        <StatusField form={form} />
      </FieldPair>
      <CaseNumberWarning form={form} />
      <CaseDateFields form={form} />
    </FormPage>
  );
}
