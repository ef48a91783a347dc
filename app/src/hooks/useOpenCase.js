import { createContext, use } from "react";
import { dashboardRead } from "../sync/reads/caseReads";
import { useReadState } from "./useRead";
import { useSynced } from "./useSynced";

export const OpenCaseContext = createContext();

/** The case that the screen is about (see CaseGate). */
export const useOpenCase = () => use(OpenCaseContext);

/** The state of the open case's dashboard read. `isWhole` once all of its records are on this device. */
export function useCaseDashboard() {
  const { id } = useOpenCase();
  const state = useReadState(dashboardRead(id));
  return { ...state, isWhole: useSynced((workspace) => workspace.isWhole(id)) };
}
