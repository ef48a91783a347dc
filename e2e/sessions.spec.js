import { expireSessions } from "../server/test/expireSessions.js";
import { button, dialog, goOffline, goOnline, shown, tab } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import {
  askToSignOut,
  changeTrustee,
  notesBox,
  signIn,
  storedText,
  takeCaseOffline,
  writeNote,
} from "./support/steps.js";

test("D3: after the session ends, cases can be read offline and edits go on signing in", async ({
  server,
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(server.visitor, sampleCase.path);
  await signIn(page, firm.attorney);
  await takeCaseOffline(page);
  await changeTrustee(page, "R. Castellano");
  await writeNote(page, "Bring the pay stubs.");
  await expireSessions(server.services.db, firm.attorney.user);
  await goOnline(page);
  await expect(shown(page, "Your session has ended. Sign in again.")).toBeVisible();

  await goOffline(page);
  await signIn(page, { ...firm.attorney, password: "not the password" });
  await expect(shown(page, /^The server cannot be reached/)).toBeVisible();
  await signIn(page, firm.attorney);
  await button(page, "View read-only").click();
  await expect(shown(page, "Bring the pay stubs.")).toBeVisible();
  await expect(button(page, "Edit").or(notesBox(page))).toHaveCount(0);

  await goOnline(page);
  await button(page, "Read-only · sign in to make changes").click();
  await signIn(page, firm.attorney);
  await expect.poll(sampleCase.notes).toEqual(["Bring the pay stubs."]);
  expect(await sampleCase.read()).toMatchObject({ trustee: "R. Castellano", version: 2 });
});

async function signOutWithAnEditWaiting(page, answer) {
  await takeCaseOffline(page);
  await changeTrustee(page, "R. Castellano");
  await button(page, "Back").click();
  await askToSignOut(page);
  await expect(dialog(page, "1 change not sent yet")).toContainText(
    "Dana Whitfield: Trustee set to R. Castellano",
  );
  await button(page, answer).click();
  await expect(button(page, "Sign in")).toBeVisible();
  await goOnline(page);
}

test("D4: the next user neither sees, sends nor erases my waiting edits", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(firm.attorney, sampleCase.path);
  await signOutWithAnEditWaiting(page, "Keep them and sign out");

  await signIn(page, firm.staff);
  await tab(page, "Cases").click();
  await button(page, /Dana Whitfield/).click();
  await expect(shown(page, "Case added")).toBeVisible();
  await expect(shown(page, /Castellano|Waiting/)).toHaveCount(0);
  await button(page, "Back").click();
  await askToSignOut(page);
  await button(dialog(page, "Sign out?"), "Sign out").click();
  expect(await sampleCase.read()).toMatchObject({ version: 1 });

  await signIn(page, firm.attorney);
  await expect.poll(sampleCase.read).toMatchObject({ trustee: "R. Castellano", updatedByName: "Avery Reed" });
});

test("signing out and discarding leaves nothing in the browser, and signs out every tab", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(firm.attorney, sampleCase.path);
  const otherTab = await page.context().newPage();
  await otherTab.goto(sampleCase.path);
  await signOutWithAnEditWaiting(page, "Discard them and sign out");
  await expect(button(otherTab, "Sign in")).toBeVisible();
  expect(await storedText(page)).not.toMatch(new RegExp(`Whitfield|Castellano|${firm.attorney.token}`));
});

test("a removed member is told, and the firm's data leaves the device", async ({
  firm,
  sampleCase,
  openApp,
}) => {
  const page = await openApp(firm.staff, sampleCase.path);
  await takeCaseOffline(page);
  await changeTrustee(page, "R. Castellano");
  await firm.admin.delete(`/members/${firm.staff.user.id}`);
  await notesBox(page).fill("Still typing");
  await goOnline(page);

  await expect(shown(page, "You are no longer a member of this firm.")).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(/Whitfield|Castellano|Still typing|Reed & Bell/);
  expect(await sampleCase.read()).toMatchObject({ version: 1 });
});
