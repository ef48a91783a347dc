import assert from "node:assert/strict";
import { test } from "node:test";
import { realCaseNumbers } from "../../server/test/realCaseNumbers.js";
import { caseNumberKey, caseNumberWarning } from "./caseNumbers.js";

test("every real spelling gives its year and serial, and no warning", () => {
  assert.equal(realCaseNumbers.length, 85);
  for (const { written, year, serial } of realCaseNumbers)
    assert.deepEqual([caseNumberKey(written), caseNumberWarning(written)], [`${year}-${serial}`, undefined]);
});

test("a number may be typed with a short serial, spaces or a word processor's dash", () => {
  for (const typed of ["27-408", " 27 00408 ", "27–00408", "2:27bk408"])
    assert.equal(caseNumberKey(typed), "27-00408", typed);
});

test("an odd number, or a lawsuit's, gets a warning", () => {
  for (const typed of ["10432", "27-104321", "pending"])
    assert.match(caseNumberWarning(typed), /usually look like/);
  assert.match(caseNumberWarning("2:27-ap-01001"), /lawsuit/);
});
