import { debtFields } from "../../../rules/debts/debtFields.js";
import { districtById } from "../../../rules/districts.js";
import { displayValue } from "../../../rules/fields/valueKinds.js";
import { sumOf } from "../../../rules/money.js";
import { addressInLine } from "../../../rules/packets/caseValues.js";
import { matrixEntries } from "../../../rules/packets/creditorMatrix.js";
import { countOf, formatCount } from "../../../rules/text.js";
import { collateralOf, debtClassOf, debtTotals, priorityPartOf } from "../../../rules/workflow/totals.js";
import { amountColumn, dollars, entry, joined } from "./cells.js";

const NUMBER_COLUMN = { title: "No.", width: 28 };
const MARKS = ["contingent", "unliquidated", "disputed", "isCommunity", "subjectToOffset"];
const LIENS = { agreedLien: "Agreed lien", statutoryLien: "Statutory lien", judgmentLien: "Judgment lien" };

const { compare } = new Intl.Collator("en-US");
const chosen = (debt, name) => displayValue(debtFields[name], debt[name]);
const owed = (debts) => dollars(sumOf(debts, (debt) => debt.amountCents));

const debtsOfClass = ({ debts }, name) =>
  debts.filter((debt) => debtClassOf(debt) === name).sort((a, b) => compare(a.creditorName, b.creditorName));

const party = (name, { address, accountLast4 }) =>
  entry(name, addressInLine(address), accountLast4 && `Account ending ${accountLast4}`);

const claim = (debt, nature, ...details) => [
  ["body", nature],
  ["note", joined([...details, debt.incurred && `Incurred ${debt.incurred}`, chosen(debt, "owedBy")])],
  ["note", joined(MARKS.map((mark) => debt[mark] && debtFields[mark].label))],
];

const debtRows = (debts, cellsOf) =>
  debts.map((debt, place) => [
    [["label", String(place + 1)]],
    party(debt.creditorName, debt),
    ...cellsOf(debt),
  ]);

function othersToNotify(debts) {
  const rows = debts.flatMap((debt) =>
    Object.values(debt.othersToNotify).map((other) => [party(other.name, other), debt.creditorName]),
  );
  const columns = [{ title: "Name and address" }, { title: "About the claim of", width: 200 }];
  return rows.length ? [{ heading: "Others to notify", columns, rows }] : [];
}

export function securedSection(workflow) {
  const debts = debtsOfClass(workflow, "secured");
  const collaterals = new Map(debts.map((debt) => [debt, collateralOf(debt, { ...workflow, debts })]));
  function cellsOf(debt) {
    const { title, valueCents, unsecuredCents } = collaterals.get(debt);
    const liens = Object.entries(LIENS).map(([name, words]) => debt[name] && words);
    return [
      claim(debt, title, `Worth ${dollars(valueCents)}`, debt.description, ...liens, debt.otherLien),
      [
        ["body", dollars(debt.amountCents)],
        ["note", unsecuredCents > 0 && `${dollars(unsecuredCents)} unsecured`],
      ],
    ];
  }
  return {
    lead: "Creditors whose claims are secured by property, A to Z.",
    highlights: [
      ["Secured claims", owed(debts)],
      ["Beyond the collateral", dollars(sumOf([...collaterals.values()], (each) => each.unsecuredCents))],
      ["Claims", formatCount(debts.length)],
    ],
    tables: [
      {
        columns: [NUMBER_COLUMN, { title: "Creditor" }, { title: "Collateral" }, amountColumn("Claim")],
        rows: debtRows(debts, cellsOf),
        total: ["", "Total", "", owed(debts)],
      },
      ...othersToNotify(debts),
    ],
  };
}

function unsecuredCells(debt) {
  const kind =
    chosen(debt, "priorityKind") ?? (debt.unsecuredKind !== "other" && chosen(debt, "unsecuredKind"));
  const isPartly = debt.priority && priorityPartOf(debt) < debt.amountCents;
  return [
    claim(debt, debt.description ?? kind, debt.description && kind),
    [
      ["body", dollars(debt.amountCents)],
      ["note", isPartly && `${dollars(priorityPartOf(debt))} has priority`],
    ],
  ];
}

export function unsecuredSection(workflow) {
  const [priority, others] = [debtsOfClass(workflow, "priority"), debtsOfClass(workflow, "unsecured")];
  const totals = debtTotals(workflow);
  const tableOf = (heading, debts) => ({
    heading,
    columns: [NUMBER_COLUMN, { title: "Creditor", width: 205 }, { title: "Basis" }, amountColumn("Claim")],
    rows: debtRows(debts, unsecuredCells),
    total: ["", "Total", "", owed(debts)],
  });
  return {
    lead: "Creditors with unsecured claims, A to Z.",
    highlights: [
      ["With priority", dollars(totals.priority)],
      ["Without priority", dollars(totals.unsecured)],
      ["Claims", formatCount(priority.length + others.length)],
    ],
    tables: [
      tableOf("Priority claims", priority),
      tableOf("Nonpriority claims", others),
      ...othersToNotify([...priority, ...others]),
    ],
  };
}

export function matrixSection(workflow) {
  const cells = matrixEntries(workflow).map(([name, ...lines]) => [
    ["strong", name],
    ...lines.map((line) => ["body", line]),
  ]);
  const court = districtById(workflow.caseRecord.district).name;
  const rows = Array.from({ length: Math.ceil(cells.length / 2) }, (_, row) =>
    cells.slice(2 * row, 2 * row + 2),
  );
  return {
    lead: `${countOf(cells.length, "address", "addresses")}, as on the mailing list for the ${court}.`,
    tables: [{ columns: [{}, {}], rows, padding: 7 }],
  };
}
