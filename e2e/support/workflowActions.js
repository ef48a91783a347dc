import { expect } from "@playwright/test";
import { button, tab, textbox } from "./actions.js";

export const group = (within, name) => within.getByRole("group", { name, exact: true });

export const stepCircle = (page, label) => tab(page, new RegExp(`^${label}(,|$)`));

export async function fillIn(within, typing) {
  for (const [label, text] of Object.entries(typing)) await textbox(within, label).fill(text);
}

export const answer = (within, question, word) =>
  within.getByRole("radiogroup", { name: question }).getByRole("radio", { name: word }).click();

export async function closeRow(page) {
  await button(page, "Done").click();
  await expect(button(page, "Done")).toBeHidden();
}

/** Captioned amounts, such as "Secured $231,400". */
export async function expectFigures(page, ...figures) {
  for (const figure of figures) await expect(group(page, figure)).toBeVisible();
}
