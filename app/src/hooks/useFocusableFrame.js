import { useImperativeHandle, useRef } from "react";
import { revealControl } from "../services/focus";

/** Lets a form focus a control that takes no typing. Put the returned ref on the view around it. */
export function useFocusableFrame(controlRef) {
  const frame = useRef();
  useImperativeHandle(controlRef, () => ({ focus: () => revealControl(frame.current) }), []);
  return frame;
}
