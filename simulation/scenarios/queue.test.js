import assert from "node:assert/strict";
import { test } from "node:test";
import sql from "sql-template-tag";
import { deleteCase } from "../../app/src/services/api/caseCalls.js";
import { aCase } from "../../server/test/testServer.js";
import { assertHas } from "../rig/assertHas.js";
import { MINUTE, onlyFor, openOffice, server, UP_TO_DATE } from "../rig/office.js";
import { weathers } from "../rig/weather.js";

test("Q1: edits whose replies were lost count as sent when they are resent 30 days later", async () => {
  const { phone, clock, me, ...office } = await openOffice();
  await office.networkTurns(onlyFor(({ key }) => key, "dropsReplies"));
  await office.addNote("Bring the pay stubs.");
  await office.editCase({ trustee: "R. Castellano" });
  await clock.pass(1000);
  assert.equal((await office.serverCase()).version, 2);
  await office.editCase({ caseNumber: "27-00408" });

  phone.kill();
  await clock.pass(30 * 24 * 60 * MINUTE);
  await server.services.db.rows(sql`
    update idempotency_keys set created_at = created_at - interval '30 days' where user_id = ${me.user.id}`);
  await phone.start();
  await office.networkTurns("clear");

  assert.deepEqual(office.status(), UP_TO_DATE);
  assert.deepEqual(await office.serverNotes(), ["Bring the pay stubs."]);
  assertHas(await office.serverCase(), { trustee: "R. Castellano", caseNumber: "27-00408", version: 3 });
});

test("Q2: an edit being sent when the app is killed still waits, then goes with the same key", async () => {
  const { phone, clock, ...office } = await openOffice();
  await office.editCase({ trustee: "R. Castellano" });
  await clock.pass(1);
  assert.equal(office.writesSent().length, 1);

  phone.weather = weathers.dropsRequests;
  await phone.start();
  await clock.pass(MINUTE);
  assert.deepEqual(office.status(), { state: "offline", count: 1 });
  assert.equal(office.shownCase().trustee, "R. Castellano");

  phone.weather = weathers.clear;
  await clock.pass(10_000);
  assert.deepEqual(office.status(), UP_TO_DATE);
  assert.equal(new Set(office.writesSent().map(({ key }) => key)).size, 1);
  assertHas(await office.serverCase(), { trustee: "R. Castellano", version: 2 });
});

test("Q4: what depends on a refused new case waits, and follows once it is corrected", async () => {
  const { phone, clock, me, admin, ...office } = await openOffice();
  await office.networkTurns("dropsRequests");
  const filed = aCase({ status: "filed", caseNumber: "27-00408" });
  const { id } = await phone.workspace.create("case", phone.workspace.newId(), filed);
  await office.editCase({ trustee: "R. Castellano" }, id);
  await office.addNote("Bring the pay stubs.", id);
  await admin.put(`/members/${me.user.id}`, { role: "staff" });

  await office.networkTurns("clear");
  const paths = () => office.writesSent().map(({ path }) => path);
  assert.deepEqual(paths(), ["/cases"]);
  assert.deepEqual(
    office.waiting().map(({ refusal }) => refusal?.status),
    [403, undefined],
  );

  await office.editCase({ status: "draft" }, id);
  await clock.pass(1000);
  assert.deepEqual(paths(), ["/cases", "/cases", "/notes"]);
  assertHas(await office.serverCase(id), { status: "draft", trustee: "R. Castellano" });
  assert.deepEqual(await office.serverNotes(id), ["Bring the pay stubs."]);
});

test("Q5: an edit that always gets a 500 is retried ever more slowly and holds up no other", async () => {
  const { phone, clock, caseId, ...office } = await openOffice();
  const otherId = await office.openNewCase();
  const isCursed = ({ path }) => path === `/cases/${caseId}`;
  await office.networkTurns(onlyFor(isCursed, "serverFault"));
  await office.editCase({ trustee: "R. Castellano" });
  await office.editCase({ trustee: "P. Hargrove" }, otherId);
  await clock.pass(MINUTE);

  assert.equal((await office.serverCase(otherId)).trustee, "P. Hargrove");
  const tries = office.writesSent().filter(isCursed);
  assert.deepEqual(
    tries.slice(1).map(({ at }, place) => Math.round((at - tries[place].at) / 1000)),
    [1, 2, 4, 8, 16],
  );
  assert.deepEqual(office.status(), { state: "stuck", count: 1 });
  assert.equal(office.shownCase().trustee, "R. Castellano");

  await phone.workspace.discard(office.waiting());
  assert.deepEqual(office.status(), UP_TO_DATE);
  assert.equal(office.shownCase().trustee, null);
});

for (const status of [200, 403]) {
  test(`Q6: a Wi-Fi login page sent as ${status} counts as being offline`, async () => {
    const { phone, clock, ...office } = await openOffice();
    const cached = () => [...phone.disk.values].filter(([key]) => /^cache\/.*\/(case|summary)\//.test(key));
    const before = cached();
    phone.weather = weathers[`loginPage${status}`];
    await Promise.all([office.editCase({ trustee: "R. Castellano" }), office.refresh()]);
    await clock.pass(MINUTE);

    assert.deepEqual(office.status(), { state: "offline", count: 1 });
    assert.deepEqual(cached(), before);
    assert.ok(phone.requests.length < 20, "it does not hammer the network");
    await office.networkTurns("clear");
    assertHas(await office.serverCase(), { trustee: "R. Castellano", version: 2 });
  });
}

for (const [moment, writeWeather] of [
  ["while my change waits", "serverFault"],
  ["just after my change is accepted", "clear"],
]) {
  test(`Q7: an old read that lands ${moment} never shows`, async () => {
    const { phone, clock, colleague, caseId, ...office } = await openOffice({ trustee: "P. Hargrove" });
    await colleague.post("/notes", { caseId, text: "So that the read is not a 304." });
    phone.weather = (passage) => weathers[passage.request.key ? writeWeather : "delaysReplies"](passage);
    await office.refresh();
    const seen = new Set();
    await office.editCase({ trustee: "R. Castellano" });
    phone.workspace.onChange(() => seen.add(office.shownCase().trustee));
    await clock.pass(10_000);
    assert.equal(phone.workspace.list("note").length, 1);

    await phone.start();
    assert.deepEqual([...seen, office.shownCase().trustee], ["R. Castellano", "R. Castellano"]);
  });
}

test("Q8: edits go in the order made though the clock was set back between them", async () => {
  const { phone, clock, ...office } = await openOffice();
  const before = await office.serverCase();
  phone.weather = weathers.dropsRequests;
  await office.editCase({ trustee: "First" });
  await clock.pass(1000);
  phone.clockError = -60 * MINUTE;
  await office.editCase({ trustee: "Second" });
  await phone.start();
  await office.networkTurns("clear");

  assert.deepEqual(
    office
      .writesSent()
      .slice(-2)
      .map(({ body }) => body),
    [
      { trustee: "First", version: 1 },
      { trustee: "Second", version: 2 },
    ],
  );
  const after = await office.serverCase();
  assert.equal(after.trustee, "Second");
  assert.ok(after.updatedAt > before.updatedAt);
});

test("a value that is put back is sent, since a second form may have changed it in between", async () => {
  const { phone, clock, ...office } = await openOffice({ trustee: "First" });
  const leftOpen = office.shownCase();
  await office.editCase({ trustee: "Second" });
  await clock.pass(1000);
  await office.networkTurns("dropsRequests");
  await phone.workspace.update("case", leftOpen, { trustee: "Third" });
  await office.editCase({ trustee: "First" });
  await office.networkTurns("clear");
  assert.equal((await office.serverCase()).trustee, "First");
});

test("a save from a form that was left open is not swallowed by a waiting delete", async () => {
  const { phone, ...office } = await openOffice();
  const note = await office.addNote("Bring the pay stubs.");
  await office.networkTurns("clear");
  await office.networkTurns("dropsRequests");
  await phone.workspace.remove("note", note);
  await phone.workspace.update("note", note, { text: "Bring the tax returns." });
  await office.networkTurns("clear");
  assert.deepEqual(await office.serverNotes(), ["Bring the tax returns."]);
});

test("an entry stored in format 1 is sent", async () => {
  const { phone, clock, caseId, ...office } = await openOffice();
  const id = "5b0c1f0e-7a55-4c58-9d0b-0c5a4f1d2e3f";
  phone.disk.set(
    `outbox/${id}`,
    `{"format":1,"id":"${id}","order":1,"kind":"case","recordId":"${caseId}","caseId":"${caseId}",
      "action":"update","baseVersion":1,"base":{"trustee":null},"patch":{"trustee":"R. Castellano"},"sent":false}`,
  );
  await phone.start();
  await clock.pass(1000);
  assert.equal((await office.serverCase()).trustee, "R. Castellano");
});

test("a direct call waits for the case's unsent edits, and is refused offline", async () => {
  const { phone, clock, caseId, ...office } = await openOffice();
  await office.networkTurns("dropsRequests");
  await assert.rejects(deleteCase(phone.workspace, caseId), /needs a connection/);

  await office.networkTurns("delaysRequests");
  await office.editCase({ trustee: "R. Castellano" });
  await Promise.all([deleteCase(phone.workspace, caseId), clock.pass(MINUTE)]);
  assert.deepEqual(phone.requests.find(({ method }) => method === "DELETE").query, { version: 2 });
  assert.equal(office.shownCase(), undefined);
});
