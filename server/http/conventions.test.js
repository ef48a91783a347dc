import assert from "node:assert/strict";
import { after, test } from "node:test";
import { gzipSync } from "node:zlib";
import { refused } from "../test/answers.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);
const { staff } = await server.newFirm();

async function postBytes(body, headers) {
  const response = await fetch(`${server.origin}/api/cases`, {
    method: "POST",
    headers: { Authorization: `Bearer ${staff.token}`, "Content-Type": "application/json", ...headers },
    body,
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

test("a GET answers its own ETag with 304 until its answer changes", async () => {
  const path = `/cases/${(await staff.post("/cases", aCase())).id}`;
  for (const [index, read] of [
    path,
    `${path}/dashboard`,
    `${path}/history`,
    "/cases",
    "/trustees",
  ].entries()) {
    const known = { "If-None-Match": (await staff.send("GET", read)).headers.get("ETag") };
    const unchanged = await staff.send("GET", read, undefined, known);
    assert.deepEqual([unchanged.status, unchanged.body.length], [304, 0]);
    await staff.put(path, { version: index + 1, trustee: `Trustee ${index}` });
    assert.equal((await staff.send("GET", read, undefined, known)).status, 200);
  }
});

test("every answer is marked as this API's, and is not to be cached", async () => {
  for (const path of ["/health", "/cases", "/nothing"]) {
    const { headers } = await server.visitor.send("GET", path);
    assert.deepEqual([headers.get("Quittance-Api"), headers.get("Cache-Control")], ["1", "no-store"]);
  }
  await refused(staff.send("PATCH", "/cases"), 404, "no_such_call");
  await refused(staff.send("GET", "/cases/not-an-id"), 404, "not_found");
});

test("an unreadable request is a 400", async () => {
  const latin1 = Buffer.from(JSON.stringify(aCase({ debtorName: "José" })), "latin1");
  for (const body of ["{", "[]", "null", '{"__proto__":{}}', latin1]) await refused(postBytes(body), 400);
  for (const headers of [{ "Content-Type": "text/plain" }, { "Content-Encoding": "gzip" }])
    await refused(postBytes("{}", headers), 400);
  await refused(staff.send("GET", "/cases/%E0%A4%A"), 400);
  assert.equal((await postBytes(`\uFEFF${JSON.stringify(aCase())}`)).status, 201);
});

test("JSON may be 1 MB and 20 levels deep, and a refusal names the limit", async () => {
  const ofSize = (bytes) => JSON.stringify(aCase()).padEnd(bytes);
  assert.equal((await postBytes(ofSize(2 ** 20))).status, 201);
  assert.match((await refused(postBytes(ofSize(2 ** 20 + 1)), 413)).detail, /1 MB/);
  await refused(postBytes(gzipSync(ofSize(2 ** 24)), { "Content-Encoding": "gzip" }), 413);

  const ofDepth = (depth) =>
    JSON.stringify(aCase()).replace("{", `{"x":${"[".repeat(depth - 1)}${"]".repeat(depth - 1)},`);
  assert.equal((await postBytes(ofDepth(20))).status, 201);
  for (const depth of [21, 200_000])
    assert.match((await refused(postBytes(ofDepth(depth)), 413)).detail, /20 levels/);
});

test("any screen's address serves the web app, which may load only from this server", async () => {
  for (const path of ["/", "/cases", "/cases/3f2a?tab=overview", "/calendar"]) {
    const response = await fetch(server.origin + path);
    assert.match(await response.text(), /<title>Quittance/);
    assert.equal(response.headers.get("Cache-Control"), "no-cache");
    assert.match(response.headers.get("Content-Security-Policy"), /default-src 'self'/);
  }
});

test("the app's script is compressed and kept for good, and nothing outside the app is served", async () => {
  const [script] = /\/_expo\/[^"]+\.js/.exec(await (await fetch(server.origin)).text());
  const { headers } = await fetch(server.origin + script, {
    method: "HEAD",
    headers: { "Accept-Encoding": "gzip, br" },
  });
  assert.equal(headers.get("Content-Encoding"), "br");
  assert.match(headers.get("Cache-Control"), /immutable/);
  for (const path of ["/missing.js", "/..%2f..%2fpackage.json", "/.env", "/%00.js", "/%E0%A4%A"]) {
    const response = await fetch(server.origin + path);
    assert.ok([400, 403, 404].includes(response.status), `${path} answered ${response.status}`);
    assert.doesNotMatch(await response.text(), /node_modules|dependencies/);
  }
});
