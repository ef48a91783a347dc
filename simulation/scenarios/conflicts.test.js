import assert from "node:assert/strict";
import { test } from "node:test";
import { conflictIn } from "../../app/src/sync/decisions.js";
import { assertHas } from "../rig/assertHas.js";
import { MINUTE, openOffice, UP_TO_DATE } from "../rig/office.js";

const ONE_DECISION = { state: "decision", count: 1 };
const namesIn = (changes) => changes.map(({ path }) => path.join("."));

test("C1: five saves while the first is under way never conflict", async () => {
  const { phone, clock, ...office } = await openOffice();
  await office.networkTurns("delaysReplies");
  const opened = office.shownCase();
  for (const count of [1, 2, 3, 4, 5]) {
    await phone.workspace.update("case", opened, { trustee: `Trustee ${count}` });
    await clock.pass(100);
  }
  await clock.pass(MINUTE);
  assert.deepEqual(office.status(), UP_TO_DATE);
  assert.equal((await office.serverCase()).trustee, "Trustee 5");
});

async function clashOverTrustee() {
  const office = await openOffice();
  await office.networkTurns("dropsRequests");
  await office.editCase({ district: "nysb" });
  await office.editCase({ trustee: "Mine" });
  await office.colleague.put(`/cases/${office.caseId}`, {
    version: 1,
    trustee: "Theirs",
    caseNumber: "27-00408",
  });
  await office.networkTurns("clear");
  return office;
}

test("C2: I see the clash before it is replaced, and Overwrite keeps their case number", async () => {
  const { phone, clock, ...office } = await clashOverTrustee();
  const { clashes, onlyTheirs, theirs } = conflictIn(office.waiting());
  assert.deepEqual(clashes, [{ path: ["trustee"], from: null, to: "Mine", theirs: "Theirs" }]);
  assert.deepEqual([namesIn(onlyTheirs), theirs.updatedByName], [["caseNumber"], "Jordan Bell"]);
  assertHas(await office.serverCase(), { trustee: "Theirs", district: "ilnb" });

  await phone.workspace.overwrite(office.waiting());
  await clock.pass(1000);
  assertHas(await office.serverCase(), {
    trustee: "Mine",
    district: "nysb",
    caseNumber: "27-00408",
    version: 3,
  });
});

test("C2: Reload names both of my edits before dropping them", async () => {
  const { phone, ...office } = await clashOverTrustee();
  const { clashes, onlyMine } = conflictIn(office.waiting());
  assert.deepEqual(namesIn([...clashes, ...onlyMine]), ["trustee", "district"]);
  await phone.workspace.discard(office.waiting());
  assertHas(office.shownCase(), { trustee: "Theirs", district: "ilnb", version: 2 });
});

test("Overwrite asks again when someone has saved once more", async () => {
  const { phone, clock, colleague, caseId, ...office } = await clashOverTrustee();
  await colleague.put(`/cases/${caseId}`, { version: 2, trustee: "Theirs again" });
  await phone.workspace.overwrite(office.waiting());
  await clock.pass(1000);
  assert.equal(conflictIn(office.waiting()).clashes[0].theirs, "Theirs again");
  assert.equal((await office.serverCase()).trustee, "Theirs again");
});

test("a decision does not drop an edit that was saved after the question was shown", async () => {
  const { phone, ...office } = await clashOverTrustee();
  const shown = office.waiting();
  await office.editCase({ chapter: 13 });
  assert.equal(await phone.workspace.discard(shown), false);
  assertHas(office.shownCase(), { chapter: 13, trustee: "Mine" });
});

test("C3: of ten saves at once on one version, one succeeds", async () => {
  const { me, caseId, serverCase } = await openOffice();
  const save = (_, place) =>
    me.send(
      "PUT",
      `/cases/${caseId}`,
      { version: 1, trustee: `Trustee ${place}` },
      { "Idempotency-Key": `save-${place}` },
    );
  const answers = await Promise.all(Array.from({ length: 10 }, save));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, ...Array(9).fill(409)]);
  assertHas(await serverCase(), {
    version: 2,
    trustee: answers.find(({ status }) => status === 200).body.trustee,
  });
});

for (const moment of ["my form is open", "my edit waits"]) {
  for (const choice of ["discard", "overwrite"]) {
    test(`C4: a refresh while ${moment} leaves my base alone, and my save after ${choice} succeeds`, async () => {
      const { phone, clock, colleague, caseId, ...office } = await openOffice();
      const opened = office.shownCase();
      const save = () => phone.workspace.update("case", opened, { trustee: "Mine" });
      phone.weather = ({ request, deliver }) => deliver(request.key ? 500 : 10);
      await colleague.put(`/cases/${caseId}`, { version: 1, trustee: "Theirs" });
      for (const step of moment === "my form is open" ? [office.refresh, save] : [save, office.refresh])
        await step();
      await clock.pass(1000);
      assert.deepEqual(office.status(), ONE_DECISION);
      assert.equal(office.writesSent()[0].body.version, 1);

      await phone.workspace[choice](office.waiting());
      await office.editCase({ chapter: 13 });
      await clock.pass(MINUTE);
      assert.deepEqual(office.status(), UP_TO_DATE);
      assertHas(await office.serverCase(), {
        chapter: 13,
        trustee: choice === "overwrite" ? "Mine" : "Theirs",
      });
    });
  }
}

test("C4: a form moves past my own save, but not past a colleague's that followed it", async () => {
  const { phone, clock, colleague, caseId, ...office } = await openOffice();
  const leftOpen = office.shownCase();
  await office.editCase({ chapter: 13 });
  await clock.pass(1000);
  await colleague.put(`/cases/${caseId}`, { version: 2, trustee: "Theirs" });
  await office.refresh();
  await phone.workspace.update("case", leftOpen, { trustee: "Mine" });
  await clock.pass(1000);
  assert.equal(office.writesSent().at(-1).body.version, 2);
  assert.deepEqual(office.status(), ONE_DECISION);
});

test("C5: a note written offline on a case that was deleted is parked with its text", async () => {
  const { phone, colleague, caseId, ...office } = await openOffice();
  await office.networkTurns("dropsRequests");
  await office.addNote("Bring the pay stubs.");
  await colleague.delete(`/cases/${caseId}`);
  await office.networkTurns("clear");
  await office.refresh();
  await phone.start();

  assert.equal((await colleague.send("GET", `/cases/${caseId}`)).status, 404);
  assert.equal(office.shownCase(), undefined);
  assert.deepEqual(office.status(), ONE_DECISION);
  const [{ refusal, patch }] = office.waiting();
  assert.match(refusal.detail, /case was deleted/);
  assert.equal(patch.text, "Bring the pay stubs.");
});

for (const throughOverwrite of [false, true]) {
  test(`F5: a cleared trustee is empty everywhere${throughOverwrite ? ", also through Overwrite" : ""}`, async () => {
    const { phone, clock, colleague, caseId, ...office } = await openOffice({
      trustee: "First",
      caseNumber: "27-00408",
    });
    const tablet = await office.openOn(colleague);
    if (throughOverwrite) await colleague.put(`/cases/${caseId}`, { version: 1, trustee: "Theirs" });
    await office.editCase({ trustee: null });
    await clock.pass(1000);
    if (throughOverwrite) await phone.workspace.overwrite(office.waiting());
    await clock.pass(1000);

    await office.refresh(caseId, tablet);
    for (const copy of [await office.serverCase(), tablet.workspace.get("case", caseId)])
      assertHas(copy, { trustee: null, caseNumber: "27-00408", debtorName: "Dana Whitfield" });
  });
}
