import { nameToSaveAs, PDF } from "../../rules/files/fileTypes.js";
import { formById } from "../../rules/forms/officialForms.js";
import { trusteeItems } from "../../rules/packets/packetDocuments.js";
import { partsInCase, partWords } from "../../rules/packets/packetParts.js";
import { chosenTemplate } from "../../rules/packets/packetTemplates.js";
import { invalid } from "../../rules/problems.js";
import { recordSsnUse, withCaseLocked } from "../cases/recordDeed.js";
import { placeOf } from "../files/fileStore.js";
import { listFirmForms } from "../forms/firmForms.js";
import { readFirmProfile } from "../forms/firmProfile.js";
import { unsealSsns } from "../workflow/sectionStore.js";
import { readPacketFacts } from "./latestPacket.js";
import { findPacket } from "./packetSql.js";
import { checkRoomForFiles, printedFacts, runPdfJob, withUploadPlaces } from "./pdfJobs.js";
import { listTemplates } from "./templateSql.js";

// PDFs that are made on request and never stored, each as `{ name, bytes }`. Call these outside any transaction.

const SSN_FORM = formById("b121");

async function madePdf(job, title, input) {
  const { bytes } = await runPdfJob(job, { title, ...input });
  return { name: nameToSaveAs(title, PDF), bytes: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length) };
}

async function placeOfBlank(request, form) {
  const blanks = await listFirmForms(request.db, request.actor.firmId);
  const blank = blanks.find(({ formId }) => formId === form.id);
  return blank && placeOf(request, blank.storagePath);
}

/** An official form with only its caption filled in, or undefined while the firm lacks its blank. */
export async function captionedForm(request, caseRecord, form) {
  const place = await placeOfBlank(request, form);
  if (!place) return undefined;
  const facts = printedFacts(await readPacketFacts(request, caseRecord));
  return madePdf("captioned", `${form.label}, ${caseRecord.debtorName}`, { formId: form.id, place, facts });
}

/** Form 121 with the full numbers, which it writes to the history. Undefined for a company, or without the blank. */
export async function ssnStatement(request, caseRecord) {
  const { db, actor } = request;
  const { id: caseId } = caseRecord;
  const place = SSN_FORM.neededFor({ caseRecord }) && (await placeOfBlank(request, SSN_FORM));
  if (!place) return undefined;
  const facts = printedFacts(
    await readPacketFacts(request, caseRecord),
    await readFirmProfile(db, actor.firmId),
  );
  const file = await madePdf("part", SSN_FORM.label, {
    part: { source: "filled", id: SSN_FORM.id, title: SSN_FORM.title, place },
    facts: { ...facts, ssns: await unsealSsns(request, caseId) },
  });
  await withCaseLocked(request, caseId, (locked) => recordSsnUse(locked, caseRecord, "makeSsnStatement"));
  return { ...file, formId: SSN_FORM.id };
}

/** All that goes to the court beside the latest packet: Form 121, then such parts as a plan. A form has its `formId`. */
export async function separateFiles(request, caseRecord) {
  const packet = await findPacket(request.db, request.actor, caseRecord.id);
  const parts = packet ? partsInCase(packet.template, await readPacketFacts(request, caseRecord)) : [];
  const files = [await ssnStatement(request, caseRecord)];
  for (const part of parts.filter(({ isApart, uploads }) => isApart && uploads.length)) {
    checkRoomForFiles(part.uploads);
    const { title } = partWords(part);
    const input = { part: { ...withUploadPlaces(request, part), title, source: "uploaded" } };
    files.push({ ...(await madePdf("part", title, input)), formId: part.id });
  }
  return files.filter(Boolean);
}

export async function trusteePacket(request, caseRecord, templateId) {
  const { db, actor } = request;
  const template = chosenTemplate(await listTemplates(db, actor), caseRecord, templateId);
  const facts = await readPacketFacts(request, caseRecord);
  const items = trusteeItems(template, facts.items);
  if (!items.length)
    throw invalid(
      { documents: "No tax return, ID, pay stub or bank statement is on file yet." },
      "no_papers",
    );
  checkRoomForFiles(items.flatMap(({ files }) => files));
  return madePdf("trustee", `Trustee packet, ${caseRecord.debtorName}`, {
    parts: items.map(({ row, files }) =>
      withUploadPlaces(request, { title: row.name, source: "uploaded", uploads: files }),
    ),
    facts: printedFacts(facts, await readFirmProfile(db, actor.firmId)),
  });
}
