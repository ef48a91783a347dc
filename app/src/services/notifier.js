import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

const CHANNEL = "reminders";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android 13 shows no permission prompt until there is a channel.
const openChannel = async () =>
  Platform.OS === "android" &&
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Event reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });

/** The device's local notifications. `permission()` is "granted", "askable" or "denied". */
export const notifier = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return (granted && "granted") || (canAskAgain ? "askable" : "denied");
  },
  askPermission: () => openChannel().then(() => Notifications.requestPermissionsAsync()),
  showSettings: () => Linking.openSettings(),

  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  async schedule({ id, at, title, body, eventId }) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { eventId } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  clear: () =>
    Promise.all([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ]),

  /** Hears the event's id when a reminder is tapped, also the one that started the app. Returns the way to stop. */
  onTap(listener) {
    function handle(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data.eventId);
    }
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
