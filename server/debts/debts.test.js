import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { limits } from "../../rules/limits.js";
import { createRecords } from "../records/versionedWrite.js";
import { aCase, startTestServer } from "../test/testServer.js";
import { debtStore } from "./debtStore.js";

const server = await startTestServer();
after(server.stop);

async function firmWithCase() {
  const { staff } = await server.newFirm();
  const { id: caseId } = await staff.post("/cases", aCase());
  const aDebt = (changes) => ({
    caseId,
    creditorName: "Summit Card Services",
    amountCents: 931800,
    ...changes,
  });
  return { staff, caseId, aDebt };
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

test("a case takes no more debts than the limit, and a deleted one makes room", async () => {
  const { staff, caseId, aDebt } = await firmWithCase();
  const caseRecord = await staff.get(`/cases/${caseId}`);
  const { db } = server.services;
  const addAtOnce = (...names) =>
    db.transaction((tx) =>
      createRecords(
        { db: tx, actor: staff.user },
        debtStore,
        caseRecord,
        names.map((creditorName) => aDebt({ id: randomUUID(), creditorName })),
      ),
    );
  await db.rows(sql`update cases set debt_count = ${limits.debtsInCase - 4} where id = ${caseId}`);
  await assert.rejects(addAtOnce(..."ABCDE"), { code: "too_many_debts" });
  await addAtOnce(..."CAB");
  const { items } = await staff.get(`/debts?caseId=${caseId}`);
  assert.deepEqual(
    items.map(({ creditorName }) => creditorName),
    [..."CAB"],
  );

  const { id } = await staff.post("/debts", aDebt());
  const { status, body } = await staff.send("POST", "/debts", aDebt());
  assert.deepEqual([status, body.detail], [422, "A case can hold at most 10,000 debts."]);
  await staff.delete(`/debts/${id}`);
  await staff.post("/debts", aDebt());
});
