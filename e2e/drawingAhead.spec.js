import { aCase } from "../server/test/testServer.js";
import { button, checkbox, heading, shown, spareFrame, tab, textbox } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { stepCircle } from "./support/workflowActions.js";

/** Presses a control and slides off it, as at the start of a scroll. */
async function pressAndSlideOff(control) {
  const { mouse } = control.page();
  await control.hover();
  await mouse.down();
  await mouse.move(1, 300);
  await mouse.up();
}

test("a press that slides off a case does not open it", async ({ firm: { admin, staff }, openApp }) => {
  for (const debtorName of ["Ann Abbott", "Bo Baker"]) await admin.post("/cases", aCase({ debtorName }));
  const page = await openApp(staff, "/cases");
  await pressAndSlideOff(button(page, /^Ann Abbott/));
  await expect(page).toHaveURL(/\/cases$/);
  await button(page, /^Bo Baker/).click();
  await expect(heading(page, "Bo Baker")).toBeVisible();

  const recent = async () =>
    (await staff.get("/cases?sort=recent")).items.map(({ debtorName }) => debtorName);
  await expect.poll(recent).toEqual(["Bo Baker"]);
});

test("a form drawn ahead for one debt is never shown for another", async ({ firm, sampleCase, openApp }) => {
  for (const creditorName of ["Alder Bank", "Birch Clinic"])
    await firm.staff.post("/debts", { caseId: sampleCase.id, creditorName, amountCents: 100 });
  const page = await openApp(firm.staff, `${sampleCase.path}/workflow/debts`);
  await button(page, /^Alder Bank/).hover();
  await page.mouse.down();
  await button(page, /^Birch Clinic/).press("Enter");
  await expect(textbox(page, "Creditor name")).toHaveValue("Birch Clinic");
});

test("tabs that were drawn ahead show what a colleague saved since", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const { id: caseId, path } = sampleCase;
  const task = await firm.admin.post("/tasks", { caseId, title: "Order the transcript" });
  const page = await openApp(firm.staff, path);
  await expect(page.getByText("Order the transcript", { exact: true })).toBeAttached();

  await firm.admin.put(`${path}/workflow/debtor`, { version: 0, payload: { email: "dana@example.com" } });
  await firm.admin.put(`/tasks/${task.id}`, { version: 1, done: true });
  await firm.admin.put(path, { version: 1, trustee: "P. Hargrove" });
  await expect(shown(page, "P. Hargrove")).toBeVisible();

  await tab(page, "Tasks").click();
  await expect(heading(page, "Nothing left to do")).toBeVisible();
  await expect(checkbox(page, /^Order the transcript/)).toBeChecked();
  await tab(page, "Workflow").click();
  await expect(textbox(page, "E-mail")).toHaveValue("dana@example.com");
  await stepCircle(page, "Assets").press("Enter");
  await expect(button(page, "Next: Debts")).toBeVisible();
  await expect(stepCircle(page, "Assets")).toBeFocused();
});

test("one frame draws each pressed case in turn, and nothing passes between them", async ({
  firm: { staff },
  openApp,
}) => {
  const ids = {};
  for (const debtorName of ["Ann Abbott", "Bo Baker"])
    ids[debtorName] = (await staff.post("/cases", aCase({ debtorName }))).id;
  const notesOf = async (name) =>
    (await staff.get(`/notes?caseId=${ids[name]}`)).items.map(({ text }) => text);
  const page = await openApp(staff, "/cases");

  for (const [pressed, opened] of [
    ["Ann Abbott", "Bo Baker"],
    ["Bo Baker", "Ann Abbott"],
  ]) {
    await expect(page.getByText("Credit", { exact: true })).toBeAttached();
    await pressAndSlideOff(button(page, new RegExp(`^${pressed}`)));
    await button(page, new RegExp(`^${opened}`)).click({ delay: 600 });
    await expect(page).toHaveURL(`/cases/${ids[opened]}`);
    await textbox(page, "Meeting notes").fill(`About ${opened}`);
    await tab(page, "Tasks").click();
    await expect(page).toHaveURL(/tasks$/);
    await expect.poll(() => notesOf(opened)).toEqual([`About ${opened}`]);
    await page.evaluate(() => history.go(-2));
    await expect(page).toHaveURL("/cases");
  }
  await page.goForward();
  await expect(textbox(page, "Meeting notes")).toHaveValue("About Ann Abbott");
  expect(await notesOf("Bo Baker")).toEqual(["About Bo Baker"]);
});

test("a tap straight after a press that slid off opens its own screen", async ({ firm, openApp }) => {
  const page = await openApp(firm.staff, "/account");
  await pressAndSlideOff(button(page, /^Change password/));
  await button(page, /^Edit profile/).click();
  await expect(textbox(page, "Your name")).toBeVisible();
});

test("a form in the spare frame opens once for two taps, and keeps its typing from the Back button", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(firm.staff, sampleCase.path);
  await expect(page.getByText("No credit report yet")).toBeAttached();
  await pressAndSlideOff(button(page, "History"));
  await button(page, "Edit").hover();
  await page.mouse.down();
  await button(page, "Edit").evaluate((edit) => [1, 2].forEach(() => edit.click()));
  await page.mouse.up();
  await expect(page).toHaveURL(`${sampleCase.path}/edit`);

  await textbox(page, "Trustee").fill("P. Hargrove");
  await page.evaluate(() => history.back());
  await button(page, "Keep editing").click();
  await expect(textbox(page, "Trustee")).toHaveValue("P. Hargrove");
  await button(page, "Close").click();
  await button(page, "Discard").click();
  await expect(page).toHaveURL(sampleCase.path);

  await button(page, "Edit").click();
  await expect(textbox(page, "Trustee")).toHaveValue("");
});

test("a link to a case's tab leads there, however long the case takes to load", async ({ firm, openApp }) => {
  const page = await openApp(firm.staff, "/account");
  const { id } = await firm.admin.post("/cases", aCase());
  await page.route("**/api/cases**", async (route) => {
    await spareFrame(page).waitFor({ state: "attached" });
    await route.continue();
  });
  await page.goto(`/cases/${id}/workflow/debts`);
  await expect(shown(page, "No creditors yet")).toBeVisible();
  await page.unrouteAll({ behavior: "ignoreErrors" });
});
