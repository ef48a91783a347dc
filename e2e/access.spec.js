import { startDemo } from "../dev/startDemo.js";
import { button, heading, shown } from "./support/actions.js";
import { everyScreen, screensOf } from "./support/everyScreen.js";
import { expect, test } from "./support/fixtures.js";
import { expectAccessible, expectWithinReach } from "./support/pageFaults.js";
import { fillIn } from "./support/workflowActions.js";

const WIDTHS = [320, 820, 1280, 390];
// The narrow and the wide layout.
const AUDITED_WIDTHS = [390, 1280];

let demo, screens;
test.beforeAll(async () => {
  demo = await startDemo("0");
  screens = await screensOf(demo);
});
test.afterAll(() => demo.stop());

async function checkAtEachWidth(page, landmark, more) {
  for (const width of WIDTHS) {
    await test.step(`${width} wide`, async () => {
      async function check() {
        await expectWithinReach(page);
        if (AUDITED_WIDTHS.includes(width)) await expectAccessible(page);
      }
      await page.setViewportSize({ width, height: 800 });
      await landmark.first().waitFor();
      await check();
      await more?.(check);
    });
  }
}

/** Opens a dialog with Enter and closes it with Escape, which must give the focus back. */
async function visitDialog(page, [name, ...further], check) {
  const dialogs = page.getByRole("dialog");
  const control = (wanted) =>
    button(page, wanted).or(page.getByRole("combobox", { name: wanted, exact: true }));
  const opener = await control(name).first().elementHandle();
  await opener.press("Enter");
  for (const next of further) await control(next).last().press("Enter");
  await expect(dialogs).toHaveCount(1);
  await check();
  await page.keyboard.press("Escape");
  await expect(dialogs).toHaveCount(0);
  if (!further.length)
    await expect.poll(() => opener.evaluate((it) => it === document.activeElement)).toBe(true);
}

for (const [place, { title }] of everyScreen.entries()) {
  test(`${title} fits each width, and works with a keyboard and a screen reader`, async ({ openApp }) => {
    const { client, path, typing, shows, dialogs = [] } = screens[place];
    const page = await openApp(client, path, { serviceWorkers: "block" });
    if (typing) await fillIn(page, typing).then(() => page.keyboard.press("Enter"));
    await checkAtEachWidth(page, shown(page, shows), async (check) => {
      for (const names of dialogs) await visitDialog(page, names, check);
    });
  });
}

test("so does each page of the client's questionnaire", async ({ openApp }) => {
  const page = await openApp(demo.visitor, demo.sample.portalUrl);
  const pages = [/about you/, /what you own/, /who you owe/, /your pay/, /what you spend/, /your documents/];
  await page.getByRole("tab").first().press("Enter");
  for (const words of pages) {
    await checkAtEachWidth(page, heading(page, words));
    await button(page, "Continue").press("Enter");
  }
  await checkAtEachWidth(page, heading(page, "Check your answers"));
});
