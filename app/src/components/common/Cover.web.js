import { createContext, use, useLayoutEffect, useRef, useState } from "react";
import { flushSync } from "react-dom";
import { afterPaint } from "../../services/afterPaint";
import "./cover.css";

/** Resolves when what is drawn here is first shown. A promise, so that showing it redraws nothing within. */
export const ShownContext = createContext(Promise.resolve());

function pending() {
  let resolve;
  return [new Promise((settle) => (resolve = settle)), resolve];
}

/** Someone who left a screen by keyboard comes back to the button that they pressed. */
function keepFocus(frame) {
  const pressed = document.activeElement;
  const leftByKey = frame.contains(pressed) && pressed.matches("button:focus-visible");
  const focusIfLost = () => document.activeElement === document.body && pressed.focus();
  return leftByKey ? () => void afterPaint().then(focusIfLost) : undefined;
}

/**
 * Hides its children while `isCovered`, ready to be shown at once. They are laid out again for each new `subject`.
 * A whole `screen` takes its size from outside.
 */
export default function Cover({ isCovered, subject, screen = false, children }) {
  const frame = useRef();
  const outerShown = use(ShownContext);
  const [[shown, resolveShown]] = useState(pending);
  const [laidOut, setLaidOut] = useState(!isCovered && { subject });
  const isLaidOut = laidOut && (!subject || subject === laidOut.subject);
  useLayoutEffect(() => {
    if (isLaidOut) return;
    // Covered only once it is laid out, but before any paint: measuring under a cover is many times slower.
    queueMicrotask(() => {
      frame.current?.getBoundingClientRect();
      flushSync(() => setLaidOut({ subject }));
    });
  }, [isLaidOut, subject]);
  useLayoutEffect(
    () => (isCovered ? keepFocus(frame.current) : resolveShown(outerShown)),
    [isCovered, outerShown, resolveShown],
  );

  const hiding = isLaidOut ? "covered" : "ahead";
  const content = <ShownContext value={shown}>{children}</ShownContext>;
  return (
    <div ref={frame} className={`${screen ? "screen" : "part"} ${isCovered ? hiding : ""}`}>
      {screen ? <div className="screen-content">{content}</div> : content}
    </div>
  );
}
