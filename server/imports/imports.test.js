import assert from "node:assert/strict";
import { after, test } from "node:test";
import { parse } from "csv-parse/sync";
import { csvForm } from "../../dev/csvForm.js";
import { allPages, atOnce, refused } from "../test/answers.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);

const importAs = (client, text, fields, headers) =>
  client.post("/imports/cases", csvForm(client, text, fields), headers);
const manyCases = (count) =>
  `Name,Chapter,District\n${Array.from({ length: count }, (_, place) => `Client ${place},7,ilnb`).join("\n")}`;

test("an imported case is in every way like one that was typed in, but is nobody's recent case", async () => {
  const { admin, attorney } = await server.newFirm();
  await admin.post("/processes", {
    name: "Ours",
    isDefault: true,
    tasks: { a: { title: "Call", due: "afterPetition", days: 2 } },
    documents: { a: { name: "Intake sheet" } },
  });
  const dates = { petitionDate: "2026-03-04", first341Date: "2026-04-06" };
  const file = "First,Last,Ch.,Court,Date filed,341 date\nDana,Whitfield,Ch. 13,N.D. Ill.,3/4/26,Apr 6 2026";
  assert.deepEqual(await importAs(admin, file), { created: 1, skipped: 0, problems: [] });
  const [imported] = (await admin.get("/cases?q=whitf")).items;
  const typed = await attorney.post("/cases", aCase({ chapter: 13, ...dates }));

  async function everythingOf({ id }) {
    const parts = {
      ...(await admin.get(`/cases/${id}/dashboard`)),
      history: (await admin.get(`/cases/${id}/history`)).items,
    };
    const ownToIt = /^(id|caseId|recordId|createdAt|updatedAt|updatedByName|authorName)$/;
    const asText = (record) =>
      JSON.stringify(record, (key, value) => (ownToIt.test(key) ? undefined : value));
    return Object.values(parts).flat().map(asText).sort();
  }
  assert.deepEqual(await everythingOf(imported), await everythingOf(typed));
  assert.equal(imported.lastOpenedAt, null);
});

test("any admin imports filed and closed cases with their contact details, and nobody else imports", async () => {
  const { admin, attorney } = await server.newFirm();
  const file =
    "Client,Case No.,Status,Phone,City\nAnn Lee,26-1,Filed,312-555-0142,Berwyn\nBo Ray,19-2,Discharged,,";
  const defaults = { defaultChapter: "7", defaultDistrict: "ilnb" };
  await refused(attorney.send("POST", "/imports/cases", csvForm(attorney, file, defaults)), 403);
  const preview = await importAs(admin, file, { ...defaults, dryRun: "true" });
  assert.deepEqual(
    [preview.created, preview.mapping.caseNumber, await allPages(admin, "/cases")],
    [2, "Case No.", []],
  );

  await importAs(admin, file, defaults);
  const [closed, filed] = await allPages(admin, "/cases");
  assert.deepEqual([filed.status, closed.status, closed.missingDocuments], ["filed", "closed", 0]);
  await refused(admin.send("DELETE", `/cases/${closed.id}`), 422, "case_filed");
  const { payload } = await admin.put(`/cases/${filed.id}/workflow/debtor`, {
    version: 1,
    payload: { email: "a@example.com" },
  });
  assert.deepEqual([payload.phone, payload.address.city], ["312-555-0142", "Berwyn"]);
});

test("a row is skipped by its district and number, or without a number by its name and chapter", async () => {
  const { admin } = await server.newFirm();
  await admin.post("/cases", aCase({ debtorName: "José Muñoz", caseNumber: "1:26-bk-00123-KT" }));
  const rows = [
    "Other Name;7;ilnb;26-123",
    "MUNOZ, Jose;7;wieb;",
    "Other Name;7;wieb;26-123",
    "José Muñoz;13;ilnb;",
    "José Muñoz;13;ilnb;",
  ];
  const file = `Name;Chapter;District;Case number\n${rows.join("\n")}`;
  assert.deepEqual(await importAs(admin, file), { created: 2, skipped: 3, problems: [] });
  assert.deepEqual(await importAs(admin, file), { created: 0, skipped: 5, problems: [] });
});

test("imports of one file at the same moment add each case once", async () => {
  const { admin } = await server.newFirm();
  const answers = await atOnce(3, () => importAs(admin, manyCases(520)));
  assert.deepEqual(answers.map(({ created }) => created).sort(), [0, 0, 520]);
  assert.equal(parse(await admin.get("/exports/cases"), { bom: true }).length, 521);
  assert.deepEqual(await admin.get("/imports/progress"), { running: null });
});

test("a repeat under one key gets the first answer, and another file under that key adds nothing", async () => {
  const { admin } = await server.newFirm();
  const key = { "Idempotency-Key": "one" };
  const answers = await atOnce(2, () => importAs(admin, manyCases(3), {}, key));
  assert.deepEqual(
    answers.map(({ created }) => created),
    [3, 3],
  );
  await refused(admin.send("POST", "/imports/cases", csvForm(admin, manyCases(5)), key), 422, "key_reused");
  assert.equal((await allPages(admin, "/cases")).length, 3);
});

test("an export runs no formula, holds no SSN, and imports again unchanged", async () => {
  const { admin, attorney } = await server.newFirm();
  const filed = { status: "filed", petitionDate: "2026-03-04", first341Date: "2026-04-06" };
  for (const changes of [
    { debtorName: '=HYPERLINK("x";"y")', trustee: "'+1, Jr.", caseNumber: "-5" },
    { debtorName: "@Home Goods", debtorKind: "company", chapter: 11, chapter11Kind: "subchapter_v" },
    { debtorName: "Thúy Nguyễn", joint: true, jointDebtorName: "An Nguyễn", caseNumber: "26-1", ...filed },
    { debtorName: "Thúy Nguyễn", trustee: "TBD" },
    { debtorName: "Total" },
    { debtorName: "Null" },
    { caseNumber: "19-2", status: "closed" },
  ]) {
    const { id } = await attorney.post("/cases", aCase(changes));
    const payload = { phone: "+1 312 555 0142", ssn: "123-45-6789", address: { zip: "02134", state: "MA" } };
    await attorney.put(`/cases/${id}/workflow/debtor`, { version: 0, payload });
  }
  const exported = String(await admin.get("/exports/cases"));
  assert.deepEqual(
    parse(exported, { bom: true })
      .flat()
      .filter((cell) => /^[=+@-]|6789/.test(cell)),
    [],
  );
  assert.deepEqual(await importAs(admin, exported), { created: 0, skipped: 7, problems: [] });

  const { admin: newcomer } = await server.newFirm();
  await importAs(newcomer, exported);
  assert.equal(String(await newcomer.get("/exports/cases")), exported);
});

test("problems come in the file's order, whichever batch they are in", async () => {
  const { admin } = await server.newFirm();
  const file = manyCases(160).replace(/(Client (?:3|70|159)),7/g, "$1,9");
  const { created, problems } = await importAs(admin, file);
  assert.deepEqual([created, problems.map(({ row }) => row)], [157, [5, 72, 161]]);
});

test("the export answers its own ETag with 304 until a case or its contact details change", async () => {
  const { admin } = await server.newFirm();
  const path = `/cases/${(await admin.post("/cases", aCase())).id}`;
  for (const change of [
    () => admin.put(path, { version: 1, trustee: "R. Castellano" }),
    () => admin.put(`${path}/workflow/debtor`, { version: 0, payload: { phone: "312-555-0142" } }),
    () => admin.put(`${path}/workflow/debtor`, { version: 1, payload: { phone: "312-555-0143" } }),
    () => admin.delete(path),
  ]) {
    const known = { "If-None-Match": (await admin.send("GET", "/exports/cases")).headers.get("ETag") };
    const statusNow = async () => (await admin.send("GET", "/exports/cases", undefined, known)).status;
    assert.equal(await statusNow(), 304);
    await change();
    assert.equal(await statusNow(), 200);
  }
});
