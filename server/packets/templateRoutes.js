import { randomUUID } from "node:crypto";
import { limits } from "../../rules/limits.js";
import { fileSummary } from "../../rules/packets/firmFiles.js";
import { checkTemplate } from "../../rules/packets/packetTemplates.js";
import { invalid, notFound } from "../../rules/problems.js";
import { checkNewId, checkVersion, idTaken } from "../../rules/records/versions.js";
import { listFirmForms } from "../forms/firmForms.js";
import { readFirmProfile } from "../forms/firmProfile.js";
import { wholeList } from "../http/paging.js";
import { foundById } from "../records/foundById.js";
import { versionIn } from "../records/recordRoutes.js";
import { firmFileRows, listTemplates, lockLibrary, templateRows } from "./templateSql.js";

const ALL = "/packet-templates";
const KIND = { noun: "template" };
const permission = "manageTemplates";

/** With the templates comes all else that the firm brings to a packet, so that a device has it in one piece. */
async function list({ db, actor }) {
  const { attorneys } = await readFirmProfile(db, actor.firmId);
  return {
    ...wholeList(await listTemplates(db, actor)),
    files: (await firmFileRows.list(db, actor, {})).map(fileSummary),
    blanks: (await listFirmForms(db, actor.firmId)).map(({ formId, edition }) => ({ formId, edition })),
    attorneys: attorneys.map(({ id, name }) => ({ id, name })),
  };
}

async function read({ db, actor, params }) {
  const template = (await listTemplates(db, actor)).find(({ id }) => id === params.id);
  if (!template) throw notFound(KIND.noun);
  return template;
}

async function create({ db, actor, body }) {
  await lockLibrary(db, actor);
  const values = checkTemplate(body, await firmFileRows.list(db, actor, {}));
  if ((await templateRows.list(db, actor, {})).length >= limits.packet.templates)
    throw invalid({ name: `A firm can keep at most ${limits.packet.templates} packet templates.` });
  const template = await templateRows.insert(db, actor, {
    ...values,
    id: checkNewId(body.id ?? randomUUID()),
  });
  if (!template) throw idTaken(KIND);
  return template;
}

async function lockTemplate({ db, actor, params }) {
  await lockLibrary(db, actor);
  return foundById(KIND.noun, params.id, (id) => templateRows.find(db, actor, id));
}

async function save(request) {
  const { db, actor, body } = request;
  const current = await lockTemplate(request);
  checkVersion(KIND, current, body.version);
  const values = checkTemplate({ ...current, ...body }, await firmFileRows.list(db, actor, {}));
  return templateRows.update(db, actor, { ...values, id: current.id });
}

async function remove(request) {
  const current = await lockTemplate(request);
  checkVersion(KIND, current, versionIn(request.req.query) ?? current.version);
  await templateRows.remove(request.db, request.actor, current);
}

export const templateRoutes = [
  { method: "get", path: ALL, handle: list },
  { method: "get", path: `${ALL}/:id`, handle: read },
  { method: "post", path: ALL, permission, status: 201, handle: create },
  { method: "put", path: `${ALL}/:id`, permission, handle: save },
  { method: "delete", path: `${ALL}/:id`, permission, status: 204, handle: remove },
];
