import { useLayoutEffect, useSyncExternalStore } from "react";
import { Platform } from "react-native";
import { afterPaint } from "../services/afterPaint";
import { createStore } from "../utils/store";

// In a browser a navigator's own work takes as long as painting a screen. So a screen that is already drawn is
// uncovered first, and its navigator follows after the paint.

const drawnKeys = new Set();

/** The routes `{ from, to }` of a move that is shown but not made yet. */
const coming = createStore();

export async function showFirst(from, to, move) {
  if (Platform.OS !== "web" || !drawnKeys.has(to?.key)) return move();
  coming.set({ from, to });
  await afterPaint();
  coming.set(undefined);
  move();
}

export const isMoving = () => Boolean(coming.get());

/** Runs `work` at once, or after a move that is shown but not made yet. */
export async function inTurn(work) {
  while (isMoving()) await afterPaint();
  work();
}

export const useComing = (select) => useSyncExternalStore(coming.listen, () => select(coming.get() ?? {}));

/** The key of the route to show in a navigator whose current one is `currentKey`. */
export const shownKey = (currentKey, { from, to }) => (from?.key === currentKey ? to.key : currentKey);

/** Says that a route's screen is drawn, and so can be shown first. */
export function useDrawnRoute(key) {
  useLayoutEffect(() => {
    drawnKeys.add(key);
    return () => void drawnKeys.delete(key);
  }, [key]);
}
