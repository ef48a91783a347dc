import moment from "moment";
import { calendarDateOf } from "../../rules/dates.js";

export const daysFromToday = (days) => calendarDateOf(moment().add(days, "days"));

/** That day, or the Monday after it if it falls on a weekend. */
export function weekdayFromToday(days) {
  const weekday = moment().add(days, "days").isoWeekday();
  return daysFromToday(weekday > 5 ? days + 8 - weekday : days);
}
