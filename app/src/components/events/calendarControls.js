import DateField from "../forms/DateField";
import ReminderField from "./ReminderField";
import TimeField from "./TimeField";
import ZoneField from "./ZoneField";

/** See forms/fieldControls.js. */
export const calendarControls = {
  clockTime: { Control: TimeField, isLine: true },
  dueDay: { Control: DateField, isLine: true },
  minutesBefore: { Control: ReminderField },
  timeZone: { Control: ZoneField },
};
