import { NO_FILE } from "../../rules/documents/documentKind.js";
import { notFound } from "../../rules/problems.js";
import { checkVersion } from "../../rules/records/versions.js";
import { defaultWork } from "../../rules/tasks/defaultProcess.js";
import { processKind, processNameFrom } from "../../rules/tasks/processKind.js";
import { readProcessFile } from "../../rules/tasks/readProcessFile.js";
import { newId, nextInstant } from "./memoryRecords.js";

const ONE = "/processes/:id";

function store({ records, actor }, current, patch) {
  const process = {
    ...processKind.check(current, patch),
    id: current?.id ?? patch.id ?? newId(),
    version: (current?.version ?? 0) + 1,
    updatedAt: nextInstant(),
    updatedByName: actor.displayName,
  };
  for (const other of records.list("process"))
    if (process.isDefault && other.chapter === process.chapter) other.isDefault = false;
  records.table("process").set(process.id, process);
  return process;
}

function save(request) {
  const current = request.records.table("process").get(request.params.id);
  if (!current) throw notFound(processKind.noun);
  checkVersion(processKind, current, request.body.version);
  return store(request, current, request.body);
}

function upload(request) {
  const { name, bytes } = request.body.file;
  const { unusedColumns, ...lists } = readProcessFile(Uint8Array.from(bytes));
  return { ...store(request, null, { ...lists, name: processNameFrom(name) }), unusedColumns };
}

const writes = [
  {
    method: "post",
    path: "/processes",
    status: 201,
    handle: (request) => store(request, null, request.body),
  },
  { method: "post", path: "/imports/processes", status: 201, handle: upload },
  { method: "put", path: ONE, handle: save },
  {
    method: "delete",
    path: ONE,
    status: 204,
    handle: ({ records, params }) => records.table("process").delete(params.id),
  },
];

export const memoryProcesses = {
  routes: [
    {
      method: "get",
      path: "/processes",
      handle: ({ records }) => ({ items: records.list("process"), next: null }),
    },
    ...writes.map((route) => ({ ...route, permission: "manageTemplates" })),
  ],
  afterWrite({ records }, { kind, before, after }) {
    if (kind.name !== "case" || before) return;
    const { tasks, documents } = defaultWork(records.list("process"), after, Date.now());
    for (const task of tasks) records.create("task", task);
    for (const document of documents) records.create("document", document, NO_FILE);
  },
};
