import { useWaiting } from "../../hooks/useWaiting";
import Pill from "../common/Pill";

export const waitingPill = <Pill label="Waiting" icon="time-outline" tone="amber" />;

/** Marks a record, or the value at a `path` in it, that has not reached the server. */
export default function WaitingPill({ kind, id, path }) {
  return useWaiting(kind, id, path) && waitingPill;
}
