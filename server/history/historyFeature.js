import { z } from "zod/v3";
import { pagingQuery } from "../../rules/records/listQuery.js";
import { requestedCase } from "../cases/requestedCase.js";
import { pageOf, readCursor } from "../http/paging.js";
import { listHistory } from "./historySql.js";

const LATEST_CHANGES = 8;
const entryId = z.number().int().safe();

async function historyPage(request) {
  const { id } = await requestedCase(request);
  const { cursor, limit } = pagingQuery(request.req.query);
  const entries = await listHistory(request.db, request.actor, id, {
    beforeId: readCursor(cursor, entryId),
    count: limit + 1,
  });
  return pageOf(entries, limit, (entry) => entry.id);
}

export const historyFeature = {
  routes: [{ method: "get", path: "/cases/:id/history", handle: historyPage }],
  dashboard: async (db, actor, { id }) => ({
    history: await listHistory(db, actor, id, { count: LATEST_CHANGES }),
  }),
};
