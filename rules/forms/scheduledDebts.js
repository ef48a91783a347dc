import { sumOf } from "../money.js";
import { collateralOf, debtClassOf, largestFirst } from "../workflow/totals.js";

// What the official schedules, the typeset ones and the court's upload files agree on.

const alphabet = new Intl.Collator("en", { numeric: true });

export const debtsOfClass = ({ debts }, debtClass) => debts.filter((debt) => debtClassOf(debt) === debtClass);

export const fromAToZ = (a, b) => alphabet.compare(a.creditorName, b.creditorName) || largestFirst(a, b);

export const owedOn = (debts) => sumOf(debts, ({ amountCents }) => amountCents);

/** Like collateralOf, but what nobody has valued is not worth nothing: it has only its `title`. */
export function printedCollateral(debt, workflow) {
  const collateral = collateralOf(debt, workflow);
  const isValued = Number.isInteger(
    workflow.assets[debt.collateralId]?.valueCents ?? debt.collateralValueCents,
  );
  return isValued ? collateral : { title: collateral.title };
}
