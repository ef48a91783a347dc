import assert from "node:assert/strict";
import { test } from "node:test";
import sql from "sql-template-tag";
import { startCourt } from "../../dev/partners/startCourt.js";
import { caseReadyToFile } from "../../dev/sampleFirm/caseReadyToFile.js";
import { eventually, refused } from "../test/answers.js";
import { busyDevices } from "../test/busyDevices.js";
import { founder, foundFirm, newInstallation } from "../test/installation.js";
import { assertNoLeftovers } from "../test/leftovers.js";
import { needsPostgresPrograms, startOwnPostgres } from "../test/ownPostgres.js";
import { connect, outcomeAt } from "../test/partnerSteps.js";
import { aPdf } from "../test/testFiles.js";

async function prepare(t, settings) {
  const postgres = await startOwnPostgres();
  const installation = await newInstallation(t, postgres.url).finally(() => t.after(postgres.remove));
  const server = await installation.start(settings);
  return {
    installation,
    server,
    client: await foundFirm(server),
    async whileStopped(mode, work) {
      await postgres.stop(mode);
      await work().finally(postgres.start);
    },
  };
}

test(
  "while PostgreSQL restarts or crashes under writes and uploads it says so, and then recovers unaided",
  needsPostgresPrograms,
  async (t) => {
    const { installation, server, client, whileStopped } = await prepare(t);
    const devices = await busyDevices(client);
    const failures = await devices.during(client, async (headway) => {
      await headway();
      for (const mode of ["fast", "immediate"]) {
        await whileStopped(mode, async () => {
          await refused(client.send("GET", "/health"), 503, "database_unreachable");
          await refused(server.as().send("POST", "/auth/sign-in", founder), 503, "database_unreachable");
        });
        await headway();
        assert.deepEqual(await client.get("/health"), { status: "ok" });
      }
    });
    assert.deepEqual(failures, ["database_unreachable"]);
    await devices.assertNothingLostOrDoubled(client);
    await installation.withServices(assertNoLeftovers);

    await client.post("/auth/code", founder);
    await server.printed(/sign-in code/);
    await whileStopped("fast", async () => assert.equal((await server.stop()).code, 0));
  },
);

test(
  "a filing that the court accepts while PostgreSQL is down is recorded, once",
  needsPostgresPrograms,
  async (t) => {
    const court = await startCourt();
    t.after(court.stop);
    const { installation, server, client, whileStopped } = await prepare(t, { COURT_URL: court.url });
    await connect(client, "court");
    const { path, packetDocId } = await caseReadyToFile(client, await aPdf());
    court.behave("stall");
    await client.post(`${path}/filing`, { packetDocId });
    await eventually(() => court.received.length);

    await whileStopped("immediate", async () => {
      court.behave("accept");
      await server.printed(/job failed/);
    });
    assert.equal((await outcomeAt(client, `${path}/filing`)).status, "accepted");
    const sendingJob = sql`select state from pgboss.job where name = 'filing' order by created_on`;
    await installation.withServices(({ db }) =>
      eventually(async () => (await db.row(sendingJob)).state !== "active"),
    );
    assert.equal(court.received.length, 1);
  },
);
