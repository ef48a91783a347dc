import { formatMoney } from "../../../../rules/money";
import { monthlyPay } from "../../../../rules/workflow/totals";
import { useFormValue } from "../../hooks/useFormValue";
import Notice from "../common/Notice";

const grossEachMonth = ({ payPeriod, grossCents }) =>
  Number.isSafeInteger(grossCents) &&
  payPeriod !== "monthly" &&
  monthlyPay({ payPeriod, grossCents, deductions: {} }).takeHome;

/** Shows up a wrong payday or a slipped digit, in the job with this dotted `name`. */
export default function MonthlyPayNote({ form, name }) {
  const cents = useFormValue(form, grossEachMonth, name);
  return (
    cents > 0 && <Notice icon="calculator-outline" text={`That is about ${formatMoney(cents)} a month.`} />
  );
}
