import { apiClient } from "../dev/apiClient.js";
import { startDemo } from "../dev/startDemo.js";
import { aPhoto, upload } from "../server/test/testFiles.js";
import { tab } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

let demo;
test.beforeAll(async () => (demo = await startDemo("0")));
test.afterAll(() => demo.stop());

// The page's security policy would stop a call to another host, and openApp fails on the error that this logs.
test("the web app asks for nothing from any host but its own server", async ({ openApp }) => {
  const { attorney, caseIds, portalUrl } = demo.sample;
  const path = `/cases/${caseIds.ortega}`;
  const packet = await attorney.post(`${path}/packet`, {});
  const photo = (await upload(attorney, caseIds.ortega, await aPhoto())).body;
  const asked = [];

  async function openRecording(client, address) {
    const page = await openApp(client, "about:blank");
    page.context().on("request", (request) => asked.push(request.url()));
    const policy = (await page.goto(address)).headers()["content-security-policy"];
    expect(policy).toContain("default-src 'self'");
    expect(policy).not.toMatch(/https?:|wss?:|\*|\./);
    return page;
  }

  const page = await openRecording(attorney, "/");
  for (const name of ["Cases", "Calendar", "Account"]) await tab(page, name).click();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.goto(path);
  for (const name of ["Workflow", "Documents", "Tasks", "Events", "Credit"]) await tab(page, name).click();
  await page.goto(`${path}/documents/${packet.id}`);
  await expect(page.locator("canvas").first()).toBeVisible();
  await page.goto(`${path}/documents/${photo.id}`);
  await expect(page.locator('img[src^="blob:"]')).toBeAttached();

  const portal = await openRecording(apiClient(demo.origin), portalUrl);
  await expect(portal.getByRole("heading").first()).toBeVisible();

  expect(asked.some((url) => url.includes("pdf.worker"))).toBe(true);
  expect(asked.filter((url) => new URL(url).origin !== demo.origin)).toEqual([]);
});
