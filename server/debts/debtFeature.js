import { wholeList } from "../http/paging.js";
import { listRoute, recordRoutes } from "../records/recordRoutes.js";
import { debtStore, listCreditors } from "./debtStore.js";

export const debtFeature = {
  routes: [
    listRoute(debtStore),
    ...recordRoutes(debtStore),
    {
      method: "get",
      path: "/creditors",
      handle: async ({ db, actor }) => wholeList(await listCreditors(db, actor)),
    },
  ],
  dashboard: async (db, actor, { id }) => ({ debts: await debtStore.list(db, actor, { caseId: id }) }),
};
