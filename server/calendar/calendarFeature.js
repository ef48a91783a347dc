import { eventListQuery } from "../../rules/calendar/eventListQuery.js";
import { isId } from "../../rules/records/versions.js";
import { instantAndId, pageOf, readCursor } from "../http/paging.js";
import { recordRoutes } from "../records/recordRoutes.js";
import { keepEventsInStep } from "./countedEvents.js";
import { listCaseEvents, lockCasesOfMove } from "./eventSql.js";
import { eventStore } from "./eventStore.js";

async function eventPage({ db, actor, req }) {
  const { cursor, limit, ...filters } = eventListQuery(req.query);
  const after = readCursor(cursor, instantAndId);
  const events = await eventStore.list(db, actor, { ...filters, after, count: limit + 1 });
  return pageOf(events, limit, ({ startAt, id }) => [startAt, id]);
}

const mindingMoves = (route) => ({
  ...route,
  async handle(request) {
    const { db, actor, params, body } = request;
    if (isId(params.id) && isId(body.caseId)) await lockCasesOfMove(db, actor, params.id, body.caseId);
    return route.handle(request);
  },
});

export const calendarFeature = {
  routes: [
    { method: "get", path: "/events", handle: eventPage },
    ...recordRoutes(eventStore).map((route) => (route.method === "put" ? mindingMoves(route) : route)),
  ],
  dashboard: async (db, actor, { id }) => ({ events: await listCaseEvents(db, actor, id) }),
  afterCaseSaved: keepEventsInStep,
};
