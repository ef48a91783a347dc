import { createContext, use, useState } from "react";
import { useLasting } from "../../hooks/useLasting";
import "./cover.css";

const TIME_TO_LAY_OUT = 200;

/** True within something that is drawn ahead, and has not been shown yet. */
export const AheadContext = createContext(false);

/** Hides its children while `isCovered`, ready to be shown at once. A whole `screen` takes its size from outside. */
export default function Cover({ isCovered, screen = false, children }) {
  const [isAhead, setAhead] = useState(isCovered);
  if (isAhead && !isCovered) setAhead(false);
  const isLaidOut = useLasting(isAhead, TIME_TO_LAY_OUT) || !isAhead;
  const state = `${isAhead ? "ahead" : ""} ${isCovered && isLaidOut ? "covered" : ""}`;
  const content = <AheadContext value={use(AheadContext) || isAhead}>{children}</AheadContext>;
  if (!screen) return <div className={`part ${state}`}>{content}</div>;
  return (
    <div className={`screen ${state}`}>
      <div className="screen-content">{content}</div>
    </div>
  );
}
