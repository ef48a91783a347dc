import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { planSettlement } from "../../rules/intake/differences.js";
import { importAction } from "../../rules/intake/intakeDeeds.js";
import { revisedDebt } from "../../rules/intake/mergeDebts.js";
import { planImport } from "../../rules/intake/planImport.js";
import { sectionId, sectionKind } from "../../rules/workflow/sectionKind.js";
import { advanceCase } from "../cases/caseProgress.js";
import { debtStore } from "../debts/debtStore.js";
import { createRecord, deleteRecord, reviseRecord } from "../records/versionedWrite.js";
import { sectionStore, unsealSsns } from "../workflow/sectionStore.js";
import { recordIntakeDeed, updateIntake } from "./intakeSql.js";
import { lockRequestedIntake } from "./requestedIntake.js";

const caseDataOf = async ({ db, actor }, caseRecord) => ({
  caseRecord,
  sections: await sectionStore.list(db, actor, { caseId: caseRecord.id }),
  debts: await debtStore.list(db, actor, { caseId: caseRecord.id }),
});

// Only the history tells a field that staff cleared from one that they never filled.
const listStaffSaves = ({ db, actor }, caseId) =>
  db.rows(sql`
    select record_id as "recordId", changes from history
    where firm_id = ${actor.firmId} and case_id = ${caseId} and kind = 'section' and action = 'update'`);

function writeDebt(request, caseId, { action, id, values }) {
  if (action === "create")
    return createRecord(request, debtStore, { ...values, id, caseId, source: "intake" });
  if (action === "delete") return deleteRecord(request, debtStore, id);
  return reviseRecord(request, debtStore, id, action, (debt, caseRecord) =>
    revisedDebt(debt, values, caseRecord),
  );
}

async function carryOut(request, { intake, patches, debtWrites }) {
  const { caseId, conflicts } = intake;
  for (const [section, payload] of Object.entries(patches)) {
    const revise = (current) => sectionKind.check(current, { payload });
    await reviseRecord(request, sectionStore, sectionId(caseId, section), importAction(section), revise);
  }
  for (const write of debtWrites) await writeDebt(request, caseId, write);
  await updateIntake(request, intake);
  return { caseId, conflicts };
}

async function importAnswers(request) {
  const { intake, caseRecord } = await lockRequestedIntake(request);
  const plan = planImport(intake, await caseDataOf(request, caseRecord), {
    ssns: await unsealSsns(request, caseRecord.id),
    staffSaves: await listStaffSaves(request, caseRecord.id),
    newId: randomUUID,
  });
  if (intake.awaitsImport) {
    await advanceCase(request, caseRecord, { happening: "dataEntered" });
    await recordIntakeDeed(request, intake, "importIntake");
  }
  return carryOut(request, plan);
}

async function settle(request) {
  const { intake, caseRecord } = await lockRequestedIntake(request);
  return carryOut(
    request,
    planSettlement(intake, await caseDataOf(request, caseRecord), request.body, randomUUID),
  );
}

export const importRoutes = [
  { method: "post", path: "/intake/:id/import", handle: importAnswers },
  { method: "post", path: "/intake/:id/settle", handle: settle },
];
