import assert from "node:assert/strict";
import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { startMailCatcher } from "../dev/mailCatcher.js";
import { allPages, atOnce, eventually } from "./test/answers.js";
import { founder, foundFirm, newInstallation } from "./test/installation.js";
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

/** Adds notes to a case and saves it, as a device would: a write that got no answer is sent again with its key. */
function deviceOn({ id }) {
  const device = { id, acknowledged: 0 };
  device.sendNext = async (client) => {
    const count = Math.floor(device.acknowledged / 2) + 1;
    const key = { "Idempotency-Key": `${id} ${device.acknowledged}` };
    const answer = await (
      device.acknowledged % 2
        ? client.send("PUT", `/cases/${id}`, { version: count, trustee: `Trustee ${count}` }, key)
        : client.send("POST", "/notes", { caseId: id, text: String(count) }, key)
    ).catch(() => null);
    if (!answer) return false;
    assert.ok(answer.status < 300, JSON.stringify(answer.body));
    return ++device.acknowledged;
  };
  return device;
}

test(`killed ${ROUNDS} times under writes, it loses and doubles nothing`, async (t) => {
  const installation = await newInstallation(t);
  let server = await installation.start();
  let client = await foundFirm(server);
  const devices = (await atOnce(6, () => client.post("/cases", aCase()))).map(deviceOn);

  for (let round = 0; round < ROUNDS; round++) {
    const sending = devices.map(async (device) => {
      while (await device.sendNext(client));
    });
    await Promise.all([...sending, sleep(300 + ((round * 37) % 100)).then(() => server.stop("SIGKILL"))]);
    server = await installation.start();
    client = server.as(client);
  }

  for (const device of devices) {
    while ((await device.sendNext(client)) % 2);
    const pairs = Array.from({ length: device.acknowledged / 2 }, (_, index) => index + 1);
    const notes = await allPages(client, "/notes", { caseId: device.id });
    assert.deepEqual(
      notes.map(({ text }) => Number(text)),
      pairs,
    );
    const { version, trustee } = await client.get(`/cases/${device.id}`);
    assert.deepEqual([version, trustee], [pairs.length + 1, `Trustee ${pairs.length}`]);
    const history = await allPages(client, `/cases/${device.id}/history`);
    assert.equal(
      history.filter(({ kind }) => ["case", "note"].includes(kind)).length,
      device.acknowledged + 1,
    );
  }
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
