import { debtorsIn } from "../cases/caseDebtors.js";
import { invalid, Problem } from "../problems.js";
import { listInWords } from "../text.js";

export const BUREAUS = ["Equifax", "Experian", "TransUnion"];

export const NO_COMPANY_REPORTS = "A tri-merge report covers people, not companies.";

export function checkConsent(consent) {
  if (consent !== true)
    throw invalid({ consent: "A credit report needs the consent of every debtor." }, "consent_needed");
}

/** What the bureau still needs to know, as one line for each debtor who lacks something. */
export const orderGaps = (workflow) =>
  debtorsIn(workflow).flatMap(({ name, firstName, lastName, ssn, address }) => {
    const lacking = [
      !firstName && "first name",
      !lastName && "last name",
      !ssn && "SSN",
      !["street", "city", "state", "zip"].every((part) => address?.[part]) && "home address",
    ].filter(Boolean);
    return lacking.length ? [`${name}: ${listInWords(lacking)}`] : [];
  });

export function checkCanOrder(workflow) {
  if (workflow.caseRecord.debtorKind === "company") throw invalid({ debtorKind: NO_COMPANY_REPORTS });
  const gaps = orderGaps(workflow);
  if (gaps.length)
    throw invalid({ debtor: `The bureau needs more about ${gaps.join("; ")}.` }, "debtor_data_needed");
}

/** An uploaded file can say "requested" too, but nobody is asking the bureau about that one. */
export const isBeingOrdered = (report) => report?.status === "requested" && report.source === "bureau";

export const noReportYet = () => new Problem(404, "no_report", "This case has no credit report yet.");

/** The dashboard's `credit`: the `report` to work from, and a later `attempt` that is under way or came to nothing. */
export const creditSummary = ({ latest, ready }) => ({
  report: ready ?? null,
  attempt: latest === ready ? null : latest,
});
