import { displayValue } from "../../../rules/fields/valueKinds.js";
import { addressInLine } from "../../../rules/forms/printedText.js";
import { sumOf } from "../../../rules/money.js";
import { assetClasses, categoryOf } from "../../../rules/workflow/assetCategories.js";
import { addressOfAsset, assetTitle } from "../../../rules/workflow/assetFields.js";
import { stepNamed } from "../../../rules/workflow/steps.js";
import { assetTotals, debtTotals, liensOn, monthlyBudget } from "../../../rules/workflow/totals.js";
import { amountColumn, amountTable, dollars, dotted, entry } from "./cells.js";

const assetFields = stepNamed("assets").fields.assets.fields;
const IN_TITLE_OR_COLUMN = ["isHome", "address", "make", "model", "year", "valueCents"];

function detailOf(field, value) {
  if (field.kind === "flag") return value && field.label;
  const words = displayValue(field, value);
  return words && (field.options || field.isProse ? words : `${field.label}: ${words}`);
}

function assetRow([id, asset], workflow) {
  const title = assetTitle(asset, workflow);
  const details = Object.entries(assetFields)
    .filter(([name]) => !IN_TITLE_OR_COLUMN.includes(name) && asset[name] !== title)
    .map(([name, field]) => detailOf(field, asset[name]))
    .filter((detail) => detail !== title);
  const town = addressInLine({ ...addressOfAsset(asset, workflow.debtor), street: null });
  const liens = sumOf(liensOn(id, workflow), (debt) => debt.amountCents);
  return [entry(title, town, dotted(details)), dollars(liens || null), dollars(asset.valueCents)];
}

export function propertySection(workflow) {
  const { classes, total, count } = assetTotals(workflow);
  const assets = Object.entries(workflow.assets);
  const tables = assetClasses.map(({ name, label }, place) => ({
    heading: label,
    columns: [{ title: "Property" }, amountColumn("Liens"), amountColumn("Value")],
    rows: assets
      .filter(([, asset]) => categoryOf(asset)?.assetClass === name)
      .map((each) => assetRow(each, workflow)),
    total: ["Total", "", dollars(classes[place].cents)],
  }));
  return {
    lead: "What is owned, at the value of the share owned and before any loans.",
    highlights: [
      ["Total value", dollars(total)],
      ["Items", String(count)],
    ],
    tables: tables.filter(({ rows }) => rows.length),
  };
}

export function summarySection(workflow) {
  const [assets, debts, budget] = [assetTotals(workflow), debtTotals(workflow), monthlyBudget(workflow)];
  const owned = assets.classes.filter(({ cents }) => cents).map(({ label, cents }) => [label, cents]);
  const owed = [
    ["Secured claims", debts.secured],
    ["Unsecured claims with priority", debts.priority],
    ["Unsecured claims without priority", debts.unsecured],
  ];
  const monthly = [
    ["Income", budget.income],
    ["Expenses", budget.expenses],
  ];
  return {
    lead: "The totals of the schedules.",
    highlights: [
      ["Assets", dollars(assets.total)],
      ["Liabilities", dollars(debts.total)],
      ["Monthly net income", dollars(budget.net)],
    ],
    tables: [
      amountTable("Assets", owned, ["Total assets", assets.total]),
      amountTable("Liabilities", owed, ["Total liabilities", debts.total]),
      amountTable("Each month", monthly, ["Net income", budget.net]),
    ],
  };
}
