import { aCase } from "../server/test/testServer.js";
import { button, checkbox, heading, shown, tab, textbox } from "./support/actions.js";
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
