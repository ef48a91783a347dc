import moment from "moment";
import { calendarDateOf, daysBetween, formatTime, monthOf } from "../../../rules/dates";

// Every row of a list asks these, so they do without moment's parsing.

export const clockTime = (instant) => formatTime(new Date(instant).toTimeString().slice(0, 5));

/** "Today", "Yesterday", "Tomorrow", "Jan 8", or with its year when that is not this one. */
export function dayInWords(instantOrDate) {
  const [date, today] = [calendarDateOf(instantOrDate), calendarDateOf()];
  const [year, , day] = date.split("-");
  const nearby = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" }[daysBetween(today, date)];
  return nearby ?? `${monthOf(date).slice(0, 3)} ${Number(day)}${today.startsWith(year) ? "" : `, ${year}`}`;
}

const isToday = (instant) => calendarDateOf(instant) === calendarDateOf();

/** The time if it was today, otherwise the day. */
export const shortWhen = (instant) => (isToday(instant) ? clockTime(instant) : dayInWords(instant));

/** For the end of a sentence: "at 9:04 AM", "yesterday at 9:04 AM", "on Jan 4 at 9:04 AM". */
export function whenInSentence(instant) {
  const day = dayInWords(instant);
  const prefix = { Today: "", Yesterday: "yesterday ", Tomorrow: "" }[day] ?? `on ${day} `;
  return `${prefix}at ${clockTime(instant)}`;
}

export const dotted = (...parts) => parts.filter(Boolean).join(" · ");

export const deviceZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "Thursday, January 7", with its year when that is not this one. */
export const longDay = (date) =>
  moment(date).format(moment().isSame(date, "year") ? "dddd, MMMM D" : "dddd, MMMM D, YYYY");
