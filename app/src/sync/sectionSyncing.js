import { blankSection } from "../../../rules/workflow/sectionKind.js";

/** A workflow step is never created: it is saved at its case's address, the first time on version 0. */
export const sectionSyncing = {
  blank: blankSection,
  callFor: ({ recordId, caseId, baseVersion, patch }) => ({
    method: "PUT",
    path: `/cases/${caseId}/workflow/${blankSection(recordId).section}`,
    body: { ...patch, version: baseVersion },
  }),
};
