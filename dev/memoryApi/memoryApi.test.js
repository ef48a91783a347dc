import assert from "node:assert/strict";
import { test } from "node:test";
import { textOf } from "../../server/packets/test/preparedCase.js";
import { connect } from "../../server/test/partnerSteps.js";
import { aPdf } from "../../server/test/testFiles.js";
import { fileForm } from "../fileForm.js";
import { caseReadyToFile } from "../sampleFirm/caseReadyToFile.js";
import { createMemoryApi } from "./createMemoryApi.js";

const { admin, attorney } = await createMemoryApi().seedSampleFirm();
const { path, packetDocId } = await caseReadyToFile(attorney, await aPdf(), {
  debtorName: "Zoë O’Brien (Jr.)",
});

test("its PDFs name the case and list what the real ones would hold", async () => {
  await attorney.post(
    `${path}/documents`,
    fileForm(attorney, await aPdf(), { name: "2026 return", type: "tax" }),
  );
  for (const [address, words] of [
    [
      `documents/${packetDocId}/file`,
      /filing packet[^]*Zoe O.Brien \(Jr\.\)[^]*Voluntary Petition[^]*Creditor matrix/,
    ],
    ["packet/trustee", /2026 return/],
    ["packet/ssn-statement", /Form 121/],
    ["packet/forms/b107", /Form 107/],
  ])
    assert.match(await textOf(Uint8Array.from(await attorney.get(`${path}/${address}`))), words);
});

test("a sync brings in each new contact once, and leaves a deleted one out", async () => {
  const contacts = async () => (await admin.get("/cases?q=pruitt")).items;
  const sync = () => admin.post("/integrations/crm/sync", { defaultChapter: 7, defaultDistrict: "ilnb" });
  assert.match((await connect(admin, "crm")).lastError, /district/i);
  await sync();
  assert.equal((await sync()).lastError, null);
  assert.deepEqual(
    (await contacts()).map(({ chapter }) => chapter),
    [13],
  );
  assert.equal((await admin.get("/cases?q=ortega")).items.length, 1);

  await admin.delete(`/cases/${(await contacts())[0].id}`);
  await sync();
  assert.deepEqual(await contacts(), []);
});

test("it lists every partner, and one that is disconnected is not used", async () => {
  const { items } = await admin.get("/integrations");
  assert.deepEqual(
    items.map(({ provider }) => provider),
    ["credit", "court", "practice", "crm"],
  );
  for (const [provider, address] of [
    ["credit", "credit"],
    ["court", "filing"],
  ]) {
    await admin.put(`/integrations/${provider}`, { connected: false });
    const { body } = await attorney.send("POST", `${path}/${address}`, { consent: true, packetDocId });
    assert.equal(body.code, "partner_not_connected");
  }
});
