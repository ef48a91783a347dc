import { caseKind, undoFiledChanges } from "../../rules/cases/caseKind.js";
import { caseListQuery } from "../../rules/cases/caseListQuery.js";
import { findCases } from "../../rules/cases/caseSearch.js";
import { noteKind } from "../../rules/notes/noteKind.js";
import { listQuery } from "../../rules/records/listQuery.js";
import { recordKinds } from "../../rules/records/recordKinds.js";
import { checkVersion } from "../../rules/records/versions.js";
import { compareText } from "../../rules/text.js";
import { memoryRecordRoutes, nextInstant, pageOf } from "./memoryRecords.js";

const opensOf = ({ records, actor }) => records.table(`opens by ${actor.id}`);
const historyOf = ({ state, records, params }) =>
  state.history.filter(({ caseId }) => caseId === records.find("case", params.id).id);

function listCases(request) {
  const query = caseListQuery(request.query);
  const found = findCases(request.records.list("case"), query);
  const openedAt = ({ id }) => opensOf(request).get(id);
  return pageOf(
    query.sort ? found.filter(openedAt).sort((a, b) => compareText(openedAt(b), openedAt(a))) : found,
    query,
  );
}

function dashboard(request) {
  const caseRecord = request.records.find("case", request.params.id);
  return Object.assign(
    { case: caseRecord },
    ...request.features.map((feature) => feature.dashboard?.(request, caseRecord)),
  );
}

function undoFiled({ records, params, body }) {
  const current = records.find("case", params.id);
  checkVersion(caseKind, current, body.version);
  return records.write("case", "undoFiled", current, undoFiledChanges(current));
}

function listTrustees({ records }) {
  const used = records
    .list("case")
    .filter(({ trustee }) => trustee)
    .map(({ district, trustee }) => [district + trustee, { district, name: trustee }]);
  return { items: [...new Map(used).values()], next: null };
}

export const memoryCases = {
  routes: [
    ...memoryRecordRoutes(caseKind, ({ firmId }) => ({ firmId, workflowStep: 0, missingDocuments: 0 })),
    ...memoryRecordRoutes(noteKind, ({ id, displayName }) => ({ authorId: id, authorName: displayName })),
    { method: "get", path: "/cases", handle: listCases },
    { method: "get", path: "/cases/:id/dashboard", handle: dashboard },
    {
      method: "get",
      path: "/cases/:id/history",
      handle: (request) => pageOf(historyOf(request), listQuery({})(request.query)),
    },
    {
      method: "post",
      path: "/cases/:id/open",
      status: 204,
      handle: (request) => opensOf(request).set(request.params.id, nextInstant()),
    },
    { method: "post", path: "/cases/:id/undo-filed", permission: "undoFiled", handle: undoFiled },
    { method: "get", path: "/trustees", handle: listTrustees },
  ],

  dashboard: (request, { id }) => ({
    notes: request.records.list("note", id),
    history: historyOf(request).slice(0, 8),
  }),

  afterWrite(request, { kind, before, after }) {
    if (kind !== caseKind) return;
    const { records } = request;
    if (!before) opensOf(request).set(after.id, nextInstant());
    if (after) records.advanceCase(after.id, {});
    else
      for (const name of Object.keys(recordKinds))
        for (const { id } of records.list(name, before.id)) records.table(name).delete(id);
  },
};
