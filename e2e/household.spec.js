import { button, checkbox, choose, goOffline, goOnline, shown, tab, textbox } from "./support/actions.js";
import { DESKTOP, expect, test } from "./support/fixtures.js";
import { answer, closeRow, expectFigures, fillIn, group, stepCircle } from "./support/workflowActions.js";

const UNSECURED = {
  "Summit Card Services": "$8,204.10",
  "St. Brendan Hospital": "7265",
  "Northgate Bank": "6,104.5",
  "Brightpath Lending": "5480",
  "Fox Valley Credit Union": "3,150",
  "Maple Dental Group": "64.5",
  "Metro Ambulance": "19.99",
  "Clearline Wireless": ".35",
};

async function createCase(page) {
  await button(page, "New case").click();
  await choose(page, "District", "Northern District of Illinois", "ilnb");
  await choose(page, "Chapter", "Chapter 13");
  await checkbox(page, "Joint filing with a spouse").check();
  await fillIn(page, { "Debtor name": "Maria Ortega", "Joint debtor name": "Luis Ortega" });
  await button(page, "Save case").click();
  await button(page, /^Next: finish Debtor/).click();
}

async function enterDebtors(page) {
  const spouse = group(page, "Joint debtor");
  await expect(textbox(spouse, "First name")).toHaveValue("Luis");
  await fillIn(group(page, "Debtor"), { "SSN or ITIN": "987-65-4321" });
  await fillIn(spouse, { "SSN or ITIN": "987654322" });
  await fillIn(page, {
    Street: "418 Alder St",
    City: "Chicago",
    State: "il",
    "ZIP code": "60629",
    County: "Cook",
  });
  await answer(spouse, "Lives at a different address", "No");
  await button(page, "Next: Assets").click();
}

async function enterAssets(page) {
  await button(page, "Add asset").click();
  await choose(page, "Category", "Real estate");
  await checkbox(page, "At the debtor's own address").check();
  await fillIn(page, { Value: "248,000" });
  await closeRow(page);
  for (const car of [
    { Year: "2021", Make: "Honda", Value: "18200" },
    { Year: "2014", Make: "Ford", Value: "$4,300.50" },
  ]) {
    await button(page, "Add asset").click();
    await choose(page, "Category", "Car, truck or motorcycle");
    await fillIn(page, car);
    await closeRow(page);
  }
  await button(page, "Next: Debts").click();
}

async function saveAndAddAnother(page) {
  await button(page, "Save, add another").click();
  await expect(textbox(page, "Creditor name")).toHaveValue("");
}

async function enterSecuredDebts(page) {
  await button(page, "Add creditor").click();
  for (const [name, amount, collateral, payment] of [
    ["Lakeshore Mortgage", "214,900", /^418 Alder St/, "1,685"],
    ["Prairie Auto Finance", "16500", /^2021 Honda/, "412.25"],
    ["Corner Title Loans", "5000", /^2014 Ford/, "150"],
  ]) {
    await checkbox(page, "Secured").check();
    await choose(page, "Collateral", collateral);
    await fillIn(page, { "Creditor name": name, Amount: amount, "Monthly payment": payment });
    await saveAndAddAnother(page);
  }
}

async function enterJobs(page) {
  for (const [earner, period, typing] of [
    [
      "Debtor",
      "Every two weeks",
      { Employer: "Lakeside Schools", "Gross pay": "1,800", "Tax and FICA": "330" },
    ],
    ["Spouse", "Every week", { Employer: "Calumet Freight", "Gross pay": "750", "Tax and FICA": "120" }],
  ]) {
    await button(page, "Add job").click();
    await choose(page, "Whose job", earner);
    await choose(page, "Pay period", period);
    await fillIn(page, typing);
    await closeRow(page);
  }
  await button(page, "Next: Expenses").click();
}

test("a joint household entered offline, with a reload midway, adds up on a second device", async ({
  firm,
  openApp,
}) => {
  test.slow();
  const page = await openApp(firm.staff, "/cases");
  await goOffline(page);
  await createCase(page);
  await enterDebtors(page);
  await enterAssets(page);
  await enterSecuredDebts(page);

  await fillIn(page, { "Creditor name": "Internal Revenue Service", Amount: "4,850" });
  await checkbox(page, "Priority").check();
  await choose(page, "Kind of priority", "Taxes or government debts");
  await page.reload();
  await expect(textbox(page, "Creditor name")).toHaveValue("Internal Revenue Service");
  for (const [name, amount] of Object.entries(UNSECURED)) {
    await saveAndAddAnother(page);
    await fillIn(page, { "Creditor name": name, Amount: amount });
  }
  await button(page, "Save debt").click();
  await tab(page, "Workflow").click();
  await stepCircle(page, "Debts").click();
  await button(page, "Next: Income").click();
  await enterJobs(page);
  await expect(shown(page, "Lakeshore Mortgage")).toBeVisible();
  await fillIn(page, { "Food and supplies": "980", "Electricity and heat": "240.10", Transport: "420" });
  await button(page, "Finish").click();
  await expect(shown(page, "Chapter 13 · Joint")).toBeVisible();
  expect((await firm.staff.get("/cases")).items).toEqual([]);

  await goOnline(page);
  await expect.poll(async () => (await firm.staff.get("/cases")).items).toMatchObject([{ workflowStep: 4 }]);
  const path = `/cases/${(await firm.staff.get("/cases")).items[0].id}`;
  await expect.poll(() => firm.staff.get(`${path}/workflow/expenses`)).toMatchObject({ reviewed: true });

  // By hand. Secured: 214,900 + 16,500 + 5,000. Assets: 248,000 + 18,200 + 4,300.50.
  // Income: (1,800 − 330) × 26 ÷ 12 = 3,185 and (750 − 120) × 52 ÷ 12 = 2,730.
  // Expenses: 1,685 + 412.25 + 150 + 980 + 240.10 + 420 = 3,887.35.
  const second = await openApp(firm.attorney, path, { viewport: DESKTOP });
  await expectFigures(
    second,
    "12 creditors $271,538.44",
    "Secured $236,400",
    "Priority $4,850",
    "Unsecured $30,288.44",
  );
  await expectFigures(second, "Assets $270,500.50", "Monthly income $5,915", "Monthly net $2,027.65");
  await tab(second, "Workflow").click();
  await button(group(second, "Joint debtor"), "Show").click();
  await expect(textbox(group(second, "Joint debtor"), "SSN or ITIN")).toHaveValue("987-65-4322");
  await stepCircle(second, "Assets").click();
  await expect(group(second, "418 Alder St")).toContainText("Equity $33,100");
  await expect(group(second, "2014 Ford")).toContainText("Equity -$699.50");
});
