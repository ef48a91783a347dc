import { automaticStatus } from "../../rules/cases/caseStatus.js";
import { keptChanges } from "../../rules/history/keptChanges.js";
import { statusMoveBetween } from "../../rules/history/statusMoves.js";
import { sameValue } from "../../rules/patches.js";
import { invalid, notFound } from "../../rules/problems.js";
import { recordKinds } from "../../rules/records/recordKinds.js";
import { answerRepeat, checkNewId, checkVersion } from "../../rules/records/versions.js";

let lastInstant = 0;

export const nextInstant = () =>
  new Date((lastInstant = Math.max(lastInstant + 1, Date.now()))).toISOString();

export const newId = () =>
  "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));

export function pageOf(items, { cursor = "0", limit }) {
  const end = Number(cursor) + limit;
  return { items: items.slice(Number(cursor), end), next: end < items.length ? String(end) : null };
}

/** The caller's firm's versioned records. After each write, every feature's `afterWrite` hears of it. */
export function createMemoryRecords(request) {
  const { state, actor, features } = request;

  function table(kindName) {
    const name = `${actor.firmId} ${kindName}`;
    if (!state.records.has(name)) state.records.set(name, new Map());
    return state.records.get(name);
  }

  function find(kindName, id) {
    if (!table(kindName).has(id)) throw notFound(recordKinds[kindName].noun);
    return table(kindName).get(id);
  }

  function contextFor({ caseId }) {
    if (caseId && !table("case").has(caseId)) throw invalid({ caseId: notFound("case").detail }, "case_gone");
    return { actor, caseRecord: table("case").get(caseId) };
  }

  const addToHistory = (deed) =>
    state.history.unshift({
      id: state.history.length + 1,
      changes: [],
      authorName: actor.displayName,
      createdAt: nextInstant(),
      ...deed,
    });

  /** Stores `changes` as a record's next version, or removes the record when there are none. */
  function write(kindName, action, before, changes) {
    const kind = recordKinds[kindName];
    const stamp = {
      version: (before?.version ?? 0) + 1,
      updatedAt: nextInstant(),
      updatedByName: actor.displayName,
    };
    const after = changes && { createdAt: stamp.updatedAt, ...before, ...changes, ...stamp };
    const record = after ?? before;
    if (after) table(kindName).set(record.id, after);
    else table(kindName).delete(record.id);
    addToHistory({
      caseId: kind.caseIdOf(record),
      kind: kindName,
      recordId: record.id,
      action,
      title: kind.titleOf(record),
      changes: keptChanges(kind, before, after),
      createdAt: stamp.updatedAt,
    });
    for (const feature of features) feature.afterWrite?.(request, { kind, before, after });
    return table(kindName).get(record.id);
  }

  return {
    table,
    find,
    write,
    addToHistory,
    list: (kindName, caseId) =>
      [...table(kindName).values()].filter((record) => !caseId || record.caseId === caseId),

    create(kindName, input, serverFields) {
      const kind = recordKinds[kindName];
      const id = checkNewId(input.id ?? newId());
      const values = kind.check(null, input, contextFor(input));
      if (table(kindName).has(id)) return answerRepeat(kind, find(kindName, id), { id, ...values });
      return write(kindName, "create", null, {
        id,
        ...serverFields,
        ...values,
        ...kind.derive(null, values),
      });
    },

    update(kindName, id, { version, ...patch }) {
      const kind = recordKinds[kindName];
      const current = find(kindName, id);
      kind.authorise?.(current, patch, { actor });
      checkVersion(kind, current, version);
      const values = kind.check(current, patch, contextFor({ ...current, ...patch }));
      return write(kindName, "update", current, { ...values, ...kind.derive(current, values) });
    },

    remove(kindName, id, version) {
      const current = find(kindName, id);
      if (version !== undefined) checkVersion(recordKinds[kindName], current, Number(version));
      recordKinds[kindName].checkDelete?.(current);
      write(kindName, "delete", current, null);
    },

    /** Call it after the save that it follows from is in the history. */
    advanceCase(caseId, { happening, ...progress }) {
      const advanced = { ...find("case", caseId), ...progress };
      advanced.status = automaticStatus(advanced, happening);
      const statusMove = statusMoveBetween(find("case", caseId), advanced);
      if (statusMove) state.history.find((entry) => entry.caseId === caseId).statusMove = statusMove;
      if (!sameValue(find("case", caseId), advanced))
        table("case").set(caseId, { ...advanced, updatedAt: nextInstant() });
    },
  };
}

/** Read one, create, save and delete. `serverFields(actor)` is what the server adds to a new record. */
export function memoryRecordRoutes({ name, collection }, serverFields) {
  const path = `/${collection}/:id`;
  return [
    { method: "get", path, handle: ({ records, params }) => records.find(name, params.id) },
    {
      method: "post",
      path: `/${collection}`,
      status: 201,
      handle: ({ records, body, actor }) => records.create(name, body, serverFields?.(actor)),
    },
    { method: "put", path, handle: ({ records, params, body }) => records.update(name, params.id, body) },
    {
      method: "delete",
      path,
      status: 204,
      handle: ({ records, params, query }) => records.remove(name, params.id, query.version),
    },
  ];
}
