import { NEEDS_CONNECTION } from "../../sync/directCalls.js";

/** The full number of the "debtor" or the "spouse". The server writes this to the case's history. */
export async function showSsn(workspace, caseId, person) {
  if (!workspace.connection.isOnline()) throw new Error(NEEDS_CONNECTION);
  const call = { method: "POST", path: `/cases/${caseId}/show-ssn`, body: { person } };
  return (await workspace.callOnCase(caseId, () => call)).ssn;
}
