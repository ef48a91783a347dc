import { likelyDuplicateOf } from "../debts/likelyDuplicate.js";
import { capitalised, compareText } from "../text.js";

const loanTypeLabels = {
  Automobile: "Car loan",
  Educational: "Student loan",
  Collection: "Collection account",
  UnknownLoanType: "",
  Other: "",
};

const purposeOf = (loanType) =>
  Object.hasOwn(loanTypeLabels, loanType)
    ? loanTypeLabels[loanType]
    : capitalised(loanType.replace(/([a-z])([A-Z])/g, "$1 $2").toLowerCase());

function accountFrom(tradelines) {
  const lines = [...tradelines].sort((a, b) => compareText(b.reportedOn ?? "", a.reportedOn ?? ""));
  const latest = lines.find(({ balanceCents }) => balanceCents !== null) ?? lines[0];
  const addresses = [latest, ...lines].map(({ address }) => address).filter(Boolean);
  return {
    ...latest,
    lines,
    purpose: purposeOf(latest.loanType),
    address: addresses.find(({ street, zip }) => street && zip) ?? addresses[0] ?? null,
    secured: lines.some(({ secured }) => secured),
    owners: [...new Set(lines.flatMap(({ owners }) => owners))],
  };
}

/** Each account once, largest first: its latest line that has a balance, with an address from any of its `lines`. */
function accountsIn({ tradelines }) {
  const groups = new Map(tradelines.map(({ accountId }) => [accountId, []]));
  for (const line of tradelines) groups.get(line.accountId).push(line);
  return [...groups.values()].map(accountFrom).sort((a, b) => b.balanceCents - a.balanceCents);
}

/** "owing", "paid", or "unknown" when no bureau gives a balance or they disagree on whether there is one. */
export function standingOf({ balanceCents, lines }) {
  if (balanceCents > 0) return "owing";
  return balanceCents === null || lines.some((line) => line.balanceCents > 0) ? "unknown" : "paid";
}

/** A report's accounts beside the case's debts: whether each `isImported`, or else the debt it may be a `duplicateOf`. */
export function reviewAccounts(report, debts) {
  const accounts = accountsIn(report);
  const debtIds = new Set(debts.map(({ id }) => id));
  const accountIds = new Set(accounts.map(({ accountId }) => accountId));
  const otherDebts = debts.filter(({ id }) => !accountIds.has(id));
  return accounts.map((account) => {
    const { accountId, creditor: creditorName, balanceCents, accountLast4 } = account;
    const isImported = debtIds.has(accountId);
    const candidate = { creditorName, amountCents: balanceCents ?? 0, accountLast4 };
    return {
      ...account,
      isImported,
      duplicateOf: isImported ? undefined : likelyDuplicateOf(candidate, otherDebts),
    };
  });
}

/** A joint report can be put on the case of one spouse, who does not owe the other's debts. */
export const isSomeoneElses = ({ owners }, { joint }) => !joint && !owners.includes("debtor");

export const isTickedAtFirst = (account, caseRecord) =>
  standingOf(account) === "owing" && !account.duplicateOf && !isSomeoneElses(account, caseRecord);
