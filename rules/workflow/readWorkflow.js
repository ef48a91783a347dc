import { askedValues } from "../fields/answers.js";
import { earnerOf } from "./incomeFields.js";
import { blankSection, sectionId, sectionKind } from "./sectionKind.js";
import { stepNamed } from "./steps.js";

/**
 * A case's answers as they count, from its saved sections and its debts: `debtor`, `assets` (by id), `debts`,
 * `income` and `expenses`. Every field is there, null when it is unanswered or does not apply, and an SSN is a
 * mask. The result also serves as the context of a field's `when`.
 */
export function readWorkflow(caseRecord, sections, debts) {
  const payloadOf = (name) =>
    sectionKind.valuesOf(
      sections.find(({ section }) => section === name) ?? blankSection(sectionId(caseRecord.id, name)),
    ).payload;
  const debtor = askedValues(stepNamed("debtor").fields, payloadOf("debtor"), { caseRecord });
  const hasSpouseJob = Object.values(payloadOf("income").jobs).some((job) => earnerOf(job) === "spouse");
  // A spouse who shares the home has an income column even when not filing. A spouse's job never becomes the debtor's.
  const hasSpouseColumn = caseRecord.joint || debtor.maritalStatus === "married" || hasSpouseJob;
  const context = { caseRecord, debtor, hasSpouseColumn };
  const answersTo = (name) => askedValues(stepNamed(name).fields, payloadOf(name), context);
  return {
    ...context,
    assets: answersTo("assets").assets,
    debts,
    income: answersTo("income"),
    expenses: answersTo("expenses"),
    reviewedSteps: sections.filter(({ reviewed }) => reviewed).map(({ section }) => section),
  };
}
