// Controls are found as a person or a screen reader finds them: by role and visible name.

const byRole = (role) => (within, name) => within.getByRole(role, { name, exact: true });

export const button = byRole("button");
export const textbox = byRole("textbox");
export const checkbox = byRole("checkbox");
export const heading = byRole("heading");
export const dialog = byRole("dialog");
export const tab = byRole("tab");

/** Text that is on screen, not in a screen underneath. */
export const shown = (within, text) => within.getByText(text, { exact: true }).filter({ visible: true });

export async function choose(page, label, option, search) {
  await byRole("combobox")(page, label).click();
  if (search) await page.getByPlaceholder("Search", { exact: true }).fill(search);
  await button(page.getByRole("dialog").last(), option).click();
}

/** Cuts a device's network, once the app could open again without it. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);

export const spareFrame = (page) => page.locator('[style="display: none;"]:has(.screen)');
