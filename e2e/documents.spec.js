import fs from "node:fs";
import sharp from "sharp";
import { aPdf, aPhoto, aSample, upload, withoutSamples } from "../server/test/testFiles.js";
import { aCase } from "../server/test/testServer.js";
import { button, choose, dialog, goOffline, goOnline, shown, tab, textbox } from "./support/actions.js";
import { expect, test as base } from "./support/fixtures.js";
import { expectAccessible } from "./support/pageFaults.js";

const test = base.extend({
  /** A case with four required documents, of which only "Pay stubs" is missing, open on its Documents tab. */
  async paperwork({ firm: { staff }, openApp }, use) {
    const { id: caseId } = await staff.post("/cases", aCase());
    const path = `/cases/${caseId}/documents`;
    const { items } = await staff.get(path);
    for (const { id } of items.slice(4)) await staff.delete(`${path}/${id}`);
    for (const { id } of items.slice(0, 3)) await upload(staff, caseId, await aPdf({ pages: 30 }), { id });
    const named = async (name) => (await staff.get(path)).items.find((each) => each.name === name);
    const bytesOf = async (name) => staff.get(`${path}/${(await named(name)).id}/file`);
    await use({ page: await openApp(staff, path), staff, caseId, named, bytesOf });
  },
});

async function pick(page, files, label = "Choose file") {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, label).first().click(),
  ]);
  await chooser.setFiles(files.map(({ name, bytes }) => ({ name, buffer: bytes, mimeType: "image/jpeg" })));
}

async function drop(target, { name, bytes }) {
  const dataTransfer = await target.page().evaluateHandle(
    (file) => {
      const dragged = new DataTransfer();
      dragged.items.add(new File([new Uint8Array(file.bytes)], file.name));
      return dragged;
    },
    { name, bytes: [...bytes] },
  );
  for (const type of ["dragover", "drop"]) await target.dispatchEvent(type, { dataTransfer });
}

/** The folder, "viewed" or "waiting", of each file that the browser holds. */
const keptFiles = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open("quittance-files"));
    const keys = await result(database.transaction("files").objectStore("files").getAllKeys());
    return keys.map((key) => key.split("/").at(-2));
  });

const pdfPage = (page, number) => page.getByRole("group", { name: `Page ${number} of` });
const picture = (page) => page.getByRole("region").getByRole("img");

test("check 6: the fourth document takes the checklist from 75% to 100%", async ({ paperwork }) => {
  const { page, named, bytesOf } = paperwork;
  const pdf = await aPdf();
  await expect(shown(page, "75%")).toBeVisible();
  await expectAccessible(page);
  await pick(page, [pdf]);
  await expect(shown(page, "100%")).toBeVisible();
  expect(await bytesOf("Pay stubs")).toEqual(pdf.bytes);

  await button(page, /^Pay stubs/).click();
  await expect(pdfPage(page, 1)).toHaveText("Statement page 1");
  await expectAccessible(page);
  await button(page, "Mark reviewed").click();
  await expect.poll(() => named("Pay stubs")).toMatchObject({ status: "reviewed" });
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Download").click()]);
  expect([download.suggestedFilename(), fs.readFileSync(await download.path())]).toEqual([
    "Pay stubs.pdf",
    pdf.bytes,
  ]);

  await button(page, "Delete file").click();
  await button(dialog(page, "Delete this file?"), "Delete").click();
  await expect(shown(page, "75%")).toBeVisible();
  await expect.poll(() => named("Pay stubs")).toMatchObject({ status: "missing" });
  await expect.poll(() => keptFiles(page)).toEqual([]);
});

test("U1: offline, a viewed PDF stays readable and a photo waits through a restart", async ({
  paperwork,
}) => {
  const { page, bytesOf } = paperwork;
  await button(page, /^Photo ID/).click();
  await expect(pdfPage(page, 1)).toHaveText("Statement page 1");
  await button(page, "Back").click();
  await goOffline(page);
  const photo = await aPhoto({ width: 4000, height: 2000, orientation: 6 });
  await pick(page, [photo], "Take photo");
  await expect(shown(page, /^Waiting to upload/)).toBeVisible();

  await page.reload();
  await button(page, /^Photo ID/).click();
  await pdfPage(page, 30).scrollIntoViewIfNeeded();
  await expect(pdfPage(page, 30)).toHaveText("Statement page 30");
  expect(await page.locator("canvas").count()).toBeLessThan(8);
  await button(page, "Back").click();
  await button(page, /^Proof of SSN/).click();
  await expect(shown(page, "Not on this device yet")).toBeVisible();

  await goOnline(page);
  await expect(pdfPage(page, 1)).toHaveText("Statement page 1");
  await button(page, "Back").click();
  await expect(shown(page, "100%")).toBeVisible();
  const { width, height, size } = await sharp(await bytesOf("Pay stubs")).metadata();
  expect([width, height, size < photo.bytes.length]).toEqual([1733, 3465, true]);
});

test("U2: edits do not wait for an upload, nor clash with the version that it makes", async ({
  paperwork,
}) => {
  const { page, staff, caseId, named } = paperwork;
  const held = new Promise((resolve) => page.route("**/api/cases/*/documents", resolve, { times: 1 }));
  await pick(page, [await aPdf()]);
  await expect(shown(page, /^Uploading 0%/)).toBeVisible();
  await tab(page, "Overview").click();
  await textbox(page, "Meeting notes").fill("Brought pay stubs.");
  await expect.poll(async () => (await staff.get(`/notes?caseId=${caseId}`)).items.length).toBe(1);

  await tab(page, "Documents").click();
  await button(page, "Edit").click();
  await textbox(page, "Name").fill("Wage statements");
  await (await held).continue();
  await expect.poll(() => keptFiles(page)).toEqual(["viewed"]);
  await button(page, "Save changes").click();
  await expect.poll(() => named("Wage statements")).toMatchObject({ status: "received", version: 3 });
});

test("a row made offline takes dropped files, and the page takes others", async ({ paperwork }) => {
  const { page, named } = paperwork;
  await button(page, "Add to checklist").click();
  await goOffline(page);
  await textbox(page, "Name").fill("Savings account");
  await choose(page, "Type", "Bank");
  await button(page, "Save document").click();
  for (const name of ["May.pdf", "June.pdf"]) {
    await drop(button(page, /^Savings account/), await aPdf({ name }));
    await expect(shown(page, name)).toBeVisible();
  }
  await drop(shown(page, "Required documents"), await aPhoto({ name: "Car title.jpg" }));
  await button(page, /^Car title/).click();
  await expect(picture(page)).toHaveJSProperty("naturalWidth", 60);
  await button(page, "Back").click();

  await goOnline(page);
  await expect(shown(page, /^Bank · 2 files/)).toBeVisible();
  await expect.poll(() => named("Car title.jpg")).toMatchObject({ required: false, parentId: null });

  await button(page, /^Savings account/).click();
  for (const name of ["May.pdf", "June.pdf"]) {
    await button(page, "Delete file").click();
    await expect(dialog(page, "Delete this file?")).toContainText(name);
    await button(page, "Delete").click();
  }
  await expect(shown(page, "3 of 5 received")).toBeVisible();
  await expect.poll(() => named("Savings account")).toMatchObject({ status: "missing" });
});

test("a refused file says why, and does not hold up the next", async ({ paperwork: { page } }) => {
  const locked = await aPdf({ name: "locked.pdf", security: { userPassword: "1234" } });
  await pick(page, [{ name: "login.pdf", bytes: Buffer.from("<html>") }, locked, await aPdf()]);
  await expect(dialog(page, "This file was not added")).toContainText("is a web page");
  await button(page, "OK").click();
  await expect(shown(page, /needs a password to open/)).toBeVisible();
  await expect(shown(page, "100%")).toBeVisible();
  await button(page, "Discard locked.pdf").click();
  await button(page, "Discard").click();
  await expect.poll(() => keptFiles(page)).toEqual(["viewed"]);
});

test("reviewing a file that a colleague has deleted shows Changed elsewhere", async ({ paperwork }) => {
  const { page, staff, caseId, named } = paperwork;
  await button(page, /^Photo ID/).click();
  await goOffline(page);
  await button(page, "Mark reviewed").click();
  await staff.delete(`/cases/${caseId}/documents/${(await named("Photo ID")).id}`);
  await goOnline(page);
  await expect(dialog(page, "Changed elsewhere")).toContainText("Missing");
  await button(page, "Reload").click();
  await expect(button(page, "Choose file")).toBeVisible();
});

test("sign-out wipes viewed files and keeps a waiting upload", async ({ paperwork: { page } }) => {
  await button(page, /^Photo ID/).click();
  await expect(pdfPage(page, 1)).toBeVisible();
  await button(page, "Back").click();
  await goOffline(page);
  await pick(page, [await aPdf()]);
  await expect(shown(page, /^Waiting to upload/)).toBeVisible();
  expect(await keptFiles(page)).toEqual(["viewed", "waiting"]);

  await page.goto("/account");
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), /keep/i).click();
  await expect(textbox(page, "Password")).toBeVisible();
  expect(await keptFiles(page)).toEqual(["waiting"]);
});

test("U4: a HEIC photo and a bank's locked PDF show in the browser", async ({ paperwork: { page } }) => {
  test.skip(Boolean(withoutSamples), withoutSamples || undefined);
  await pick(page, ["three-images-in-one.heic", "owner-password-only.pdf"].map(aSample));
  await button(page, /^Pay stubs.*2 files/).click();
  await expect(picture(page)).toHaveJSProperty("naturalWidth", 64);
  await tab(page, "owner-password-only.pdf").click();
  await expect(pdfPage(page, 1)).toHaveText(/\w/);
});
