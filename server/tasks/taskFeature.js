import { affectsTasks, movedTasks } from "../../rules/tasks/dueDates.js";
import { repeatedProcessTask } from "../../rules/tasks/taskKind.js";
import { listRoute, recordRoutes } from "../records/recordRoutes.js";
import { createRecord } from "../records/versionedWrite.js";
import { taskStore, updateDueDates } from "./taskStore.js";

async function createTask(request) {
  const { db, actor, body } = request;
  try {
    return await createRecord(request, taskStore, body);
  } catch (error) {
    const repeat =
      error.code === "id_taken" && repeatedProcessTask(await taskStore.find(db, actor, body.id), body);
    if (!repeat) throw error;
    return repeat;
  }
}

export const taskFeature = {
  routes: [
    listRoute(taskStore),
    ...recordRoutes(taskStore).map((route) =>
      route.method === "post" ? { ...route, handle: createTask } : route,
    ),
  ],
  dashboard: async (db, actor, { id }) => ({ tasks: await taskStore.list(db, actor, { caseId: id }) }),

  async afterCaseSaved({ db, actor }, { before, after }) {
    if (!before || !affectsTasks(before, after)) return;
    const moved = movedTasks(await taskStore.list(db, actor, { caseId: after.id }), before, after);
    if (moved.length) await updateDueDates(db, actor, after.id, moved);
  },
};
