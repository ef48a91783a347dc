import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { guardUnsentWork } from "../services/host";
import { refreshUser } from "../services/session";
import { keepReady } from "../sync/keptReady";
import { useWhileVisible } from "./useRead";
import { useWorkspace } from "./useSession";
import { useSynced } from "./useSynced";

const KEEP_READY_EVERY = 60_000;

/** What goes on behind every screen while someone is signed in. */
export function useBackgroundSync() {
  const workspace = useWorkspace();
  const hasUnsent = useSynced(({ outbox }) => outbox.entries().length > 0);

  useEffect(() => (hasUnsent ? guardUnsentWork() : undefined), [hasUnsent]);

  useEffect(() => {
    const subscription = addNetworkStateListener(() => workspace.connection.check());
    return () => subscription.remove();
  }, [workspace]);

  async function catchUp() {
    await keepReady(workspace);
    if (workspace.connection.isOnline()) await refreshUser().catch(() => {});
  }
  useWhileVisible(catchUp, workspace, KEEP_READY_EVERY);
}
