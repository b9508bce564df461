import type {
  NotificationPermission,
  NotificationsAdapter,
} from "@/adapters/notifications/notifications-adapter";
import type {
  LocalNotification,
  NotificationTarget,
} from "@/domain/maintenance/reminder-notifications";

interface StandInNotifications extends NotificationsAdapter {
  getScheduled(): readonly LocalNotification[];
  /** A request made while the permission is "undetermined" grants it. */
  setPermission(permission: NotificationPermission): void;
  /** The next subscriber receives `target`, as after a tap that launches the app. */
  setLaunchTarget(target: NotificationTarget): void;
  tapNotification(target: NotificationTarget): void;
}

export function createStandInNotifications(): StandInNotifications {
  let permission: NotificationPermission = "undetermined";
  let scheduledNotifications: readonly LocalNotification[] = [];
  let launchTarget: NotificationTarget | undefined;
  let tapListener: ((target: NotificationTarget) => void) | undefined;

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") permission = "granted";
      return permission;
    },
    async replaceScheduled(notifications) {
      scheduledNotifications = notifications.filter(({ at }) => Date.parse(at) > Date.now());
    },
    async clearAll() {
      scheduledNotifications = [];
      launchTarget = undefined;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTarget) listener(launchTarget);
      launchTarget = undefined;
      return () => {
        tapListener = undefined;
      };
    },
    getScheduled: () => scheduledNotifications,
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setLaunchTarget(target) {
      launchTarget = target;
    },
    tapNotification: (target) => tapListener?.(target),
  };
}
