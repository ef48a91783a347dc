import sql from "sql-template-tag";
import { mapValues } from "../../rules/fields/fieldTree.js";
import { blankSection, sectionKind } from "../../rules/workflow/sectionKind.js";
import { setSsnsApart } from "../../rules/workflow/sectionSsns.js";
import { workflowStepAfter } from "../../rules/workflow/steps.js";
import { advanceCase } from "../cases/caseProgress.js";
import { nextStamp, stampColumns } from "../records/stampSql.js";

const columns = sql`
  case_id || '.' || section as id, case_id as "caseId", section, payload, reviewed, ssn_entries as "ssnEntries",
  ${stampColumns}`;

const inCase = (actor, caseId) => sql`firm_id = ${actor.firmId} and case_id = ${caseId}`;

async function find(db, actor, id) {
  const blank = blankSection(id);
  const saved = await db.row(sql`
    select ${columns} from workflow_sections where ${inCase(actor, blank.caseId)} and section = ${blank.section}`);
  return saved ?? blank;
}

function update(db, actor, record, { secrets }) {
  const { caseId, section, reviewed, version } = record;
  const { payload, ssnEntries, ssns } = setSsnsApart(record);
  const sealed = JSON.stringify(mapValues(ssns, (ssn) => ssn && secrets.seal(ssn)));
  const answers = sql`${JSON.stringify(payload)}, ${reviewed}, ${JSON.stringify(ssnEntries)}`;
  if (version === 0) {
    return db.row(sql`
      insert into workflow_sections
        (firm_id, case_id, section, payload, reviewed, ssn_entries, sealed_ssns, updated_by_name)
      values (${actor.firmId}, ${caseId}, ${section}, ${answers}, ${sealed}, ${actor.displayName})
      returning ${columns}`);
  }
  return db.row(sql`
    update workflow_sections
    set (payload, reviewed, ssn_entries) = (${answers}), sealed_ssns = sealed_ssns || ${sealed}::jsonb,
      ${nextStamp(actor)}
    where ${inCase(actor, caseId)} and section = ${section} returning ${columns}`);
}

/** A section is never created or deleted: it is blank until it is saved. Its case's lock covers it. */
export const sectionStore = {
  kind: sectionKind,
  find,
  lock: find,
  update,

  /** Those of a case's sections that have been saved. */
  list: (db, actor, { caseId }) =>
    db.rows(sql`select ${columns} from workflow_sections where ${inCase(actor, caseId)} order by section`),

  async afterWrite(request, { caseRecord }) {
    const reviewed = await request.db.rows(sql`
      select section from workflow_sections where ${inCase(request.actor, caseRecord.id)} and reviewed`);
    const workflowStep = workflowStepAfter(reviewed.map(({ section }) => section));
    return advanceCase(request, caseRecord, { happening: "dataEntered", workflowStep });
  },
};

/** A case's full SSNs as `{ debtor, spouse }`. Whoever shows or prints one must write that to the history. */
export async function unsealSsns({ db, actor, secrets }, caseId) {
  const row = await db.row(sql`
    select sealed_ssns as sealed from workflow_sections where ${inCase(actor, caseId)} and section = 'debtor'`);
  return mapValues(row?.sealed ?? {}, (sealed) => sealed && secrets.unseal(sealed));
}
