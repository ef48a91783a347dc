import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { caseReadyToFile } from "../../dev/sampleFirm/caseReadyToFile.js";
import { wallClockOf } from "../../rules/calendar/zones.js";
import { atOnce, eventually, refused, wrongFields } from "../test/answers.js";
import { connect, outcomeAt } from "../test/partnerSteps.js";
import { aPdf } from "../test/testFiles.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);
const { court } = server.partners;
const { admin, attorney, staff } = await server.newFirm();
await connect(admin, "court");
beforeEach(() => {
  court.behave("accept");
  court.received.length = 0;
});

const onDocket = { filed: true, caseNumber: "24-10432", petitionDate: "2024-03-04" };

async function readyCase(client = attorney) {
  const { id, path, packetDocId } = await caseReadyToFile(client, await aPdf());
  const file = (body = { packetDocId }) => client.send("POST", `${path}/filing`, body);
  return {
    id,
    path,
    packetDocId,
    file,
    read: () => client.get(path),
    outcome: () => outcomeAt(client, `${path}/filing`),
    record: (entry) => client.post(`${path}/filing/record`, entry),
    async fileUnanswered() {
      court.behave("stall");
      const count = court.received.length;
      await file();
      await eventually(() => court.received.length > count);
    },
  };
}

test("check 8: only an attorney files, records a filing or gets the upload package", async () => {
  const { id } = await staff.post("/cases", aCase());
  for (const member of [staff, admin]) {
    for (const call of ["POST filing", "POST filing/record", "GET filing/package"]) {
      const [method, ending] = call.split(" ");
      assert.match((await refused(member.send(method, `/cases/${id}/${ending}`), 403)).detail, /attorney/);
    }
  }
});

test("check 9: a rejection keeps the message and the case ready, and filing again is a new filing", async () => {
  const dana = await readyCase();
  const { version } = await dana.read();
  court.behave("reject");
  const { status, body } = await dana.file();
  assert.deepEqual([status, body.status], [202, "pending"]);
  const rejection = await dana.outcome();
  assert.match(`${rejection.status}: ${rejection.message}`, /^rejected: The debtor's signature is missing/);
  const unfiled = await dana.read();
  assert.deepEqual([unfiled.status, unfiled.version, unfiled.filingPending], ["ready", version, false]);

  court.behave("accept");
  await dana.file();
  assert.equal((await dana.outcome()).status, "accepted");
  assert.equal(new Set(court.received.map(({ reference }) => reference)).size, 2);
});

test("many taps file once, and the acceptance gives the case its number, date and deadlines", async () => {
  const dana = await readyCase();
  const { version } = await dana.read();
  await atOnce(6, () => dana.file());
  const { caseNumber, receiptNumber, filedAt } = await dana.outcome();
  assert.match(`${caseNumber} ${receiptNumber}`, /^\d\d-\d{5} A\d+$/);
  const filed = await dana.read();
  assert.deepEqual(
    [filed.status, filed.caseNumber, filed.petitionDate, filed.version, filed.filedByHand],
    ["filed", caseNumber, wallClockOf(filedAt, "America/Chicago").date, version + 1, false],
  );
  assert.ok((await staff.get(`/events?caseId=${dana.id}`)).items.some(({ rule }) => rule));
  await refused(dana.file(), 422, "case_filed");

  const [{ debtors, documents }, ...others] = court.received;
  assert.deepEqual(
    [others, debtors[0].ssn, documents.map(({ kind }) => kind)],
    [[], "987-65-4321", ["petition", "creditors"]],
  );
  assert.deepEqual(
    Buffer.from(documents[0].content, "base64"),
    await staff.get(`${dana.path}/documents/${dana.packetDocId}/file`),
  );
});

test("filing needs a connected firm, a ready case, and its current packet with a petition", async () => {
  const dana = await readyCase();
  const { packetDocId } = dana;
  assert.deepEqual(await wrongFields(dana.file({})), ["packetDocId"]);
  await refused(dana.file({ packetDocId: dana.id }), 422, "packet_out_of_date");
  const draft = await attorney.post("/cases", aCase());
  await refused(attorney.send("POST", `/cases/${draft.id}/filing`, { packetDocId }), 422, "case_not_ready");

  const petition = (await staff.get(`${dana.path}/documents`)).items.find(({ id }) => id !== packetDocId);
  await staff.delete(`${dana.path}/documents/${petition.id}`);
  await refused(dana.file(), 422, "packet_out_of_date");
  await refused(
    dana.file({ packetDocId: (await staff.post(`${dana.path}/packet`, {})).id }),
    422,
    "no_petition",
  );
  await refused((await readyCase((await server.newFirm()).attorney)).file(), 422, "partner_not_connected");
  await refused(staff.send("GET", `${dana.path}/filing`), 404, "no_filing");
});

test("a filing whose answer is lost stays pending, holds its case, and is never sent again", async () => {
  const dana = await readyCase();
  await dana.fileUnanswered();
  court.hangUp();
  await staff.post(`${dana.path}/documents`, { name: "Lease", type: "other", required: true });
  const { status, version } = await dana.read();
  assert.equal(status, "ready");
  for (const move of [{ status: "closed" }, { status: "filed", caseNumber: "24-1" }])
    assert.deepEqual(await wrongFields(attorney.send("PUT", dana.path, { version, ...move })), ["status"]);
  await refused(attorney.send("DELETE", dana.path), 422, "filing_pending");
  assert.equal((await dana.file()).body.status, "pending");

  court.behave("reject");
  await dana.outcome();
  assert.deepEqual([(await dana.read()).status, court.received.length], ["preparing", 1]);
});

test("one firm's stalled filing does not hold up another firm's", async () => {
  const other = await server.newFirm();
  await connect(other.admin, "court");
  const cases = [await readyCase(), await readyCase(other.attorney)];
  for (const each of cases) await each.fileUnanswered();
  court.behave("accept");
  for (const each of cases) assert.equal((await each.outcome()).status, "accepted");
});

test("a sending that the gateway fails is voided, and the case can be filed again", async () => {
  const dana = await readyCase();
  court.behave("fail");
  await dana.file();
  const { status, settledBy } = await dana.outcome();
  assert.deepEqual([status, settledBy, (await dana.read()).status], ["rejected", "gateway", "ready"]);
  court.behave("accept");
  await dana.file();
  assert.deepEqual([(await dana.outcome()).status, court.received.length], ["accepted", 1]);
});

test("filing again after recording an unknown outcome as not filed finds the first filing", async () => {
  const dana = await readyCase();
  await dana.fileUnanswered();
  assert.equal((await dana.record({ filed: false })).status, "rejected");
  assert.equal((await dana.file()).status, 202);
  court.behave("accept");
  assert.deepEqual([(await dana.outcome()).status, court.received.length], ["accepted", 1]);
});

test("a late acceptance files a case that was given up, and never replaces a number from the docket", async () => {
  const [givenUp, recorded] = [await readyCase(), await readyCase()];
  for (const each of [givenUp, recorded]) await each.fileUnanswered();
  await givenUp.record({ filed: false });
  await recorded.record(onDocket);
  court.behave("accept");
  await eventually(async () => (await givenUp.read()).status === "filed");
  await eventually(async () => (await recorded.outcome()).settledBy === "court");
  assert.equal((await recorded.read()).caseNumber, onDocket.caseNumber);
  assert.equal((await staff.get(`${recorded.path}/history`)).items[0].action, "filingRepeated");
});

test("an emergency filing made by hand is recorded on an unready case, and can be taken back", async () => {
  const path = `/cases/${(await attorney.post("/cases", aCase())).id}`;
  const record = (entry) => attorney.send("POST", `${path}/filing/record`, entry);
  assert.deepEqual(await wrongFields(record({ filed: true })), ["caseNumber", "petitionDate"]);
  assert.deepEqual(await wrongFields(record({ ...onDocket, petitionDate: "2099-01-01" })), ["petitionDate"]);
  await refused(record({ filed: false }), 422, "no_filing");

  assert.equal((await record({ ...onDocket, receiptNumber: "A1" })).body.receiptNumber, "A1");
  const { status, petitionDate, version } = await staff.get(path);
  assert.deepEqual([status, petitionDate], ["filed", "2024-03-04"]);
  await refused(record(onDocket), 422, "case_filed");
  await attorney.post(`${path}/undo-filed`, { version });
  assert.equal((await staff.get(`${path}/filing`)).status, "rejected");
});
