import { calendarDateOf, daysBetween, formatTime, monthOf, weekdayOf } from "../../../rules/dates";

// Every row of a list asks these, so they do without moment's parsing.

const NO_BREAK = "\u00a0";

export const clockTime = (instant) => formatTime(new Date(instant).toTimeString().slice(0, 5));

function dayAndYear(date) {
  const [year, , day] = date.split("-");
  return `${Number(day)}${calendarDateOf().startsWith(year) ? "" : `, ${year}`}`;
}

/** "Today", "Yesterday", "Tomorrow", "Jan 8", or with its year when that is not this one. */
export function dayInWords(instantOrDate) {
  const date = calendarDateOf(instantOrDate);
  const nearby = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" }[daysBetween(calendarDateOf(), date)];
  return nearby ?? `${monthOf(date).slice(0, 3)} ${dayAndYear(date)}`;
}

const isToday = (instant) => calendarDateOf(instant) === calendarDateOf();

/** The time if it was today, otherwise the day. */
export const shortWhen = (instant) => (isToday(instant) ? clockTime(instant) : dayInWords(instant));

/** For the end of a sentence: "at 9:04 AM", "yesterday at 9:04 AM", "on Jan 4 at 9:04 AM". */
export function whenInSentence(instant) {
  const day = dayInWords(instant);
  const prefix = { Today: "", Yesterday: "yesterday ", Tomorrow: "" }[day] ?? `on ${day} `;
  return `${prefix}at ${clockTime(instant).replace(" ", NO_BREAK)}`;
}

export const dotted = (...parts) => parts.filter(Boolean).join(" · ");

export const deviceZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "Thursday, January 7", with its year when that is not this one. */
export function longDay(instantOrDate) {
  const date = calendarDateOf(instantOrDate);
  return `${weekdayOf(date)}, ${monthOf(date)} ${dayAndYear(date)}`;
}
