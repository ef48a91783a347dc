import { aCase } from "../server/test/testServer.js";
import {
  button,
  checkbox,
  choose,
  dialog,
  goOffline,
  goOnline,
  heading,
  shown,
  tab,
  textbox,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

test("check 2: a joint case without the joint debtor's name is not saved", async ({ firm, openApp }) => {
  const page = await openApp(firm.staff, "/cases");
  await button(page, "New case").click();
  await choose(page, "Chapter", "Chapter 13");
  await textbox(page, "Debtor name").fill("Maria Ortega");
  await checkbox(page, "Joint filing with a spouse").check();
  await choose(page, "District", "Northern District of Illinois", "n.d. ill");
  await button(page, "Save case").click();

  await expect(shown(page, "Enter the joint debtor's name.")).toBeVisible();
  await expect(textbox(page, "Joint debtor name")).toBeFocused();
  expect((await firm.staff.get("/cases")).items).toEqual([]);

  await textbox(page, "Joint debtor name").fill("Luis Ortega");
  await page.keyboard.press("Enter");
  await expect(heading(page, "Maria & Luis Ortega")).toBeVisible();
  await expect
    .poll(async () => (await firm.staff.get("/cases")).items)
    .toMatchObject([{ chapter: 13, joint: true, district: "ilnb" }]);
});

test("check 3: the case opened last is first under recent cases", async ({ firm, openApp }) => {
  await firm.attorney.post("/cases", aCase({ debtorName: "Bea Second" }));
  await firm.attorney.post("/cases", aCase({ debtorName: "Ann First" }));
  const page = await openApp(firm.attorney);
  const recent = page.getByRole("region", { name: "Recent cases" }).getByRole("button", { name: /Chapter/ });
  await expect(recent).toHaveText([/Ann First/, /Bea Second/]);

  await tab(page, "Cases").click();
  await button(page, /Bea Second/).click();
  await button(page, "Back").click();
  await tab(page, "Home").click();
  await expect(recent).toHaveText([/Bea Second/, /Ann First/]);
  await expect
    .poll(async () => (await firm.attorney.get("/cases?sort=recent")).items[0].debtorName)
    .toBe("Bea Second");
});

test("check 7: an edit made offline survives a reload and syncs on reconnect", async ({ firm, openApp }) => {
  const before = await firm.attorney.post("/cases", aCase());
  const page = await openApp(firm.attorney, `/cases/${before.id}`);
  await expect(shown(page, "Case added")).toBeVisible();
  await goOffline(page);

  await button(page, "Edit").click();
  await textbox(page, "Trustee").fill("R. Castellano");
  await button(page, "Save changes").click();
  await expect(shown(page, "Saved")).toBeVisible();
  await expect(page).toHaveURL(`/cases/${before.id}`);
  await page.reload();
  await expect(shown(page, "R. Castellano")).toBeVisible();
  await expect(shown(page, "Waiting")).toBeVisible();
  await expect(button(page, "Offline · 1 change saved on this device")).toBeVisible();
  expect((await firm.staff.get(`/cases/${before.id}`)).trustee).toBeNull();

  await goOnline(page);
  await expect(shown(page, "Trustee set to R. Castellano")).toBeVisible();
  await expect(shown(page, "Waiting")).toBeHidden();
  const after = await firm.staff.get(`/cases/${before.id}`);
  expect(after).toMatchObject({ trustee: "R. Castellano", version: 2 });
  expect(after.updatedAt > before.updatedAt).toBe(true);
});

test("check 12: the second of two devices to save sees Changed elsewhere", async ({ firm, openApp }) => {
  const { id } = await firm.attorney.post("/cases", aCase());
  const [first, second] = [
    await openApp(firm.staff, `/cases/${id}`),
    await openApp(firm.attorney, `/cases/${id}`),
  ];
  for (const page of [first, second]) await button(page, "Edit").click();

  await choose(first, "Chapter", "Chapter 13");
  await textbox(first, "Trustee").fill("P. Hargrove");
  await button(first, "Save changes").click();
  await expect.poll(async () => (await firm.staff.get(`/cases/${id}`)).version).toBe(2);
  await textbox(second, "Trustee").fill("R. Castellano");
  await button(second, "Save changes").click();

  const conflict = dialog(second, "Changed elsewhere");
  await expect(conflict).toContainText("Jordan Bell saved this case");
  await expect(conflict.getByRole("radio", { name: "Yours R. Castellano" })).toBeChecked();
  await expect(conflict).toContainText("Chapter: Chapter 7 to Chapter 13");
  expect((await firm.staff.get(`/cases/${id}`)).trustee).toBe("P. Hargrove");

  await button(conflict, "Overwrite").click();
  await expect
    .poll(() => firm.staff.get(`/cases/${id}`))
    .toMatchObject({ trustee: "R. Castellano", chapter: 13, version: 3 });
});

test("the list loads more as it is scrolled, and a search finds what is not loaded", async ({
  firm,
  openApp,
}) => {
  await firm.staff.post("/cases", aCase({ debtorName: "Thúy Nguyễn", chapter: 13 }));
  await firm.staff.post("/cases", aCase({ debtorName: "Olive Oldest" }));
  await Promise.all(
    Array.from({ length: 110 }, (_, place) =>
      firm.staff.post("/cases", aCase({ debtorName: `Client ${place}` })),
    ),
  );
  const page = await openApp(firm.attorney, "/cases");
  const tiles = page.getByRole("button", { name: /Chapter \d/ });

  await page.getByRole("searchbox").fill("nguyen th");
  await expect(tiles).toHaveText([/Thúy Nguyễn/]);
  await choose(page, "Filter by chapter", "Ch. 7");
  await button(page, "Show all cases").click();

  await tiles.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /Olive Oldest/)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });
});

test("an attorney closes, reopens and deletes a case", async ({ firm, sampleCase, openApp }) => {
  const page = await openApp(firm.attorney, sampleCase.path);
  await button(page, "Close case").click();
  await button(dialog(page, "Close this case?"), "Close case").click();
  await expect.poll(sampleCase.read).toMatchObject({ status: "closed" });
  await button(page, "Reopen case").click();
  await button(page, "Reopen").click();
  await expect.poll(sampleCase.read).toMatchObject({ status: "draft", version: 3 });

  await button(page, "Delete case").click();
  const confirmation = textbox(page, "Type the debtor's name to confirm");
  await confirmation.fill("Dana");
  await button(page, "Delete for good").click();
  await expect(shown(page, "That is not this debtor's name.")).toBeVisible();
  await confirmation.fill("dana whitfield");
  await button(page, "Delete for good").click();
  await expect(button(page, "Create a case")).toBeVisible();
  expect((await firm.staff.get("/cases")).items).toEqual([]);
});
