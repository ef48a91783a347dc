import { aCase } from "../server/test/testServer.js";
import { button, goOffline, goOnline, shown } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

test("an overwritten value is put back with one tap, also offline", async ({ firm, openApp }) => {
  const { id } = await firm.attorney.post("/cases", aCase({ trustee: "R. Castellano" }));
  await firm.staff.put(`/cases/${id}`, { version: 1, trustee: "P. Hargrove" });
  const page = await openApp(firm.attorney, `/cases/${id}`);
  await button(page, "See history").click();
  await expect(shown(page, "Was: R. Castellano")).toBeVisible();
  await expect(shown(page, /^Jordan Bell · /)).toBeVisible();

  await goOffline(page);
  await button(page, "Put back the trustee").click();
  await expect(button(page, "Put back the trustee")).toBeHidden();
  await goOnline(page);

  await expect(shown(page, "Was: P. Hargrove")).toBeVisible();
  expect(await firm.staff.get(`/cases/${id}`)).toMatchObject({ trustee: "R. Castellano", version: 3 });
});

test("a long history scrolls back to the case's first day", async ({ firm, openApp }) => {
  const { id } = await firm.staff.post("/cases", aCase());
  for (let version = 1; version <= 55; version++)
    await firm.staff.put(`/cases/${id}`, { version, trustee: `Trustee ${version}` });
  const page = await openApp(firm.staff, `/cases/${id}/history`);
  await shown(page, "Trustee 55").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(shown(page, "Case added")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

test("a save that moved the status says so, and the move cannot be put back", async ({ firm, openApp }) => {
  const { id } = await firm.staff.post("/cases", aCase());
  await firm.staff.post(`/cases/${id}/intake`);
  const page = await openApp(firm.attorney, `/cases/${id}/history`);
  await expect(shown(page, "This moved the case from Draft to Intake.")).toBeVisible();
  await expect(button(page, /^Put back/)).toBeHidden();
});
