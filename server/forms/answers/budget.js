import { mapValues } from "../../../rules/fields/fieldTree.js";
import { addressLine, joined } from "../../../rules/forms/printedText.js";
import { expenseLineFields } from "../../../rules/workflow/expenseFields.js";
import { amountsOnLines, totalsByLine } from "../../../rules/workflow/formLines.js";
import {
  deductionFields,
  earnerOf,
  otherIncomeFields,
  payFields,
} from "../../../rules/workflow/incomeFields.js";
import { stepNamed } from "../../../rules/workflow/steps.js";
import {
  expenseTotals,
  incomeTotals,
  monthlyBudget,
  securedPayments,
} from "../../../rules/workflow/totals.js";
import { missingAnswers, overflow, reviewOf } from "./wording.js";

// Forms 106I and 106J.

const NO_PAY = totalsByLine(amountsOnLines({ ...payFields, ...deductionFields }, {}));

/** For each line that says "Specify", the name of the field that does. */
const detailNames = (fields) =>
  Object.fromEntries(
    Object.keys(fields)
      .filter((name) => name.endsWith("Detail"))
      .map((name) => [fields[name.replace(/Detail$/, "Cents")].line, name]),
  );

const detailsAmong = (fields, groups) =>
  mapValues(detailNames(fields), (name) => joined([...new Set(groups.map((group) => group[name]))], "; "));

const describeJob = ({ occupation, employer, address, timeThere }) =>
  joined([occupation, employer, addressLine(address), timeThere && `employed there: ${timeThere}`], "; ");

export function incomeAnswers({ workflow }) {
  const { income, hasSpouseColumn } = workflow;
  const review = reviewOf(workflow, "income");
  const totals = incomeTotals(workflow);
  const allJobs = Object.values(income.jobs);

  function column(person, whose, isNotEmployed) {
    const jobs = allJobs.filter((job) => earnerOf(job) === person);
    const { lines, gross, deductions, takeHome, other, total } = totals[person];
    return {
      isEmployed: jobs.length > 0 || (isNotEmployed ? false : null),
      job: jobs[0],
      lines: mapValues(
        { ...NO_PAY, ...lines, 4: gross, 6: deductions, 7: takeHome, 9: other, 10: total },
        review.amount,
      ),
      attached: overflow(`1, further job of ${whose}`, jobs, 1, describeJob),
    };
  }

  const columns = [column("debtor", "Debtor 1", income.isNotEmployed)];
  if (hasSpouseColumn)
    columns.push(column("spouse", "Debtor 2 or the non-filing spouse", income.spouseIsNotEmployed));
  return {
    answers: {
      ...income,
      columns,
      lines: mapValues(
        { 10: totals.debtor.total + totals.spouse.total, 11: income.contributionsCents, 12: totals.total },
        review.amount,
      ),
      details: {
        ...detailsAmong(
          deductionFields,
          allJobs.map((job) => job.deductions),
        ),
        ...detailsAmong(otherIncomeFields, [income.otherIncome, income.spouseOtherIncome]),
        11: income.contributionsDetail,
      },
    },
    attached: columns.flatMap(({ attached }) => attached),
    gaps: [
      ...missingAnswers(stepNamed("income").fields, income, workflow, {
        1: ["jobs", "isNotEmployed", "spouseIsNotEmployed"],
        11: ["contributionsDetail"],
        13: ["expectsChange", "expectedChange"],
      }),
      allJobs.some(({ address }) => !address.street) && "line 1: the employer's address",
      allJobs.some(({ timeThere }) => !timeThere) && "line 1: how long employed",
      ...unspecified(otherIncomeFields, income.otherIncome, workflow),
      ...unspecified(otherIncomeFields, income.spouseOtherIncome, workflow, "spouse"),
      columns.some(({ lines }) => lines["8a"]) &&
        "line 8a: attach a statement for each property and business",
      ...review.gaps,
    ],
  };
}

const unspecified = (fields, values, workflow, whose) =>
  missingAnswers(
    fields,
    values,
    workflow,
    mapValues(detailNames(fields), (name) => [name]),
    whose,
  );

const describeDependent = ({ relationship, age, livesAtHome }) =>
  joined([
    relationship,
    age && `age ${age}`,
    livesAtHome !== null && `${livesAtHome ? "lives" : "does not live"} with the debtor`,
  ]);

export function expenseAnswers({ workflow }) {
  const { caseRecord, debtor, expenses } = workflow;
  const review = reviewOf(workflow, "expenses");
  const { first, second, total } = expenseTotals(workflow);
  const budget = monthlyBudget(workflow);
  const dependents = Object.values(expenses.dependents).map((one) => ({ ...one, age: one.age?.toString() }));
  const details = detailsAmong(expenseLineFields, [expenses]);
  const lenders = securedPayments(workflow)
    .filter(({ line }) => line === "17c")
    .map(({ debt }) => debt.creditorName);
  return {
    answers: {
      ...expenses,
      isJoint: caseRecord.joint,
      livesApart: debtor.spouse.livesElsewhere === false ? false : expenses.livesApart,
      dependents,
      details: { ...details, "17c": joined([details["17c"], ...lenders], "; ") },
      lines: {
        ...mapValues({ ...first.lines, "22a": first.total, "22c": total, "23b": total }, review.amount),
        "22b": expenses.livesApart ? review.amount(second.total) : null,
        "23a": reviewOf(workflow, "income").amount(budget.income),
        "23c": reviewOf(workflow, "income", "expenses").amount(budget.net),
      },
    },
    attached: overflow("2, further dependent", dependents, 5, describeDependent),
    gaps: [
      ...missingAnswers(stepNamed("expenses").fields, expenses, workflow, {
        1: ["livesApart"],
        2: ["hasDependents", "dependents"],
        3: ["includesOthers"],
        24: ["expectsChange", "expectedChange"],
      }),
      ...unspecified(expenseLineFields, expenses, workflow),
      ...review.gaps,
    ],
  };
}
