import assert from "node:assert/strict";
import path from "node:path";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { fileForm } from "../../dev/fileForm.js";
import { standInForm } from "../../dev/forms/blankForms.js";
import { sampleOffice } from "../../dev/sampleFirm/seedForms.js";
import { formById, officialForms } from "../../rules/forms/officialForms.js";
import { limits } from "../../rules/limits.js";
import { openPdf } from "../pdf/fillablePdf.js";
import { atOnce, refused, statusCounts, wrongFields } from "../test/answers.js";
import { allFiles } from "../test/sampleInstallation.js";
import { aPdf, aPdfOfSize, aPhoto } from "../test/testFiles.js";
import { startTestServer } from "../test/testServer.js";
import { storedMap } from "./fieldMaps.js";
import { listFirmForms } from "./firmForms.js";
import { bestBlank } from "./test/readBack.js";

const server = await startTestServer();
after(server.stop);
const { db, settings } = server.services;

const add = (client, file) => client.send("POST", "/firm/forms", fileForm(client, file));
const filesOf = (firm) => allFiles(path.join(settings.filesDir, firm.id));
const summary = formById("b106sum");

test("each blank is recognised by its contents, whatever its file is called", async () => {
  const { admin, staff } = await server.newFirm();
  for (const { id, edition } of officialForms) {
    const { body } = await add(admin, { ...(await bestBlank(id)), name: "download.pdf" });
    assert.deepEqual([body.formId, body.edition], [id, edition ?? "12/15"], body.detail);
  }
  assert.equal((await staff.get("/firm/forms")).items.length, officialForms.length);
});

test("a file that cannot be filled is refused with the reason, and the blank on file stays", async () => {
  const { admin, firm } = await server.newFirm();
  const { body: held } = await add(admin, await bestBlank(summary.id));
  const renamed = storedMap(summary.id);
  renamed[1].at(-1).boxes[0].name = "Renamed";
  const used = await openPdf((await bestBlank("b106g")).bytes);
  used.getForm().getTextField("Debtor 1").setText("Another Client");

  const newer = await refused(
    add(admin, await standInForm({ ...summary, edition: "12/27" })),
    422,
    "unknown_edition",
  );
  assert.match(newer.detail, /12\/27 edition of Form 106Sum.*only the 12\/15/);
  await refused(add(admin, await standInForm(summary, renamed)), 422, "unknown_fields");
  await refused(add(admin, await standInForm(formById("b113"), [[]])), 422, "unknown_fields");
  await refused(add(admin, await standInForm({ ...summary, number: "410" })), 422, "unknown_form");
  await refused(add(admin, { name: "used.pdf", bytes: await used.save() }), 422, "not_blank");
  await refused(add(admin, await aPdf()), 422, "unknown_form");
  await refused(add(admin, await aPhoto()), 415);
  await refused(add(admin, await aPdfOfSize(limits.blankFormBytes + 1)), 413);
  assert.deepEqual((await admin.get("/firm/forms")).items, [held]);
  assert.equal(filesOf(firm).length, 1);
});

test("a form added again, even at the same moment, leaves one file, and removing it leaves none", async () => {
  const { admin, firm } = await server.newFirm();
  const blank = await bestBlank(summary.id);
  assert.deepEqual(statusCounts(await atOnce(3, () => add(admin, blank))), { 201: 3 });
  const stored = await listFirmForms(db, firm.id);
  assert.deepEqual(
    filesOf(firm),
    stored.map(({ storagePath }) => path.basename(storagePath)),
  );

  const [{ id }] = (await admin.get("/firm/forms")).items;
  await admin.delete(`/firm/forms/${id}`);
  assert.deepEqual([filesOf(firm), await listFirmForms(db, firm.id)], [[], []]);
});

test("a blank whose edition has been superseded since it was added is no longer filled", async () => {
  const { admin, firm } = await server.newFirm();
  await add(admin, await bestBlank(summary.id));
  await db.rows(sql`update firm_forms set edition = '12/07' where firm_id = ${firm.id}`);
  assert.deepEqual(await listFirmForms(db, firm.id), []);
});

test("an admin changes the address and bar numbers field by field", async () => {
  const { admin, attorney, staff } = await server.newFirm();
  await admin.put("/firm/profile", sampleOffice);
  await admin.put("/firm/profile", { address: { street2: null, state: "wisconsin" } });
  await admin.put(`/firm/attorneys/${attorney.user.id}`, { barNumber: " 6301234 " });
  await admin.put(`/firm/attorneys/${attorney.user.id}`, { barState: "il" });
  assert.deepEqual(await wrongFields(admin.send("PUT", "/firm/profile", { address: { zip: "6" } })), [
    "address.zip",
  ]);
  await refused(admin.send("PUT", `/firm/attorneys/${staff.user.id}`, { barNumber: "1" }), 404);

  const { id, email } = attorney.user;
  assert.deepEqual(await staff.get("/firm/profile"), {
    name: "Reed & Bell Law",
    address: { street: "180 N Sample St", city: "Chicago", state: "WI", zip: "60601" },
    phone: sampleOffice.phone,
    attorneys: [{ id, name: "Avery Reed", email, barNumber: "6301234", barState: "IL" }],
  });
});
