import { button, heading, shown, spareFrame, tab, textbox } from "./support/actions.js";
import { DESKTOP, expect, PHONE, test } from "./support/fixtures.js";
import { stepCircle } from "./support/workflowActions.js";

/** Stops the page's timers, which a navigator waits for before it follows. */
async function holdNavigators(page) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 3000));
}

async function pictureOf(page) {
  await page.mouse.move(0, 0);
  return (await page.screenshot()).toString("base64");
}

for (const viewport of [PHONE, DESKTOP]) {
  test(`a screen that is shown first does not change when its navigator follows, ${viewport.width} wide`, async ({
    firm,
    sampleCase,
    openApp,
  }) => {
    await firm.staff.post("/tasks", { caseId: sampleCase.id, title: "Order the transcript" });
    const page = await openApp(firm.staff, sampleCase.path, { viewport });
    await expect(heading(page, "Latest changes")).toBeVisible();
    await page.clock.install();
    await page.goto("/account");

    const drawn = (text) => page.getByText(text, { exact: true }).first();
    const moves = [
      [tab(page, "Cases"), /\/cases$/, page.getByPlaceholder("Name or case number")],
      [button(page, /^Dana Whitfield/), /\/cases\/[^/]+$/],
      [tab(page, "Tasks"), /\/tasks$/, drawn("Order the transcript")],
      [tab(page, "Workflow"), /\/workflow$/],
      [stepCircle(page, "Expenses"), /\/expenses$/],
      [tab(page, "Overview"), /\/cases\/[^/]+$/],
      [button(page, "Edit"), /\/edit$/],
    ];
    for (const [control, address, drawnAhead = control] of moves) {
      await expect(drawnAhead).toBeAttached();
      await holdNavigators(page);
      await control.click();
      const first = await pictureOf(page);
      expect(page.url()).not.toMatch(address);
      await page.clock.resume();
      await expect(page).toHaveURL(address);
      if (!page.url().endsWith("/edit")) await expect(spareFrame(page)).toBeAttached();
      expect((await pictureOf(page)) === first, `the picture of ${address} stays`).toBe(true);
    }
  });
}

test("quick taps on two tabs end on the second", async ({ firm, sampleCase, openApp }) => {
  const page = await openApp(firm.staff, sampleCase.path);
  await expect(page.getByText("No credit report yet")).toBeAttached();
  await tab(page, /^(Tasks|Events)$/).evaluateAll((tabs) => tabs.forEach((each) => each.click()));
  await expect(page).toHaveURL(/\/events$/);
  await expect(tab(page, "Events")).toHaveAttribute("aria-selected", "true");
  await expect(shown(page, "No upcoming events")).toBeVisible();
});

test("a wide screen's case list keeps its search while another tab is open, and asks the server nothing", async ({
  firm,
  sampleCase: _sampleCase,
  openApp,
}) => {
  const page = await openApp(firm.staff, "/cases", { viewport: DESKTOP });
  await page.clock.install();
  await page.reload();
  await Promise.all([page.waitForResponse(/q=whit/), page.getByRole("searchbox").fill("whit")]);
  await tab(page, "Account").click();
  await expect(button(page, "Sign out")).toBeVisible();
  await expect(shown(page, "Dana Whitfield")).toBeHidden();

  const searches = [];
  page.on("request", (request) => request.url().includes("q=whit") && searches.push(request));
  await page.clock.runFor(11_000);
  await button(page, /^Edit profile/).click();
  await expect(textbox(page, "Your name")).toBeVisible();
  expect(searches).toEqual([]);

  await Promise.all([page.waitForRequest(/q=whit/), tab(page, "Cases").click()]);
  await expect(page.getByRole("searchbox")).toHaveValue("whit");
  await expect(button(page, /^Dana Whitfield/)).toBeVisible();
});
