import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { tidyJob } from "../jobs/tidyJob.js";
import { atOnce, refused } from "../test/answers.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);

const newKey = () => ({ "Idempotency-Key": randomUUID() });
const caseCount = async (client) => (await client.get("/cases")).items.length;

/** Sends a write ten times at once and once more, asserts that all get one answer, and returns it. */
async function repeated(client, method, path, body) {
  const key = newKey();
  const send = () => client.send(method, path, body, key).then(({ status, body }) => ({ status, body }));
  const [first, ...repeats] = [...(await atOnce(10, send)), await send()];
  for (const repeat of repeats) assert.deepEqual(repeat, first);
  return first;
}

test("repeats of a create, a save and a delete, simultaneous or late, change nothing more", async () => {
  const { staff } = await server.newFirm();
  const created = await repeated(staff, "POST", "/cases", aCase());
  assert.deepEqual([created.status, await caseCount(staff)], [201, 1]);
  const path = `/cases/${created.body.id}`;
  assert.equal((await repeated(staff, "PUT", path, { version: 1, trustee: "Okafor" })).status, 200);
  assert.equal((await staff.get(path)).version, 2);
  const note = { id: randomUUID(), caseId: created.body.id, text: "Once" };
  assert.equal((await repeated(staff, "POST", "/notes", note)).status, 201);
  assert.equal((await repeated(staff, "DELETE", `${path}?version=2`)).status, 204);
  assert.equal(
    (await repeated(await server.newUser("Sam Solo"), "POST", "/firms", { name: "Solo Law" })).status,
    201,
  );
});

test("a repeat gets the first answer even after a colleague's save, whatever the order of its fields", async () => {
  const { staff, attorney } = await server.newFirm();
  const [path, key] = [`/cases/${(await staff.post("/cases", aCase())).id}`, newKey()];
  const first = await staff.put(path, { version: 1, trustee: "Mine" }, key);
  await attorney.put(path, { version: 2, trustee: "Theirs" });
  assert.deepEqual(await staff.put(path, { trustee: "Mine", version: 1 }, key), first);
  assert.equal((await staff.get(path)).trustee, "Theirs");
});

test("a key belongs to one user and one request, and a refusal does not use it up", async () => {
  const { staff, attorney } = await server.newFirm();
  const key = newKey();
  await refused(staff.send("POST", "/cases", {}, key), 422, "invalid");
  await staff.post("/cases", aCase(), key);
  await refused(staff.send("POST", "/cases", aCase({ chapter: 13 }), key), 422, "key_reused");
  await attorney.post("/cases", aCase(), key);
  await refused(staff.send("POST", "/cases", aCase(), { "Idempotency-Key": "k".repeat(201) }), 400);
  assert.equal(await caseCount(staff), 2);
});

test("a key is kept for 90 days", async () => {
  const { staff } = await server.newFirm();
  const key = newKey();
  await staff.post("/cases", aCase(), key);
  for (const [days, count] of [
    [89, 1],
    [91, 2],
  ]) {
    await server.services.db.rows(sql`
      update idempotency_keys set created_at = now() - make_interval(days => ${days}) where user_id = ${staff.user.id}`);
    await tidyJob.run(null, server.services);
    await staff.post("/cases", aCase(), key);
    assert.equal(await caseCount(staff), count);
  }
});
