import sql from "sql-template-tag";

const linkColumns = sql`
  id, case_id as "caseId", sent_by_name as "sentByName", expires_at as "expiresAt", revoked_at as "revokedAt"`;

const summaryColumns = sql`
  ${linkColumns}, status, sent_at as "sentAt", saved_at as "savedAt", submitted_at as "submittedAt",
  imported_at as "importedAt", awaits_import as "awaitsImport", finished_sections as "finishedSections", conflicts`;

const accessColumns = sql`
  token_hash as "tokenHash", (select name from firms where firms.id = firm_id) as "firmName"`;

const ofCase = (actor, caseId) => sql`from intakes where firm_id = ${actor.firmId} and case_id = ${caseId}`;

export const findIntakeSummary = (db, actor, caseId) =>
  db.row(sql`select ${summaryColumns} ${ofCase(actor, caseId)}`);

export const findCaseIdOfIntake = async (db, actor, id) =>
  (await db.row(sql`select case_id as "caseId" from intakes where firm_id = ${actor.firmId} and id = ${id}`))
    ?.caseId;

/** Enough for checkLink, of the intake that a link was made for. */
export const findIntakeByLink = (db, tokenHash) =>
  db.row(sql`
    select firm_id as "firmId", ${linkColumns}, ${accessColumns} from intakes
    where (firm_id, id) = (select firm_id, intake_id from intake_links where token_hash = ${tokenHash})`);

/** The whole intake, full SSNs included. To change it, lock its case first. */
export async function findIntake({ db, actor, secrets }, caseId) {
  const row = await db.row(sql`
    select ${summaryColumns}, ${accessColumns}, link_use as "linkUse", uploads, sealed_answers as sealed
    ${ofCase(actor, caseId)}`);
  if (!row) return undefined;
  const { sealed, ...intake } = row;
  return { ...intake, ...JSON.parse(secrets.unseal(sealed)) };
}

const savedColumns = sql`
  status, token_hash, sent_at, sent_by_name, expires_at, revoked_at, saved_at, submitted_at, imported_at,
  awaits_import, finished_sections, conflicts, link_use, uploads, sealed_answers`;

const savedValues = ({ answers, lastImport, ...intake }, secrets) => sql`
  ${intake.status}, ${intake.tokenHash}, ${intake.sentAt}, ${intake.sentByName}, ${intake.expiresAt},
  ${intake.revokedAt}, ${intake.savedAt}, ${intake.submittedAt}, ${intake.importedAt}, ${intake.awaitsImport},
  ${intake.finishedSections}, ${JSON.stringify(intake.conflicts)}, ${JSON.stringify(intake.linkUse)},
  ${intake.uploads}, ${secrets.seal(JSON.stringify({ answers, lastImport }))}`;

export const insertIntake = ({ db, actor, secrets }, intake) =>
  db.rows(sql`
    insert into intakes (firm_id, id, case_id, ${savedColumns})
    values (${actor.firmId}, ${intake.id}, ${intake.caseId}, ${savedValues(intake, secrets)})`);

export const updateIntake = ({ db, actor, secrets }, intake) =>
  db.rows(sql`
    update intakes set (${savedColumns}) = (${savedValues(intake, secrets)})
    where firm_id = ${actor.firmId} and id = ${intake.id}`);

export const insertLink = ({ db, actor }, { id, tokenHash }) =>
  db.rows(
    sql`insert into intake_links (token_hash, firm_id, intake_id) values (${tokenHash}, ${actor.firmId}, ${id})`,
  );
