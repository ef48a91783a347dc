import { sharedWork } from "../../../rules/sharedWork.js";

export const parkedAmong = sharedWork((entries) => entries.filter(({ refusal }) => refusal));

/**
 * Where syncing stands: `state` is "readOnly", "decision", "offline", "stuck", "sending" or "upToDate", and `count`
 * is the number of changes that it speaks of.
 */
export function syncStatus({ outbox, sender, connection, readOnly }) {
  const entries = outbox.entries();
  const parked = parkedAmong(entries).length + outbox.unreadable().length;
  if (readOnly) return { state: "readOnly", count: entries.length };
  if (parked) return { state: "decision", count: parked };
  if (!connection.isOnline()) return { state: "offline", count: entries.length };
  const stuck = entries.filter(sender.isStuck).length;
  if (stuck) return { state: "stuck", count: stuck };
  return { state: entries.length ? "sending" : "upToDate", count: entries.length };
}
