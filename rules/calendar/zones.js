import { addDays, DAY } from "../dates.js";
import { remembered } from "./remembered.js";

/** The zones that the courts sit in. */
export const zoneNames = {
  "America/New_York": "Eastern",
  "America/Chicago": "Central",
  "America/Denver": "Mountain",
  "America/Phoenix": "Arizona",
  "America/Los_Angeles": "Pacific",
  "America/Anchorage": "Alaska",
  "Pacific/Honolulu": "Hawaii",
  "America/Puerto_Rico": "Atlantic",
  "Pacific/Guam": "Guam",
};

export const zoneName = (zone) => zoneNames[zone] ?? zone.split("/").at(-1).replaceAll("_", " ");

const clockIn = remembered(
  (timeZone) =>
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    }),
);

export function isZone(zone) {
  try {
    return /^[a-z][\w/+-]{1,60}$/i.test(zone) && Boolean(clockIn(zone.toLowerCase()));
  } catch {
    return false;
  }
}

/** What a zone's calendars and clocks show at an instant, as `{ date, time }`. */
export function wallClockOf(instant, zone) {
  const shown = clockIn(zone.toLowerCase()).format(new Date(instant));
  const [month, day, year, hour, minute] = shown.match(/\d+/g);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

const asIfUtc = ({ date, time }) => Date.parse(`${date}T${time}:00Z`);

/** When a zone's clocks show a time. Of a time shown twice it is the first; a skipped one moves forward. */
export function instantAt(wallClock, zone) {
  const wanted = asIfUtc(wallClock);
  const shownAt = (instant) => asIfUtc(wallClockOf(instant, zone));
  const guesses = [wanted - DAY, wanted + DAY].map((nearby) => wanted - (shownAt(nearby) - nearby));
  return new Date(guesses.find((guess) => shownAt(guess) === wanted) ?? guesses[0]).toISOString();
}

/** The first and last second of a date in a zone. */
export const dayBounds = remembered((date, zone) => {
  const midnightOf = (day) => instantAt({ date: day, time: "00:00" }, zone);
  const lastSecond = Date.parse(midnightOf(addDays(date, 1))) - 1000;
  return { startAt: midnightOf(date), endAt: new Date(lastSecond).toISOString() };
});
