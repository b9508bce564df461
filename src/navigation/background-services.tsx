import { CalendarMirrorService } from "@/components/calendar/calendar-mirror-service";
import { LogoPrefetcher } from "@/components/documents/logo-prefetcher";
import { PhotoRecovery } from "@/components/media/photo-recovery";
import { TripRecorder } from "@/components/mileage/trip-recorder";
import { ReminderNotifications } from "@/components/reminders/reminder-notifications";
import { GeocodePrefetcher } from "@/components/route/geocode-prefetcher";
import { LiveUpdates } from "@/components/sync/live-updates";
import { TimerKeepAwake } from "@/components/time/timer-keep-awake";

/** Mounts the work that runs on every screen while an account is open. Nothing here is visible. */
export function BackgroundServices() {
  return (
    <>
      <CalendarMirrorService />
      <TripRecorder />
      <GeocodePrefetcher />
      <ReminderNotifications />
      <TimerKeepAwake />
      <LogoPrefetcher />
      <PhotoRecovery />
      <LiveUpdates />
    </>
  );
}
