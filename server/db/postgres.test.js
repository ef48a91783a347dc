import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { allPages, atOnce, eventually, refused, statusCounts } from "../test/answers.js";
import { founder, foundFirm, needsPostgres, newInstallation } from "../test/installation.js";
import { administer } from "../test/scratchStorage.js";
import { aCase } from "../test/testServer.js";

test("servers that start together on one new database act as one", needsPostgres, async (t) => {
  const installation = await newInstallation(t);
  const servers = await atOnce(3, () => installation.start());
  // Any of them may deliver the mail.
  const printed = (pattern) => Promise.any(servers.map((server) => server.printed(pattern)));
  const client = await foundFirm({ ...servers[0], printed });
  const via = (index) => servers[index % servers.length].as(client);

  const repeats = await atOnce(20, (index) =>
    via(index).post("/cases", aCase(), { "Idempotency-Key": "once" }),
  );
  const { items } = await client.get("/cases");
  for (const repeat of repeats) assert.deepEqual([repeat], items);

  const saves = await atOnce(20, (index) =>
    via(index).send("PUT", `/cases/${items[0].id}`, { version: 1, trustee: `No. ${index}` }),
  );
  assert.deepEqual(statusCounts(saves), { 200: 1, 409: 19 });

  const codes = await atOnce(6, (index) =>
    via(index).send("POST", "/auth/code", { email: "nobody@example.com" }),
  );
  assert.deepEqual(statusCounts(codes), { 202: 5, 429: 1 });

  await via(1).post("/auth/sign-out");
  await refused(via(2).send("GET", "/me"), 401);
});

test(
  "when its connections are cut under writes, it says so and recovers unaided",
  needsPostgres,
  async (t) => {
    const installation = await newInstallation(t);
    const server = await installation.start();
    const client = await foundFirm(server);

    let isCutting = true;
    const acknowledged = [];
    const writers = atOnce(8, async (writer) => {
      for (let count = 0; isCutting; count++) {
        const debtorName = `Whitfield ${writer}-${count}`;
        await eventually(async () => {
          const answer = await client.send("POST", "/cases", aCase({ debtorName }), {
            "Idempotency-Key": debtorName,
          });
          return answer.status === 201 || !(await refused(answer, 503, "database_unreachable"));
        });
        acknowledged.push(debtorName);
      }
    });
    for (let cut = 0; cut < 8; cut++) {
      await sleep(80);
      await administer(
        installation.environment.DATABASE_URL,
        `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
      );
    }
    isCutting = false;
    await writers;

    const stored = (await allPages(client, "/cases")).map(({ debtorName }) => debtorName);
    assert.deepEqual(stored.sort(), acknowledged.sort());
    await eventually(async () => (await client.send("POST", "/auth/code", founder)).status === 202);
    await server.printed(/sign-in code/);
    assert.doesNotMatch((await server.stop()).output, /Whitfield/);
  },
);
