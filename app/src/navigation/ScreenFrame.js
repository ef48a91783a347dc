import { createContext, use } from "react";
import Coverable from "../components/common/Coverable";
import { shownKey, useComing, useDrawnRoute } from "./showFirst";

const CurrentKeyContext = createContext();

/** The `layout` of a navigator whose screens are in ScreenFrames. */
export const aroundFrames = ({ state, children }) => (
  <CurrentKeyContext value={state.routes[state.index].key}>{children}</CurrentKeyContext>
);

/** Covers a screen while its navigator shows another. */
export default function ScreenFrame({ route: { key: routeKey }, subject, children }) {
  const currentKey = use(CurrentKeyContext);
  const isCovered = useComing((move) => shownKey(currentKey, move) !== routeKey);
  useDrawnRoute(routeKey);
  return (
    <Coverable isCovered={isCovered} subject={subject}>
      {children}
    </Coverable>
  );
}
