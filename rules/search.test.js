import assert from "node:assert/strict";
import { test } from "node:test";
import { districts } from "./districts.js";
import { filterByWords, searchWords } from "./search.js";

test("words lose their case, accents and punctuation; a hyphen separates them and an apostrophe does not", () => {
  for (const [text, words] of Object.entries({
    "Thúy NGUYỄN": "thuy nguyen",
    "O’Brien-D'Arcy": "obrien darcy",
    "Łukasz Đặng Søren Weiß": "lukasz dang soren weiss",
    "A&B Hauling, L.L.C.": "a b hauling llc",
    "%_\\": "",
  }))
    assert.equal(searchWords(text).join(" "), words);
});

test("each word of a query must start a word, in any order", () => {
  const found = (query) => filterByWords(districts, query, ({ name }) => name).map(({ id }) => id);
  assert.deepEqual(found("ill north"), ["ilnb"]);
  assert.deepEqual(found("linois"), []);
  assert.equal(new Set(found(" ")).size, 94);
});
