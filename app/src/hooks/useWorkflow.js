import { useMemo } from "react";
import { readWorkflow } from "../../../rules/workflow/readWorkflow";
import { useOpenCase } from "./useOpenCase";
import { useRecords } from "./useSynced";

/** The open case's answers and debts (rules/workflow/readWorkflow.js), my waiting edits included. */
export function useWorkflow() {
  const caseRecord = useOpenCase();
  const sections = useRecords("section", caseRecord.id);
  const debts = useRecords("debt", caseRecord.id);
  return useMemo(() => readWorkflow(caseRecord, sections, debts), [caseRecord, sections, debts]);
}
