import { validValues } from "../../rules/fields/checkFields.js";
import { sectionId, sectionKind } from "../../rules/workflow/sectionKind.js";
import { noSsnSaved, showSsnActions, showSsnFields } from "../../rules/workflow/sectionSsns.js";
import { lockRequestedCase, requestedCase } from "../cases/requestedCase.js";
import { recordHistory } from "../history/historySql.js";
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
  const { id: caseId } = await lockRequestedCase(request);
  const { person } = validValues(showSsnFields, request.body);
  const ssn = (await unsealSsns(request, caseId))[person];
  if (!ssn) throw noSsnSaved();
  await recordHistory(request.db, request.actor, {
    caseId,
    kind: sectionKind.name,
    recordId: sectionId(caseId, "debtor"),
    action: showSsnActions[person],
  });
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
