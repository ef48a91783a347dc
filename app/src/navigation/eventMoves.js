import { StackActions } from "@react-navigation/native";
import { leadingTo } from "./moves";
import { navigationRef } from "./stack";

/** For a tapped reminder, which can come while any screen is open. */
export function openEvent(recordId) {
  if (navigationRef.getCurrentRoute()?.params?.recordId !== recordId)
    navigationRef.dispatch(StackActions.push("EditEvent", { recordId }));
}

// With a `caseId` the form opens within that case, and closing it leads back there.

export const leadingToEvent = (recordId, caseId) =>
  caseId ? leadingTo("EditCaseEvent", { caseId, recordId }) : leadingTo("EditEvent", { recordId });

/** `params` may hold a `caseId` or a `date`. */
export const leadingToNewEvent = (params) => leadingTo(params?.caseId ? "NewCaseEvent" : "NewEvent", params);
