import assert from "node:assert/strict";
import { after, test } from "node:test";
import { PDFDocument } from "@cantoo/pdf-lib";
import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
import { fileForm } from "../../dev/fileForm.js";
import { atOnce, refused, wrongFields } from "../test/answers.js";
import { allFiles } from "../test/sampleInstallation.js";
import { aPdf, aPhoto, aSample, upload, withoutSamples } from "../test/testFiles.js";
import { aCase, startTestServer } from "../test/testServer.js";
import { separateFiles } from "./separateFiles.js";
import { addBlanks, pageTexts, preparedCase, SSN, textOf } from "./test/preparedCase.js";

const server = await startTestServer();
after(server.stop);
const { staff: withoutForms } = await server.newFirm();
const { staff, attorney, admin } = await server.newFirm();
await addBlanks(admin, ["b101", "b106g", "b121"]);

const digitsOf = (text) => text.replace(/[\s–-]/g, "");
const address = { street: "1 Main St", city: "Peoria", state: "IL", zip: "61602" };

async function bookmarksOf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pageOf = async ({ title, dest }) => [title, (await pdf.getPageIndex(dest[0])) + 1];
  const marks = await Promise.all((await pdf.getOutline()).map(pageOf));
  await pdf.destroy();
  return Object.fromEntries(marks);
}

async function completedOutside(answer) {
  const pdf = await PDFDocument.create();
  const [page, form] = [pdf.addPage(), pdf.getForm()];
  const field = form.createTextField("answer");
  field.setText(answer);
  field.addToPage(page, { x: 50, y: 600, width: 400, height: 20 });
  form.createButton("reset").addToPage("Reset the form", page, { x: 50, y: 50, width: 100, height: 20 });
  return { name: "completed.pdf", bytes: await pdf.save() };
}

const uploadForm = async (client, { path }, formId, answer) =>
  client.post(`${path}/packet/forms/${formId}`, fileForm(client, await completedOutside(answer)));

test("an empty case gives a draft, with every page marked and nothing answered for it", async () => {
  const { id } = await withoutForms.post("/cases", aCase());
  const { status, body } = await withoutForms.send("POST", `/cases/${id}/packet`);
  assert.deepEqual([status, body.type, body.isDraft, body.hasPetition], [201, "packet", true, false]);
  const pages = await pageTexts(await withoutForms.get(`/cases/${id}/documents/${body.id}/file`));
  assert.equal(pages.length, body.pageCount);
  for (const page of pages) assert.match(digitsOf(page), /DRAFT·NOTFORFILING/);
  assert.match(digitsOf(pages[1]), /RentsthehomeTOCOMPLETE/);
  assert.equal((await withoutForms.get(`/cases/${id}`)).status, "draft");
});

test("with no forms added, the packet is typeset in the official order, and says that it is not official", async () => {
  const prepared = await preparedCase(withoutForms, { chapter: 13 });
  const bytes = await prepared.bytesOf(await prepared.generate());
  const [marks, pages] = [await bookmarksOf(bytes), await pageTexts(bytes)];
  const typeset = [
    "About the debtor",
    "Summary of assets and liabilities",
    "Property",
    "Secured claims",
    "Unsecured claims",
    "Income",
    "Expenses",
    "Creditor matrix",
  ];
  assert.deepEqual(Object.keys(marks), ["Cover and contents", ...typeset, "Counseling certificate"]);
  for (const title of typeset) {
    assert.match(pages[marks[title] - 1], new RegExp(`${title} .* not an official form`));
    assert.match(pages[0], new RegExp(`${title} (For Form \\S+ )?${marks[title]} `));
  }
  const { items: debts } = await withoutForms.get(`/debts?caseId=${prepared.id}`);
  const owed = debts.reduce((sum, { amountCents }) => sum + amountCents, 0) / 100;
  assert.ok(
    pages
      .join()
      .includes(`Total liabilities ${owed.toLocaleString("en-US", { style: "currency", currency: "USD" })}`),
  );
});

test("F6: every letter of a name with ñ, ł and ễ prints, and one that cannot is reported", async () => {
  const prepared = await preparedCase(staff, { debtorName: "Begoña Małgorzata Nguyễn" });
  const bytes = await prepared.bytesOf(await prepared.generate());
  const [cover, petition] = await pageTexts(bytes);
  for (const page of [cover, petition])
    for (const name of ["Begoña", "Małgorzata", "Nguyễn"]) assert.ok(page.includes(name), name);

  await staff.post("/debts", { caseId: prepared.id, creditorName: "王 Trading", amountCents: 100, address });
  assert.ok((await prepared.generate()).toComplete.includes("Letters that cannot be printed: 王."));
});

test("the court's PDF has no whole number and no private paper, which go to Form 121 and the trustee", async () => {
  const prepared = await preparedCase(staff);
  const description = `Card 4111 1111 1111 1234 of ${SSN}`;
  await staff.post("/debts", {
    caseId: prepared.id,
    creditorName: "Acme 5500123498760001",
    amountCents: 100,
    description,
    address,
  });
  const certificate = (await prepared.documents()).find(({ checklistKey }) => checklistKey === "counseling");
  await upload(staff, prepared.id, await completedOutside("Adjusted gross income"), {
    id: certificate.id,
    type: "tax",
  });
  await upload(staff, prepared.id, await aPhoto({ orientation: 6 }), { type: "id" });

  const text = await textOf(await prepared.bytesOf(await prepared.generate()));
  assert.doesNotMatch(digitsOf(text), /987654329|411111111111|550012349876|Adjustedgross/);
  assert.match(text, /Card xxxx1234 of xxxx4329/);
  assert.match(
    await textOf(await staff.get(`${prepared.path}/packet/trustee`)),
    /Pay stubs[^]*Adjusted gross income/,
  );

  const stored = allFiles(server.services.settings.filesDir);
  const { body, headers } = await staff.send("GET", `${prepared.path}/packet/ssn-statement`);
  assert.match((await textOf(body)).replace(/\D/g, ""), /987654329/);
  assert.deepEqual(
    [headers.get("Cache-Control"), headers.get("Content-Type")],
    ["no-store", "application/pdf"],
  );
  assert.deepEqual(allFiles(server.services.settings.filesDir), stored);
  const [{ action, authorName }] = (await staff.get(`${prepared.path}/history`)).items;
  assert.deepEqual([action, authorName], ["makeSsnStatement", "Jordan Bell"]);
});

test("a packet is out of date once what it prints changes, but not through other work or the filing", async () => {
  const { id: caseId, path, generate, latest } = await preparedCase(staff);
  const save = async (where, changes) =>
    attorney.put(where, { version: (await attorney.get(where)).version, ...changes });
  const changes = [
    () => save(path, { trustee: "P. Hargrove" }),
    () => save(`${path}/workflow/debtor`, { payload: { ssn: "987-00-4329" } }),
    () => staff.post("/debts", { caseId, creditorName: "Acme", amountCents: 100, address }),
    () => uploadForm(staff, { path }, "b106c", "Homestead"),
  ];
  for (const change of changes) {
    await generate();
    assert.equal((await latest()).isCurrent, true);
    await change();
    assert.equal((await latest()).isCurrent, false, String(change));
  }

  const document = await generate();
  await staff.post("/notes", { caseId, text: "Signed today." });
  await upload(staff, caseId, await aPdf(), { type: "bank" });
  await save(path, { status: "filed", caseNumber: "27-10001", trustee: "D. Feldman" });
  const { document: kept, ...standing } = await latest();
  assert.deepEqual([kept.id, standing], [document.id, { isCurrent: true, hasPetition: true, unmet: [] }]);
});

test("a form is downloaded with its caption, and its upload takes its place with answers and without buttons", async () => {
  const prepared = await preparedCase(staff, { chapter: 13 });
  assert.match(await textOf(await staff.get(`${prepared.path}/packet/forms/b106g`)), /Dana Whitfield/);
  await refused(staff.send("GET", `${prepared.path}/packet/forms/b107`), 422, "no_blank");
  await refused(staff.send("POST", `${prepared.path}/packet/forms/b121`, fileForm(staff, await aPdf())), 404);

  await uploadForm(staff, prepared, "b106g", "A first try");
  await uploadForm(staff, prepared, "b106g", "Lease of a storage unit");
  await uploadForm(staff, prepared, "b113", "Sixty payments");
  const bytes = await prepared.bytesOf(await prepared.generate());
  const titles = Object.keys(await bookmarksOf(bytes));
  assert.equal(
    titles[titles.indexOf("Unsecured claims") + 1],
    "Schedule G: Contracts and Leases (Form 106G)",
  );
  const text = await textOf(bytes);
  assert.match(text, /Lease of a storage unit/);
  assert.doesNotMatch(text, /A first try|Reset the form|Sixty payments/);

  const apart = await separateFiles(
    { ...server.services, actor: staff.user },
    await staff.get(prepared.path),
  );
  assert.deepEqual(
    apart.map(({ formId }) => formId),
    ["b121", "b113"],
  );
  assert.match(await textOf(apart[1].bytes), /Sixty payments/);
});

test("a company's packet is typeset, and has a petition once the firm uploads one", async () => {
  const prepared = await preparedCase(staff, {
    debtorKind: "company",
    debtorName: "Harbor Print Works LLC",
    chapter: 11,
  });
  assert.equal((await prepared.generate()).hasPetition, false);
  await uploadForm(staff, prepared, "b201", "Signed petition");
  const document = await prepared.generate();
  assert.deepEqual(
    [document.templateId, document.hasPetition, document.isDraft],
    ["company-chapter-11", true, false],
  );
  assert.match(await textOf(await prepared.bytesOf(document)), /\nSigned petition\n[^]*Monthly operations/);
  await refused(staff.send("GET", `${prepared.path}/packet/ssn-statement`), 422);
});

test("a draft gives way to the next packet, one that could be signed is kept, and no upload passes for one", async () => {
  const { id, path, generate, documents } = await preparedCase(staff);
  const names = async () =>
    (await documents()).filter(({ type }) => type === "packet").map(({ name }) => name.replace(/ of .*/, ""));
  const debt = await staff.post("/debts", { caseId: id, creditorName: "No Address Inc", amountCents: 100 });
  await atOnce(2, () => generate());
  assert.deepEqual(await names(), ["Whitfield draft packet"]);

  await staff.delete(`/debts/${debt.id}`);
  await generate();
  const [first, repeat] = await atOnce(2, () => staff.post(`${path}/packet`, {}, { "Idempotency-Key": id }));
  assert.equal(repeat.id, first.id);
  assert.deepEqual(await names(), ["Earlier packet", "Whitfield filing packet"]);

  await staff.put(`${path}/documents/${first.id}`, { version: first.version, fileName: null });
  await upload(staff, id, await aPdf(), { id: first.id });
  await refused(staff.send("GET", `${path}/packet`), 404, "no_packet");
});

test("an unknown template or attorney, or too many pages, is refused", async () => {
  const { id } = await staff.post("/cases", aCase());
  const generate = (body) => staff.send("POST", `/cases/${id}/packet`, body);
  assert.deepEqual(await wrongFields(generate({ templateId: id })), ["templateId"]);
  assert.deepEqual(await wrongFields(generate({ attorneyId: staff.user.id })), ["attorneyId"]);
  const long = await aPdf({ pages: 1001 });
  for (const formId of ["b106c", "b107"])
    await staff.post(`/cases/${id}/packet/forms/${formId}`, fileForm(staff, long));
  assert.match((await refused(generate({}), 413)).detail, /2,000 pages/);
});

test(
  "scans and photos as people really send them all reach the trustee's packet",
  { skip: withoutSamples },
  async () => {
    const { id } = await staff.post("/cases", aCase());
    let pageCount = 1;
    for (const name of [
      "four-pages-a4.pdf",
      "image-only.pdf",
      "owner-password-only.pdf",
      "rotated-pages.pdf",
      "transparent.png",
    ])
      pageCount += (await upload(staff, id, aSample(name), { type: "tax" })).body.pageCount;
    const pages = await pageTexts(await staff.get(`/cases/${id}/packet/trustee`));
    assert.equal(pages.length, pageCount);
    assert.ok(pages.includes((await pageTexts(aSample("owner-password-only.pdf").bytes))[0]));
  },
);

test("typeset pages give no value to collateral that nobody has valued, and list creditors as the forms do", async () => {
  const { id: caseId } = await withoutForms.post("/cases", aCase());
  const loan = { caseId, amountCents: 777_700, secured: true, collateralDescription: "Pontoon boat" };
  for (const creditorName of ["Marina 10", "Marina 9"])
    await withoutForms.post("/debts", { ...loan, creditorName });
  const { id } = await withoutForms.post(`/cases/${caseId}/packet`, {});
  const pages = await pageTexts(await withoutForms.get(`/cases/${caseId}/documents/${id}/file`));
  const page = pages.find((text) => text.includes("Pontoon boat"));
  assert.match(page, /Marina 9.*Value to complete.*Marina 10/);
  assert.doesNotMatch(page, /Worth|unsecured/);
});
