import assert from "node:assert/strict";
import { test } from "node:test";
import { caseTitle } from "./caseTitle.js";

test("a title says a shared last name once, and otherwise both names in full", () => {
  for (const [debtorName, jointDebtorName, title] of [
    ["Dana Whitfield", null, "Dana Whitfield"],
    ["Maria Ortega", "Luis Ortega", "Maria & Luis Ortega"],
    ["Maria de la Cruz", "Luis de la Cruz", "Maria & Luis de la Cruz"],
    ["Ann Lee", "Tom McLee", "Ann Lee & Tom McLee"],
    ["Al Ray Jr.", "Bo Fox Jr.", "Al Ray Jr. & Bo Fox Jr."],
    ["Ortega", "Luis Ortega", "Ortega & Luis Ortega"],
    ["Ortega, Maria A.", "Ortega, Luis A.", "Ortega, Maria A. & Ortega, Luis A."],
  ])
    assert.equal(caseTitle({ debtorName, jointDebtorName }), title);
});
