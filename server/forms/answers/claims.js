import { mapValues } from "../../../rules/fields/fieldTree.js";
import { isWholeAddress, joined } from "../../../rules/forms/printedText.js";
import { debtsOfClass, fromAToZ, owedOn, printedCollateral } from "../../../rules/forms/scheduledDebts.js";
import { totalsByLine } from "../../../rules/workflow/formLines.js";
import { debtClassOf, priorityPartOf } from "../../../rules/workflow/totals.js";
import { entryGaps, reviewOf } from "./wording.js";

// Forms 106D and 106E/F.

const PRIORITY_LINES = { support: "6a", tax: "6b", intoxication: "6c", other: "6d" };
const NONPRIORITY_LINES = { studentLoan: "6f", divorce: "6g", pensionPlan: "6h", other: "6i" };

const printedAddress = (address) => ({
  ...address,
  bothStreets: joined([address?.street, address?.street2]),
  city: joined([address?.city, address?.country]),
});

/** One class of debts from A to Z, numbered under the form's line. */
const entriesOf = (workflow, debtClass, line, more) =>
  debtsOfClass(workflow, debtClass)
    .sort(fromAToZ)
    .map((debt, index) => ({
      ...debt,
      line: `${line}.${index + 1}`,
      address: printedAddress(debt.address),
      ...more(debt),
    }));

const othersToNotify = (entries) =>
  entries
    .flatMap((entry) => Object.values(entry.othersToNotify ?? {}).map((party) => ({ party, entry })))
    .map(({ party, entry }, index) => ({
      ...party,
      address: printedAddress(party.address),
      number: String(index + 1),
      line: entry.line,
      isPriority: debtClassOf(entry) === "priority",
    }));

/** As many copies of a page as the entries fill. */
const repeated = (page, room, entries) =>
  Array.from({ length: Math.ceil(entries.length / room) }, (_, copy) => ({
    page,
    answers: { rows: entries.slice(copy * room, (copy + 1) * room) },
  }));

/** A part's first page, and then its continuation page, which holds three. */
const continued = (page, room, entries) => [
  { page, answers: { rows: entries.slice(0, room) } },
  ...repeated(page + 1, 3, entries.slice(room)),
];

const lacksAddress = ({ address }) => !isWholeAddress(address);

const claimGaps = (entries, lacks) => [
  ...entryGaps(entries, {
    "the creditor's address": lacksAddress,
    "the account's last four digits": ({ accountLast4 }) => !accountLast4,
    "who owes the debt": ({ owedBy }) => !owedBy,
    "when the debt was incurred": ({ incurred }) => !incurred,
    ...lacks,
  }),
  ...entryGaps(othersToNotify(entries), {
    "the name and address of a party to notify": (party) => !party.name || lacksAddress(party),
  }),
];

export function securedClaimAnswers({ workflow }) {
  const review = reviewOf(workflow, "debts");
  const entries = entriesOf(workflow, "secured", 2, (debt) => ({
    collateral: printedCollateral(debt, workflow),
    hasOtherLien: Boolean(debt.otherLien),
  }));
  const claimSheets = continued(0, 2, entries).map(({ page, answers: { rows } }, index, all) => ({
    page,
    answers: {
      rows,
      pageTotal: review.amount(owedOn(rows)),
      total: index === all.length - 1 ? owedOn(entries) : null,
    },
  }));
  return {
    answers: { hasClaims: review.hasAny(entries) },
    sheets: [...claimSheets, ...repeated(2, 6, othersToNotify(entries))],
    gaps: [
      ...claimGaps(entries, {
        "the collateral": ({ collateral }) => !collateral.title,
        "the collateral's value": ({ collateral }) => collateral.valueCents === undefined,
        "the nature of the lien": (debt) =>
          !(debt.agreedLien || debt.statutoryLien || debt.judgmentLien || debt.otherLien),
      }),
      ...(entries.length ? [] : review.gaps),
    ],
  };
}

/** Form 106E/F's line 6. It counts the whole of a claim in Part 1, even where only some of it has priority. */
export function unsecuredTotals(workflow) {
  function part(debtClass, lines, kindName, totalLine) {
    const claims = debtsOfClass(workflow, debtClass);
    return [
      ...Object.values(lines).map((line) => [line, 0]),
      ...claims.map((debt) => [lines[debt[kindName] ?? "other"], debt.amountCents]),
      [totalLine, owedOn(claims)],
    ];
  }
  return totalsByLine([
    ...part("priority", PRIORITY_LINES, "priorityKind", "6e"),
    ...part("unsecured", NONPRIORITY_LINES, "unsecuredKind", "6j"),
  ]);
}

function kindOfClaim(kind, description) {
  const otherKind = kind === "other" ? description : null;
  return { otherKind, hasKind: kind === "other" ? otherKind : kind };
}

export function unsecuredClaimAnswers({ workflow }) {
  const review = reviewOf(workflow, "debts");
  const priority = entriesOf(workflow, "priority", 2, (debt) => ({
    ...kindOfClaim(debt.priorityKind, debt.description),
    priorityCents: priorityPartOf(debt),
    nonpriorityCents: debt.amountCents - priorityPartOf(debt),
  }));
  const others = entriesOf(workflow, "unsecured", 4, (debt) =>
    kindOfClaim(debt.unsecuredKind, debt.description),
  );
  const entries = [...priority, ...others];
  return {
    answers: {
      hasPriorityClaims: review.hasAny(priority),
      hasOtherClaims: review.hasAny(others),
      lines: mapValues(unsecuredTotals(workflow), review.amount),
    },
    sheets: [
      ...continued(0, 2, priority),
      ...continued(2, 3, others),
      ...repeated(4, 7, othersToNotify(entries)),
      { page: 5 },
    ],
    gaps: [
      ...claimGaps(entries, {
        "the type of claim": ({ hasKind }) => !hasKind,
        "whether the claim is subject to offset": ({ subjectToOffset = null }) => subjectToOffset === null,
      }),
      ...review.gaps,
    ],
  };
}
