import { memo, useRef } from "react";
import { debtParts } from "../../../../rules/debts/debtFields";
import { debtKind } from "../../../../rules/debts/debtKind";
import { formatMoney } from "../../../../rules/money";
import { assetTitle } from "../../../../rules/workflow/assetFields";
import { useGoBack } from "../../hooks/useGoBack";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useWhenShown } from "../../hooks/useWhenShown";
import { useWorkflow } from "../../hooks/useWorkflow";
import { dotted } from "../../utils/when";
import DeleteRecordLink from "../forms/DeleteRecordLink";
import FieldParts from "../forms/FieldParts";
import FormPage from "../forms/FormPage";
import CreditorSuggestions from "./CreditorSuggestions";

const collateralOptions = (workflow) => [
  ...Object.entries(workflow.assets).map(([value, asset]) => ({
    value,
    label: dotted(assetTitle(asset, workflow), asset.valueCents && formatMoney(asset.valueCents)),
  })),
  { value: "", label: "Not listed in Assets" },
];

const DebtFields = memo(function DebtFields({ form, workflow }) {
  const controlProps = {
    creditorName: { children: <CreditorSuggestions form={form} /> },
    collateralId: { options: collateralOptions(workflow) },
  };
  return <FieldParts form={{ ...form, propsFor: (name) => controlProps[name] }} parts={debtParts} />;
});

/** Edits a `debt`, or makes a new one. With `onAnother` it also offers to save and stay for the next. */
export default function DebtForm({ debt, title, onAnother }) {
  const workflow = useWorkflow();
  const goBack = useGoBack();
  const wantsAnother = useRef(false);
  const form = useRecordForm({
    kind: debtKind,
    record: debt,
    defaults: { caseId: workflow.caseRecord.id },
    onSaved: () => (wantsAnother.current ? onAnother() : goBack()),
  });
  useWhenShown(() => debt || form.shownFields.get("creditorName").control?.focus());

  async function saveAndStay() {
    if (wantsAnother.current) return;
    wantsAnother.current = true;
    await form.submit();
    wantsAnother.current = false;
  }

  return (
    <FormPage
      form={form}
      title={title}
      submitLabel={debt ? undefined : "Save debt"}
      disabled={form.readOnly}
      otherAction={onAnother && { label: "Save, add another", onPress: saveAndStay }}
    >
      <DebtFields form={form} workflow={workflow} />
      {debt && !form.readOnly && <DeleteRecordLink form={form} kind={debtKind} onDeleted={goBack} />}
    </FormPage>
  );
}
