import { fileForm } from "../../../dev/fileForm.js";
import { courtBlank, standInForm } from "../../../dev/forms/blankForms.js";
import { sampleCompany } from "../../../dev/sampleFirm/sampleCompany.js";
import { sampleHousehold } from "../../../dev/sampleFirm/sampleHousehold.js";
import { formById } from "../../../rules/forms/officialForms.js";
import { steps } from "../../../rules/workflow/steps.js";
import { inReadingOrder, readTextRuns } from "../../pdf/pageText.js";
import { aPdf, upload } from "../../test/testFiles.js";
import { aCase } from "../../test/testServer.js";

export const SSN = "987-65-4329";

/** Each page's text, as another PDF reader finds it. */
export const pageTexts = async (bytes) => (await readTextRuns(bytes)).map(inReadingOrder);

export const textOf = async (bytes) => (await pageTexts(bytes)).join("\n");

export async function addBlanks(admin, formIds) {
  for (const form of formIds.map(formById))
    await admin.post("/firm/forms", fileForm(admin, courtBlank(form) ?? (await standInForm(form))));
}

/** A case with every step complete and every required document in, and ways to ask about its packet. */
export async function preparedCase(client, changes) {
  const caseRecord = await client.post("/cases", aCase(changes));
  const { id } = caseRecord;
  const path = `/cases/${id}`;
  const isCompany = caseRecord.debtorKind === "company";
  const { debts, ...payloads } = (isCompany ? sampleCompany : sampleHousehold)(caseRecord, 0);
  if (!isCompany) payloads.debtor.ssn = SSN;
  for (const debt of debts) await client.post("/debts", { caseId: id, ...debt });
  for (const { name } of steps)
    await client.put(`${path}/workflow/${name}`, { version: 0, payload: payloads[name], reviewed: true });

  const documents = async () => (await client.get(`${path}/documents`)).items;
  const paper = await aPdf();
  for (const row of await documents()) if (row.required) await upload(client, id, paper, { id: row.id });

  return {
    id,
    path,
    documents,
    generate: (choices = {}) => client.post(`${path}/packet`, choices),
    latest: () => client.get(`${path}/packet`),
    bytesOf: (document) => client.get(`${path}/documents/${document.id}/file`),
  };
}
