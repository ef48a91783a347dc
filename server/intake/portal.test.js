import assert from "node:assert/strict";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { fileForm } from "../../dev/fileForm.js";
import { DAY } from "../../rules/dates.js";
import { limits } from "../../rules/limits.js";
import { atOnce, refused, wrongFields } from "../test/answers.js";
import { aCaseWithClient } from "../test/intakeSteps.js";
import { allFiles, allRows } from "../test/sampleInstallation.js";
import { aPdf, upload } from "../test/testFiles.js";
import { newAddress, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);
const { db, settings } = server.services;
const { staff } = await server.newFirm();

const keyed = (key) => ({ "Idempotency-Key": key });
const save = (client, section, payload, headers) =>
  client.send("PUT", `/portal/${section}`, { payload }, headers);
const sendFile = (client, file, fields, headers) =>
  client.send("POST", "/portal/documents", fileForm(client, file, fields), headers);
const everythingStored = async () =>
  JSON.stringify([await allRows(db), await db.rows(sql`select data from pgboss.job`)]);

test("an invite lasts 14 days, moves a draft to intake, can be mailed, and its token is stored nowhere", async () => {
  const { path, dashboard } = await aCaseWithClient(staff);
  const { status, body: link } = await staff.send("POST", `${path}/intake`, undefined, keyed("invite"));
  assert.deepEqual([status, link.status, link.isLocal], [201, "sent", true]);
  assert.equal(Math.round((Date.parse(link.expiresAt) - Date.now()) / DAY), 14);
  assert.equal((await dashboard()).case.status, "intake");
  const repeat = await staff.post(`${path}/intake`, undefined, keyed("invite"));
  assert.deepEqual([repeat.id, repeat.url], [link.id, undefined]);

  const email = newAddress();
  await refused(
    staff.send("POST", `/intake/${link.id}/email`, { email, url: `${link.url}x` }),
    422,
    "link_ended",
  );
  await staff.post(`/intake/${link.id}/email`, { email, url: link.url });
  const mail = await server.mail.nextMailTo(email);
  assert.ok(mail.text.includes(link.url));
  assert.match(mail.subject, /Reed & Bell Law/);
  assert.ok(!(await everythingStored()).includes(new URL(link.url).hash.slice(1)));
});

test("a replaced, revoked or expired link says whom to ask, and a new one keeps the answers", async () => {
  const { path, invite } = await aCaseWithClient(staff);
  async function assertEnded({ client }, reason) {
    const { detail } = await refused(client.send("GET", "/portal"), 410);
    assert.match(detail, reason);
    assert.match(detail, /Jordan Bell at Reed & Bell Law/);
    await refused(save(client, "debtor", { firstName: "Late" }), 410);
  }
  const first = await invite();
  await save(first.client, "debtor", { firstName: "Dana" });
  const second = await invite();
  await assertEnded(first, /replaced/);
  await staff.delete(`/intake/${second.id}/link`);
  await assertEnded(second, /turned off/);
  const third = await invite();
  assert.deepEqual((await third.client.get("/portal")).answers.debtor, { firstName: "Dana" });
  await db.rows(sql`update intakes set expires_at = now() - interval '1 minute' where id = ${third.id}`);
  await assertEnded(third, /expired/);
  await staff.delete(path);
  await refused(third.client.send("GET", "/portal"), 401);
});

test("the portal shows nothing that staff entered or uploaded", async () => {
  const { caseId, edit, invite, dashboard } = await aCaseWithClient(staff);
  await edit("debtor", { phone: "(312) 555-0142" });
  await staff.post("/debts", { caseId, creditorName: "Northgate Bank", amountCents: 100 });
  const [filled, shared] = (await dashboard()).documents;
  const { client } = await invite();
  await sendFile(client, await aPdf({ name: "mine.pdf" }), { id: shared.id });
  for (const id of [filled.id, shared.id])
    await upload(staff, caseId, await aPdf({ name: "private.pdf" }), { id });

  const view = await client.get("/portal");
  assert.doesNotMatch(
    JSON.stringify(view),
    new RegExp(`555-0142|Northgate|private|Whitfield|${caseId}|${filled.id}`),
  );
  assert.deepEqual(
    view.documents.flatMap(({ files }) => files.map(({ name }) => name)),
    ["mine.pdf"],
  );
});

test("a section merges without a version, keeps half-filled rows, and takes no field of the staff's", async () => {
  const { client } = await (await aCaseWithClient(staff)).invite();
  await atOnce(4, (n) =>
    save(client, "debts", { debts: { [`d${n}`]: { creditorName: `Lender ${n}`, priority: true } } }),
  );
  await save(client, "debtor", { firstName: " Dana ", feePayment: "waived", spouse: { venue: "other" } });
  assert.deepEqual(await wrongFields(save(client, "debtor", { lastName: "W", phone: "12" })), ["phone"]);
  await refused(save(client, "notes", {}), 404);
  const { status, answers } = await client.get("/portal");
  assert.deepEqual([status, answers.debtor], ["in_progress", { firstName: "Dana" }]);
  assert.equal(Object.keys(answers.debts.debts).length, 4);
  assert.deepEqual(answers.debts.debts.d0, { creditorName: "Lender 0" });
});

test("an SSN is stored only encrypted, and every reply has only its last four digits", async () => {
  const { path, edit, invite, dashboard, settle } = await aCaseWithClient(staff, {
    joint: true,
    jointDebtorName: "Lee Whitfield",
  });
  await edit("debtor", { ssn: "987-11-4321" });
  const { id, client } = await invite();
  const saved = await save(
    client,
    "debtor",
    { ssn: "987654321", spouse: { ssn: "987-65-4322" } },
    keyed("ssn"),
  );
  assert.deepEqual(saved.body.payload, { ssnLast4: "4321", spouse: { ssnLast4: "4322" } });
  await client.post("/portal/submit");
  const { conflicts } = await staff.post(`/intake/${id}/import`, undefined, keyed("import"));
  assert.deepEqual(conflicts, [
    { section: "debtor", field: "ssn", staffValue: "•••-••-4321", debtorValue: "•••-••-4321" },
  ]);
  const replies = [await client.get("/portal"), await staff.get(`/intake/${id}`), await dashboard()];
  assert.doesNotMatch(JSON.stringify(replies) + (await everythingStored()), /987-?(65|11)-?432/);

  await settle(conflicts[0], "debtor");
  assert.equal((await staff.post(`${path}/show-ssn`)).ssn, "987-65-4321");
  assert.equal((await staff.post(`${path}/show-ssn`, { person: "spouse" })).ssn, "987-65-4322");
});

test("submitting, even unfinished, locks the answers but not the uploads", async () => {
  const { invite, dashboard } = await aCaseWithClient(staff);
  const { id, client } = await invite();
  await refused(staff.send("POST", `/intake/${id}/import`), 422, "not_submitted");
  for (let time = 0; time < 2; time++)
    assert.deepEqual(await client.post("/portal/submit"), { status: "submitted" });
  await refused(save(client, "debtor", { firstName: "Late" }), 422, "already_submitted");

  const [row] = (await client.get("/portal")).documents;
  const file = await aPdf();
  for (let time = 0; time < 2; time++)
    await sendFile(client, file, { id: row.id, name: "Renamed", type: "packet" }, keyed("file"));
  const filed = (await dashboard()).documents.filter(({ fileName }) => fileName);
  assert.deepEqual(
    filed.map(({ name, type, status, updatedByName }) => [name, type, status, updatedByName]),
    [["Photo ID", "id", "received", "The client"]],
  );
});

test("an upload cannot reach another case's row", async () => {
  const [own, other] = [await aCaseWithClient(staff), await aCaseWithClient(staff)];
  const { documents } = await other.dashboard();
  const { client } = await own.invite();
  await sendFile(client, await aPdf(), { id: documents[0].id, caseId: other.caseId });
  assert.deepEqual((await other.dashboard()).documents, documents);
  assert.equal((await client.get("/portal")).otherFiles.length, 1);
});

test("what one link can store is limited, and a refusal leaves nothing behind", async () => {
  const { invite } = await aCaseWithClient(staff);
  const { id, client } = await invite();
  const rowsOf = (count, row) => Object.fromEntries(Array.from({ length: count }, (_, n) => [`r${n}`, row]));
  assert.deepEqual(
    await wrongFields(save(client, "debts", { debts: rowsOf(limits.intake.debts + 1, { amountCents: 1 }) })),
    ["debts"],
  );
  await refused(
    save(client, "debts", { debts: rowsOf(100, { othersToNotify: rowsOf(50, { name: "x".repeat(120) }) }) }),
    413,
  );

  const before = allFiles(settings.filesDir);
  const useUp = (what) =>
    db.rows(
      sql`update intakes set link_use = ${JSON.stringify({ saves: 0, files: 0, bytes: 0, [what]: limits.intake[what] })} where id = ${id}`,
    );
  for (const what of ["files", "bytes"]) {
    await useUp(what);
    assert.match((await refused(sendFile(client, await aPdf()), 413)).detail, /200 files, and 500 MB/);
  }
  await refused(sendFile(client, { name: "page.pdf", bytes: Buffer.from("<html></html>") }), 415);
  assert.deepEqual(allFiles(settings.filesDir), before);
  await useUp("saves");
  await refused(save(client, "debtor", {}), 429);
  assert.equal((await save((await invite()).client, "debtor", {})).status, 200);
});
