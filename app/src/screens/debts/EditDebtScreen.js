import { debtKind } from "../../../../rules/debts/debtKind";
import DebtForm from "../../components/debts/DebtForm";
import RecordGate from "../../components/sync/RecordGate";
import { useCaseDashboard } from "../../hooks/useOpenCase";

const TITLE = "Edit debt";

export default function EditDebtScreen({ route }) {
  return (
    <RecordGate kind={debtKind} id={route.params.recordId} title={TITLE} state={useCaseDashboard()}>
      {(debt) => <DebtForm debt={debt} title={TITLE} />}
    </RecordGate>
  );
}
