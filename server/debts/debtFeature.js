import { listRoute, recordRoutes } from "../records/recordRoutes.js";
import { debtStore, listCreditors } from "./debtStore.js";

export const debtFeature = {
  routes: [
    listRoute(debtStore),
    ...recordRoutes(debtStore),
    {
      method: "get",
      path: "/creditors",
      handle: async ({ db, actor }) => ({ items: await listCreditors(db, actor), next: null }),
    },
  ],
  dashboard: async (db, actor, { id }) => ({ debts: await debtStore.list(db, actor, { caseId: id }) }),
};
