import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../test/answers.js";
import { startTestServer } from "../test/testServer.js";
import { createJobQueue } from "./jobQueue.js";

test("a slow job holds up no other, each runs once, and no more run at once than allowed", async (t) => {
  const { services, stop } = await startTestServer();
  const queue = createJobQueue(services);
  const [started, finishers] = [[], new Map()];
  let mostAtOnce = 0;
  t.after(() => queue.stop().then(stop));
  const job = {
    name: "slow-work",
    atOnce: 3,
    async run({ number }) {
      started.push(number);
      await new Promise((finish) => (mostAtOnce = Math.max(mostAtOnce, finishers.set(number, finish).size)));
      finishers.delete(number);
    },
  };
  await queue.start([job], services);
  for (const number of [1, 2, 3, 4, 5])
    await services.db.transaction((tx) => queue.enqueue(tx, job, { number }));

  for (const count of [3, 4, 5]) {
    await eventually(() => started.length === count);
    finishers.get(started.at(-1))();
  }
  finishers.forEach((finish) => finish());
  assert.deepEqual([started.sort(), mostAtOnce], [[1, 2, 3, 4, 5], 3]);
});
