import { fileRefusal, PDF } from "../../rules/files/fileTypes.js";
import { notAPdf } from "../../rules/forms/identifyForm.js";
import { limits } from "../../rules/limits.js";
import { dropFile, keepFile, newStoragePath } from "../files/fileStore.js";
import { inspectUpload, refuseIfTooHard } from "../files/inspectUpload.js";
import { takesFile } from "../files/multipartBody.js";
import { lockFirm } from "../firms/firmSql.js";
import { wholeList } from "../http/paging.js";
import { foundById } from "../records/foundById.js";
import { createWorkerPool } from "../workers/workerPool.js";
import { deleteFirmForm, insertFirmForm, listHeldForms } from "./firmForms.js";
import { profileRoutes } from "./profileRoutes.js";

const recognise = createWorkerPool(new URL("./recognitionWorker.js", import.meta.url));

async function recogniseUpload(request) {
  const { place, fileName, mediaType } = await inspectUpload(request).catch((error) => {
    throw error.status === 415 ? notAPdf() : error;
  });
  if (mediaType !== PDF) throw notAPdf();
  const { refusal, ...found } = await recognise({ place }).catch(refuseIfTooHard);
  if (refusal) throw fileRefusal(...refusal);
  return { ...found, place, fileName };
}

async function addBlank(request) {
  const { db, actor, prepared: blank } = request;
  await lockFirm(db, actor.firmId);
  const replaced = await deleteFirmForm(db, actor.firmId, { formId: blank.formId });
  if (replaced) dropFile(request, replaced.storagePath);
  const storagePath = newStoragePath(request, "forms");
  await keepFile(request, blank.place, storagePath);
  return insertFirmForm(db, actor.firmId, { ...blank, storagePath });
}

async function removeBlank(request) {
  const { db, actor, params } = request;
  const { storagePath } = await foundById("form", params.id, (id) =>
    deleteFirmForm(db, actor.firmId, { id }),
  );
  dropFile(request, storagePath);
}

export const formFeature = {
  routes: [
    ...profileRoutes,
    {
      method: "get",
      path: "/firm/forms",
      handle: async ({ db, actor }) => wholeList(await listHeldForms(db, actor.firmId)),
    },
    {
      method: "post",
      path: "/firm/forms",
      permission: "manageFirm",
      status: 201,
      ...takesFile({ mostBytes: limits.blankFormBytes }),
      prepare: recogniseUpload,
      handle: addBlank,
    },
    { method: "delete", path: "/firm/forms/:id", permission: "manageFirm", status: 204, handle: removeBlank },
  ],
};
