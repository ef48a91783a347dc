import { standInForm } from "../dev/forms/blankForms.js";
import { formById } from "../rules/forms/officialForms.js";
import { button, dialog, goOffline, shown, textbox } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

async function pick(page, control, forms) {
  const files = await Promise.all(forms.map((form) => standInForm(form)));
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), control.click()]);
  await chooser.setFiles(
    files.map(({ name, bytes }) => ({ name, mimeType: "application/pdf", buffer: Buffer.from(bytes) })),
  );
}

test("an admin adds several blanks at once, hears of an unknown edition, and replaces and removes one", async ({
  firm,
  openApp,
}) => {
  const page = await openApp(firm.admin, "/account/firm");
  await button(page, /Official forms/).click();
  await pick(page, button(page, "Add PDFs"), [
    formById("b106d"),
    { ...formById("b101"), edition: "12/27" },
    formById("b113"),
  ]);
  const refusal = dialog(page, "This file was not added");
  await expect(refusal).toContainText("This is the 12/27 edition of Form 101", { timeout: 30_000 });
  await button(refusal, "OK").click();
  await expect(page.getByText(/^2 of \d+ forms on file$/)).toBeVisible();
  await expect(shown(page, "Form 101 · Add edition 06/24")).toBeVisible();

  await button(page, /Chapter 13 Plan/).click();
  await pick(page, button(page, "Replace"), [{ ...formById("b113"), edition: "12/17" }]);
  await button(page, /Form 113 · Edition 12\/17/).click();
  await button(page, "Remove").click();
  await expect(shown(page, "Form 113 · Not added")).toBeVisible();
  expect((await firm.staff.get("/firm/forms")).items).toMatchObject([{ formId: "b106d" }]);

  await goOffline(page);
  await expect(button(page, "Add PDFs")).toBeDisabled();
});

test("an admin enters the firm's address and a bar number", async ({ firm, openApp }) => {
  const page = await openApp(firm.admin, "/account/firm/profile");
  await button(page, /Add the address/).click();
  const typed = { Street: "1 Main St", City: "Chicago", State: "il", "ZIP code": "606" };
  for (const [label, text] of Object.entries(typed)) await textbox(page, label).fill(text);
  await button(page, "Save changes").click();
  await expect(shown(page, "Enter five digits, or nine.")).toBeVisible();
  await textbox(page, "ZIP code").fill("60601");
  await button(page, "Save changes").click();
  await expect(button(page, /1 Main St, Chicago, IL 60601/)).toBeVisible();

  await button(page, /Avery Reed/).click();
  await textbox(page, "Bar number").fill("6301234");
  await textbox(page, "State of the bar").fill("IL");
  await button(page, "Save changes").click();
  await expect(shown(page, "Bar number 6301234 · IL")).toBeVisible();
});
