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

export function changeStack(changesTo) {
  const state = navigationRef.getRootState();
  navigationRef.dispatch({ ...CommonActions.reset({ ...state, ...changesTo(state) }), target: state.key });
}

const preloadNothing = () => changeStack(() => ({ preloadedRoutes: [] }));

function dropDrawnAhead() {
  const [drawn] = navigationRef.isReady() ? navigationRef.getRootState().preloadedRoutes : [];
  if (drawn && !drawn.isSpare) preloadNothing();
}

function open(name, params) {
  const { routes, preloadedRoutes } = navigationRef.getRootState();
  const drawn = preloadedRoutes.find((route) => route.name === name && sameValue(route.params, params));
  return showFirst(routes.at(-1), drawn, () => navigationRef.navigate(name, params));
}

/** The props of a Tappable that opens a screen over the present one. */
export const leadingTo = (name, params) => ({
  onPress: () => open(name, params),
  drawAhead() {
    // One at a time: the stack hides only the last preloaded screen's frame.
    preloadNothing();
    navigationRef.dispatch(CommonActions.preload(name, params));
    return dropDrawnAhead;
  },
});

/** Like leadingTo, for a form that focuses a field. Safari opens the keyboard only within the tap itself. */
export const leadingToTyping = (name, params) => ({
  ...leadingTo(name, params),
  onPress: () => navigationRef.navigate(name, params),
});

/** Opens a route directly over the main tabs, in place of whatever is there. */
export function openOverTabs(route, onOpened) {
  const { routes } = navigationRef.getRootState();
  // A form in the way may refuse to be left.
  const isFree = routes.every(({ name }) => name === "Main" || name === "Case");
  return showFirst(routes.at(-1), isFree ? route : undefined, () => {
    changeStack(({ routes: [main] }) => ({ index: 1, routes: [main, route], preloadedRoutes: [] }));
    onOpened?.();
  });
}

/** Like leadingTo, for openOverTabs. */
export function leadingOverTabs(name, params) {
  const isOpen = (route) => route?.name === name && route.params?.caseId === params?.caseId;
  const routeIn = ([, second]) => ({
    name,
    params,
    key: isOpen(second) ? second.key : `${name}-${params?.caseId}`,
  });
  return {
    onPress: () => openOverTabs(routeIn(navigationRef.getRootState().routes)),
    drawAhead() {
      changeStack(({ routes }) => ({ preloadedRoutes: isOpen(routes[1]) ? [] : [routeIn(routes)] }));
      return dropDrawnAhead;
    },
  };
}

export const leadingToNewCase = leadingOverTabs("NewCase");
