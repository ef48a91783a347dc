import { addDays, calendarDateOf, MINUTE } from "../dates.js";
import { compareText } from "../text.js";

// Events as they fall on this device's calendar. An all-day event keeps its date in every zone.

// Not moment: a busy month asks this thousands of times at once.
function localStamp(instant) {
  const utc = new Date(instant);
  return new Date(utc - utc.getTimezoneOffset() * MINUTE).toISOString();
}

function locate({ allDay, date, startAt, endAt, type, title, id }) {
  // A deadline runs to the end of its day, so it follows the day's appointments.
  const start = allDay ? `${date}T${type === "deadline" ? "24" : "00"}` : localStamp(startAt);
  const firstDay = start.slice(0, 10);
  // One that ends at midnight does not reach into the next day.
  const lastDay = allDay || endAt <= startAt ? firstDay : localStamp(Date.parse(endAt) - 1).slice(0, 10);
  return { firstDay, lastDay, order: `${start} ${title} ${id}` };
}

let places = new WeakMap();
let offsetOfPlaces;

/** An event's `firstDay`, `lastDay` and `order`. */
export function placeOf(event) {
  if (!places.has(event)) places.set(event, locate(event));
  return places.get(event);
}

export function inAgendaOrder(events) {
  const offset = new Date().getTimezoneOffset();
  // The device may have been carried into another zone.
  if (offset !== offsetOfPlaces) [places, offsetOfPlaces] = [new WeakMap(), offset];
  return [...events].sort((a, b) => compareText(placeOf(a).order, placeOf(b).order));
}

/** The present, as the functions below take it. */
export const presentAt = (time) => ({ instant: new Date(time).toISOString(), today: calendarDateOf(time) });

export const isOver = (event, now) => (event.allDay ? event.date < now.today : event.endAt < now.instant);

export const isAhead = (event, now) => event.outcome === "open" && !isOver(event, now);

/** A month's events by date, in the order given. `month` is "YYYY-MM". */
export function eventsByDay(events, month) {
  const days = new Map();
  const first = `${month}-01`;
  for (const event of events) {
    const { firstDay, lastDay } = placeOf(event);
    if (lastDay < first) continue;
    for (let day = firstDay < first ? first : firstDay; day.startsWith(month); day = addDays(day, 1)) {
      if (!days.has(day)) days.set(day, []);
      days.get(day).push(event);
      if (day >= lastDay) break;
    }
  }
  return days;
}
