import { debtFields } from "../debts/debtFields.js";
import { askedValues, gapsIn } from "../fields/answers.js";
import { sharedWork } from "../sharedWork.js";
import { countOf } from "../text.js";
import { steps } from "./steps.js";
import { collateralTitle } from "./totals.js";

// Kept by the debt, so that a change to one of thousands looks only at that one.
const known = new WeakMap();

/** What the schedules still need to know about a debt, in words. */
export function debtGaps(debt, workflow) {
  const { joint } = workflow.caseRecord;
  if (known.get(debt)?.joint !== joint)
    known.set(debt, { joint, gaps: gapsIn(debtFields, askedValues(debtFields, debt, workflow), workflow) });
  const { gaps } = known.get(debt);
  return debt.secured && !collateralTitle(debt, workflow) ? [...gaps, "Collateral"] : gaps;
}

/** What the schedules still need from a step, in words. */
export function stepGaps({ name, fields }, workflow) {
  if (name !== "debts") return gapsIn(fields, name === "assets" ? workflow : workflow[name], workflow);
  if (!workflow.debts.length) return ["At least one creditor"];
  return workflow.debts.flatMap((debt) =>
    debtGaps(debt, workflow).map((gap) => `${gap} (${debt.creditorName})`),
  );
}

/** A step is complete once someone has pressed Next on it and it lacks nothing. */
const isStepComplete = (step, workflow) =>
  workflow.reviewedSteps.includes(step.name) && stepGaps(step, workflow).length === 0;

export const unfinishedSteps = sharedWork((workflow) =>
  steps.filter((step) => !isStepComplete(step, workflow)),
);

/** What stands between a case and its filing, as `{ words, step }`. A filed or closed case has nothing. */
export function nextThingToDo(workflow) {
  const { status, missingDocuments } = workflow.caseRecord;
  if (status === "filed" || status === "closed") return undefined;
  if (workflow.caseRecord.filingPending) return { words: "wait for the court's answer" };
  const [step] = unfinishedSteps(workflow);
  const tasks = [
    step && `finish ${step.label}`,
    missingDocuments > 0 && `get ${countOf(missingDocuments, "document")}`,
  ];
  return { step, words: tasks.filter(Boolean).join(", ") || "review and file" };
}
