import { nameToSaveAs, PDF } from "../../rules/files/fileTypes.js";
import { completedForm } from "../../rules/packets/completedForms.js";
import { planPacket } from "../../rules/packets/packetParts.js";
import {
  describePacket,
  packetFacts,
  packetStanding,
  signingAttorney,
} from "../../rules/packets/packetStanding.js";
import { chosenTemplate } from "../../rules/packets/packetTemplates.js";
import { addDocument } from "./memoryDocuments.js";
import { memoryLibrary, memoryTemplateRoutes } from "./memoryTemplates.js";

const PACKET = "/cases/:id/packet";

/** Only the real server draws pages. Here every PDF that it would make is this one empty page. */
const EMPTY_PAGE = [
  ..."%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n",
  ..."3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n",
].map((letter) => letter.charCodeAt(0));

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
  const { name, ...packet } = describePacket(template, facts, planPacket(template, facts, library), attorney);
  records.table("document").delete(last?.documentId);
  const file = { name: nameToSaveAs(name, PDF), bytes: EMPTY_PAGE };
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

const madeOnRequest = [
  `${PACKET}/ssn-statement`,
  `${PACKET}/trustee`,
  `${PACKET}/forms/:formId`,
  "/packet-files/:id/preview",
];

export const memoryPackets = {
  routes: [
    { method: "post", path: PACKET, status: 201, handle: makePacket },
    { method: "post", path: `${PACKET}/forms/:formId`, status: 201, handle: keepCompletedForm },
    ...madeOnRequest.map((path) => ({ method: "get", path, handle: () => EMPTY_PAGE })),
    ...memoryTemplateRoutes,
  ],
  dashboard: (request, caseRecord) => ({ packet: packetOf(request, caseRecord) }),
};
