import {
  useNotificationSchedule,
  useNotificationTaps,
} from "@/hooks/reminders/use-reminder-notifications";

export function ReminderNotifications() {
  useNotificationSchedule();
  useNotificationTaps();
  return null;
}
