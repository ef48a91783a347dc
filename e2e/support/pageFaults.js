import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .analyze();
  const found = violations.flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
  expect(found).toEqual([]);
}

// Runs in the page.
function layoutFaults() {
  const top = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest("[inert], svg");
  const scrollsSideways = (element) =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));

  return [...top.querySelectorAll("*")].filter(isShown).flatMap((element) => {
    const name = element.ariaLabel ?? element.textContent;
    const { left, right } = element.getBoundingClientRect();
    const isContent = element.tabIndex >= 0 || (name && !element.children.length);
    if (isContent && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element))
      return `Off the edge: ${name}`;
    const looksPressable = getComputedStyle(element).cursor === "pointer";
    return looksPressable &&
      !element.closest('[tabindex="0"], a[href], button, input, label, [aria-disabled]')
      ? `Not reached by Tab: ${name}`
      : [];
  });
}

/** Nothing sticks out of the window, and whatever a pointer can press, the keyboard can reach. */
export const expectWithinReach = (page) =>
  expect.poll(() => page.evaluate(layoutFaults), { timeout: 5000 }).toEqual([]);
