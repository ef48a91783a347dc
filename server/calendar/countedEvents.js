import { v7 as orderedId } from "uuid";
import {
  affectsCountedEvents,
  countedEventsOf,
  reviseCountedEvents,
} from "../../rules/calendar/caseEvents.js";
import { quietStamp } from "../records/stampSql.js";
import { insertOf, listCountedEvents, removeEvents, touchCaseEvents, updateOf } from "./eventSql.js";

// Few, so that the database stores one lot while the next is counted.
const CASES_AT_ONCE = 10;

async function addEvents({ db, actor }, events) {
  // Ids that rise keep a large import at one end of the index.
  if (events.length)
    await db.run(
      insertOf(
        actor,
        events.map((event) => ({ ...event, id: orderedId() })),
      ),
    );
}

/** Puts the 341 meetings and deadlines of any number of newly inserted cases on the calendar. */
export async function addCountedEvents(request, newCases) {
  for (let first = 0; first < newCases.length; first += CASES_AT_ONCE)
    await addEvents(request, newCases.slice(first, first + CASES_AT_ONCE).flatMap(countedEventsOf));
}

export async function keepEventsInStep(request, { before, after }) {
  const { db, actor } = request;
  if (!before) return addCountedEvents(request, [after]);
  // Events carry the debtor's name, and a device takes only a copy that is newer than its own.
  if (before.debtorName !== after.debtorName) await touchCaseEvents(db, actor, after.id);
  if (!affectsCountedEvents(before, after)) return;

  const counted = await listCountedEvents(db, actor, after.id);
  const { added, changed, removed } = reviseCountedEvents(counted, before, after);
  if (removed.length) await removeEvents(db, actor, removed);
  if (changed.length) await db.rows(updateOf(actor, changed, quietStamp));
  await addEvents(request, added);
}
