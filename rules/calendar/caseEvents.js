import { wasFiled } from "../cases/caseStatus.js";
import { sameValue } from "../patches.js";
import { countDeadline } from "./countDeadline.js";
import { appliesTo, deadlineRules } from "./deadlineRules.js";
import { courtZoneOf, eventKind } from "./eventKind.js";

const COUNTED_FROM = ["petitionDate", "first341Date", "chapter", "chapter11Kind", "debtorKind", "district"];
const A_DAY_BEFORE = 1440;
const MEETING_BASIS =
  "Add the time and place from the court's notice. If the meeting is postponed, change it here: no deadline moves.";

// The 341 meeting is the one counted event with no rule.
const MEETING = null;

function count(rule, caseRecord) {
  if (rule !== MEETING) return countDeadline(rule, caseRecord);
  return caseRecord.first341Date ? { date: caseRecord.first341Date, basis: MEETING_BASIS } : null;
}

function titleOf(rule, chapter) {
  if (rule === MEETING) return "341 meeting of creditors";
  const { title, marks } = deadlineRules[rule];
  return marks?.[chapter] ? `${title}, ${marks[chapter]}` : title;
}

const rulesOf = (caseRecord) => [
  MEETING,
  ...Object.keys(deadlineRules).filter((rule) => appliesTo(deadlineRules[rule], caseRecord)),
];

const withInstants = (event) => Object.assign(event, eventKind.derive(null, event));

/** The 341 meeting and the deadlines that follow from a case's dates, as new events without ids. */
export const countedEventsOf = (caseRecord) =>
  rulesOf(caseRecord).flatMap((rule) => {
    const counted = count(rule, caseRecord);
    if (!counted) return [];
    return withInstants({
      caseId: caseRecord.id,
      title: titleOf(rule, caseRecord.chapter),
      type: rule === MEETING ? "court" : "deadline",
      allDay: true,
      date: counted.date,
      timeZone: courtZoneOf(caseRecord),
      location: null,
      reminderMin: A_DAY_BEFORE,
      outcome: "open",
      fromNotice: false,
      needsReview: false,
      rule,
      basis: counted.basis,
      countedDate: counted.date,
      countedChapter: caseRecord.chapter,
    });
  });

const hasCourtDates = ({ petitionDate, first341Date }) => Boolean(petitionDate || first341Date);

export const affectsCountedEvents = (before, after) =>
  [before, after].some(hasCourtDates) && COUNTED_FROM.some((name) => before[name] !== after[name]);

/** The event on a newly counted date. With none it goes, unless someone has dated it or settled it. */
function recounted(event, counted, caseRecord) {
  if (!counted) return event.fromNotice || event.outcome !== "open" ? event : null;
  const moved = !event.fromNotice && { date: counted.date, timeZone: courtZoneOf(caseRecord) };
  return withInstants({ ...event, ...moved, basis: counted.basis, countedDate: counted.date });
}

function inSameCase(event, after) {
  const { rule, title, countedChapter } = event;
  const isRenamed = title !== titleOf(rule, countedChapter);
  const current = {
    ...event,
    title: isRenamed ? title : titleOf(rule, after.chapter),
    countedChapter: after.chapter,
  };
  return recounted(current, rulesOf(after).includes(rule) && count(rule, after), after);
}

/** The rules do not cover a converted case. It keeps the deadlines that it had, for a person to review. */
function inConvertedCase(event, before, after) {
  const marked = { ...event, needsReview: event.rule !== MEETING };
  if (before.chapter !== after.chapter) return marked;
  const counted = count(event.rule, after);
  return sameValue(counted, count(event.rule, before)) ? event : recounted(marked, counted, after);
}

/** What saving a case does to the events that were counted for it: `{ added, changed, removed }`. */
export function reviseCountedEvents(events, before, after) {
  const isConverted =
    wasFiled(before) &&
    (before.chapter !== after.chapter || events.some((event) => event.countedChapter !== after.chapter));
  const revised = events.map((event) =>
    isConverted ? inConvertedCase(event, before, after) : inSameCase(event, after),
  );
  const missing = countedEventsOf(after).filter(({ rule }) => !events.some((event) => event.rule === rule));
  const newlyDated = missing.filter(({ rule }) => !count(rule, before));
  return {
    added: isConverted
      ? newlyDated.map((event) => ({ ...event, needsReview: event.rule !== MEETING }))
      : missing,
    changed: revised.filter((event, place) => event && !sameValue(event, events[place])),
    removed: events.filter((_event, place) => !revised[place]),
  };
}
