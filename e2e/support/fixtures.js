import { test as base, expect } from "@playwright/test";
import { aCase, startTestServer } from "../../server/test/testServer.js";
import { launchOptions, NO_CHROMIUM } from "./findChromium.js";
import { signedInState } from "./signedInState.js";

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

// The browser itself logs these, for refusals and for a network that a test has cut.
const FAILED_REQUEST = /^Failed to load resource|fetching the script|beforeunload/;

// Runs in the page.
function reportBrokenText() {
  new MutationObserver((changes) => {
    for (const { type, target, addedNodes } of changes)
      for (const { textContent } of type === "childList" ? addedNodes : [target])
        if (/\bNaN|undefined|Invalid date|\[object /.test(textContent))
          console.error(`Broken text: ${textContent}`);
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

const withoutBrowser = {
  openApp: async ({ server: _server }, _use, testInfo) => testInfo.skip(true, NO_CHROMIUM),
};

const withBrowser = {
  /** `openApp(client, path, contextOptions)` opens a device of its own, signed in if the client is. */
  async openApp({ browser }, use) {
    const contexts = [];
    const crashes = [];
    await use(async (client, path = "/", options = {}) => {
      const storageState = client.token && signedInState(client);
      const context = await browser.newContext({
        baseURL: client.origin,
        viewport: PHONE,
        storageState,
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (report) => crashes.push(report.error().stack));
      context.on("console", (message) => {
        if (message.type() === "error" && !FAILED_REQUEST.test(message.text())) crashes.push(message.text());
      });
      context.on("dialog", (dialog) => dialog.accept().catch(() => {}));
      await context.addInitScript(reportBrokenText);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
};

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  firm: async ({ server }, use) => use(await server.newFirm()),
  /** Dana Whitfield's case: its `id`, its `path` in both app and API, and ways to ask the server about it. */
  async sampleCase({ firm: { admin } }, use) {
    const { id } = await admin.post("/cases", aCase());
    const path = `/cases/${id}`;
    const notes = async () => (await admin.get(`/notes?caseId=${id}`)).items.map(({ text }) => text);
    await use({ id, path, notes, read: () => admin.get(path) });
  },
  ...(launchOptions.executablePath ? withBrowser : withoutBrowser),
});

export { expect };
