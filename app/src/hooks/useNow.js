import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { presentAt } from "../../../rules/calendar/agenda";
import { MINUTE } from "../../../rules/dates";

const LOOK_EVERY = 10_000;

let latest = {};

function present() {
  const minute = Math.floor(Date.now() / MINUTE);
  if (minute !== latest.minute) latest = { minute, ...presentAt(minute * MINUTE) };
  return latest;
}

function onTick(listener) {
  const timer = setInterval(listener, LOOK_EVERY);
  const appState = AppState.addEventListener("change", listener);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** The present as `{ instant, today }`, to the minute. */
export const useNow = () => useSyncExternalStore(onTick, present);
