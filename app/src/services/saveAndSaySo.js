import { afterPaint } from "./afterPaint";
import { showToast } from "./toast";

/** Runs a form's `save`, and paints "Saved" before the screens redraw for it. */
export const saveAndSaySo = (workspace, save) =>
  workspace.beforeRedrawing(async () => {
    const saved = await save();
    showToast("Saved");
    await afterPaint();
    return saved;
  });
