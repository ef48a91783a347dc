import { createContext, use, useLayoutEffect, useRef, useState } from "react";
import { useLasting } from "../../hooks/useLasting";
import { afterPaint } from "../../services/afterPaint";
import "./cover.css";

const TIME_TO_LAY_OUT = 200;

/** True within something that is drawn ahead, and has not been shown yet. */
export const AheadContext = createContext(false);

/** Someone who left a screen by keyboard comes back to the button that they pressed. */
function useFocusReturn(isCovered) {
  const frame = useRef();
  useLayoutEffect(() => {
    const pressed = document.activeElement;
    const leftByKey =
      isCovered && frame.current?.contains(pressed) && pressed.matches("button:focus-visible");
    return leftByKey ? () => void afterPaint().then(() => pressed.focus()) : undefined;
  }, [isCovered]);
  return frame;
}

/** Hides its children while `isCovered`, ready to be shown at once. A whole `screen` takes its size from outside. */
export default function Cover({ isCovered, screen = false, children }) {
  const [isAhead, setAhead] = useState(isCovered);
  if (isAhead && !isCovered) setAhead(false);
  const isLaidOut = useLasting(isAhead, TIME_TO_LAY_OUT) || !isAhead;
  const frame = useFocusReturn(isCovered);
  const state = `${isAhead ? "ahead" : ""} ${isCovered && isLaidOut ? "covered" : ""}`;
  const content = <AheadContext value={use(AheadContext) || isAhead}>{children}</AheadContext>;
  if (!screen) return <div className={`part ${state}`}>{content}</div>;
  return (
    <div ref={frame} className={`screen ${state}`}>
      <div className="screen-content">{content}</div>
    </div>
  );
}
