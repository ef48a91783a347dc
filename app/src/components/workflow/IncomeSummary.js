import { incomeTotals } from "../../../../rules/workflow/totals";
import { useSoundValues } from "../../hooks/useFormValue";
import Figures from "./Figures";
import TotalPanel from "./TotalPanel";

export default function IncomeSummary({ form }) {
  const { debtor, spouse, total } = incomeTotals({ income: useSoundValues(form) });
  const figures = [
    { label: "Gross pay", cents: debtor.gross + spouse.gross },
    { label: "Deductions", cents: debtor.deductions + spouse.deductions },
    { label: "Other income", cents: total - debtor.takeHome - spouse.takeHome },
  ];
  return (
    <TotalPanel label="Monthly income" cents={total}>
      {form.context.caseRecord.debtorKind !== "company" && <Figures figures={figures} />}
    </TotalPanel>
  );
}
