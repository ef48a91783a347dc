import { caseRecordsQuery } from "../../rules/records/listQuery.js";
import { oldestFirstPage } from "../http/paging.js";
import { foundById } from "./foundById.js";
import { createRecord, deleteRecord, updateRecord } from "./versionedWrite.js";

export const versionIn = ({ version }) =>
  version === undefined ? undefined : Number(String(version) || NaN);

/** Read one, create, save and delete, for a store's kind of record. */
export function recordRoutes(store) {
  const { noun, collection, caseIdOf } = store.kind;
  const path = `/${collection}/:id`;
  const withId = (work) => (request) => foundById(noun, request.params.id, (id) => work(request, id));
  return [
    { method: "get", path, handle: withId(({ db, actor }, id) => store.find(db, actor, id)) },
    {
      method: "put",
      path,
      caseIdOf,
      handle: withId((request, id) => updateRecord(request, store, id, request.body)),
    },
    {
      method: "post",
      path: `/${collection}`,
      status: 201,
      caseIdOf,
      handle: (request) => createRecord(request, store, request.body),
    },
    {
      method: "delete",
      path,
      status: 204,
      handle: withId((request, id) => deleteRecord(request, store, id, versionIn(request.req.query))),
    },
  ];
}

/** The list of a store's records, oldest first: one case's, or the whole firm's. */
export const listRoute = (store) => ({
  method: "get",
  path: `/${store.kind.collection}`,
  handle({ db, actor, req }) {
    const { caseId, ...paging } = caseRecordsQuery(req.query);
    return oldestFirstPage(paging, (after, count) => store.list(db, actor, { caseId, after, count }));
  },
});
