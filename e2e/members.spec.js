import { newAddress } from "../server/test/testServer.js";
import { button, choose, dialog, shown, textbox } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

test("an admin invites a colleague by e-mail, makes them an attorney, and removes them", async ({
  server,
  firm,
  openApp,
}) => {
  const page = await openApp(firm.admin, "/account");
  await button(page, "Firm settings").click();
  await button(page, /Members and roles/).click();
  const address = newAddress();
  await button(page, "E-mail").click();
  await textbox(page, "Colleague's e-mail").fill(address);
  await button(page, "Send invitation").click();

  const inviteCode = (await server.mail.nextMailTo(address)).text.trim().split("\n").at(-1);
  const colleague = await server.newUser("Casey Novak");
  await colleague.post("/firms/join", { inviteCode });
  await page.reload();
  await button(page, /Casey Novak/).click();
  await choose(page, "Role", "Attorney");
  await button(page, "Save changes").click();
  await expect(button(page, /Casey Novak.*Attorney/)).toBeVisible();
  expect(await colleague.get("/me")).toMatchObject({ role: "attorney", isAttorney: true });

  await button(page, /Casey Novak/).click();
  await button(page, "Remove from the firm").click();
  await button(dialog(page, "Remove Casey Novak?"), "Remove").click();
  await expect(shown(page, "Member removed")).toBeVisible();
  await expect(shown(page, inviteCode)).toBeHidden();
  expect((await colleague.send("GET", "/cases")).body.code).toBe("membership_ended");
});

test("the last admin cannot step down, and is told why", async ({ firm, openApp }) => {
  const page = await openApp(firm.admin, "/account/firm/members");
  await button(page, /Morgan Lee/).click();
  await choose(page, "Role", "Staff");
  await button(page, "Save changes").click();
  await expect(shown(page, "A firm needs an admin. Make someone else an admin first.")).toBeVisible();
});

test("staff who open a firm setting by its address get the role message", async ({ firm, openApp }) => {
  const page = await openApp(firm.staff, "/account/firm/members");
  await expect(shown(page, "Only a firm admin can manage members.")).toBeVisible();
});
