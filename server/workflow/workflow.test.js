import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);
const { staff, attorney } = await server.newFirm();

async function newCase(changes) {
  const path = `/cases/${(await staff.post("/cases", aCase(changes))).id}`;
  const read = (section) => staff.get(`${path}/workflow/${section}`);
  const save = async (section, body, headers) =>
    staff.put(`${path}/workflow/${section}`, { version: (await read(section)).version, ...body }, headers);
  return { path, read, save };
}

test("a section starts at version 0 and takes merge patches", async () => {
  const { read, save } = await newCase();
  const { section, version, payload } = await read("debtor");
  assert.deepEqual({ section, version, payload }, { section: "debtor", version: 0, payload: {} });

  await save("debtor", {
    payload: { phone: "312.555.0142", email: "dana@example.com", address: { city: "Cicero" } },
  });
  const saved = await save("debtor", { payload: { email: null, address: { state: "illinois" } } });
  assert.deepEqual(saved.payload, { phone: "312.555.0142", address: { city: "Cicero", state: "IL" } });
  assert.equal(saved.version, 2);
  assert.deepEqual(await read("debtor"), saved);
});

test("rows merge by id, keep their order, and go one at a time", async () => {
  const { save } = await newCase();
  const saveRows = async (assets) => (await save("assets", { payload: { assets } })).payload.assets;
  await saveRows({ zebra: { category: "pets" }, cash: { category: "cash" } });
  const rows = await saveRows({ car: { category: "vehicle" }, zebra: { valueCents: 5 }, cash: null });
  assert.deepEqual(Object.entries(rows), [
    ["zebra", { category: "pets", valueCents: 5 }],
    ["car", { category: "vehicle" }],
  ]);
});

test("a wrong value is refused by its field's name, and nothing is saved", async () => {
  const { path, read } = await newCase();
  const refusals = [
    [{ phone: "555-0142", ssn: "123", address: { zip: "1" } }, ["ssn", "address.zip"]],
    [{ ssn: "•••-••-4321 #1" }, ["ssn"]],
    [{ spouse: "Luis", otherNames: [] }, ["otherNames", "spouse"]],
    [[], ["payload"]],
  ];
  for (const [payload, names] of refusals) {
    const { status, body } = await staff.send("PUT", `${path}/workflow/debtor`, { version: 0, payload });
    assert.deepEqual([status, Object.keys(body.errors)], [422, names]);
  }
  assert.equal((await read("debtor")).version, 0);
  assert.equal((await staff.send("GET", `${path}/workflow/exemptions`)).status, 404);
});

test("C3: of ten first saves of a section at once, one succeeds", async () => {
  const { path } = await newCase();
  const answers = await Promise.all(
    Array.from({ length: 10 }, (_, foodCents) =>
      staff.send("PUT", `${path}/workflow/expenses`, { version: 0, payload: { foodCents } }),
    ),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, ...Array(9).fill(409)]);
  assert.equal(answers.find(({ status }) => status === 409).body.current.updatedByName, "Jordan Bell");
});

test("workflowStep follows Next in order, and moves the status but not the version", async () => {
  const { path, save } = await newCase();
  const standingAfter = async (section, body) => {
    await save(section, body);
    const { workflowStep, status, version } = await staff.get(path);
    return [workflowStep, status, version];
  };
  assert.deepEqual(await standingAfter("debtor", { payload: { firstName: "Dana" } }), [0, "preparing", 1]);
  assert.deepEqual(await standingAfter("assets", { reviewed: true }), [0, "preparing", 1]);
  assert.deepEqual(await standingAfter("debtor", { reviewed: true }), [2, "preparing", 1]);
  for (const section of ["debts", "income", "expenses"]) await save(section, { reviewed: true });
  assert.equal((await staff.get(path)).workflowStep, 4);
});

test("a spouse's answers outlast a spell in which the case is not joint", async () => {
  const { path, save } = await newCase({ joint: true, jointDebtorName: "Sam Whitfield" });
  await save("debtor", { payload: { spouse: { firstName: "Sam", ssn: "987654322" } } });
  await staff.put(path, { version: 1, joint: false });
  const { payload } = await save("debtor", { payload: { firstName: "Dana" } });
  assert.deepEqual(payload.spouse, { firstName: "Sam", ssnLast4: "4322" });
});

test("an SSN leaves the server only through Show, which the history records", async () => {
  const { path, save } = await newCase({ joint: true, jointDebtorName: "Sam Whitfield" });
  const withKey = () => ({ "Idempotency-Key": randomUUID() });
  const first = await save(
    "debtor",
    { payload: { ssn: "987654321", spouse: { ssn: "987-65-4322" } } },
    withKey(),
  );
  assert.deepEqual(first.payload, { ssnLast4: "4321", spouse: { ssnLast4: "4322" } });
  await save("debtor", { payload: { ssn: "987-66-4321" } }, withKey());
  assert.equal((await save("debtor", { payload: { ssnLast4: "0000" } })).payload.ssnLast4, "4321");

  assert.equal((await attorney.post(`${path}/show-ssn`, {}, withKey())).ssn, "987-66-4321");
  assert.equal((await attorney.post(`${path}/show-ssn`, { person: "spouse" })).ssn, "987-65-4322");
  const { items } = await staff.get(`${path}/history`);
  assert.deepEqual(
    items.slice(0, 3).map(({ action }) => action),
    ["showSpouseSsn", "showSsn", "update"],
  );
  assert.deepEqual(items[2].changes, [{ path: ["payload", "ssn"], from: "changed", to: "changed" }]);

  const stored = await server.services.db.rows(sql`
    select s::text from workflow_sections s union all select h::text from history h
    union all select k::text from idempotency_keys k`);
  const conflict = await staff.send("PUT", `${path}/workflow/debtor`, { version: 0 });
  assert.doesNotMatch(
    JSON.stringify([stored, conflict.body, await staff.get(`${path}/dashboard`)]),
    /987-?6[56]-?432/,
  );

  assert.equal((await save("debtor", { payload: { ssn: null } })).payload.ssnLast4, undefined);
  assert.equal((await staff.send("POST", `${path}/show-ssn`, {})).status, 422);
});

test("another firm can neither read nor save a section, nor see an SSN", async () => {
  const { path, save } = await newCase();
  await save("debtor", { payload: { ssn: "987654321" } });
  const { staff: stranger } = await server.newFirm();
  for (const call of [
    ["GET", `${path}/workflow/debtor`],
    ["PUT", `${path}/workflow/assets`, { version: 0 }],
    ["POST", `${path}/show-ssn`],
  ])
    assert.equal((await stranger.send(...call)).status, 404);
});
