import { button, checkbox, shown, tab, textbox } from "./support/actions.js";
import { DESKTOP, expect, PHONE, test } from "./support/fixtures.js";

const MOST_STOPS = 60;

// Runs in the page. A text box marks the focus on the frame around it.
function isFocusMarked(focused = document.activeElement) {
  const isFramed = (element) => getComputedStyle(element).boxShadow.includes("inset");
  if (focused === document.body) return true;
  const isMarked =
    getComputedStyle(focused).outlineStyle !== "none" || [focused, focused.parentElement].some(isFramed);
  return isMarked && focused.checkVisibility({ visibilityProperty: true, opacityProperty: true });
}

async function tabTo(control) {
  const page = control.page();
  for (let stop = 0; stop < MOST_STOPS; stop++) {
    if (await control.first().evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press("Tab");
    expect(await page.evaluate(isFocusMarked), `stop ${stop} on the way to ${control}`).toBe(true);
  }
  throw new Error(`Tab does not reach ${control}.`);
}

const press = (control, key = "Enter") => tabTo(control).then(() => control.page().keyboard.press(key));
const type = (control, text) => tabTo(control).then(() => control.page().keyboard.type(text));

for (const viewport of [PHONE, DESKTOP]) {
  test(`a case, a debt and a task are entered by keyboard alone, ${viewport.width} wide`, async ({
    firm: { staff },
    openApp,
  }) => {
    const page = await openApp(staff, "/", { viewport });
    const list = (name) => page.getByRole("combobox", { name, exact: true });

    await press(button(page, "Create a case"));
    await press(list("Chapter"));
    await press(button(page, "Chapter 13"));
    await type(textbox(page, "Debtor name"), "Maria Ortega");
    await press(list("District"));
    await type(page.getByPlaceholder("Search", { exact: true }), "illinois");
    await press(button(page, "Northern District of Illinois"));
    await press(button(page, "Save case"));

    await press(tab(page, "Workflow"));
    await press(tab(page, /^Debts/));
    await press(button(page, "Add creditor"));
    await type(textbox(page, "Creditor name"), "Acme Loans");
    await type(textbox(page, "Amount"), "1200\n");

    await press(tab(page, "Tasks"));
    await press(button(page, "New task"));
    await type(textbox(page, "Title"), "Call the trustee\n");
    await press(checkbox(page, /Call the trustee/), "Space");
    await expect(shown(page, "100%")).toBeVisible();

    await press(tab(page, "Overview"));
    await press(button(page, "History"));
    await press(button(page, "Back"));
    await expect(button(page, "History")).toBeFocused();
    await press(button(page, /^Next: /));
    await press(tab(page, "Overview"));
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 50))));
    await expect(tab(page, "Overview")).toBeFocused();

    const [{ id }] = (await staff.get("/cases")).items;
    await expect
      .poll(() => staff.get(`/cases/${id}/dashboard`))
      .toMatchObject({
        case: { chapter: 13, district: "ilnb" },
        debts: [{ creditorName: "Acme Loans", amountCents: 120_000 }],
        tasks: [{ title: "Call the trustee", done: true }],
      });
  });
}
