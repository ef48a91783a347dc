import assert from "node:assert/strict";
import { test } from "node:test";
import { applyPatch, listChanges, patchBetween, sameValue } from "./patches.js";
import { forAnyValues } from "./test/anyValues.js";

test("a patch sets, clears and merges, and replaces a list whole", () => {
  const target = { name: "Dana", phone: "555", address: { city: "Joliet", zip: "60431" }, tags: [1, 2] };
  assert.deepEqual(
    applyPatch(target, { phone: null, address: { zip: "60435" }, tags: [3], name: undefined }),
    {
      name: "Dana",
      address: { city: "Joliet", zip: "60435" },
      tags: [3],
    },
  );
});

test("missing, null and an empty group are the same, but false, zero and empty text are values", () => {
  assert.ok(sameValue({ a: null, b: { c: null } }, {}));
  for (const value of [false, 0, ""]) assert.deepEqual(patchBetween({}, { a: value }), { a: value });
});

test("a row that is added or removed is one change, and an edited one a change for each field", () => {
  assert.deepEqual(
    listChanges({ rows: { a: { x: 1, y: 1 }, b: { x: 2 } } }, { rows: { a: { x: 5, y: 1 }, c: { x: 3 } } }),
    [
      { path: ["rows", "a", "x"], from: 1, to: 5 },
      { path: ["rows", "b"], from: { x: 2 }, to: null },
      { path: ["rows", "c"], from: null, to: { x: 3 } },
    ],
  );
});

test("keys that every object inherits are data like any other", () => {
  for (const key of ["__proto__", "constructor"]) {
    const [from, to] = [1, 2].map((value) => JSON.parse(`{"${key}":{"leak":${value}}}`));
    assert.equal(JSON.stringify(patchBetween(from, to)), JSON.stringify(to));
    assert.equal(JSON.stringify(patchBetween(from, {})), `{"${key}":null}`);
    assert.deepEqual([{}.leak, Object.leak], [undefined, undefined]);
  }
});

test("the patch between any two values turns the one into the other, and changes neither", () =>
  forAnyValues((from, to) => {
    const before = JSON.stringify([from, to]);
    assert.ok(sameValue(applyPatch(from, patchBetween(from, to)), to));
    assert.equal(JSON.stringify([from, to]), before);
  }));

test("any patch applied twice does no more than once", () =>
  forAnyValues((target, patch) => {
    const once = applyPatch(target, patch);
    assert.deepEqual(applyPatch(once, patch), once);
  }));
