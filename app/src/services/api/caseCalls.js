const versionOf = (workspace, caseId) => workspace.get("case", caseId)?.version;

export const deleteCase = (workspace, caseId) =>
  workspace.callOnCase(caseId, () => ({
    method: "DELETE",
    path: `/cases/${caseId}`,
    query: { version: versionOf(workspace, caseId) },
  }));

export const undoFiled = (workspace, caseId) =>
  workspace.callOnCase(caseId, () => ({
    method: "POST",
    path: `/cases/${caseId}/undo-filed`,
    body: { version: versionOf(workspace, caseId) },
  }));
