import { defaultWork } from "../../rules/tasks/defaultProcess.js";
import { advanceCase } from "../cases/caseProgress.js";
import { insertDefaultRows } from "../documents/documentSql.js";
import { insertTasks } from "../tasks/taskStore.js";
import { listDefaultProcesses } from "./processStore.js";

/** Stores the defaultWork of any number of cases. It follows from their creation, so the history leaves it out. */
export async function insertWork({ db, actor }, work) {
  const tasks = work.flatMap((each) => each.tasks);
  // An age below zero lists them after the chapter's own documents.
  const rows = work.flatMap(({ documents }) => documents.map((row, place) => ({ ...row, age: -1 - place })));
  if (tasks.length) await insertTasks(db, actor, tasks);
  if (rows.length) await insertDefaultRows(db, actor, rows);
}

export async function applyDefaultProcess(request, { before, after }) {
  if (before) return undefined;
  const work = defaultWork(await listDefaultProcesses(request.db, request.actor), after, Date.now());
  await insertWork(request, [work]);
  return advanceCase(request, after, { missingDocuments: after.missingDocuments + work.documents.length });
}
