import { Banner } from "@/components/shared/banner";
import type { Stop } from "@/database/repositories/schedule/route-plans";
import { findTimeConflict } from "@/domain/schedule/stops";

interface TimeConflictBannerProps {
  stops: readonly Stop[];
}

/** Renders nothing while the order of `stops` agrees with their booked times. */
export function TimeConflictBanner({ stops }: TimeConflictBannerProps) {
  const conflicts = stops.flatMap((stop) => {
    const laterStop = findTimeConflict(stops, stop);
    return laterStop ? { stop, laterStop } : [];
  });
  if (conflicts.length === 0) return null;

  const [{ stop, laterStop }] = conflicts;
  const message =
    conflicts.length === 1
      ? `Stop ${stop.stopNumber} is booked before stop ${laterStop.stopNumber}. Tap the stop to reschedule.`
      : `${conflicts.length} stops are booked out of order. Tap a stop to reschedule.`;

  return <Banner tone="warning" icon="schedule" message={message} />;
}
