import { notifier } from "../../services/notifier";
import { offerReminders, reminderPermission } from "../../services/reminders";
import { useStore } from "../../utils/store";
import Banner from "../common/Banner";

const banners = {
  askable: {
    icon: "notifications-outline",
    tone: "blue",
    text: "Turn on reminders for this device",
    onPress: offerReminders,
  },
  denied: {
    icon: "notifications-off-outline",
    tone: "amber",
    text: "Reminders are off: notifications are blocked",
    onPress: () => notifier.showSettings(),
  },
};

export default function RemindersBanner() {
  const banner = banners[useStore(reminderPermission)];
  return banner ? <Banner {...banner} /> : null;
}
