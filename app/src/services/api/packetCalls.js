import { dashboardRead } from "../../sync/reads/caseReads";
import { packetLibraryRead } from "../../sync/reads/packetReads";
import { prepareDocument } from "../files/prepareDocument";
import { sendFile } from "../files/transfers";

// The server gives up on a packet a little sooner.
const LONGEST_MAKING = 60_000;

/** `choices` are the `templateId` and the `attorneyId`. */
export const makePacket = (workspace, caseId, choices) =>
  workspace.callOnCase(caseId, () => ({
    method: "POST",
    path: `/cases/${caseId}/packet`,
    body: choices,
    key: workspace.newId(),
    options: { timeout: LONGEST_MAKING },
  }));

async function upload(workspace, picked, call, read) {
  const file = await prepareDocument(picked);
  const { body } = await sendFile(workspace.connection.send, { ...call, file, key: workspace.newId() });
  await workspace.refresh(read, { afresh: true });
  return body;
}

/** Gives a part (see planPacket) a file. A form's takes the place of its last one. */
export function uploadPart(workspace, caseId, { kind, id, name, row }, picked) {
  const call =
    kind === "form"
      ? { path: `/cases/${caseId}/packet/forms/${id}` }
      : { path: `/cases/${caseId}/documents`, fields: row ? { id: row.id } : { name } };
  return upload(workspace, picked, call, dashboardRead(caseId));
}

export const uploadFirmFile = (workspace, picked) =>
  upload(workspace, picked, { path: "/packet-files" }, packetLibraryRead);
