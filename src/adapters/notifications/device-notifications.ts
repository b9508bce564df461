import { Mutex } from "async-mutex";
import * as Notifications from "expo-notifications";

import type { LocalNotification } from "@/domain/maintenance/reminder-notifications";

import type { NotificationPermission, NotificationsAdapter } from "./notifications-adapter";

const CHANNEL_ID = "service-reminders";

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

/** Android 13 shows its permission prompt only after a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Service reminders",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleNotification({ at, title, body, target }: LocalNotification): Promise<void> {
  const date = new Date(at);
  if (date.getTime() <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { ...target } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

export function createDeviceNotifications(): NotificationsAdapter {
  // Interleaved replacements would schedule duplicates, or add to a schedule that was just cleared.
  const scheduleMutex = new Mutex();

  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    replaceScheduled: (notifications) =>
      scheduleMutex.runExclusive(async () => {
        await createChannel();
        await Notifications.cancelAllScheduledNotificationsAsync();
        for (const notification of notifications) {
          await scheduleNotification(notification);
        }
      }),

    clearAll: () =>
      scheduleMutex.runExclusive(async () => {
        Notifications.clearLastNotificationResponse();
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const vehicleId = notification.request.content.data?.vehicleId;
        listener(typeof vehicleId === "string" ? { vehicleId } : {});
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
