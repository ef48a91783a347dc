import { caseKind } from "../../rules/cases/caseKind.js";
import { recordHistory } from "../history/historySql.js";

/** Writes one of caseKind's `deeds` to a case's history. */
export const recordDeed = ({ db, actor }, caseId, action) =>
  recordHistory(db, actor, { caseId, kind: caseKind.name, recordId: caseId, action });
