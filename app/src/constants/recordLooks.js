/** How each kind of record appears in lists of changes: its icon, and the screen on which it is edited. */
export const recordLooks = {
  case: { icon: "create-outline", editScreen: ({ caseId }) => ["EditCase", { caseId }] },
  note: { icon: "reader-outline", editScreen: ({ caseId, recordId }) => ["EditNote", { caseId, recordId }] },
  section: {
    icon: "list-outline",
    editScreen: ({ caseId, recordId }) => [
      "Case",
      { caseId, screen: "Workflow", params: { step: recordId.split(".")[1] } },
    ],
  },
  debt: { icon: "card-outline", editScreen: ({ caseId, recordId }) => ["EditDebt", { caseId, recordId }] },
  document: {
    icon: "document-attach-outline",
    editScreen: ({ caseId, recordId, patch }) => [
      patch?.upload ? "Document" : "EditDocument",
      { caseId, recordId },
    ],
  },
  event: { icon: "calendar-outline", editScreen: ({ recordId }) => ["EditEvent", { recordId }] },
  task: {
    icon: "checkbox-outline",
    editScreen: ({ caseId, recordId }) => ["EditTask", { caseId, recordId }],
  },
};
