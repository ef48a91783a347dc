import { aCase } from "../server/test/testServer.js";
import { button, dialog, goOffline, goOnline, shown, tab, textbox } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { closeRow, expectFigures, fillIn, group, stepCircle } from "./support/workflowActions.js";

const cars = {
  honda: { category: "vehicle", make: "Honda", valueCents: 1_800_000 },
  ford: { category: "vehicle", make: "Ford", valueCents: 400_000 },
};

/** A case with one step saved, and ways to reach that step. */
async function caseWith({ staff }, section, payload) {
  const { id } = await staff.post("/cases", aCase());
  const path = `/cases/${id}/workflow/${section}`;
  await staff.put(path, { version: 0, payload });
  return { id, path, saved: async () => (await staff.get(path)).payload };
}

test("a wrong value keeps its step open and says why, while an unfinished step saves", async ({
  firm,
  openApp,
}) => {
  const { path, saved } = await caseWith(firm, "debtor", {});
  const page = await openApp(firm.staff, path);
  await fillIn(page, { "ZIP code": "606", "Last name": "Whitford" });
  await button(page, "Next: Assets").click();
  await expect(shown(page, "Enter five digits, or nine.")).toBeVisible();
  await expect(textbox(page, "ZIP code")).toBeFocused();

  await fillIn(page, { "ZIP code": "60629" });
  await button(page, "Next: Assets").click();
  await expect.poll(saved).toEqual({ firstName: "Dana", lastName: "Whitford", address: { zip: "60629" } });
  await tab(page, "Debtor, needs more answers").click();
  await expect(shown(page, "Still needed")).toBeVisible();
  await expect(shown(page, "The names differ")).toBeVisible();
});

test("no way out of a step loses its typing", async ({ firm, openApp }) => {
  const { path, saved } = await caseWith(firm, "debtor", {});
  const page = await openApp(firm.staff, path);
  await fillIn(page, { City: "Cicero" });
  await stepCircle(page, "Income").click();
  await expect(button(page, "Add job")).toBeVisible();
  await stepCircle(page, "Debtor").click();
  await fillIn(page, { County: "Cook" });
  await tab(page, "Overview").click();
  await expect.poll(saved).toMatchObject({ address: { city: "Cicero", county: "Cook" } });

  await tab(page, "Workflow").click();
  await fillIn(page, { "SSN or ITIN": "987654321", Phone: "312" });
  await button(page, "Back").click();
  await button(dialog(page, "Discard your changes?"), "Keep editing").click();
  await page.reload();
  await expect(textbox(page, "Phone")).toHaveValue("312");
  await expect(textbox(page, "SSN or ITIN")).toHaveValue("");

  await fillIn(page, { Phone: "312 555 0142", "SSN or ITIN": "987654321" });
  await button(page, "Back").click();
  await expect.poll(saved).toMatchObject({ phone: "312 555 0142", ssnLast4: "4321" });
});

test("C1: a step saved again and again never conflicts with itself", async ({ firm, openApp }) => {
  const { id, path, saved } = await caseWith(firm, "debtor", { ssn: "987654321" });
  const page = await openApp(firm.staff, path);
  await fillIn(page, { "SSN or ITIN": "987664321" });
  for (const city of ["Cicero", "Berwyn", "Evanston"]) {
    await fillIn(page, { City: city });
    await page.keyboard.press("Enter");
    await expect.poll(saved).toMatchObject({ address: { city } });
  }
  await expect(textbox(page, "SSN or ITIN")).toHaveValue("");
  const { items } = await firm.staff.get(`/cases/${id}/history`);
  expect(
    items.flatMap(({ changes }) => changes).filter((change) => change.path.at(-1) === "ssn"),
  ).toHaveLength(2);
});

test("C2: two people's edits to one row clash only in the field that both changed", async ({
  firm,
  openApp,
}) => {
  const { path, saved } = await caseWith(firm, "assets", { assets: cars });
  const page = await openApp(firm.attorney, path);
  await button(page, /^Honda/).click();
  await goOffline(page);
  await fillIn(page, { Value: "17,000", Model: "Accord" });
  await closeRow(page);
  await expect(group(page, "Honda Accord")).toContainText("Waiting");
  await firm.staff.put(path, {
    version: 1,
    payload: { assets: { honda: { valueCents: 1_650_000, mileage: 61000 }, ford: null } },
  });
  await goOnline(page);

  const conflict = dialog(page, "Changed elsewhere");
  await expect(conflict.getByRole("radiogroup")).toHaveAccessibleName("You both changed the value (Honda)");
  await conflict.getByRole("radio", { name: "Jordan's $16,500" }).click();
  await button(conflict, "Overwrite").click();
  const honda = { ...cars.honda, model: "Accord", mileage: 61000, valueCents: 1_650_000 };
  await expect.poll(saved).toEqual({ assets: { honda } });

  await expectFigures(page, "1 asset $16,500");
  await button(page, /^Honda/).click();
  await fillIn(page, { Year: "2021" });
  await closeRow(page);
  await expect.poll(saved).toEqual({ assets: { honda: { ...honda, year: 2021 } } });
});

test("C4: Reload shows a colleague's values in the open step, and the next save succeeds", async ({
  firm,
  openApp,
}) => {
  const { path, saved } = await caseWith(firm, "expenses", { foodCents: 50_000 });
  const page = await openApp(firm.attorney, path);
  await fillIn(page, { "Food and supplies": "600" });
  await firm.staff.put(path, { version: 1, payload: { foodCents: 70_000 } });
  await page.keyboard.press("Enter");
  await button(dialog(page, "Changed elsewhere"), "Reload").click();
  await expect(textbox(page, "Food and supplies")).toHaveValue("700.00");
  await fillIn(page, { Rent: "1,050" });
  await button(page, "Finish").click();
  await expect.poll(saved).toEqual({ rentCents: 105_000, foodCents: 70_000 });
});

test("removing an asset names the debts that it secures, and asks first", async ({ firm, openApp }) => {
  const { id, path, saved } = await caseWith(firm, "assets", { assets: cars });
  await firm.staff.post("/debts", {
    caseId: id,
    creditorName: "Prairie Auto",
    amountCents: 100,
    secured: true,
    collateralId: "honda",
  });
  const page = await openApp(firm.staff, path);
  await button(page, /^Honda/).click();
  await button(page, "Remove").click();
  const question = dialog(page, "Remove Honda?");
  await expect(question).toContainText("Prairie Auto");
  await button(question, "Remove").click();
  await expect.poll(saved).toEqual({ assets: { ford: cars.ford } });
  await expectFigures(page, "1 asset $4,000");
  await expect(button(page, "Done")).toBeHidden();
});
