import { useEffect, useState } from "react";
import { eventFormKind } from "../../../rules/calendar/eventForm";
import { courtZoneOf } from "../../../rules/calendar/eventKind";
import {
  addDays,
  calendarDateOf,
  daysBetween,
  formatTime,
  formatTypedDate,
  minutesOf,
  parseTypedDate,
  parseTypedTime,
  timeAt,
} from "../../../rules/dates";
import { offerReminders } from "../services/reminders";
import { deviceZone } from "../utils/when";
import { useRecordForm } from "./useRecordForm";
import { useWorkspace } from "./useSession";

const USUAL_MINUTES = 60;

/** At nine, or at the next full hour of a day that is already past that. */
function newEventOn(date, caseId) {
  const hour = date === calendarDateOf() ? Math.min(Math.max(9, new Date().getHours() + 1), 22) : 9;
  const times = { startTime: timeAt(hour * 60), endTime: timeAt(hour * 60 + USUAL_MINUTES) };
  return { type: "meeting", caseId, startDate: date, endDate: date, ...times, zone: deviceZone() };
}

/** The end follows the start, and a new court date takes its court's zone, until the person sets those. */
function followersOf(start, { isNew, caseOf }) {
  const length = start.allDay ? USUAL_MINUTES : minutesOf(start.endTime) - minutesOf(start.startTime);
  const days = daysBetween(start.startDate, start.endDate);
  return {
    endDate({ startDate }) {
      const date = parseTypedDate(startDate);
      return date && formatTypedDate(addDays(date, days));
    },
    endTime({ startTime }) {
      const time = parseTypedTime(startTime);
      return time && days === 0 && formatTime(timeAt(minutesOf(time) + length));
    },
    zone: ({ type, caseId }) =>
      isNew && (type === "court" && caseOf(caseId) ? courtZoneOf(caseOf(caseId)) : start.zone),
  };
}

/** The form of an `event`, or of a new one on a `date` or in a case. */
export function useEventForm({ event, date = calendarDateOf(), caseId, onSaved }) {
  const workspace = useWorkspace();
  const [{ kind, defaults }] = useState(() => ({
    kind: eventFormKind(deviceZone()),
    defaults: newEventOn(date, caseId),
  }));
  const form = useRecordForm({
    kind,
    record: event,
    defaults,
    onSaved(saved) {
      if (saved.reminderMin !== null) offerReminders();
      onSaved();
    },
  });

  const { watch, setValue, opened, wasRestored } = form;
  useEffect(() => {
    // Which values of a restored draft were chosen on purpose is not known.
    if (wasRestored) return undefined;
    const followers = followersOf(opened ? kind.valuesOf(opened) : defaults, {
      isNew: !opened,
      caseOf: (id) => workspace.get("case", id),
    });
    return watch((typed, { name, type }) => {
      if (type !== "change") return;
      delete followers[name];
      for (const [follower, valueFor] of Object.entries(followers)) {
        const value = valueFor(typed);
        if (value && value !== typed[follower]) setValue(follower, value);
      }
    }).unsubscribe;
  }, [watch, setValue, opened, wasRestored, kind, defaults, workspace]);

  return form;
}
