import { randomUUID } from "node:crypto";
import { csvForm } from "../../../dev/csvForm.js";
import { fileForm } from "../../../dev/fileForm.js";
import { standInForm } from "../../../dev/forms/blankForms.js";
import { partnerLogin } from "../../../dev/partners/partnerLogin.js";
import { sampleLocalForm } from "../../../dev/sampleFirm/sampleLocalForm.js";
import { sampleAdmission, sampleOffice } from "../../../dev/sampleFirm/seedForms.js";
import { formById } from "../../../rules/forms/officialForms.js";
import { sampleProcessFile } from "../../../rules/tasks/sampleProcessFile.js";
import { eventually } from "../answers.js";
import { connect } from "../partnerSteps.js";
import { newAddress } from "../testServer.js";
import { tourRecord } from "./caseTour.js";

/** A colleague signs up, signs in in every way, joins the firm and is removed. */
export async function tourAccounts({ server: { mail }, clientFor, client }) {
  const visitor = clientFor();
  const [email, password] = [newAddress(), randomUUID()];
  await visitor.post("/auth/sign-up", { email, password, displayName: "Sam Newcomer" });
  await visitor.post("/auth/verify", { email, password, code: await mail.nextCodeFor(email) });
  await visitor.post("/auth/code", { email });
  const { token } = await visitor.post("/auth/verify", { email, code: await mail.nextCodeFor(email) });
  await clientFor(token).post("/auth/sign-out");
  await visitor.post("/auth/reset-code", { email });
  await visitor.post("/auth/reset", { email, password, code: await mail.nextCodeFor(email) });

  const colleague = clientFor((await visitor.post("/auth/sign-in", { email, password })).token);
  const { id } = await colleague.get("/me");
  await colleague.put("/me", { displayName: "Sam Colleague" });
  await colleague.put("/me/password", { currentPassword: password, newPassword: password });
  await client.post("/firm/invitations", { email: newAddress() });
  await colleague.post("/firms/join", { inviteCode: (await client.post("/firm/invite-code")).inviteCode });
  await client.put(`/members/${id}`, { role: "attorney" });
  await client.delete(`/members/${id}`);

  const founder = clientFor((await visitor.post("/auth/sign-in", { email, password })).token);
  await founder.post("/firms", { name: "Colleague Law", isAttorney: true });
}

export async function tourFirm({ client, userId }) {
  await client.put("/firm/profile", sampleOffice);
  await client.put(`/firm/attorneys/${userId}`, sampleAdmission);
  for (const part of ["health", "firm", "firm/profile", "members", "trustees", "creditors", "cases"])
    await client.get(`/${part}`);
}

export async function tourLibrary({ client }) {
  const blank = await client.post("/firm/forms", fileForm(client, await standInForm(formById("b106h"))));
  await client.get("/firm/forms");
  await client.delete(`/firm/forms/${blank.id}`);

  const { id } = await client.post("/packet-files", fileForm(client, await sampleLocalForm()));
  await client.put(`/packet-files/${id}`, { version: 1, matches: { 1: null } });
  await client.get(`/packet-files/${id}`);
  await client.get(`/packet-files/${id}/preview`);
  const template = await client.post("/packet-templates", { name: "Local", parts: [{ kind: "file", id }] });
  await client.put(`/packet-templates/${template.id}`, { version: 1, chapter: 13 });
  await client.get("/packet-templates");
  await client.get(template.fileRef);
  await client.delete(`/packet-templates/${template.id}?version=2`);
  await client.delete(`/packet-files/${id}?version=2`);

  const process = await client.post("/imports/processes", csvForm(client, sampleProcessFile));
  await tourRecord(client, "/processes", { name: "Ours", tasks: process.tasks }, { chapter: 7 });
  await client.delete(`/processes/${process.id}`);
}

export async function tourTransfers({ client }) {
  const file = `Name,Chapter,District\nClient ${randomUUID()},7,ilnb\nNo chapter,,ilnb`;
  await client.post("/imports/cases", csvForm(client, file));
  await client.get("/imports/progress");
  await client.get("/exports/cases");

  const synced = () =>
    eventually(async () => (await client.get("/integrations")).items.every(({ syncing }) => !syncing));
  await connect(client, "crm", { ...partnerLogin, defaultChapter: 7, defaultDistrict: "ilnb" });
  await synced();
  await client.post("/integrations/crm/sync", {});
  await synced();
}
