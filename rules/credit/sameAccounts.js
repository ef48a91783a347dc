import { DAY } from "../dates.js";

const TWO_MONTHS = 62 * DAY;
const SHORTEST_NUMBER = 5;

/** Without separators, and without the X's that a bureau prints for the digits it hides. */
const bareNumber = (number) =>
  number
    .toUpperCase()
    .replace(/[^A-Z\d]/g, "")
    .replace(/^X+|X+$/g, "");

function haveOneNumber(a, b) {
  const [short, long] = a.length < b.length ? [a, b] : [b, a];
  return short.length >= SHORTEST_NUMBER && (long.startsWith(short) || long.endsWith(short));
}

const mayBeOneAccount = (a, b) =>
  Math.abs(a.opened - b.opened) <= TWO_MONTHS &&
  a.line.bureau !== b.line.bureau &&
  a.line.loanType === b.line.loanType &&
  haveOneNumber(a.number, b.number);

const likeness = ([a, b]) =>
  2 * Number(a.number === b.number) + Number(a.line.balanceCents === b.line.balanceCents);

/**
 * A report's lines in groups that are each one account, told by different bureaus. Names are no guide. Two lines
 * from one bureau stay two accounts, even when another bureau's shortened number fits both.
 */
export function groupSameAccounts(lines) {
  const entries = lines.map((line) => ({
    line,
    number: bareNumber(line.accountNumber),
    opened: Date.parse(line.openedOn),
  }));
  const pairs = entries.flatMap((a, place) =>
    entries.filter((b, other) => other > place && mayBeOneAccount(a, b)).map((b) => [a, b]),
  );
  const groupOf = new Map(lines.map((line) => [line, [line]]));
  for (const [a, b] of pairs.sort((one, other) => likeness(other) - likeness(one))) {
    const joined = [...groupOf.get(a.line), ...groupOf.get(b.line)];
    if (new Set(joined.map(({ bureau }) => bureau)).size === joined.length)
      for (const line of joined) groupOf.set(line, joined);
  }
  return [...new Set(groupOf.values())];
}
