import assert from "node:assert/strict";
import { test } from "node:test";
import { onlyFor, openOffice, UP_TO_DATE } from "../rig/office.js";
import { weathers } from "../rig/weather.js";

const texts = (count) => Array.from({ length: count }, (_, place) => `Note ${place}`);
const isBatch = ({ path }) => path === "/batch";

async function officeWithWaitingNotes(count) {
  const office = await openOffice();
  await office.networkTurns("dropsRequests");
  for (const text of texts(count)) await office.addNote(text);
  return office;
}

test("a long queue goes in one request, in order, and once though its reply is lost", async () => {
  const { phone, ...office } = await officeWithWaitingNotes(40);
  await office.networkTurns(onlyFor(isBatch, "dropsReplies"));
  assert.equal(phone.requests.find(isBatch).body.writes.length, 40);
  assert.deepEqual(office.status(), UP_TO_DATE);
  assert.deepEqual(await office.serverNotes(), texts(40));
});

test("a conflict within a batch parks only its own record", async () => {
  const { phone, colleague, caseId, ...office } = await officeWithWaitingNotes(12);
  await office.editCase({ trustee: "R. Castellano" });
  await office.addNote("Note 12");
  await colleague.put(`/cases/${caseId}`, { version: 1, trustee: "P. Hargrove" });
  await office.networkTurns("clear");
  assert.deepEqual([phone.requests.filter(isBatch).length, office.writesSent()], [1, []]);
  assert.deepEqual(
    office.waiting().map(({ refusal }) => refusal.current.trustee),
    ["P. Hargrove"],
  );
  assert.deepEqual(await office.serverNotes(), texts(13));
});

test("when a whole batch is refused, its edits go one by one, and a delete does not count as done", async () => {
  const { phone, colleague, caseId, ...office } = await openOffice();
  const note = await colleague.post("/notes", { caseId, text: "To be deleted" });
  await office.refresh();
  await office.networkTurns("dropsRequests");
  await phone.workspace.remove("note", note);
  for (const text of texts(12)) await office.addNote(text);
  const noSuchCall = { status: 404, headers: { "quittance-api": "1" }, data: { code: "no_such_call" } };
  await office.networkTurns(async (passage) =>
    isBatch(passage.request) ? noSuchCall : weathers.clear(passage),
  );
  assert.deepEqual(office.status(), UP_TO_DATE);
  assert.deepEqual(await office.serverNotes(), texts(12));
});
