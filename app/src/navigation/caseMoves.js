import { useEffect } from "react";
import { Platform } from "react-native";
import { useOnceIdle } from "../hooks/useOnceIdle";
import { createStore } from "../utils/store";
import { changeStack, leadingOverTabs, navigationRef, openOverTabs } from "./moves";

// In a browser a case's frame and tabs wait empty behind the main tabs, so that a press has only Overview to draw.

/** The `{ caseId }` that is under the finger, which the spare frame draws. */
export const pressedCase = createStore();

let sparesUsed = 0;
const spareKey = () => `Case-spare-${sparesUsed}`;
const hasSpare = ({ preloadedRoutes }) => preloadedRoutes.some(({ key }) => key === spareKey());

/** Keeps a spare frame while the main tabs are on top of the stack that has this `state`. */
export function SpareCase({ state }) {
  // The browser's Back button brings back the spare that was used.
  const hasRoom = state.preloadedRoutes.every(({ key, isSpare }) => isSpare && key !== spareKey());
  const isDue = useOnceIdle(Platform.OS === "web" && state.index === 0 && hasRoom && state) === state;
  useEffect(() => {
    if (isDue)
      changeStack(() => ({
        preloadedRoutes: [{ name: "Case", key: spareKey(), params: {}, isSpare: true }],
      }));
  }, [isDue]);
  return null;
}

/** `screen` is one of the case's tabs. */
export const openCase = (caseId, screen = "Overview") =>
  leadingOverTabs("Case", { caseId, screen }).onPress();

export function leadingToCase(caseId) {
  const withoutSpare = leadingOverTabs("Case", { caseId, screen: "Overview" });
  return {
    onPress() {
      if (pressedCase.get()?.caseId !== caseId || !hasSpare(navigationRef.getRootState()))
        return withoutSpare.onPress();
      return openOverTabs({ name: "Case", key: spareKey(), params: { caseId } }, () => {
        sparesUsed++;
        pressedCase.set(undefined);
      });
    },
    drawAhead() {
      if (!hasSpare(navigationRef.getRootState())) return withoutSpare.drawAhead();
      const press = { caseId };
      pressedCase.set(press);
      return () => pressedCase.get() === press && pressedCase.set(undefined);
    },
  };
}
