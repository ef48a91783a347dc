import { createContext, use, useSyncExternalStore } from "react";
import { useWorkspace } from "./useSession";

export const ChangesContext = createContext();

/** The way to listen for the workspace's changes, as the screen around passes them on (see ScreenFrame). */
export function useChanges() {
  const { onChange } = useWorkspace();
  return use(ChangesContext) ?? onChange;
}

/** Follows something in the workspace. `select` must give the same value for as long as nothing changes. */
export function useSynced(select) {
  const workspace = useWorkspace();
  return useSyncExternalStore(useChanges(), () => select(workspace));
}

export const useRecord = (kind, id) => useSynced((workspace) => workspace.get(kind, id));

export const useRecords = (kind, caseId) => useSynced((workspace) => workspace.list(kind, caseId));

export const useIsOnline = () => useSynced(({ connection }) => connection.isOnline());

export const useEntries = () => useSynced(({ outbox }) => outbox.entries());
