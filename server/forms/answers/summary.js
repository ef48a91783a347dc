import { mapValues } from "../../../rules/fields/fieldTree.js";
import { sumOf } from "../../../rules/money.js";
import { debtTotals, monthlyBudget } from "../../../rules/workflow/totals.js";
import { unsecuredTotals } from "./claims.js";
import { propertyTotals } from "./property.js";
import { reviewOf } from "./wording.js";

// Forms 106Sum and 106Dec.

const COPIED_FROM_E_F = { "9a": "6a", "9b": "6b", "9c": "6c", "9d": "6f", "9e": "6g", "9f": "6h" };

export function summaryAnswers({ workflow }) {
  const { debtNature } = workflow.debtor;
  const isConsumerDebt = debtNature && debtNature === "consumer";
  const [property, unsecured] = [propertyTotals(workflow), unsecuredTotals(workflow)];
  const [debts, budget] = [debtTotals(workflow), monthlyBudget(workflow)];
  const special = mapValues(COPIED_FROM_E_F, (line) => unsecured[line]);
  const owed = {
    2: debts.secured,
    "3a": unsecured["6e"],
    "3b": unsecured["6j"],
    3: debts.total,
    ...(isConsumerDebt && { ...special, "9g": sumOf(Object.values(special)) }),
  };
  return {
    answers: {
      isChapter7To13: true,
      isConsumerDebt,
      lines: {
        "1a": property[55],
        "1b": property[62],
        "1c": property[63],
        ...mapValues(owed, reviewOf(workflow, "debts").amount),
        4: reviewOf(workflow, "income").amount(budget.income),
        5: reviewOf(workflow, "expenses").amount(budget.expenses),
      },
    },
    gaps: [
      !debtNature && "line 7: the kind of debt",
      isConsumerDebt && "line 8: current monthly income, from the means test",
      ...reviewOf(workflow, "assets", "debts", "income", "expenses").gaps,
    ],
  };
}

export const declarationAnswers = () => ({
  gaps: [
    "Sign Below: whether someone who is not an attorney was paid to help",
    "Sign Below: signatures and dates",
  ],
});
