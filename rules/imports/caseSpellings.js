import { remembered } from "../calendar/remembered.js";
import { vocabulary } from "../csv/cells.js";
import { parseTypedDate } from "../dates.js";
import { districts } from "../districts.js";
import { searchWords } from "../search.js";

const COURT_FILLER = /^(the|of|for|us|usbc|united|states|bankr|bankruptcy|court|district|dist)$/;

const withoutFiller = (text) =>
  searchWords(text)
    .filter((word) => !COURT_FILLER.test(word))
    .join(" ");

const districtSpelled = vocabulary(
  districts.map(({ id, name, shortName, state }) => {
    const [part, place] = name.split(/ ?District of /);
    const initials = `${part.charAt(0)}D`;
    const pairs = [place, state].flatMap((where) =>
      [part, initials].flatMap((which) => [`${which} ${where}`, `${where} ${which}`]),
    );
    return [id, ...[shortName, ...pairs].map(withoutFiller)];
  }),
);

const SUBCHAPTER_V = /\bsub(chapter|ch)?\W*(v|5)\b/i;

function readChapter(text) {
  const numbers =
    text
      .normalize("NFKC")
      .replace(SUBCHAPTER_V, " 11 ")
      .match(/\d+([.,]\d+)?/g) ?? [];
  const [chapter, another] = new Set(numbers.map((number) => Number(number.replace(",", "."))));
  return another === undefined && [7, 11, 13].includes(chapter) ? chapter : undefined;
}

export const chapter11KindIn = (text) => (SUBCHAPTER_V.test(text) ? "subchapter_v" : undefined);

const withoutTime = (text) =>
  text
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i, "")
    .replace(/(T|,? )\d\d?:\d\d.*$/, "")
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, "$1-$2-$3");

const readDate = remembered((text) => parseTypedDate(withoutTime(text)) ?? undefined);

const readYesNo = vocabulary([
  [true, "yes", "y", "1", "x", "joint"],
  [false, "no", "n", "0", "single", "individual"],
]);

const date = {
  read: (text) => (/^tb[ad]$/i.test(text) ? null : readDate(text)),
  hint: "Write a real date, month first, such as 1/7/2027.",
};

/** How other tools spell a case's values. `read` gives undefined for a text that it does not know. */
export const caseSpellings = {
  chapter: { read: readChapter, hint: "Use 7, 11 or 13." },
  district: {
    read: remembered((text) => districtSpelled(withoutFiller(text))),
    hint: "Name one federal district, such as N.D. Ill. or Northern District of Illinois.",
  },
  // "Pending" or "TBD" is no number, and must not make two cases one.
  caseNumber: { read: (text) => (/[1-9]/.test(text) ? text : null) },
  status: {
    read: vocabulary([
      ["draft"],
      ["intake", "consultation"],
      // A case is ready by its documents and workflow, which a list does not bring.
      ["preparing", "ready", "ready to file", "in preparation", "pre-filing"],
      ["filed", "confirmed", "post-filing"],
      ["closed", "discharged", "dismissed", "archived"],
      // These do not tell whether it was filed.
      [null, "open", "active", "pending", "in progress", "new", "lead", "prospect", "retained"],
    ]),
    hint: "Use Draft, Intake, Preparing, Filed or Closed, or leave that column out.",
  },
  debtorKind: {
    read: vocabulary([
      ["individual", "person", "consumer", "joint"],
      ["company", "business", "corporation", "partnership", "llc", "organization", "non-individual"],
    ]),
    hint: "Use Individual or Company.",
  },
  chapter11Kind: {
    read: vocabulary([["ordinary"], ["small_business"], ["subchapter_v", "sub v", "subchapter 5"]]),
    hint: "Use Ordinary, Small business or Subchapter V.",
  },
  joint: { read: readYesNo, hint: "Use Yes or No." },
  isClosed: { read: (text) => readYesNo(text) ?? (readDate(text) && true), hint: "Use Yes, No or a date." },
  // A spreadsheet drops a leading zero.
  zip: { read: (text) => (/^\d{3,4}$/.test(text) ? text.padStart(5, "0") : text) },
  petitionDate: date,
  first341Date: date,
};

/**
 * Dates are read month first. Given all of a file's date texts, this returns the function that says why one of
 * them may have been meant day first, if it may.
 */
export function dayFirstDoubts(texts) {
  const partsOf = (text) => /^(\d\d?)([/. -])(\d\d?)\2\d\d/.exec(text) ?? [];
  const dayFirst = texts.find(
    (text) => partsOf(text)[1] > 12 && partsOf(text)[1] <= 31 && partsOf(text)[3] <= 12,
  );
  const hasMonthFirst = texts.some((text) => partsOf(text)[3] > 12);
  return (text) => {
    const [, first, separator, second] = partsOf(text);
    if (!separator || second > 12 || Number(first) === Number(second)) return undefined;
    const fix = "Write the dates year first, such as 2027-01-07.";
    if (dayFirst) return `This file has dates with the day first, such as ${dayFirst.slice(0, 10)}. ${fix}`;
    return separator === "." && !hasMonthFirst
      ? `Either the day or the month could be first. ${fix}`
      : undefined;
  };
}
