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

const twoDigits = (number) => String(number).padStart(2, "0");

/** A form checks its dates on each key, and nearly all are written in one of two ways. */
function usualDate(parts) {
  const date = parts.replace(/^(\d\d \d\d) (\d{4})$/, "$2 $1").replaceAll(" ", "-");
  return /^(19|20)\d\d-\d\d-\d\d$/.test(date) && new Date(date).toJSON()?.startsWith(date) && date;
}

/** The calendar date that a person typed, month first, or null when it is none. */
export function parseTypedDate(text) {
  // Every save checks its stored dates again, and an import thousands of them.
  if (/^(19|20)\d\d-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text)) return text;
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
  if (!parts) return null;
  const usual = usualDate(parts);
  if (usual) return usual;
  for (const format of TYPED_FORMATS) {
    const date = moment.utc(parts, format, true);
    if (date.year() >= 1900 && date.year() < 2100) return date.format(CALENDAR_DATE);
  }
  return null;
}

/** The date on this device's calendar at an instant, by default now. A date stays as it is. */
export function calendarDateOf(instant = Date.now()) {
  if (instant.length === CALENDAR_DATE.length) return instant;
  const local = new Date(instant);
  return `${local.getFullYear()}-${twoDigits(local.getMonth() + 1)}-${twoDigits(local.getDate())}`;
}

export const formatDate = (date) => moment.utc(date).format("MMM D, YYYY");

export const formatTypedDate = (date) => date.replace(/^(\d+)-(\d\d)-(\d\d)$/, "$2/$3/$1");

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

const [WEEKDAYS, MONTHS] = [moment.weekdays(), moment.months()];

export const weekdayOf = (date) => WEEKDAYS[new Date(date).getUTCDay()];

export const monthOf = (date) => MONTHS[new Date(date).getUTCMonth()];

const TYPED_TIME = /^(\d{1,2})(?:[:. ]?([0-5]\d)(?::00)?)?\s*(?:([ap])\.?\s?(?:m\.?)?)?$/;

/** The time that a person typed, as "HH:mm". Null when it is none, or when a bare "2:30" could be either. */
export function parseTypedTime(text) {
  const typed = text.trim().toLowerCase();
  const [, hours, minutes = "00", half] = TYPED_TIME.exec(typed === "noon" ? "12pm" : typed) ?? [];
  const hour = Number(hours);
  const isClear = half ? hour >= 1 && hour <= 12 : hour <= 23 && !/^[1-6]$/.test(hours);
  if (!isClear) return null;
  return `${twoDigits(half ? (hour % 12) + (half === "p" ? 12 : 0) : hour)}:${minutes}`;
}

/** "14:30" as "2:30 PM". */
export function formatTime(time) {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? "AM" : "PM"}`;
}

export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The time so many minutes into a day, and at the latest its last minute. */
export const timeAt = (minutes) =>
  minutes >= 1440 ? "23:59" : `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
