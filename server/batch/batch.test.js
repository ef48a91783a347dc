import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { limits } from "../../rules/limits.js";
import { refused } from "../test/answers.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);
const { staff } = await server.newFirm();

const newCaseId = async () => (await staff.post("/cases", aCase())).id;
const write = (method, path, body, query) => ({ method, path, body, query, key: randomUUID() });
const answersTo = async (writes, client = staff) => (await client.post("/batch", { writes })).answers;
const statusesOf = (answers) => answers.map(({ status }) => status);

function sendAlone({ method, path, query, body, key }) {
  return staff.send(method, query ? `${path}?version=${query.version}` : path, body, {
    "Idempotency-Key": key,
  });
}

test("a batch's writes go in order, and a refused one holds up no other", async () => {
  const id = randomUUID();
  const answers = await answersTo([
    write("POST", "/cases", aCase({ id })),
    write("PUT", `/cases/${id}`, { version: 7, trustee: "P. Hargrove" }),
    write("POST", "/debts", { caseId: id, creditorName: "Lakeshore Bank", amountCents: -1 }),
    write("PUT", `/cases/${id}`, { version: 1, status: "closed" }),
    write("PUT", `/cases/${id}/workflow/debtor`, { version: 0, payload: { phone: "312-555-0142" } }),
    write("POST", `/cases/${id}/documents`, { name: "Lease", type: "other", required: true }),
    write("PUT", `/cases/${id}`, { version: 1, trustee: "R. Castellano" }),
  ]);
  assert.deepEqual(statusesOf(answers), [201, 409, 422, 403, 200, 201, 200]);
  assert.equal(answers[1].body.current.version, 1);
  assert.deepEqual(Object.keys(answers[2].body.errors), ["amountCents"]);
  assert.deepEqual(answers.at(-1).body, await staff.get(`/cases/${id}`));
});

test("a write is recognised when it is repeated the other way, alone or in a batch", async () => {
  const caseId = await newCaseId();
  for (const startsAlone of [true, false]) {
    const id = randomUUID();
    const writes = [
      write("POST", "/notes", { id, caseId, text: "One" }),
      write("PUT", `/notes/${id}`, { version: 1, text: "Two" }),
      write("DELETE", `/notes/${id}`, undefined, { version: 2 }),
    ];
    const early = !startsAlone && (await answersTo(writes));
    const alone = [];
    for (const each of writes) alone.push(await sendAlone(each));
    const together = early || (await answersTo(writes));
    assert.deepEqual([statusesOf(alone), statusesOf(together)], Array(2).fill([201, 200, 204]));
    assert.deepEqual(together[1].body, alone[1].body);
  }
  const { items } = await staff.get(`/cases/${caseId}/history`);
  assert.equal(items.filter(({ kind }) => kind === "note").length, 6);
});

test("a batch reaches no other firm's records", async () => {
  const caseId = await newCaseId();
  const { staff: rival } = await server.newFirm();
  const writes = [
    write("PUT", `/cases/${caseId}`, { version: 1, trustee: "P. Hargrove" }),
    write("POST", "/notes", { caseId, text: "One" }),
    write("DELETE", `/cases/${caseId}`),
  ];
  assert.deepEqual(statusesOf(await answersTo(writes, rival)), [404, 422, 404]);
  assert.equal((await staff.get(`/cases/${caseId}`)).version, 1);
});

test("a batch takes only edits to records, each with a key, and only so many", async () => {
  const caseId = await newCaseId();
  const others = ["/batch", "/auth/sign-out", `/cases/${caseId}/intake`, "/imports/cases"];
  assert.deepEqual(
    statusesOf(await answersTo(others.map((path) => write("POST", path)))),
    Array(4).fill(422),
  );

  const note = write("POST", "/notes", { caseId, text: "One" });
  for (const wrong of [
    { key: undefined },
    { key: "a\0b" },
    { path: "/notes/%" },
    { method: "GET" },
    { body: [] },
  ])
    await refused(staff.send("POST", "/batch", { writes: [note, { ...note, ...wrong }] }), 422);
  await refused(staff.send("POST", "/batch", { writes: Array(limits.writesInBatch + 1).fill(note) }), 413);
  assert.deepEqual((await staff.get(`/notes?caseId=${caseId}`)).items, []);
});
