// The click comes after the finger lifts, and may save something before it moves on.
const TIME_TO_ACT = 400;

/** Runs `work` a moment after the press that is under way has ended, in a click or not. */
export function afterPress(work) {
  const stopper = new AbortController();
  function onRelease() {
    stopper.abort();
    setTimeout(work, TIME_TO_ACT);
  }
  for (const type of ["pointerup", "pointercancel", "contextmenu"])
    addEventListener(type, onRelease, { capture: true, signal: stopper.signal });
}
