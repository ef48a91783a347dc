import { districtById } from "../districts.js";
import { optionsFrom } from "../fields/valueKinds.js";
import { invalid } from "../problems.js";
import { defineRecordKind } from "../records/defineRecordKind.js";
import { dayBounds } from "./zones.js";

export const eventTypeLabels = { meeting: "Meeting", court: "Court date", deadline: "Deadline" };

export const outcomeLabels = { open: "Open", done: "Done", not_applicable: "Not applicable" };

const isTimed = ({ allDay }) => !allDay;

const fields = {
  title: { kind: "text", label: "Title", max: 200, required: "Enter a title." },
  type: { kind: "choice", label: "Type", required: true, options: optionsFrom(eventTypeLabels) },
  caseId: { kind: "link", label: "Case" },
  allDay: { kind: "flag", label: "All day", initial: false },
  date: { kind: "date", label: "Date", required: true, when: ({ allDay }) => allDay === true },
  startAt: { kind: "instant", label: "Start", required: true, when: isTimed },
  endAt: { kind: "instant", label: "End", required: true, when: isTimed },
  timeZone: { kind: "timeZone", label: "Time zone" },
  location: { kind: "text", label: "Location", max: 500 },
  reminderMin: { kind: "minutesBefore", label: "Reminder" },
  outcome: { kind: "choice", label: "Status", initial: "open", options: optionsFrom(outcomeLabels) },
  fromNotice: { kind: "flag", label: "Date is from the court's notice", initial: false },
  needsReview: { kind: "flag", label: "Needs review", initial: false },
};

export const courtZoneOf = (caseRecord) => districtById(caseRecord.district).timeZone;

const plain = defineRecordKind({
  fields,
  crossCheck({ startAt, endAt }) {
    return startAt && endAt && endAt < startAt ? { endAt: "The end cannot be before the start." } : {};
  },
});

/** An all-day event's instants follow from its date, so nobody edits them. */
const valuesOf = (event) => plain.valuesOf(event.allDay ? { ...event, startAt: null, endAt: null } : event);

/** Drops the instants that a client sent back along with an all-day event. */
function withoutEchoes(current, patch) {
  const { startAt = current.startAt, endAt = current.endAt, ...others } = patch;
  const areEchoes = patch.date || (startAt === current.startAt && endAt === current.endAt);
  return { ...current, ...patch }.allDay && areEchoes ? others : patch;
}

/** A counted date that someone changes is theirs from then on. Giving that up brings the counted one back. */
function checkCounted(current, values) {
  if (values.caseId !== current.caseId)
    throw invalid({ caseId: "This event was counted from its case's dates, so it stays with that case." });
  if (current.fromNotice && !values.fromNotice)
    return valuesOf({ ...values, allDay: true, date: current.countedDate });
  return { ...values, fromNotice: values.fromNotice || values.date !== current.date };
}

/**
 * An event that was made from its case's dates (caseEvents.js) also has `countedDate`, `countedChapter` and
 * `basis`, and a deadline its `rule`. Only the server sets those.
 */
export const eventKind = defineRecordKind({
  name: "event",
  noun: "event",
  collection: "events",
  fields,
  valuesOf,
  titleOf: ({ title }) => title,
  derive: (_current, { allDay, date, timeZone }) =>
    allDay && date ? dayBounds(date, timeZone ?? "UTC") : {},

  check(current, patch, context) {
    if (current) {
      const values = plain.check(valuesOf(current), withoutEchoes(current, patch), context);
      return current.countedDate ? checkCounted(current, values) : values;
    }
    const values = plain.check(null, patch, context);
    const keepsCourtTime = context.caseRecord && (values.type === "court" || values.allDay);
    return {
      ...values,
      timeZone: values.timeZone ?? (keepsCourtTime ? courtZoneOf(context.caseRecord) : null),
    };
  },

  describe(change, record) {
    if (change.path[0] !== "caseId") return plain.describe(change);
    const nameOf = (id, otherwise) => id && ((id === record.caseId && record.debtorName) || otherwise);
    const to = nameOf(change.to, change.from ? "another case" : "this case");
    return { label: fields.caseId.label, from: nameOf(change.from, "its earlier case"), to, long: false };
  },
});
