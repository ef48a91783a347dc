import { checkFields } from "../fields/checkFields.js";
import { applyPatch, isEmpty, patchBetween } from "../patches.js";
import { invalid } from "../problems.js";
import { eventKind } from "./eventKind.js";
import { instantAt, wallClockOf } from "./zones.js";

const { title, type, caseId, allDay, date, startAt, endAt, timeZone: zone, ...details } = eventKind.fields;

const fields = {
  title,
  type,
  caseId,
  allDay,
  startDate: { ...date, when: undefined },
  startTime: { ...startAt, kind: "clockTime", label: "Start time" },
  endDate: { ...endAt, kind: "date", label: "End date" },
  endTime: { ...endAt, kind: "clockTime", label: "End time" },
  zone: { ...zone, when: startAt.when },
  ...details,
};

const SKIPPED = "The clocks go forward that night and skip this time.";

/** The event kind as its form has it: dates and times on the wall of the event's zone, or else of `homeZone`. */
export function eventFormKind(homeZone) {
  function shownValuesOf(event) {
    const timeZone = event.timeZone ?? homeZone;
    const [start, end] = event.allDay
      ? [{ date: event.date }, { date: event.date }]
      : [event.startAt, event.endAt].map((instant) => wallClockOf(instant, timeZone));
    return {
      startDate: start.date,
      startTime: start.time,
      endDate: end.date,
      endTime: end.time,
      zone: timeZone,
    };
  }

  const valuesOf = (event) => ({ ...eventKind.valuesOf(event), ...shownValuesOf(event) });

  /** What was left alone keeps its stored value, seconds and all. */
  function eventFrom(form, shown, errors) {
    const timeZone = shown.zone === form.zone && shown.allDay === form.allDay ? shown.timeZone : form.zone;
    if (form.allDay) return { ...form, date: form.startDate, timeZone: shown.timeZone };
    const instantOf = (edge) => {
      const [day, time] = [`${edge}Date`, `${edge}Time`];
      if ([day, time, "zone"].every((name) => form[name] === shown[name])) return shown[`${edge}At`];
      const instant = instantAt({ date: form[day], time: form[time] }, form.zone);
      if (wallClockOf(instant, form.zone).time !== form[time]) errors[time] = SKIPPED;
      return instant;
    };
    return { ...form, timeZone, startAt: instantOf("start"), endAt: instantOf("end") };
  }

  function check(current, patch, context) {
    const shown = current ? valuesOf(current) : {};
    const { values: form, errors } = checkFields(fields, applyPatch(shown, patch), context);
    const values = isEmpty(errors) && eventKind.valuesOf(eventFrom(form, shown, errors));
    if (!isEmpty(errors)) throw invalid(errors);
    try {
      return eventKind.check(
        current,
        patchBetween(current ? eventKind.valuesOf(current) : {}, values),
        context,
      );
    } catch (refusal) {
      if (!refusal.errors?.endAt) throw refusal;
      throw invalid({ [form.endDate < form.startDate ? "endDate" : "endTime"]: refusal.errors.endAt });
    }
  }

  return { ...eventKind, fields, valuesOf, check };
}
