import federalHolidays from "@18f/us-federal-holidays";
import { addDays, weekdayOf } from "../dates.js";
import { remembered } from "./remembered.js";

// The next year's too, because its New Year's Day may be observed on December 31.
const holidaysAround = remembered(
  (year) =>
    new Set(
      [year, year + 1].flatMap((each) => federalHolidays.allForYear(each)).map((day) => day.dateString),
    ),
);

/** Why a period cannot end on a date ("Saturday", "Sunday" or "federal holiday"), or null when it can. */
export function closureOn(date) {
  const weekday = weekdayOf(date);
  if (weekday === "Saturday" || weekday === "Sunday") return weekday;
  return holidaysAround(Number(date.slice(0, 4))).has(date) ? "federal holiday" : null;
}

/** Rule 9006(a): the anchor is day 0, and a period that ends on a closed day runs on in the same direction. */
export function countDays(anchor, days) {
  let date = addDays(anchor, days);
  while (closureOn(date)) date = addDays(date, Math.sign(days));
  return date;
}
