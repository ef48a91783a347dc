import { validValues } from "../../rules/fields/checkFields.js";
import { sectionId } from "../../rules/workflow/sectionKind.js";
import { noSsnSaved, showSsnActions, showSsnFields } from "../../rules/workflow/sectionSsns.js";
import { recordSsnUse } from "../cases/recordDeed.js";
import { lockRequestedCase, requestedCase } from "../cases/requestedCase.js";
import { updateRecord } from "../records/versionedWrite.js";
import { sectionStore, unsealSsns } from "./sectionStore.js";

async function readSection(request) {
  const { id } = await requestedCase(request);
  return sectionStore.find(request.db, request.actor, sectionId(id, request.params.section));
}

async function saveSection(request) {
  const { id } = await lockRequestedCase(request);
  return updateRecord(request, sectionStore, sectionId(id, request.params.section), request.body);
}

async function showSsn(request) {
  const caseRecord = await lockRequestedCase(request);
  const { id: caseId } = caseRecord;
  const { person } = validValues(showSsnFields, request.body);
  const ssn = (await unsealSsns(request, caseId))[person];
  if (!ssn) throw noSsnSaved();
  await recordSsnUse(request, caseRecord, showSsnActions[person]);
  return { caseId, ssn };
}

export const workflowFeature = {
  routes: [
    { method: "get", path: "/cases/:id/workflow/:section", handle: readSection },
    { method: "put", path: "/cases/:id/workflow/:section", handle: saveSection },
    {
      method: "post",
      path: "/cases/:id/show-ssn",
      handle: showSsn,
      storedAnswer: ({ caseId }) => ({ caseId }),
    },
  ],
  dashboard: async (db, actor, { id }) => ({ sections: await sectionStore.list(db, actor, { caseId: id }) }),
};
