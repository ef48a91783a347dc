import { formatCount } from "./text.js";

const TYPED_DOLLARS =
  /^(?<sign>-\s*\$?|\$\s*-?)?\s*(?<dollars>[1-9]\d{0,2}(,\d{3})+|\d*)(\.(?<cents>\d{0,2}))?$/;

/** The whole cents that a person typed as dollars, or null when that would take a guess. */
export function parseMoney(text) {
  const { sign = "", dollars, cents = "" } = TYPED_DOLLARS.exec(text.trim())?.groups ?? {};
  if (!dollars && !cents) return null;
  const amount = Number(dollars.replaceAll(",", "") + cents.padEnd(2, "0"));
  return sign.includes("-") ? 0 - amount : amount;
}

function written(cents, symbol) {
  const size = Math.abs(cents);
  const fraction = String(size % 100).padStart(2, "0");
  return `${cents < 0 ? "-" : ""}${symbol}${formatCount(Math.floor(size / 100))}.${fraction}`;
}

/** "1,234.50" */
export const formatTypedMoney = (cents) => written(cents, "");

/** "$1,234.50", or "$1,234" when there are no cents. */
export const formatMoney = (cents) => written(cents, "$").replace(/\.00$/, "");

/** An amount that was left empty counts as nothing. */
export const sumOf = (items, centsOf = (cents) => cents) =>
  items.reduce((sum, item) => sum + (centsOf(item) ?? 0), 0);
