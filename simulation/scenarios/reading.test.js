import assert from "node:assert/strict";
import { test } from "node:test";
import { keepReady } from "../../app/src/sync/keptReady.js";
import { casePageRead, dashboardRead } from "../../app/src/sync/reads/caseReads.js";
import { aCase } from "../../server/test/testServer.js";
import { MINUTE, onlyFor, openOffice } from "../rig/office.js";

const showList = ({ phone, clock }) =>
  Promise.all([phone.workspace.refresh(casePageRead({})), clock.pass(1000)]);

test("a deleted case leaves the list, even if the first try to confirm it fails", async () => {
  const office = await openOffice();
  await office.colleague.delete(`/cases/${office.caseId}`);
  await office.networkTurns(onlyFor(({ path }) => path.endsWith(office.caseId), "dropsReplies"));
  await showList(office);
  await office.networkTurns("clear");
  await showList(office);
  assert.equal(office.shownCase(), undefined);
});

test("a note whose reply lands after its case was deleted does not stay on the device", async () => {
  const office = await openOffice();
  await office.networkTurns(onlyFor(({ key }) => key, "delaysReplies"));
  await office.addNote("Bring the pay stubs.");
  await office.clock.pass(100);
  await office.colleague.delete(`/cases/${office.caseId}`);
  await office.refresh();
  await office.clock.pass(MINUTE);
  await showList(office);
  assert.deepEqual([office.phone.workspace.list("note"), office.phone.disk.keys("cache/")], [[], []]);
});

test("a recent case is kept ready without being asked for", async () => {
  const { phone, clock, me } = await openOffice();
  const { id } = await me.post("/cases", aCase());
  await me.post("/notes", { caseId: id, text: "Written at my desk." });
  await Promise.all([keepReady(phone.workspace), clock.pass(MINUTE)]);
  await phone.start();
  assert.equal(phone.workspace.list("note", id)[0].text, "Written at my desk.");
});

test("past its budget the cache drops the case that was used longest ago", async () => {
  const { phone, caseId, ...office } = await openOffice();
  phone.cacheBudget = 60_000;
  await phone.start();
  const ids = [];
  for (let count = 0; count < 5; count++) {
    ids.push(await office.openNewCase());
    await office.colleague.post("/notes", { caseId: ids.at(-1), text: "x".repeat(15_000) });
    await office.refresh(ids.at(-1));
    await office.refresh(caseId);
  }
  await phone.start();
  const isKept = (id) => phone.workspace.isStored(dashboardRead(id));
  assert.deepEqual([ids[0], ids.at(-1), caseId].map(isKept), [false, true, true]);
  assert.ok(phone.disk.size() <= phone.cacheBudget);
});
