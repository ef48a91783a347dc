import assert from "node:assert/strict";
import { test } from "node:test";
import { findCases } from "./caseSearch.js";

const cases = [
  { id: "a", chapter: 7, debtorName: "Sean O’Brien", caseNumber: "27-00408" },
  {
    id: "b",
    chapter: 13,
    debtorName: "Maria Ortega",
    jointDebtorName: "Luis Oakes",
    caseNumber: "27-10432-ABC-7",
  },
  { id: "c", chapter: 7, debtorName: "Thúy Nguyễn", caseNumber: "2:27-bk-10432" },
].map((record, index) => ({ ...record, createdAt: `2027-01-0${index + 1}` }));

const found = (query) =>
  findCases(cases, query)
    .map(({ id }) => id)
    .join("");

test("F4: a number is found by a fragment, in another spelling, or beside a name", () => {
  const expected = {
    10432: "bc",
    "27-10432": "bc",
    "1:27-bk-408": "a",
    "27 BK 408": "a",
    2700408: "a",
    abc: "b",
    "ortega 10432": "b",
    "27-10433": "",
  };
  for (const [q, ids] of Object.entries(expected)) assert.equal(found({ q }), ids, q);
});

test("cases come in the order of the word that matched, or newest first with no query", () => {
  assert.equal(found({ q: "o" }), "ba");
  assert.equal(found({ q: "nguyen th" }), "c");
  assert.equal(found({ q: "o", chapter: 7 }), "a");
  assert.equal(found({ q: " " }), "cba");
});
