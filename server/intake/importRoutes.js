import { randomUUID } from "node:crypto";
import { planSettlement } from "../../rules/intake/differences.js";
import { importAction } from "../../rules/intake/intakeDeeds.js";
import { revisedDebt } from "../../rules/intake/mergeDebts.js";
import { planImport } from "../../rules/intake/planImport.js";
import { sectionId, sectionKind } from "../../rules/workflow/sectionKind.js";
import { lockCase } from "../cases/caseSql.js";
import { caseDataOf } from "../cases/caseWorkflow.js";
import { recordDeed } from "../cases/recordDeed.js";
import { debtStore } from "../debts/debtStore.js";
import { listSectionSaves } from "../history/historySql.js";
import { createRecords, deleteRecord, reviseRecord } from "../records/versionedWrite.js";
import { sectionStore, unsealSsns } from "../workflow/sectionStore.js";
import { updateIntake } from "./intakeSql.js";
import { lockRequestedIntake } from "./requestedIntake.js";

async function writeDebts(request, caseId, writes) {
  const added = [];
  for (const { action, id, values } of writes) {
    const revise = (debt, caseRecord) => revisedDebt(debt, values, caseRecord);
    if (action === "create") added.push({ ...values, id, caseId, source: "intake" });
    else if (action === "delete") await deleteRecord(request, debtStore, id);
    else await reviseRecord(request, debtStore, id, action, revise);
  }
  // Read again, since the saves so far may have moved it.
  await createRecords(request, debtStore, await lockCase(request.db, request.actor, caseId), added);
}

async function carryOut(request, { intake, patches, debtWrites }) {
  const { caseId, conflicts } = intake;
  for (const [section, payload] of Object.entries(patches)) {
    const revise = (current) => sectionKind.check(current, { payload });
    await reviseRecord(request, sectionStore, sectionId(caseId, section), importAction(section), revise);
  }
  await writeDebts(request, caseId, debtWrites);
  await updateIntake(request, intake);
  return { caseId, conflicts };
}

async function importAnswers(request) {
  const { intake, caseRecord } = await lockRequestedIntake(request);
  const plan = planImport(intake, await caseDataOf(request, caseRecord), {
    ssns: await unsealSsns(request, caseRecord.id),
    // Only the history tells a field that staff cleared from one that they never filled.
    staffSaves: await listSectionSaves(request.db, request.actor, caseRecord.id),
    newId: randomUUID,
  });
  if (intake.awaitsImport)
    await recordDeed(request, caseRecord, "importIntake", { happening: "dataEntered" });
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
