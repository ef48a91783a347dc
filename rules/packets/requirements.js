import { wallClockOf } from "../calendar/zones.js";
import { wasFiled } from "../cases/caseStatus.js";
import { daysBetween, formatDate } from "../dates.js";
import { districtById } from "../districts.js";
import { listInWords } from "../text.js";
import { unfinishedSteps } from "../workflow/progress.js";
import { matrixParties, matrixRulesFor } from "./creditorMatrix.js";
import { itemsNamed } from "./packetDocuments.js";

// § 109(h)(1)
const COUNSELING_DAYS = 180;
const MOST_NAMED = 3;

export const todayAtCourt = ({ district }, now) => wallClockOf(now, districtById(district).timeZone).date;

const someOf = (names) =>
  listInWords(
    names.length > MOST_NAMED + 1
      ? [...names.slice(0, MOST_NAMED), `${names.length - MOST_NAMED} more`]
      : names,
  );

function missingDocuments({ items }) {
  const missing = items.filter(({ row, files }) => row.required && !files.length).map(({ row }) => row.name);
  return missing.length > 0 && { problem: `Missing: ${someOf(missing)}.`, fix: { place: "documents" } };
}

function unfinishedWorkflow({ workflow }) {
  const steps = unfinishedSteps(workflow);
  const problem = `Finish ${listInWords(steps.map(({ label }) => label))}.`;
  return steps.length > 0 && { problem, fix: { place: "workflow", step: steps[0].name } };
}

function counselingProblem({ counseling, counselingDate }, name, filingDay) {
  if (["waiver", "exempt"].includes(counseling)) return undefined;
  if (!counselingDate) return `Enter the counseling date for ${name}.`;
  const age = daysBetween(counselingDate, filingDay);
  const course = `The course for ${name} is dated ${formatDate(counselingDate)}`;
  if (age < 0) return `${course}. It must come before the filing.`;
  return age > COUNSELING_DAYS ? `${course}, which is too long ago.` : undefined;
}

function lateCounseling({ workflow: { caseRecord, debtor }, now }) {
  const filingDay = (wasFiled(caseRecord) && caseRecord.petitionDate) || todayAtCourt(caseRecord, now);
  const problem =
    counselingProblem(debtor, caseRecord.debtorName, filingDay) ||
    (caseRecord.joint && counselingProblem(debtor.spouse, caseRecord.jointDebtorName, filingDay));
  return problem && { problem, fix: { place: "workflow", step: "debtor" } };
}

function unusableAddresses({ workflow }) {
  const parties = matrixParties(workflow);
  if (!parties.length)
    return { problem: "No creditor is listed yet.", fix: { place: "workflow", step: "debts" } };
  const { lines, width } = matrixRulesFor(workflow.caseRecord.district);
  const incomplete = parties.filter(({ isComplete }) => !isComplete);
  const wrong = incomplete.length ? incomplete : parties.filter(({ fits }) => !fits);
  const names = someOf(wrong.map(({ name }) => name));
  const problem = incomplete.length
    ? `Complete the address of ${names}.`
    : `This court takes ${lines} lines of ${width} Latin letters. Rewrite the entry for ${names}.`;
  return wrong.length > 0 && { problem, fix: { place: "debt", debtId: wrong[0].debtId } };
}

/** What a template's `checks` may name. `failure(facts)` gives `{ problem, fix }`, or nothing. */
export const packetChecks = {
  documents: { label: "All required documents received", failure: missingDocuments },
  workflow: { label: "All five workflow steps complete", failure: unfinishedWorkflow },
  counseling: {
    label: `Credit counseling within ${COUNSELING_DAYS} days`,
    when: ({ debtorKind }) => debtorKind !== "company",
    failure: lateCounseling,
  },
  addresses: { label: "Every creditor has a mailing address", failure: unusableAddresses },
};

function requiredDocument(name, items) {
  const named = itemsNamed(name, items);
  const label = `${name} received`;
  if (!named.length)
    return { label, problem: "It is not on this case's checklist yet.", fix: { place: "newDocument", name } };
  const isLacking = ({ row, files }) =>
    !files.length && (row.required || named.every(({ files: any }) => !any.length));
  return { label, ...(named.some(isLacking) && { problem: "It is missing.", fix: { place: "documents" } }) };
}

/**
 * A template's requirements for one case, as `{ label, problem, fix }`. One that is met has only its label. `facts`
 * are `{ workflow, items, now }`, and `fix.place` is "documents", "newDocument", "workflow" or "debt".
 */
export const checkRequirements = ({ checks, requiredDocuments }, facts) => [
  ...Object.entries(packetChecks)
    .filter(([name, { when }]) => checks.includes(name) && (!when || when(facts.workflow.caseRecord)))
    .map(([, { label, failure }]) => ({ label, ...failure(facts) })),
  ...requiredDocuments.map((name) => requiredDocument(name, facts.items)),
];
