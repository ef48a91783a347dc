import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { newInstallation } from "../../server/test/installation.js";
import { assertHas } from "../rig/assertHas.js";
import { createDevice } from "../rig/device.js";
import { createVirtualClock } from "../rig/virtualClock.js";

// Each was kept with recordRelease.js. None is ever removed or made again.
const releases = ["0.1.0"];

for (const release of releases) {
  test(`the database and a device's unsent edits from release ${release} open whole`, async (t) => {
    const fixture = path.join(import.meta.dirname, release);
    const { settings, login, caseId, device } = JSON.parse(fs.readFileSync(`${fixture}.json`));
    const installation = await newInstallation(t);
    const { code, output } = await installation.run(["restore", `${fixture}.backup`], settings);
    assert.equal(code, 0, output);
    const server = await installation.start(settings);
    const session = await server.as().post("/auth/sign-in", login);
    const member = { ...server.as(session), user: session.user };

    const clock = createVirtualClock();
    const phone = createDevice({ server, member, clock });
    for (const [key, text] of Object.entries(device)) phone.disk.set(key, text);
    await phone.start();
    await clock.pass(10_000);
    assert.equal(phone.workspace.status().state, "upToDate");

    const found = await member.get(`/cases/${caseId}/dashboard`);
    assertHas(found.case, { debtorName: "Dana Whitfield", trustee: "R. Castellano", version: 2 });
    assertHas((await member.get(`/cases/${caseId}/workflow/debtor`)).payload, {
      phone: "312-555-0142",
      ssnLast4: "4320",
    });
    assert.deepEqual(
      found.debts.map(({ amountCents }) => amountCents),
      [931_800, 1_650_000],
    );
    assertHas(found.notes[0], { text: "First meeting." });
    assertHas(found.events[0], { title: "Signing", date: "2027-01-08" });
    assert.deepEqual(found.tasks, []);
  });
}
