import assert from "node:assert/strict";
import { test } from "node:test";
import { checkFields } from "./checkFields.js";

const checked = (kind, given) => checkFields({ it: { kind, label: "It" } }, { it: given });

test("codes are stored in one spelling however they are typed", () => {
  const spellings = [
    ["ssn", "987-65-4321", ["987654321", " 987 65 4321 ", "987–65–4321"]],
    ["ein", "12-3456789", ["123456789", "12-3456789"]],
    ["zip", "06103", ["06103"]],
    ["zip", "19101-7346", ["191017346", "19101 7346"]],
    ["state", "IL", ["il", "Illinois"]],
    ["state", "DC", ["D.C.", "District of Columbia"]],
    ["lastFour", "0042", ["0042", "XXXX-0042", "****0042"]],
    ["phone", "+1 312.555.0142 ext. 9", ["+1 312.555.0142 ext. 9"]],
  ];
  for (const [kind, stored, typed] of spellings)
    for (const text of typed) assert.deepEqual(checked(kind, text), { values: { it: stored }, errors: {} });
});

test("a wrong value is refused on its own field", () => {
  const wrong = {
    ssn: ["98765432", 987654321],
    zip: ["6103"],
    state: ["XX"],
    phone: ["call me"],
    lastFour: ["4111111111111111"],
    money: [-1, 1.5, "12", 1e13],
    yesNo: ["no"],
  };
  for (const [kind, values] of Object.entries(wrong))
    for (const value of values) assert.ok(checked(kind, value).errors.it, `${kind} ${value}`);
});

test("rows are checked one by one, and must be a map with plain ids", () => {
  const fields = {
    cars: { kind: "rows", label: "Cars", max: 2, fields: { year: { kind: "wholeNumber", max: 2099 } } },
  };
  const wrongIn = (cars) => Object.keys(checkFields(fields, { cars }).errors);
  assert.deepEqual(wrongIn({ a: { year: 2021 }, b: { year: "new" } }), ["cars.b.year"]);
  for (const cars of [
    [{ year: 2021 }],
    { a: 1 },
    { "a.b": {} },
    { constructor: {} },
    { a: {}, b: {}, c: {} },
  ])
    assert.deepEqual(wrongIn(cars), ["cars"]);
});
