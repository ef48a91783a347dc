/* global TextDecoder */
// This build needs no Node, so the in-memory api can read files too.
import { CsvError, parse } from "csv-parse/browser/esm/sync";
import { fileRefusal } from "../files/fileTypes.js";
import { limits } from "../limits.js";
import { tooLarge } from "../problems.js";
import { formatCount } from "../text.js";
import { cellText, spellingKey } from "./cells.js";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_WITHIN = 30;
const NOT_UTF8 = "This file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” and try again.";
const TOO_WIDE = "It has more cells than the header. Put quotes around a value that holds the separator.";
const A_FOOTER = "This looks like a total or a note under the table.";

const tooManyRows = () =>
  tooLarge(`A file can have at most ${formatCount(limits.csv.rows)} rows. Split it, and upload each part.`);

function textOf(bytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw fileRefusal("not_utf8", NOT_UTF8);
  }
}

/** The rows that hold something, numbered as a spreadsheet shows them, up to a `brokenRow` if there is one. */
function split(text, delimiter, to) {
  const rows = [];
  let [count, row] = [0, 0];
  function keep(record, { empty_lines: emptyLines }) {
    row = ++count + emptyLines;
    const cells = record.slice(0, record.findLastIndex(Boolean) + 1);
    if (cells.length > limits.csv.columns)
      throw tooLarge(`A file can have at most ${limits.csv.columns} columns.`);
    if (cells.some(cellText)) rows.push({ row, cells: cells.map(cellText) });
    if (rows.length > limits.csv.rows + HEADER_WITHIN) throw tooManyRows();
  }
  const leniency = { relax_column_count: true, relax_quotes: true, skip_empty_lines: true, trim: true };
  try {
    parse(text, { ...leniency, delimiter, record_delimiter: ["\r\n", "\n", "\r"], to, on_record: keep });
    return { rows };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { rows, brokenRow: row + 1 };
  }
}

/** The separator and row that give the most known column names or, failing that, the most cells. */
function findHeader(text, names) {
  const known = new Set(names.map(spellingKey));
  const candidates = DELIMITERS.flatMap((delimiter) =>
    split(text.slice(0, 100_000), delimiter, HEADER_WITHIN).rows.map(({ row, cells }) => {
      const filled = cells.filter(Boolean).length;
      const named = cells.filter((cell) => known.has(spellingKey(cell))).length;
      // One known word among others may as well be data.
      return { delimiter, row, cells, filled, named: named >= Math.min(2, filled) ? named : 0 };
    }),
  );
  return candidates.sort((a, b) => b.named - a.named || b.filled - a.filled || a.row - b.row)[0];
}

const distinctNames = (cells) =>
  cells.map((name, place) => {
    if (!name) return `Column ${place + 1}`;
    return cells.indexOf(name) === place ? name : `${name} (column ${place + 1})`;
  });

function faultIn({ row, cells }, place, rows, width) {
  if (cells.length > width) return TOO_WIDE;
  const isTotal = /^ *(grand |sub)?totals?\b[ :\d,.$-]*$/i.test(cells.join(" "));
  const standsApart = place === rows.length - 1 && rows[place - 1]?.row < row - 1;
  return isTotal || (standsApart && cells.length === 1 && width > 2) ? A_FOOTER : undefined;
}

/**
 * A CSV file as people save it: `{ headerRow, columns, rows }`. `names` are column names that it may have. Each
 * row is `{ row, cells, fault }`, with a `fault` when its cells cannot be trusted.
 */
export function readTable(bytes, names) {
  const text = textOf(bytes);
  if (text.includes("\0")) throw fileRefusal("not_utf8", NOT_UTF8);
  const header = findHeader(text, names);
  const { rows: all, brokenRow } = split(text, header?.delimiter);
  if (brokenRow)
    throw fileRefusal("broken_csv", `Row ${brokenRow} has a quotation mark that is not closed properly.`);

  const heading = header?.cells.join();
  const rows = all.filter(({ row, cells }) => row > header?.row && cells.join() !== heading);
  if (!rows.length) throw fileRefusal("no_rows", "This file has no rows under a row of column names.");
  if (rows.length > limits.csv.rows) throw tooManyRows();
  return {
    headerRow: header.row,
    columns: distinctNames(header.cells),
    rows: rows.map((row, place) => ({ ...row, fault: faultIn(row, place, rows, header.cells.length) })),
  };
}

/** For each key of `usualNames`, the column that goes by the earliest of its names, or null. None is used twice. */
export function matchColumns(columns, usualNames) {
  const free = new Map([...columns].reverse().map((column) => [spellingKey(column), column]));
  const mapping = {};
  for (const [field, names] of Object.entries(usualNames)) {
    const key = names.map(spellingKey).find((name) => free.has(name));
    mapping[field] = free.get(key) ?? null;
    free.delete(key);
  }
  return mapping;
}

/** Gives the function that turns a row's cells into its texts by field. */
export function textsBy(mapping, columns) {
  const places = Object.entries(mapping).map(([field, column]) => [field, columns.indexOf(column)]);
  return (cells) => Object.fromEntries(places.map(([field, place]) => [field, cells[place] ?? ""]));
}
