import moment from "moment";
import { z } from "zod/v3";
import { formatDate, formatTime, formatTypedDate, parseTypedDate, parseTypedTime } from "../dates.js";
import { limits } from "../limits.js";
import { dueAtOn, dueDateOf } from "../tasks/dueDates.js";
import { countOf, formatCount } from "../text.js";
import { isZone, zoneName } from "./zones.js";

const isoInstant = z.string().datetime({ offset: true });

/** An ISO 8601 instant with any offset, in UTC. Null when the text is none. */
export function parseInstant(text) {
  const instant = new Date(isoInstant.safeParse(text).success ? text : NaN);
  return instant.getUTCFullYear() >= 1900 && instant.getUTCFullYear() < 3000 ? instant.toISOString() : null;
}

export const textReadBy = (read, message) =>
  z.string({ message }).max(80, message).transform(read).refine(Boolean, message);

const wholeBetween = (least, most, message) =>
  z.custom((value) => Number.isInteger(value) && value >= least && value <= most, message);

const MINUTES_IN = { week: 10_080, day: 1440, hour: 60, minute: 1 };

function reminderInWords(minutes) {
  if (minutes === 0) return "At the start";
  const [unit, length] = Object.entries(MINUTES_IN).find(([, each]) => minutes % each === 0);
  return `${countOf(minutes / length, unit)} before`;
}

function parseDueAt(text) {
  const date = parseTypedDate(text);
  return date ? dueAtOn(date) : parseInstant(text);
}

/** See fields/valueKinds.js. */
export const calendarValueKinds = {
  instant: {
    schema: ({ label }) =>
      textReadBy(
        parseInstant,
        `${label} must be a date and time with its zone, such as 2027-01-07T15:00:00Z.`,
      ),
    display: (instant) => moment(instant).format("MMM D, YYYY, h:mm A"),
  },
  clockTime: {
    schema: () => textReadBy(parseTypedTime, "Enter a time with AM or PM, such as 2:30 PM."),
    toText: formatTime,
  },
  timeZone: {
    schema: () => textReadBy((zone) => isZone(zone) && zone, "Choose a time zone, such as America/Chicago."),
    display: (zone) => `${zoneName(zone)} time`,
  },
  minutesBefore: {
    schema: () =>
      wholeBetween(
        0,
        limits.reminderMinutes,
        `Enter whole minutes, from 0 to ${formatCount(limits.reminderMinutes)}.`,
      ),
    fromText: (text) => (/^\s*\d+(,\d{3})?\s*$/.test(text) ? Number(text.replace(",", "")) : text),
    toText: String,
    display: reminderInWords,
  },
  dueDay: {
    schema: () => textReadBy(parseDueAt, "Enter a real due date, month first, such as 1/7/2027."),
    toText: (dueAt) => formatTypedDate(dueDateOf(dueAt)),
    display: (dueAt) => formatDate(dueDateOf(dueAt)),
  },
  dayOffset: {
    schema: () =>
      wholeBetween(
        -limits.taskOffsetDays,
        limits.taskOffsetDays,
        `Enter whole days, at most ${formatCount(limits.taskOffsetDays)} before or after.`,
      ),
  },
};
