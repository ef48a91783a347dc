import { searchWords } from "../search.js";

// Words that do not tell one creditor from another.
const COMMON_WORDS = new Set(
  `the of and na usa inc llc co corp corporation company bank card cards credit financial finance services service
  svcs visa mastercard loan loans`.split(/\s+/),
);
const SHORTEST_ABBREVIATION = 4;

const namesByDebt = new WeakMap();

function nameOf(debt) {
  if (!namesByDebt.has(debt)) {
    const all = searchWords(debt.creditorName ?? "");
    const telling = all.filter((word) => !COMMON_WORDS.has(word));
    const words = telling.length ? telling : all;
    namesByDebt.set(debt, { words, joined: words.join("") });
  }
  return namesByDebt.get(debt);
}

/** "Chase" is part of "JPMorgan Chase Bank", and "NORTH GATE" of "Northgate Auto". */
const isPartOf = (short, long) =>
  short.words.length > 0 &&
  (short.words.every((word) => long.words.includes(word)) ||
    (short.joined.length >= SHORTEST_ABBREVIATION && long.joined.startsWith(short.joined)));

const haveAlikeNames = (a, b) => isPartOf(nameOf(a), nameOf(b)) || isPartOf(nameOf(b), nameOf(a));

const amountCloseness = ({ amountCents: a }, { amountCents: b }) =>
  a === b ? 1 : Math.min(a, b) / Math.max(a, b);

/** 0 for different debts, and higher the surer it is that they are one. */
function likeness(a, b) {
  const closeness = amountCloseness(a, b);
  if (!a.accountLast4 || !b.accountLast4) return closeness >= 0.5 && haveAlikeNames(a, b) ? closeness : 0;
  // An account that was sold keeps its number and balance under another name.
  return a.accountLast4 === b.accountLast4 && (closeness >= 0.9 || haveAlikeNames(a, b)) ? 2 + closeness : 0;
}

/** Debts that are at all alike share one of these. */
function keysOf(debt) {
  const { words, joined } = nameOf(debt);
  const start = `${joined.slice(0, SHORTEST_ABBREVIATION)}*`;
  return [...words, start, ...(debt.accountLast4 ? [`#${debt.accountLast4}`] : [])];
}

const indexesByList = new WeakMap();

/** The places in a list by key, so that an import need not compare each of its debts with each of the case's. */
function indexOf(debts) {
  if (!indexesByList.has(debts)) {
    const index = new Map();
    debts.forEach((debt, place) => {
      for (const key of keysOf(debt)) (index.get(key) ?? index.set(key, []).get(key)).push(place);
    });
    indexesByList.set(debts, index);
  }
  return indexesByList.get(debts);
}

/**
 * The one of `debts` that `candidate` most likely repeats, if any. Each is `{ creditorName, amountCents, accountLast4 }`.
 * It is a guess for a person to review.
 */
export function likelyDuplicateOf(candidate, debts) {
  let best = { score: 0 };
  for (const place of keysOf(candidate).flatMap((key) => indexOf(debts).get(key) ?? [])) {
    const score = likeness(candidate, debts[place]);
    if (score > best.score || (score === best.score && place < best.place)) best = { place, score };
  }
  return debts[best.place];
}
