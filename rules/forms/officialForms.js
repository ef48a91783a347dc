const forPerson = ({ caseRecord }) => caseRecord.debtorKind !== "company";
const inChapter = (chapter) => (workflow) => forPerson(workflow) && workflow.caseRecord.chapter === chapter;

const FULL = { fill: "full" };
const only = (neededFor) => ({ neededFor });

/**
 * The court's forms in the order in which they are filed. Each has
 * - `id` ("b106ef"), `number` ("106E/F"), `label` ("Form 106E/F") and `title`.
 * - `fill`: "full", or "caption" when the rest is completed outside.
 * - `edition`: the one that Quittance can fill. With null, any edition serves that has the usual caption fields.
 * - `isPrivate`: never part of the public packet.
 * - `neededFor(workflow)`, given readWorkflow's result.
 */
export const officialForms = [
  ["101", "Voluntary Petition for Individuals", "06/24", FULL],
  ["201", "Voluntary Petition for Non-Individuals", null, only((workflow) => !forPerson(workflow))],
  ["106Sum", "Summary of Assets and Liabilities", "12/15", FULL],
  ["106A/B", "Schedule A/B: Property", "12/15", FULL],
  ["106C", "Schedule C: Property Claimed as Exempt", "04/25"],
  ["106D", "Schedule D: Secured Claims", "12/15", FULL],
  ["106E/F", "Schedule E/F: Unsecured Claims", "12/15", FULL],
  ["106G", "Schedule G: Contracts and Leases", "12/15"],
  ["106H", "Schedule H: Codebtors", "12/15"],
  ["106I", "Schedule I: Income", "12/15", FULL],
  ["106J", "Schedule J: Expenses", "12/15", FULL],
  ["106J-2", "Schedule J-2: Second Household", "12/15", only(({ expenses }) => expenses.livesApart === true)],
  ["106Dec", "Declaration About the Schedules", "12/15", FULL],
  ["107", "Statement of Financial Affairs", "04/25"],
  ["108", "Chapter 7 Statement of Intention", "12/15", only(inChapter(7))],
  ["122A-1", "Chapter 7 Current Monthly Income", null, only(inChapter(7))],
  [
    "122B",
    "Chapter 11 Current Monthly Income",
    null,
    only((workflow) => inChapter(11)(workflow) && workflow.caseRecord.chapter11Kind !== "subchapter_v"),
  ],
  ["122C-1", "Chapter 13 Current Monthly Income", null, only(inChapter(13))],
  ["113", "Chapter 13 Plan", null, only(inChapter(13))],
  ["2030", "Disclosure of Attorney's Compensation", "12/25"],
  ["121", "Statement About Social Security Numbers", "12/15", { ...FULL, isPrivate: true }],
].map(([number, title, edition, more]) => ({
  id: `b${number.toLowerCase().replace(/\W/g, "")}`,
  number,
  label: `Form ${number}`,
  title,
  edition,
  fill: "caption",
  isPrivate: false,
  neededFor: forPerson,
  ...more,
}));

export const formById = (id) => officialForms.find((form) => form.id === id);

export const isKnownEdition = (form, edition) => !form.edition || form.edition === edition;
