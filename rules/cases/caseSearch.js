import { searchWords, startsWords } from "../search.js";
import { compareText } from "../text.js";
import { caseNumberKey } from "./caseNumbers.js";

// A case is found by the start of any of its index words. The server keeps them in a table and a device works
// them out from its cache, so both find the same cases in the same order.

const NUMBER_MARK = "#";

export const isNumberWord = (word) => word.startsWith(NUMBER_MARK);

const mostTellingFirst = (a, b) => isNumberWord(b) - isNumberWord(a) || b.length - a.length;

const hasDigit = (word) => /\d/.test(word);

const squeezed = (text) => searchWords(text).join("");

// Some characters unfold into many letters, and an index word must stay short.
const LONGEST_NUMBER = /^.{0,40}/u;

export const SEARCHED_FIELDS = ["debtorName", "jointDebtorName", "caseNumber"];

function searchedParts({ debtorName, jointDebtorName, caseNumber }) {
  const spellings = new Set(caseNumber ? [caseNumber, caseNumberKey(caseNumber) ?? caseNumber] : []);
  return {
    names: searchWords(`${debtorName} ${jointDebtorName ?? ""}`),
    numbers: [...spellings].map((spelling) => LONGEST_NUMBER.exec(squeezed(spelling))[0]),
  };
}

const endingsOf = (text) => [...text].map((_, start, letters) => NUMBER_MARK + letters.slice(start).join(""));

const indexWordsOf = (names, numbers) => names.concat(...numbers.map(endingsOf)).sort();

/** The words of both names, and every ending of the case number so that any fragment of it starts one. Sorted. */
export function caseIndexWords(record) {
  const { names, numbers } = searchedParts(record);
  return [...new Set(indexWordsOf(names, numbers))];
}

/**
 * The ways to read a query: as names, as a fragment of a number, as a whole number in another spelling, and as
 * a name beside a number. Each is a list of terms, the most telling first, that must all start an index word.
 */
export function queryReadings(query) {
  const words = searchWords(query);
  if (!words.length) return [];
  const key = caseNumberKey(query);
  const readings = [
    words,
    [NUMBER_MARK + words.join("")],
    key && [NUMBER_MARK + squeezed(key)],
    !key && !words.every(hasDigit) && words.map((word) => (hasDigit(word) ? NUMBER_MARK + word : word)),
  ];
  const distinct = new Map(readings.filter(Boolean).map((terms) => [terms.join(" "), terms]));
  return [...distinct.values()].map((terms) => [...new Set(terms)].sort(mostTellingFirst));
}

const partsByCase = new WeakMap();

/** The index word by which a query finds a case, if it does. */
export function matchedWord(record, readings) {
  if (!partsByCase.has(record)) partsByCase.set(record, searchedParts(record));
  const { names, numbers } = partsByCase.get(record);
  // Endings are the costly part, so they are made only of a number that holds a term.
  const holdsTerm = (number) =>
    readings.some((terms) => terms.some((term) => isNumberWord(term) && number.includes(term.slice(1))));
  const words = indexWordsOf(names, numbers.filter(holdsTerm));
  const fitting = readings.filter((terms) => startsWords(terms, words));
  return words.find((word) => fitting.some(([first]) => word.startsWith(first)));
}

export const newestFirst = (a, b) => compareText(b.createdAt, a.createdAt) || compareText(b.id, a.id);

/** The cases that fit the filters: newest first or, with a query, in the order of the word that matched. */
export function findCases(cases, { q = "", chapter, status }) {
  const filtered = cases.filter(
    (record) => (!chapter || record.chapter === chapter) && (!status || record.status === status),
  );
  if (!q.trim()) return filtered.sort(newestFirst);
  const readings = queryReadings(q);
  return filtered
    .map((record) => ({ record, word: matchedWord(record, readings) }))
    .filter(({ word }) => word)
    .sort((a, b) => compareText(a.word, b.word) || compareText(a.record.id, b.record.id))
    .map(({ record }) => record);
}
