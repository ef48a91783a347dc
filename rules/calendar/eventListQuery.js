import { addDays, parseTypedDate } from "../dates.js";
import { idFilter, listQuery } from "../records/listQuery.js";
import { compareText } from "../text.js";
import { parseInstant, textReadBy } from "./calendarValueKinds.js";

const bound = textReadBy(
  (text) => parseInstant(text) ?? parseTypedDate(text),
  "Give a date such as 2027-01-07, or an instant such as 2027-01-07T15:00:00Z.",
).optional();

export const eventListQuery = listQuery({ caseId: idFilter, from: bound, to: bound });

/**
 * A list's `from` and `to`, both included, each as `{ instant, date, outermost }`. A date is compared with an
 * all-day event's own date, and is a day in UTC for a timed one. No event of the list lies wholly beyond `outermost`.
 */
export function rangeOf({ from = "1800-01-01", to = "3100-01-01" }) {
  const edge = (given, time, step) =>
    given.includes("T")
      ? { instant: given, date: null, outermost: given }
      : { instant: given + time, date: given, outermost: addDays(given, step) + time };
  return { from: edge(from, "T00:00:00.000Z", -1), to: edge(to, "T23:59:59.999Z", 1) };
}

export const isInRange = ({ date, startAt, endAt }, { from, to }) =>
  (date && from.date ? date >= from.date : endAt >= from.instant) &&
  (date && to.date ? date <= to.date : startAt <= to.instant);

/** The order of the API's list. */
export const byStart = (a, b) => compareText(a.startAt, b.startAt) || compareText(a.id, b.id);
