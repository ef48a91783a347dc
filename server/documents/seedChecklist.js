import { wasFiled } from "../../rules/cases/caseStatus.js";
import { documentsNowNeeded } from "../../rules/documents/defaultDocuments.js";
import { advanceCase } from "../cases/caseProgress.js";
import { hasDefaultRows, insertDefaultRows } from "./documentSql.js";

const rowsFor = (before, after) =>
  documentsNowNeeded(before, after).map((row, place, rows) => ({
    ...row,
    caseId: after.id,
    age: rows.length - place,
  }));

/** Adds the checklist rows that a saved case now needs. They follow from the save, so the history leaves them out. */
export async function seedChecklist(request, { before, after }) {
  const { db, actor } = request;
  const rows = rowsFor(before, after);
  if (!rows.length) return undefined;
  // Taking back "filed" must not bring back the rows that someone removed.
  if (before && wasFiled(before) && (await hasDefaultRows(db, actor, after.id))) return undefined;
  const { required } = await insertDefaultRows(db, actor, rows);
  return advanceCase(request, after, { missingDocuments: after.missingDocuments + required });
}

/** The `missingDocuments` to insert a new case with, when seedChecklists will follow. */
export const missingAtFirst = (newCase) =>
  documentsNowNeeded(null, newCase).filter(({ required }) => required).length;

/** The checklists of many new cases, in one statement. */
export const seedChecklists = ({ db, actor }, newCases) =>
  insertDefaultRows(
    db,
    actor,
    newCases.flatMap((newCase) => rowsFor(null, newCase)),
  );
