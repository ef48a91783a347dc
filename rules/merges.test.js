import assert from "node:assert/strict";
import { test } from "node:test";
import { combineEdits, compareEdit, keepBothTexts } from "./merges.js";
import { applyPatch, patchBetween, patchOf, sameValue, valueAt } from "./patches.js";
import { forAnyValues } from "./test/anyValues.js";

const edit = (base, values) => ({ base, patch: patchBetween(base, values) });
const GROUPS = [["address"], ["rows", "one"], ["rows", "two"]];
const FIELDS = [
  ["name"],
  ["phone"],
  ...GROUPS.flatMap((group) => [
    [...group, "x"],
    [...group, "y"],
  ]),
];

test("changes are sorted into clashes, mine and theirs, and what both changed alike is in none", () => {
  const base = { trustee: "First", district: "ilnb", chapter: 7 };
  const mine = { base, patch: { trustee: "Mine", district: "nysb", chapter: 13 } };
  assert.deepEqual(compareEdit(mine, { ...base, trustee: null, chapter: 13, caseNumber: "27-00408" }), {
    clashes: [{ path: ["trustee"], from: "First", to: "Mine", theirs: null }],
    onlyMine: [{ path: ["district"], from: "ilnb", to: "nysb", theirs: "ilnb" }],
    onlyTheirs: [{ path: ["caseNumber"], from: null, to: "27-00408" }],
  });
});

test("two people's first rows do not clash", () => {
  const { clashes, onlyMine } = compareEdit(edit({}, { rows: { one: { x: 1 } } }), {
    rows: { two: { x: 2 } },
  });
  assert.deepEqual([clashes, patchOf(onlyMine)], [[], { rows: { one: { x: 1 } } }]);
});

test("where they removed a row that I changed, the choice is my whole row or none", () => {
  const mine = { base: { rows: { one: { x: 1, y: 2 } } }, patch: { rows: { one: { x: 5 } } } };
  assert.deepEqual(compareEdit(mine, { rows: {} }).clashes, [
    { path: ["rows", "one"], from: { x: 1, y: 2 }, to: { x: 5, y: 2 }, theirs: null },
  ]);
});

test("a field's base in a combined edit is what its author saw when first changing it", () => {
  const earlier = { base: { trustee: "First", chapter: 7 }, patch: { trustee: "Second" } };
  const later = { base: { trustee: "Second", chapter: 11 }, patch: { trustee: "Third", chapter: 13 } };
  assert.deepEqual(combineEdits(earlier, later), {
    base: { trustee: "First", chapter: 11 },
    patch: { trustee: "Third", chapter: 13 },
  });
});

test("Keep both puts theirs first and repeats nothing", () => {
  for (const [from, to, theirs, both] of [
    ["Start.", "Start. Mine.", "Start. Theirs.", "Start. Theirs.\n\nMine."],
    ["Start.", "Mine.", "Theirs.", "Theirs.\n\nMine."],
    ["Start.", "Start. More. Mine.", "Start. More.", "Start. More. Mine."],
    [null, "Some", "Some more", "Some more"],
    ["Start.", "", "Theirs.", "Theirs."],
    ["Start.", "Mine.", null, "Mine."],
  ])
    assert.equal(keepBothTexts({ from, to, theirs }), both);
});

test("any two edits in a row have the same effect when combined", () =>
  forAnyValues((first, second, third) => {
    const { base, patch } = combineEdits(edit(first, second), edit(second, third));
    assert.ok(sameValue(base, first));
    assert.ok(sameValue(applyPatch(first, patch), third));
  }));

test("any two edits from forms opened together have the same effect when combined", () =>
  forAnyValues((opened, one, other) => {
    const [earlier, later] = [edit(opened, one), edit(opened, other)];
    const inTurn = applyPatch(applyPatch(opened, earlier.patch), later.patch);
    assert.ok(sameValue(applyPatch(opened, combineEdits(earlier, later).patch), inTurn));
  }));

test("with every clash given to them, no field that they changed is touched", () =>
  forAnyValues((base, mine, theirs) => {
    const result = applyPatch(theirs, patchOf(compareEdit(edit(base, mine), theirs).onlyMine));
    for (const path of FIELDS.filter((field) => !sameValue(valueAt(base, field), valueAt(theirs, field))))
      assert.deepEqual(valueAt(result, path), valueAt(theirs, path));
  }));

test("with every clash given to me, every field that I changed is mine", () =>
  forAnyValues((base, mine, theirs) => {
    const { clashes, onlyMine } = compareEdit(edit(base, mine), theirs);
    const result = applyPatch(theirs, patchOf([...onlyMine, ...clashes]));
    for (const path of FIELDS.filter((field) => !sameValue(valueAt(base, field), valueAt(mine, field))))
      assert.deepEqual(valueAt(result, path), valueAt(mine, path));
  }));
