import { assetTotals, monthlyBudget } from "../../../../rules/workflow/totals";
import { useCaseDashboard } from "../../hooks/useOpenCase";
import { useWorkflow } from "../../hooks/useWorkflow";
import Divider from "../common/Divider";
import DebtSummary from "../debts/DebtSummary";
import Figures from "../workflow/Figures";

/** The case's money at a glance, once there is any to show. */
export default function CaseFigures() {
  const workflow = useWorkflow();
  const { isWhole } = useCaseDashboard();
  const { income, net } = monthlyBudget(workflow);
  const figures = [
    { label: "Assets", cents: assetTotals(workflow).total },
    { label: "Monthly income", cents: income },
    { label: "Monthly net", cents: net },
  ];
  if (!isWhole || !(workflow.debts.length || figures.some(({ cents }) => cents))) return null;
  return (
    <DebtSummary workflow={workflow}>
      <Divider />
      <Figures figures={figures} />
    </DebtSummary>
  );
}
