import { steps } from "../../rules/workflow/steps.js";
import { fileForm } from "../fileForm.js";
import { sampleHousehold } from "./sampleHousehold.js";

/** For tests, on either api: a ready case whose packet holds the uploaded `petition`, a file. */
export async function caseReadyToFile(client, petition, fields) {
  const caseRecord = await client.post("/cases", {
    chapter: 7,
    debtorName: "Dana Whitfield",
    district: "ilnb",
    ...fields,
  });
  const { id } = caseRecord;
  const path = `/cases/${id}`;
  const { debts, ...payloads } = sampleHousehold(caseRecord, 1);
  await client.post("/debts", { caseId: id, ...debts.at(-1) });
  for (const { name } of steps)
    await client.put(`${path}/workflow/${name}`, { version: 0, payload: payloads[name], reviewed: true });
  for (const row of (await client.get(`${path}/documents`)).items)
    await client.delete(`${path}/documents/${row.id}`);
  await client.post(`${path}/packet/forms/b101`, fileForm(client, petition));
  return { id, path, packetDocId: (await client.post(`${path}/packet`, {})).id };
}
