import fs from "node:fs";
import { strFromU8, unzipSync } from "fflate";
import { partnerLogin } from "../dev/partners/partnerLogin.js";
import { caseReadyToFile } from "../dev/sampleFirm/caseReadyToFile.js";
import { connect } from "../server/test/partnerSteps.js";
import { aPdf } from "../server/test/testFiles.js";
import { button, checkbox, choose, dialog, goOffline, shown, textbox } from "./support/actions.js";
import { test as base, expect } from "./support/fixtures.js";
import { passwordBox, storedText } from "./support/steps.js";

const test = base.extend({
  readyCase: async ({ firm }, use) => use(await caseReadyToFile(firm.staff, await aPdf())),
  async court({ server: { partners }, firm }, use) {
    await connect(firm.admin, "court");
    partners.court.received.length = 0;
    await use(partners.court);
    partners.court.behave("accept");
  },
});

const fileButton = (page) => button(page, "File with the court");

async function file(page) {
  await fileButton(page).click();
  await checkbox(page, /complete and signed/).check();
  await button(page, "File now").dblclick();
}

test("check 8: staff see no File button, and an attorney's is disabled offline", async ({
  firm,
  court: _connected,
  readyCase,
  openApp,
}) => {
  const [staffPage, page] = await Promise.all(
    [firm.staff, firm.attorney].map((member) => openApp(member, `${readyCase.path}/packet`)),
  );
  await expect(button(staffPage, "Generate again")).toBeVisible();
  await expect(button(staffPage, /^File|Record a filing|upload package/)).toHaveCount(0);

  await expect(fileButton(page)).toBeEnabled();
  await goOffline(page);
  await expect(page.getByText(/filing.* needs a connection/i)).toBeVisible();
  for (const name of [/^File with/, /^Record a filing/, /^Get the upload package/])
    await expect(button(page, name)).toBeDisabled();
});

test("check 9: a rejection shows the court's message and the case stays ready; an acceptance gives a receipt", async ({
  firm,
  court,
  readyCase,
  openApp,
}) => {
  const page = await openApp(firm.attorney, `${readyCase.path}/packet`);
  await fileButton(page).click();
  await button(page, "File now").click();
  await expect(shown(page, "Confirm this before filing.")).toBeVisible();
  await button(page, "Cancel").click();

  court.behave("reject");
  await file(page);
  await expect(page.getByRole("alert")).toContainText(
    /The court rejected this filing.*signature is missing.*The case is still ready/,
  );
  expect((await firm.staff.get(readyCase.path)).status).toBe("ready");

  court.behave("stall");
  await file(page);
  await expect(shown(page, "Filing pending")).toBeVisible();
  await expect(fileButton(page)).toHaveCount(0);
  court.behave("accept");
  await expect(shown(page, "The court accepted this filing")).toBeVisible();
  await expect(shown(page, (await firm.staff.get(readyCase.path)).caseNumber)).toBeVisible();
  expect(court.received).toHaveLength(2);
  await button(page, "See the deadlines").click();
  const [deadline] = (await firm.staff.get("/events")).items;
  await expect(page.getByText(deadline.title).filter({ visible: true }).first()).toBeVisible();
});

test("an attorney settles an unanswered filing from the docket", async ({
  firm,
  court,
  readyCase,
  openApp,
}) => {
  court.behave("stall");
  await firm.attorney.post(`${readyCase.path}/filing`, { packetDocId: readyCase.packetDocId });
  const page = await openApp(firm.attorney, `${readyCase.path}/packet`);
  await button(page, "Record what the docket shows").click();
  await page.getByRole("radio", { name: "No" }).click();
  await button(page, "Record").click();
  await expect(shown(page, "Nothing was filed")).toBeVisible();
  await expect(fileButton(page)).toBeEnabled();
});

test("with no gateway, an attorney downloads the upload package and records the filing", async ({
  firm,
  readyCase,
  openApp,
}) => {
  const page = await openApp(firm.attorney, `${readyCase.path}/packet`);
  await expect(fileButton(page)).toBeDisabled();
  await button(page, /^Get the upload package/).click();
  await textbox(page, "Office code").fill("1");
  await textbox(page, "County code").fill("17031");
  await choose(page, "Presumption of abuse", "Does not arise");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Download package").click(),
  ]);
  expect(strFromU8(unzipSync(fs.readFileSync(await download.path()))["Debtor.txt"])).toContain(
    "|Dana||Whitfield|||987-65-4321||1|",
  );
  expect(await storedText(page)).not.toContain("987-65-4321");

  await button(page, /^Record a filing/).click();
  await textbox(page, "Case number").fill("27-10432");
  await button(page, "Record").click();
  await expect(page.getByRole("group", { name: "Filing receipt" })).toContainText("27-10432");
  await expect(shown(page, "This case is filed")).toBeInViewport();
});

test("an admin connects and disconnects the bureau and the court", async ({ firm, openApp }) => {
  const page = await openApp(firm.admin, "/account/firm/connections");
  for (const name of ["Credit reports", "Court filing"]) {
    const panel = page.getByRole("group", { name });
    await button(panel, "Connect").click();
    await textbox(page, "Username").fill(partnerLogin.username);
    await passwordBox(page).fill(partnerLogin.password);
    await button(dialog(page, name), "Connect").click();
    await expect(shown(panel, "Connected")).toBeVisible();
    expect(await storedText(page)).not.toContain(partnerLogin.password);
    await button(panel, "Disconnect").click();
    await button(dialog(page, /^Disconnect/), "Disconnect").click();
    await expect(shown(panel, "Not connected")).toBeVisible();
  }
  const attorneyPage = await openApp(firm.attorney, "/account/firm/connections");
  await expect(attorneyPage.getByText(/Only a firm admin/)).toBeVisible();
  await expect(button(attorneyPage, "Connect")).toHaveCount(0);
});
