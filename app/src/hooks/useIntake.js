import { useMemo } from "react";
import { openConflicts } from "../../../rules/intake/differences";
import { useCaseDashboard, useOpenCase } from "./useOpenCase";
import { useRecords } from "./useSynced";

/** The open case's `intake`, if it has one, and the `conflicts` that are still open against its `caseData`. */
export function useIntake() {
  const caseRecord = useOpenCase();
  const intake = useCaseDashboard().summary?.intake;
  const sections = useRecords("section", caseRecord.id);
  const debts = useRecords("debt", caseRecord.id);
  return useMemo(() => {
    const caseData = { caseRecord, sections, debts };
    return { intake, caseData, conflicts: openConflicts(intake?.conflicts ?? [], caseData) };
  }, [intake, caseRecord, sections, debts]);
}
