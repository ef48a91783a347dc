import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { builtInTemplates } from "./builtInTemplates.js";
import { creditorMatrix, matrixParties, matrixRulesFor } from "./creditorMatrix.js";
import { checkTemplate, inOrderOfFit } from "./packetTemplates.js";
import { withLastFourOnly } from "./publicWorkflow.js";
import { checkRequirements } from "./requirements.js";

const address = { street: "1 Main St", city: "Peoria", state: "IL", zip: "61602-1234" };
const inDistrict = (district, debts) => ({ caseRecord: { district }, debts });

test("the matrix is plain ASCII, A to Z, with collectors, attention lines second and no party twice", () => {
  const debts = [
    { creditorName: "Żółć & Nguyễn", address: { ...address, street2: "Attn: Desk #4" } },
    { creditorName: "acme", address, othersToNotify: { a: { name: "O’Brien Recovery", address } } },
    { creditorName: "Acme", address },
  ];
  const place = "1 Main St\nPeoria, IL 61602-1234\n";
  assert.equal(
    creditorMatrix(inDistrict("ilnb", debts)),
    `Acme\n${place}\nO'Brien Recovery\n${place}\nZolc & Nguyen\nAttn: Desk #4\n${place}`,
  );
  assert.equal(
    creditorMatrix(inDistrict("txnb", debts)),
    `Acme\n${place}\n\nO'Brien Recovery\n${place}\n\nZolc and Nguyen\nAttn Desk No. 4\n${place}`,
  );
});

test("an entry keeps within its district's limits, or is reported", () => {
  const text = fc.string({ unit: "grapheme", minLength: 1, maxLength: 120, size: "max" });
  const words = fc.oneof(text, fc.lorem({ maxCount: 12 }));
  const district = fc.constantFrom("ilnb", "neb", "pamb", "txnb");
  const holds = (id, creditorName, street, street2) => {
    const rules = matrixRulesFor(id);
    const [{ lines, fits }] = matrixParties(
      inDistrict(id, [{ creditorName, address: { ...address, street, street2 } }]),
    );
    assert.equal(lines.at(-1), "Peoria, IL 61602-1234");
    assert.ok(
      lines.every(
        (line, place) => /^[ -~]+$/.test(line) && line.length <= (place ? rules.width : rules.nameWidth),
      ),
    );
    assert.ok(!fits || lines.length <= rules.lines);
  };
  fc.assert(fc.property(district, words, words, words, holds), { seed: 6, numRuns: 200 });
});

test("whole numbers lose all but their last four, and other numbers stay", () => {
  assert.equal(
    withLastFourOnly("123-45-6789, 4111-1111-1111-1234, #000123456789, acct99887766"),
    "xxxx6789, xxxx1234, #xxxx6789, acctxxxx7766",
  );
  const harmless = "PO Box 6500123, 19101-7346, (312) 555-0142, 2019-2023, $1,234,567.89";
  assert.equal(withLastFourOnly(harmless), harmless);
});

test("counseling counts for 180 days by the court's calendar, for each debtor", () => {
  const problemWith = (debtor, more) => {
    const caseRecord = { district: "ilnb", debtorName: "Ann", jointDebtorName: "Bo", ...more };
    const facts = { workflow: { caseRecord, debtor }, now: "2027-01-08T03:00:00Z" };
    return checkRequirements({ checks: ["counseling"], requiredDocuments: [] }, facts)[0].problem;
  };
  assert.equal(problemWith({ counselingDate: "2026-07-11" }), undefined);
  assert.match(problemWith({ counselingDate: "2026-07-10" }), /too long ago/);
  assert.match(problemWith({ counselingDate: "2027-01-08" }), /before the filing/);
  assert.match(problemWith({ counseling: "exempt", spouse: {} }, { joint: true }), /date for Bo/);
  assert.equal(
    problemWith({ counselingDate: "2025-01-02" }, { status: "filed", petitionDate: "2025-02-03" }),
    undefined,
  );
});

test("the best template names the trustee, then the district, then the chapter", () => {
  const own = [
    { id: "thirteen", chapter: 13 },
    { id: "local", chapter: 13, district: "ilnb" },
    { id: "trustee", trustee: "R. Castellano" },
  ];
  const bestFor = (more) =>
    inOrderOfFit([...own, ...builtInTemplates], {
      chapter: 13,
      debtorKind: "individual",
      district: "ilnb",
      ...more,
    })[0].id;
  assert.equal(bestFor({ trustee: "Castellano, Rosa" }), "trustee");
  assert.equal(bestFor({ trustee: "M. Castellano" }), "local");
  assert.equal(bestFor({ trustee: "C. Castellano" }), "local");
  assert.equal(bestFor({ district: "wieb" }), "thirteen");
  assert.equal(bestFor({ district: "insb" }), "insb-chapter-13");
  assert.equal(bestFor({ chapter: 7 }), "chapter-7");
  assert.equal(bestFor({ chapter: 7, debtorKind: "company" }), "company-chapter-7");
});

test("every built-in template can be copied as it is", () => {
  for (const template of builtInTemplates)
    assert.deepEqual(checkTemplate(template, []).parts, template.parts);
});
