import assert from "node:assert/strict";
import { test } from "node:test";
import { caseKind } from "../cases/caseKind.js";
import { canPutBack, joinTypingRuns } from "./historyEntries.js";

/** The history, newest first, of a note whose text went through these stages. */
const typing = (stages, authors = []) =>
  stages
    .map((to, place) => ({
      id: place,
      kind: "note",
      recordId: "n",
      action: place ? "update" : "create",
      authorName: authors[place] ?? "Avery Reed",
      createdAt: `2027-01-07T09:0${place}:00.000Z`,
      changes: [{ path: ["text"], from: stages[place - 1] ?? null, to }],
    }))
    .reverse();

const told = (entries) =>
  joinTypingRuns(entries).map(({ action, changes: [{ from, to }] }) => [action, from, to]);

test("a note typed in one sitting is one entry", () => {
  assert.deepEqual(told(typing(["Beh", "Behind on teh", "Behind on the mortgage"])), [
    ["create", null, "Behind on the mortgage"],
  ]);
});

test("text that was typed over keeps an entry of its own, even when the new text is longer", () => {
  const [first, second] = [
    "They want to keep the house and one car.",
    "Call the lender about the sale date on Friday morning.",
  ];
  assert.deepEqual(told(typing([first, second, `${second} Done.`])), [
    ["update", first, `${second} Done.`],
    ["create", null, first],
  ]);
});

test("two people's typing is never joined", () => {
  assert.equal(told(typing(["a", "ab"], ["Avery Reed", "Jordan Bell"])).length, 2);
});

test("only a value that is gone, from a place that still exists, can be put back", () => {
  const record = { trustee: "R. Castellano", status: "closed" };
  assert.equal(canPutBack(caseKind, record, { path: ["trustee"], from: "P. Hargrove" }), true);
  assert.equal(canPutBack(caseKind, record, { path: ["trustee"], from: "R. Castellano" }), false);
  assert.equal(canPutBack(caseKind, record, { path: ["trustee"], from: null }), false);
  assert.equal(canPutBack(caseKind, record, { path: ["status"], from: "draft" }), false);
  assert.equal(canPutBack(caseKind, undefined, { path: ["trustee"], from: "P. Hargrove" }), false);

  const rows = { valuesOf: (values) => values };
  assert.equal(canPutBack(rows, { assets: {} }, { path: ["assets", "car", "value"], from: 5 }), false);
  assert.equal(canPutBack(rows, { assets: {} }, { path: ["assets", "car"], from: { value: 5 } }), true);
});
