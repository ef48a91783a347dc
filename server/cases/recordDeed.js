import { caseKind } from "../../rules/cases/caseKind.js";
import { statusMoveBetween } from "../../rules/history/statusMoves.js";
import { sectionId, sectionKind } from "../../rules/workflow/sectionKind.js";
import { recordHistory } from "../history/historySql.js";
import { foundById } from "../records/foundById.js";
import { advanceCase } from "./caseProgress.js";
import { lockCase } from "./caseSql.js";

/** Writes one of caseKind's `deeds` to a locked case's history, and stores any `progress` (see advanceCase) that it brings. */
export async function recordDeed(request, caseRecord, action, progress = {}) {
  const { id } = caseRecord;
  const statusMove = statusMoveBetween(caseRecord, await advanceCase(request, caseRecord, progress));
  const entry = { caseId: id, kind: caseKind.name, recordId: id, action, statusMove };
  await recordHistory(request.db, request.actor, entry);
}

/** Writes to a locked case's history that its full SSNs were used. `action` is one of sectionKind's `deeds`. */
export const recordSsnUse = ({ db, actor }, { id: caseId }, action) =>
  recordHistory(db, actor, { caseId, kind: sectionKind.name, recordId: sectionId(caseId, "debtor"), action });

/** For a GET, which has no transaction: runs `work(request, caseRecord)` in one, with the case locked. */
export const withCaseLocked = (request, caseId, work) =>
  request.db.transaction(async (db) =>
    work({ ...request, db }, await foundById("case", caseId, (id) => lockCase(db, request.actor, id))),
  );
