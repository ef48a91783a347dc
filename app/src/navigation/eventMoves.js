import { StackActions } from "@react-navigation/native";
import { navigationRef } from "./moves";

// With a `caseId` the form opens within that case, and closing it leads back there.

export function openEvent(recordId, caseId) {
  if (navigationRef.getCurrentRoute()?.params?.recordId === recordId) return;
  navigationRef.dispatch(
    caseId
      ? StackActions.push("EditCaseEvent", { caseId, recordId })
      : StackActions.push("EditEvent", { recordId }),
  );
}

/** `params` may hold a `caseId` or a `date`. */
export const startNewEvent = (params) =>
  navigationRef.navigate(params?.caseId ? "NewCaseEvent" : "NewEvent", params);
