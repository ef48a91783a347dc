import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { createMemoryApi } from "../../dev/memoryApi/createMemoryApi.js";
import { sampleHousehold } from "../../dev/sampleFirm/sampleHousehold.js";
import { compacted, mapLeaves } from "../../rules/fields/fieldTree.js";
import { conflictInWords } from "../../rules/intake/answerWords.js";
import { listChanges } from "../../rules/patches.js";
import { stepNamed } from "../../rules/workflow/steps.js";
import { atOnce, refused } from "../test/answers.js";
import { aCaseWithClient } from "../test/intakeSteps.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);
const { staff } = await server.newFirm();

const sides = (conflicts) =>
  conflicts.map(({ field, staffValue, debtorValue }) => [field, staffValue, debtorValue]);
const owed = (creditorName, dollars, more) => ({ creditorName, amountCents: dollars * 100, ...more });
const debtsIn = ({ debts }) =>
  debts
    .map(({ creditorName, amountCents, source }) => `${creditorName} ${amountCents / 100} ${source}`)
    .sort();
const home = { street: "418 North Alder Street", city: "Chicago", state: "IL", zip: "60629" };
const civic = { category: "vehicle", make: "Honda", model: "Civic" };

test("check 11: the import keeps the phone that staff edited, lists the conflict and fills the rest", async () => {
  const { edit, importing, payloadOf, dashboard, settle } = await aCaseWithClient(staff);
  await edit("debtor", { phone: "312-555-0100" });
  const conflicts = await importing({ debtor: { phone: "312-555-0199", email: "dana@example.com" } });
  assert.deepEqual(conflicts, [
    { section: "debtor", field: "phone", staffValue: "312-555-0100", debtorValue: "312-555-0199" },
  ]);
  assert.deepEqual(await payloadOf("debtor"), { phone: "312-555-0100", email: "dana@example.com" });
  const { intake } = await dashboard();
  assert.deepEqual([intake.status, intake.conflicts], ["imported", conflicts]);

  await refused(settle(conflicts[0], "debtor", 1), 409);
  assert.deepEqual((await settle(conflicts[0], "debtor", 2)).body.conflicts, []);
  assert.equal((await payloadOf("debtor")).phone, "312-555-0199");
  await refused(settle(conflicts[0], "staff"), 422, "already_settled");
});

test("check 11: the in-memory api holds a submitted answer set", async () => {
  const sample = await createMemoryApi().seedSampleFirm();
  const intakeOf = async (key) => (await sample.staff.get(`/cases/${sample.caseIds[key]}/dashboard`)).intake;
  const intakes = await Promise.all(["nguyen", "yoder", "haddad"].map(intakeOf));
  assert.deepEqual(
    intakes.map(({ status }) => status),
    ["submitted", "in_progress", "sent"],
  );
  const { conflicts } = await sample.staff.post(`/intake/${intakes[0].id}/import`);
  assert.deepEqual(
    conflicts.map(({ section }) => section),
    ["debtor", "debts"],
  );
  const { payload } = await sample.staff.get(`/cases/${sample.caseIds.nguyen}/workflow/debtor`);
  assert.deepEqual([payload.phone, payload.lastName], [conflicts[0].staffValue, "Nguyễn"]);
});

test("a field that staff cleared stays empty, and is listed", async () => {
  const { edit, importing, payloadOf } = await aCaseWithClient(staff);
  await edit("debtor", { email: "old@example.com", address: home });
  await edit("debtor", { email: null, address: null });
  const conflicts = await importing({ debtor: { email: "dana@example.com", address: home } });
  assert.deepEqual(sides(conflicts), [
    ["email", null, "dana@example.com"],
    ["address", null, home],
  ]);
  assert.deepEqual(await payloadOf("debtor"), {});
});

test("the same value in another spelling is no conflict", async () => {
  const { edit, importing, payloadOf } = await aCaseWithClient(staff);
  const address = { ...home, street: `${home.street}, Apt. 2` };
  const ours = { firstName: "José", lastName: "O'Brien", phone: "(312) 555-0142", email: "jo@example.com" };
  await edit("debtor", { ...ours, address, ssn: "987-65-4321" });
  const conflicts = await importing({
    debtor: {
      ...{
        firstName: "JOSE",
        lastName: "O’Brien",
        phone: "+1 312.555.0142",
        email: "Jo@Example.com",
        ssn: "987654321",
      },
      address: {
        street: "418 n alder st",
        street2: "#2",
        city: "CHICAGO",
        state: "Illinois",
        zip: "60629-1234",
        county: "Cook",
      },
    },
  });
  assert.deepEqual(conflicts, []);
  assert.deepEqual(await payloadOf("debtor"), {
    ...ours,
    ssnLast4: "4321",
    address: { ...address, county: "Cook" },
  });
});

test("two addresses are never mixed", async () => {
  const { edit, importing, payloadOf, settle } = await aCaseWithClient(staff);
  const moved = { street: "9 Wren Ct", street2: "Apt 4", city: "Chicago" };
  await edit("debtor", { address: home });
  const [conflict] = await importing({ debtor: { address: moved } });
  assert.deepEqual((await payloadOf("debtor")).address, home);
  assert.deepEqual(conflictInWords(conflict, {}), {
    label: "Address",
    ours: "418 North Alder Street, Chicago, IL 60629",
    theirs: "9 Wren Ct, Apt 4, Chicago",
  });
  await settle(conflict, "debtor");
  assert.deepEqual((await payloadOf("debtor")).address, moved);
});

test("an answer that would hide or contradict the staff's is listed, not applied", async () => {
  const { edit, importing } = await aCaseWithClient(staff);
  await edit("debtor", { ssn: "987-65-4321" });
  await edit("assets", { assets: { ours: { ...civic, valueCents: 900_000 } } });
  const conflicts = await importing({
    debtor: { hasNoSsn: true },
    assets: { assets: { mine: { ...civic, wholeValueCents: 500_000 } } },
  });
  assert.deepEqual(sides(conflicts), [
    ["hasNoSsn", null, true],
    ["assets.ours.wholeValueCents", null, 500_000],
  ]);
});

test("a car that both listed is one asset, and the client's loan is tied to it", async () => {
  const { edit, importing, payloadOf, dashboard } = await aCaseWithClient(staff);
  const account = (accountKind) => ({ category: "bankAccount", institution: "Northgate", accountKind });
  await edit("assets", {
    assets: { ours: { ...civic, year: 2019, valueCents: 900_000 }, checking: account("checking") },
  });
  const conflicts = await importing({
    assets: {
      assets: {
        mine: { ...civic, mileage: 80_000, valueCents: 700_000 },
        savings: account("savings"),
        vague: { description: "Canoe" },
      },
    },
    debts: { debts: { loan: owed("Prairie Auto", 5000, { secured: true, collateralId: "mine" }) } },
  });
  assert.deepEqual(sides(conflicts), [["assets.ours.valueCents", 900_000, 700_000]]);
  const { assets } = await payloadOf("assets");
  assert.deepEqual(Object.keys(assets), ["ours", "checking", "savings", "vague"]);
  assert.deepEqual([assets.ours.mileage, assets.vague.category], [80_000, "other"]);
  assert.equal((await dashboard()).debts[0].collateralId, "ours");
});

test("debts arrive from the intake, likely duplicates wait for review, and importing twice adds nothing", async () => {
  const { caseId, submit, dashboard, settle } = await aCaseWithClient(staff);
  for (const name of ["Chase Bank", "Summit Card", "Oakline Clinic"])
    await staff.post("/debts", { caseId, ...owed(name, 1000) });
  const debts = {
    a: owed("chase", 1100),
    b: owed("Summit", 1200),
    c: owed("Oakline", 1300),
    d: { creditorName: "Aunt May" },
  };
  const { id } = await submit({ debts: { debts }, expenses: { rentCents: 90_000 } });
  const [first, second] = await atOnce(2, () => staff.post(`/intake/${id}/import`));
  assert.deepEqual(second, first);
  assert.equal((await dashboard()).debts.length, 4);

  for (const [place, keep] of ["staff", "debtor", "both"].entries())
    await settle(first.conflicts[place], keep);
  const settled = await dashboard();
  assert.deepEqual(debtsIn(settled), [
    "Aunt May 0 intake",
    "Chase Bank 1000 manual",
    "Oakline 1300 intake",
    "Oakline Clinic 1000 manual",
    "Summit Card 1200 manual",
  ]);
  assert.deepEqual((await staff.post(`/intake/${id}/import`)).conflicts, []);
  assert.deepEqual(await dashboard(), settled);
});

test("a second submission brings only what the client changed, and undoes nothing of the staff's", async () => {
  const { edit, importing, payloadOf, dashboard, settle } = await aCaseWithClient(staff);
  await importing({
    assets: { assets: { car: civic } },
    debts: { debts: { a: owed("Alder", 100), b: owed("Birch", 200), c: owed("Cedar", 300) } },
    expenses: { rentCents: 100, foodCents: 200, medicalCents: 300, charityCents: 400 },
  });
  const afterFirst = await dashboard();
  assert.equal(afterFirst.case.status, "preparing");
  await staff.delete(`/debts/${afterFirst.debts.find(({ creditorName }) => creditorName === "Birch").id}`);
  await edit("assets", { assets: { car: null } });
  await edit("expenses", { foodCents: 250, medicalCents: 350 });

  const conflicts = await importing({
    debts: { debts: { a: { amountCents: 15_000 }, c: null, d: owed("Alder", 120) } },
    expenses: { rentCents: 110, foodCents: 210, charityCents: null },
  });
  assert.deepEqual(sides(conflicts), [
    ["debts.c", owed("Cedar", 300), null],
    ["foodCents", 250, 210],
    ["charityCents", 400, null],
  ]);
  assert.deepEqual(await payloadOf("expenses"), {
    rentCents: 110,
    foodCents: 250,
    medicalCents: 350,
    charityCents: 400,
  });
  assert.deepEqual(await payloadOf("assets"), {});

  await edit("expenses", { foodCents: 210 });
  assert.deepEqual(sides((await settle(conflicts[0], "debtor")).body.conflicts), [
    ["charityCents", 400, null],
  ]);
  assert.deepEqual(debtsIn(await dashboard()), ["Alder 120 intake", "Alder 150 intake"]);
});

test("a home is one asset however its address was given, and an SSN contradicts having none", async () => {
  const { edit, importing, payloadOf } = await aCaseWithClient(staff);
  await edit("debtor", { hasNoSsn: true });
  await edit("assets", { assets: { house: { category: "realEstate", address: home } } });
  const conflicts = await importing({
    debtor: { ssn: "987-65-4321", address: home },
    assets: { assets: { mine: { category: "realEstate", isHome: true } } },
  });
  assert.deepEqual(sides(conflicts)[0], ["hasNoSsn", true, false]);
  assert.deepEqual(Object.keys((await payloadOf("assets")).assets), ["house"]);
});

test("whatever both have filled in, an import changes none of the staff's values and each conflict can be settled", async () => {
  const filer = aCase({ chapter: 13, joint: true, jointDebtorName: "Lee Whitfield" });
  const sections = ["debtor", "assets", "income", "expenses"];
  const partlyFilled = fc.tuple(fc.nat(4), fc.infiniteStream(fc.boolean())).map(([number, tosses]) => {
    const whole = sampleHousehold(filer, number);
    const some = (value, { required }) => (required || tosses.next().value ? value : null);
    return Object.fromEntries(
      sections.map((name) => [name, compacted(mapLeaves(stepNamed(name).fields, whole[name], some))]),
    );
  });
  const property = fc.asyncProperty(partlyFilled, partlyFilled, async (ours, theirs) => {
    const { edit, importing, payloadOf, settle } = await aCaseWithClient(staff, filer);
    const before = {};
    for (const name of sections) before[name] = (await edit(name, ours[name])).payload;
    const conflicts = await importing(theirs);
    for (const name of sections)
      assert.deepEqual(
        listChanges(before[name], await payloadOf(name)).filter(({ from }) => from !== null),
        [],
      );
    for (const conflict of conflicts) {
      assert.ok(conflictInWords(conflict, before[conflict.section]).theirs);
      assert.equal((await settle(conflict, "debtor")).status, 200);
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 5, endOnFailure: true });
});
