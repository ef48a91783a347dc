import { button, choose, dialog, goOnline, shown, textbox } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { changeTrustee, notesBox, takeCaseOffline, writeNote } from "./support/steps.js";

const NEEDS_DECISION = "1 change needs your decision";
const WITH_CLIPBOARD = { permissions: ["clipboard-read", "clipboard-write"] };

async function copiedText(page) {
  await button(page, "Copy text").click();
  await expect(shown(page, "Copied")).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

async function discard(page) {
  await button(page, "Discard").click();
  await button(dialog(page, "Discard for good?"), "Discard").click();
  await expect(shown(page, "Everything is sent")).toBeVisible();
}

test("C2: Decide later outlasts a restart, and Reload names both of my edits", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(firm.attorney, sampleCase.path);
  await takeCaseOffline(page);
  await button(page, "Edit").click();
  await choose(page, "District", "District of Utah", "utah");
  await button(page, "Save changes").click();
  await changeTrustee(page, "R. Castellano");
  await firm.staff.put(sampleCase.path, { version: 1, trustee: "P. Hargrove", caseNumber: "27-00408" });
  await goOnline(page);
  await button(page, "Decide later").click();
  await expect(shown(page, "R. Castellano")).toBeVisible();

  await page.goto("/cases");
  await button(page, NEEDS_DECISION).click();
  await button(page, "Review").click();
  for (const words of ["R. Castellano", "P. Hargrove", "District of Utah", "Case number: 27-00408"])
    await expect(dialog(page, "Changed elsewhere")).toContainText(words);
  await button(page, "Reload").click();
  await expect(shown(page, "Everything is sent")).toBeVisible();

  await page.goto(sampleCase.path);
  await expect(shown(page, "P. Hargrove")).toBeVisible();
  expect(await sampleCase.read()).toMatchObject({ district: "ilnb", version: 2 });
});

test("Keep both joins two texts, and typing goes on from there", async ({ firm, sampleCase, openApp }) => {
  const page = await openApp(firm.attorney, sampleCase.path);
  await writeNote(page, "Two jobs.");
  await expect(shown(page, "Meeting note added")).toBeVisible();
  await takeCaseOffline(page);
  await writeNote(page, "Two jobs. One car.");
  const [note] = (await firm.staff.get("/notes")).items;
  await firm.staff.put(`/notes/${note.id}`, { version: 1, text: "Two jobs. Rents." });
  await goOnline(page);

  await page.getByRole("radio", { name: /Keep both/ }).click();
  await button(page, "Overwrite").click();
  const both = "Two jobs. Rents.\n\nOne car.";
  await expect(notesBox(page)).toHaveValue(both);
  await writeNote(page, `${both} No savings.`);
  await expect.poll(sampleCase.notes).toEqual([`${both} No savings.`]);
});

test("F5: a trustee cleared in the form is cleared through Overwrite", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  await firm.staff.put(sampleCase.path, { version: 1, trustee: "R. Castellano" });
  const page = await openApp(firm.attorney, `${sampleCase.path}/edit`);
  await textbox(page, "Trustee").clear();
  await firm.staff.put(sampleCase.path, { version: 2, trustee: "P. Hargrove", chapter: 13 });
  await button(page, "Save changes").click();
  await expect(page.getByRole("radio", { name: "Yours Empty" })).toBeChecked();
  await button(page, "Overwrite").click();
  await expect.poll(sampleCase.read).toMatchObject({ trustee: null, chapter: 13 });
});

test("Q4: a refused edit says why, and Fix sends the rest of it", async ({ firm, sampleCase, openApp }) => {
  const page = await openApp(firm.attorney, sampleCase.path);
  await takeCaseOffline(page);
  await button(page, "Edit").click();
  await textbox(page, "Case number").fill("27-00408");
  await choose(page, "Status", "Filed");
  await button(page, "Save changes").click();
  await firm.admin.put(`/members/${firm.attorney.user.id}`, { role: "staff" });
  await goOnline(page);

  await button(page, NEEDS_DECISION).click();
  await expect(shown(page, "Not accepted. Only an attorney can mark a case as filed.")).toBeVisible();
  await button(page, "Fix").click();
  await choose(page, "Status", "Preparing");
  await button(page, "Save changes").click();
  await expect(shown(page, "Everything is sent")).toBeVisible();
  expect(await sampleCase.read()).toMatchObject({ status: "preparing", caseNumber: "27-00408", version: 2 });
});

test("C5: a note on a case that was deleted can still be copied, then discarded", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(firm.attorney, sampleCase.path, WITH_CLIPBOARD);
  await takeCaseOffline(page);
  await writeNote(page, "Bring the pay stubs.");
  await firm.staff.delete(sampleCase.path);
  await goOnline(page);

  await expect(shown(page, "This case is not here")).toBeVisible();
  await button(page, NEEDS_DECISION).click();
  await expect(shown(page, /^Not accepted. This case was deleted/)).toBeVisible();
  expect(await copiedText(page)).toBe("Bring the pay stubs.");
  await discard(page);
  expect((await firm.staff.get("/cases")).items).toEqual([]);
});

test("Q5: a stuck edit is shown as such, and can be read and discarded", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(firm.attorney, sampleCase.path, { ...WITH_CLIPBOARD, serviceWorkers: "block" });
  await page.route(`**/api${sampleCase.path}`, (route) =>
    route.fulfill({ status: 500, headers: { "Quittance-Api": "1" }, json: { code: "server_fault" } }),
  );
  await changeTrustee(page, "R. Castellano");
  await button(page, "1 change stuck · still trying").click();
  expect(await copiedText(page)).toBe("Trustee: R. Castellano");
  await discard(page);
});

test("Q6: a Wi-Fi login page counts as being offline", async ({ firm, sampleCase, openApp }) => {
  const page = await openApp(firm.attorney, sampleCase.path, { serviceWorkers: "block" });
  await expect(shown(page, "Case added")).toBeVisible();
  await page.route("**/api/**", (route) =>
    route.fulfill({
      status: route.request().method() === "GET" ? 200 : 403,
      contentType: "text/html",
      body: "<h1>Courthouse Wi-Fi</h1>",
    }),
  );
  await changeTrustee(page, "R. Castellano");
  await expect(button(page, "Offline · 1 change saved on this device")).toBeVisible();

  await page.unrouteAll();
  await expect.poll(sampleCase.read).toMatchObject({ trustee: "R. Castellano", version: 2 });
});

for (const [choice, trustee] of [
  ["Overwrite", "R. Castellano"],
  ["Reload", "P. Hargrove"],
]) {
  test(`a form that is open through ${choice} keeps its typing, and saves without a second conflict`, async ({
    firm,
    sampleCase,
    openApp,
  }) => {
    const page = await openApp(firm.attorney, sampleCase.path);
    await takeCaseOffline(page);
    await changeTrustee(page, "R. Castellano");
    await button(page, "Edit").click();
    await textbox(page, "Case number").fill("27-00408");
    await firm.staff.put(sampleCase.path, { version: 1, trustee: "P. Hargrove", district: "utb" });
    await goOnline(page);
    await button(dialog(page, "Changed elsewhere"), choice).click();
    await expect(shown(page, "District of Utah")).toBeVisible();
    await expect(textbox(page, "Trustee")).toHaveValue(trustee);

    await page.reload();
    await button(page, "Save changes").click();
    await expect.poll(sampleCase.read).toMatchObject({ trustee, district: "utb", caseNumber: "27-00408" });
  });
}
