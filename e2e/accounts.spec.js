import { newAddress } from "../server/test/testServer.js";
import { button, checkbox, dialog, heading, shown, tab, textbox } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { askToSignOut, comeBackTo, passwordBox, signIn } from "./support/steps.js";

const NEW_PASSWORD = "a fresh long password";

const signInStatus = async (server, email, password) =>
  (await server.visitor.send("POST", "/auth/sign-in", { email, password })).status;

async function askForCode(page, link, email) {
  await button(page, link).click();
  await textbox(page, "E-mail").fill(email);
  await button(page, "Send the code").click();
}

test("someone new creates an account by mailed code, then a firm", async ({ server, openApp }) => {
  const email = newAddress();
  const page = await openApp(server.visitor);
  await button(page, "Create an account").click();
  await textbox(page, "Your name").fill("Avery Reed");
  await textbox(page, "E-mail").fill(` ${email.toUpperCase()} `);
  await passwordBox(page).fill("short");
  await button(page, "Continue").click();
  await expect(shown(page, "Use at least 10 characters.")).toBeVisible();
  await passwordBox(page).fill(NEW_PASSWORD);
  await button(page, "Continue").click();
  await textbox(page, "Code").fill(await server.mail.nextCodeFor(email));
  await button(page, "Confirm").click();

  await textbox(page, "Firm name").fill("Reed Law");
  await checkbox(page, "I am an attorney").check();
  await button(page, "Create firm").click();
  await expect(shown(page, "No cases yet — create your first case.")).toBeVisible();
  const { user } = await server.visitor.post("/auth/sign-in", { email, password: NEW_PASSWORD });
  expect(user).toMatchObject({ firmName: "Reed Law", role: "admin", isAttorney: true });
});

test("a colleague joins with the invite code and sees the firm's cases", async ({
  server,
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(await server.newUser("Sam Okafor"), sampleCase.path);
  await tab(page, "Join a firm").click();
  await textbox(page, "Invite code").fill("NOT-A-CODE");
  await button(page, "Join firm").click();
  await expect(shown(page, /^No firm has that invite code/)).toBeVisible();
  await textbox(page, "Invite code").fill(` ${firm.firm.inviteCode.toLowerCase()} `);
  await button(page, "Join firm").click();
  await expect(heading(page, "Dana Whitfield")).toBeVisible();
});

test("a link leads through sign-in, past a wrong password, for that user only", async ({
  server,
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(server.visitor, sampleCase.path);
  await signIn(page, { ...firm.staff, password: "not the password" });
  await expect(shown(page, "That e-mail and password do not match.")).toBeVisible();
  await signIn(page, firm.staff);
  await expect(heading(page, "Dana Whitfield")).toBeVisible();
  await expect(page).toHaveURL(sampleCase.path);

  await button(page, "Back").click();
  await askToSignOut(page);
  await button(dialog(page, "Sign out?"), "Sign out").click();
  await signIn(page, firm.attorney);
  await expect(shown(page, "Nothing opened yet")).toBeVisible();
});

test("a mailed code signs in, and a wrong one does not", async ({ server, firm, openApp }) => {
  const { email } = firm.staff.user;
  const page = await openApp(server.visitor);
  await askForCode(page, "E-mail me a code", email);
  const code = await server.mail.nextCodeFor(email);
  await textbox(page, "Code").fill(code === "000000" ? "111111" : "000000");
  await button(page, "Confirm").click();
  await expect(shown(page, /^That code is wrong/)).toBeVisible();
  await textbox(page, "Code").fill(code);
  await page.keyboard.press("Enter");
  await expect(tab(page, "Home")).toBeVisible();
});

test("a forgotten password is reset by mailed code", async ({ server, firm, openApp }) => {
  const { email } = firm.staff.user;
  const page = await openApp(server.visitor);
  await askForCode(page, "Forgot password?", email);
  await textbox(page, "Code").fill(await server.mail.nextCodeFor(email));
  await passwordBox(page, "New password").fill(NEW_PASSWORD);
  await button(page, "Set password and sign in").click();
  await expect(tab(page, "Home")).toBeVisible();
  expect(await signInStatus(server, email, NEW_PASSWORD)).toBe(200);
  expect(await signInStatus(server, email, firm.staff.password)).toBe(401);
});

test("a new name in the profile shows at once and reaches the server", async ({ firm, openApp }) => {
  const page = await openApp(firm.staff, "/account");
  await button(page, "Edit profile").click();
  await textbox(page, "Your name").fill("Jordan Bell-Ortiz");
  await button(page, "Save changes").click();
  await expect(shown(page, "Jordan Bell-Ortiz")).toBeVisible();
  expect((await firm.staff.get("/me")).displayName).toBe("Jordan Bell-Ortiz");
});

test("changing the password takes the current one, and signs out other devices", async ({
  server,
  firm,
  openApp,
}) => {
  const otherDevice = await openApp(server.visitor);
  await signIn(otherDevice, firm.staff);
  await expect(tab(otherDevice, "Home")).toBeVisible();

  const page = await openApp(firm.staff, "/account/password");
  await passwordBox(page, "Current password").fill("not the password");
  await passwordBox(page, "New password").fill(NEW_PASSWORD);
  await button(page, "Save password").click();
  await expect(shown(page, "That is not your current password.")).toBeVisible();
  await passwordBox(page, "Current password").fill(firm.staff.password);
  await button(page, "Save password").click();
  await expect(heading(page, "Account")).toBeVisible();

  expect(await signInStatus(server, firm.staff.user.email, NEW_PASSWORD)).toBe(200);
  await comeBackTo(otherDevice);
  await expect(button(otherDevice, "Sign in")).toBeVisible();
});
