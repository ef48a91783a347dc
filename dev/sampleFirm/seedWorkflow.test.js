import assert from "node:assert/strict";
import { test } from "node:test";
import { stepGaps } from "../../rules/workflow/progress.js";
import { readWorkflow } from "../../rules/workflow/readWorkflow.js";
import { stepNamed } from "../../rules/workflow/steps.js";
import { debtTotals } from "../../rules/workflow/totals.js";
import { createMemoryApi } from "../memoryApi/createMemoryApi.js";
import { seedSampleFirm } from "./seedSampleFirm.js";

test("no reviewed step in the sample firm lacks an answer, and the Ortegas' debts add up", async () => {
  const { staff, caseIds } = await seedSampleFirm(createMemoryApi());
  const workflows = {};
  for (const [key, id] of Object.entries(caseIds)) {
    const dashboard = await staff.get(`/cases/${id}/dashboard`);
    const workflow = (workflows[key] = readWorkflow(dashboard.case, dashboard.sections, dashboard.debts));
    assert.deepEqual(
      workflow.reviewedSteps.flatMap((name) => stepGaps(stepNamed(name), workflow)),
      [],
      key,
    );
  }
  assert.equal(workflows.harbor.caseRecord.workflowStep, 4);
  assert.deepEqual(debtTotals(workflows.ortega), {
    total: 28246200,
    secured: 23140000,
    priority: 485000,
    unsecured: 4621200,
  });
});
