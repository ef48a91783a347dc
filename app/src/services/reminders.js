import pLimit from "p-limit";
import { reconcileReminders } from "../../../rules/calendar/reminders";
import { createStore } from "../utils/store";
import { notifier } from "./notifier";
import { sessionStore } from "./session";

/** The notifier's permission, once it is known. */
export const reminderPermission = createStore(undefined);

const inTurn = pLimit(1);

async function reconcile() {
  const { isRestored, user, workspace } = sessionStore.get();
  if (isRestored && !user) return notifier.clear();
  // A session that only ran out keeps its reminders, as it keeps its cache.
  if (!workspace) return;
  const permission = await notifier.permission();
  reminderPermission.set(permission);
  await reconcileReminders(notifier, permission === "granted" ? workspace.list("event") : [], Date.now());
}

/** Brings the device's reminders in line with its events. One that the system refuses is tried again next time. */
export function updateReminders() {
  if (inTurn.pendingCount === 0) inTurn(reconcile).catch(() => {});
}

sessionStore.listen(updateReminders);

/** Asks for permission, unless the person has already answered. */
export async function offerReminders() {
  if (reminderPermission.get() !== "askable") return;
  await notifier.askPermission();
  updateReminders();
}
