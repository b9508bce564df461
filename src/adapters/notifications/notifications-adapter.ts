import type {
  LocalNotification,
  NotificationTarget,
} from "@/domain/maintenance/reminder-notifications";

/** "undetermined" means that the system will still show its prompt. */
export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface NotificationsAdapter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Cancels what is scheduled, then schedules those of `notifications` that are in the future. */
  replaceScheduled(notifications: readonly LocalNotification[]): Promise<void>;
  /** Removes scheduled and delivered notifications, and a tap that has not been handled. */
  clearAll(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
