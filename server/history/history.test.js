import assert from "node:assert/strict";
import { after, test } from "node:test";
import { fileForm } from "../../dev/fileForm.js";
import { reportXml } from "../../dev/partners/sampleReport.js";
import { caseReadyToFile } from "../../dev/sampleFirm/caseReadyToFile.js";
import { statusMoveInWords } from "../../rules/history/statusMoves.js";
import { steps } from "../../rules/workflow/steps.js";
import { allPages, eventually } from "../test/answers.js";
import { aCaseWithClient } from "../test/intakeSteps.js";
import { connect, outcomeAt } from "../test/partnerSteps.js";
import { aPdf, upload } from "../test/testFiles.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);
const { admin, attorney, staff } = await server.newFirm();
const paper = await aPdf();

const historyOf = async (path) => (await allPages(staff, `${path}/history`)).reverse();

/** The entries that some work adds, each as "kind action", with any move of the status. */
async function entriesOf(path, work) {
  const { length } = await historyOf(path);
  await work();
  return (await historyOf(path))
    .slice(length)
    .map(
      ({ kind, action, statusMove: move }) =>
        `${kind} ${action}${move ? `, ${move.from} to ${move.to}` : ""}`,
    );
}

test("each automatic move of the status is on the one entry of the save that caused it, and leaves the version alone", async () => {
  const { caseId, path, invite } = await aCaseWithClient(staff);
  const gives = async (work, entry) => assert.deepEqual(await entriesOf(path, work), [entry]);
  const addDebt = () => staff.post("/debts", { caseId, creditorName: "Clinic", amountCents: 100 });

  await gives(invite, "case inviteClient, draft to intake");
  await gives(addDebt, "debt create, intake to preparing");
  await gives(addDebt, "debt create");
  for (const { name } of steps) await staff.put(`${path}/workflow/${name}`, { version: 0, reviewed: true });
  const [last, ...others] = (await staff.get(`${path}/documents`)).items;
  for (const { id } of others) await staff.delete(`${path}/documents/${id}`);
  await gives(() => upload(attorney, caseId, paper, { id: last.id }), "document upload, preparing to ready");
  await gives(() => staff.delete(`${path}/documents/${last.id}`), "document update, ready to preparing");
  await gives(() => staff.delete(`${path}/documents/${last.id}`), "document delete, preparing to ready");
  await gives(() => attorney.put(path, { version: 1, chapter: 13 }), "case update, ready to preparing");

  const [{ changes, statusMove, authorName }] = (await staff.get(`${path}/dashboard`)).history;
  assert.deepEqual([changes, authorName], [[{ path: ["chapter"], from: 7, to: 13 }], "Avery Reed"]);
  assert.equal(statusMoveInWords(statusMove), "This moved the case from Ready to Preparing.");
});

test("a save that changes nothing but the status still has its entry", async () => {
  const { path, edit } = await aCaseWithClient(staff);
  assert.deepEqual(await entriesOf(path, () => edit("debtor", {})), ["section update, draft to preparing"]);
});

test("an import moves the status once, however many records it adds", async () => {
  const intake = await aCaseWithClient(staff);
  const debt = { creditorName: "Clinic", amountCents: 100 };
  const { id } = await intake.submit({ debts: { debts: { a: debt, b: debt } } });
  assert.deepEqual(await entriesOf(intake.path, () => staff.post(`/intake/${id}/import`)), [
    "case importIntake, intake to preparing",
    "debt create",
    "debt create",
  ]);

  const { path } = await aCaseWithClient(staff);
  await attorney.post(
    `${path}/credit`,
    fileForm(attorney, { name: "report.xml", bytes: reportXml() }, { consent: "true" }),
  );
  assert.deepEqual(await entriesOf(path, () => staff.post(`${path}/credit/import`)), [
    "debt create",
    "debt create",
    "debt create, draft to preparing",
  ]);
});

test("a case that stops being ready while its filing is pending has no gap in its statuses", async () => {
  await connect(admin, "court");
  const { court } = server.partners;
  async function lastEntryAfter(ruling) {
    court.behave("stall");
    const { path, packetDocId } = await caseReadyToFile(attorney, paper);
    const { reference } = await attorney.post(`${path}/filing`, { packetDocId });
    await eventually(() => court.received.some((filing) => filing.reference === reference));
    await staff.post(`${path}/documents`, { name: "Lease", required: true });
    court.behave(ruling);
    await outcomeAt(staff, `${path}/filing`);
    return (await historyOf(path)).at(-1);
  }
  assert.deepEqual((await lastEntryAfter("reject")).statusMove, { from: "ready", to: "preparing" });
  const { changes } = await lastEntryAfter("accept");
  assert.deepEqual(
    changes.find(({ path }) => path[0] === "status"),
    { path: ["status"], from: "ready", to: "filed" },
  );
});

test("an event that leaves a case is in the history of the case that it left", async () => {
  const [first, second] = [await staff.post("/cases", aCase()), await staff.post("/cases", aCase())];
  const hearing = { title: "Hearing", type: "court", allDay: true, date: "2027-03-01" };
  const { id } = await staff.post("/events", { ...hearing, caseId: first.id });
  await staff.put(`/events/${id}`, { version: 1, caseId: second.id });
  await staff.put(`/events/${id}`, { version: 2, caseId: null });
  const movesIn = async (record) =>
    (await historyOf(`/cases/${record.id}`))
      .filter(({ action }) => action === "update")
      .map(({ changes }) => changes[0].to);
  assert.deepEqual(await movesIn(first), [second.id]);
  assert.deepEqual(await movesIn(second), [second.id, null]);
});
