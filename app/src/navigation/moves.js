import { CommonActions, createNavigationContainerRef, StackActions } from "@react-navigation/native";

// Moves that can be made from anywhere, also from the rail and the case list that stand beside the screens.

export const navigationRef = createNavigationContainerRef();

export const showTab = (screen) => navigationRef.dispatch(StackActions.popTo("Main", { screen }));

function changeStack(changesTo) {
  const state = navigationRef.getRootState();
  navigationRef.dispatch({ ...CommonActions.reset({ ...state, ...changesTo(state) }), target: state.key });
}

function dropDrawnAhead() {
  if (navigationRef.isReady() && navigationRef.getRootState().preloadedRoutes.length)
    changeStack(() => ({ preloadedRoutes: [] }));
}

/** The props of a Tappable that opens a screen over the present one. */
export const leadingTo = (name, params) => ({
  onPress: () => navigationRef.navigate(name, params),
  drawAhead() {
    navigationRef.dispatch(CommonActions.preload(name, params));
    return dropDrawnAhead;
  },
});

/** Like leadingTo, for a screen that opens directly over the main tabs, in place of whatever is there. */
function leadingOverTabs(name, params) {
  const route = { name, params, key: `${name}-${params?.caseId}` };
  return {
    onPress: () =>
      changeStack(({ routes: [main] }) => ({ index: 1, routes: [main, route], preloadedRoutes: [] })),
    drawAhead() {
      changeStack(({ routes }) => ({ preloadedRoutes: routes[1]?.key === route.key ? [] : [route] }));
      return dropDrawnAhead;
    },
  };
}

/** `screen` is one of the case's tabs. */
export const leadingToCase = (caseId, screen = "Overview") => leadingOverTabs("Case", { caseId, screen });

export const openCase = (caseId, screen) => leadingToCase(caseId, screen).onPress();

export const leadingToNewCase = leadingOverTabs("NewCase");
