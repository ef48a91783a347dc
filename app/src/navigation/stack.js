import { CommonActions, createNavigationContainerRef } from "@react-navigation/native";
import { createRef } from "react";

export const navigationRef = createNavigationContainerRef();

/** The stack's own navigation. The container's state leaves out the tab that a case which is still loading will show. */
export const stackRef = createRef();

export const stackRoutes = () => navigationRef.getRootState().routes;

export const changeStack = (changesTo) =>
  stackRef.current.dispatch((state) => CommonActions.reset({ ...state, ...changesTo(state) }));
