import { addDays, calendarDateOf } from "../dates.js";
import { countOf } from "../text.js";

// A task's `dueAt` is an instant. A due date is kept as its noon in UTC, which is that date from Hawaii to Guam.
const NOON = "T12:00:00.000Z";

export const dueAtOn = (date) => date + NOON;

export const dueDateOf = (dueAt) => (dueAt.endsWith(NOON) ? dueAt.slice(0, 10) : calendarDateOf(dueAt));

export const anchorLabels = {
  start: "the process is added",
  petitionDate: "the petition",
  first341Date: "the 341 meeting",
};

/** "3 days before the 341 meeting". */
export function offsetInWords({ anchor, offsetDays }) {
  const sameDay = anchor === "start" ? "on the day" : "on the day of";
  const offset = `${countOf(Math.abs(offsetDays), "day")} ${offsetDays < 0 ? "before" : "after"}`;
  return `${offsetDays ? offset : sameDay} ${anchorLabels[anchor]}`;
}

const CASE_ANCHORS = ["petitionDate", "first341Date"];

export const followsCase = ({ anchor }) => CASE_ANCHORS.includes(anchor);

/** When a task is due, given its anchor among `dates`. Null while that is unknown. */
export const anchoredDueAt = ({ anchor, offsetDays }, dates) =>
  dates[anchor] ? dueAtOn(addDays(dates[anchor], offsetDays ?? 0)) : null;

export const affectsTasks = (before, after) => CASE_ANCHORS.some((name) => before[name] !== after[name]);

/** The tasks that move with a case's dates, as they become. A due date that someone set or cleared stays. */
export const movedTasks = (tasks, before, after) =>
  tasks
    .filter((task) => followsCase(task) && before[task.anchor] !== after[task.anchor])
    .filter((task) => task.dueAt === anchoredDueAt(task, before))
    .map((task) => ({ ...task, dueAt: anchoredDueAt(task, after) }));
