import path from "node:path";
import { formatDate } from "../../rules/dates.js";
import { nameToSaveAs, PDF } from "../../rules/files/fileTypes.js";
import { planPacket } from "../../rules/packets/packetParts.js";
import { describePacket, signingAttorney } from "../../rules/packets/packetStanding.js";
import { chosenTemplate } from "../../rules/packets/packetTemplates.js";
import { todayAtCourt } from "../../rules/packets/requirements.js";
import { lockRequestedCase, requestedCase } from "../cases/requestedCase.js";
import { addDocumentFile } from "../documents/documentFiles.js";
import { documentStore } from "../documents/documentStore.js";
import { makeIncomingFolder, placeOf, removeFromDisk } from "../files/fileStore.js";
import { listFirmForms } from "../forms/firmForms.js";
import { readFirmProfile } from "../forms/firmProfile.js";
import { readPacketFacts } from "./latestPacket.js";
import { findPacket, savePacket } from "./packetSql.js";
import { checkRoomForFiles, printedFacts, runPdfJob, withUploadPlaces } from "./pdfJobs.js";
import { firmFileRows, listTemplates } from "./templateSql.js";

function partsForWorker(request, plan, files) {
  const fileOf = (part) => files.find(({ id }) => id === part.id);
  checkRoomForFiles(plan.filter(({ isApart }) => !isApart).flatMap((part) => fileOf(part) ?? part.uploads));
  return plan.map((part) => {
    const { storagePath, fields } = part.blank ?? fileOf(part) ?? {};
    return {
      ...withUploadPlaces(request, part),
      place: storagePath && placeOf(request, storagePath),
      fields,
    };
  });
}

async function prepare(request) {
  const { db, actor, body, req } = request;
  const caseRecord = await requestedCase(request);
  const template = chosenTemplate(await listTemplates(db, actor), caseRecord, body.templateId);
  const firm = await readFirmProfile(db, actor.firmId);
  const lastId = (await findPacket(db, actor, caseRecord.id))?.attorneyId;
  const attorney = signingAttorney(firm.attorneys, { attorneyId: body.attorneyId, lastId, userId: actor.id });
  const facts = await readPacketFacts(request, caseRecord);
  const files = await firmFileRows.list(db, actor, {});
  const plan = planPacket(template, facts, { blanks: await listFirmForms(db, actor.firmId), files });
  const packet = describePacket(template, facts, plan, attorney);

  req.incomingFolder = await makeIncomingFolder(request);
  const place = path.join(req.incomingFolder, "packet");
  const { toComplete, ...measures } = await runPdfJob("packet", {
    place,
    title: packet.name,
    isDraft: packet.isDraft,
    parts: partsForWorker(request, plan, files),
    facts: printedFacts(facts, firm, attorney),
  });
  const file = { ...measures, place, mediaType: PDF, fileName: nameToSaveAs(packet.name, PDF) };
  return { packet: { ...packet, toComplete }, file };
}

/** A packet that may have been signed or filed stays among the documents. Any other gives way to the new one. */
async function retireLastPacket(request, caseRecord) {
  const { db, actor } = request;
  const last = await findPacket(db, actor, caseRecord.id);
  if (!last) return;
  const before = await documentStore.find(db, actor, last.documentId);
  if (last.hasPetition && !last.isDraft) {
    const name = `Earlier packet of ${formatDate(todayAtCourt(caseRecord, before.uploadedAt))}`;
    await documentStore.update(db, actor, { ...before, name });
  } else {
    await documentStore.remove(db, actor, before);
    await documentStore.afterWrite(request, { before, after: null, caseRecord });
  }
}

async function store(request) {
  const { packet, file } = request.prepared;
  const caseRecord = await lockRequestedCase(request);
  await retireLastPacket(request, caseRecord);
  const document = await addDocumentFile(request, caseRecord, { name: packet.name, type: "packet" }, file);
  await savePacket(request.db, request.actor, document, packet);
  const { template, isDraft, hasPetition, toComplete } = packet;
  return { ...document, templateId: template.id, isDraft, hasPetition, toComplete };
}

export const makePacketRoute = {
  method: "post",
  path: "/cases/:id/packet",
  status: 201,
  prepare,
  handle: store,
  release: (req, services) => req.incomingFolder && removeFromDisk(services, req.incomingFolder),
};
