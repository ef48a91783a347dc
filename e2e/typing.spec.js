import { button, choose, dialog, goOffline, goOnline, heading, shown, textbox } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { comeBackTo, notesBox, storedText } from "./support/steps.js";

const tripleSaves = {
  Save: (page) => button(page, "Save case").evaluate((save) => [1, 2, 3].forEach(() => save.click())),
  async Enter(page) {
    await textbox(page, "Debtor name").focus();
    await Promise.all([1, 2, 3].map(() => page.keyboard.press("Enter")));
  },
};

for (const [control, isOffline] of [
  ["Save", false],
  ["Enter", true],
]) {
  test(`F1: ${control} pressed three times ${isOffline ? "offline" : "online"} makes one case`, async ({
    firm,
    openApp,
  }) => {
    const page = await openApp(firm.staff, "/cases/new");
    await choose(page, "Chapter", "Chapter 7");
    await textbox(page, "Debtor name").fill("Maria Ortega");
    await choose(page, "District", "District of Nevada", "nevada");
    if (isOffline) await goOffline(page);
    await tripleSaves[control](page);
    await expect(heading(page, "Maria Ortega")).toBeVisible();

    await goOnline(page);
    await expect(shown(page, "Case added")).toBeVisible();
    await expect(button(page, "Up to date")).toBeVisible();
    expect((await firm.staff.get("/cases")).items).toMatchObject([
      { debtorName: "Maria Ortega", version: 1 },
    ]);
  });
}

test("F2: notes typed while a refresh lands keep every key and the cursor's place", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(firm.attorney, sampleCase.path);
  await notesBox(page).pressSequentially("Keeps the car.");
  await expect.poll(sampleCase.notes).toEqual(["Keeps the car."]);
  for (let steps = "car.".length; steps > 0; steps--) await page.keyboard.press("ArrowLeft");

  await firm.staff.put(sampleCase.path, { version: 1, trustee: "P. Hargrove" });
  await Promise.all([page.keyboard.type("old ", { delay: 60 }), comeBackTo(page)]);
  await expect(shown(page, "P. Hargrove")).toBeVisible();
  await expect.poll(sampleCase.notes).toEqual(["Keeps the old car."]);
  await page.keyboard.type("blue ");
  await button(page, "Back").click();
  await expect.poll(sampleCase.notes).toEqual(["Keeps the old blue car."]);
});

test("F2: a note's last keys are saved after the browser's Back button or a reload", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(firm.attorney, "/cases");
  await button(page, /Dana Whitfield/).click();
  await notesBox(page).pressSequentially("Two jobs.");
  await page.goBack();
  await expect.poll(sampleCase.notes).toEqual(["Two jobs."]);

  await page.goForward();
  await notesBox(page).fill("Two jobs. One car.");
  await page.reload();
  await expect(notesBox(page)).toHaveValue("Two jobs. One car.");
  await expect.poll(sampleCase.notes).toEqual(["Two jobs. One car."]);
});

test("F4: case numbers are kept as typed, and found by their digits", async ({ firm, openApp }) => {
  const numbers = ["27-00408", "27-10432-ABC-7", "2:27-bk-10432"];
  const page = await openApp(firm.staff, "/cases");
  for (const number of numbers) {
    await button(page, "New case").click();
    await choose(page, "District", "District of Utah", "utah");
    await choose(page, "Chapter", "Chapter 7");
    await textbox(page, "Debtor name").fill("Maria Ortega");
    await textbox(page, "Case number").fill(number);
    await button(page, "Save case").click();
    await button(page, "Back").click();
  }
  const found = async (q) =>
    (await firm.staff.get(`/cases?q=${q}`)).items.map(({ caseNumber }) => caseNumber).sort();
  await expect.poll(() => found("")).toEqual(numbers);
  expect(await found("10432")).toEqual(numbers.slice(1));

  await goOffline(page);
  await page.getByRole("searchbox").fill("10432");
  await expect(button(page, /Maria Ortega/)).toHaveText([/10432/, /10432/]);
});

test("C4: a draft comes back after a reload, on the version that it began with", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(firm.attorney, `${sampleCase.path}/edit`);
  await textbox(page, "Trustee").fill("R. Castellano");
  await firm.staff.put(sampleCase.path, { version: 1, trustee: "P. Hargrove" });
  await page.reload();
  await expect(shown(page, "Your unsaved typing was restored.")).toBeVisible();
  await expect(textbox(page, "Trustee")).toHaveValue("R. Castellano");

  await button(page, "Save changes").click();
  await expect(dialog(page, "Changed elsewhere")).toContainText("P. Hargrove");
});

test("the browser's Back button asks before typing is dropped", async ({ firm, sampleCase, openApp }) => {
  const page = await openApp(firm.attorney, "/cases");
  await button(page, /Dana Whitfield/).click();
  await button(page, "Edit").click();
  await textbox(page, "Trustee").fill("R. Castellano");
  await page.goBack();
  await button(page, "Keep editing").click();
  await expect(textbox(page, "Trustee")).toHaveValue("R. Castellano");
  await expect(page).toHaveURL(`${sampleCase.path}/edit`);

  await page.goBack();
  await button(page, "Discard").click();
  await expect(page).toHaveURL(sampleCase.path);
  await expect.poll(() => storedText(page)).not.toContain("Castellano");
  await page.goBack();
  await expect(heading(page, "Cases")).toBeVisible();
});

test("keys that come faster than the screen redraws are all kept, tidied and saved", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(firm.staff, `${sampleCase.path}/debts/new`);
  const typeAndLeaveAtOnce = (label, text) =>
    textbox(page, label).evaluate((input, keys) => {
      input.focus();
      for (const key of keys) document.execCommand("insertText", false, key);
      input.blur();
    }, text);

  await textbox(page, "Amount").pressSequentially("12");
  await typeAndLeaveAtOnce("Amount", "345.6");
  await expect(textbox(page, "Amount")).toHaveValue("12,345.60");

  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Emulation.setCPUThrottlingRate", { rate: 6 });
  await textbox(page, "Creditor name").fill("Services");
  await page.keyboard.press("Home");
  await page.keyboard.type("Summit Card and Loan ");
  await page.keyboard.press("Enter");
  await expect
    .poll(async () => (await firm.staff.get("/debts")).items)
    .toMatchObject([{ creditorName: "Summit Card and Loan Services", amountCents: 1234560 }]);
});

test("a new row is kept when Done comes before its typing is drawn", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(firm.staff, `${sampleCase.path}/workflow/income`);
  await button(page, "Add job").click();
  await textbox(page, "Employer").focus();
  await button(page, "Done").evaluate(async (done) => {
    document.execCommand("insertText", false, "Calumet Freight");
    await done.focus();
    done.click();
  });
  await expect(shown(page, "Saved")).toBeVisible();
  await expect(button(page, /^Calumet Freight/)).toBeVisible();
});
