import { randomUUID } from "node:crypto";
import { fileForm } from "../../../dev/fileForm.js";
import { tokenIn } from "../../../rules/intake/intakeRequest.js";
import { steps } from "../../../rules/workflow/steps.js";
import { connect, outcomeAt } from "../partnerSteps.js";
import { aPdf } from "../testFiles.js";
import { aCase, newAddress } from "../testServer.js";

export async function tourRecord(client, collection, values, changes) {
  const path = `${collection}/${(await client.post(collection, values)).id}`;
  await client.put(path, { version: 1, ...changes });
  await client.get(path);
  await client.get(collection);
  await client.delete(`${path}?version=2`);
}

async function tourRecords({ client, path }) {
  const { id: caseId } = await client.get(path);
  const hearing = { caseId, title: "Hearing", type: "court", allDay: true, date: "2027-03-01" };
  await tourRecord(client, "/notes", { caseId, text: "Called." }, { text: "Called twice." });
  await tourRecord(client, "/debts", { caseId, creditorName: "Clinic", amountCents: 100 }, { secured: true });
  await tourRecord(client, "/tasks", { caseId, title: "Call back" }, { done: true });
  await tourRecord(client, "/events", hearing, { reminderMin: 60 });
  await tourRecord(client, `${path}/documents`, { name: "Lease" }, { required: true });

  const note = { method: "POST", path: "/notes", body: { caseId, text: "Waited." } };
  await client.post("/batch", { writes: Array.from({ length: 10 }, () => ({ ...note, key: randomUUID() })) });

  for (const { name } of steps) {
    const { version } = await client.get(`${path}/workflow/${name}`);
    await client.put(`${path}/workflow/${name}`, { version, reviewed: true });
  }
  await client.post(`${path}/show-ssn`, { person: "debtor" });
}

async function tourIntake({ client, clientFor, path }) {
  const { id, url } = await client.post(`${path}/intake`);
  await client.post(`/intake/${id}/email`, { email: newAddress(), url });
  const debtor = clientFor(tokenIn(url));
  await debtor.put("/portal/debtor", { payload: { phone: "(312) 555-0199" } });
  for (const { name } of steps) await debtor.put(`/portal/${name}`, { finished: true });
  await debtor.post("/portal/documents", fileForm(debtor, await aPdf()));
  await debtor.post("/portal/submit");
  await debtor.get("/portal");
  const [{ section, field }] = (await client.post(`/intake/${id}/import`)).conflicts;
  await client.get(`/intake/${id}`);
  await client.post(`/intake/${id}/settle`, { section, field, keep: "debtor" });
  await client.delete(`/intake/${id}/link`);
}

async function tourFiling({ server, client, path }) {
  const completed = { name: "completed.pdf", bytes: await client.get(`${path}/packet/forms/b106g`) };
  const { id } = await client.post(`${path}/packet/forms/b106g`, fileForm(client, completed));
  for (const ending of ["file", "preview"]) await client.get(`${path}/documents/${id}/${ending}`);
  const { id: packetDocId } = await client.post(`${path}/packet`, {});
  for (const ending of ["", "/ssn-statement", "/trustee"]) await client.get(`${path}/packet${ending}`);
  await client.get(`${path}/filing/package?officeCode=1&countyCode=17031&presumption=no`);

  await connect(client, "court");
  server.partners.court.behave("reject");
  await client.post(`${path}/filing`, { packetDocId });
  await outcomeAt(client, `${path}/filing`);
  await client.post(`${path}/filing/record`, {
    filed: true,
    caseNumber: "25-10432",
    petitionDate: "2025-03-04",
  });
}

async function tourCredit({ client, path }) {
  await connect(client, "credit");
  await client.post(`${path}/credit`, { consent: true });
  await outcomeAt(client, `${path}/credit`);
  await client.post(`${path}/credit/import`, {});
}

export async function tourCase(tour) {
  const { client, path } = tour;
  await client.post("/cases", aCase());
  await client.post(`${path}/open`);
  for (const stage of [tourRecords, tourIntake, tourFiling, tourCredit]) await stage(tour);
  await client.get(`${path}/history`);
  const { version } = (await client.get(`${path}/dashboard`)).case;
  await client.put(path, { version, trustee: "R. Castellano" });
  await client.post(`${path}/undo-filed`, { version: version + 1 });
  await client.delete(path);
}
