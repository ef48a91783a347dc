import assert from "node:assert/strict";
import { after, test } from "node:test";
import { fileForm } from "../../dev/fileForm.js";
import { sampleLocalForm } from "../../dev/sampleFirm/sampleLocalForm.js";
import { refused, wrongFields } from "../test/answers.js";
import { aPdf, aPhoto } from "../test/testFiles.js";
import { aCase, startTestServer } from "../test/testServer.js";
import { pageTexts, preparedCase, textOf } from "./test/preparedCase.js";

const server = await startTestServer();
after(server.stop);

const MATRIX = { kind: "matrix" };
const addFile = (admin, file) => admin.post("/packet-files", fileForm(admin, file));

test("a firm's template with a flat and a fillable PDF is used in the cases that it fits", async () => {
  const { admin, staff } = await server.newFirm();
  const retainer = await addFile(admin, await aPdf({ name: "Retainer.pdf" }));
  const local = await addFile(admin, await sampleLocalForm());
  assert.deepEqual([retainer.name, retainer.fields], ["Retainer", []]);
  assert.deepEqual(
    local.fields.map(({ match }) => match),
    [
      "district",
      "debtorNames",
      "caseNumber",
      "isChapter7",
      "isChapter11",
      "isChapter13",
      null,
      "attorneyName",
      null,
    ],
  );
  await admin.put(`/packet-files/${local.id}`, { version: 1, matches: { 9: "firmName" } });
  assert.match(await textOf(await admin.get(`/packet-files/${local.id}/preview`)), /9 Firm's name/);

  const parts = [local, retainer].map(({ id }) => ({ kind: "file", id }));
  const template = await admin.post("/packet-templates", { name: "Ours", district: "ilnb", parts });
  const prepared = await preparedCase(staff, { debtorName: "Thúy Nguyễn" });
  const document = await prepared.generate();
  assert.equal(document.templateId, template.id);
  assert.deepEqual(document.toComplete, [`${local.name}, 1 field to check or fill in by hand.`]);
  const [filled, ...rest] = await pageTexts(await prepared.bytesOf(document));
  assert.match(
    filled,
    /Northern District of Illinois.*Thúy Nguyễn.* X Chapter 7 Chapter 11 Chapter 13 .*Avery Reed Reed & Bell Law/,
  );
  assert.deepEqual(rest, ["Statement page 1"]);

  await refused(admin.send("DELETE", `/packet-files/${local.id}`), 422, "file_in_use");
  await admin.delete(`/packet-templates/${template.id}`);
  await admin.delete(`/packet-files/${local.id}`);
  assert.equal((await prepared.latest()).isCurrent, true);
});

test("a value too long for its box goes whole on an attached sheet", async () => {
  const { admin } = await server.newFirm();
  const local = await addFile(admin, await sampleLocalForm());
  const debtorName = "Wilhelmina ".repeat(10).trim();
  const { id } = await admin.post("/cases", aCase({ debtorName, joint: true, jointDebtorName: debtorName }));
  const [form, sheet] = await pageTexts(await admin.get(`/packet-files/${local.id}/preview?caseId=${id}`));
  assert.match(form, /See attached note 2/);
  assert.ok(sheet.endsWith(`Note 2, In re ${debtorName} and ${debtorName}`));
});

test("a template refuses what would leak or cannot be built, a stale save, and anyone but an admin", async () => {
  const [{ admin, staff }, rival] = [await server.newFirm(), await server.newFirm()];
  const theirs = await addFile(rival.admin, await sampleLocalForm());
  const wrongParts = [
    [],
    "matrix",
    [MATRIX, MATRIX],
    [{ kind: "form", id: "b121" }],
    [{ kind: "form", id: "b101", isApart: true }],
    [{ kind: "document", name: "pay STUBS" }],
    [{ kind: "file", id: theirs.id }],
  ];
  for (const parts of wrongParts)
    assert.deepEqual(await wrongFields(admin.send("POST", "/packet-templates", { name: "Ours", parts })), [
      "parts",
    ]);
  await refused(staff.send("POST", "/packet-templates", { name: "Ours", parts: [MATRIX] }), 403);
  await refused(admin.send("POST", "/packet-files", fileForm(admin, await aPhoto())), 415);
  for (const matches of [{ 1: "ssn" }, { 1: "isJoint" }, { 99: null }, []]) {
    const saving = rival.admin.send("PUT", `/packet-files/${theirs.id}`, { version: 1, matches });
    assert.deepEqual(await wrongFields(saving), ["matches"]);
  }
  const ownCase = await admin.post("/cases", aCase());
  await refused(rival.admin.send("GET", `/packet-files/${theirs.id}/preview?caseId=${ownCase.id}`), 404);

  const { id } = await admin.post("/packet-templates", { name: "Ours", chapter: 7, parts: [MATRIX] });
  const saved = await admin.put(`/packet-templates/${id}`, { version: 1, chapter: null });
  assert.deepEqual([saved.name, saved.chapter, saved.parts], ["Ours", null, [MATRIX]]);
  await refused(admin.send("PUT", `/packet-templates/${id}`, { version: 1, name: "Late" }), 409);
});

test("each template, built in or not, can be read at its fileRef", async () => {
  const { admin: owner } = await server.newFirm();
  await owner.post("/packet-templates", { name: "Local", parts: [{ kind: "matrix" }] });
  const { items } = await owner.get("/packet-templates");
  assert.deepEqual(await Promise.all(items.map(({ fileRef }) => owner.get(fileRef))), items);
});
