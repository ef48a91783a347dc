import { useEffect, useSyncExternalStore } from "react";
import { Platform } from "react-native";
import { sameValue } from "../../../rules/patches";
import { useIsWide } from "../hooks/useLayout";
import { useOnceIdle } from "../hooks/useOnceIdle";
import { createStore } from "../utils/store";
import { isMoving } from "./showFirst";
import { changeStack, stackRef } from "./stack";

// In a browser the stack keeps one frame to spare, behind its screens. A press draws its screen there without
// troubling the navigator, and the tap then makes that frame a route.

export const EMPTY_SCREEN = "Empty";

const pressedRoute = createStore();
let sparesUsed = 0;

const spareKey = () => `spare-${sparesUsed}`;

// By its key, as the browser's Back button brings back a spare that was used.
const spareIn = ({ preloadedRoutes }) => preloadedRoutes.find(({ key }) => key === spareKey());

// One at a time: the stack hides only the last preloaded screen's frame.
const addSpare = (name) =>
  changeStack(() => ({ preloadedRoutes: [{ name, key: spareKey(), params: {}, isSpare: true }] }));

/** Keeps a spare behind the tabs of the stack that has this `state`. Where cases are listed, it holds a case's empty tabs. */
export function KeepingSpare({ state }) {
  const behind = { Main: "Case", Case: useIsWide() ? "Case" : EMPTY_SCREEN };
  const name = Platform.OS === "web" && behind[state.routes[state.index].name];
  const isDue = useOnceIdle(name && spareIn(state)?.name !== name && state) === state;
  useEffect(() => {
    if (isDue) addSpare(name);
  }, [isDue, name]);
  return null;
}

/** A Tappable's `drawAhead` for one of the stack's screens. */
export function drawInSpare(name, params) {
  if (isMoving()) return undefined;
  if (!spareIn(stackRef.current.getState())) addSpare(EMPTY_SCREEN);
  const route = { key: spareKey(), name, params };
  pressedRoute.set(route);
  return () => pressedRoute.get() === route && pressedRoute.set(undefined);
}

/** The spare as a route, if it has that screen drawn. */
export function drawnInSpare(name, params) {
  const route = pressedRoute.get();
  const isDrawn = route?.name === name && sameValue(route.params, params);
  return isDrawn && spareIn(stackRef.current.getState()) ? route : undefined;
}

/** Puts a route, which may be the spare's, over those that `keep` picks from the stack. */
export function putOnStack(route, keep = (routes) => routes) {
  changeStack(({ routes }) => ({
    index: keep(routes).length,
    routes: [...keep(routes), route],
    preloadedRoutes: [],
  }));
  sparesUsed++;
  pressedRoute.set(undefined);
}

/** The route under the finger, if this `route` is the spare that draws it. */
export const usePressedRoute = ({ key, isSpare }) =>
  useSyncExternalStore(pressedRoute.listen, () =>
    isSpare && pressedRoute.get()?.key === key ? pressedRoute.get() : undefined,
  );
