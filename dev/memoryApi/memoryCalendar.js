import {
  affectsCountedEvents,
  countedEventsOf,
  reviseCountedEvents,
} from "../../rules/calendar/caseEvents.js";
import { eventKind } from "../../rules/calendar/eventKind.js";
import { byStart, eventListQuery, isInRange, rangeOf } from "../../rules/calendar/eventListQuery.js";
import { idFilter, listQuery } from "../../rules/records/listQuery.js";
import { movedTasks } from "../../rules/tasks/dueDates.js";
import { taskKind } from "../../rules/tasks/taskKind.js";
import { memoryRecordRoutes, newId, nextInstant, pageOf } from "./memoryRecords.js";

const storeQuietly = (records, kindName, record) =>
  records.table(kindName).set(record.id, { ...record, updatedAt: nextInstant() });

const storeEvent = (records, event) =>
  storeQuietly(records, "event", {
    ...event,
    debtorName: records.table("case").get(event.caseId)?.debtorName ?? null,
  });

function eventChanges(events, before, after) {
  if (!before) return { added: countedEventsOf(after) };
  const counted = events.filter(({ countedDate }) => countedDate);
  return affectsCountedEvents(before, after) ? reviseCountedEvents(counted, before, after) : {};
}

function followCase({ records, actor }, before, after) {
  const events = records.list("event", after.id);
  const { added = [], changed = [], removed = [] } = eventChanges(events, before, after);
  const stamp = { version: 1, createdAt: after.updatedAt, updatedByName: actor.displayName };
  for (const event of [...events, ...changed, ...added])
    storeEvent(records, { id: newId(), ...stamp, ...event });
  for (const { id } of removed) records.table("event").delete(id);
  for (const task of movedTasks(records.list("task", after.id), before, after))
    storeQuietly(records, "task", task);
}

function listEvents({ records, query }) {
  const asked = eventListQuery(query);
  const range = rangeOf(asked);
  return pageOf(
    records
      .list("event", asked.caseId)
      .filter((event) => isInRange(event, range))
      .sort(byStart),
    asked,
  );
}

function listTasks({ records, query }) {
  const asked = listQuery({ caseId: idFilter })(query);
  return pageOf(records.list("task", asked.caseId), asked);
}

export const memoryCalendar = {
  routes: [
    { method: "get", path: "/events", handle: listEvents },
    { method: "get", path: "/tasks", handle: listTasks },
    ...memoryRecordRoutes(eventKind, ({ firmId }) => ({ firmId })),
    ...memoryRecordRoutes(taskKind),
  ],
  dashboard: ({ records }, { id }) => ({
    events: records.list("event", id),
    tasks: records.list("task", id),
  }),
  afterWrite(request, { kind, before, after }) {
    if (after && kind === eventKind) storeEvent(request.records, after);
    if (after && kind.name === "case") followCase(request, before, after);
  },
};
