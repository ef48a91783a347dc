import { useLasting } from "./useLasting";
import { useSynced } from "./useSynced";

/** The state in sync/syncStatus.js, except that sending which is over in a moment counts as up to date. */
export function useSyncState() {
  const state = useSynced((workspace) => workspace.status().state);
  const isSlow = useLasting(state !== "upToDate");
  return state === "sending" && !isSlow ? "upToDate" : state;
}
