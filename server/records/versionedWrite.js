import { randomUUID } from "node:crypto";
import { keptChanges } from "../../rules/history/keptChanges.js";
import { statusMoveBetween } from "../../rules/history/statusMoves.js";
import { invalid, notFound } from "../../rules/problems.js";
import { answerRepeat, checkNewId, checkVersion, idTaken } from "../../rules/records/versions.js";
import { lockCase } from "../cases/caseSql.js";
import { recordHistories, recordHistory } from "../history/historySql.js";

/*
 * The one routine for every write of a versioned record. It runs inside an idempotentWrite's transaction: lock,
 * compare the version, validate the merged record, write it, record the history.
 *
 * A store is the SQL of one kind of record: `{ kind, find, lock, insert, update, remove }`, each called with
 * `(db, actor, …, request)`. `insert` returns nothing when the id is taken. An optional
 * `afterWrite(request, { before, after, caseRecord })` does what follows from a write, and returns the case if it may
 * have changed that.
 */

async function lockLinkedCase({ db, actor }, caseId) {
  const caseRecord = await lockCase(db, actor, caseId);
  if (!caseRecord) throw invalid({ caseId: notFound("case").detail }, "case_gone");
  return caseRecord;
}

/** Writes within a case take the case's lock first. They then cannot deadlock, and each sees the last one's effects. */
async function lockRecord({ db, actor }, { kind, find, lock }, id) {
  const caseId = kind.fields.caseId && (await find(db, actor, id))?.caseId;
  const caseRecord = caseId ? await lockCase(db, actor, caseId) : undefined;
  const before = await lock(db, actor, id);
  if (!before) throw notFound(kind.noun);
  return { before, caseRecord };
}

function historyEntry(kind, action, { before, after }, statusMove) {
  const record = after ?? before;
  const changes = keptChanges(kind, before, after);
  const subject = { kind: kind.name, recordId: record.id, caseId: kind.caseIdOf(record) };
  return { ...subject, action, title: kind.titleOf(record, changes), changes, statusMove };
}

async function finishWrite(request, store, action, write) {
  const { db, actor } = request;
  const { kind } = store;
  const { before, after, caseRecord } = write;
  const caseNow = await store.afterWrite?.(request, write);
  const isWithinCase = Boolean(kind.fields.caseId);
  // A deleted case takes its history with it.
  if (!after && !isWithinCase) return before;

  const entry = historyEntry(kind, action, write, statusMoveBetween(caseRecord ?? after, caseNow));
  if (entry.changes.length || entry.statusMove) {
    // A record that leaves a case is in that case's history too.
    const formerCaseId = before?.caseId ?? entry.caseId;
    for (const caseId of new Set([formerCaseId, entry.caseId ?? formerCaseId]))
      await recordHistory(db, actor, { ...entry, caseId });
  }
  return isWithinCase ? (after ?? before) : (caseNow ?? after);
}

function newRecord(kind, id, input, context) {
  const values = kind.check(null, input, context);
  return { id, ...values, ...kind.derive(null, values) };
}

export async function createRecord(request, store, input) {
  const { db, actor } = request;
  const { kind } = store;
  kind.authorise?.(null, input, { actor });
  const id = checkNewId(input.id ?? randomUUID());
  const caseRecord =
    kind.fields.caseId && input.caseId ? await lockLinkedCase(request, input.caseId) : undefined;
  const added = newRecord(kind, id, input, { actor, caseRecord });
  const after = await store.insert(db, actor, added, request);
  if (!after) return answerRepeat(kind, await store.find(db, actor, id), added);
  return finishWrite(request, store, "create", { before: null, after, caseRecord });
}

/** Adds any number of records to a locked case in a few statements, through the store's `insertAll`. */
export async function createRecords(request, store, caseRecord, inputs) {
  if (!inputs.length) return;
  const { db, actor } = request;
  const { kind } = store;
  const records = inputs.map((input) => newRecord(kind, input.id, input, { actor, caseRecord }));
  if ((await store.insertAll(db, actor, records)).length < records.length) throw idTaken(kind);

  const writes = records.map((after) => ({ before: null, after, caseRecord }));
  const statusMove = statusMoveBetween(caseRecord, await store.afterWrite?.(request, writes.at(-1)));
  const entries = writes.map((write) =>
    historyEntry(kind, "create", write, write === writes.at(-1) ? statusMove : null),
  );
  await recordHistories(db, actor, entries);
}

/** Saves what `revise(current, caseRecord)` changes, as an action with a name of its own in the history. */
export async function reviseRecord(request, store, id, action, revise) {
  const { before, caseRecord: formerCase } = await lockRecord(request, store, id);
  const revised = { ...before, ...revise(before, formerCase) };
  const isMoved = revised.caseId && revised.caseId !== before.caseId;
  const caseRecord = isMoved ? await lockLinkedCase(request, revised.caseId) : formerCase;
  const after = await store.update(request.db, request.actor, revised, request);
  return finishWrite(request, store, action, { before, after, caseRecord });
}

export function updateRecord(request, store, id, { version, ...patch }) {
  const { kind } = store;
  return reviseRecord(request, store, id, "update", (current, caseRecord) => {
    const context = { actor: request.actor, caseRecord };
    kind.authorise?.(current, patch, context);
    checkVersion(kind, current, version);
    const values = kind.check(current, patch, context);
    return { ...values, ...kind.derive(current, values) };
  });
}

export async function deleteRecord(request, store, id, version) {
  const { kind } = store;
  const { before, caseRecord } = await lockRecord(request, store, id);
  if (version !== undefined) checkVersion(kind, before, version);
  kind.checkDelete?.(before);
  await store.remove(request.db, request.actor, before, request);
  return finishWrite(request, store, "delete", { before, after: null, caseRecord });
}
