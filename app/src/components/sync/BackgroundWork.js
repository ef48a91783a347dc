import { useBackgroundSync } from "../../hooks/useBackgroundSync";
import { useReminders } from "../../hooks/useReminders";

/** Draws nothing. The hooks that run behind every screen live here, so that their updates redraw no screen. */
export default function BackgroundWork() {
  useBackgroundSync();
  useReminders();
  return null;
}
