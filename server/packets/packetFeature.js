import { formById } from "../../rules/forms/officialForms.js";
import { completedForm, noBlank, publicForm } from "../../rules/packets/completedForms.js";
import { invalid, Problem } from "../../rules/problems.js";
import { lockRequestedCase, requestedCase } from "../cases/requestedCase.js";
import { addDocumentFile } from "../documents/documentFiles.js";
import { documentStore } from "../documents/documentStore.js";
import { inspectUpload } from "../files/inspectUpload.js";
import { takesFile } from "../files/multipartBody.js";
import { sendMadeFile } from "../http/downloads.js";
import { deleteRecord } from "../records/versionedWrite.js";
import { firmFileRoutes } from "./firmFileRoutes.js";
import { latestPacket } from "./latestPacket.js";
import { makePacketRoute } from "./makePacket.js";
import { findPacket, setChecklistKey } from "./packetSql.js";
import { captionedForm, ssnStatement, trusteePacket } from "./separateFiles.js";
import { templateRoutes } from "./templateRoutes.js";

const PACKET = "/cases/:id/packet";

async function readLatest(request) {
  const latest = await latestPacket(request, await requestedCase(request));
  if (!latest.document) throw new Problem(404, "no_packet", "No packet has been made for this case.");
  return latest;
}

async function inspectCompletedForm(request) {
  await requestedCase(request);
  publicForm(request.params.formId);
  return inspectUpload(request);
}

async function keepCompletedForm(request) {
  const { db, actor, params, prepared: file } = request;
  const caseRecord = await lockRequestedCase(request);
  const { checklistKey, ...fields } = completedForm(params.formId);
  const documents = await documentStore.list(db, actor, { caseId: caseRecord.id });
  const last = documents.find((document) => document.checklistKey === checklistKey);
  const replaced = last ? [...documents.filter(({ parentId }) => parentId === last.id), last] : [];
  for (const { id } of replaced) await deleteRecord(request, documentStore, id);
  const document = await addDocumentFile(request, caseRecord, fields, file);
  await setChecklistKey(db, actor, document.id, checklistKey);
  return { ...document, checklistKey };
}

const madePdfRoute = (ending, make) => ({
  method: "get",
  path: `${PACKET}/${ending}`,
  handle: async (request) => make(request, await requestedCase(request)),
  send: sendMadeFile,
});

async function fromBlank(form, making) {
  const file = await making;
  if (!file) throw noBlank(form);
  return file;
}

export const packetFeature = {
  routes: [
    makePacketRoute,
    { method: "get", path: PACKET, handle: readLatest },
    madePdfRoute("ssn-statement", (request, caseRecord) => {
      const form = formById("b121");
      if (!form.neededFor({ caseRecord })) throw invalid({ debtorKind: `A company files no ${form.label}.` });
      return fromBlank(form, ssnStatement(request, caseRecord));
    }),
    madePdfRoute("trustee", (request, caseRecord) =>
      trusteePacket(request, caseRecord, request.req.query.templateId || null),
    ),
    madePdfRoute("forms/:formId", (request, caseRecord) => {
      const form = publicForm(request.params.formId);
      return fromBlank(form, captionedForm(request, caseRecord, form));
    }),
    {
      method: "post",
      path: `${PACKET}/forms/:formId`,
      status: 201,
      ...takesFile(),
      prepare: inspectCompletedForm,
      handle: keepCompletedForm,
    },
    ...templateRoutes,
    ...firmFileRoutes,
  ],
  dashboard: async (db, actor, { id }) => ({ packet: await findPacket(db, actor, id) }),
};
