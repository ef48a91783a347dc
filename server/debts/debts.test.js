import assert from "node:assert/strict";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { limits } from "../../rules/limits.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);

async function firmWithCase() {
  const { firm, staff } = await server.newFirm();
  const { id: caseId } = await staff.post("/cases", aCase());
  const aDebt = (changes) => ({
    caseId,
    creditorName: "Summit Card Services",
    amountCents: 931800,
    ...changes,
  });
  return { firm, staff, caseId, aDebt };
}

test("a name and an amount make a debt, which starts the case's preparation", async () => {
  const { staff, caseId, aDebt } = await firmWithCase();
  const debt = await staff.post("/debts", aDebt({ amountCents: 2 ** 40 }));
  assert.deepEqual(
    [debt.amountCents, debt.secured, debt.source, debt.version],
    [2 ** 40, false, "manual", 1],
  );
  assert.deepEqual(await staff.get(`/debts?caseId=${caseId}`), { items: [debt], next: null });
  assert.equal((await staff.get(`/cases/${caseId}`)).status, "preparing");

  assert.equal((await staff.send("DELETE", `/debts/${debt.id}?version=0`)).status, 409);
  await staff.delete(`/debts/${debt.id}?version=1`);
  assert.deepEqual((await staff.get(`/cases/${caseId}/dashboard`)).debts, []);
});

test("a save changes one line of an address and leaves the rest", async () => {
  const { staff, aDebt } = await firmWithCase();
  const { id } = await staff.post(
    "/debts",
    aDebt({ source: "credit", address: { street: "PO Box 1", street2: "Dept 4", city: "Dover" } }),
  );
  const saved = await staff.put(`/debts/${id}`, {
    version: 1,
    source: "manual",
    address: { street2: null, zip: "19901" },
  });
  assert.deepEqual(
    [saved.source, saved.address],
    ["credit", { street: "PO Box 1", city: "Dover", zip: "19901" }],
  );
});

test("a debt that breaks a rule is refused on the field to fix", async () => {
  const { staff, aDebt } = await firmWithCase();
  const stranger = await firmWithCase();
  const refusals = [
    ["amountCents", { amountCents: -1 }],
    ["amountCents", { amountCents: 19.99 }],
    ["creditorName", { creditorName: " " }],
    ["priorityCents", { priority: true, priorityCents: 931801 }],
    ["address.state", { address: { state: "Ontario" } }],
    ["caseId", { caseId: stranger.caseId }],
  ];
  for (const [name, changes] of refusals) {
    const { status, body } = await staff.send("POST", "/debts", aDebt(changes));
    assert.deepEqual([status, Object.keys(body.errors)], [422, [name]]);
  }
});

test("creditors are suggested once each, with their newest address, and only to their own firm", async () => {
  const { staff, aDebt } = await firmWithCase();
  for (const street of ["PO Box 1", "PO Box 2", null])
    await staff.post("/debts", aDebt({ address: { street } }));
  assert.deepEqual((await staff.get("/creditors")).items, [
    { creditorName: "Summit Card Services", address: { street: "PO Box 2" } },
  ]);
  assert.deepEqual((await (await firmWithCase()).staff.get("/creditors")).items, []);
});

test("a case takes no more debts than the limit", async () => {
  const { firm, staff, caseId, aDebt } = await firmWithCase();
  await server.services.db.rows(sql`
    insert into debts (firm_id, id, case_id, creditor_name, amount_cents, secured, source, details, updated_by_name)
    select ${firm.id}, gen_random_uuid(), ${caseId}, 'Supplier', 1, false, 'manual', '{}', 'Jordan Bell'
    from generate_series(2, ${limits.debtsInCase})`);
  await staff.post("/debts", aDebt());
  const { status, body } = await staff.send("POST", "/debts", aDebt());
  assert.deepEqual([status, body.detail], [422, "A case can hold at most 10,000 debts."]);
});
