import { v5 as namedId } from "uuid";
import { spellingKey } from "../csv/cells.js";
import { processDocumentId } from "../documents/documentKind.js";
import { anchoredDueAt } from "./dueDates.js";

/*
 * A process is data: `{ id, name, chapters, tasks }`; without `chapters` it suits any. Each task is
 * `{ title, anchor, offsetDays, debtorKind }`, and only its title is needed. `anchor` is "start" (the day that the
 * process is added), "petitionDate" or "first341Date". `debtorKind` keeps it to individuals or to companies.
 * A firm's process (processKind.js) also has the `documents` that it requires, each `{ name, type }`.
 */

export const processesFor = (processes, { chapter }) =>
  processes.filter(({ chapters }) => !chapters?.length || chapters.includes(chapter));

/**
 * The new tasks that a process adds to a case. A task's id follows from the case and from what the task is, so
 * two devices, or two processes that share a task, arrive at one record.
 */
export function tasksToAdd(process, caseRecord, existingTasks, today) {
  const tasks = new Map();
  for (const { title, anchor = null, offsetDays = null, debtorKind } of process.tasks) {
    if (debtorKind && debtorKind !== caseRecord.debtorKind) continue;
    const id = namedId(`quittance:task/${caseRecord.id}/${anchor}/${offsetDays}/${title}`, namedId.URL);
    const dueAt = anchoredDueAt({ anchor, offsetDays }, { ...caseRecord, start: today });
    tasks.set(id, { id, caseId: caseRecord.id, templateId: process.id, title, anchor, offsetDays, dueAt });
  }
  for (const { id } of existingTasks) tasks.delete(id);
  return [...tasks.values()];
}

/** The required documents that a process adds to a case: those that its checklist lacks, under this or a later name. */
export function documentsToAdd({ documents = [] }, { id: caseId }, existingDocuments) {
  const wanted = new Map(documents.map((document) => [spellingKey(document.name), document]));
  for (const { name } of existingDocuments) wanted.delete(spellingKey(name));
  const taken = new Set(existingDocuments.map(({ id }) => id));
  return [...wanted.values()]
    .map(({ name, type }) => ({ id: processDocumentId(caseId, name), caseId, name, type, required: true }))
    .filter(({ id }) => !taken.has(id));
}
