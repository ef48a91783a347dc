import { inQuotes, saysNothing, spellingKey } from "../csv/cells.js";
import { matchColumns, readTable, textsBy } from "../csv/readTable.js";
import { validValues } from "../fields/checkFields.js";
import { mapValues, withoutNulls } from "../fields/fieldTree.js";
import { isMap } from "../patches.js";
import { invalid } from "../problems.js";
import { CASE_TITLE_NAMES, caseColumns } from "./caseColumns.js";
import { caseDefaultFields } from "./caseDefaults.js";
import { dayFirstDoubts } from "./caseSpellings.js";
import { identityOf, incomingCase } from "./incomingCase.js";

const DATES = ["petitionDate", "first341Date"];
const PREVIEWED = 5;
const NO_NAME = "No column holds the debtor's name. Say which one does, or head it “Debtor name”.";

const usualNames = mapValues(caseColumns, ({ names }) => names);

function chosenColumns(text) {
  const refusal = invalid({
    mapping: 'The mapping must be JSON from fields to column names, such as {"debtorName":"Client"}.',
  });
  let chosen;
  try {
    chosen = JSON.parse(text || "{}");
  } catch {
    throw refusal;
  }
  const isSound = ([field, column]) =>
    Object.hasOwn(caseColumns, field) && (column === null || typeof column === "string");
  if (!isMap(chosen) || !Object.entries(chosen).every(isSound)) throw refusal;
  return chosen;
}

/** An import's settings, from the text fields of its form. */
export function importSettings({ mapping, dryRun = "false", defaultChapter, defaultDistrict }) {
  if (!/^(true|false|1|0)$/i.test(dryRun)) throw invalid({ dryRun: "dryRun must be true or false." });
  return {
    dryRun: /true|1/i.test(dryRun),
    chosen: chosenColumns(mapping),
    defaults: validValues(caseDefaultFields, {
      defaultChapter: defaultChapter ? Number(defaultChapter) : null,
      defaultDistrict: defaultDistrict || null,
    }),
  };
}

const namesDebtor = ({ debtorName, lastName, companyName }) => Boolean(debtorName || lastName || companyName);

function columnNamed(columns, name) {
  const column = columns.includes(name)
    ? name
    : columns.find((each) => spellingKey(each) === spellingKey(name));
  if (!column) throw invalid({ mapping: `This file has no column ${inQuotes(name)}.` });
  return column;
}

function mappingFor(columns, chosen) {
  const picked = mapValues(chosen, (name) => (name ? columnNamed(columns, name) : null));
  const free = columns.filter((column) => !Object.values(picked).includes(column));
  const matching = (names) => ({ ...matchColumns(free, { ...usualNames, ...names }), ...picked });
  const usual = matching(picked.lastName && { debtorName: [] });
  return usual.debtorName || usual.lastName ? usual : matching({ debtorName: CASE_TITLE_NAMES });
}

/**
 * Reads a CSV list of cases. Gives its `columns`, the `mapping` used, how many rows are `lacking` a chapter or
 * district, the `problems` of the file as a whole, and the `rows` for checkCaseRows.
 */
export function readCaseRows(bytes, { chosen, dryRun }) {
  const names = [
    ...Object.values(usualNames).flat(),
    ...CASE_TITLE_NAMES,
    ...Object.values(chosen).filter(Boolean),
  ];
  const { headerRow, columns, rows } = readTable(bytes, names);
  const mapping = mappingFor(columns, chosen);
  const read = { columns, mapping, lacking: { chapter: 0, district: 0 }, problems: [], rows: [] };
  if (!namesDebtor(mapping)) {
    if (!dryRun) throw invalid({ mapping: NO_NAME });
    return { ...read, problems: [{ row: headerRow, message: NO_NAME }] };
  }

  const textsIn = textsBy(withoutNulls(mapping), columns);
  const datePlaces = DATES.map((name) => columns.indexOf(mapping[name]));
  const doubtAbout = dayFirstDoubts(
    rows.flatMap(({ cells }) => datePlaces.map((place) => cells[place] ?? "")),
  );
  for (const { row, cells, fault } of rows) {
    const texts = textsIn(cells);
    const doubted = DATES.find((name) => doubtAbout(texts[name]));
    const obstacle =
      fault ??
      (doubted && `${caseColumns[doubted].label} ${inQuotes(texts[doubted])}: ${doubtAbout(texts[doubted])}`);
    for (const name of Object.keys(read.lacking))
      if (!fault && saysNothing(texts[name] ?? "")) read.lacking[name]++;
    read.rows.push({ row, texts, obstacle });
  }
  return read;
}

/** Sorts rows into `problems`, and sound `cases` as `{ row, key, values, contact }`. */
export function checkCaseRows(rows, { defaults }) {
  const [problems, cases] = [[], []];
  for (const { row, texts, obstacle } of rows) {
    const { values, contact, faults } = obstacle ? { faults: [obstacle] } : incomingCase(texts, defaults);
    if (faults.length) problems.push({ row, message: faults.join(" ") });
    else {
      const { byNumber, byNameAndChapter } = identityOf(values);
      cases.push({ row, key: byNumber ?? byNameAndChapter, values, contact });
    }
  }
  return { problems, cases };
}

/** Both of the above at once, for a file that is small enough to wait for. */
export function readCaseFile(bytes, settings) {
  const { rows, ...read } = readCaseRows(bytes, settings);
  const { problems, cases } = checkCaseRows(rows, settings);
  return { ...read, problems: [...read.problems, ...problems], cases };
}

/** Keeps the tally of an import. `sift` gives those of some cases that are neither `known` by key nor repeats. */
export function importTally(known) {
  const tally = { created: 0, skipped: 0, preview: [] };
  const seen = new Set();
  function sift(cases) {
    const fresh = cases.filter(({ key }) => !known.has(key) && !seen.has(key) && seen.add(key));
    tally.created += fresh.length;
    tally.skipped += cases.length - fresh.length;
    for (const { row, values } of fresh.slice(0, PREVIEWED - tally.preview.length))
      tally.preview.push({ row, ...values });
    return fresh;
  }
  return { tally, sift };
}
