import moment from "moment";

export const clockTime = (instant) => moment(instant).format("h:mm A");

/** "Today", "Yesterday", "Tomorrow", "Jan 8", or with its year when that is not this one. */
export function dayInWords(instantOrDate) {
  const day = moment(instantOrDate).startOf("day");
  const nearby = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" }[day.diff(moment().startOf("day"), "days")];
  return nearby ?? day.format(day.isSame(moment(), "year") ? "MMM D" : "MMM D, YYYY");
}

const isToday = (instant) => moment(instant).isSame(moment(), "day");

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
