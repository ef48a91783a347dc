import { aCase } from "../server/test/testServer.js";
import { button, checkbox, goOffline, goOnline, shown, textbox } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const tasksOf = async ({ staff }) => (await staff.get("/tasks")).items;

async function openTasks(firm, openApp, tasks = []) {
  const { id: caseId } = await firm.staff.post("/cases", aCase({ chapter: 13 }));
  for (const task of tasks) await firm.staff.post("/tasks", { caseId, ...task });
  const page = await openApp(firm.staff, `/cases/${caseId}/tasks`);
  await expect(button(page, "New task")).toBeVisible();
  return page;
}

test("a process applied offline fills the checklist once", async ({ firm, openApp }) => {
  const page = await openTasks(firm, openApp, [{ title: "Call the lender", dueAt: "2020-01-06" }]);
  await expect(shown(page, "Overdue · Due Jan 6, 2020")).toBeVisible();
  await goOffline(page);
  await button(page, "Add from a process").click();
  await button(page, /Standard Chapter 13 process Adds 19 tasks/).click();
  await expect(shown(page, "0 of 20 done")).toBeVisible();
  await expect(shown(page, "Due 3 days before the 341 meeting")).toBeVisible();
  await checkbox(page, /Call the lender/).check();
  await expect(shown(page, "5%")).toBeVisible();
  await button(page, "Add from a process").click();
  await expect(shown(page, "All of its tasks are already here")).toBeVisible();
  await goOnline(page);
  await expect.poll(() => tasksOf(firm)).toHaveLength(20);
});

for (const noun of ["task", "event"]) {
  async function addWithThreePresses(page, title) {
    await button(page, `New ${noun}`).click();
    await textbox(page, "Title").fill(title);
    await button(page, `Save ${noun}`).evaluate((save) => [1, 2, 3].forEach(() => save.click()));
    await expect(shown(page, title)).toHaveCount(1);
  }

  test(`Q3, F1: two tabs each add one ${noun} offline, and one takes over when the sending tab is closed`, async ({
    firm,
    openApp,
  }) => {
    const { id: caseId } = await firm.staff.post("/cases", aCase());
    const titles = async () => (await firm.staff.get(`/${noun}s`)).items.map(({ title }) => title).sort();
    const first = await openApp(firm.staff, `/cases/${caseId}/${noun}s`);
    const context = first.context();
    await addWithThreePresses(first, "Added online");
    await expect.poll(titles).toEqual(["Added online"]);
    const second = await context.newPage();
    await second.goto(first.url());
    await expect(shown(second, "Added online")).toBeVisible();

    await goOffline(first);
    for (const [title, page] of Object.entries({ first, second })) await addWithThreePresses(page, title);
    await context.route(
      `**/api/${noun}s`,
      async (route) => {
        await route.fetch();
        await route.request().frame().page().close();
      },
      { times: 1 },
    );
    await goOnline(first);
    await expect.poll(titles).toEqual(["Added online", "first", "second"]);
    expect(context.pages()).toHaveLength(1);
  });
}

test("F5: a due date cleared through Overwrite is empty, and one left alone keeps its time", async ({
  firm,
  openApp,
}) => {
  const dueAt = "2030-03-01T17:30:00.000Z";
  const page = await openTasks(firm, openApp, [{ title: "Call", dueAt }]);
  async function edit(title, label, text) {
    await button(page, `Edit ${title}`).click();
    await textbox(page, label).fill(text);
    await page.keyboard.press("Enter");
    await expect(button(page, "New task")).toBeVisible();
  }
  await edit("Call", "Title", "Call Dana");
  await expect.poll(() => tasksOf(firm)).toMatchObject([{ title: "Call Dana", dueAt }]);

  await goOffline(page);
  await edit("Call Dana", "Due date", "");
  const [{ id }] = await tasksOf(firm);
  await firm.attorney.put(`/tasks/${id}`, { version: 2, dueAt: "2030-04-01", done: true });
  await goOnline(page);
  await button(page, "Overwrite").click();
  await expect.poll(() => tasksOf(firm)).toMatchObject([{ title: "Call Dana", dueAt: null, done: true }]);
});
