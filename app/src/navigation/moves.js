import { CommonActions, StackActions } from "@react-navigation/native";
import { inTurn, showFirst } from "./showFirst";
import { drawInSpare, drawnInSpare, putOnStack } from "./spareFrame";
import { navigationRef, stackRoutes } from "./stack";

// Moves that can be made from anywhere, also from the rail and the case list that stand beside the screens.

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
  const [main, ...above] = stackRoutes();
  if (above.length) navigationRef.dispatch(StackActions.popTo("Main", { screen }));
  else switchTab(main.state, screen);
}

function open(name, params) {
  const drawn = drawnInSpare(name, params);
  if (drawn) showFirst(stackRoutes().at(-1), drawn, () => putOnStack(drawn));
  else navigationRef.navigate(name, params);
}

/** The props of a Tappable that opens a screen over the present one. */
export const leadingTo = (name, params) => ({
  onPress: () => inTurn(() => open(name, params)),
  drawAhead: () => (stackRoutes().at(-1).name === name ? undefined : drawInSpare(name, params)),
});

function openRoute(name, caseId) {
  const route = stackRoutes()[1];
  return route?.name === name && route.params?.caseId === caseId ? route : undefined;
}

const routeOverTabs = (name, params) => ({
  name,
  params,
  key: openRoute(name, params?.caseId)?.key ?? `${name}-${params?.caseId}`,
});

/** Opens a route directly over the main tabs, in place of whatever is there. */
function openOverTabs(route) {
  // A form in the way may refuse to be left.
  const isFree = stackRoutes().every(({ name }) => name === "Main" || name === "Case");
  showFirst(stackRoutes().at(-1), isFree ? route : undefined, () => putOnStack(route, ([main]) => [main]));
}

/** Like leadingTo, for openOverTabs. A screen that was not drawn ahead may be open already, and gets `anew`. */
const leadingOverTabs = (name, params, anew = params) => ({
  onPress: () => inTurn(() => openOverTabs(drawnInSpare(name, params) ?? routeOverTabs(name, anew))),
  drawAhead: () => (openRoute(name, params?.caseId) ? undefined : drawInSpare(name, params)),
});

export const leadingToNewCase = leadingOverTabs("NewCase");

export const leadingToCase = (caseId) => leadingOverTabs("Case", { caseId }, { caseId, screen: "Overview" });

/** `screen` is one of the case's tabs. */
export const openCase = (caseId, screen = "Overview") =>
  openOverTabs(routeOverTabs("Case", { caseId, screen }));
