import { searchWords } from "../search.js";
import { cleanLine } from "../text.js";

// A spreadsheet runs a cell that starts like this. An apostrophe in front keeps it text, and reading takes one off.
const FORMULA = /^'*[=+\-@＝＋－＠]/;

export const CSV = "text/csv";

/** Without it, Excel takes a file for Windows-1252. */
export const BYTE_ORDER_MARK = "\uFEFF";

const quoted = (text) => `"${FORMULA.test(text) ? "'" : ""}${text.replaceAll('"', '""')}"`;

export const csvLine = (values) => `${values.map((value) => quoted(String(value ?? ""))).join(",")}\r\n`;

export function cellText(cell) {
  const text = cleanLine(cell).replace(/^="(.*)"$/, "$1");
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

export const saysNothing = (text) => text === "NULL" || /^(|[-–—]+|#?n\/a|none)$/i.test(text);

/** Equal for spellings that differ only in case, accents, spaces and punctuation. */
export const spellingKey = (text) => searchWords(text.slice(0, 200).replace(/(\w) ?#/, "$1 number")).join("");

/** From `[value, ...spellings]` rows, the function that finds the value that a text spells. */
export function vocabulary(entries) {
  const values = new Map(
    entries.flatMap((entry) => entry.map((text) => [spellingKey(String(text)), entry[0]])),
  );
  return (text) => values.get(spellingKey(text));
}

export const inQuotes = (text) => `“${text.length > 60 ? `${text.slice(0, 60)}…` : text}”`;
