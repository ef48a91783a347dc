import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatMoney, formatTypedMoney, parseMoney } from "./money.js";

test("F3: typed dollars become exact cents", () => {
  const typed = {
    "$8,204.10": 820410,
    ".35": 35,
    64.5: 6450,
    19.99: 1999,
    " 1,234.50 ": 123450,
    "$1,234.5": 123450,
    "12.": 1200,
    "-$40": -4000,
    "30,000,000": 3_000_000_000,
  };
  for (const [text, cents] of Object.entries(typed)) assert.equal(parseMoney(text), cents, text);
});

test("F3: an amount that would take a guess is not read", () => {
  for (const text of [
    "7.500,00",
    "1.234,50",
    "12,34",
    "1.234",
    "0,500",
    "1,2345",
    "1 200",
    "1e3",
    "5k",
    "$",
    ".",
    "",
  ])
    assert.equal(parseMoney(text), null, text);
});

test("every amount reads back from both ways of writing it", () => {
  const readsBack = (cents) =>
    parseMoney(formatMoney(cents)) === cents && parseMoney(formatTypedMoney(cents)) === cents;
  fc.assert(fc.property(fc.integer({ min: -1e13, max: 1e13 }), readsBack), { seed: 3 });
});
