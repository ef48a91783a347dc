import { useEffect } from "react";
import { AppState } from "react-native";
import { MINUTE } from "../../../rules/dates";
import { openEvent } from "../navigation/eventMoves";
import { notifier } from "../services/notifier";
import { updateReminders } from "../services/reminders";
import { refreshAgenda } from "../sync/keptAgenda";
import { useWorkspace } from "./useSession";
import { useRecords } from "./useSynced";

const TOP_UP_EVERY = 2 * MINUTE;

/** Keeps the reminders in step with each edit, sync and opening, and opens the event of one that is tapped. */
export function useReminders() {
  const workspace = useWorkspace();
  const events = useRecords("event");

  useEffect(updateReminders, [events]);
  useEffect(() => notifier.onTap((eventId) => openEvent(eventId)), []);

  useEffect(() => {
    // A hidden browser tab syncs nothing else, but it still reminds.
    const timer = setInterval(() => refreshAgenda(workspace).then(updateReminders), TOP_UP_EVERY);
    const opening = AppState.addEventListener("change", updateReminders);
    return () => {
      opening.remove();
      clearInterval(timer);
    };
  }, [workspace]);
}
