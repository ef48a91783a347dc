import { caseKind } from "../../../rules/cases/caseKind.js";
import { caseListQuery } from "../../../rules/cases/caseListQuery.js";
import { LAST_WORKFLOW_STEP, statusLabels } from "../../../rules/cases/caseStatus.js";
import { noteKind } from "../../../rules/notes/noteKind.js";
import { pagingQuery } from "../../../rules/records/listQuery.js";
import { recordKinds } from "../../../rules/records/recordKinds.js";
import { districtIds, fromZod, stored, withVersion } from "../fieldSchemas.js";
import { usualProblems } from "../problems.js";
import { listCall, recordCalls, versioned } from "../recordCalls.js";
import {
  among,
  anything,
  arrayOf,
  count,
  eachOrNull,
  flag,
  id,
  instant,
  listOf,
  named,
  noted,
  object,
  orNull,
  text,
  together,
} from "../shapes.js";

const status = among(Object.keys(statusLabels));

/** What a case has before it is stored. */
export const caseValues = together(
  stored(caseKind.fields),
  object({ statusBeforeClose: orNull(status), filedByHand: flag }),
);

const Case = together(
  versioned,
  caseValues,
  object({
    firmId: id,
    workflowStep: noted({ ...count, maximum: LAST_WORKFLOW_STEP }, "The first step that is not `reviewed`."),
    missingDocuments: count,
    filingPending: flag,
    lastOpenedAt: noted(orNull(instant), "By the caller."),
  }),
);

const HistoryEntry = object({
  id: count,
  kind: among(Object.keys(recordKinds)),
  recordId: text,
  action: among([
    "create",
    "update",
    "delete",
    "upload",
    ...Object.values(recordKinds).flatMap(({ deeds = {} }) => Object.keys(deeds)),
  ]),
  title: orNull(text),
  changes: arrayOf(object({ path: arrayOf(text), from: anything, to: anything })),
  statusMove: noted(
    orNull(object({ from: status, to: status })),
    "Set when the save made the case's status move by itself.",
  ),
  authorName: text,
  createdAt: instant,
});

const Dashboard = object({
  case: named("Case"),
  notes: arrayOf(named("Note")),
  sections: noted(arrayOf(named("Section")), "Those that have been saved."),
  debts: arrayOf(named("Debt")),
  documents: arrayOf(named("Document")),
  events: arrayOf(named("Event")),
  tasks: arrayOf(named("Task")),
  history: noted(arrayOf(named("HistoryEntry")), "The latest few."),
  credit: object({
    report: noted(orNull(named("CreditReport")), "The latest that is ready."),
    attempt: noted(orNull(named("CreditReport")), "A later one that is under way, or failed."),
  }),
  ...eachOrNull({ intake: named("Intake"), packet: named("Packet"), filing: named("Filing") }),
});

const byAttorneys = {
  notes: "Only an attorney can set `filed` or `closed`, or reopen a case.",
  problems: [usualProblems.NoRole],
};
const undeletable = {
  422: {
    case_filed: "The case is filed, or was when it was closed.",
    filing_pending: "Its filing is pending.",
  },
};

export const cases = {
  tag: "Cases",
  schemas: {
    District: noted(
      among(districtIds),
      "A bankruptcy court's id, such as `ilnb` for the Northern District of Illinois.",
    ),
    Case,
    Dashboard,
    HistoryEntry,
    Note: together(versioned, stored(noteKind.fields), object({ authorId: id, authorName: text })),
  },
  calls: {
    "GET /cases": {
      summary: "List cases",
      notes:
        "Newest first, by matching word with `q`, or with `sort=recent` as the caller last opened them. `q` matches the start of any word of either debtor's name, ignoring case, accents and order, and any part or spelling of a case number.",
      query: fromZod(caseListQuery.schema),
      gives: listOf(named("Case")),
    },
    ...recordCalls(caseKind, {
      create: byAttorneys,
      save: byAttorneys,
      remove: { notes: "Its records and files go with it.", problems: [undeletable] },
    }),
    "GET /cases/:id/dashboard": { summary: "Read a whole case", gives: named("Dashboard") },
    "POST /cases/:id/open": { summary: "Mark a case as opened", notes: "Sets the caller's `lastOpenedAt`." },
    "POST /cases/:id/undo-filed": {
      summary: "Mark a case as not filed",
      notes: "Only where `filed` was set by hand.",
      body: withVersion(),
      gives: named("Case"),
    },
    "GET /cases/:id/history": {
      summary: "List the history",
      notes: "One entry for each save of the case or its records, newest first.",
      query: fromZod(pagingQuery.schema),
      gives: listOf(named("HistoryEntry")),
    },
    "GET /trustees": {
      summary: "List trustees",
      notes: "Those that the firm's cases have.",
      gives: listOf(object({ district: named("District"), name: text })),
    },
    ...listCall(noteKind),
    ...recordCalls(noteKind),
  },
};
