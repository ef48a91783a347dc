import { dashboardRead } from "../../sync/reads/caseReads";
import { sendFile } from "../files/transfers";

const pathOf = (caseId) => `/cases/${caseId}/credit`;

/** A repeat under the same `key` buys no second report. */
export const orderReport = (workspace, caseId, key) =>
  workspace.callOnCase(caseId, () => ({
    method: "POST",
    path: pathOf(caseId),
    body: { consent: true },
    key,
  }));

export async function uploadReport(workspace, caseId, file) {
  await sendFile(workspace.connection.send, { path: pathOf(caseId), file, fields: { consent: true } });
  await workspace.refresh(dashboardRead(caseId), { afresh: true });
}

export const importCreditors = (workspace, caseId, body) =>
  workspace.callOnCase(caseId, () => ({ method: "POST", path: `${pathOf(caseId)}/import`, body }));
