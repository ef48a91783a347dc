import fs from "node:fs";
import { partnerLogin } from "../dev/partners/partnerLogin.js";
import { aCase } from "../server/test/testServer.js";
import {
  button,
  checkbox,
  choose,
  dialog,
  goOffline,
  goOnline,
  shown,
  tab,
  textbox,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

async function pickFile(page, label, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, label).click()]);
  await chooser.setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

async function downloadBy(page, label) {
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, label).click()]);
  return fs.readFileSync(await download.path(), "utf8");
}

test("an admin uploads a process, and sees it used in a new case and, offline, in an older one", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(firm.admin, "/account/firm");
  await button(page, /^Processes/).click();
  await pickFile(page, "Upload CSV", "Our way.csv", await downloadBy(page, /Sample CSV file/));
  await choose(page, "Chapter", "Chapter 7");
  await checkbox(page, /Add to every new case/).check();
  await button(page, "Add task").click();
  await textbox(page, "Task").fill("Order the transcripts");
  await choose(page, "Due", "Before the 341 meeting");
  await textbox(page, "Days").fill("21");
  await button(page, "Save process").click();
  await expect(button(page, /Our way Chapter 7 · 8 tasks and 2 documents Default/)).toBeVisible();

  const { id } = await firm.admin.post("/cases", aCase({ debtorName: "Ann Lee" }));
  await page.goto(`/cases/${id}/tasks`);
  await expect(shown(page, "Due 21 days before the 341 meeting")).toBeVisible();
  await tab(page, "Documents").click();
  await expect(shown(page, "Signed intake sheet")).toBeVisible();

  await page.goto(`${sampleCase.path}/tasks`);
  await expect(shown(page, "No tasks yet")).toBeVisible();
  await goOffline(page);
  await button(page, "Add from a process").click();
  await button(page, /Our way Adds 8 tasks and 2 documents/).click();
  await expect(shown(page, "0 of 8 done")).toBeVisible();
  await goOnline(page);
  await expect.poll(sampleCase.read).toMatchObject({ missingDocuments: 9 });
});

test("a process that a colleague saved meanwhile shows Changed elsewhere, and Overwrite keeps both changes", async ({
  firm: { admin },
  openApp,
}) => {
  const path = `/processes/${(await admin.post("/processes", { name: "Ours" })).id}`;
  const page = await openApp(admin, `/account/firm${path}`);
  await textbox(page, "Name").fill("Renamed");
  await admin.put(path, { version: 1, tasks: { a: { title: "Call" } } });
  await button(page, "Save process").click();
  await button(dialog(page, "Changed elsewhere"), "Overwrite").click();
  await expect
    .poll(() => admin.get(path))
    .toMatchObject({ name: "Renamed", tasks: { a: { title: "Call" } } });
});

test("an admin corrects a column, supplies the district, imports and exports", async ({ firm, openApp }) => {
  const page = await openApp(firm.admin, "/account/firm/import");
  const file = "Open matters\nParty;Chapter;Phone\nJosé Muñoz;Ch. 13;\nAnn Lee;Ch. 12;";
  await pickFile(page, "Choose CSV file", "old.csv", Buffer.from(file, "latin1"));
  await expect(page.getByRole("alert")).toContainText("not UTF-8");
  await button(page, "Cancel").click();

  await pickFile(page, "Choose CSV file", "old.csv", file);
  await choose(page, "Party", "Debtor name");
  await expect(shown(page, "Choose a district below to see the cases.")).toBeVisible();
  await choose(page, "Default district", "Northern District of Illinois", "ilnb");
  await expect(shown(page, "Chapter 13 · N.D. Ill.")).toBeVisible();
  await button(page, "Import 1 case").click();
  await expect(shown(page, "Imported 1 case")).toBeVisible();
  await expect(shown(page, "Chapter “Ch. 12”: Use 7, 11 or 13.")).toBeVisible();
  await button(page, "Import more").click();
  expect(await downloadBy(page, "Export case list")).toContain('"José Muñoz"');
});

test("an admin connects a client-management tool, and sees its contacts and then its outage", async ({
  server,
  firm,
  openApp,
}) => {
  const page = await openApp(firm.admin, "/account/firm/connections");
  const panel = page.getByRole("group", { name: "Client management" });
  await button(panel, "Connect").click();
  await textbox(page, "Username").fill(partnerLogin.username);
  await textbox(page, "Password").fill(partnerLogin.password);
  await choose(page, "Default chapter", "Chapter 7");
  await choose(page, "Default district", "Northern District of Illinois", "ilnb");
  await button(dialog(page, "Client management"), "Connect").click();
  await expect(panel).toContainText("Last synced");
  expect((await firm.staff.get("/cases?status=draft")).items).toHaveLength(3);

  server.partners.crm.mishaps = [{ status: 503 }];
  await button(panel, "Sync now").click();
  await expect(panel.getByRole("alert")).toContainText("The partner is out of service.");
});
