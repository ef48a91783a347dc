import { useRef, useState } from "react";
import { showFailure } from "../services/questions";

/** A button's `onPress` and `busy`, for work that takes a while, runs once at a time, and says why it failed. */
export function useBusyAction(work, failureTitle) {
  const [busy, setBusy] = useState(false);
  const isRunning = useRef(false);
  async function onPress(...given) {
    if (isRunning.current) return;
    setBusy((isRunning.current = true));
    await work(...given).catch((error) => void showFailure(error, failureTitle));
    setBusy((isRunning.current = false));
  }
  return { busy, onPress };
}
