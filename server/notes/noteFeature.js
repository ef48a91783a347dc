import { listRoute, recordRoutes } from "../records/recordRoutes.js";
import { noteStore } from "./noteStore.js";

export const noteFeature = {
  routes: [listRoute(noteStore), ...recordRoutes(noteStore)],
  dashboard: async (db, actor, { id }) => ({ notes: await noteStore.list(db, actor, { caseId: id }) }),
};
