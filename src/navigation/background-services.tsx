import { LogoPrefetcher } from "@/components/documents/logo-prefetcher";
import { PhotoRecovery } from "@/components/media/photo-recovery";
import { ReminderNotifications } from "@/components/reminders/reminder-notifications";
import { LiveUpdates } from "@/components/sync/live-updates";
import { TimerKeepAwake } from "@/components/time/timer-keep-awake";

/** Mounts the work that runs on every screen while an account is open. Nothing here is visible. */
export function BackgroundServices() {
  return (
    <>
      <ReminderNotifications />
      <TimerKeepAwake />
      <LogoPrefetcher />
      <PhotoRecovery />
      <LiveUpdates />
    </>
  );
}
