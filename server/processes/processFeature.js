import { processNameFrom } from "../../rules/tasks/processKind.js";
import { lockFirm } from "../firms/firmSql.js";
import { wholeList } from "../http/paging.js";
import { runCsvJob, takesCsv } from "../imports/uploadedCsv.js";
import { recordRoutes } from "../records/recordRoutes.js";
import { createRecord } from "../records/versionedWrite.js";
import { applyDefaultProcess } from "./applyDefaultProcess.js";
import { processStore } from "./processStore.js";

const uploadRoute = {
  method: "post",
  path: "/imports/processes",
  status: 201,
  ...takesCsv,
  prepare: ({ req }) => runCsvJob("process", { path: req.file.path }),
  async handle(request) {
    const { unusedColumns, ...lists } = request.prepared;
    const name = request.body.name || processNameFrom(request.body.file.name);
    return { ...(await createRecord(request, processStore, { ...lists, name })), unusedColumns };
  },
};

const forAdmins = (route) => ({
  ...route,
  permission: "manageTemplates",
  async handle(request) {
    // Making one process the default changes another.
    await lockFirm(request.db, request.actor.firmId);
    return route.handle(request);
  },
});

export const processFeature = {
  routes: [
    {
      method: "get",
      path: "/processes",
      handle: async ({ db, actor }) => wholeList(await processStore.list(db, actor, {})),
    },
    ...recordRoutes(processStore),
    uploadRoute,
  ].map((route) => (route.method === "get" ? route : forAdmins(route))),
  afterCaseSaved: applyDefaultProcess,
};
