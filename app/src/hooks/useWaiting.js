import { touches } from "../sync/entries";
import { useLasting } from "./useLasting";
import { useSynced } from "./useSynced";

/** Whether a record, or the value at a `path` in it, has an edit that is taking a while to reach the server. */
export function useWaiting(kind, id, path = []) {
  const state = useSynced(({ outbox, connection }) => {
    const entries = outbox.entriesFor(kind, id);
    if (!entries.some(({ patch }) => touches(patch, path))) return "sent";
    return connection.isOnline() && !entries[0].refusal ? "sending" : "held";
  });
  return useLasting(state !== "sent") || state === "held";
}
