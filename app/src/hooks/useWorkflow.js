import { sharedWork } from "../../../rules/sharedWork";
import { readWorkflow } from "../../../rules/workflow/readWorkflow";
import { useOpenCase } from "./useOpenCase";
import { useRecords } from "./useSynced";

const workflowOf = sharedWork(readWorkflow);

/** The open case's answers and debts (rules/workflow/readWorkflow.js), my waiting edits included. */
export function useWorkflow() {
  const caseRecord = useOpenCase();
  return workflowOf(caseRecord, useRecords("section", caseRecord.id), useRecords("debt", caseRecord.id));
}
