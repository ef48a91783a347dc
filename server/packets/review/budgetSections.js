import { addressInLine, joined } from "../../../rules/forms/printedText.js";
import { sumOf } from "../../../rules/money.js";
import { companyExpenseFields, expenseLineFields } from "../../../rules/workflow/expenseFields.js";
import {
  companyIncomeFields,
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
import { amountColumn, amountTable, dollars, entry } from "./cells.js";
import { answerTables } from "./debtorSection.js";

const EARNERS = { debtor: "Debtor", spouse: "Spouse" };

const moneyFields = (fields) => Object.entries(fields).filter(([, { kind }]) => kind === "money");

/** The amounts that were entered, as `[label, cents]`. */
const amountsIn = (fields, values) =>
  moneyFields(fields)
    .filter(([name]) => values[name])
    .map(([name, { label }]) => [
      joined([label, values[name.replace(/Cents$/, "Detail")]], ": "),
      values[name],
    ]);

function answers(heading, stepName, names, workflow) {
  const { fields } = stepNamed(stepName);
  const some = Object.fromEntries(names.map((name) => [name, fields[name]]));
  return answerTables(heading, some, workflow[stepName], workflow);
}

function budgetHighlights(workflow) {
  const { income, expenses, net } = monthlyBudget(workflow);
  return [
    ["Monthly income", dollars(income)],
    ["Monthly expenses", dollars(expenses)],
    ["Monthly net income", dollars(net)],
  ];
}

export function incomeSection(workflow) {
  const totals = incomeTotals(workflow);
  const people = workflow.hasSpouseColumn ? ["debtor", "spouse"] : ["debtor"];
  const across = (centsOf) => people.map((person) => dollars(centsOf(totals[person])));
  const lineRows = (fields, sign = 1) =>
    moneyFields(fields)
      .filter(([, { line }]) => people.some((person) => totals[person].lines[line]))
      .map(([, { label, line }]) => [label, ...across(({ lines }) => sign * lines[line] || 0)]);
  const columns = [{ title: "Each month" }, ...people.map((person) => amountColumn(EARNERS[person]))];
  const takeHome = sumOf(people, (person) => totals[person].takeHome);
  const household = ["contributionsCents", "contributionsDetail", "expectsChange", "expectedChange"];
  return {
    lead: "The household's income, made monthly.",
    highlights: [
      ["Take-home pay", dollars(takeHome)],
      ["All other income", dollars(totals.total - takeHome)],
      ["Monthly income", dollars(totals.total)],
    ],
    tables: [
      {
        heading: "Employment",
        columns: [{ title: "Employer" }, { title: "Occupation", width: 150 }, amountColumn("Whose job")],
        rows: Object.values(workflow.income.jobs).map((job) => [
          entry(job.employer, addressInLine(job.address)),
          joined([job.occupation, job.timeThere]),
          EARNERS[earnerOf(job)],
        ]),
      },
      {
        heading: "Pay",
        columns,
        rows: [...lineRows(payFields), ...lineRows(deductionFields, -1)],
        total: ["Take-home pay", ...across((column) => column.takeHome)],
        padding: 4,
      },
      {
        heading: "Other income",
        columns,
        rows: lineRows(otherIncomeFields),
        total: ["Total", ...across((column) => column.other)],
        padding: 4,
      },
      ...answers("Household", "income", household, workflow),
    ],
  };
}

export function expenseSection(workflow) {
  const { expenses } = workflow;
  const { first, second } = expenseTotals(workflow);
  const payments = securedPayments(workflow).map(({ debt, cents }) => [
    `Payment to ${debt.creditorName}`,
    cents,
  ]);
  const apart = amountsIn(expenseLineFields, expenses.secondHousehold);
  const household = [
    "livesApart",
    "hasDependents",
    "dependents",
    "includesOthers",
    "expectsChange",
    "expectedChange",
  ];
  return {
    lead: "What the household spends in a usual month.",
    highlights: budgetHighlights(workflow),
    tables: [
      amountTable(
        "Expenses",
        [...payments, ...amountsIn(expenseLineFields, expenses)],
        ["Total", first.total],
      ),
      ...(apart.length ? [amountTable("Second household", apart, ["Total", second.total])] : []),
      ...answers("Household", "expenses", household, workflow),
    ],
  };
}

export function operationsSection(workflow) {
  const { income, expenses } = monthlyBudget(workflow);
  return {
    lead: "What the company takes in and pays out in a usual month.",
    highlights: budgetHighlights(workflow),
    tables: [
      amountTable("Revenue", amountsIn(companyIncomeFields, workflow.income), ["Total", income]),
      amountTable("Operating costs", amountsIn(companyExpenseFields, workflow.expenses), ["Total", expenses]),
    ],
  };
}
