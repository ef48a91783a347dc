import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { after, test } from "node:test";
import { Validator } from "@seriousme/openapi-schema-validator";
import { describeApi } from "../scripts/openapi/describeApi.js";
import { features } from "./features.js";
import { openApiJudge } from "./test/openApiJudge.js";
import { recordingTo } from "./test/recordingClient.js";
import { startSampleInstallation } from "./test/sampleInstallation.js";
import { aCase } from "./test/testServer.js";
import { tourEveryCall } from "./test/tour/tourEveryCall.js";

const documentText = fs.readFileSync(new URL("../docs/openapi.json", import.meta.url), "utf8");
const document = JSON.parse(documentText);
const judge = openApiJudge(documentText);

const server = await startSampleInstallation();
after(server.stop);
const { sample, firmId, origin } = server;

const faultsIn = (calls, ...parts) => [
  ...new Set(
    calls
      .map(judge)
      .flatMap((verdict) =>
        parts.flatMap((part) => verdict[part]).map((fault) => `${verdict.operationId}: ${fault}`),
      ),
  ),
];

test("docs/openapi.json is what the routes and fields give now", () => {
  assert.ok(JSON.stringify(document) === describeApi(), "It is stale. Run `npm run openapi`.");
});

test("a route without a description stops the document from being written", () => {
  const routes = [...features.flatMap((feature) => feature.routes ?? []), { method: "get", path: "/news" }];
  assert.throws(() => describeApi(routes), /Describe GET \/news/);
});

test("it is valid OpenAPI 3.1", async () => {
  assert.deepEqual(await new Validator().validate(JSON.parse(documentText)), { valid: true });
});

test("the calls that made the sample firm are as it says", () => {
  assert.deepEqual(faultsIn(server.calls, "answer"), []);
  // The server ignores a field that it does not know.
  assert.deepEqual(
    faultsIn(server.calls, "request").filter((fault) => !fault.includes("unknown field")),
    [],
  );
});

test("every operation takes and gives just what it says, and every GET has an ETag", async () => {
  const calls = [];
  const clientFor = recordingTo(calls, origin);
  const owner = await server.newUser("Pat Partner", { firmId, role: "admin", isAttorney: true });
  for (const id of Object.values(sample.caseIds))
    for (const part of ["dashboard", "history"]) await clientFor(owner.token).get(`/cases/${id}/${part}`);
  await tourEveryCall({ server, clientFor, owner, path: `/cases/${sample.caseIds.kowalski}` });

  assert.deepEqual(faultsIn(calls, "request", "answer"), []);
  const operationIds = Object.values(document.paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);
  assert.deepEqual([...new Set(calls.map((call) => judge(call).operationId))].sort(), operationIds.sort());
  const untagged = calls.filter(({ method, answer }) => method === "GET" && !answer.headers.has("ETag"));
  assert.deepEqual(
    untagged.map(({ path }) => path),
    [],
  );
});

test("it refuses the values that the server refuses, and names each refusal", async () => {
  const calls = [];
  const clientFor = recordingTo(calls, origin);
  const staff = clientFor(sample.staff.token);
  const debt = { caseId: sample.caseIds.ortega, creditorName: "Clinic" };
  const names = [1, 2, 120, 121].map((length) => ({ debtorName: "x".repeat(length) }));
  for (const changes of [
    ...names,
    { chapter: 9 },
    { district: "ilxb" },
    { petitionDate: "2027-02-30" },
    { district: null },
  ])
    await staff.send("POST", "/cases", aCase(changes));
  for (const amountCents of [-1, 0, 1.5, 1e13 - 1, 1e13])
    await staff.send("POST", "/debts", { ...debt, amountCents });
  for (const limit of [0, 1, 200, 201]) await staff.send("GET", `/cases?limit=${limit}`);
  assert.deepEqual(
    calls.map((call) => judge(call).request.length > 0),
    calls.map(({ answer }) => answer.status === 422),
  );

  await clientFor().send("GET", "/cases");
  await clientFor().send("GET", "/portal");
  await staff.send("GET", "/cases?cursor=0");
  await staff.send("GET", "/members");
  await staff.send("GET", `/cases/${randomUUID()}`);
  await staff.send("PUT", `/cases/${sample.caseIds.ortega}`, { version: 99 });
  await staff.send("DELETE", `/cases/${sample.caseIds.lindqvist}`);
  assert.deepEqual(
    calls.slice(-7).map(({ answer }) => answer.status),
    [401, 401, 400, 403, 404, 409, 422],
  );
  assert.deepEqual(faultsIn(calls, "answer"), []);
});
