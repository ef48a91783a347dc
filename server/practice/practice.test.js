import assert from "node:assert/strict";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { partnerLogin } from "../../dev/partners/partnerLogin.js";
import { allPages, eventually, refused } from "../test/answers.js";
import { aCase, startTestServer } from "../test/testServer.js";
import { scheduleJob } from "./syncJobs.js";

const server = await startTestServer();
after(server.stop);
const { practice, crm } = server.partners;

const LOGIN = { connected: true, ...partnerLogin };
const DEFAULTS = { defaultChapter: 7, defaultDistrict: "ilnb" };
const named = (...names) => names.map((name, place) => ({ id: place + 1, name }));

async function firmWith(matters) {
  const { admin, attorney, firm } = await server.newFirm();
  practice.reset().records = matters;
  crm.reset();
  const settled = (provider = "practice") =>
    eventually(async () =>
      (await admin.get("/integrations")).items.find((each) => each.provider === provider && !each.syncing),
    );
  const cases = async () => (await allPages(admin, "/cases")).reverse();
  return {
    admin,
    attorney,
    firm,
    settled,
    cases,
    names: async () => (await cases()).map(({ debtorName }) => debtorName),
    connect: (provider = "practice", defaults = DEFAULTS) =>
      admin.put(`/integrations/${provider}`, { ...LOGIN, ...defaults }).then(() => settled(provider)),
    sync: (defaults = {}) => admin.post("/integrations/practice/sync", defaults).then(() => settled()),
  };
}

test("credentials are tried before they are stored", async () => {
  const { admin } = await firmWith([]);
  await refused(
    admin.send("PUT", "/integrations/practice", { ...LOGIN, password: "wrong" }),
    422,
    "partner_login_refused",
  );
  practice.mishaps = ["silence"];
  await refused(admin.send("PUT", "/integrations/practice", LOGIN), 422, "partner_unavailable");
  await refused(admin.send("POST", "/integrations/practice/sync"), 422, "partner_not_connected");
});

test("matters on every page come in as drafts, with their contact details and the admin's defaults", async () => {
  const { admin, connect, sync, cases } = await firmWith([
    {
      id: "a/1",
      firstName: "Ann",
      lastName: "Lee",
      phone: "312-555-0142",
      email: "none given",
      address: { state: "Illinois" },
    },
    { id: 2, companyName: "Acme", chapter: "Chapter 11", district: "D. Del.", status: "filed" },
    { id: 3, name: "Bo Ray", chapter: 12 },
    null,
  ]);
  assert.match(
    (await connect("practice", {})).lastError,
    /^3 matters could not come in. “Ann Lee”: Choose the chapter/,
  );
  assert.match((await sync(DEFAULTS)).lastError, /^2 matters could not come in. “Bo Ray”: Chapter “12”/);
  const [acme, ann] = await cases();
  assert.deepEqual(
    [acme.debtorKind, acme.chapter, acme.district, acme.status],
    ["company", 11, "deb", "draft"],
  );
  assert.deepEqual(
    [ann.chapter, ann.district, ann.status, ann.updatedByName],
    [7, "ilnb", "draft", "Practice management"],
  );
  assert.deepEqual((await admin.get(`/cases/${ann.id}/workflow/debtor`)).payload, {
    phone: "312-555-0142",
    address: { state: "IL" },
  });
  assert.deepEqual(
    practice.reports.map(({ id }) => id),
    ["2", "a/1"],
  );
});

test("a sync keeps staff's edits, leaves a deleted case gone, and sends back only what changed", async () => {
  const { admin, attorney, connect, sync, cases, names } = await firmWith(
    named("Ann Lee", "Bo Ray", "Cy Orr"),
  );
  await connect();
  const [ann, bo] = await cases();
  const filing = {
    status: "filed",
    caseNumber: "26-1",
    petitionDate: "2026-03-04",
    first341Date: "2026-04-06",
  };
  await attorney.put(`/cases/${ann.id}`, { version: 1, debtorName: "Anne Leigh", ...filing });
  await admin.delete(`/cases/${bo.id}`);
  practice.reports = [];
  await sync();
  await admin.put("/integrations/practice", { connected: false });
  await connect();
  assert.deepEqual(await names(), ["Anne Leigh", "Cy Orr"]);
  assert.deepEqual(practice.reports, [{ id: "1", chapter: 7, district: "ilnb", ...filing }]);
  const kept = await server.services.db.rows(
    sql`select reported from partner_links where case_id = ${bo.id}`,
  );
  assert.deepEqual(kept, [{ reported: null }]);
});

test("a person whom the firm has, or deleted, is not added by either tool, but a namesake in one tool is", async () => {
  const { admin, connect, names } = await firmWith(named("LEE, Ann", "Bo Ray", "Cy Orr", "Cy Orr"));
  await admin.post("/cases", aCase({ debtorName: "Ann Lee", chapter: 13 }));
  await admin.delete(`/cases/${(await admin.post("/cases", aCase({ debtorName: "Bo Ray" }))).id}`);
  crm.records = named("Cy Orr", "Bo Ray", "Di Fox");
  await connect();
  await connect("crm");
  assert.deepEqual(await names(), ["Ann Lee", "Cy Orr", "Cy Orr", "Di Fox"]);
});

test("a returning client's matter with another case number is a case of its own", async () => {
  const { admin, connect, cases } = await firmWith([{ id: 1, name: "Dana Whitfield", caseNumber: "26-2" }]);
  await admin.post("/cases", aCase({ caseNumber: "15-1" }));
  await connect();
  assert.deepEqual(
    (await cases()).map(({ caseNumber }) => caseNumber),
    ["15-1", "26-2"],
  );
});

test("a rate limit pauses the sync, which goes on from the same page", async () => {
  const { connect, names } = await firmWith(named("Ann Lee", "Bo Ray", "Cy Orr"));
  practice.mishaps = ["ok", "ok", { status: 429, headers: { "Retry-After": "1" } }];
  assert.equal((await connect()).lastError, null);
  assert.deepEqual(await names(), ["Ann Lee", "Bo Ray", "Cy Orr"]);
  assert.deepEqual(practice.requests.slice(2, 4), Array(2).fill("GET /matters?limit=200&cursor=2"));
});

test("an outage is shown, keeps what came before it, and is made good by the schedule", async () => {
  const { firm, connect, sync, settled, names } = await firmWith(named("Ann Lee", "Bo Ray", "Cy Orr"));
  practice.mishaps = ["ok", "ok", { status: 503 }];
  const { lastError, lastSyncAt } = await connect();
  assert.match(lastError, /out of service/);
  assert.deepEqual([lastSyncAt, await names()], [null, ["Ann Lee", "Bo Ray"]]);
  practice.mishaps = [{ status: 200, body: "<html>" }];
  assert.match((await sync()).lastError, /could not be read/);
  practice.mishaps = Array(2).fill({ status: 200, body: { items: [], next: "again" } });
  assert.match((await sync()).lastError, /does not end/);

  await server.services.db.rows(
    sql`update integrations set sync_tried_at = now() - interval '15 minutes' where firm_id = ${firm.id}`,
  );
  await scheduleJob.run(null, server.services);
  assert.equal((await settled()).lastError, null);
  assert.equal((await names()).length, 3);
});
