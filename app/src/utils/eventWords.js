import { isOver, placeOf } from "../../../rules/calendar/agenda";
import { outcomeLabels } from "../../../rules/calendar/eventKind";
import { wallClockOf, zoneName } from "../../../rules/calendar/zones";
import { daysBetween, formatTime, MINUTE, weekdayOf } from "../../../rules/dates";
import { eventLooks } from "../constants/eventLooks";
import { clockTime, dayInWords, dotted } from "./when";

/** "10:30 AM", or "11:30 AM (10:30 AM Central)" on a device in another zone. Null for an all-day event. */
export function startTime({ allDay, startAt, timeZone }) {
  if (allDay) return null;
  const here = clockTime(startAt);
  const there = timeZone ? formatTime(wallClockOf(startAt, timeZone).time) : here;
  return here === there ? here : `${here} (${there} ${zoneName(timeZone)})`;
}

export const nearDay = (date, today) => ["Today", "Tomorrow"][daysBetween(today, date)];

/** "Meeting · 2:00 PM", "Deadline · Monday", "Court · 9:30 AM · Past", beside or under its date. */
export function eventLine(event, now, { namesDay }) {
  const { firstDay, lastDay } = placeOf(event);
  const day = nearDay(firstDay, now.today) ?? (event.allDay && weekdayOf(firstDay));
  const standing = event.type === "court" && isOver(event, now) && "Past";
  return dotted(
    eventLooks[event.type].label,
    namesDay && day,
    namesDay && !firstDay.startsWith(now.today.slice(0, 4)) && firstDay.slice(0, 4),
    startTime(event),
    lastDay > firstDay && `Until ${dayInWords(lastDay)}`,
    event.outcome === "open" ? standing : outcomeLabels[event.outcome],
  );
}

/** "Now", "In 1 h 18 min", "Tomorrow", "In 6 days". */
export function timeUntil(event, now) {
  const days = daysBetween(now.today, placeOf(event).firstDay);
  if (days > 0) return days === 1 ? "Tomorrow" : `In ${days} days`;
  if (event.allDay) return "Today";
  const minutes = Math.floor((Date.parse(event.startAt) - Date.parse(now.instant)) / MINUTE);
  if (minutes <= 0) return "Now";
  const parts = [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 && `${minutes % 60} min`];
  return `In ${parts.filter(Boolean).join(" ")}`;
}
