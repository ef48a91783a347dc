import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../server/test/testServer.js";
import { playHistories, seedsFrom } from "./histories.js";
import { playHistory } from "./history.js";

const HISTORIES = 30;

const server = await startTestServer();
after(server.stop);

test(`no edit is lost in ${HISTORIES} histories of faults`, async () => {
  const results = await playHistories(server, seedsFrom(1, HISTORIES));
  assert.deepEqual(
    results.filter(({ breaches }) => breaches.length),
    [],
  );
  assert.ok(results.filter(({ saved, conflicts }) => saved >= 10 && conflicts > 0).length > HISTORIES / 2);
});

test("a seed gives the same history every time", async () => {
  const story = async () =>
    (await playHistory(server, 7)).diary.map(({ who, what, mark, isSaved, conflict }) => [
      who,
      what,
      mark,
      isSaved,
      conflict,
    ]);
  assert.deepEqual(await story(), await story());
});

for (const [without, safeguard, breach] of [
  ["idempotency", "the idempotency check", /^(conflict with itself|applied twice)/],
  ["version", "the version check", /^replaced unseen/],
  ["storage", "the wait for storage", /^lost/],
]) {
  test(`the simulation fails without ${safeguard}`, async () => {
    for (const seed of seedsFrom(1, HISTORIES)) {
      const { breaches } = await playHistory(server, seed, { without });
      if (breaches.some((found) => breach.test(found))) return;
    }
    assert.fail(`The judge found nothing like ${breach}.`);
  });
}
