import assert from "node:assert/strict";
import { after, test } from "node:test";
import { byStart, isInRange, rangeOf } from "../../rules/calendar/eventListQuery.js";
import { aCase, startTestServer } from "../test/testServer.js";

const server = await startTestServer();
after(server.stop);

const anEvent = (changes) => ({
  title: "Hearing",
  type: "court",
  startAt: "2027-03-01T09:00:00-06:00",
  endAt: "2027-03-01T16:00:00Z",
  ...changes,
});

test("an event needs only a title, a type, a start and an end", async () => {
  const { staff } = await server.newFirm();
  const event = await staff.post("/events", anEvent({ rule: "schedules", countedDate: "2027-01-01" }));
  assert.deepEqual(
    [event.startAt, event.allDay, event.rule, event.version],
    ["2027-03-01T15:00:00.000Z", false, null, 1],
  );
  const path = `/events/${event.id}`;
  assert.equal((await staff.put(path, { version: 1, reminderMin: 0 })).reminderMin, 0);
  assert.equal((await staff.send("PUT", path, { version: 1, title: "Late" })).status, 409);
  assert.equal((await staff.put(path, { version: 2, reminderMin: null })).reminderMin, null);
  await staff.delete(`${path}?version=3`);
  assert.deepEqual(await staff.get("/events"), { items: [], next: null });
});

test("check 5: an end before the start is refused, as is any other bad value", async () => {
  const { staff } = await server.newFirm();
  const wrong = {
    endAt: ["2027-03-01T14:59:00Z", null],
    startAt: [
      "2027-02-30T10:00:00Z",
      "2027-03-01T09:00:00",
      "0000-01-01T00:00:00Z",
      "2027-03-01T09:00:00+99:99",
      5,
    ],
    reminderMin: [-1, 1.5, 2 ** 40, "soon"],
    timeZone: ["Mars/Olympus", {}],
    type: ["party"],
    title: [" ", "x".repeat(201)],
    caseId: ["nope", 7],
  };
  for (const [name, values] of Object.entries(wrong)) {
    for (const value of values) {
      const { status, body } = await staff.send("POST", "/events", anEvent({ [name]: value }));
      assert.deepEqual([status, Object.keys(body.errors)], [422, [name]], `${name} ${value}`);
    }
  }
  assert.equal((await staff.send("GET", "/events?from=whenever")).status, 422);
  assert.equal((await staff.send("GET", "/events?cursor=x")).status, 400);
});

test("an all-day event spans its date in its court's zone, and can be sent back whole", async () => {
  const { staff } = await server.newFirm();
  const { id: caseId } = await staff.post("/cases", aCase({ district: "hib" }));
  const event = await staff.post("/events", {
    title: "Plan",
    type: "deadline",
    caseId,
    allDay: true,
    date: "3/1/2027",
  });
  assert.deepEqual([event.startAt, event.endAt], ["2027-03-01T10:00:00.000Z", "2027-03-02T09:59:59.000Z"]);
  const moved = await staff.put(`/events/${event.id}`, { ...event, date: "2027-03-02" });
  assert.equal(moved.startAt, "2027-03-02T10:00:00.000Z");
  const shifted = await staff.send("PUT", `/events/${event.id}`, {
    version: 2,
    startAt: "2027-03-09T10:00:00Z",
  });
  assert.equal(shifted.status, 422);
});

test("a range lists, page by page, every event that overlaps it", async () => {
  const { staff } = await server.newFirm();
  const inputs = [
    anEvent({ title: "trial", startAt: "2027-01-10T15:00:00Z", endAt: "2027-03-05T15:00:00Z" }),
    anEvent({ title: "first" }),
    anEvent({ title: "guam", allDay: true, date: "2027-03-01", timeZone: "Pacific/Guam" }),
    anEvent({ title: "february", allDay: true, date: "2027-02-28", timeZone: "Pacific/Honolulu" }),
    anEvent({ title: "april", allDay: true, date: "2027-04-01", timeZone: "Pacific/Guam" }),
  ];
  const events = await Promise.all(inputs.map((input) => staff.post("/events", input)));
  async function titlesIn(bounds, cursor = "") {
    const { items, next } = await staff.get(
      `/events?${new URLSearchParams({ ...bounds, limit: 2, cursor })}`,
    );
    return [...items.map(({ title }) => title), ...(next ? await titlesIn(bounds, next) : [])];
  }
  assert.deepEqual(await titlesIn({ from: "2027-03-01", to: "2027-03-31" }), ["trial", "guam", "first"]);
  for (const bounds of [{}, { from: "2027-03-01T15:30:00.000Z" }, { to: "2027-02-28" }]) {
    const expected = events.filter((event) => isInRange(event, rangeOf(bounds))).sort(byStart);
    assert.deepEqual(
      await titlesIn(bounds),
      expected.map(({ title }) => title),
    );
  }
});

test("events move between cases, follow a new name and go with their case, within one firm", async () => {
  const [{ staff }, { staff: outsider }] = [await server.newFirm(), await server.newFirm()];
  const cases = [await staff.post("/cases", aCase()), await staff.post("/cases", aCase())];
  const events = await Promise.all(
    [0, 1, 0, 1].map((side) => staff.post("/events", anEvent({ caseId: cases[side].id }))),
  );
  const [moved] = await Promise.all(
    events.map(({ id }, place) =>
      staff.put(`/events/${id}`, { version: 1, caseId: cases[(place + 1) % 2].id }),
    ),
  );
  await staff.put(`/cases/${moved.caseId}`, { version: 1, debtorName: "Dana Reyes" });
  const renamed = await staff.get(`/events/${moved.id}`);
  assert.deepEqual([renamed.debtorName, renamed.updatedAt > moved.updatedAt], ["Dana Reyes", true]);
  assert.equal((await staff.get(`/cases/${moved.caseId}/dashboard`)).events.length, 2);

  assert.equal(
    (await outsider.send("PUT", `/events/${moved.id}`, { version: 2, title: "Mine" })).status,
    404,
  );
  assert.equal((await outsider.send("POST", "/events", anEvent({ caseId: moved.caseId }))).status, 422);
  assert.deepEqual((await outsider.get(`/events?caseId=${moved.caseId}`)).items, []);

  await staff.delete(`/cases/${moved.caseId}`);
  assert.equal((await staff.get("/events")).items.length, 2);
});
