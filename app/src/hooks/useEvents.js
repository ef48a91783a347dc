import { useMemo } from "react";
import useLatestCallback from "use-latest-callback";
import { eventsByDay, inAgendaOrder, isAhead } from "../../../rules/calendar/agenda";
import { remembered } from "../../../rules/calendar/remembered";
import { sharedWork } from "../../../rules/sharedWork";
import { agendaSpan, eventPageRead, reachOf, refreshSpan } from "../sync/reads/eventReads";
import { useNow } from "./useNow";
import { useReadState, useWhileVisible } from "./useRead";
import { useWorkspace } from "./useSession";
import { useRecords, useSynced } from "./useSynced";

const ordered = sharedWork(inAgendaOrder);

/** The events on this device, or one case's, in the agenda's order. */
export const useEvents = (caseId) => ordered(useRecords("event", caseId));

const monthsOf = sharedWork((events) => remembered((month) => eventsByDay(events, month)));

export const useEventsByDay = (month) => monthsOf(useEvents())(month);

export function useEventsAhead(caseId) {
  const events = useEvents(caseId);
  const now = useNow();
  return useMemo(() => events.filter((event) => isAhead(event, now)), [events, now]);
}

/** Keeps a span (sync/reads/eventReads.js) fresh while its screen is visible, page by page while it `wantsMore`. */
export function useEventSpan(span, wantsMore = () => true) {
  const workspace = useWorkspace();
  const isWanted = useLatestCallback((name, page) => name === span.name && wantsMore(page));
  useWhileVisible(() => refreshSpan(workspace, span, (page) => isWanted(span.name, page)), span.name);
  const reach = useSynced(() => reachOf(workspace, span));
  const nextPage = eventPageRead(span, reach?.next ? reach : undefined);
  return {
    ...useReadState(nextPage),
    summary: reach,
    isWhole: Boolean(reach && !reach.next),
    fetchMore: () => reach?.next && wantsMore(reach) && workspace.refresh(nextPage),
  };
}

/** Keeps the agenda fresh as far as its first `rowsWanted()` events that are still ahead. */
export function useAgendaSpan(rowsWanted) {
  const workspace = useWorkspace();
  const now = useNow();
  const countUpTo = ({ startAt }) =>
    workspace.list("event").filter((event) => event.startAt <= startAt && isAhead(event, now)).length;
  return useEventSpan(agendaSpan(), ({ last }) => countUpTo(last) < rowsWanted());
}

/** The name of an event's debtor, even when the case is not on this device. */
export const useDebtorName = ({ caseId, debtorName }) =>
  useSynced((workspace) => caseId && (workspace.get("case", caseId)?.debtorName ?? debtorName));
