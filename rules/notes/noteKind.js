import { calendarDateOf } from "../dates.js";
import { limits } from "../limits.js";
import { defineRecordKind } from "../records/defineRecordKind.js";

export const noteKind = defineRecordKind({
  name: "note",
  noun: "meeting note",
  collection: "notes",
  fields: {
    caseId: { kind: "link", label: "Case", required: true, fixed: true },
    // The author's own calendar date, so a note written offline keeps the day of the meeting.
    date: { kind: "date", label: "Date", fixed: true },
    text: { kind: "longText", label: "Meeting notes", max: limits.noteCharacters, initial: "" },
  },
  derive: (current, { date }) => ({ date: date ?? calendarDateOf() }),
});
