// Things that people do in many tests.
import { expect } from "@playwright/test";
import { button, goOffline, shown, tab, textbox } from "./actions.js";

export const passwordBox = (page, label = "Password") =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

export const notesBox = (page) => textbox(page, "Meeting notes");

export async function signIn(page, { user, password }) {
  await textbox(page, "E-mail").fill(user.email);
  await passwordBox(page).fill(password);
  await button(page, "Sign in").click();
}

export async function askToSignOut(page) {
  await tab(page, "Account").click();
  await button(page, "Sign out").click();
}

/** Cuts the network once the open case has arrived whole. */
export async function takeCaseOffline(page) {
  await expect(shown(page, "Case added")).toBeVisible();
  await goOffline(page);
}

export async function changeTrustee(page, name) {
  await button(page, "Edit").click();
  await textbox(page, "Trustee").fill(name);
  await button(page, "Save changes").click();
  await expect(button(page, "Edit")).toBeVisible();
  // The address follows a moment later, and a reload would reopen the form.
  await expect(page).not.toHaveURL(/\/edit$/);
}

export async function writeNote(page, text) {
  await notesBox(page).fill(text);
  await notesBox(page).blur();
  await expect(shown(page, /^Saved \d/)).toBeVisible();
}

/** Makes the app revalidate now, as it does on coming back into view. */
export const comeBackTo = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

/** All that the site keeps in localStorage and IndexedDB, as one text. */
export const storedText = async (page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));
