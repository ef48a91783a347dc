import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { parseTypedTime } from "../dates.js";
import { districts } from "../districts.js";
import { patchBetween } from "../patches.js";
import { eventsByDay, inAgendaOrder } from "./agenda.js";
import { eventFormKind } from "./eventForm.js";
import { eventKind } from "./eventKind.js";
import { reconcileReminders } from "./reminders.js";
import { instantAt, wallClockOf } from "./zones.js";

const NEW_YORK = "America/New_York";

function typedIn(zone, startDate, startTime, more) {
  process.env.TZ = zone;
  const typed = {
    title: "Hearing",
    type: "court",
    startDate,
    startTime,
    endDate: startDate,
    endTime: startTime,
    zone,
  };
  return { id: startDate, ...eventFormKind(zone).check(null, { ...typed, ...more }, {}) };
}

function recordingNotifier() {
  const held = new Map();
  return {
    times: () => [...held.values()].map(({ at }) => new Date(at).toISOString()),
    scheduledIds: () => [...held.keys()],
    schedule: (reminder) => held.set(reminder.id, reminder),
    cancel: (id) => held.delete(id),
  };
}

test("times are read as people type them, and a doubtful one is not guessed", () => {
  for (const typed of ["9", "9:00", "09:00", "0900", " 9am", "9:00 A.M.", "9.00a", "9:00\u202fAM"])
    assert.equal(parseTypedTime(typed), "09:00", typed);
  assert.deepEqual(["230p", "14:30", "12 am", "noon"].map(parseTypedTime), [
    "14:30",
    "14:30",
    "00:00",
    "12:00",
  ]);
  for (const typed of ["2:30", "24:00", "9:60", "13 pm", "soon", ""])
    assert.equal(parseTypedTime(typed), null, typed);
});

test("a time on any court's wall comes back as the same time", () => {
  const minutes = fc.integer({ min: 29_000_000, max: 31_000_000 });
  const comesBack = fc.property(minutes, fc.constantFrom(...districts), (minute, { timeZone }) => {
    const shown = wallClockOf(minute * 60_000, timeZone);
    assert.deepEqual(wallClockOf(instantAt(shown, timeZone), timeZone), shown);
  });
  fc.assert(comesBack, { seed: 341, numRuns: 500 });
});

test("T1: a deadline at 23:30 stays on its day in every zone", () => {
  for (const zone of [NEW_YORK, "Pacific/Honolulu", "Pacific/Guam"]) {
    const event = typedIn(zone, "3/1/2027", "23:30");
    assert.deepEqual([...eventsByDay([event], "2027-03").keys()], ["2027-03-01"]);
    assert.equal(eventFormKind(zone).valuesOf(event).startDate, "2027-03-01");
  }
});

test("T2: on the days that clocks change, 09:00 is stored rightly and reminds at 08:00", async () => {
  const events = ["2027-03-14", "2027-11-07"].map((date) =>
    typedIn(NEW_YORK, date, "09:00", { reminderMin: 60 }),
  );
  assert.deepEqual(
    events.map(({ startAt }) => startAt),
    ["2027-03-14T13:00:00.000Z", "2027-11-07T14:00:00.000Z"],
  );
  const notifier = recordingNotifier();
  await reconcileReminders(notifier, events, Date.parse("2027-01-07"));
  assert.deepEqual(notifier.times(), ["2027-03-14T12:00:00.000Z", "2027-11-07T13:00:00.000Z"]);
  assert.throws(() => typedIn(NEW_YORK, "2027-03-14", "2:30 AM"), /skip this time/);
});

test("an all-day reminder counts from 9:00, and one running late is not cancelled", async () => {
  const event = typedIn("Pacific/Honolulu", "2027-03-02", null, { allDay: true, reminderMin: 1440 });
  const notifier = recordingNotifier();
  for (const now of ["2027-01-07", "2027-03-01T19:00:20Z"])
    await reconcileReminders(notifier, [event], Date.parse(now));
  assert.deepEqual(notifier.times(), ["2027-03-01T19:00:00.000Z"]);
  await reconcileReminders(notifier, [{ ...event, outcome: "done" }], 0);
  assert.deepEqual(notifier.times(), []);
});

test("an event is on each day that it touches, but not the one on whose midnight it ends", () => {
  const trial = typedIn(NEW_YORK, "2027-02-27", "09:00", { endDate: "2027-03-03", endTime: "00:00" });
  assert.deepEqual([...eventsByDay(inAgendaOrder([trial]), "2027-03").keys()], ["2027-03-01", "2027-03-02"]);
});

test("F5: the form changes nothing that was left alone, even in the hour that occurs twice", () => {
  const times = { startAt: "2027-11-07T06:30:15Z", endAt: "2027-11-07T06:45:00Z" };
  const event = eventKind.check(null, { title: "Call", type: "meeting", reminderMin: 5, ...times }, {});
  const saved = eventFormKind(NEW_YORK).check(event, { reminderMin: null }, {});
  assert.deepEqual(patchBetween(event, saved), { reminderMin: null });
});
