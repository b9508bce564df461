import { useCalendarReconciliation } from "@/hooks/calendar/use-calendar-reconciliation";
import { useLogoPrefetch } from "@/hooks/documents/use-logo-prefetch";
import { usePhotoRecovery } from "@/hooks/media/use-photo-recovery";
import { useTripRecorder } from "@/hooks/mileage/use-trip-recorder";
import {
  useNotificationSchedule,
  useNotificationTaps,
} from "@/hooks/reminders/use-reminder-notifications";
import { useGeocodePrefetch } from "@/hooks/route/use-geocode-prefetch";
import { useLiveUpdates } from "@/hooks/sync/use-live-updates";
import { useTimerKeepAwake } from "@/hooks/time/use-timer-keep-awake";

/** Runs the effects that are active on every screen while an account is open. */
export function BackgroundServices() {
  useCalendarReconciliation();
  useTripRecorder();
  useGeocodePrefetch();
  useNotificationSchedule();
  useNotificationTaps();
  useTimerKeepAwake();
  useLogoPrefetch();
  usePhotoRecovery();
  useLiveUpdates();

  return null;
}
