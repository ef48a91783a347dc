import { mapValues } from "../../../rules/fields/fieldTree.js";
import { addressLine, joined } from "../../../rules/forms/printedText.js";
import { formatMoney } from "../../../rules/money.js";
import { formatCount } from "../../../rules/text.js";
import { assetCategories, categoryOf } from "../../../rules/workflow/assetCategories.js";
import { addressOfAsset } from "../../../rules/workflow/assetFields.js";
import { totalsByLine } from "../../../rules/workflow/formLines.js";
import { stepNamed } from "../../../rules/workflow/steps.js";
import { assetTotals } from "../../../rules/workflow/totals.js";
import { entryGaps, optionLabel, reviewOf } from "./wording.js";

// Form 106A/B.

const { fields } = stepNamed("assets").fields.assets;

const ANY = "any";
const anyRows = (count) => Array(count).fill(ANY);

/** The lines that have rows, with the kind of asset that each row is printed for. Any other line has one box. */
const ROWS = {
  1: anyRows(3),
  3: anyRows(4),
  4: anyRows(2),
  17: ["checking", "checking", "savings", "savings", "certificate", ...anyRows(4)],
  21: ["plan401k", "pension", "ira", "other", "keogh", ...anyRows(2)],
  22: ["electric", "gas", "heatingOil", "rental", "prepaidRent", "telephone", "water", "furniture", ANY],
  44: anyRows(6),
  ...Object.fromEntries([18, 19, 20, 23, 24, 31, 42].map((line) => [line, anyRows(3)])),
};

const KIND_NAMES = [
  "accountKind",
  "retirementKind",
  "depositKind",
  "refundKind",
  "supportKind",
  "propertyKind",
];
const OWNERS = {
  debtor: "Debtor 1 only",
  spouse: "Debtor 2 only",
  both: "Debtor 1 and Debtor 2 only",
  withOther: "at least one of the debtors and another",
};
// "No" at the head of these parts skips their lines.
const SKIPPABLE_PARTS = ["business", "farm"];

const isTitled = ({ category }) => ["realEstate", "vehicle", "boat"].includes(category);
const dollars = (cents) => (cents === null ? "not given" : formatMoney(cents));

function entryOf(asset, index, { debtor }) {
  const { line } = categoryOf(asset);
  const kindName = KIND_NAMES.find((name) => asset[name]);
  const kind = asset[kindName];
  const ownsAll = asset.ownedBy && asset.ownedBy !== "withOther";
  return {
    ...asset,
    line: isTitled(asset) ? `${line}.${index + 1}` : line,
    kind,
    kindLabel: kind && kind !== "other" ? optionLabel(fields[kindName], kind) : null,
    otherKind: kind === "other" ? asset.description : null,
    text: joined([asset.institution, asset.description]),
    address: addressOfAsset(asset, debtor),
    year: asset.year?.toString(),
    mileage: asset.mileage === null ? null : formatCount(asset.mileage),
    percentOwned: asset.percentOwned?.toString(),
    wholeValueCents: asset.wholeValueCents ?? (ownsAll ? asset.valueCents : null),
  };
}

const describe = (entry) =>
  joined(
    [
      addressLine(entry.address),
      entry.address.county && `county: ${entry.address.county}`,
      joined([entry.year, entry.make, entry.model], " "),
      entry.mileage && `${entry.mileage} miles`,
      entry.kindLabel,
      entry.text,
      entry.ownership,
      entry.beneficiary && `beneficiary: ${entry.beneficiary}`,
      entry.percentOwned && `${entry.percentOwned}% owned`,
      entry.ownedBy && `owned by ${OWNERS[entry.ownedBy]}`,
      entry.isCommunity && "community property",
      isTitled(entry) && `value of the entire property: ${dollars(entry.wholeValueCents)}`,
      `value of the portion owned: ${dollars(entry.valueCents)}`,
    ],
    "; ",
  );

/** Puts each entry in a row of its own kind, else in a general row that then names the kind, else on an attachment. */
function inRows(kinds, entries) {
  const rows = [];
  const attached = [];
  const freeRow = (wanted) => kinds.findIndex((kind, row) => kind === wanted && !rows[row]);
  for (const entry of entries) {
    const [own, general] = [freeRow(entry.kind), freeRow(ANY)];
    if (own >= 0) rows[own] = entry;
    else if (general >= 0) rows[general] = { ...entry, text: joined([entry.kindLabel, entry.text], ": ") };
    else attached.push({ line: entry.line, text: describe(entry) });
  }
  return { rows, attached };
}

function inOneBox(entries, cents) {
  const valued = entries.filter(({ valueCents }) => valueCents !== null);
  const withValue = ({ text, valueCents }) =>
    valueCents === null ? text : `${text} (${dollars(valueCents)})`;
  return {
    text: joined(
      entries.map((entry) => (entries.length > 1 || lacksKind(entry) ? withValue(entry) : entry.text)),
      "; ",
    ),
    cents: valued.length ? cents : null,
    byKind: totalsByLine(valued.map(({ kind, valueCents }) => [kind, valueCents])),
    attached: [],
  };
}

const lacksKind = ({ category, kind }) => ["realEstate", "taxRefund", "support"].includes(category) && !kind;

/** Lines 55 to 63. */
export function propertyTotals(workflow) {
  const { classes, total } = assetTotals(workflow);
  const lines = totalsByLine(classes.map(({ line, cents }) => [line, cents]));
  return mapValues({ ...lines, 62: total - lines[55], 63: total }, reviewOf(workflow, "assets").amount);
}

export function propertyAnswers({ workflow }) {
  const review = reviewOf(workflow, "assets");
  const worth = assetTotals(workflow);
  const totals = propertyTotals(workflow);
  const categories = assetCategories.map((category) => ({
    ...category,
    entries: Object.values(workflow.assets)
      .filter((asset) => asset.category === category.value)
      .map((asset, index) => entryOf(asset, index, workflow)),
  }));
  const all = categories.flatMap(({ entries }) => entries);
  const parts = Object.fromEntries(
    worth.classes.map(({ name, line }) => [
      name,
      {
        cents: totals[line],
        has: review.hasAny(all.filter((entry) => categoryOf(entry).assetClass === name)),
      },
    ]),
  );
  const lines = categories
    .filter(({ assetClass }) => parts[assetClass].has || !SKIPPABLE_PARTS.includes(assetClass))
    .map(({ line, entries }) => ({
      line,
      has: review.hasAny(entries),
      ...(ROWS[line] ? inRows(ROWS[line], entries) : inOneBox(entries, worth.lines[line])),
    }));
  return {
    answers: {
      parts,
      totals: { ...totals, "62copy": totals[62] },
      lines: Object.fromEntries(lines.map((one) => [one.line, one])),
    },
    attached: lines.flatMap(({ attached }) => attached),
    gaps: [
      ...entryGaps(all, {
        "the address": ({ category, address }) =>
          category === "realEstate" && !(address.street && address.county),
        "the make": (entry) => isTitled(entry) && entry.category !== "realEstate" && !entry.make,
        "a description": (entry) => !isTitled(entry) && entry.category !== "cash" && !entry.text,
        "which kind it is": lacksKind,
        "who has an interest": (entry) => isTitled(entry) && !entry.ownedBy,
        "the value of the entire property": (entry) => isTitled(entry) && entry.wholeValueCents === null,
        "the value": ({ valueCents }) => valueCents === null,
        "whether the lists identify people": ({ category }) => category === "customerList",
      }),
      ...review.gaps,
    ],
  };
}
