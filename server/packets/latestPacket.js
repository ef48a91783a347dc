import { packetFacts, packetStanding } from "../../rules/packets/packetStanding.js";
import { caseDataOf } from "../cases/caseWorkflow.js";
import { documentStore } from "../documents/documentStore.js";
import { findPacket } from "./packetSql.js";

export async function readPacketFacts(request, caseRecord) {
  const documents = await documentStore.list(request.db, request.actor, { caseId: caseRecord.id });
  return packetFacts({ ...(await caseDataOf(request, caseRecord)), documents }, new Date().toISOString());
}

/** `{ document, isCurrent, hasPetition, unmet }` (see packetStanding). With no packet, `document` is null. */
export async function latestPacket(request, caseRecord) {
  const packet = await findPacket(request.db, request.actor, caseRecord.id);
  return packetStanding(packet, packet && (await readPacketFacts(request, caseRecord)));
}
