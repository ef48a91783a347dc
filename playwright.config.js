import { defineConfig } from "@playwright/test";
import { launchOptions, NO_CHROMIUM } from "./e2e/support/findChromium.js";

if (!launchOptions.executablePath) {
  if (process.env.REQUIRE_BROWSER) throw new Error(NO_CHROMIUM);
  console.warn(`${NO_CHROMIUM} The browser tests are skipped.`);
}

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: "50%",
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: "list",
  use: { launchOptions, actionTimeout: 20_000, screenshot: "only-on-failure" },
});
