import assert from "node:assert/strict";
import { test } from "node:test";
import { dashboardRead } from "../../app/src/sync/reads/caseReads.js";
import { assertHas } from "../rig/assertHas.js";
import { MINUTE, openOffice, UP_TO_DATE } from "../rig/office.js";

test("D1: a full store drops cached cases, but no waiting edit and no case that one needs", async () => {
  const { phone, ...office } = await openOffice();
  const [editedId, spareId] = [await office.openNewCase(), await office.openNewCase()];
  await office.networkTurns("dropsRequests");
  await office.addNote("Bring the pay stubs.");
  phone.disk.quota = phone.disk.size();
  await office.editCase({ trustee: "R. Castellano" }, editedId);
  await office.clock.pass(100);

  await phone.start();
  assert.equal(office.shownCase(spareId), undefined);
  assert.equal(office.shownCase().debtorName, "Dana Whitfield");
  assert.equal(office.shownCase(editedId).trustee, "R. Castellano");
  await office.networkTurns("clear");
  assert.deepEqual(await office.serverNotes(), ["Bring the pay stubs."]);
  assert.equal((await office.serverCase(editedId)).trustee, "R. Castellano");
});

test("D1: when no room can be made, the save says so and leaves nothing behind", async () => {
  const { phone, ...office } = await openOffice();
  await office.networkTurns("dropsRequests");
  await office.addNote("Bring the pay stubs.");
  phone.disk.quota = phone.disk.size();
  await assert.rejects(office.editCase({ trustee: "R. Castellano" }), /Not saved/);
  assert.equal(office.shownCase().trustee, null);
  assert.deepEqual(
    office.waiting().map(({ kind }) => kind),
    ["note"],
  );
});

test("D1: a copy that had no room for my accepted edit is not shown after a restart", async () => {
  const { phone, clock, ...office } = await openOffice();
  const note = await office.addNote("Short.");
  await clock.pass(1000);
  await phone.workspace.update("note", note, { text: "Short. And then a good deal more." });
  phone.disk.quota = 0;
  await clock.pass(1000);
  assert.deepEqual(office.status(), UP_TO_DATE);

  await phone.start();
  assert.equal(phone.workspace.get("note", note.id), undefined);
  await office.refresh();
  assert.equal(phone.workspace.get("note", note.id).text, "Short. And then a good deal more.");
});

const damages = {
  "is too large to read": (disk, key) => disk.unreadable.add(key),
  "is broken JSON": (disk, key) => disk.set(key, disk.get(key).slice(0, 40)),
};

for (const [damage, spoil] of Object.entries(damages)) {
  test(`D2: a snapshot that ${damage} is fetched again without its ETag`, async () => {
    const { phone, caseId, ...office } = await openOffice();
    spoil(phone.disk, `cache/${caseId}/case/${caseId}`);
    await phone.start();
    assert.equal(phone.workspace.summaryOf(dashboardRead(caseId)), undefined);

    await office.refresh();
    assert.equal(phone.requests.at(-1).etag, undefined);
    await phone.start();
    assert.equal(office.shownCase().debtorName, "Dana Whitfield");
  });

  test(`D2: an edit that ${damage} is reported, and the others are sent`, async () => {
    const { phone, ...office } = await openOffice();
    await office.networkTurns("dropsRequests");
    for (const text of ["First", "Second", "Third"]) await office.addNote(text);
    spoil(phone.disk, `outbox/${office.waiting()[1].id}`);
    await phone.start();
    await office.networkTurns("clear");

    assert.deepEqual(await office.serverNotes(), ["First", "Third"]);
    assert.deepEqual(office.status(), { state: "decision", count: 1 });
    await phone.workspace.outbox.dropUnreadable();
    assert.deepEqual(office.status(), UP_TO_DATE);
  });
}

test("D3: four edits outlive the session, and go in order after signing in again", async () => {
  const { phone, clock, ...office } = await openOffice();
  const texts = ["First", "Second", "Third", "Fourth"];
  await office.networkTurns("dropsRequests");
  for (const text of texts) await office.addNote(text);
  await phone.expireSession();
  await office.networkTurns("clear");
  assert.ok(phone.isSignedOut());
  assert.equal(office.writesSent().length, 1);

  await phone.signIn();
  await phone.start();
  await clock.pass(1000);
  assert.deepEqual(await office.serverNotes(), texts);
});

test("a crash between any two storage calls loses no saved edit and repeats none", async () => {
  for (let crashAt = 0, hasCrashed = true; hasCrashed; crashAt++) {
    const { phone, clock, ...office } = await openOffice();
    const { workspace } = phone;
    const opened = office.shownCase();
    const saved = {};
    let calls = 0;
    phone.aroundStorage = (_name, call) => {
      if (calls++ === crashAt) phone.kill();
      return call();
    };
    for (const changes of [{ trustee: "R. Castellano" }, { caseNumber: "27-00408" }]) {
      workspace.update("case", opened, changes).then(() => Object.assign(saved, changes));
      await clock.pass(10);
    }
    await clock.pass(MINUTE);
    hasCrashed = !phone.isRunning();
    if (hasCrashed) await phone.start();
    await clock.pass(MINUTE);

    assert.deepEqual(office.status(), UP_TO_DATE);
    for (const copy of [await office.serverCase(), office.shownCase()])
      assertHas(copy, { ...saved, version: 1 + Object.keys(saved).length });
  }
});

test("a closed workspace stores nothing more, so a wipe leaves nothing behind", async () => {
  const { phone, clock, ...office } = await openOffice();
  await office.editCase({ trustee: "Under way" });
  await phone.workspace.close();
  phone.disk.values.clear();

  await assert.rejects(office.addNote("Typed at the last moment."), /Not saved/);
  await phone.workspace.drafts.set("note/today", { typed: { text: "Typed at the last moment." } });
  await clock.pass(MINUTE);
  assert.deepEqual(phone.disk.keys(), []);
});

test("D1: a case that had no room for a new record does not pass for whole after a restart", async () => {
  const { phone, clock, ...office } = await openOffice();
  await office.colleague.post("/notes", { caseId: office.caseId, text: "Bring the pay stubs." });
  phone.disk.quota = phone.disk.size();
  await office.refresh();
  await clock.pass(1000);
  assert.equal(phone.workspace.isWhole(office.caseId), true);

  await phone.start();
  assert.equal(phone.workspace.isWhole(office.caseId), false);
});

test("a case made on this device stays whole when the connection drops just after it is sent", async () => {
  const { phone, clock, ...office } = await openOffice();
  const { id } = await phone.workspace.create("case", phone.workspace.newId(), office.shownCase());
  await clock.pass(1000);
  await office.networkTurns("dropsRequests");

  await phone.start();
  assert.equal(phone.workspace.isOnServer(id), true);
  assert.equal(phone.workspace.isWhole(id), true);
});

test("D1: an older copy that a full store kept cannot replace a colleague's value unseen", async () => {
  const { phone, clock, ...office } = await openOffice();
  await office.colleague.put(`/cases/${office.caseId}`, { version: 1, caseNumber: "1:27-bk-10432-ABC" });
  phone.disk.quota = phone.disk.size();
  await office.refresh();
  phone.disk.quota = Infinity;
  await office.networkTurns("dropsRequests");
  await office.editCase({ trustee: "R. Castellano" });
  await clock.pass(100);

  await phone.start();
  assert.equal(office.shownCase().caseNumber, null);
  await office.editCase({ caseNumber: "27-99999" });
  await office.networkTurns("clear");
  assertHas(await office.serverCase(), { trustee: "R. Castellano", caseNumber: "1:27-bk-10432-ABC" });
  assert.equal(office.status().state, "decision");
});
