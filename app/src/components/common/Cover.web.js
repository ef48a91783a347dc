import { createContext, use, useLayoutEffect, useRef, useState } from "react";
import { flushSync } from "react-dom";
import { afterPaint } from "../../services/afterPaint";
import "./cover.css";

/** True within something that is drawn ahead, and has not been shown yet. */
export const AheadContext = createContext(false);

/** Someone who left a screen by keyboard comes back to the button that they pressed. */
function keepFocus(frame) {
  const pressed = document.activeElement;
  const leftByKey = frame.contains(pressed) && pressed.matches("button:focus-visible");
  const focusIfLost = () => document.activeElement === document.body && pressed.focus();
  return leftByKey ? () => void afterPaint().then(focusIfLost) : undefined;
}

/** Hides its children while `isCovered`, ready to be shown at once. A whole `screen` takes its size from outside. */
export default function Cover({ isCovered, screen = false, children }) {
  const frame = useRef();
  const [isAhead, setAhead] = useState(isCovered);
  if (isAhead && !isCovered) setAhead(false);
  const [isLaidOut, setLaidOut] = useState(!isCovered);
  useLayoutEffect(() => {
    if (isLaidOut) return;
    // Covered only once it is laid out, but before any paint: measuring under a cover is many times slower.
    queueMicrotask(() => {
      frame.current?.getBoundingClientRect();
      flushSync(() => setLaidOut(true));
    });
  }, [isLaidOut]);
  useLayoutEffect(() => (isCovered ? keepFocus(frame.current) : undefined), [isCovered]);

  const content = <AheadContext value={use(AheadContext) || isAhead}>{children}</AheadContext>;
  return (
    <div
      ref={frame}
      className={`${screen ? "screen" : "part"} ${isAhead ? "ahead" : ""} ${isCovered && isLaidOut ? "covered" : ""}`}
    >
      {screen ? <div className="screen-content">{content}</div> : content}
    </div>
  );
}
