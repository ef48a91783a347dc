import { eventPageRead, monthSpan } from "../../app/src/sync/reads/eventReads.js";
import { sectionId } from "../../rules/workflow/sectionKind.js";
import { aCase } from "../../server/test/testServer.js";

const jobPaths = ["first-job", "second-job"].flatMap((row) =>
  ["employer", "occupation"].map((field) => ["payload", "jobs", row, field]),
);

/**
 * What people edit in the simulation. A new kind of record needs only a row:
 * - `kind`: its name in rules/records/recordKinds.js.
 * - `paths`: text fields in it, nested if need be. Each edit writes a mark that is used nowhere else into one.
 * - `newValues(caseId)`: what else a new one needs. Left out for a kind that is never created.
 * - `idsIn(caseId)`: for a kind that is never created, the ids that a case has from the start.
 * - `canDelete`: whether a delete can be queued.
 */
export const editKinds = [
  { kind: "case", paths: [["debtorName"], ["trustee"], ["caseNumber"]], newValues: () => aCase() },
  {
    kind: "note",
    paths: [["text"]],
    newValues: (caseId) => ({ caseId, date: "2027-01-07" }),
    canDelete: true,
  },
  { kind: "section", paths: jobPaths, idsIn: (caseId) => [sectionId(caseId, "income")] },
  {
    kind: "debt",
    paths: [["creditorName"], ["address", "street"], ["address", "city"]],
    newValues: (caseId) => ({ caseId, creditorName: "Summit Card", amountCents: 931_800 }),
    canDelete: true,
  },
  {
    kind: "event",
    paths: [["title"], ["location"]],
    newValues: (caseId) => ({ caseId, title: "Signing", type: "meeting", allDay: true, date: "2027-01-08" }),
    canDelete: true,
  },
  { kind: "task", paths: [["title"]], newValues: (caseId) => ({ caseId, title: "Review" }), canDelete: true },
];

/** The month of the calendar that holds those events. */
export const calendarRead = eventPageRead(monthSpan("2027-01"));
