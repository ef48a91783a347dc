import { button } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

test("a dropdown opens beside its field with every option in reach, however the window changes", async ({
  firm,
  openApp,
}) => {
  const page = await openApp(firm.staff, "/calendar/new");
  const field = page.getByRole("combobox", { name: "Reminder" });
  for (const [first, later] of [
    [1000, 1000],
    [1100, 700],
    [700, 1100],
  ]) {
    await page.setViewportSize({ width: 820, height: first });
    await page.reload();
    await field.waitFor();
    await page.setViewportSize({ width: 820, height: later });
    await field.click();

    const last = button(page, "Another time");
    await last.evaluate((option) => option.scrollIntoView());
    await expect(last).toBeInViewport({ ratio: 0.9 });
    const [{ y: fieldTop }, { y: optionTop }] = [await field.boundingBox(), await last.boundingBox()];
    expect(optionTop - fieldTop).toBeGreaterThan(-60);
    expect(optionTop - fieldTop).toBeLessThan(first < later ? 0 : 0.4 * first + 50);
  }
});
