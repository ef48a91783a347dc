import { byStart, isInRange, rangeOf } from "../../../../rules/calendar/eventListQuery.js";
import { addDays, calendarDateOf } from "../../../../rules/dates.js";
import { limits } from "../../../../rules/limits.js";

/** Events are cached apart from their cases, so the agenda outlives a case that is dropped to make room. */
export const AGENDA_GROUP = "agenda";

const asEvents = (records) => records.map((record) => ["event", record]);

export const eventRead = (id) => ({
  key: `event/${id}`,
  path: `/events/${encodeURIComponent(id)}`,
  recordsIn: (record) => asEvents([record]),
});

// A span is a run of events: `{ name, query }`. Each has a day to spare at its ends, for other zones.

export const agendaSpan = () => ({
  name: "agenda",
  group: AGENDA_GROUP,
  query: { from: addDays(calendarDateOf(), -1) },
});

export const caseAgendaSpan = (caseId) => ({
  name: `agenda/${caseId}`,
  query: { ...agendaSpan().query, caseId },
});

export const monthSpan = (month) => ({
  name: month,
  query: { from: addDays(`${month}-01`, -1), to: addDays(`${month}-01`, 31) },
});

/** One page of a span. `previous` is the summary of the page before it. */
export const eventPageRead = ({ name, group, query }, previous) => ({
  key: `events/${name}/${previous?.next ?? "first"}`,
  path: "/events",
  query: { ...query, limit: limits.largestPageSize, cursor: previous?.next },
  group: previous ? undefined : group,
  caseId: query.caseId,
  recordsIn: ({ items }) => asEvents(items),
  expected(cache, { items, next }) {
    const range = rangeOf(query);
    const isOnPage = (event) =>
      (!previous || byStart(event, previous.last) > 0) && (!next || byStart(event, items.at(-1)) <= 0);
    const fits = (event) => (!query.caseId || event.caseId === query.caseId) && isInRange(event, range);
    return asEvents(cache.all("event").filter((event) => fits(event) && isOnPage(event)));
  },
  summarise: ({ items, next }) => ({
    next,
    last: next && { id: items.at(-1).id, startAt: items.at(-1).startAt },
    count: (previous?.count ?? 0) + items.length,
  }),
});

/** The summary of the furthest page of a span that this device has. It has no `next` when that is all of it. */
export function reachOf(workspace, span, previous) {
  const page = workspace.summaryOf(eventPageRead(span, previous));
  return page?.next ? reachOf(workspace, span, page) : (page ?? previous);
}

/** Refreshes a span's pages for as long as `wantsMore(page)`. */
export async function refreshSpan(workspace, span, wantsMore = () => true) {
  let page;
  do {
    const read = eventPageRead(span, page);
    await workspace.refresh(read);
    page = workspace.summaryOf(read);
  } while (page?.next && wantsMore(page));
}
