import { nameToSaveAs, PDF } from "../../rules/files/fileTypes.js";
import { limits } from "../../rules/limits.js";
import { checkFileUnused, checkFirmFile, nameOfNewFile } from "../../rules/packets/firmFiles.js";
import { signingAttorney } from "../../rules/packets/packetStanding.js";
import { invalid, Problem, tooLarge } from "../../rules/problems.js";
import { checkVersion } from "../../rules/records/versions.js";
import { requestedCase } from "../cases/requestedCase.js";
import { dropFile, keepFile, newStoragePath, placeOf } from "../files/fileStore.js";
import { inspectUpload } from "../files/inspectUpload.js";
import { takesFile } from "../files/multipartBody.js";
import { readFirmProfile } from "../forms/firmProfile.js";
import { sendMadeFile } from "../http/downloads.js";
import { foundById } from "../records/foundById.js";
import { versionIn } from "../records/recordRoutes.js";
import { readPacketFacts } from "./latestPacket.js";
import { printedFacts, runPdfJob } from "./pdfJobs.js";
import { firmFileRows, lockLibrary, templateRows } from "./templateSql.js";

const ALL = "/packet-files";
const ONE = `${ALL}/:id`;
const KIND = { noun: "PDF" };
const permission = "manageTemplates";

const requestedFile = ({ db, actor, params }) =>
  foundById(KIND.noun, params.id, (id) => firmFileRows.find(db, actor, id));

async function inspect(request) {
  const name = nameOfNewFile(request.body);
  const file = await inspectUpload(request);
  if (file.mediaType !== PDF)
    throw new Problem(415, "wrong_kind_of_file", "A firm's own form must be a PDF.");
  const { fields } = await runPdfJob("fields", { place: file.place, title: name });
  if (fields.length > limits.packet.fieldsInFile)
    throw tooLarge(`A form may have at most ${limits.packet.fieldsInFile} fields. Split this one.`);
  return { ...file, name, fields };
}

async function add(request) {
  const { db, actor, prepared: file } = request;
  await lockLibrary(db, actor);
  if ((await firmFileRows.list(db, actor, {})).length >= limits.packet.firmFiles)
    throw invalid({ file: `A firm can keep at most ${limits.packet.firmFiles} PDFs of its own.` });
  const storagePath = newStoragePath(request, "packet-files");
  await keepFile(request, file.place, storagePath);
  return firmFileRows.insert(db, actor, { ...file, storagePath });
}

async function save(request) {
  const { db, actor, body } = request;
  await lockLibrary(db, actor);
  const current = await requestedFile(request);
  checkVersion(KIND, current, body.version);
  return firmFileRows.update(db, actor, { ...checkFirmFile(current, body), id: current.id });
}

async function remove(request) {
  const { db, actor, req } = request;
  await lockLibrary(db, actor);
  const current = await requestedFile(request);
  checkVersion(KIND, current, versionIn(req.query) ?? current.version);
  checkFileUnused(current.id, await templateRows.list(db, actor, {}));
  await firmFileRows.remove(db, actor, current);
  dropFile(request, current.storagePath);
}

async function factsOfCase(request, caseId) {
  const { db, actor } = request;
  const caseRecord = await requestedCase({ ...request, params: { id: caseId } });
  const firm = await readFirmProfile(db, actor.firmId);
  const attorney = signingAttorney(firm.attorneys, { userId: actor.id });
  return printedFacts(await readPacketFacts(request, caseRecord), firm, attorney);
}

/** Filled from the case in `?caseId=` or, without one, with each field's number and match. */
async function preview(request) {
  const { name: title, storagePath, fields } = await requestedFile(request);
  const { caseId } = request.req.query;
  const { bytes } = await runPdfJob("part", {
    title,
    part: { source: "firm", title, fields, place: placeOf(request, storagePath) },
    facts: caseId ? await factsOfCase(request, caseId) : undefined,
  });
  return { name: nameToSaveAs(title, PDF), bytes };
}

export const firmFileRoutes = [
  { method: "post", path: ALL, permission, status: 201, ...takesFile(), prepare: inspect, handle: add },
  { method: "get", path: ONE, permission, handle: requestedFile },
  { method: "get", path: `${ONE}/preview`, permission, handle: preview, send: sendMadeFile },
  { method: "put", path: ONE, permission, handle: save },
  { method: "delete", path: ONE, permission, status: 204, handle: remove },
];
