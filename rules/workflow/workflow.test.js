import assert from "node:assert/strict";
import { test } from "node:test";
import { debtFields } from "../debts/debtFields.js";
import { isAsked } from "../fields/checkFields.js";
import { listChanges } from "../patches.js";
import { saveSentences } from "../records/changeWords.js";
import { differsFromName, splitName } from "./names.js";
import { nextThingToDo, stepGaps } from "./progress.js";
import { readWorkflow } from "./readWorkflow.js";
import { blankSection, sectionId, sectionKind } from "./sectionKind.js";
import { stepNamed, steps } from "./steps.js";
import { collateralOf, debtTotals, expenseTotals, incomeTotals, monthlyBudget } from "./totals.js";

const section = (name, payload) => sectionKind.withPatch(blankSection(sectionId("case", name)), { payload });

const workflowOf = ({ debts = [], ...payloads }, caseFields) =>
  readWorkflow(
    { id: "case", chapter: 13, status: "preparing", joint: false, ...caseFields },
    Object.entries(payloads).map(([name, payload]) => section(name, payload)),
    debts.map((debt, place) => ({ id: String(place), creditorName: "Bank", ...debt })),
  );

const lien = (collateralId, amountCents, monthlyPaymentCents, more) => ({
  secured: true,
  collateralId,
  amountCents,
  monthlyPaymentCents,
  ...more,
});

test("every field has the client's wording or is for staff only", () => {
  const unworded = (fields) =>
    Object.entries(fields).flatMap(([name, field]) =>
      field.ask || field.staffOnly ? unworded(field.fields ?? {}) : [name],
    );
  assert.deepEqual([debtFields, ...steps.map(({ fields }) => fields)].flatMap(unworded), []);
});

test("pay at any frequency becomes monthly", () => {
  const monthly = {
    weekly: 433333,
    biweekly: 216667,
    semimonthly: 200000,
    monthly: 100000,
    quarterly: 33333,
    yearly: 8333,
  };
  for (const [payPeriod, cents] of Object.entries(monthly))
    assert.equal(
      incomeTotals(workflowOf({ income: { jobs: { a: { payPeriod, grossCents: 100000 } } } })).total,
      cents,
    );
});

test("a spouse who shares the home has an income column without filing", () => {
  const income = { spouseOtherIncome: { pensionCents: 90000 } };
  const totalWhen = (maritalStatus) =>
    incomeTotals(workflowOf({ debtor: { maritalStatus }, income })).spouse.total;
  assert.deepEqual([totalWhen("married"), totalWhen("divorced")], [90000, 0]);
});

test("payments on secured debts land on their lines of Schedule J", () => {
  const car = { category: "vehicle" };
  const workflow = workflowOf({
    assets: {
      assets: {
        home: { category: "realEstate", isHome: true },
        cabin: { category: "realEstate" },
        a: car,
        b: car,
      },
    },
    debts: [
      lien("home", 20, 200),
      lien("home", 90, 1500),
      lien("cabin", 30, 600),
      lien("a", 9, 400),
      lien("b", 8, 300),
      lien("b", 1, 50, { isPaymentLeftOut: true }),
      lien("gone", 2, 70),
    ],
    expenses: { foodCents: 800 },
  });
  const used = Object.entries(expenseTotals(workflow).first.lines).filter(([, cents]) => cents);
  assert.deepEqual(Object.fromEntries(used), {
    4: 1500,
    5: 200,
    7: 800,
    "17a": 400,
    "17b": 300,
    "17c": 70,
    "20a": 600,
  });
  assert.deepEqual(monthlyBudget(workflow), { income: 0, expenses: 3870, net: -3870 });
});

test("a second lien is secured only by what the first leaves, and a priority claim may be so in part", () => {
  const workflow = workflowOf({
    assets: { assets: { home: { category: "realEstate", valueCents: 100 } } },
    debts: [lien("home", 30), lien("home", 90), { priority: true, amountCents: 50, priorityCents: 45 }],
  });
  assert.deepEqual(
    workflow.debts.slice(0, 2).map((debt) => collateralOf(debt, workflow).unsecuredCents),
    [20, 0],
  );
  assert.deepEqual(debtTotals(workflow), { total: 170, secured: 120, priority: 45, unsecured: 5 });
});

test("a company is asked for an EIN and nothing about a household", () => {
  const workflow = workflowOf(
    { expenses: { foodCents: 800, payrollCents: 5 } },
    { chapter: 11, debtorKind: "company" },
  );
  const asked = (step) =>
    Object.keys(stepNamed(step).fields).filter((name) =>
      isAsked(stepNamed(step).fields[name], workflow[step], workflow),
    );
  assert.ok(asked("debtor").includes("ein") && !asked("debtor").includes("ssn"));
  assert.deepEqual(asked("income"), ["revenueCents", "otherRevenueCents"]);
  assert.equal(expenseTotals(workflow).total, 5);
});

test("a sworn question stays a gap until someone answers it", () => {
  const gapsWith = (expenses) =>
    stepGaps(
      stepNamed("expenses"),
      workflowOf({ expenses: { foodCents: 0, includesOthers: false, expectsChange: false, ...expenses } }),
    );
  assert.deepEqual(gapsWith({}), ["Has dependents"]);
  assert.deepEqual(gapsWith({ hasDependents: true }), ["At least one dependent"]);
  assert.deepEqual(gapsWith({ hasDependents: false }), []);
});

test("the next thing to do names the step and the missing documents", () => {
  assert.equal(nextThingToDo(workflowOf({}, { missingDocuments: 1 })).words, "finish Debtor, get 1 document");
  assert.equal(nextThingToDo(workflowOf({}, { status: "filed" })), undefined);
});

test("a case's name is split into parts that agree with it", () => {
  const parts = {
    "Walter J. Sutton, Jr.": ["Walter", "J.", "Sutton", "Jr."],
    "Ortega, Maria Elena": ["Maria", "Elena", "Ortega", null],
    "Ana de la Cruz": ["Ana", null, "de la Cruz", null],
    Cher: ["Cher", null, null, null],
  };
  for (const [name, expected] of Object.entries(parts)) {
    assert.deepEqual(Object.values(splitName(name)), expected);
    assert.equal(differsFromName(splitName(name), name), false);
  }
  assert.equal(differsFromName(splitName("Maria Elena Ortega"), "Maria E. Ortega"), false);
  assert.equal(differsFromName(splitName("Maria Ortega"), "Maria Ortiz"), true);
});

test("changes are put into words from a record's id alone", () => {
  const sentences = (name, from, payload) => {
    const before = section(name, from);
    const after = sectionKind.withPatch(before, { payload });
    const changes = listChanges(sectionKind.valuesOf(before), sectionKind.valuesOf(after));
    return saveSentences(sectionKind, {
      action: "update",
      title: sectionKind.titleOf(after, changes),
      changes,
      record: { id: before.id },
    });
  };
  const assets = { a: { category: "vehicle", make: "Honda" } };
  assert.deepEqual(sentences("assets", {}, { assets }), ["Assets: Asset added (Honda)"]);
  assert.deepEqual(sentences("assets", { assets }, { assets: { a: { valueCents: 550 } } }), [
    "Assets, Honda: Value set to $5.50",
  ]);
  assert.deepEqual(
    sentences("debtor", {}, { spouse: { ssn: "987-65-4321", address: { city: "Cicero" } } }).sort(),
    ["Debtor: City (joint debtor, home address) set to Cicero", "Debtor: SSN or ITIN (joint debtor) changed"],
  );
});
