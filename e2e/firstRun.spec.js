import { founder } from "../server/test/installation.js";
import { scratchStorage } from "../server/test/scratchStorage.js";
import { startServerProcess } from "../server/test/serverProcess.js";
import { button, checkbox, choose, goOffline, goOnline, shown, textbox } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { changeTrustee } from "./support/steps.js";

test("a new user's offline edit reaches a second browser and outlives the server", async ({ openApp }) => {
  const storage = await scratchStorage();
  let quittance = await startServerProcess(storage.environment);
  try {
    const page = await openApp(quittance);
    await button(page, "Create an account").click();
    await textbox(page, "Your name").fill(founder.displayName);
    await textbox(page, "E-mail").fill(founder.email);
    await textbox(page, "Password").fill(founder.password);
    await button(page, "Continue").click();
    await expect(shown(page, /Look for the code in the terminal/)).toBeVisible();
    await textbox(page, "Code").fill((await quittance.printed(/^\d{6}$/m))[0]);
    await button(page, "Confirm").click();
    await textbox(page, "Firm name").fill("Reed Law");
    await button(page, "Create firm").click();

    await button(page, "Create a case").click();
    await choose(page, "Chapter", "Chapter 13");
    await textbox(page, "Debtor name").fill("Maria Ortega");
    await checkbox(page, "Joint filing with a spouse").check();
    await textbox(page, "Joint debtor name").fill("Luis Ortega");
    await choose(page, "District", "Northern District of Illinois", "illinois");
    await button(page, "Save case").click();
    await expect(shown(page, "Case added")).toBeVisible();

    await goOffline(page);
    await changeTrustee(page, "R. Castellano");
    await expect(shown(page, "Waiting")).toBeVisible();
    await page.reload();
    await expect(shown(page, "R. Castellano")).toBeVisible();
    await goOnline(page);
    await expect(shown(page, "Trustee set to R. Castellano")).toBeVisible();

    await quittance.stop("SIGKILL");
    quittance = await startServerProcess({ ...storage.environment, PORT: new URL(quittance.origin).port });
    const second = await openApp(quittance, page.url());
    await textbox(second, "E-mail").fill(founder.email);
    await textbox(second, "Password").fill(founder.password);
    await button(second, "Sign in").click();
    await expect(shown(second, "R. Castellano")).toBeVisible();
  } finally {
    await quittance.stop();
    await storage.remove();
  }
});
