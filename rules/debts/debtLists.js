import { searchWords, startsWords } from "../search.js";
import { debtClassOf, largestFirst } from "../workflow/totals.js";

const CLASS_ORDER = ["secured", "priority", "unsecured"];
const classRank = (debt) => CLASS_ORDER.indexOf(debtClassOf(debt));

export const inReviewOrder = (debts) =>
  [...debts].sort((a, b) => classRank(a) - classRank(b) || largestFirst(a, b));

const wordsByDebt = new WeakMap();

function wordsOf(debt) {
  if (!wordsByDebt.has(debt)) {
    const collectors = Object.values(debt.othersToNotify ?? {}).map(({ name }) => name);
    wordsByDebt.set(
      debt,
      searchWords([debt.creditorName, debt.accountLast4, debt.description, ...collectors].join(" ")),
    );
  }
  return wordsByDebt.get(debt);
}

/** The debts whose creditor, account, purpose or collector fits a query. */
export function findDebts(debts, query) {
  const terms = searchWords(query);
  return terms.length ? debts.filter((debt) => startsWords(terms, wordsOf(debt))) : debts;
}

/** One `{ creditorName, address }` for each creditor with an address. A later debt's address wins. */
export function creditorsAmong(debts) {
  const addressed = debts.filter(({ address }) => address?.street);
  const latest = new Map(addressed.map((debt) => [debt.creditorName.toLowerCase(), debt]));
  return [...latest.values()].map(({ creditorName, address }) => ({ creditorName, address }));
}
