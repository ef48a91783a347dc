import { debtFields } from "../debts/debtFields.js";
import { askedValues } from "../fields/answers.js";
import { stepNamed } from "../workflow/steps.js";

// An SSN, a card number in groups, or any run of digits that is too long for a P.O. box.
const WHOLE_NUMBER = /\b(\d{3}[- ]\d\d[- ]\d{4}|(\d{4}[- ]){3}\d{4}|\d{4}[- ]\d{6}[- ]\d{5})\b|\d{8,}/g;

/** Rule 9037(a), for a number that someone typed among other words. */
export const withLastFourOnly = (text) => text.replace(WHOLE_NUMBER, (number) => `xxxx${number.slice(-4)}`);

const publicValue = (value, { kind, label }) =>
  value && kind === "text" && label !== "Case number" ? withLastFourOnly(value) : (value ?? null);

/** A workflow (see readWorkflow) as the public may read it. Its debts, too, then have every field. */
export function publicWorkflow(workflow) {
  const shown = (fields, values) => askedValues(fields, values, workflow, publicValue);
  const step = (name, values = workflow[name]) => shown(stepNamed(name).fields, values);
  return {
    ...workflow,
    debtor: step("debtor"),
    assets: step("assets", workflow).assets,
    debts: workflow.debts.map((debt) => ({ id: debt.id, ...shown(debtFields, debt) })),
    income: step("income"),
    expenses: step("expenses"),
  };
}
