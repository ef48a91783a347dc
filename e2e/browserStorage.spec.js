import fs from "node:fs";
import { chromium } from "@playwright/test";
import { scratchFolder } from "../server/test/scratchStorage.js";
import { aCase } from "../server/test/testServer.js";
import { button, goOnline, shown, textbox } from "./support/actions.js";
import { launchOptions, NO_CHROMIUM } from "./support/findChromium.js";
import { expect, PHONE, test } from "./support/fixtures.js";
import { changeTrustee, notesBox, signIn, takeCaseOffline, writeNote } from "./support/steps.js";

async function openTab(context, path) {
  const page = await context.newPage();
  await page.goto(path);
  return page;
}

/** Fills localStorage to its last character, as other data of the site would. */
const fillStorage = (page) =>
  page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? "") + "x".repeat(size);
      } catch {
        // A smaller piece may still fit.
      }
    }
  });

test("Q3: when the sending tab is closed mid-request, the other takes over", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const other = await firm.attorney.post("/cases", aCase({ debtorName: "Maria Ortega" }));
  const first = await openApp(firm.attorney, sampleCase.path, { serviceWorkers: "block" });
  const context = first.context();
  const second = await openTab(context, `/cases/${other.id}`);
  for (const page of [first, second]) await expect(shown(page, "Case added")).toBeVisible();
  await context.setOffline(true);
  await writeNote(first, "From the first tab.");
  await writeNote(second, "From the second tab.");
  await expect(button(first, "Offline · 2 changes saved on this device")).toBeVisible();

  // The server saves the first note to arrive, and its tab never hears so.
  let sendingTab;
  const swallowReply = async (route) => {
    await route.fetch();
    sendingTab = route.request().frame().page();
  };
  await context.route("**/api/notes", swallowReply, { times: 1 });
  await context.setOffline(false);
  await expect.poll(() => Boolean(sendingTab)).toBe(true);
  await sendingTab.close();

  const [survivor] = context.pages();
  await button(survivor, /^(Up to date|Sending)$/).click();
  await expect(shown(survivor, "Everything is sent")).toBeVisible();
  const { items } = await firm.staff.get("/notes");
  expect(items.map(({ text }) => text).sort()).toEqual(["From the first tab.", "From the second tab."]);
});

test("C1: a form in one tab does not conflict with my save in another", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const first = await openApp(firm.attorney, `${sampleCase.path}/edit`);
  await expect(textbox(first, "Case number")).toBeVisible();
  const second = await openTab(first.context(), sampleCase.path);
  await changeTrustee(second, "R. Castellano");
  await expect.poll(sampleCase.read).toMatchObject({ version: 2 });

  await textbox(first, "Case number").fill("27-00408");
  await button(first, "Save changes").click();
  await expect.poll(sampleCase.read).toMatchObject({ trustee: "R. Castellano", caseNumber: "27-00408" });
  await writeNote(first, "Two jobs.");
  await expect(notesBox(second)).toHaveValue("Two jobs.");
});

test("D1: at the browser's quota the cache makes room, and then the form says so", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const wordy = await firm.staff.post("/cases", aCase({ debtorName: "Maria Ortega" }));
  await firm.staff.post("/notes", { caseId: wordy.id, text: "A long meeting. ".repeat(500) });
  const page = await openApp(firm.attorney, `/cases/${wordy.id}`);
  await expect(shown(page, "Case added")).toBeVisible();
  await page.goto(sampleCase.path);
  await takeCaseOffline(page);

  await fillStorage(page);
  await changeTrustee(page, "R. Castellano");
  await page.reload();
  await expect(shown(page, "R. Castellano")).toBeVisible();

  await fillStorage(page);
  const text = "More than fits. ".repeat(1000);
  await notesBox(page).fill(text);
  await expect(shown(page, /^Not saved: this device's storage is full/)).toBeVisible();
  await expect(notesBox(page)).toHaveValue(text);

  await page.evaluate(() => localStorage.removeItem("filler"));
  await notesBox(page).blur();
  await goOnline(page);
  await expect.poll(sampleCase.notes).toEqual([text]);
  expect(await sampleCase.read()).toMatchObject({ trustee: "R. Castellano" });
});

test("D5: the app warns while edits exist only here, and opens cleanly once they are cleared", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(firm.attorney, sampleCase.path);
  const context = page.context();
  await takeCaseOffline(page);
  await changeTrustee(page, "R. Castellano");
  await button(page, /^Offline/).click();
  await expect(shown(page, /Unsent changes exist only in this browser/)).toBeVisible();
  const [warning] = await Promise.all([
    page.waitForEvent("dialog"),
    page.waitForEvent("close"),
    page.close({ runBeforeUnload: true }),
  ]);
  expect(warning.type()).toBe("beforeunload");

  const later = await context.newPage();
  const devtools = await context.newCDPSession(later);
  await devtools.send("Storage.clearDataForOrigin", { origin: firm.attorney.origin, storageTypes: "all" });
  await goOnline(later);
  await later.goto(sampleCase.path);
  await signIn(later, firm.attorney);
  await expect(shown(later, "Case added")).toBeVisible();
  await expect(button(later, "Up to date")).toBeVisible();
});

test("Q2: what said Saved survives the whole browser being killed", async ({ firm, sampleCase }) => {
  test.skip(!launchOptions.executablePath, NO_CHROMIUM);
  const profile = scratchFolder();
  const launch = () =>
    chromium.launchPersistentContext(profile, {
      ...launchOptions,
      baseURL: firm.attorney.origin,
      viewport: PHONE,
    });

  const doomed = await launch();
  const page = await openTab(doomed, sampleCase.path);
  await signIn(page, firm.attorney);
  await takeCaseOffline(page);
  const devtools = await doomed.browser().newBrowserCDPSession();
  const { processInfo } = await devtools.send("SystemInfo.getProcessInfo");
  await writeNote(page, "Bring the pay stubs.");
  await changeTrustee(page, "R. Castellano");
  // The storage service too, which would otherwise finish its writes.
  const victims = processInfo.filter(({ type }) => /browser|storage/i.test(type)).reverse();
  await Promise.all([doomed.waitForEvent("close"), ...victims.map(({ id }) => process.kill(id, "SIGKILL"))]);

  const revived = await launch();
  const again = await openTab(revived, sampleCase.path);
  // The sign-in itself may not have reached the disk.
  await expect(button(again, /^(Sign in|Edit)$/)).toBeVisible();
  if (await button(again, "Sign in").isVisible()) await signIn(again, firm.attorney);
  await expect.poll(sampleCase.read).toMatchObject({ trustee: "R. Castellano", version: 2 });
  expect(await sampleCase.notes()).toEqual(["Bring the pay stubs."]);
  await revived.close();
  fs.rmSync(profile, { recursive: true, maxRetries: 5 });
});
