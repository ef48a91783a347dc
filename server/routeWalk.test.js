import assert from "node:assert/strict";
import { after, test } from "node:test";
import { apiClient } from "../dev/apiClient.js";
import { may } from "../rules/permissions.js";
import { anyone, firmMember, signedInUser } from "./accounts/access.js";
import { refused } from "./test/answers.js";
import {
  allRoutes,
  attemptsAt,
  bodyLike,
  fieldsOf,
  namesARecord,
  recordedCalls,
} from "./test/routeAttempts.js";
import { allFiles, allRows, databaseState, startSampleInstallation } from "./test/sampleInstallation.js";
import { aCase } from "./test/testServer.js";

const server = await startSampleInstallation();
after(server.stop);
const { sample, firmId } = server;
const { db, settings } = server.services;
const members = [sample.staff, sample.attorney, sample.admin];

const guardedRoutes = allRoutes.filter(({ access }) => access !== anyone);
const memberRoutes = allRoutes.filter(({ access = firmMember }) => access === firmMember);

const textsIn = (...columns) =>
  [...new Set(server.rows.flatMap(({ row }) => columns.map((column) => row[column])))].filter(
    (value) => typeof value === "string",
  );
const firmIds = new Set(textsIn("id"));
const firmSecrets = textsIn("debtor_name", "email", "invite_code", "text").filter((text) => text.length > 8);
const idsIn = (text) => (text.match(/\w{8}(-\w{4}){3}-\w{12}/g) ?? []).filter((id) => firmIds.has(id));
const secretsIn = (text) => firmSecrets.filter((secret) => text.includes(secret));
const idsOrSecretsIn = (text) => [...idsIn(text), ...secretsIn(text)];
const asText = (body) => (Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body));

/** What the other firm sends comes back to it, so that must hold none of this firm's words. */
function reworded(value) {
  if (typeof value === "string") return secretsIn(value).length ? "rival@example.com" : value;
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(Object.entries(value).map(([name, inner]) => [name, reworded(inner)]));
}

async function allRefused(client, routes, status, code) {
  const before = await databaseState(db);
  for (const route of routes) {
    const [{ path, body } = route] = attemptsAt(route, server);
    await refused(client.send(route.method, path, body), status, code).catch((cause) => {
      throw new Error(`${route.title} was not refused with ${status}`, { cause });
    });
  }
  assert.deepEqual(await databaseState(db), before);
}

test("only the health check and the ways to sign in are open to anyone", () => {
  const open = allRoutes.filter(({ access }) => access === anyone).map(({ path }) => path);
  const signIn = ["code", "reset", "reset-code", "sign-in", "sign-up", "verify"].map(
    (name) => `/auth/${name}`,
  );
  assert.deepEqual(open.sort(), [...signIn, "/health"]);
});

test("every other route refuses a caller with no token, or a made-up one", async () => {
  for (const token of [undefined, "A".repeat(43)])
    await allRefused(apiClient(server.origin, token), guardedRoutes, 401);
});

test("a firm's routes refuse a user with no firm", async () => {
  await allRefused(await server.newUser("Sam Drifter"), memberRoutes, 403, "firm_needed");
});

test("a portal token opens the portal and nothing else, and no session opens the portal", async () => {
  const portalRoutes = guardedRoutes.filter(
    (route) => !memberRoutes.includes(route) && route.access !== signedInUser,
  );
  assert.deepEqual(
    portalRoutes.map(({ title }) => title),
    ["GET /portal", "PUT /portal/:section", "POST /portal/documents", "POST /portal/submit"],
  );
  const otherRoutes = guardedRoutes.filter((route) => !portalRoutes.includes(route));
  const tokens = new Set(
    portalRoutes.flatMap((route) => recordedCalls(route, server)).map(({ token }) => token),
  );
  assert.ok(tokens.size > 1);
  for (const token of tokens) {
    const client = apiClient(server.origin, token);
    assert.deepEqual(secretsIn(asText(await client.get("/portal"))), []);
    await allRefused(client, otherRoutes, 401);
    assert.ok(!asText(await allRows(db)).includes(token));
  }
  await allRefused(sample.admin, portalRoutes, 401);
});

test("each role is refused what it may not do", async () => {
  for (const member of members) {
    const barred = memberRoutes.filter(({ permission }) => permission && !may(member.user, permission));
    assert.notEqual(barred.length, 0);
    await allRefused(member, barred, 403, "role_needed");
  }
});

test("another firm, using this firm's ids in path, query and body, gets and changes nothing", async () => {
  const rival = await server.newUser("Riley Stranger");
  await rival.post("/firms", { name: "Stranger & Co", isAttorney: true });
  const ownCase = await rival.post("/cases", aCase({ debtorName: "Quentin Outsider" }));
  const rowsNamingTheFirm = async () =>
    (await allRows(db))
      .map(asText)
      .filter((text) => idsIn(text).length)
      .sort();
  const before = { rows: await rowsNamingTheFirm(), files: allFiles(settings.filesDir) };

  async function attempt(route, path, body, leaksIn = idsOrSecretsIn) {
    const client = route.access ? await server.signedInAs(rival) : rival;
    const answer = await client.send(route.method, path, body);
    assert.ok(answer.status < 500, `${route.method} ${path} answered ${answer.status}`);
    assert.deepEqual(leaksIn(asText(answer.body)), [], `${route.method} ${path} gave data away`);
    return answer.status;
  }

  const queries = textsIn("case_id").map((caseId) => new URLSearchParams({ caseId, firmId }));
  const inOwnCase = (path) => path.replace(/^\/cases\/[^/]+\//, `/cases/${ownCase.id}/`);
  for (const route of guardedRoutes) {
    for (const [index, { path, body: given }] of attemptsAt(route, server).entries()) {
      // Whoever holds the invite code may join, and each firm has ids of its own.
      const body =
        given && bodyLike(given, { ...reworded(fieldsOf(given)), id: undefined, inviteCode: undefined });
      const status = await attempt(route, path, body);
      if (namesARecord(route))
        assert.ok(status >= 400 && status !== 409, `${route.method} ${path} answered ${status}`);
      if (inOwnCase(path) !== path && (index === 0 || idsIn(inOwnCase(path)).length))
        await attempt(route, inOwnCase(path), body);
      if (body?.caseId && index === 0) await attempt(route, path, { ...body, caseId: ownCase.id });
      if (route.method === "GET" && !namesARecord(route))
        for (const query of queries) await attempt(route, `${path}?${query}`, body);
    }
  }
  assert.deepEqual(await rowsNamingTheFirm(), before.rows);

  // A case of their own with the very same id opens nothing of this firm's, and deleting it takes nothing.
  const rowCount = (caseId) => server.rows.filter(({ row }) => row.case_id === caseId).length;
  const [twinId] = textsIn("case_id").sort((a, b) => rowCount(b) - rowCount(a));
  const twinRows = server.rows.filter(({ row }) => [row.id, row.case_id].includes(twinId));
  await rival.post("/cases", aCase({ id: twinId, debtorName: "Quentin Twin" }));
  for (const route of memberRoutes.filter(namesARecord)) {
    for (const { path, body } of attemptsAt(route, { rows: twinRows, calls: [] }))
      await attempt(route, path, body, secretsIn);
  }
  await rival.send("DELETE", `/cases/${twinId}`);
  await server.atRest();
  const remaining = new Set([...(await rowsNamingTheFirm()), ...allFiles(settings.filesDir)]);
  assert.deepEqual(
    [...before.rows, ...before.files].filter((kept) => !remaining.has(kept)),
    [],
  );
});

test("the same calls reach every route when the firm itself makes them", async () => {
  const partner = await server.newUser("Pat Partner", { firmId, role: "admin", isAttorney: true });
  async function isReached(route) {
    const client = await server.signedInAs(partner);
    for (const { path, body } of attemptsAt(route, server)) {
      const { status } = await client.send(route.method, path, body);
      assert.ok(status < 500, `${route.method} ${path} answered ${status}`);
      if (![401, 403, 404].includes(status)) return true;
    }
    return false;
  }
  const unreached = [];
  for (const route of guardedRoutes) {
    if (!recordedCalls(route, server).length && !(await isReached(route))) unreached.push(route.title);
  }
  assert.deepEqual(unreached, [], `Give dev/sampleFirm a record or a call for: ${unreached.join(", ")}`);
});
