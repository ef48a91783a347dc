import { caseKind } from "../../rules/cases/caseKind.js";
import { advanceCase } from "./caseProgress.js";
import { indexCase } from "./caseSearchSql.js";
import { findCase, insertCase, lockCase, markCaseOpened, removeCase, updateCase } from "./caseSql.js";

export const caseStore = {
  kind: caseKind,
  find: findCase,
  lock: lockCase,
  update: updateCase,

  async insert(db, actor, record) {
    const inserted = await insertCase(db, actor, record);
    return inserted && { ...inserted, ...(await markCaseOpened(db, actor, record.id)) };
  },

  async remove(db, actor, record, request) {
    for (const feature of request.features) await feature.beforeCaseDeleted?.(request, record);
    await removeCase(db, actor, record);
  },

  async afterWrite(request, { before, after }) {
    await indexCase(request.db, request.actor, before, after);
    if (!after) return undefined;
    let saved = after;
    for (const { afterCaseSaved } of request.features) {
      if (afterCaseSaved) saved = (await afterCaseSaved(request, { before, after: saved })) ?? saved;
    }
    return advanceCase(request, saved, {});
  },
};
