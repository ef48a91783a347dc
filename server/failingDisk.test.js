import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { eventually, refused } from "./test/answers.js";
import { busyDevices } from "./test/busyDevices.js";
import { founder, foundFirm, newInstallation } from "./test/installation.js";
import { assertNoLeftovers } from "./test/leftovers.js";
import { allFiles } from "./test/sampleInstallation.js";
import { findProgram } from "./test/serverProcess.js";
import { aPdf, upload } from "./test/testFiles.js";
import { aCase } from "./test/testServer.js";

const ROUNDS = Number(process.env.DISK_ROUNDS ?? 1);

const prlimit = findProgram("prlimit");
const needsPrlimit = { skip: !prlimit && "prlimit is not installed" };

/** While `work` runs, the system fails each write by this one process that reaches past so many bytes of a file. */
async function withRoomFor(bytes, { pid }, work) {
  const limitTo = (size) => execFileSync(prlimit, [`--pid=${pid}`, `--fsize=${size}:`]);
  limitTo(bytes);
  await work();
  limitTo("unlimited");
}

test(
  "when its writes fail under edits and uploads it says why, and then recovers unaided",
  needsPrlimit,
  async (t) => {
    const installation = await newInstallation(t);
    const server = await installation.start();
    const client = await foundFirm(server);
    const { id } = await client.post("/cases", aCase());
    const [devices, paper] = [await busyDevices(client), await aPdf({ filler: 500_000 })];

    const failures = await devices.during(client, async (headway) => {
      await headway();
      for (let round = 0; round < ROUNDS; round++) {
        await withRoomFor((round * 70_001) % 400_000, server, () =>
          refused(upload(client, id, paper), 507, "disk_full"),
        );
        await headway();
      }
    });
    assert.deepEqual(
      failures.filter((code) => code !== "disk_full"),
      [],
    );
    await client.post("/auth/code", founder);
    await server.printed(/sign-in code/);

    // What it acknowledged must be on the disk, and not only in its memory.
    await server.stop("SIGKILL");
    const restarted = await installation.start();
    await devices.assertNothingLostOrDoubled(restarted.as(client));
    await restarted.stop();
    await installation.withServices(assertNoLeftovers);
  },
);

test(
  "an upload or a packet that finds no room leaves nothing, and works when sent again",
  needsPrlimit,
  async (t) => {
    const installation = await newInstallation(t);
    const server = await installation.start();
    const client = await foundFirm(server);
    const { id } = await client.post("/cases", aCase());
    const paper = await aPdf({ filler: 5_000_000 });
    const attempts = [
      () => upload(client, id, paper, {}, { "Idempotency-Key": "upload" }),
      () => client.send("POST", `/cases/${id}/packet`, {}, { "Idempotency-Key": "packet" }),
    ];
    const before = await client.get(`/cases/${id}/documents`);

    await withRoomFor(1000, server, async () => {
      for (const attempt of attempts) await refused(attempt(), 507, "disk_full");
    });
    await eventually(async () => (await client.send("GET", "/health")).status === 200);
    assert.deepEqual(await client.get(`/cases/${id}/documents`), before);
    assert.deepEqual(allFiles(installation.settings.filesDir), []);
    for (const attempt of attempts) assert.equal((await attempt()).status, 201);
  },
);
