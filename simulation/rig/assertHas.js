import assert from "node:assert/strict";

/** Compares only the expected properties. */
export const assertHas = (actual, expected) =>
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((name) => [name, actual?.[name]])), expected);
