import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { startMailCatcher } from "../dev/mailCatcher.js";
import { startPartners } from "../dev/partners/startPartners.js";
import { caseReadyToFile } from "../dev/sampleFirm/caseReadyToFile.js";
import { newInstallation } from "./test/installation.js";
import { connect, outcomeAt } from "./test/partnerSteps.js";
import { seedRecorded } from "./test/sampleInstallation.js";
import { aPdf, aPhoto, upload } from "./test/testFiles.js";

test("the server contacts the hosts in its settings and no other", async (t) => {
  const [installation, mail, partners] = await Promise.all([
    newInstallation(t),
    startMailCatcher(),
    startPartners(),
  ]);
  t.after(() => Promise.all([mail.stop(), partners.stop()]));
  const { DATA_DIR, DATABASE_URL } = installation.environment;
  const addresses = { SMTP_URL: mail.url, ...partners.environment, ...(DATABASE_URL && { DATABASE_URL }) };
  const CONTACTS_FILE = path.join(DATA_DIR, "contacts");
  const NODE_OPTIONS = `--require ${JSON.stringify(path.join(import.meta.dirname, "test/recordContacts.cjs"))}`;
  const server = await installation.start({ ...addresses, CONTACTS_FILE, NODE_OPTIONS });

  const { admin, attorney } = (await seedRecorded({ origin: server.origin, mail })).sample;
  await connect(admin, "crm");
  const { id, path: address, packetDocId } = await caseReadyToFile(attorney, await aPdf());
  await attorney.post(`${address}/credit`, { consent: true });
  assert.equal((await outcomeAt(attorney, `${address}/credit`)).status, "ready");
  await attorney.post(`${address}/filing`, { packetDocId });
  assert.equal((await outcomeAt(attorney, `${address}/filing`)).status, "accepted");
  assert.equal((await upload(attorney, id, await aPhoto())).status, 201);
  await server.stop();

  assert.deepEqual(
    new Set(fs.readFileSync(CONTACTS_FILE, "utf8").trim().split("\n")),
    new Set([...Object.keys(addresses), "a worker thread"]),
  );
});
