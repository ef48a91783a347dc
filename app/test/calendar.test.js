import { act, screen, waitFor } from "@testing-library/react-native";
import { createMemoryApi } from "../../dev/memoryApi/createMemoryApi";
import { daysFromToday } from "../../dev/sampleFirm/sampleDates";
import { sessionStore, signOut } from "../src/services/session";
import { keepReady } from "../src/sync/keptReady";
import { dashboardRead } from "../src/sync/reads/caseReads";
import { phone } from "./notificationStandIn";
import { emptyFirm, openApp, press, setReachable, type } from "./phone";

// A dropdown measures its place on the screen before it opens, which Jest cannot do.
jest.mock("react-native-select-dropdown", () => {
  const { Text } = require("react-native");
  return ({ data, onSelect }) =>
    data.map((option) => (
      <Text key={option.label} role="menuitem" onPress={() => onSelect(option)}>
        {option.label}
      </Text>
    ));
});

const HOUR = 3_600_000;
const started = Date.now();
const abara = { chapter: 7, debtorName: "Grace Abara", district: "ilnb" };

function hearingIn(hours, more) {
  const startAt = new Date(started + hours * HOUR).toISOString();
  return { title: `Hearing ${hours}`, type: "court", startAt, endAt: startAt, reminderMin: 60, ...more };
}

const reminders = () => [...phone.scheduled.values()];
const reminderHours = () =>
  reminders()
    .map(({ trigger }) => (trigger.date - started) / HOUR)
    .sort((a, b) => a - b);
const expectReminders = (hours) => waitFor(() => expect(reminderHours()).toEqual(hours));
const sync = () => act(() => keepReady(sessionStore.get().workspace));
const run = (first, length) => Array.from({ length }, (_, step) => first + step);

beforeEach(() => Object.assign(phone, { permission: "granted", scheduled: new Map() }));

test("check 1: an empty firm's Home has an empty state for events and one for cases", async () => {
  await openApp((await emptyFirm()).staff);
  expect(await screen.findByText("No upcoming events")).toBeOnTheScreen();
  expect(await screen.findByText("No cases yet — create your first case.")).toBeOnTheScreen();
});

test("check 4, check 5: a court event needs its end after its start, and then reminds at 08:00", async () => {
  phone.permission = "undetermined";
  const tomorrow = daysFromToday(1);
  await openApp((await emptyFirm()).staff);
  await press("Add an event");
  await type("Title", "Abara hearing");
  await press("Court date", "menuitem");
  await type("Start date", tomorrow);
  await type("Start time", "09:00");
  await type("End time", "8:30 am");
  await press("1 hour before", "menuitem");
  await press("Save event");
  await screen.findByText("The end cannot be before the start.");
  expect(sessionStore.get().workspace.list("event")).toEqual([]);

  await type("End time", "10");
  await press("Save event");
  await screen.findByRole("button", { name: /Abara hearing/ });
  await waitFor(() =>
    expect(reminders()).toMatchObject([{ trigger: { date: Date.parse(`${tomorrow}T08:00`) } }]),
  );
  expect(reminders()[0].content).toMatchObject({
    title: "Court date",
    body: expect.stringMatching(/at 9:00 AM$/),
  });
  expect(JSON.stringify(reminders())).not.toContain("Abara");
});

test("T3: of 100 reminders the soonest 64 are scheduled, and topped up on a sync", async () => {
  const { staff } = await emptyFirm();
  const [soonest] = await Promise.all(run(2, 100).map((hours) => staff.post("/events", hearingIn(hours))));
  await openApp(staff);
  await expectReminders(run(1, 64));
  expect(screen.getAllByText(/^Hearing \d+$/)).toHaveLength(10);
  await staff.delete(`/events/${soonest.id}`);
  await sync();
  await expectReminders(run(2, 64));
});

test("T4: a moved event has one reminder, a deleted one none, and signing out takes the rest", async () => {
  const { staff, attorney } = await emptyFirm();
  const [moved, deleted] = await Promise.all(
    [5, 9].map((hours) => attorney.post("/events", hearingIn(hours))),
  );
  await openApp(staff);
  await expectReminders([4, 8]);
  await attorney.put(`/events/${moved.id}`, hearingIn(30, { version: 1 }));
  await attorney.delete(`/events/${deleted.id}`);
  await sync();
  await sync();
  await expectReminders([29]);
  await act(signOut);
  await expectReminders([]);
});

test("reminders go when the membership ends", async () => {
  const { staff, api } = await emptyFirm();
  await staff.post("/events", hearingIn(5));
  await openApp(staff);
  await expectReminders([4]);
  const data = { code: "membership_ended", detail: "You are no longer a member of this firm." };
  api.transport = async (config) => ({ status: 401, data, headers: { "quittance-api": "1" }, config });
  await sync();
  await expectReminders([]);
});

test("the reminder that started the app opens its event, whose case is ready offline unasked", async () => {
  const { staff, attorney } = await emptyFirm();
  const [soon, later] = [await attorney.post("/cases", abara), await attorney.post("/cases", abara)];
  const { id: eventId } = await attorney.post("/events", hearingIn(13 * 24, { caseId: soon.id }));
  await attorney.post("/events", hearingIn(16 * 24, { caseId: later.id }));
  phone.lastTap = { notification: { request: { content: { data: { eventId } } } } };
  await openApp(staff);
  expect(await screen.findByDisplayValue("Hearing 312")).toBeOnTheScreen();
  await sync();
  const isReady = ({ id }) => sessionStore.get().workspace.isStored(dashboardRead(id));
  await waitFor(() => expect([soon, later].map(isReady)).toEqual([true, false]));
});

test("a process applied offline keeps my tick, though a colleague applied it first", async () => {
  const { staff } = await emptyFirm();
  await staff.post("/cases", abara);
  await openApp(staff);
  await press(/Grace Abara/);
  await press("Tasks", "tab");
  await press("Add from a process");
  await setReachable(false);
  await press(/Standard Chapter 7 process/);
  await screen.findByText("0 of 17 done");
  for (const task of sessionStore.get().workspace.list("task")) await staff.post("/tasks", task);
  await press("Sign the fee contract", "checkbox");
  await screen.findByText("6%");

  await setReachable(true);
  await waitFor(() => expect(sessionStore.get().workspace.outbox.entries()).toHaveLength(0));
  const { items } = await staff.get("/tasks");
  expect(items).toHaveLength(17);
  expect(items.filter(({ done }) => done)).toMatchObject([{ title: "Sign the fee contract" }]);
});

test("the sample firm has events, deadlines and tasks on the in-memory api", async () => {
  const { staff, caseIds } = await createMemoryApi().seedSampleFirm();
  const { events, tasks } = await staff.get(`/cases/${caseIds.whitfield}/dashboard`);
  expect([events.length, tasks.length]).toEqual([15, 17]);
  expect(events.find(({ type }) => type === "court")).toMatchObject({
    allDay: false,
    debtorName: "Dana Whitfield",
  });
});
