import { affectsTasks, movedTasks } from "../../rules/tasks/dueDates.js";
import { listRoute, recordRoutes } from "../records/recordRoutes.js";
import { taskStore, updateDueDates } from "./taskStore.js";

export const taskFeature = {
  routes: [listRoute(taskStore), ...recordRoutes(taskStore)],
  dashboard: async (db, actor, { id }) => ({ tasks: await taskStore.list(db, actor, { caseId: id }) }),

  async afterCaseSaved({ db, actor }, { before, after }) {
    if (!before || !affectsTasks(before, after)) return;
    const moved = movedTasks(await taskStore.list(db, actor, { caseId: after.id }), before, after);
    if (moved.length) await updateDueDates(db, actor, after.id, moved);
  },
};
