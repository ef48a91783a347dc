import { automaticStatus } from "../../rules/cases/caseStatus.js";
import { sameValue } from "../../rules/patches.js";
import { updateCaseProgress } from "./caseSql.js";

/**
 * Stores a locked case's new `workflowStep`, `missingDocuments` or `filingPending`, and moves its status as they
 * and the `happening` call for (rules/cases/caseStatus.js). Returns the case as it now is.
 */
export async function advanceCase({ db, actor }, caseRecord, { happening, ...progress }) {
  const advanced = { ...caseRecord, ...progress };
  advanced.status = automaticStatus(advanced, happening);
  return sameValue(caseRecord, advanced) ? caseRecord : updateCaseProgress(db, actor, advanced);
}
