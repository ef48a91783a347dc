import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { join } from "node:path";
import { test } from "node:test";
import express from "express";
import { startCourt } from "../../dev/partners/startCourt.js";
import { startStandIn } from "../../dev/partners/startStandIn.js";
import { caseReadyToFile } from "../../dev/sampleFirm/caseReadyToFile.js";
import { atOnce, eventually } from "../test/answers.js";
import { foundFirm, needsPostgres, newInstallation } from "../test/installation.js";
import { connect, outcomeAt } from "../test/partnerSteps.js";
import { aPdf } from "../test/testFiles.js";

/** A gateway that takes a login and answers nothing else, so a filing stays unsent. */
async function startMuteGateway() {
  const router = express.Router().get("/account", (_req, res) => res.json({}));
  const gateway = await startStandIn(router.use(() => (gateway.wasAsked = true)));
  return gateway;
}

/** A server process with a case that is ready to file. It first talks to `gateway`, if one is given. */
async function prepare(t, gateway) {
  const [court, installation] = await Promise.all([startCourt(), newInstallation(t)]);
  t.after(court.stop);
  const settings = { COURT_URL: court.url, SECRET_KEY: randomBytes(32).toString("hex") };
  const first = await installation.start({ ...settings, COURT_URL: (gateway ?? court).url });
  const attorney = await foundFirm(first);
  await connect(attorney, "court");
  const { path, packetDocId } = await caseReadyToFile(attorney, await aPdf());
  const outcomeOn = (server) => outcomeAt(server.as(attorney), `${path}/filing`);
  return {
    court,
    installation,
    settings,
    first,
    outcomeOn,
    fileOn: (server) => server.as(attorney).post(`${path}/filing`, { packetDocId }),
    async assertFiledOnce(server) {
      const { status } = await outcomeOn(server);
      const filed = await server.as(attorney).get(path);
      assert.deepEqual(
        [status, filed.status, filed.caseNumber.slice(2), court.received.length],
        ["accepted", "filed", "-20401", 1],
      );
    },
  };
}

test("killed between sending a filing and its answer, it leaves one filing and learns the outcome", async (t) => {
  const { court, installation, settings, first, fileOn, assertFiledOnce } = await prepare(t);
  court.behave("stall");
  await fileOn(first);
  await eventually(() => court.received.length);
  await first.stop("SIGKILL");
  court.behave("accept");
  await assertFiledOnce(await installation.start(settings));
});

test("two processes on one database, both asked to file, file once", needsPostgres, async (t) => {
  const { court, installation, settings, first, fileOn, assertFiledOnce } = await prepare(t);
  const servers = [first, await installation.start(settings)];
  court.behave("stall");
  const filings = await atOnce(8, (index) => fileOn(servers[index % 2]));
  assert.equal(new Set(filings.map(({ id }) => id)).size, 1);
  court.behave("accept");
  await assertFiledOnce(servers[1]);
});

test("a backup from before a filing went out, or before it was asked for, does not file again", async (t) => {
  const mute = await startMuteGateway();
  t.after(mute.stop);
  const { installation, settings, first, fileOn, assertFiledOnce } = await prepare(t, mute);

  async function restoredCopy(name) {
    const [copy, file] = [await newInstallation(t), join(installation.environment.DATA_DIR, name)];
    assert.equal((await installation.run(["backup", file], settings)).code, 0);
    assert.equal((await copy.run(["restore", file], settings)).code, 0);
    return copy;
  }

  await first.stop();
  const beforeAsking = await restoredCopy("first.backup");
  const second = await installation.start({ ...settings, COURT_URL: mute.url });
  await fileOn(second);
  await eventually(() => mute.wasAsked);
  await second.stop("SIGKILL");
  const beforeSending = await restoredCopy("second.backup");
  await assertFiledOnce(await installation.start(settings));

  await assertFiledOnce(await beforeSending.start(settings));
  const forgetful = await beforeAsking.start(settings);
  await fileOn(forgetful);
  await assertFiledOnce(forgetful);
});

test("with the gateway down, the attorney hears at once that nothing was sent", async (t) => {
  const gateway = await startMuteGateway();
  const { first, fileOn, outcomeOn } = await prepare(t, gateway).finally(gateway.stop);
  await fileOn(first);
  assert.equal((await outcomeOn(first)).message, "The filing gateway did not answer. Nothing was sent.");
});
