import sql from "sql-template-tag";
import { API_HEADERS } from "../server/http/replies.js";
import { tidyJob } from "../server/jobs/tidyJob.js";
import { aCase } from "../server/test/testServer.js";
import { button, choose, dialog, goOffline, goOnline, shown, tab, textbox } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { fillIn, stepCircle } from "./support/workflowActions.js";

const debtsOf =
  ({ staff }) =>
  async () =>
    (await staff.get("/debts")).items;

async function startDebt(page, typing) {
  await tab(page, "Workflow").click();
  await stepCircle(page, "Debts").click();
  await button(page, "Add creditor").click();
  await expect(page).toHaveURL(/debts\/new$/);
  await expect(textbox(page, "Creditor name")).toBeFocused();
  await fillIn(page, typing);
}

async function setTrusteeAndAddDebt(page) {
  await button(page, "Edit").click();
  await fillIn(page, { Trustee: "P. Hargrove" });
  await button(page, "Save changes").click();
  await startDebt(page, { "Creditor name": "Northgate Bank", Amount: "64.5" });
  await button(page, "Save debt").click();
  await expect(button(page, /^Northgate Bank/)).toContainText("Waiting");
}

test("F1, F3: an unclear amount is a field error, and three quick presses then make one debt", async ({
  firm,
  openApp,
}) => {
  const { id } = await firm.staff.post("/cases", aCase());
  const page = await openApp(firm.staff, `/cases/${id}`);
  await startDebt(page, { "Creditor name": "Summit Card Services", Amount: "7.500,00" });
  await page.keyboard.press("Enter");
  await expect(shown(page, "Enter dollars and cents, such as 1,234.50.")).toBeVisible();
  await fillIn(page, { Amount: "$8,204.10" });
  await Promise.all([1, 2, 3].map(() => page.keyboard.press("Enter")));
  await expect(button(page, /^Summit Card Services/)).toBeVisible();

  await goOffline(page);
  await button(page, "Add creditor").click();
  await fillIn(page, { "Creditor name": "Metro Ambulance", Amount: "19.99" });
  await button(page, "Save debt").evaluate((save) => [1, 2, 3].forEach(() => save.click()));
  await expect(button(page, "Offline · 1 change saved on this device")).toBeVisible();
  await goOnline(page);
  await expect.poll(debtsOf(firm)).toMatchObject([{ amountCents: 820410 }, { amountCents: 1999 }]);
});

test("a creditor from another case is suggested with its address", async ({ firm, openApp }) => {
  const [earlier, { id }] = [
    await firm.staff.post("/cases", aCase()),
    await firm.staff.post("/cases", aCase()),
  ];
  const known = {
    creditorName: "Summit Card Services",
    address: { street: "PO Box 15020", city: "Wilmington", state: "DE" },
  };
  await firm.staff.post("/debts", { ...known, caseId: earlier.id, amountCents: 1 });
  const page = await openApp(firm.attorney, `/cases/${id}`);
  await startDebt(page, { Amount: "12", "Creditor name": "summ" });
  await button(page, "Summit Card Services · Wilmington").click();
  await expect(textbox(page, "Street")).toHaveValue("PO Box 15020");
  await button(page, "Save debt").click();
  await expect.poll(debtsOf(firm)).toMatchObject([known, { ...known, caseId: id, amountCents: 1200 }]);
});

test("Q1: a debt and a trustee change whose replies were lost count once when resent 30 days later", async ({
  server,
  firm,
  openApp,
}) => {
  const { id } = await firm.staff.post("/cases", aCase());
  const page = await openApp(firm.staff, `/cases/${id}`, { serviceWorkers: "block" });
  let losesReplies = true;
  await page.route(/api\/(debts|cases\/[^/]+)$/, async (route) => {
    if (!losesReplies || route.request().method() === "GET") return route.continue();
    await route.fetch();
    return route.abort();
  });
  await setTrusteeAndAddDebt(page);
  await expect.poll(debtsOf(firm)).toHaveLength(1);

  const { db } = server.services;
  await db.rows(
    sql`update idempotency_keys set created_at = now() - interval '30 days' where case_id = ${id}`,
  );
  await tidyJob.run({}, server.services);
  losesReplies = false;
  await page.reload();
  await expect(button(page, /Up to date/)).toBeVisible();
  await button(page, /^Northgate Bank/).click();
  await fillIn(page, { Amount: "70" });
  await button(page, "Save changes").click();
  await expect.poll(debtsOf(firm)).toMatchObject([{ amountCents: 7000, version: 2 }]);
  expect(await firm.staff.get(`/cases/${id}`)).toMatchObject({ trustee: "P. Hargrove", version: 2 });
  await expect(dialog(page, "Changed elsewhere")).toBeHidden();
});

test("Q4: a debt waits behind its refused case, and follows once that is corrected", async ({
  firm,
  openApp,
}) => {
  const page = await openApp(firm.staff, "/cases/new");
  await goOffline(page);
  await choose(page, "Chapter", "Chapter 7");
  await choose(page, "District", "District of Delaware", "delaware");
  await fillIn(page, { "Debtor name": "Dana Whitfield" });
  await button(page, "Save case").click();
  await setTrusteeAndAddDebt(page);

  const writes = [];
  page.on("request", (request) => request.postData() && writes.push(new URL(request.url()).pathname));
  const refusal = { code: "invalid", detail: "Check the name.", errors: { debtorName: "Check the name." } };
  await page.route("**/api/cases", (route) =>
    route.request().postDataJSON()?.debtorName === "Dana Whitfield"
      ? route.fulfill({ status: 422, headers: API_HEADERS, json: refusal })
      : route.continue(),
  );
  await goOnline(page);
  await button(page, /needs your decision/).click();
  await button(page, "Fix").click();
  expect(writes).toEqual(["/api/cases"]);

  await fillIn(page, { "Debtor name": "Dana Whitford" });
  await button(page, "Save changes").click();
  await expect.poll(debtsOf(firm)).toMatchObject([{ amountCents: 6450 }]);
  expect((await firm.staff.get("/cases")).items).toMatchObject([
    { debtorName: "Dana Whitford", trustee: "P. Hargrove" },
  ]);
});
