import { inAgendaOrder, isAhead, placeOf, presentAt } from "../../../rules/calendar/agenda.js";
import { addDays, calendarDateOf } from "../../../rules/dates.js";
import { dashboardRead } from "./reads/caseReads.js";
import { agendaSpan, monthSpan, reachOf, refreshSpan } from "./reads/eventReads.js";

const READY_DAYS = 14;
const PAST_DAYS = 35;
// What the cache has room for.
const EVENTS = { atLeast: 600, atMost: 1400 };
const MOST_READY_CASES = 100;

const daysFromNow = (days) => addDays(calendarDateOf(), days);

export const refreshAgenda = (workspace) =>
  refreshSpan(
    workspace,
    agendaSpan(),
    ({ count, last }) =>
      count < (last.startAt < daysFromNow(READY_DAYS + 2) ? EVENTS.atMost : EVENTS.atLeast),
  );

/** The cases with an event in the next two weeks, soonest first. */
export function casesDueSoon(workspace) {
  const [now, lastDay] = [presentAt(Date.now()), daysFromNow(READY_DAYS)];
  const soon = workspace
    .list("event")
    .filter((event) => event.caseId && isAhead(event, now) && placeOf(event).firstDay <= lastDay);
  return [...new Set(inAgendaOrder(soon).map(({ caseId }) => caseId))].slice(0, MOST_READY_CASES);
}

/** Drops old events that no kept case, viewed month or waiting edit needs, so the past cannot fill the cache. */
export function forgetOldEvents(workspace) {
  const longAgo = daysFromNow(-PAST_DAYS);
  const wasViewed = (instant) => reachOf(workspace, monthSpan(instant.slice(0, 7)));
  for (const event of workspace.list("event").filter(({ endAt }) => endAt < longAgo)) {
    const { firstDay, lastDay } = placeOf(event);
    const isNeeded =
      workspace.outbox.entriesFor("event", event.id).length > 0 ||
      (event.caseId && workspace.summaryOf(dashboardRead(event.caseId))) ||
      [firstDay, lastDay].some(wasViewed);
    if (!isNeeded) workspace.forget("event", event.id);
  }
}
