import moment from "moment";
import { aCaseWithClient } from "../server/test/intakeSteps.js";
import { aPdf } from "../server/test/testFiles.js";
import { newAddress } from "../server/test/testServer.js";
import {
  button,
  checkbox,
  choose,
  dialog,
  goOffline,
  goOnline,
  heading,
  shown,
  textbox,
} from "./support/actions.js";
import { DESKTOP, expect, test } from "./support/fixtures.js";
import { expectAccessible } from "./support/pageFaults.js";
import { comeBackTo, storedText } from "./support/steps.js";
import { closeRow, fillIn, group, stepCircle } from "./support/workflowActions.js";

const SMALL_PHONE = { viewport: { width: 320, height: 640 }, hasTouch: true };
const ALL_SAVED = "Private questionnaire · saved as you go";
const SSN = "Social Security or taxpayer number";

async function continueTo(page, title) {
  await button(page, "Continue").click();
  await expect(heading(page, title)).toBeVisible();
}

async function pick(page, { name, bytes }) {
  const choosing = page.waitForEvent("filechooser");
  await button(page, "Choose file").click();
  await (await choosing).setFiles({ name, buffer: bytes, mimeType: "application/pdf" });
}

test("check 11: the client answers from a phone, and the import keeps the phone that staff edited", async ({
  server,
  firm: { staff },
  openApp,
}) => {
  const { path, edit, payloadOf, dashboard } = await aCaseWithClient(staff);
  await edit("debtor", { phone: "(312) 555-0100" });
  const office = await openApp(staff, path, {
    viewport: DESKTOP,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await button(office, "Intake").click();
  await button(office, "Create link").click();
  await expect(shown(office, /works only on this computer/)).toBeVisible();
  const lastDay = moment((await dashboard()).intake.expiresAt).format("dddd, MMMM D");
  await expect(shown(office, new RegExp(`^Works until ${lastDay}\\b`))).toBeVisible();
  await button(office, "Copy link").click();

  const phone = await openApp(
    server.visitor,
    await office.evaluate(() => navigator.clipboard.readText()),
    SMALL_PHONE,
  );
  await expect(shown(phone, "Reed & Bell Law")).toBeVisible();
  await expect(textbox(phone, "Best phone number")).toHaveValue("");
  await fillIn(phone, { "First name": "Dana", [SSN]: "987654321", "Best phone number": "312-555-0199" });
  await expectAccessible(phone);
  await continueTo(phone, "Tell us what you own");
  await button(phone, "Add item").click();
  await choose(phone, "What kind of thing is it?", "Car, truck or motorcycle", "car");
  await fillIn(phone, { Make: "Honda", "What would your share sell for today?": "7,500" });
  await continueTo(phone, "Tell us who you owe");
  await button(phone, "Add debt").click();
  await fillIn(phone, { "Who do you owe?": "Prairie Auto", "About how much?": "$5,200" });
  await checkbox(phone, /They can take property/).click();
  await choose(phone, "Which property can they take?", "Honda");
  await closeRow(phone);
  await button(phone, "Add debt").click();
  await continueTo(phone, "Tell us about your pay");
  await button(phone, "Add job").click();
  await choose(phone, "How often is payday?", "Every two weeks");
  await textbox(phone, /^Pay on each check/).fill("1840");
  await expect(shown(phone, "That is about $3,986.67 a month.")).toBeVisible();
  await continueTo(phone, "Tell us what you spend");
  await fillIn(phone, { Rent: "950" });
  await continueTo(phone, "Send us your documents");
  await pick(phone, await aPdf({ name: "license.pdf" }));
  await expect(button(phone, /Photo ID.*Sent/)).toBeVisible();
  await continueTo(phone, "Check your answers");
  await expect(shown(phone, "•••-••-4321")).toBeVisible();
  await expectAccessible(phone);
  await button(phone, "Send answers").click();
  await button(phone, "Send").click();
  await expect(heading(phone, /Thank you/)).toBeVisible();
  expect(await storedText(phone)).not.toMatch(/Dana|4321/);

  await comeBackTo(office);
  await button(office, "Import").click();
  const difference = group(office, "Phone");
  await expect(button(difference, /In the case.*\(312\) 555-0100/)).toBeVisible();
  await expectAccessible(office);
  expect(await payloadOf("debtor")).toEqual({ firstName: "Dana", ssnLast4: "4321", phone: "(312) 555-0100" });
  expect(await payloadOf("expenses")).toEqual({ rentCents: 95_000 });
  const [collateralId] = Object.keys((await payloadOf("assets")).assets);
  expect((await dashboard()).debts).toMatchObject([{ amountCents: 520_000, source: "intake", collateralId }]);

  await office.goto(path);
  await button(office, /1 difference to settle/).click();
  await button(difference, /The client says.*312-555-0199/).click();
  await expect(shown(office, /Nothing is left to settle/)).toBeVisible();
  expect((await payloadOf("debtor")).phone).toBe("312-555-0199");
});

test("the portal says when an answer is not saved, retries, and resumes where the client stopped", async ({
  server,
  firm,
  openApp,
}) => {
  const { url, client } = await (await aCaseWithClient(firm.staff)).invite();
  const saved = async () => (await client.get("/portal")).answers.debtor;
  const page = await openApp(server.visitor, url);
  await fillIn(page, { "First name": "Dana", [SSN]: "987654321", "Best phone number": "312" });
  await expect(shown(page, "An unfinished answer is not saved yet")).toBeVisible();
  await expect.poll(saved).toEqual({ firstName: "Dana", ssnLast4: "4321" });
  await button(page, "Continue").click();
  await expect(shown(page, /Enter a phone number/)).toBeVisible();

  await page.context().setOffline(true);
  await fillIn(page, { "Best phone number": "3125550199" });
  await button(page, /We also need/).click();
  await expect(shown(page, /Not saved yet. Keep this page open/)).toBeVisible();
  await pick(page, await aPdf());
  await expect(shown(page, /statement.pdf was not sent/)).toBeVisible();
  await goOnline(page);
  await button(page, "Try again").click();
  await expect(button(page, /Photo ID.*Sent/)).toBeVisible();
  await page.goBack();
  await fillIn(page, { [SSN]: "987654329" });
  await expect.poll(saved).toEqual({ firstName: "Dana", ssnLast4: "4329", phone: "3125550199" });
  await fillIn(page, { [SSN]: "" });
  await expect(textbox(page, SSN)).toHaveAttribute("placeholder", "•••-••-4329");
  await continueTo(page, "Tell us what you own");
  await expect(shown(page, ALL_SAVED)).toBeVisible();

  const later = await openApp(server.visitor, url);
  await expect(heading(later, "Tell us what you own")).toBeVisible();
  await stepCircle(later, "You").click();
  await expect(textbox(later, "First name")).toHaveValue("Dana");
  await fillIn(later, { "Last name": "Whitfield" });
  await expect.poll(saved).toMatchObject({ lastName: "Whitfield", ssnLast4: "4329" });
});

test("a link is mailed, opened beside the staff's session without using it, and revoked", async ({
  server,
  firm: { staff },
  openApp,
}) => {
  const { path } = await aCaseWithClient(staff);
  const office = await openApp(staff, `${path}/documents`);
  await button(office, "Ask the client").click();
  await button(office, "Create link").click();
  await button(office, "E-mail").click();
  const address = newAddress();
  await textbox(office, "Client's e-mail").fill(address);
  await button(office, "Send e-mail").click();
  const [url] = /http\S+/.exec((await server.mail.nextMailTo(address)).text);

  const portal = await office.context().newPage();
  const bearers = new Set();
  portal.on(
    "request",
    (request) => request.url().includes("/api/") && bearers.add(request.headers().authorization),
  );
  await portal.goto(url);
  await expect(heading(portal, "Tell us about you")).toBeVisible();
  await button(office, "Revoke").click();
  await button(dialog(office, "Revoke the link?"), "Revoke").click();
  await expect(shown(office, /^Revoked /)).toBeVisible();
  await fillIn(portal, { "First name": "Dana" });
  await expect(shown(portal, /Ask Jordan Bell at Reed & Bell Law.*could not be saved/)).toBeVisible();
  expect([...bearers]).toEqual([`Bearer ${new URL(url).hash.slice(1)}`]);

  await office.reload();
  await expect(button(office, "New link")).toBeEnabled();
  await goOffline(office);
  await expect(shown(office, /needs a connection/)).toBeVisible();
  await expect(button(office, "New link")).toBeDisabled();
});
