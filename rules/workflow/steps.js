import { LAST_WORKFLOW_STEP } from "../cases/caseStatus.js";
import { assetParts } from "./assetFields.js";
import { debtorParts } from "./debtorFields.js";
import { expenseParts } from "./expenseFields.js";
import { incomeParts } from "./incomeFields.js";
import { namesFromCase } from "./names.js";

/**
 * The workflow, in order. A step's `parts` are titled sets of its `fields`, and `ask` is a title in the client's
 * words. `prefill(caseRecord, payload)` suggests answers, as a patch. Debts are records of their own, so
 * their step has no fields.
 */
export const steps = [
  { name: "debtor", label: "Debtor", ask: "About you", parts: debtorParts, prefill: namesFromCase },
  { name: "assets", label: "Assets", ask: "What you own", parts: assetParts },
  { name: "debts", label: "Debts", ask: "What you owe", parts: [] },
  { name: "income", label: "Income", ask: "What you earn", parts: incomeParts },
  { name: "expenses", label: "Expenses", ask: "What you spend", parts: expenseParts },
].map((step) => ({ ...step, fields: Object.assign({}, ...step.parts.map((part) => part.fields)) }));

export const stepNamed = (name) => steps.find((step) => step.name === name);

/** A case's `workflowStep`: the first step on which nobody has pressed Next. */
export function workflowStepAfter(reviewedNames) {
  const place = steps.findIndex(({ name }) => !reviewedNames.includes(name));
  return place < 0 ? LAST_WORKFLOW_STEP : place;
}
