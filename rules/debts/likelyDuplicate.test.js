import assert from "node:assert/strict";
import { test } from "node:test";
import { likelyDuplicateOf } from "./likelyDuplicate.js";

const owed = (creditorName, dollars, accountLast4) => ({
  creditorName,
  amountCents: dollars * 100,
  accountLast4,
});
const card = owed("JPMorgan Chase Bank, N.A.", 4212, "1234");
const mortgage = owed("Chase", 180_000);
const clinic = owed("Northgate Clinic", 900);
const debts = [mortgage, card, clinic];

test("a debt is matched by its creditor, account and amount, however the name is spelled", () => {
  assert.equal(likelyDuplicateOf(owed("CHASE CARD", 4000), debts), card);
  assert.equal(likelyDuplicateOf(owed("Chase", 50, "1234"), debts), card);
  assert.equal(likelyDuplicateOf(owed("Midway Recovery", 4300, "1234"), debts), card);
  assert.equal(likelyDuplicateOf(owed("chase bank", 175_000), debts), mortgage);
  assert.equal(likelyDuplicateOf(owed("North Gate", 1000), debts), clinic);
});

test("another account, amount or creditor is another debt", () => {
  const others = [
    owed("Chase", 4212, "9999"),
    owed("Chase", 500),
    owed("Summit Bank", 4212),
    owed("Summit", 70, "1234"),
  ];
  for (const other of others) assert.equal(likelyDuplicateOf(other, debts), undefined);
});
