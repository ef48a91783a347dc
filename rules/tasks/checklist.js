import { compareText } from "../text.js";
import { anchorLabels, dueDateOf } from "./dueDates.js";

const anchorRank = ({ anchor }) => Object.keys(anchorLabels).indexOf(anchor);

/** Soonest first. Those with no date yet follow, in the order in which they will fall due. */
export const inChecklistOrder = (tasks) =>
  [...tasks].sort(
    (a, b) =>
      compareText(a.dueAt ?? "undated", b.dueAt ?? "undated") ||
      anchorRank(a) - anchorRank(b) ||
      a.offsetDays - b.offsetDays ||
      compareText(a.title, b.title),
  );

export const isOverdue = ({ done, dueAt }, today) => !done && dueAt !== null && dueDateOf(dueAt) < today;

export function checklistProgress(tasks, today) {
  const done = tasks.filter((task) => task.done).length;
  const overdue = tasks.filter((task) => isOverdue(task, today)).length;
  return { done, overdue, percent: tasks.length ? Math.round((100 * done) / tasks.length) : 100 };
}
