import { nameToSaveAs, PDF } from "../../rules/files/fileTypes.js";
import { formById } from "../../rules/forms/officialForms.js";
import { completedForm, publicForm } from "../../rules/packets/completedForms.js";
import { trusteeItems } from "../../rules/packets/packetDocuments.js";
import { planPacket } from "../../rules/packets/packetParts.js";
import {
  describePacket,
  packetFacts,
  packetStanding,
  signingAttorney,
} from "../../rules/packets/packetStanding.js";
import { chosenTemplate } from "../../rules/packets/packetTemplates.js";
import { listingPdf } from "./listingPdf.js";
import { addDocument } from "./memoryDocuments.js";
import { memoryLibrary, memoryTemplateRoutes } from "./memoryTemplates.js";

const PACKET = "/cases/:id/packet";

function factsOf({ records }, caseRecord) {
  const [sections, debts, documents] = ["section", "debt", "document"].map((kind) =>
    records.list(kind, caseRecord.id),
  );
  return packetFacts({ caseRecord, sections, debts, documents }, new Date().toISOString());
}

const packetOf = ({ records }, { id }) => records.table("packets").get(id) ?? null;

/** Like the server's latestPacket: `{ document, isCurrent, hasPetition, unmet }`. */
export const latestMemoryPacket = (request, caseRecord) =>
  packetStanding(packetOf(request, caseRecord), factsOf(request, caseRecord));

const casePdf = ({ debtorName }, title, lines) => listingPdf(title, [`In re ${debtorName}`, "", ...lines]);

function makePacket(request) {
  const { records, params, body, actor } = request;
  const caseRecord = records.find("case", params.id);
  const [library, facts, last] = [
    memoryLibrary(request),
    factsOf(request, caseRecord),
    packetOf(request, caseRecord),
  ];
  const template = chosenTemplate(library.items, caseRecord, body.templateId);
  const attorney = signingAttorney(library.attorneys, {
    ...body,
    lastId: last?.attorneyId,
    userId: actor.id,
  });
  const plan = planPacket(template, facts, library);
  const { name, ...packet } = describePacket(template, facts, plan, attorney);
  records.table("document").delete(last?.documentId);
  const contents = plan.map(({ title, source }) => `${title}: ${source}`);
  const file = { name: nameToSaveAs(name, PDF), bytes: casePdf(caseRecord, name, contents) };
  const document = addDocument({ ...request, body: { name, type: "packet", file } });
  records.table("packets").set(caseRecord.id, { ...packet, documentId: document.id, toComplete: [] });
  return { ...document, templateId: template.id, isDraft: packet.isDraft, hasPetition: packet.hasPetition };
}

function keepCompletedForm(request) {
  const { records, params, body } = request;
  const { checklistKey, ...fields } = completedForm(params.formId);
  const last = records.list("document", params.id).find((each) => each.checklistKey === checklistKey);
  const document = { ...addDocument({ ...request, body: { ...fields, file: body.file } }), checklistKey };
  if (last) records.remove("document", last.id);
  records.table("document").set(document.id, document);
  return document;
}

function trusteePacket(request, caseRecord) {
  const template = chosenTemplate(memoryLibrary(request).items, caseRecord, request.query.templateId);
  const names = trusteeItems(template, factsOf(request, caseRecord).items).map(({ row }) => row.name);
  return casePdf(caseRecord, "Trustee packet", names);
}

const formPdf = (caseRecord, { label, title }) => casePdf(caseRecord, label, [title]);

const madeOnRequest = (ending, make) => ({
  method: "get",
  path: `${PACKET}/${ending}`,
  handle: (request) => make(request, request.records.find("case", request.params.id)),
});

export const memoryPackets = {
  routes: [
    { method: "post", path: PACKET, status: 201, handle: makePacket },
    { method: "post", path: `${PACKET}/forms/:formId`, status: 201, handle: keepCompletedForm },
    madeOnRequest("trustee", trusteePacket),
    madeOnRequest("ssn-statement", (_request, caseRecord) => formPdf(caseRecord, formById("b121"))),
    madeOnRequest("forms/:formId", ({ params }, caseRecord) =>
      formPdf(caseRecord, publicForm(params.formId)),
    ),
    ...memoryTemplateRoutes,
  ],
  dashboard: (request, caseRecord) => ({ packet: packetOf(request, caseRecord) }),
};
