import { reportXml, sampleLiabilities } from "../dev/partners/sampleReport.js";
import { aDebtor, connect } from "../server/test/partnerSteps.js";
import { button, checkbox, goOffline, shown, textbox } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const consent = (page) => checkbox(page, "Dana Whitfield has given consent");
const debtsOf = async ({ staff }) => (await staff.get("/debts")).items;

test.afterEach(({ server }) => server.partners.credit.behave("accept"));

test("check 10: a request needs consent, and its three tradelines become debts", async ({
  server,
  firm,
  sampleCase,
  openApp,
}) => {
  await connect(firm.admin, "credit");
  const page = await openApp(firm.attorney, `${sampleCase.path}/credit`);
  await expect(shown(page, "Dana Whitfield: first name, last name, SSN and home address")).toBeVisible();
  await firm.staff.put(`${sampleCase.path}/workflow/debtor`, { version: 0, payload: aDebtor });
  await button(page, "Request report").click();
  await expect(shown(page, "A credit report needs this debtor's consent.")).toBeVisible();
  expect((await firm.staff.send("GET", `${sampleCase.path}/credit`)).status).toBe(404);

  server.partners.credit.behave("reject");
  await consent(page).check();
  await button(page, "Request report").click();
  await expect(shown(page, "The SSN does not match the name given.")).toBeVisible();

  server.partners.credit.behave("stall");
  await consent(page).check();
  await button(page, "Request report").click();
  await expect(shown(page, "Report requested")).toBeVisible();
  server.partners.credit.behave("accept");
  await button(page, "Import 3 creditors").click();
  await expect(shown(page, "Imported")).toHaveCount(3);
  expect((await debtsOf(firm)).map(({ source }) => source)).toEqual(["credit", "credit", "credit"]);
  await button(page, "Review in Debts").click();
  await expect(button(page, /BLUE HERON BANK/)).toBeVisible();
});

test("an uploaded report flags a duplicate and a freeze, and asks about an unknown balance", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const [carLoan, card, collection] = sampleLiabilities;
  await firm.staff.post("/debts", {
    caseId: sampleCase.id,
    creditorName: "Blue Heron",
    amountCents: 400_000,
  });
  const page = await openApp(firm.attorney, `${sampleCase.path}/credit`);
  await expect(page.getByText(/your firm is not connected/)).toBeVisible();
  await consent(page).check();
  async function upload(text) {
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      button(page, "Upload XML file").click(),
    ]);
    await chooser.setFiles({ name: "report.xml", mimeType: "text/xml", buffer: Buffer.from(text) });
  }
  await upload("not a report");
  await expect(page.getByText(/This file is not XML/)).toBeVisible();
  await upload(
    reportXml({ liabilities: [carLoan, card, { ...collection, balanceCents: null }], frozen: ["Equifax"] }),
  );

  await expect(shown(page, "Equifax is frozen, so creditors may be missing.")).toBeVisible();
  await expect(checkbox(page, /^BLUE HERON BANK.*Likely duplicate of Blue Heron/)).not.toBeChecked();
  await checkbox(page, /^Import as secured/).uncheck();
  await checkbox(page, /^ALDER & FINCH RECOVERY Unknown/).check();
  await textbox(page, /^Amount owed/).fill("$1,250.5");
  await button(page, "Import 2 creditors").click();
  await expect(shown(page, "Imported")).toHaveCount(2);
  const debts = (await debtsOf(firm)).map(({ amountCents, secured }) => `${amountCents} ${secured}`);
  expect(debts.sort()).toEqual(["1124000 false", "125050 false", "400000 false"]);

  await goOffline(page);
  await checkbox(page, /^BLUE HERON/).check();
  await expect(button(page, "Import 1 creditor")).toBeDisabled();
  await button(page, "New report").click();
  await expect(shown(page, "A credit report needs a connection.")).toBeVisible();
  await expect(button(page, "Upload XML file")).toBeDisabled();
});
