import { aCase } from "../server/test/testServer.js";
import {
  button,
  choose,
  dialog,
  goOffline,
  goOnline,
  heading,
  shown,
  tab,
  textbox,
} from "./support/actions.js";
import { DESKTOP, expect, test as base } from "./support/fixtures.js";
import { expectAccessible } from "./support/pageFaults.js";

const CHICAGO = "America/Chicago";
const hearing = {
  title: "Hearing",
  type: "court",
  startAt: "2027-01-12T15:00:00Z",
  endAt: "2027-01-12T16:00:00Z",
};

/** Headless Chromium shows no notifications, so the page keeps them where a test can see them. */
function recordNotifications(permission) {
  window.notifications = [];
  window.Notification = class {
    static permission = permission;
    constructor(title, { body }) {
      window.notifications.push(Object.assign(this, { text: `${title}: ${body}` }));
    }
    close() {}
  };
}

const test = base.extend({
  /** Opens the app on a device whose clock starts on January 7, 2027. */
  async inJanuary({ firm, openApp }, use) {
    await use(async (path, { permission = "granted", ...options } = {}) => {
      const page = await openApp(firm.staff, "/api/health", { timezoneId: CHICAGO, ...options });
      await page.clock.install({ time: "2027-01-07T12:00:00Z" });
      await page.addInitScript(recordNotifications, permission);
      await page.goto(path);
      return page;
    });
  },
});

const eventsOf = async ({ staff }) => (await staff.get("/events")).items;

async function notificationsAt(page, time) {
  await page.clock.pauseAt(time);
  return page.evaluate(() => window.notifications.map(({ text }) => text));
}

async function fill(page, values) {
  for (const [label, text] of Object.entries(values)) await textbox(page, label).fill(text);
}

test("check 1: an empty firm's Home shows both empty states, and + offers a case or an event", async ({
  firm,
  openApp,
}) => {
  const page = await openApp(firm.admin);
  await expect(shown(page, "No upcoming events")).toBeVisible();
  await expect(shown(page, "No cases yet — create your first case.")).toBeVisible();
  for (const choice of ["New case", "New event"]) {
    await button(page, "Add").click();
    await button(page, choice).click();
    await expect(heading(page, choice)).toBeVisible();
    await button(page, "Close").click();
  }
});

test("check 4: a court event tomorrow at 09:00 is listed, is on the calendar and reminds at 08:00", async ({
  firm,
  inJanuary,
}) => {
  await firm.staff.post("/cases", aCase());
  const page = await inJanuary("/calendar");
  await button(page, "Friday, January 8").click();
  await button(page, "New event").click();
  await fill(page, { Title: "Whitfield hearing", "Start time": "09:00" });
  await choose(page, "Type", "Court date");
  await choose(page, "Case", /Dana Whitfield/);
  await choose(page, "Reminder", "1 hour before");
  await button(page, "Save event").click();

  await expect(button(page, "Friday, January 8, 1 event")).toBeVisible();
  await tab(page, "Upcoming").click();
  await expect(button(page, /Whitfield hearing Court · 9:00 AM · Dana Whitfield/)).toBeVisible();
  await expect
    .poll(() => eventsOf(firm))
    .toMatchObject([{ startAt: "2027-01-08T15:00:00.000Z", reminderMin: 60 }]);

  expect(await notificationsAt(page, "2027-01-08T07:59:58-06:00")).toEqual([]);
  expect(await notificationsAt(page, "2027-01-08T08:00:00-06:00")).toEqual([
    "Court date: Friday, January 8 at 9:00 AM",
  ]);
  await page.clock.resume();
  await page.evaluate(() => window.notifications[0].onclick());
  await expect(textbox(page, "Title")).toHaveValue("Whitfield hearing");
});

test("check 5, F1: an end before the start blocks the save, and three quick saves make one event", async ({
  firm,
  inJanuary,
}) => {
  const page = await inJanuary("/calendar/new");
  await fill(page, { Title: "Signing", "Start time": "2pm", "End time": "1:30 PM" });
  await button(page, "Save event").click();
  await expect(shown(page, "The end cannot be before the start.")).toBeVisible();
  await expect(textbox(page, "End time")).toBeFocused();
  expect(await eventsOf(firm)).toEqual([]);

  await fill(page, { "End time": "3pm" });
  await button(page, "Save event").evaluate((save) => [1, 2, 3].forEach(() => save.click()));
  await expect(shown(page, "Nothing else is scheduled.")).toBeVisible();
  await expect.poll(() => eventsOf(firm)).toHaveLength(1);
});

for (const timezoneId of ["America/New_York", "Pacific/Honolulu", "Pacific/Guam"]) {
  test(`T1: in ${timezoneId} a deadline at 23:30, and a counted one, stay on March 1`, async ({
    firm,
    inJanuary,
  }) => {
    const page = await inJanuary("/calendar", { timezoneId });
    await button(page, "Next month").click();
    await button(page, "Next month").click();
    await button(page, "Monday, March 1").click();
    await button(page, "New event").click();
    await expect(textbox(page, "Start date")).toHaveValue("03/01/2027");
    await fill(page, { Title: "Objection due", "Start time": "23:30" });
    await choose(page, "Type", "Deadline");
    await button(page, "Save event").click();
    await expect(button(page, "Monday, March 1, 1 event")).toBeVisible();
    await tab(page, "Upcoming").click();
    await expect(heading(page, "Monday, March 1")).toBeVisible();

    const { id } = await firm.staff.post("/cases", aCase({ petitionDate: "2027-02-13" }));
    await page.goto(`/cases/${id}/events`);
    await button(page, /^Mar 1 Schedules and statements due.*a Saturday, so it moves to Mar 1, 2027/).click();
    await expect(textbox(page, "Date")).toHaveValue("03/01/2027");
  });
}

test("T2: events on the days that clocks change keep their hour and remind at 08:00", async ({
  firm,
  inJanuary,
}) => {
  const page = await inJanuary("/calendar?view=upcoming", { timezoneId: "America/New_York" });
  for (const day of ["March 14", "November 7"]) {
    await button(page, "New event").click();
    await fill(page, { Title: "Call", "Start date": `${day}, 2027`, "Start time": "9" });
    await choose(page, "Reminder", "Another time");
    await textbox(page, "Minutes before").pressSequentially("60");
    await button(page, "Save event").click();
    await expect(heading(page, `Sunday, ${day}`)).toBeVisible();
  }
  await expect
    .poll(() => eventsOf(firm))
    .toMatchObject([{ startAt: "2027-03-14T13:00:00.000Z" }, { startAt: "2027-11-07T14:00:00.000Z" }]);
  await page.clock.setSystemTime("2027-03-14T11:00:00Z");
  expect(await notificationsAt(page, "2027-03-14T11:59:58Z")).toEqual([]);
  expect(await notificationsAt(page, "2027-03-14T12:00:00Z")).toEqual([
    "Meeting: Sunday, March 14 at 9:00 AM",
  ]);
});

test("F5: a reminder cleared offline goes through Overwrite, and a colleague's change stays", async ({
  firm,
  inJanuary,
}) => {
  const { id } = await firm.attorney.post("/events", { ...hearing, reminderMin: 60 });
  const page = await inJanuary("/");
  await expect(button(page, /Hearing/)).toBeVisible();
  await goOffline(page);
  await page.reload();
  await button(page, /Hearing/).click();
  await choose(page, "Reminder", "No reminder");
  await button(page, "Save changes").click();
  await firm.attorney.put(`/events/${id}`, { version: 1, reminderMin: 30, location: "Courtroom 613" });
  await button(page, /Hearing/).click();
  await goOnline(page);
  await expect(dialog(page, "Changed elsewhere")).toContainText("30 minutes before");
  await button(page, "Overwrite").click();
  await expect
    .poll(() => eventsOf(firm))
    .toMatchObject([{ reminderMin: null, location: "Courtroom 613", timeZone: null, version: 3 }]);
});

test("a wide month shows titles, greys a past court date, and says when reminders are blocked", async ({
  firm,
  inJanuary,
}) => {
  await firm.staff.post("/events", { ...hearing, timeZone: "America/New_York", reminderMin: 10 });
  await firm.staff.post("/events", { title: "Old motion", type: "court", allDay: true, date: "2026-12-15" });
  const page = await inJanuary("/calendar", { viewport: DESKTOP, permission: "denied" });
  await expect(shown(page, "Hearing")).toHaveCSS("color", "rgb(94, 53, 177)");
  await expect(button(page, /Reminders are off/)).toBeVisible();
  await button(page, /January 12/).click();
  await expect(shown(page, "Court · 9:00 AM (10:00 AM Eastern)")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Previous month").click();
  await expect(shown(page, "Old motion")).toHaveCSS("color", "rgb(75, 85, 99)");
  expect(await notificationsAt(page, hearing.startAt)).toEqual([]);
});

test("entering a case's dates warns of an odd 341 date and puts its deadlines on the calendar", async ({
  firm,
  inJanuary,
}) => {
  const { id } = await firm.staff.post("/cases", aCase({ caseNumber: "27-00408" }));
  const page = await inJanuary(`/cases/${id}/edit`);
  await fill(page, { "Petition date": "1/4/27", "First 341 meeting date": "3/8/27" });
  await expect(page.getByText("The 341 meeting is 63 days after the petition.")).toBeVisible();
  await fill(page, { "First 341 meeting date": "2/8/27" });
  await button(page, "Save changes").click();
  await expect(heading(page, "Coming up")).toBeVisible();

  await tab(page, "Events").click();
  await button(page, /^Feb 1 Tax return to trustee/).click();
  await choose(page, "Status", "Done");
  await button(page, "Save changes").click();
  await expect(button(page, /Tax return to trustee Deadline · Monday · Done/)).toBeVisible();

  await button(page, /341 meeting of creditors/).click();
  await page.getByRole("checkbox", { name: "All day" }).uncheck();
  await fill(page, { "Start time": "10:30" });
  await button(page, "Save changes").click();
  await expect(button(page, /^Feb 8 341 meeting of creditors Court · 10:30 AM/)).toBeVisible();
});

test("dates entered with no signal show their deadlines as waiting, on the days that the server then sets", async ({
  firm,
  inJanuary,
}) => {
  const { id } = await firm.staff.post(
    "/cases",
    aCase({ caseNumber: "27-00408", petitionDate: "2027-01-04" }),
  );
  const page = await inJanuary(`/cases/${id}`);
  await expect(heading(page, "Coming up")).toBeVisible();
  await goOffline(page);
  await button(page, "Edit").click();
  await fill(page, { "Petition date": "1/6/27", "First 341 meeting date": "2/8/27" });
  await button(page, "Save changes").click();
  await tab(page, "Events").click();
  const rows = [/Jan20Schedules/, /Feb1Tax return to trustee/, /Feb8341 meeting/];
  const waitingRows = shown(page, "Waiting").locator("../..");
  for (const hasText of rows) await expect(waitingRows.filter({ hasText })).toHaveCount(1);

  await goOnline(page);
  await expect(waitingRows).toHaveCount(0);
  for (const hasText of rows) await expect(page.getByRole("button").filter({ hasText })).toHaveCount(1);
});
