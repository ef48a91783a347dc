import { use, useEffect } from "react";
import useLatestCallback from "use-latest-callback";
import { ShownContext } from "../components/common/Cover.web";

// Before the navigator follows, and so within the tap: Safari opens the keyboard at no other time.
export function useWhenShown(work) {
  const shown = use(ShownContext);
  const run = useLatestCallback(work);
  useEffect(() => void shown.then(run), [shown, run]);
}
