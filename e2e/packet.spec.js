import fs from "node:fs";
import { sampleLocalForm } from "../dev/sampleFirm/sampleLocalForm.js";
import { addBlanks, pageTexts, preparedCase, textOf } from "../server/packets/test/preparedCase.js";
import { aPdf } from "../server/test/testFiles.js";
import { button, choose, dialog, goOffline, heading, shown, tab, textbox } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { expectAccessible } from "./support/pageFaults.js";
import { changeTrustee } from "./support/steps.js";

async function pick(page, label, { name, bytes }) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, label).click()]);
  await chooser.setFiles({ name, buffer: Buffer.from(bytes), mimeType: "application/pdf" });
}

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, label).click()]);
  return fs.readFileSync(await file.path());
}

test("F6: a failed requirement leads to its fix, and the packet then prints every letter", async ({
  firm: { staff },
  openApp,
}) => {
  const debtorName = "Begoña Małgorzata Nguyễn";
  const { id, path } = await preparedCase(staff, { debtorName });
  const address = { street: "1 Main St", city: "Peoria", state: "IL" };
  await staff.post("/debts", { caseId: id, creditorName: "Acme Loans", amountCents: 5000, address });
  const page = await openApp(staff, path);
  await button(page, "Packet").click();
  await button(page, "Generate draft").click();
  await expect(shown(page, "Nguyễn draft packet.pdf")).toBeVisible();
  await expectAccessible(page);

  await button(page, /Complete the address of Acme Loans/).click();
  await textbox(page, "ZIP code").fill("61602");
  await button(page, "Save changes").click();
  await expect(shown(page, "Out of date")).toBeVisible();
  await button(page, "Generate again").click();
  await expect(shown(page, "Nguyễn filing packet.pdf")).toBeVisible();
  await expect(shown(page, "Out of date")).toBeHidden();
  expect(await textOf(await download(page, "Download the packet"))).toContain(debtorName);
  expect(String(await download(page, /Creditor.txt/))).toMatch(
    /^Acme Loans\n1 Main St\nPeoria, IL 61602\n\n/,
  );
});

test("a form is completed outside and takes its place; offline, an edit outdates the packet", async ({
  firm: { staff, admin },
  openApp,
}) => {
  await addBlanks(admin, ["b106g"]);
  const { path, latest, bytesOf } = await preparedCase(staff);
  const page = await openApp(staff, path);
  await button(page, "Next: review and file").click();
  await button(page, /Schedule G/).click();
  await button(page, "Download with caption").click();
  expect(await textOf(await download(page, "Download"))).toContain("Dana Whitfield");
  await button(page, "Back").click();
  await button(page, /Schedule G/).click();
  await pick(page, "Upload completed form", await aPdf({ pages: 3 }));
  await expect(shown(page, "Form 106G uploaded")).toBeVisible();
  await button(page, "Generate PDF").click();
  await expect(button(page, "View")).toBeVisible();
  expect(await textOf(await bytesOf((await latest()).document))).toContain("Statement page 3");

  await goOffline(page);
  await button(page, "Back").click();
  await changeTrustee(page, "P. Hargrove");
  await button(page, "Packet").click();
  await expect(shown(page, "Out of date")).toBeVisible();
  await expect(shown(page, "Making or filing a packet needs a connection.")).toBeVisible();
  await expect(button(page, "Generate again")).toBeDisabled();
  await expect(button(page, /Trustee packet/)).toBeDisabled();
});

test("an admin uploads a fillable local form, and a case's packet uses it", async ({
  firm: { staff, admin },
  openApp,
}) => {
  const { path, documents } = await preparedCase(staff);
  const page = await openApp(admin, "/account/firm");
  await button(page, /Packet templates/).click();
  await pick(page, "Upload a PDF", await sampleLocalForm());
  await choose(page, "9. Text9", "Firm's name", "firm");
  await expect(shown(page, "Saved")).toBeVisible();
  await tab(page, "Preview").click();
  await choose(page, "Preview with", "Dana Whitfield");
  await expect(page.locator("canvas")).toBeVisible();
  await button(page, "Back").click();

  await button(page, "Copy Emergency petition").click();
  await textbox(page, "Name").fill("Chicago short filing");
  await choose(page, "District", "Northern District of Illinois", "ilnb");
  await button(page, "Add a part").click();
  await button(dialog(page, "Add a part"), /Verification of creditor matrix/).click();
  await button(page, /^Move Verification .* up$/).click();
  await button(page, "Require a document").click();
  await page.getByLabel("Search, or name a document").fill("Car title");
  await button(page, "Car title").click();
  await button(page, "Close").click();
  await button(page, "Keep editing").click();
  await button(page, "Save template").click();
  await expect(button(page, /Chicago short filing/)).toContainText("N.D. Ill. · 4 parts");

  const colleague = await openApp(staff, `${path}/packet`);
  await expect(colleague.getByRole("combobox", { name: "Template" })).toContainText("Chicago short filing");
  await button(colleague, "Generate draft").click();
  const pages = await pageTexts(await download(colleague, "Download the packet"));
  expect(pages.at(-2)).toMatch(/Dana Whitfield.*VERIFICATION OF CREDITOR MATRIX.*Avery Reed Reed & Bell Law/);

  await button(colleague, /Car title received/).click();
  await button(dialog(colleague, "Add it to the checklist?"), "Add").click();
  await expect(heading(colleague, "Still needed")).toBeVisible();
  await expect.poll(documents).toContainEqual(expect.objectContaining({ name: "Car title", required: true }));
});
