/**
 * Where syncing stands: `state` is "readOnly", "decision", "offline", "stuck", "sending" or "upToDate", and `count`
 * is the number of changes that it speaks of.
 */
export function syncStatus({ outbox, sender, connection, readOnly }) {
  const entries = outbox.entries();
  const parked = entries.filter(({ refusal }) => refusal).length + outbox.unreadable().length;
  const stuck = entries.filter(sender.isStuck).length;
  if (readOnly) return { state: "readOnly", count: entries.length };
  if (parked) return { state: "decision", count: parked };
  if (!connection.isOnline()) return { state: "offline", count: entries.length };
  if (stuck) return { state: "stuck", count: stuck };
  return { state: entries.length ? "sending" : "upToDate", count: entries.length };
}
