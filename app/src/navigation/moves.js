import { CommonActions, createNavigationContainerRef, StackActions } from "@react-navigation/native";
import { sameValue } from "../../../rules/patches";
import { showFirst } from "./showFirst";

// Moves that can be made from anywhere, also from the rail and the case list that stand beside the screens.

export const navigationRef = createNavigationContainerRef();

/** Moves the tab navigator that has this `state` to another of its tabs. */
export function switchTab({ key, routes, index }, name) {
  const move = () => navigationRef.dispatch({ ...CommonActions.navigate(name), target: key });
  return showFirst(
    routes[index],
    routes.find((route) => route.name === name),
    move,
  );
}

export function showTab(screen) {
  const [main, ...above] = navigationRef.getRootState().routes;
  if (above.length) navigationRef.dispatch(StackActions.popTo("Main", { screen }));
  else switchTab(main.state, screen);
}

function changeStack(changesTo) {
  const state = navigationRef.getRootState();
  navigationRef.dispatch({ ...CommonActions.reset({ ...state, ...changesTo(state) }), target: state.key });
}

function dropDrawnAhead() {
  if (navigationRef.isReady() && navigationRef.getRootState().preloadedRoutes.length)
    changeStack(() => ({ preloadedRoutes: [] }));
}

/** Makes a `move` to a screen of the stack, showing it first if it was drawn ahead. */
function open(name, params, move) {
  const { routes, preloadedRoutes } = navigationRef.getRootState();
  const drawn = preloadedRoutes.find((route) => route.name === name && sameValue(route.params, params));
  return showFirst(routes.at(-1), drawn, move);
}

/** The props of a Tappable that opens a screen over the present one. */
export const leadingTo = (name, params) => ({
  onPress: () => open(name, params, () => navigationRef.navigate(name, params)),
  drawAhead() {
    navigationRef.dispatch(CommonActions.preload(name, params));
    return dropDrawnAhead;
  },
});

/** Like leadingTo, for a form that focuses a field. Safari opens the keyboard only within the tap itself. */
export const leadingToTyping = (name, params) => ({
  ...leadingTo(name, params),
  onPress: () => navigationRef.navigate(name, params),
});

/** Like leadingTo, for a screen that opens directly over the main tabs, in place of whatever is there. */
function leadingOverTabs(name, params) {
  const route = { name, params, key: `${name}-${params?.caseId}` };
  return {
    onPress: () =>
      open(name, params, () =>
        changeStack(({ routes: [main] }) => ({ index: 1, routes: [main, route], preloadedRoutes: [] })),
      ),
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
