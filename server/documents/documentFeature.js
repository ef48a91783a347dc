import { percentReceived } from "../../rules/documents/checklist.js";
import { documentKind, outlivesItsFile } from "../../rules/documents/documentKind.js";
import { pagingQuery } from "../../rules/records/listQuery.js";
import { lockRequestedCase, requestedCase } from "../cases/requestedCase.js";
import { dropFile, sweepIncomingJob } from "../files/fileStore.js";
import { inspectUpload } from "../files/inspectUpload.js";
import { takesFile } from "../files/multipartBody.js";
import { sendStoredFile } from "../files/sendStoredFile.js";
import { oldestFirstPage } from "../http/paging.js";
import { foundById } from "../records/foundById.js";
import { versionIn } from "../records/recordRoutes.js";
import { createRecord, deleteRecord, updateRecord } from "../records/versionedWrite.js";
import { addDocumentFile, originalOf, previewOf } from "./documentFiles.js";
import { countRequired } from "./documentSql.js";
import { documentStore } from "./documentStore.js";
import { seedChecklist } from "./seedChecklist.js";

const ALL = "/cases/:id/documents";
const ONE = `${ALL}/:documentId`;

const requestedDocument = ({ db, actor, params }) =>
  foundById(documentKind.noun, params.documentId, async (id) => {
    const document = await documentStore.find(db, actor, id);
    return document?.caseId === params.id.toLowerCase() && document;
  });

async function list(request) {
  const { db, actor, req } = request;
  const { id: caseId } = await requestedCase(request);
  const page = await oldestFirstPage(pagingQuery(req.query), (after, count) =>
    documentStore.list(db, actor, { caseId, after, count }),
  );
  return { ...page, progress: percentReceived(await countRequired(db, actor, caseId)) };
}

async function inspectIfUpload(request) {
  if (!request.req.file) return undefined;
  await requestedCase(request);
  return inspectUpload(request);
}

async function add(request) {
  const { body, prepared: file } = request;
  const caseRecord = await lockRequestedCase(request);
  return file
    ? addDocumentFile(request, caseRecord, body, file)
    : createRecord(request, documentStore, { ...body, caseId: caseRecord.id });
}

const save = async (request) =>
  updateRecord(request, documentStore, (await requestedDocument(request)).id, request.body);

async function remove(request) {
  await lockRequestedCase(request);
  const document = await requestedDocument(request);
  const version = versionIn(request.req.query);
  return outlivesItsFile(document)
    ? updateRecord(request, documentStore, document.id, {
        version: version ?? document.version,
        fileName: null,
      })
    : deleteRecord(request, documentStore, document.id, version);
}

const fileRoute = (ending, fileOf) => ({
  method: "get",
  path: `${ONE}/${ending}`,
  handle: async (request) => fileOf(request, await requestedDocument(request)),
  send: sendStoredFile,
});

export const documentFeature = {
  routes: [
    { method: "get", path: ALL, handle: list },
    {
      method: "post",
      path: ALL,
      status: 201,
      ...takesFile({ orJson: true }),
      prepare: inspectIfUpload,
      handle: add,
    },
    { method: "get", path: ONE, handle: requestedDocument },
    { method: "put", path: ONE, handle: save },
    { method: "delete", path: ONE, status: 204, handle: remove },
    fileRoute("file", originalOf),
    fileRoute("preview", previewOf),
  ],
  jobs: [sweepIncomingJob],
  dashboard: async (db, actor, { id }) => ({
    documents: await documentStore.list(db, actor, { caseId: id }),
  }),
  afterCaseSaved: seedChecklist,
  beforeCaseDeleted: (request, { id }) => dropFile(request, `${request.actor.firmId}/${id}`),
};
