import assert from "node:assert/strict";
import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { startMailCatcher } from "../dev/mailCatcher.js";
import { eventually } from "./test/answers.js";
import { busyDevices } from "./test/busyDevices.js";
import { founder, foundFirm, newInstallation } from "./test/installation.js";
import { assertNoLeftovers } from "./test/leftovers.js";
import { aCase } from "./test/testServer.js";

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);

test("killed during its first start, it starts again unaided", async (t) => {
  const installation = await newInstallation(t);
  const { DATA_DIR, DATABASE_URL } = installation.environment;
  fs.rmSync(DATA_DIR, { recursive: true });
  // Each of these appears at a later stage of the first start.
  const stages = [".", ...(DATABASE_URL ? [] : ["database.new/base", "database"]), "secret.key"];
  for (const stage of stages) {
    const server = installation.launch();
    await eventually(() => fs.existsSync(path.join(DATA_DIR, stage)));
    await server.stop("SIGKILL");
  }
  const client = await foundFirm(await installation.start());
  assert.equal((await client.post("/cases", aCase())).version, 1);
});

test(`killed ${ROUNDS} times under writes and uploads, it loses, doubles and leaves nothing`, async (t) => {
  const installation = await newInstallation(t);
  let server = await installation.start();
  const owner = await foundFirm(server);
  const devices = await busyDevices(owner);

  for (let round = 0; round < ROUNDS; round++) {
    const failures = await devices.during(server.as(owner), async (headway) => {
      await headway();
      await sleep((round * 37) % 200);
      await server.stop("SIGKILL");
    });
    assert.deepEqual(failures, ["no_answer"]);
    server = await installation.start();
  }

  await devices.assertNothingLostOrDoubled(server.as(owner));
  await server.stop();
  await installation.withServices(assertNoLeftovers);
});

test("a stop signal, even a repeated one, lets a request finish and takes no new ones", async (t) => {
  const server = await (await newInstallation(t)).start();
  const client = await foundFirm(server);
  const request = http.request(`${server.origin}/api/cases`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${client.token}`,
      "Content-Type": "application/json",
      Expect: "100-continue",
    },
  });
  await once(request, "continue");

  server.stop("SIGINT");
  await eventually(() => client.send("GET", "/health").then(() => false, Boolean));
  server.stop("SIGINT");
  const [response] = await once(request.end(JSON.stringify(aCase())), "response");
  assert.equal(response.resume().statusCode, 201);
  assert.equal((await server.ended).code, 0);
});

test("mail waits out a stopped mail server and a restart", async (t) => {
  const { url, stop } = await startMailCatcher();
  await stop();
  const installation = await newInstallation(t);
  const first = await installation.start({ SMTP_URL: url });
  await first.as().post("/auth/sign-up", founder);
  await first.printed(/job failed/);
  assert.doesNotMatch((await first.stop()).output, /avery/i);

  const mail = await startMailCatcher(Number(new URL(url).port));
  t.after(() => mail.stop());
  const second = await installation.start({ SMTP_URL: url });
  const { user } = await second
    .as()
    .post("/auth/verify", { ...founder, code: await mail.nextCodeFor(founder.email) });
  assert.equal(user.email, founder.email);
});
