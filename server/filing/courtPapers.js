import fs from "node:fs/promises";
import { PDF } from "../../rules/files/fileTypes.js";
import { creditorMatrix } from "../../rules/packets/creditorMatrix.js";
import { invalid } from "../../rules/problems.js";
import { findCase } from "../cases/caseSql.js";
import { identifiedDebtors, workflowOf } from "../cases/caseWorkflow.js";
import { placeOf } from "../files/fileStore.js";
import { readFirmProfile } from "../forms/firmProfile.js";
import { latestPacket } from "../packets/latestPacket.js";
import { separateFiles } from "../packets/separateFiles.js";

const KINDS_BY_FORM = { b121: "ssnStatement", b113: "plan" };

/** Each file that goes to the court with a packet, as `{ kind, name, mediaType, bytes }`. */
export async function courtFiles(request, workflow, packetDocument) {
  const packet = await fs.readFile(placeOf(request, packetDocument.storagePath));
  const apart = await separateFiles(request, workflow.caseRecord);
  return [
    { kind: "petition", name: "Petition.pdf", mediaType: PDF, bytes: packet },
    ...apart.map(({ formId, name, bytes }) => ({
      kind: KINDS_BY_FORM[formId] ?? "other",
      name,
      mediaType: PDF,
      bytes,
    })),
    {
      kind: "creditors",
      name: "Creditor.txt",
      mediaType: "text/plain",
      bytes: Buffer.from(creditorMatrix(workflow)),
    },
  ];
}

/** What the gateway is sent. It is made at the moment of sending, since it holds full SSNs and is never stored. */
export async function gatewayPapers(request, filing) {
  const { db, actor } = request;
  const caseRecord = await findCase(db, actor, filing.caseId);
  const workflow = await workflowOf(request, caseRecord);
  const { document, isCurrent } = await latestPacket(request, caseRecord);
  if (document?.id !== filing.packetDocId || !isCurrent)
    throw invalid({ packetDocId: "The case or its packet changed before it could be sent." });

  const { district, chapter, chapter11Kind, debtorKind } = caseRecord;
  const { feePayment, debtNature } = workflow.debtor;
  const { attorneys } = await readFirmProfile(db, actor.firmId);
  const files = await courtFiles(request, workflow, document);
  return {
    case: { district, chapter, chapter11Kind, debtorKind, feePayment, debtNature },
    debtors: await identifiedDebtors(request, workflow),
    attorney: {
      name: actor.displayName,
      barNumber: attorneys.find(({ id }) => id === actor.id)?.barNumber ?? null,
    },
    documents: files.map(({ bytes, ...file }) => ({ ...file, content: bytes.toString("base64") })),
  };
}
