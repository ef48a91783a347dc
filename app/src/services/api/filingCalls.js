import { fetchFile } from "../files/transfers";

const pathOf = (caseId) => `/cases/${caseId}/filing`;

export const fileCase = (workspace, caseId, packetDocId, key) =>
  workspace.callOnCase(caseId, () => ({ method: "POST", path: pathOf(caseId), body: { packetDocId }, key }));

export const recordDocketEntry = (workspace, caseId, body) =>
  workspace.callOnCase(caseId, () => ({ method: "POST", path: `${pathOf(caseId)}/record`, body }));

export function fetchUploadPackage(workspace, caseId, codes) {
  const send = async (call) => ({ body: await workspace.callOnCase(caseId, () => call) });
  return fetchFile(send, {
    path: `${pathOf(caseId)}/package`,
    query: codes,
    name: "Court upload.zip",
    mediaType: "application/zip",
  });
}
