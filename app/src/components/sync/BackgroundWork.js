import { useBackgroundSync } from "../../hooks/useBackgroundSync";

/** Draws nothing. The hooks that run behind every screen live here, so that their updates redraw no screen. */
export default function BackgroundWork() {
  useBackgroundSync();
  return null;
}
