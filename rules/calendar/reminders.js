import moment from "moment";
import { MINUTE } from "../dates.js";
import { limits } from "../limits.js";
import { eventTypeLabels } from "./eventKind.js";

function reminderOf(event) {
  const { id, type, allDay, date, startAt, reminderMin } = event;
  // With no zone, this is 9:00 wherever the device is.
  const at = Date.parse(allDay ? `${date}T09:00:00` : startAt) - reminderMin * MINUTE;
  // Its id holds all that it says, so a changed event is a different reminder.
  return { id: [id, type, allDay ? date : startAt, at].join("_"), at, event };
}

// A lock screen shows this, so it names neither the client nor the title, which may hold a name.
const notificationFor = ({ id, at, event }) => ({
  id,
  at,
  eventId: event.id,
  title: eventTypeLabels[event.type],
  body: event.allDay
    ? moment(event.date).format("dddd, MMMM D")
    : moment(event.startAt).format("dddd, MMMM D [at] h:mm A"),
});

/** Makes what a device has scheduled match the events. `notifier` is app/src/services/notifier.js. */
export async function reconcileReminders(notifier, events, now) {
  const scheduled = new Set(await notifier.scheduledIds());
  const wanted = events
    .filter(({ reminderMin, outcome }) => reminderMin !== null && outcome === "open")
    .map(reminderOf)
    // One that is due but still scheduled is only running late.
    .filter(({ id, at }) => at > now || scheduled.has(id))
    .sort((a, b) => a.at - b.at)
    .slice(0, limits.scheduledReminders);
  for (const id of scheduled) if (!wanted.some((reminder) => reminder.id === id)) await notifier.cancel(id);
  for (const reminder of wanted)
    if (!scheduled.has(reminder.id)) await notifier.schedule(notificationFor(reminder));
}
