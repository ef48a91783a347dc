import { CommonActions, createNavigationContainerRef, StackActions } from "@react-navigation/native";

// Moves that can be made from anywhere, also from the rail and the case list that stand beside the screens.

export const navigationRef = createNavigationContainerRef();

export const showTab = (screen) => navigationRef.dispatch(StackActions.popTo("Main", { screen }));

/** Shows a screen directly over the main tabs, in place of whatever is there. */
function showOverTabs(name, params) {
  const state = navigationRef.getRootState();
  navigationRef.dispatch({
    ...CommonActions.reset({
      ...state,
      index: 1,
      routes: [state.routes[0], { name, params, key: `${name}-${params?.caseId}` }],
    }),
    target: state.key,
  });
}

/** `screen` is one of the case's tabs. */
export const openCase = (caseId, screen = "Overview") => showOverTabs("Case", { caseId, screen });

export const startNewCase = () => showOverTabs("NewCase");
