import assert from "node:assert/strict";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { createMemoryApi } from "../../dev/memoryApi/createMemoryApi.js";
import { seedMembers } from "../../dev/sampleFirm/seedMembers.js";
import { aPdf, upload } from "../test/testFiles.js";
import { aCase, startTestServer } from "../test/testServer.js";
import { missingAtFirst, seedChecklists } from "./seedChecklist.js";

const server = await startTestServer();
after(server.stop);
const firm = await server.newFirm();
const pdf = await aPdf();

async function newCase(client, changes) {
  const created = await client.post("/cases", aCase(changes));
  const path = `/cases/${created.id}/documents`;
  const list = () => client.get(path);
  return {
    ...created,
    path,
    list,
    now: () => client.get(`/cases/${created.id}`),
    row: async (name) => (await list()).items.find((row) => row.name === name),
    required: async () => (await list()).items.filter(({ required }) => required).map(({ name }) => name),
    add: async (fields) => (await upload(client, created.id, pdf, fields)).body,
  };
}

const EVERYONE = ["Latest federal tax return", "Bank statements", "Signed fee contract"];
const PERSON = ["Photo ID", "Proof of SSN", "Counseling certificate", "Pay stubs", ...EVERYONE];
const FILED = { status: "filed", caseNumber: "26-10001" };

const attorneys = { server: firm.attorney, "in-memory api": (await seedMembers(createMemoryApi())).attorney };

for (const [where, client] of Object.entries(attorneys)) {
  test(`${where}: a new case gets its chapter's checklist, unless it is filed`, async () => {
    const person = await newCase(client);
    assert.deepEqual(await person.required(), PERSON);
    assert.deepEqual([person.missingDocuments, person.version], [7, 1]);
    assert.equal((await client.get(`/cases/${person.id}/history`)).items.length, 1);

    assert.deepEqual(await (await newCase(client, { chapter: 11, debtorKind: "company" })).required(), [
      ...EVERYONE,
      "Balance sheet, operations and cash-flow statements",
      "Corporate ownership statement",
      "Resolution authorizing the filing",
    ]);
    assert.deepEqual(await (await newCase(client, FILED)).list(), { items: [], next: null, progress: 100 });
  });

  test(`${where}: a new chapter or spouse adds rows, and brings no removed row back`, async () => {
    const record = await newCase(client);
    await client.delete(`${record.path}/${(await record.row("Photo ID")).id}`);
    const changes = { version: 1, chapter: 13, joint: true, jointDebtorName: "Lee Whitfield" };
    assert.equal((await client.put(`/cases/${record.id}`, changes)).missingDocuments, 10);
    const added = [
      ...PERSON.slice(0, 3).map((name) => `${name} (joint debtor)`),
      "Proof of four years' tax returns",
    ];
    assert.deepEqual((await record.required()).sort(), [...PERSON.slice(1), ...added].sort());
  });

  test(`${where}: check 6: the fourth of four documents takes progress from 75% to 100%`, async () => {
    const record = await newCase(client, FILED);
    const rows = [];
    for (const name of "ABCD")
      rows.push(await client.post(record.path, { name, type: "tax", required: true }));
    for (const { id } of rows.slice(0, 3)) await record.add({ id });
    assert.equal((await record.list()).progress, 75);

    const { id, name, type, status, fileName, sizeBytes } = await record.add({ id: rows[3].id });
    assert.deepEqual(
      [id, name, type, status, fileName, sizeBytes],
      [rows[3].id, "D", "tax", "received", pdf.name, pdf.bytes.length],
    );
    assert.equal((await record.list()).progress, 100);
  });

  test(`${where}: a row holds several files, and is missing again only without the last`, async () => {
    const record = await newCase(client);
    const { id } = await record.row("Bank statements");
    await record.add({ id });
    const further = await record.add({ id });
    assert.deepEqual(
      [further.parentId, further.required, further.type, further.name],
      [id, false, "bank", pdf.name],
    );

    const standing = async () => [
      (await record.row("Bank statements")).status,
      (await record.now()).missingDocuments,
    ];
    await client.delete(`${record.path}/${id}`);
    assert.deepEqual(await standing(), ["received", 6]);
    await client.delete(`${record.path}/${further.id}`);
    assert.deepEqual(await standing(), ["missing", 7]);
    assert.equal((await record.add({ id })).id, id);
  });

  test(`${where}: a status cannot contradict the file, and a late delete cannot destroy one unseen`, async () => {
    const record = await newCase(client);
    const { id } = await record.row("Pay stubs");
    const path = `${record.path}/${id}`;
    assert.equal((await client.send("PUT", path, { version: 1, status: "reviewed" })).status, 422);
    assert.equal((await client.send("POST", record.path, { name: "Deed", status: "received" })).status, 422);
    const { storagePath } = await record.add({ id });
    assert.equal((await client.send("DELETE", `${path}?version=1`)).status, 409);
    assert.equal((await client.send("PUT", path, { version: 2, status: "missing" })).status, 422);

    const saved = await client.put(path, {
      version: 2,
      status: "reviewed",
      storagePath: "elsewhere",
      fileName: "",
    });
    assert.deepEqual([saved.status, saved.storagePath, saved.fileName], ["reviewed", storagePath, pdf.name]);
    const cleared = await client.put(path, { version: 3, fileName: null });
    assert.deepEqual([cleared.status, cleared.storagePath], ["missing", null]);
  });
}

test("the case becomes ready with its last required document, and goes back without it", async () => {
  const { staff } = firm;
  const record = await newCase(staff, { status: "preparing" });
  await server.services.db.rows(sql`update cases set workflow_step = 4 where id = ${record.id}`);
  const rows = (await record.list()).items.filter(({ required }) => required);
  await Promise.all(rows.map(({ id }) => record.add({ id })));
  const { status, version } = await record.now();
  assert.deepEqual([status, version], ["ready", 1]);

  await staff.delete(`${record.path}/${rows[0].id}`);
  assert.equal((await record.now()).status, "preparing");
  await staff.put(`${record.path}/${rows[0].id}`, { version: 3, required: false });
  assert.equal((await record.now()).status, "ready");
});

test("taking back a filed status gives a checklist only to a case that never had one", async () => {
  const { attorney } = firm;
  const bornFiled = await newCase(attorney, FILED);
  assert.equal(
    (await attorney.post(`/cases/${bornFiled.id}/undo-filed`, { version: 1 })).missingDocuments,
    7,
  );

  const prepared = await newCase(attorney);
  await attorney.delete(`${prepared.path}/${(await prepared.row("Photo ID")).id}`);
  await attorney.put(`/cases/${prepared.id}`, { version: 1, ...FILED });
  assert.equal((await attorney.post(`/cases/${prepared.id}/undo-filed`, { version: 2 })).missingDocuments, 6);
});

test("many new cases get their checklists at once", async () => {
  const cases = [
    await newCase(firm.attorney, FILED),
    await newCase(firm.attorney, { ...FILED, chapter: 13 }),
  ];
  const asDrafts = cases.map((record) => ({ ...record, status: "draft" }));
  await seedChecklists({ db: server.services.db, actor: firm.attorney.user }, asDrafts);
  assert.deepEqual(await cases[0].required(), PERSON);
  assert.deepEqual([(await cases[1].required()).length, missingAtFirst(asDrafts[1])], [8, 8]);
});

test("nothing of a document can be had without a session of its firm", async () => {
  const record = await newCase(firm.staff);
  const { id, storagePath } = await record.add();
  const { attorney: outsider } = await server.newFirm();
  const theirs = await newCase(outsider);
  const one = `${record.path}/${id}`;
  const reads = [record.path, one, `${one}/file`, `${one}/preview`, `${theirs.path}/${id}/file`];
  const calls = [...reads.map((path) => ["GET", path]), ["PUT", one, { version: 1 }], ["DELETE", one]];

  for (const [client, refusal] of [
    [outsider, 404],
    [server.visitor, 401],
  ]) {
    for (const call of calls) assert.equal((await client.send(...call)).status, refusal, call.join(" "));
    assert.equal((await upload(client, record.id, pdf)).status, refusal);
  }
  assert.doesNotMatch(await (await fetch(`${server.origin}/files/${storagePath}`)).text(), /%PDF/);
  assert.deepEqual(await firm.admin.get(`${one}/file`), pdf.bytes);
});

test("the sample firm's checklists stand as the demo needs them", async () => {
  const { staff, caseIds } = await createMemoryApi().seedSampleFirm();
  const missing = async (key) => (await staff.get(`/cases/${caseIds[key]}`)).missingDocuments;
  assert.deepEqual(await Promise.all(["ortega", "harbor", "kowalski"].map(missing)), [1, 0, 0]);
});
