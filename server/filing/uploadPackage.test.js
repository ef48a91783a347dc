import assert from "node:assert/strict";
import { after, test } from "node:test";
import { strFromU8, unzipSync } from "fflate";
import { fileForm } from "../../dev/fileForm.js";
import { standInForm } from "../../dev/forms/blankForms.js";
import { caseReadyToFile } from "../../dev/sampleFirm/caseReadyToFile.js";
import { formById } from "../../rules/forms/officialForms.js";
import { refused, wrongFields } from "../test/answers.js";
import { aPdf } from "../test/testFiles.js";
import { startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);
const { admin, attorney } = await server.newFirm();
const codes = { officeCode: "1", countyCode: "17031", presumption: "no" };
const download = (path, query) =>
  attorney.send("GET", `${path}/filing/package?${new URLSearchParams(query)}`);

test("a joint case's package holds its PDFs and both lists, in the court's layout", async () => {
  await admin.post("/firm/forms", fileForm(admin, await standInForm(formById("b121"))));
  const couple = { debtorName: "Michał Peña", joint: true, jointDebtorName: "Thúy Nguyễn" };
  const { path } = await caseReadyToFile(attorney, await aPdf(), couple);
  const payload = {
    phone: null,
    address: {
      street: "12800 South Doctor Martin Luther King Junior Drive",
      street2: "Unit 4|B",
      city: "Chicago",
      zip: "60628",
    },
    spouse: {
      phone: null,
      otherNames: { one: { firstName: "Maria de los Angeles Guadalupe", lastName: "O’Neil" } },
    },
  };
  await attorney.put(`${path}/workflow/debtor`, { version: 1, payload });
  const [debt] = (await attorney.get("/debts")).items;
  await attorney.put(`/debts/${debt.id}`, { version: 1, amountCents: 5_000_001 });
  await refused(download(path, codes), 422, "packet_out_of_date");
  await attorney.post(`${path}/packet`, {});
  assert.deepEqual(
    await wrongFields(download(path, { officeCode: "12", countyCode: "Cook" })),
    Object.keys(codes),
  );

  const { headers, body } = await download(path, codes);
  assert.equal(headers.get("Cache-Control"), "no-store");
  const files = unzipSync(body);
  assert.deepEqual(Object.keys(files), [
    "Read me first.txt",
    "Debtor.txt",
    "Petition.pdf",
    "Form 121.pdf",
    "Creditor.txt",
  ]);
  const [statistics, ...people] = strFromU8(files["Debtor.txt"]).split("\n");
  assert.deepEqual(people, [
    "debt|db|Michal||Pena|||987-65-4321||1|12800 South Doctor Martin Luther King|Junior Drive|Unit 4/B|Chicago|IL|60628|17031|||||",
    "debt|jdb|Thuy||Nguyen|||987-65-4322||1|12800 South Doctor Martin Luther King|Junior Drive|Unit 4/B|Chicago|IL|60628|17031|||||",
    "alas|jdb|aka|Maria de los Angeles||O'Neil|||",
    "",
  ]);
  const fields = statistics.split("|");
  assert.deepEqual(
    [fields.length, fields.slice(0, 25).join("|"), fields[28]],
    [80, "stat||||i|||7|p|c|v||n|A|A|B|n||||n|||n|0.00", "50000.01"],
  );
  assert.match(strFromU8(files["Read me first.txt"]), /Maria de los Angeles Guadalupe/);
  assert.ok(strFromU8(files["Creditor.txt"]).startsWith(debt.creditorName));
  assert.equal((await attorney.get(`${path}/history`)).items[0].action, "uploadPackageMade");
});

test("an emergency package answers no question by default", async () => {
  const { path } = await caseReadyToFile(attorney, await aPdf());
  await attorney.put(`${path}/workflow/debtor`, { version: 1, payload: { feePayment: null } });
  await attorney.post(`${path}/packet`, { templateId: "emergency" });
  assert.match((await refused(download(path, codes), 422)).detail, /how the filing fee is paid/);
});
