import { sumOf } from "../money.js";
import { compareText } from "../text.js";
import { assetClasses, categoryOf } from "./assetCategories.js";
import { assetTitle } from "./assetFields.js";
import { companyExpenseFields, expenseLineFields } from "./expenseFields.js";
import { amountsOnLines, totalsByLine } from "./formLines.js";
import {
  companyIncomeFields,
  deductionFields,
  earnerOf,
  otherIncomeFields,
  payFields,
  payPeriods,
} from "./incomeFields.js";

// Every total is worked out here, in cents, from what readWorkflow gives. `lines` are those of the official forms.

const sumOfLines = (amounts) => sumOf(amounts, ([, cents]) => cents);
const owed = (debts) => sumOf(debts, (debt) => debt.amountCents);
export const largestFirst = (a, b) => b.amountCents - a.amountCents || compareText(a.id, b.id);

export function assetTotals({ assets }) {
  const all = Object.values(assets).filter(categoryOf);
  const worth = (some) => sumOf(some, (asset) => asset.valueCents);
  return {
    count: all.length,
    total: worth(all),
    lines: totalsByLine(all.map((asset) => [categoryOf(asset).line, asset.valueCents ?? 0])),
    classes: assetClasses.map((assetClass) => ({
      ...assetClass,
      cents: worth(all.filter((asset) => categoryOf(asset).assetClass === assetClass.name)),
    })),
  };
}

export const debtClassOf = ({ secured, priority }) =>
  (secured && "secured") || (priority && "priority") || "unsecured";

export const priorityPartOf = (debt) =>
  debtClassOf(debt) === "priority" ? (debt.priorityCents ?? debt.amountCents) : 0;

/** The part of a priority claim that has no priority counts as unsecured. */
export function debtTotals({ debts }) {
  const total = owed(debts);
  const secured = owed(debts.filter((debt) => debt.secured));
  const priority = sumOf(debts, priorityPartOf);
  return { total, secured, priority, unsecured: total - secured - priority };
}

/** The debts that an asset secures. The largest is taken to be the first lien. */
export const liensOn = (assetId, { debts }) =>
  debts.filter((debt) => debt.secured && debt.collateralId === assetId).sort(largestFirst);

export const equityIn = (asset, liens) => (asset.valueCents ?? 0) - owed(liens);

/** A secured debt's collateral, and the part of the debt that its value does not cover after earlier liens. */
export function collateralOf(debt, workflow) {
  const asset = workflow.assets[debt.collateralId];
  const valueCents = (asset ? asset.valueCents : debt.collateralValueCents) ?? 0;
  const earlier = asset
    ? liensOn(debt.collateralId, workflow).filter((lien) => largestFirst(lien, debt) < 0)
    : [];
  const covered = Math.max(valueCents - owed(earlier), 0);
  return {
    title: collateralTitle(debt, workflow),
    valueCents,
    unsecuredCents: Math.max(debt.amountCents - covered, 0),
  };
}

export function collateralTitle(debt, workflow) {
  const asset = workflow.assets[debt.collateralId];
  return asset ? assetTitle(asset, workflow) : (debt.collateralDescription ?? null);
}

/** A job's monthly `pay` and `deductions` as `[line, cents]`, each rounded to the cent, and its `takeHome`. */
export function monthlyPay(job) {
  const timesAYear = payPeriods.find(({ value }) => value === job.payPeriod)?.timesAYear ?? 0;
  const monthly = (amounts) => amounts.map(([line, cents]) => [line, Math.round((cents * timesAYear) / 12)]);
  const pay = monthly(amountsOnLines(payFields, job));
  const deductions = monthly(amountsOnLines(deductionFields, job.deductions));
  return { pay, deductions, takeHome: sumOfLines(pay) - sumOfLines(deductions) };
}

function incomeColumn(jobs, person, otherIncome) {
  const own = Object.values(jobs)
    .filter((job) => earnerOf(job) === person)
    .map(monthlyPay);
  const [pay, deductions] = [own.flatMap((job) => job.pay), own.flatMap((job) => job.deductions)];
  const other = amountsOnLines(otherIncomeFields, otherIncome);
  const takeHome = sumOf(own, (job) => job.takeHome);
  return {
    lines: totalsByLine([...pay, ...deductions, ...other]),
    gross: sumOfLines(pay),
    deductions: sumOfLines(deductions),
    takeHome,
    other: sumOfLines(other),
    total: takeHome + sumOfLines(other),
  };
}

export function incomeTotals({ income }) {
  const debtor = incomeColumn(income.jobs, "debtor", income.otherIncome);
  const spouse = incomeColumn(income.jobs, "spouse", income.spouseOtherIncome);
  const revenue = sumOfLines(amountsOnLines(companyIncomeFields, income));
  return { debtor, spouse, total: sumOf([debtor.total, spouse.total, income.contributionsCents, revenue]) };
}

/** The deductions from pay that must not be counted again as expenses, in words. */
export function paidFromWages(workflow) {
  const { debtor, spouse } = incomeTotals(workflow);
  return Object.entries({ "5a": "tax", "5e": "insurance", "5f": "support" })
    .filter(([line]) => debtor.lines[line] || spouse.lines[line])
    .map(([, words]) => words);
}

/** The monthly payments that secured debts bring to the expenses, as `{ debt, line, cents }`. */
export function securedPayments({ debts, assets, expenses }) {
  const homeLines = ["4"];
  const carLines = [!expenses.firstCarCents && "17a", !expenses.secondCarCents && "17b"].filter(Boolean);
  function lineFor(asset) {
    if (asset?.category === "realEstate") return asset.isHome ? (homeLines.shift() ?? "5") : "20a";
    return (asset?.category === "vehicle" && carLines.shift()) || "17c";
  }
  return debts
    .filter((debt) => debt.secured && debt.monthlyPaymentCents && !debt.isPaymentLeftOut)
    .sort(largestFirst)
    .map((debt) => ({ debt, line: lineFor(assets[debt.collateralId]), cents: debt.monthlyPaymentCents }));
}

export function expenseTotals(workflow) {
  const { expenses } = workflow;
  const payments = securedPayments(workflow).map(({ line, cents }) => [line, cents]);
  const household = (amounts) => ({ lines: totalsByLine(amounts), total: sumOfLines(amounts) });
  const first = household([...amountsOnLines(expenseLineFields, expenses), ...payments]);
  const second = household(amountsOnLines(expenseLineFields, expenses.secondHousehold));
  const operating = sumOfLines(amountsOnLines(companyExpenseFields, expenses));
  return { first, second, total: first.total + second.total + operating };
}

/** `net` may be negative. */
export function monthlyBudget(workflow) {
  const [income, expenses] = [incomeTotals(workflow).total, expenseTotals(workflow).total];
  return { income, expenses, net: income - expenses };
}
