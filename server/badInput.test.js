import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import * as accountForms from "../rules/accounts/accountFields.js";
import { limits } from "../rules/limits.js";
import { isMap } from "../rules/patches.js";
import { recordKinds } from "../rules/records/recordKinds.js";
import { allRoutes, attemptsAt, bodyLike, callerOf, fieldsOf } from "./test/routeAttempts.js";
import { databaseState, startSampleInstallation } from "./test/sampleInstallation.js";

const RUNS = Number(process.env.BAD_INPUT_RUNS ?? 30);

const server = await startSampleInstallation();
after(server.stop);
const { db } = server.services;
const partner = await server.newUser("Pat Partner", {
  firmId: server.firmId,
  role: "admin",
  isAttorney: true,
});

const nested = (depth) => (depth ? { deeper: nested(depth - 1) } : 1);
const asCursor = (place) => Buffer.from(JSON.stringify(place)).toString("base64url");
const NO_ID = "00000000-0000-0000-0000-000000000000";

const shortText = fc.oneof(
  fc.constantFrom(
    "",
    " ",
    "a\0b",
    "\ud800",
    "'; drop table cases; --",
    "%_\\",
    "<b>",
    "=1+1",
    "ﷺ".repeat(40),
  ),
  fc.constantFrom("constructor", "__proto__", "toString", "null", "NaN", "-1", "1e99", "9".repeat(30), NO_ID),
  fc.constantFrom(
    "0000-00-00",
    "2027-02-30",
    "9999-12-31",
    "0000-01-01T00:00:00Z",
    "2027-01-07T25:61:00+99:00",
  ),
  fc.string({ unit: "binary" }),
);
const oddValue = fc.oneof(
  { arbitrary: shortText, weight: 3 },
  fc.constantFrom(null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308),
  fc.constantFrom([], [null], [[NO_ID]], {}, { toString: 1 }, { length: 1e9 }, { "a\0b": "\0" }),
  fc.constantFrom(
    nested(limits.jsonDepth + 1),
    ...[121, 3000, limits.noteCharacters + 1, limits.jsonBytes].map((length) => "x".repeat(length)),
  ),
  fc.jsonValue({ maxDepth: 2 }),
);
const addressText = fc
  .oneof(shortText, fc.constant("x".repeat(3000)), fc.tuple(shortText, fc.constant(NO_ID)).map(asCursor))
  .map((text) => encodeURIComponent(text.toWellFormed()));
const oddAddressText = fc.oneof(
  { arbitrary: addressText, weight: 5 },
  fc.constantFrom("%", "%E0%A4%A", "1&limit=2"),
);

const QUERY_NAMES = ["q", "limit", "cursor", "sort", "caseId", "chapter", "status", "version", "from", "to"];

const placesIn = (fields) =>
  Object.entries(fields).flatMap(([name, value]) => [
    [name],
    ...(isMap(value) ? placesIn(value).map((place) => [name, ...place]) : []),
  ]);

const withValue = (fields, [name, ...rest], value) => ({
  ...fields,
  [name]: rest.length ? withValue(fields[name], rest, value) : value,
});

/** The fields that a route may take, besides those in the sample firm's call to it. */
function describedFields({ path }, body) {
  if (/^\/(auth|me)\b/.test(path) && !body?.email) return Object.values(accountForms).flatMap(Object.keys);
  const kinds = Object.values(recordKinds).filter(({ collection }) => path.split("/").includes(collection));
  return kinds.flatMap(({ fields }) => Object.keys(fields));
}

/** Each spoils one part of a call that is otherwise good, so that the bad value gets as far as it can. */
function faultsFor(route, { path, body }) {
  const inQuery = fc
    .tuple(fc.constantFrom(...QUERY_NAMES), oddAddressText)
    .map(([name, text]) => ({ path: `${path}?${name}=${text}` }));
  const inPath = route.path
    .split("/")
    .flatMap((step, index) =>
      step.startsWith(":")
        ? oddAddressText.map((text) => ({ path: path.split("/").with(index, text).join("/") }))
        : [],
    );
  const places = [
    ...placesIn(fieldsOf(body) ?? {}),
    ...["id", "constructor", ...describedFields(route, body)].map((name) => [name]),
  ];
  const inBody = fc.record({ place: fc.constantFrom(...places), value: oddValue });
  const hasBody = ["POST", "PUT"].includes(route.method);
  return fc.oneof(
    ...inPath,
    ...(hasBody
      ? [inQuery, fc.record({ wholeBody: oddValue }), { arbitrary: inBody, weight: 12 }]
      : [{ arbitrary: inQuery, weight: 3 }]),
  );
}

/** The first attempt whose record can be read, or else the first. */
async function goodCall(route) {
  const attempts = attemptsAt(route, server);
  for (const attempt of route.method === "POST" ? [] : attempts) {
    if ((await partner.send("GET", attempt.path)).status === 200) return attempt;
  }
  return attempts[0] ?? route;
}

for (const route of allRoutes) {
  test(
    `${route.title} meets bad input with a whole change or a refusal`,
    { timeout: RUNS * 4000 },
    async () => {
      const good = await goodCall(route);
      const property = fc.asyncProperty(
        faultsFor(route, good),
        async ({ path = good.path, place, value, wholeBody }) => {
          if (route.access) await server.liftLimits();
          const client = route.access ? await callerOf(route, server, partner) : partner;
          const { version } = route.method === "PUT" ? (await partner.send("GET", good.path)).body : {};
          const fields = { ...fieldsOf(good.body), version };
          const body = place
            ? bodyLike(good.body, withValue(fields, place, value))
            : (wholeBody ?? good.body);

          const before = route.method !== "GET" && (await databaseState(db));
          const answer = await client.send(route.method, path, body);
          assert.ok(answer.status < 500, `answered ${answer.status}`);
          if (answer.status < 400) return void (before && (await server.atRest()));
          assert.equal(typeof answer.body.detail, "string");
          if (before) assert.deepEqual(await databaseState(db), before);
        },
      );
      await fc.assert(property, { seed: 2027 + route.title.length, numRuns: RUNS, endOnFailure: true });
    },
  );
}
