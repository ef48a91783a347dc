import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";

/** Asserts that a `send` was refused with this status, as a problem with this code, and returns the problem. */
export async function refused(sending, status, code) {
  const { headers, body, ...answer } = await sending;
  assert.equal(answer.status, status, JSON.stringify(body));
  assert.match(headers.get("Content-Type"), /^application\/problem\+json/);
  assert.equal(body.status, status);
  assert.ok(body.detail && body.code);
  if (code) assert.equal(body.code, code);
  return body;
}

export const wrongFields = async (sending) => Object.keys((await refused(sending, 422)).errors);

export const atOnce = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));

/** How many answers had each status. */
export function statusCounts(answers) {
  const counts = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export async function allPages(client, path, query = {}) {
  const items = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await client.get(`${path}?${new URLSearchParams({ ...query, cursor })}`);
    items.push(...page.items);
    cursor = page.next;
  }
  return items;
}

export const idsOf = (records) => records.map(({ id }) => id);

/** Asks again until the answer is truthy. */
export async function eventually(ask) {
  for (const signal = AbortSignal.timeout(60_000); ; await sleep(25, null, { signal })) {
    const answer = await ask();
    if (answer) return answer;
  }
}

/** Asserts that a command failed with this message and no stack trace. */
export async function stopsWith(ending, message) {
  const { code, output } = await ending;
  assert.match(output, message);
  assert.doesNotMatch(output, /^ +at /m);
  assert.equal(code, 1);
}
