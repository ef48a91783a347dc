import { eventKind } from "../../../rules/calendar/eventKind.js";
import { eventListQuery } from "../../../rules/calendar/eventListQuery.js";
import { processKind } from "../../../rules/tasks/processKind.js";
import { taskKind } from "../../../rules/tasks/taskKind.js";
import { fromZod, stored } from "../fieldSchemas.js";
import { csvProblems } from "../problems.js";
import { listCall, recordCalls, versioned } from "../recordCalls.js";
import {
  among,
  arrayOf,
  count,
  date,
  eachOrNull,
  fileRef,
  flag,
  id,
  instant,
  listOf,
  named,
  noted,
  object,
  text,
  together,
} from "../shapes.js";

const Event = together(
  versioned,
  stored(eventKind.fields),
  object({
    firmId: id,
    startAt: noted(instant, "For an all-day event, the start of its date in its zone."),
    endAt: noted(instant, "For an all-day event, the end of its date in its zone."),
    ...eachOrNull({
      debtorName: text,
      rule: noted(text, "The name of a deadline that was counted from its case's dates."),
      basis: noted(text, "How it was counted."),
      countedDate: date,
      countedChapter: count,
    }),
  }),
);

const Process = together(
  versioned,
  object({ firmId: id, kind: among(["process"]), builtIn: flag, fileRef }),
  stored(processKind.fields),
);

export const calendar = {
  tag: "Calendar and tasks",
  schemas: { Event, Task: together(versioned, stored(taskKind.fields)), Process },
  calls: {
    "GET /events": {
      summary: "List events",
      notes:
        "Those that overlap the range, by start. `from` and `to` are instants or dates, and both are included. A date is compared with an all-day event's own date, and is a UTC day for a timed event.",
      query: fromZod(eventListQuery.schema),
      gives: listOf(named("Event")),
    },
    ...recordCalls(eventKind, {
      create: { notes: "It has `startAt` and `endAt`, or `allDay: true` and `date`." },
    }),
    ...listCall(taskKind),
    ...recordCalls(taskKind),
    "GET /processes": {
      summary: "List processes",
      notes: "The firm's own.",
      gives: listOf(named("Process")),
    },
    ...recordCalls(processKind),
    "POST /imports/processes": {
      summary: "Import a process",
      form: object({}, { name: noted(text, "By default, the file's.") }),
      gives: together(Process, object({ unusedColumns: arrayOf(text) })),
      problems: [
        csvProblems,
        {
          422: {
            no_titles: "No column holds titles.",
            bad_rows: "`detail` names the rows that are unclear.",
          },
        },
      ],
    },
  },
};
