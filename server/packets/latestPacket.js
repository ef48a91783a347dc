import { packetFacts, packetStanding } from "../../rules/packets/packetStanding.js";
import { debtStore } from "../debts/debtStore.js";
import { documentStore } from "../documents/documentStore.js";
import { sectionStore } from "../workflow/sectionStore.js";
import { findPacket } from "./packetSql.js";

export async function readPacketFacts({ db, actor }, caseRecord) {
  const listed = (store) => store.list(db, actor, { caseId: caseRecord.id });
  const records = {
    caseRecord,
    sections: await listed(sectionStore),
    debts: await listed(debtStore),
    documents: await listed(documentStore),
  };
  return packetFacts(records, new Date().toISOString());
}

/** `{ document, isCurrent, hasPetition, unmet }` (see packetStanding). With no packet, `document` is null. */
export async function latestPacket(request, caseRecord) {
  const packet = await findPacket(request.db, request.actor, caseRecord.id);
  return packetStanding(packet, packet && (await readPacketFacts(request, caseRecord)));
}
