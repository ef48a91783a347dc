import { debtFields } from "../../../rules/debts/debtFields.js";
import { districtById } from "../../../rules/districts.js";
import { displayValue } from "../../../rules/fields/valueKinds.js";
import { addressInLine } from "../../../rules/forms/printedText.js";
import { debtsOfClass, fromAToZ, owedOn, printedCollateral } from "../../../rules/forms/scheduledDebts.js";
import { sumOf } from "../../../rules/money.js";
import { matrixEntries } from "../../../rules/packets/creditorMatrix.js";
import { countOf, formatCount } from "../../../rules/text.js";
import { debtTotals, priorityPartOf } from "../../../rules/workflow/totals.js";
import { amountColumn, dollars, dotted, entry } from "./cells.js";

const NUMBER_COLUMN = { title: "No.", width: 28 };
const MARKS = ["contingent", "unliquidated", "disputed", "isCommunity", "subjectToOffset"];
const LIENS = { agreedLien: "Agreed lien", statutoryLien: "Statutory lien", judgmentLien: "Judgment lien" };

const chosen = (debt, name) => displayValue(debtFields[name], debt[name]);
const owed = (debts) => dollars(owedOn(debts));

const listed = (workflow, debtClass) => debtsOfClass(workflow, debtClass).sort(fromAToZ);

const party = (name, { address, accountLast4 }) =>
  entry(name, addressInLine(address), accountLast4 && `Account ending ${accountLast4}`);

const claim = (debt, nature, ...details) => [
  ["body", nature],
  ["note", dotted([...details, debt.incurred && `Incurred ${debt.incurred}`, chosen(debt, "owedBy")])],
  ["note", dotted(MARKS.map((mark) => debt[mark] && debtFields[mark].label))],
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
  const debts = listed(workflow, "secured");
  const collaterals = new Map(debts.map((debt) => [debt, printedCollateral(debt, { ...workflow, debts })]));
  function cellsOf(debt) {
    const { title, valueCents, unsecuredCents } = collaterals.get(debt);
    const worth = valueCents === undefined ? "Value to complete" : `Worth ${dollars(valueCents)}`;
    const liens = Object.entries(LIENS).map(([name, words]) => debt[name] && words);
    return [
      claim(debt, title, worth, debt.description, ...liens, debt.otherLien),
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
  const [priority, others] = [listed(workflow, "priority"), listed(workflow, "unsecured")];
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
