import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { allPages, atOnce, refused, statusCounts, wrongFields } from "../test/answers.js";
import { allRows } from "../test/sampleInstallation.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);
const { firm, attorney, staff } = await server.newFirm();

const save = (client, { id, version }, changes) =>
  client.send("PUT", `/cases/${id}`, { version, ...changes });
const savesOf = async ({ id }) =>
  (await allPages(staff, `/cases/${id}/history`, { limit: 2 })).filter(({ kind }) => kind === "case");

test("a new case is tidied, given its defaults, and takes nothing that the server owns", async () => {
  const id = randomUUID();
  const owned = { firmId: randomUUID(), version: 9, workflowStep: 4, updatedAt: "2001-01-01T00:00:00.000Z" };
  const given = aCase({
    ...owned,
    id: id.toUpperCase(),
    debtorName: " Jose\u0301 \n Ruiz\0 ",
    petitionDate: "1/7/2027",
  });
  const { status, body } = await staff.send("POST", "/cases", given);
  assert.equal(status, 201);
  const defaults = { status: "draft", debtorKind: "individual", joint: false, version: 1, workflowStep: 0 };
  assert.deepEqual(body, {
    ...body,
    ...defaults,
    id,
    firmId: firm.id,
    debtorName: "José Ruiz",
    petitionDate: "2027-01-07",
  });
  assert.ok(Math.abs(Date.parse(body.updatedAt) - Date.now()) < 60_000);
  assert.deepEqual(await staff.get(`/cases/${id}`), body);
  await refused(staff.send("POST", "/cases", given), 422, "id_taken");
});

test("check 2: each broken rule is named on its field, and nothing is saved", async () => {
  const { attorney } = await server.newFirm();
  const stored = await attorney.post("/cases", aCase());
  for (const [field, changes] of [
    ["jointDebtorName", { chapter: 13, joint: true, jointDebtorName: " " }],
    ["debtorName", { debtorName: " A " }],
    ["debtorName", { debtorName: "x".repeat(121) }],
    ["debtorName", { debtorName: null }],
    ["chapter", { chapter: 12 }],
    ["chapter", { chapter: "7" }],
    ["chapter", { chapter: 13, debtorKind: "company" }],
    ["joint", { debtorKind: "company", joint: true, jointDebtorName: "Luis Ortega" }],
    ["chapter11Kind", { chapter: 11, chapter11Kind: "large" }],
    ["district", { district: "Atlantis" }],
    ["caseNumber", { status: "filed" }],
    ["status", { status: "ready" }],
    ["petitionDate", { petitionDate: "2027-02-30" }],
    ["first341Date", { petitionDate: "2027-02-10", first341Date: "2027-02-09" }],
  ]) {
    assert.deepEqual(await wrongFields(attorney.send("POST", "/cases", aCase(changes))), [field]);
    assert.deepEqual(await wrongFields(save(attorney, stored, changes)), [field]);
  }
  assert.deepEqual((await attorney.get("/cases")).items, [stored]);
});

test("F5: a save changes only its fields, null clears one, and the history keeps both values", async () => {
  const before = await attorney.post("/cases", aCase({ trustee: "R. Castellano", caseNumber: "27-10432" }));
  const { body: saved } = await save(attorney, before, { trustee: null });
  assert.deepEqual(saved, { ...before, trustee: null, version: 2, updatedAt: saved.updatedAt });
  assert.ok(saved.updatedAt > before.updatedAt);
  await save(staff, saved, { chapter: 11 });

  const [latest, cleared, created] = await savesOf(before);
  assert.deepEqual(
    [latest.authorName, cleared.authorName, created.action],
    ["Jordan Bell", "Avery Reed", "create"],
  );
  assert.deepEqual(cleared.changes, [{ path: ["trustee"], from: "R. Castellano", to: null }]);
  assert.deepEqual(latest.changes, [
    { path: ["chapter"], from: 7, to: 11 },
    { path: ["chapter11Kind"], from: null, to: "ordinary" },
  ]);
});

test("check 12: a save on an old version is a 409 that carries the current case", async () => {
  const opened = await staff.post("/cases", aCase());
  await save(attorney, opened, { trustee: "First" });
  const { current } = await refused(save(staff, opened, { trustee: "Second" }), 409, "changed_elsewhere");
  assert.deepEqual([current.trustee, current.version, current.updatedByName], ["First", 2, "Avery Reed"]);
  assert.deepEqual(await staff.get(`/cases/${opened.id}`), current);
  for (const version of [undefined, "2", 1.5])
    assert.deepEqual(await wrongFields(save(staff, { ...opened, version })), ["version"]);
});

for (const count of [10, 20]) {
  test(`C3: of ${count} simultaneous saves on one version, exactly one succeeds`, async () => {
    const opened = await staff.post("/cases", aCase());
    const answers = await atOnce(count, (index) =>
      save([staff, attorney][index % 2], opened, { trustee: `No. ${index}` }),
    );
    assert.deepEqual(statusCounts(answers), { 200: 1, 409: count - 1 });
    const { trustee, version } = await staff.get(`/cases/${opened.id}`);
    assert.deepEqual([trustee, version], [answers.find(({ status }) => status === 200).body.trustee, 2]);
    assert.equal((await savesOf(opened)).length, 2);
  });
}

test("a delete respects the version, leaves only the id and keyed hashes behind, and a late create cannot undo it", async () => {
  const { id } = await staff.post("/cases", aCase(), { "Idempotency-Key": randomUUID() });
  await staff.post("/notes", { caseId: id, text: "Private" }, { "Idempotency-Key": randomUUID() });
  await save(attorney, { id, version: 1 }, { debtorName: "Dana Renamed" });
  await refused(staff.send("DELETE", `/cases/${id}?version=1`), 409);
  assert.equal((await staff.send("DELETE", `/cases/${id}?version=2`)).status, 204);

  for (const method of ["GET", "DELETE"]) await refused(staff.send(method, `/cases/${id}`), 404);
  await refused(staff.send("POST", "/cases", aCase({ id })), 422, "id_taken");
  const left = (await allRows(server.services.db)).filter(({ row }) => JSON.stringify(row).includes(id));
  assert.deepEqual(new Set(left.map(({ table }) => table)), new Set(["deleted_cases", "deleted_case_marks"]));
  assert.doesNotMatch(JSON.stringify(left), /Renamed|Whitfield|Private/i);
});

test("writes that race a case's deletion succeed or are refused, and none outlives it", async () => {
  for (let round = 0; round < 5; round++) {
    const { id } = await staff.post("/cases", aCase());
    const note = await staff.post("/notes", { caseId: id, text: "First" });
    const calls = [
      ["PUT", `/notes/${note.id}`, { version: 1, text: "Second" }],
      ["POST", "/notes", { caseId: id, text: "Third" }],
      ["POST", `/cases/${id}/open`],
      ["PUT", `/cases/${id}`, { version: 1, debtorName: "Dana Renamed" }],
    ].toSpliced(round, 0, ["DELETE", `/cases/${id}`]);
    const answers = await Promise.all(
      calls.map(([method, path, body]) =>
        staff.send(method, path, body, { "Idempotency-Key": randomUUID() }),
      ),
    );
    assert.equal(statusCounts(answers)[500], undefined);
    assert.deepEqual((await staff.get(`/notes?caseId=${id}`)).items, []);
  }
});
