import { instantAt } from "../../rules/calendar/zones.js";
import { MINUTE } from "../../rules/dates.js";
import { builtInProcesses } from "../../rules/tasks/builtInProcesses.js";
import { dueDateOf } from "../../rules/tasks/dueDates.js";
import { processesFor, tasksToAdd } from "../../rules/tasks/processes.js";
import { daysFromToday, weekdayFromToday } from "./sampleDates.js";

const OFFICE_ZONE = "America/Chicago";

// Sample data: `[case, days from today, time, minutes, type, title, location]`.
const appointments = [
  ["prairie", -2, "10:00", 60, "court", "Cash collateral hearing", "Courtroom 232"],
  ["ortega", 1, "14:00", 60, "meeting", "Signing meeting", "Conference room"],
  ["obrien", 4, "11:00", 45, "meeting", "Review the schedules", "By phone"],
  [null, 5, "08:30", 30, "meeting", "Weekly docket review", "Conference room"],
  ["patel", 7, "09:30", 30, "court", "Confirmation hearing", "Courtroom 613"],
  ["nguyen", 7, "16:15", 45, "meeting", "Consultation", "Front office"],
  ["morales", 14, "10:00", 30, "court", "Reaffirmation hearing", "Courtroom 680"],
  ["kowalski", 19, "13:30", 60, "meeting", "Means test review", "Front office"],
  ["delacroix", 27, "09:00", 30, "court", "Motion to modify the plan", "By video"],
];

/** How many days ago each case's process was started. */
const processStarts = { ortega: 23, whitfield: 60, lindqvist: 40, harbor: 12, nguyen: 2 };

function timed(date, time, minutes, timeZone) {
  const startAt = instantAt({ date, time }, timeZone);
  const endAt = new Date(Date.parse(startAt) + minutes * MINUTE).toISOString();
  return { allDay: false, startAt, endAt, timeZone, reminderMin: 60 };
}

async function seedEvents({ staff, caseIds }) {
  const { items: counted } = await staff.get("/events?limit=200");
  for (const { id, version, rule, date, timeZone } of counted) {
    const save = (changes) => staff.put(`/events/${id}`, { version, ...changes });
    if (!rule) await save({ ...timed(date, "10:30", 30, timeZone), location: "By video" });
    else if (rule === "stay-extension-hearing") await save({ outcome: "not_applicable" });
    else if (date < daysFromToday(0) || rule === "counseling-certificate") await save({ outcome: "done" });
  }
  for (const [key, days, time, minutes, type, title, location] of appointments) {
    const when = timed(weekdayFromToday(days), time, minutes, OFFICE_ZONE);
    await staff.post("/events", { caseId: caseIds[key], type, title, location, ...when });
  }
  await staff.post("/events", {
    caseId: caseIds.ortega,
    type: "deadline",
    title: "File before the sale",
    allDay: true,
    date: weekdayFromToday(19),
    reminderMin: 4320,
  });
}

async function seedTasks({ staff, caseIds }) {
  const doneUntil = daysFromToday(-3);
  for (const [key, daysAgo] of Object.entries(processStarts)) {
    const caseRecord = await staff.get(`/cases/${caseIds[key]}`);
    const [process] = processesFor(builtInProcesses, caseRecord);
    for (const task of tasksToAdd(process, caseRecord, [], daysFromToday(-daysAgo)))
      await staff.post("/tasks", {
        ...task,
        done: task.dueAt !== null && dueDateOf(task.dueAt) <= doneUntil,
      });
  }
  const payoff = { title: "Ask the lender for the arrears figure", dueAt: weekdayFromToday(2) };
  await staff.post("/tasks", { caseId: caseIds.ortega, ...payoff });
}

export async function seedCalendar(sample) {
  await seedTasks(sample);
  await seedEvents(sample);
}
