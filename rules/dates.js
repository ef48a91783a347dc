import moment from "moment";

const CALENDAR_DATE = "YYYY-MM-DD";
const TYPED_FORMATS = [
  "YYYY MM DD",
  "MM DD YYYY",
  "MM DD YY",
  "MMM DD YYYY",
  "MMMM DD YYYY",
  "DD MMM YYYY",
  "DD MMMM YYYY",
  "DD MMM YY",
];

/** The calendar date that a person typed, month first, or null when it is none. */
export function parseTypedDate(text) {
  const parts = text
    .trim()
    .replace(/^(0\d|1[0-2])(\d\d)(\d{4})$/, "$1 $2 $3")
    .replace(/(\d)(st|nd|rd|th)\b/i, "$1")
    .replace(/\bsept\b/i, "Sep")
    .replace(/[\s/.,\u2010-\u2015-]+/g, " ")
    .trim()
    // A last single digit is padded only where it is the day: "1/7/2" is an unfinished year.
    .replace(/\b\d(?= )/g, "0$&")
    .replace(/^(\d{4} \d\d) (\d)$/, "$1 0$2");
  for (const format of TYPED_FORMATS) {
    const date = moment.utc(parts, format, true);
    if (date.year() >= 1900 && date.year() < 2100) return date.format(CALENDAR_DATE);
  }
  return null;
}

/** The date on this device's calendar at an instant, by default now. */
export const calendarDateOf = (instant) => moment(instant).format(CALENDAR_DATE);

export const formatDate = (date) => moment.utc(date).format("MMM D, YYYY");

export const formatTypedDate = (date) => moment.utc(date).format("MM/DD/YYYY");
