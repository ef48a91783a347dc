import { fileRefusal, PDF } from "../../rules/files/fileTypes.js";
import { barFields, checkChange, officeFields } from "../../rules/forms/firmProfileFields.js";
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
import { readFirmProfile, saveBarAdmission, saveFirmProfile } from "./firmProfile.js";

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

async function lockedProfile(db, { firmId }) {
  await lockFirm(db, firmId);
  return readFirmProfile(db, firmId);
}

async function changeOffice({ db, actor, body }) {
  const profile = await lockedProfile(db, actor);
  const office = checkChange(officeFields, profile, body);
  await saveFirmProfile(db, actor.firmId, office);
  return { ...profile, ...office };
}

async function changeBarAdmission({ db, actor, params, body }) {
  const { attorneys } = await lockedProfile(db, actor);
  const attorney = await foundById("attorney", params.userId, (userId) =>
    attorneys.find(({ id }) => id === userId.toLowerCase()),
  );
  const admission = checkChange(barFields, attorney, body);
  await saveBarAdmission(db, actor.firmId, attorney.id, admission);
  return { ...attorney, ...admission };
}

const adminRoutes = [
  { method: "put", path: "/firm/profile", handle: changeOffice },
  { method: "put", path: "/firm/attorneys/:userId", handle: changeBarAdmission },
  {
    method: "post",
    path: "/firm/forms",
    status: 201,
    ...takesFile({ mostBytes: limits.blankFormBytes }),
    prepare: recogniseUpload,
    handle: addBlank,
  },
  { method: "delete", path: "/firm/forms/:id", status: 204, handle: removeBlank },
];

export const formFeature = {
  routes: [
    { method: "get", path: "/firm/profile", handle: ({ db, actor }) => readFirmProfile(db, actor.firmId) },
    {
      method: "get",
      path: "/firm/forms",
      handle: async ({ db, actor }) => wholeList(await listHeldForms(db, actor.firmId)),
    },
    ...adminRoutes.map((route) => ({ permission: "manageFirm", ...route })),
  ],
};
