import { isWholeAddress } from "../forms/printedText.js";
import { searchWords } from "../search.js";
import { compareText } from "../text.js";
import { withLastFourOnly } from "./publicWorkflow.js";

const USUAL = { lines: 5, width: 40, nameWidth: 40, blankLines: 1, allowsSymbols: true };

// From each court's own page on its creditor list.
const BY_DISTRICT = {
  neb: { lines: 4 },
  pamb: { lines: 6, nameWidth: 50 },
  txnb: { blankLines: 2, allowsSymbols: false },
};

export const matrixRulesFor = (district) => ({ ...USUAL, ...BY_DISTRICT[district] });

const SYMBOL_WORDS = { "#": " No. ", "&": " and ", "%": " c/o ", "@": " at " };
const ATTENTION = /^(attn|attention|c\/o)\b/i;

function plainLetter(letter) {
  const plain = searchWords(letter).join("");
  if (/[^a-z\d]/.test(plain)) return "?";
  return letter === letter.toLowerCase() ? plain : plain.toUpperCase();
}

/** Text as the courts' systems take it. A letter with no Latin spelling becomes "?". */
export const toAscii = (text) =>
  text
    .replace(/[’‘ʼʻ´]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\p{Pd}/gu, "-")
    .replace(/[^ -~]/gu, plainLetter);

const withoutSymbols = (text) =>
  text.replace(/[#&%@]/g, (symbol) => SYMBOL_WORDS[symbol]).replace(/[^a-z\d ,.'/?-]/gi, " ");

const wrapped = (text, width) =>
  text.match(new RegExp(`\\S.{0,${width - 1}}(?= |$)|\\S{${width}}`, "g")) ?? [];

/** One party's `lines`. A long name gives way to the address, which is never cut: then it does not `fit`. */
function matrixEntry({ name, address }, rules) {
  const plain = (text) => {
    const ascii = toAscii(withLastFourOnly(text ?? ""));
    return (rules.allowsSymbols ? ascii : withoutSymbols(ascii)).replace(/ +/g, " ").trim();
  };
  const { street, street2, city, state, zip, country } = address ?? {};
  const streets = ATTENTION.test(street2 ?? "") ? [street2, street] : [street, street2];
  const town = [city && state ? `${city},` : city, state, zip].filter(Boolean).join(" ");
  const below = [...streets, town, country].flatMap((line) => wrapped(plain(line), rules.width));
  const plainName = plain(name) || "?";
  const nameLines = plainName.length <= rules.nameWidth ? [plainName] : wrapped(plainName, rules.width);
  const lines = [...nameLines.slice(0, Math.max(rules.lines - below.length, 1)), ...below];
  return {
    lines,
    isComplete: isWholeAddress(address ?? {}),
    fits: lines.length <= rules.lines && lines.every((line) => /^[^?]+$/.test(line)),
  };
}

/** Each creditor and each other party to notify, as `{ debtId, name, lines, isComplete, fits }`. */
export function matrixParties({ caseRecord, debts }) {
  const rules = matrixRulesFor(caseRecord.district);
  return debts.flatMap(({ id, creditorName, address, othersToNotify }) =>
    [{ name: creditorName, address }, ...Object.values(othersToNotify ?? {})]
      .filter(({ name }) => name)
      .map((party) => ({ debtId: id, name: party.name, ...matrixEntry(party, rules) })),
  );
}

/** The court's mailing list, A to Z, as each entry's lines. A party with several debts is on it once. */
export function matrixEntries(workflow) {
  const keyOf = (lines) => lines.map((line) => searchWords(line).join(" ")).join("\n");
  const entries = new Map(matrixParties(workflow).map(({ lines }) => [keyOf(lines), lines]));
  return [...entries].sort(([a], [b]) => compareText(a, b)).map(([, lines]) => lines);
}

/** The text of Creditor.txt, by the rules of the case's district. */
export function creditorMatrix(workflow) {
  const gap = "\n".repeat(matrixRulesFor(workflow.caseRecord.district).blankLines);
  return matrixEntries(workflow)
    .map((lines) => `${lines.join("\n")}\n`)
    .join(gap);
}
