import {
  address,
  choice,
  flag,
  group,
  money,
  onlyWhen,
  rows,
  sentence,
  text,
  yesNo,
} from "../fields/fieldMakers.js";
import { forCompany, forPerson, ifYes, withSpouse } from "./conditions.js";
import { amountLines } from "./formLines.js";

// Form 106I.

export const payPeriods = [
  { value: "weekly", label: "Every week", timesAYear: 52 },
  { value: "biweekly", label: "Every two weeks", timesAYear: 26 },
  { value: "semimonthly", label: "Twice a month", timesAYear: 24 },
  { value: "monthly", label: "Every month", timesAYear: 12 },
  { value: "quarterly", label: "Every quarter", timesAYear: 4 },
  { value: "yearly", label: "Once a year", timesAYear: 1 },
];

export const payFields = amountLines([
  ["gross", "2", "Gross pay", "Pay on each check, before anything is taken out", { needed: true }],
  ["overtime", "3", "Overtime", "Usual overtime on each check"],
]);

export const deductionFields = amountLines([
  ["tax", "5a", "Tax and FICA", "Taxes, Medicare and Social Security"],
  ["requiredRetirement", "5b", "Required retirement", "Retirement savings you must pay"],
  ["voluntaryRetirement", "5c", "Voluntary retirement", "Retirement savings you choose to pay"],
  ["retirementLoans", "5d", "Retirement loans", "Repaying a retirement loan"],
  ["insurance", "5e", "Insurance", "Insurance"],
  ["support", "5f", "Support", "Child support or alimony"],
  ["unionDues", "5g", "Union dues", "Union dues"],
  ["other", "5h", "Other deductions", "Anything else", { isSpecified: true }],
]);

export const otherIncomeFields = amountLines([
  ["business", "8a", "Net business or rent", "Profit from a business or a rental", { signed: true }],
  ["interest", "8b", "Interest, dividends", "Interest and dividends"],
  ["support", "8c", "Support received", "Child support or alimony"],
  ["unemployment", "8d", "Unemployment", "Unemployment benefits"],
  ["socialSecurity", "8e", "Social Security", "Social Security"],
  ["publicAid", "8f", "Other public aid", "Food stamps or other aid", { isSpecified: true }],
  ["pension", "8g", "Pension", "Pension or retirement income"],
  ["other", "8h", "Other income", "Anything else", { isSpecified: true }],
]);

export const companyIncomeFields = {
  revenueCents: money("Gross revenue", "Sales in a usual month", { needed: true }),
  otherRevenueCents: money("Other revenue", "Other money that comes in"),
};

export const earnerOf = (job) => job.earner ?? "debtor";

const hasNoJob =
  (person) =>
  ({ jobs }) =>
    !Object.values(jobs).some((job) => earnerOf(job) === person);

const jobFields = {
  earner: choice(
    "Whose job",
    "Whose job is it?",
    { debtor: "Debtor", spouse: "Spouse" },
    { needed: true, when: withSpouse },
  ),
  employer: text("Employer", "Employer's name", { needed: true }),
  occupation: text("Occupation", "Job title", { needed: true, short: true }),
  timeThere: sentence("Time there", "How long in this job?", { max: 40, short: true }),
  payPeriod: choice("Pay period", "How often is payday?", payPeriods, {
    needed: true,
    hint: "Copy the amounts from one pay stub. They are made monthly for you.",
  }),
  ...payFields,
  deductions: group("Deductions", "What is taken out of each check", deductionFields),
  address: address("Employer's address", "Employer's address"),
};

const household = {
  ...amountLines([
    [
      "contributions",
      "11",
      "Others' monthly contributions",
      "What others pay toward your bills each month",
      { isSpecified: true },
    ],
  ]),
  expectsChange: yesNo(
    "Income is expected to change within a year",
    "Do you expect your income to change in the next year?",
    { line: "13" },
  ),
  expectedChange: sentence("Expected change", "What will change?", {
    needed: true,
    when: ifYes("expectsChange"),
  }),
};

const otherIncome = group("Other monthly income", "Your other income each month", otherIncomeFields, {
  when: forPerson,
});
const spouseOtherIncome = group(
  "Spouse's other monthly income",
  "Your spouse's other income each month",
  otherIncomeFields,
  { when: withSpouse },
);

export const incomeParts = [
  {
    title: "Jobs",
    ask: "Jobs",
    fields: onlyWhen(forPerson, {
      jobs: rows("Jobs", "Jobs", jobFields, { line: "1", noun: "job", titleOf: ({ employer }) => employer }),
      isNotEmployed: flag("The debtor is not employed", "I have no job at the moment", {
        needed: true,
        gap: "The debtor's job, or that there is none",
        when: hasNoJob("debtor"),
      }),
      spouseIsNotEmployed: flag("The spouse is not employed", "My spouse has no job at the moment", {
        needed: true,
        gap: "The spouse's job, or that there is none",
        when: (values, context) => withSpouse(values, context) && hasNoJob("spouse")(values),
      }),
    }),
  },
  { title: otherIncome.label, ask: otherIncome.ask, fields: { otherIncome } },
  { title: spouseOtherIncome.label, ask: spouseOtherIncome.ask, fields: { spouseOtherIncome } },
  { title: "Household", ask: "Your household", fields: onlyWhen(forPerson, household) },
  {
    title: "Monthly revenue",
    ask: "What comes in each month",
    fields: onlyWhen(forCompany, companyIncomeFields),
  },
];
