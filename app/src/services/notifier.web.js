import { createSignal } from "../sync/signal";
import { ask } from "./questions";

// A long timer stands still while the computer sleeps, so the clock is read again this often.
const LONGEST_WAIT = 30_000;

const timers = new Map();
const shown = new Set();
const taps = createSignal();

// Android's browsers have the constructor but refuse it.
const isSupported = "Notification" in window && !/Android/.test(navigator.userAgent);

function show({ id, title, body, eventId }) {
  // With one tag, several open tabs show one notification.
  const notification = new Notification(title, { body, tag: id, requireInteraction: true });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    taps.emit(eventId);
  };
}

function schedule(reminder) {
  const wait = reminder.at - Date.now();
  timers.delete(reminder.id);
  if (wait <= 0) show(reminder);
  else
    timers.set(
      reminder.id,
      setTimeout(() => schedule(reminder), Math.min(wait, LONGEST_WAIT)),
    );
}

function cancel(id) {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

export const notifier = {
  permission: () => (isSupported ? Notification.permission.replace("default", "askable") : "denied"),
  askPermission: () => Notification.requestPermission(),
  showSettings: () =>
    ask({
      title: "Reminders are off",
      icon: "notifications-off-outline",
      tone: "amber",
      message: isSupported
        ? "Allow notifications for this site, from the icon beside the browser's address bar. Reminders then appear while a Quittance tab is open."
        : "This browser cannot show reminders. The phone app and a desktop browser can.",
      answers: [{ label: "OK" }],
    }),
  scheduledIds: () => [...timers.keys()],
  schedule,
  cancel,
  clear() {
    for (const id of timers.keys()) cancel(id);
    for (const notification of shown) notification.close();
  },
  onTap: taps.listen,
};
