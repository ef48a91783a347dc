import { NavigationContext } from "@react-navigation/native";
import { createContext, use, useEffect } from "react";
import { AppState } from "react-native";
import useLatestCallback from "use-latest-callback";
import { useWorkspace } from "./useSession";
import { useIsOnline, useSynced } from "./useSynced";

const REVALIDATE_EVERY = 10_000;

/** True within something that is out of sight, where no navigator says so. */
export const PutAwayContext = createContext(false);

/** Runs `work` now, on focus, on reconnect and at intervals, but only while the screen is visible. */
export function useWhileVisible(work, key, interval = REVALIDATE_EVERY) {
  const navigation = use(NavigationContext);
  const isPutAway = use(PutAwayContext);
  const isOnline = useIsOnline();
  // Not useEffectEvent, which React 19.2 never updates inside a memo component.
  const run = useLatestCallback(() => {
    if (AppState.currentState !== "background" && navigation?.isFocused() !== false) work();
  });

  useEffect(() => {
    if (isPutAway) return undefined;
    // After the first paint, which comes from the cache.
    const first = setTimeout(run, 30);
    const timer = setInterval(run, interval);
    const appState = AppState.addEventListener("change", run);
    const stopListening = navigation?.addListener("focus", () => setTimeout(run, 30));
    return () => {
      clearTimeout(first);
      clearInterval(timer);
      appState.remove();
      stopListening?.();
    };
  }, [key, interval, isOnline, isPutAway, navigation, run]);
}

/** What is known of a read (see sync/reader.js). `summary` is undefined until it has been fetched once. */
export function useReadState(read) {
  const workspace = useWorkspace();
  const summary = useSynced(() => workspace.summaryOf(read));
  const error = useSynced(() => workspace.errorOf(read));
  return { summary, error, retry: () => workspace.sendNow().then(() => workspace.refresh(read)) };
}

/** Keeps a read fresh while its screen is visible. Its records arrive through useRecord and useRecords. */
export function useRead(read) {
  const workspace = useWorkspace();
  const { group } = read;
  useEffect(() => void workspace.markUsed({ group }), [workspace, group]);
  useWhileVisible(() => workspace.refresh(read), read.key);
  return useReadState(read);
}
