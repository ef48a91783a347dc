import { caseKind, undoFiledChanges } from "../../rules/cases/caseKind.js";
import { checkVersion } from "../../rules/records/versions.js";
import { wholeList } from "../http/paging.js";
import { foundById } from "../records/foundById.js";
import { recordRoutes } from "../records/recordRoutes.js";
import { reviseRecord } from "../records/versionedWrite.js";
import { listCases } from "./caseList.js";
import { listTrustees, markCaseOpened } from "./caseSql.js";
import { caseStore } from "./caseStore.js";
import { requestedCase } from "./requestedCase.js";

async function dashboard(request) {
  const { db, actor, features } = request;
  const caseRecord = await requestedCase(request);
  const parts = await Promise.all(features.map((feature) => feature.dashboard?.(db, actor, caseRecord)));
  return Object.assign({ case: caseRecord }, ...parts);
}

const undoFiled = (request) =>
  reviseRecord(request, caseStore, request.params.id, "undoFiled", (current) => {
    checkVersion(caseKind, current, request.body.version);
    return undoFiledChanges(current);
  });

export const caseRoutes = [
  ...recordRoutes(caseStore),
  { method: "get", path: "/cases", handle: listCases },
  { method: "get", path: "/cases/:id/dashboard", handle: dashboard },
  {
    method: "post",
    path: "/cases/:id/open",
    status: 204,
    handle: ({ db, actor, params }) => foundById("case", params.id, (id) => markCaseOpened(db, actor, id)),
  },
  {
    method: "post",
    path: "/cases/:id/undo-filed",
    permission: "undoFiled",
    caseIdOf: caseKind.caseIdOf,
    handle: undoFiled,
  },
  {
    method: "get",
    path: "/trustees",
    handle: async ({ db, actor }) => wholeList(await listTrustees(db, actor)),
  },
];
