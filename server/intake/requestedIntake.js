import { findCase, lockCase } from "../cases/caseSql.js";
import { foundById } from "../records/foundById.js";
import { findCaseIdOfIntake, findIntake } from "./intakeSql.js";

const through = (readCase) => (request) =>
  foundById("questionnaire", request.params.id, async (id) => {
    const { db, actor } = request;
    const caseId = await findCaseIdOfIntake(db, actor, id);
    const caseRecord = caseId && (await readCase(db, actor, caseId));
    const intake = caseRecord && (await findIntake(request, caseId));
    return intake && { intake, caseRecord };
  });

/** The intake in a route's path with its case, as `{ intake, caseRecord }`, or a 404. */
export const requestedIntake = through(findCase);

export const lockRequestedIntake = through(lockCase);
