import assert from "node:assert/strict";
import fs from "node:fs";
import { after, test } from "node:test";
import { placeOf } from "../../rules/calendar/agenda.js";
import { taskFeature } from "../tasks/taskFeature.js";
import { aCase, startTestServer } from "../test/testServer.js";
import { calendarFeature } from "./calendarFeature.js";

const server = await startTestServer();
const { attorney } = await server.newFirm();
after(server.stop);

const examples = fs
  .readFileSync(new URL("../test/fixtures/deadline-examples.csv", import.meta.url), "utf8")
  .split("\n")
  .filter((line) => /^\w+,\d/.test(line))
  .map((line) => line.split(","));

const kindOfCaseFor = {
  "equity-holders-list": { debtorKind: "company" },
  "small-business-plan": { chapter11Kind: "small_business" },
};

async function openedCase(fields) {
  const dates = { petitionDate: "2027-01-04", first341Date: "2027-02-08" };
  let record = await attorney.post(
    "/cases",
    aCase({ status: "filed", caseNumber: "27-10432", ...dates, ...fields }),
  );
  const events = async () => (await attorney.get(`/events?caseId=${record.id}`)).items;
  const event = async (rule) => (await events()).find((each) => each.rule === rule);
  return {
    events,
    event,
    save: async (changes) =>
      (record = await attorney.put(`/cases/${record.id}`, { version: record.version, ...changes })),
    async edit(rule, changes) {
      const { id, version } = await event(rule);
      return attorney.put(`/events/${id}`, { version, ...changes });
    },
  };
}

const datesOf = (events) =>
  Object.fromEntries(events.filter(({ rule }) => rule).map(({ rule, date }) => [rule, date]));

for (const zone of ["America/New_York", "Pacific/Honolulu", "Pacific/Guam"]) {
  test(`every date that a clerk set comes out the same in ${zone}`, async () => {
    process.env.TZ = zone;
    assert.ok(examples.length > 100);
    for (const [district, chapter, petitionDate, meeting, rule, courtDate] of examples) {
      const fields = { district, chapter: Number(chapter), petitionDate, first341Date: meeting || null };
      const event = await (await openedCase({ ...fields, ...kindOfCaseFor[rule] })).event(rule);
      assert.deepEqual(
        [event.date, placeOf(event).firstDay],
        [courtDate, courtDate],
        `${rule} from ${petitionDate}`,
      );
    }
  });
}

test("a corrected anchor moves its deadlines, but no date from a notice, and none is reopened", async () => {
  const { events, event, edit, save } = await openedCase();
  await edit("discharge-objection", { date: "2027-05-03" });
  await edit("schedules", { outcome: "done" });
  await save({ petitionDate: "2027-01-06", first341Date: "2027-02-12" });

  assert.equal((await events()).length, 15);
  const { date, outcome, reminderMin } = await event("schedules");
  assert.deepEqual([date, outcome, reminderMin], ["2027-01-20", "done", 1440]);
  assert.equal((await event(null)).date, "2027-02-12");
  assert.equal((await event("reaffirmation")).startAt, "2027-04-13T05:00:00.000Z");
  assert.equal((await event("discharge-objection")).date, "2027-05-03");
  assert.equal((await edit("discharge-objection", { fromNotice: false })).date, "2027-04-13");

  await edit("reaffirmation", { fromNotice: true });
  await save({ petitionDate: null, first341Date: null });
  assert.deepEqual(datesOf(await events()), { schedules: "2027-01-20", reaffirmation: "2027-04-13" });
});

test("postponing the 341 meeting moves no deadline", async () => {
  const { events, event, edit, save } = await openedCase();
  const before = datesOf(await events());
  const startAt = "2027-03-08T16:00:00.000Z";
  assert.equal((await edit(null, { allDay: false, startAt, endAt: startAt })).type, "court");
  await save({ district: "ilcb" });
  assert.deepEqual(datesOf(await events()), before);
  assert.equal((await event(null)).startAt, startAt);
});

test("converting a filed case recomputes nothing and marks its deadlines for review", async () => {
  const { events, event, edit, save } = await openedCase({ chapter: 13 });
  const before = datesOf(await events());
  await save({ chapter: 7, first341Date: "2027-06-07" });
  assert.deepEqual(datesOf(await events()), before);
  assert.ok((await events()).every(({ rule, needsReview }) => needsReview === Boolean(rule)));

  await edit("chapter-13-plan", { needsReview: false });
  await save({ district: "ilcb" });
  assert.deepEqual(datesOf(await events()), before);
  assert.equal((await event("chapter-13-plan")).needsReview, false);
});

test("a case that is not filed gets the deadlines of its new chapter", async () => {
  const { event, save } = await openedCase({ status: "draft" });
  await save({ chapter: 13 });
  assert.equal(await event("reaffirmation"), undefined);
  assert.equal((await event("chapter-13-plan")).needsReview, false);
  assert.equal((await event("proof-of-claim")).title, "Proofs of claim due");
});

test("a save that changes nothing they depend on costs the calendar and the tasks no query", async (t) => {
  const rows = t.mock.fn(async () => []);
  const before = aCase({ petitionDate: "2027-01-04" });
  for (const { afterCaseSaved } of [calendarFeature, taskFeature]) {
    for (const write of [
      { before, after: { ...before, trustee: "P. Hargrove" } },
      { before: null, after: aCase() },
    ])
      await afterCaseSaved({ db: { rows }, actor: attorney.user }, write);
  }
  assert.equal(rows.mock.callCount(), 0);
});
