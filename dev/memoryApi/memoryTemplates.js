import { builtInTemplates } from "../../rules/packets/builtInTemplates.js";
import { checkFileUnused, checkFirmFile, fileSummary, nameOfNewFile } from "../../rules/packets/firmFiles.js";
import { checkTemplate } from "../../rules/packets/packetTemplates.js";
import { notFound } from "../../rules/problems.js";
import { checkVersion } from "../../rules/records/versions.js";
import { memoryOfficialForms } from "./memoryOfficialForms.js";
import { newId, nextInstant } from "./memoryRecords.js";

const [TEMPLATES, FILES] = ["template", "PDF"];

export function memoryLibrary(request) {
  const { records } = request;
  const read = (wanted) =>
    memoryOfficialForms.routes
      .find(({ method, path }) => method === "get" && path === wanted)
      .handle(request);
  return {
    items: [...records.list(TEMPLATES), ...builtInTemplates],
    next: null,
    files: records.list(FILES).map(fileSummary),
    blanks: read("/firm/forms").items,
    attorneys: read("/firm/profile").attorneys,
  };
}

function keep({ records, actor }, noun, { id = newId(), version = 0, ...values }) {
  const record = {
    ...values,
    id,
    version: version + 1,
    updatedAt: nextInstant(),
    updatedByName: actor.displayName,
  };
  records.table(noun).set(id, record);
  return record;
}

function requested({ records, params }, noun, version) {
  const current = records.table(noun).get(params.id);
  if (!current) throw notFound(noun);
  checkVersion({ noun }, current, Number(version ?? current.version));
  return current;
}

function saveTemplate(request, current) {
  const values = checkTemplate({ ...current, ...request.body }, request.records.list(FILES));
  return keep(request, TEMPLATES, {
    ...current,
    ...values,
    kind: "packet",
    builtIn: false,
    firmId: request.actor.firmId,
  });
}

function saveFile(request) {
  const current = requested(request, FILES, request.body.version);
  return keep(request, FILES, { ...current, ...checkFirmFile(current, request.body) });
}

const removing = (noun) => (request) => {
  const { id } = requested(request, noun, request.query.version);
  checkFileUnused(id, request.records.list(TEMPLATES));
  request.records.table(noun).delete(id);
};

/** A firm's PDF is not opened here, so it counts as flat. */
function addFile(request) {
  const file = keep(request, FILES, { name: nameOfNewFile(request.body), pageCount: 1, fields: [] });
  request.records.table("files").set(file.id, request.body.file.bytes);
  return file;
}

const preview = (request) => request.records.table("files").get(requested(request, FILES).id);

export const memoryTemplateRoutes = [
  { method: "get", path: "/packet-templates", handle: memoryLibrary },
  { method: "post", path: "/packet-templates", status: 201, handle: saveTemplate },
  {
    method: "put",
    path: "/packet-templates/:id",
    handle: (request) => saveTemplate(request, requested(request, TEMPLATES, request.body.version)),
  },
  { method: "delete", path: "/packet-templates/:id", status: 204, handle: removing(TEMPLATES) },
  { method: "post", path: "/packet-files", status: 201, handle: addFile },
  { method: "get", path: "/packet-files/:id", handle: (request) => requested(request, FILES) },
  { method: "get", path: "/packet-files/:id/preview", handle: preview },
  { method: "put", path: "/packet-files/:id", handle: saveFile },
  { method: "delete", path: "/packet-files/:id", status: 204, handle: removing(FILES) },
].map((route) => (route.handle === memoryLibrary ? route : { ...route, permission: "manageTemplates" }));
