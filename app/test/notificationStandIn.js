// expo-notifications, as far as the app uses it. `phone` is what the system would hold.

export const phone = { permission: "granted", scheduled: new Map(), lastTap: null, tapListeners: new Set() };

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();

export const getPermissionsAsync = async () => ({
  granted: phone.permission === "granted",
  canAskAgain: phone.permission !== "denied",
});

export async function requestPermissionsAsync() {
  if (phone.permission === "undetermined") phone.permission = "granted";
}

export const scheduleNotificationAsync = async (request) =>
  void phone.scheduled.set(request.identifier, request);
export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()];
export const cancelScheduledNotificationAsync = async (identifier) => void phone.scheduled.delete(identifier);
export const cancelAllScheduledNotificationsAsync = async () => phone.scheduled.clear();

export const getLastNotificationResponse = () => phone.lastTap;
export const clearLastNotificationResponse = () => void (phone.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  phone.tapListeners.add(listener);
  return { remove: () => phone.tapListeners.delete(listener) };
}
