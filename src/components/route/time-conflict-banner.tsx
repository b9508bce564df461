import { Banner } from "@/components/shared/banner";
import type { Stop } from "@/database/repositories/schedule/route-plans";
import { formatTime } from "@/domain/date-format";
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
      ? `Stop ${stop.stopNumber} is still booked for ${formatTime(stop.start)}, before stop ${laterStop.stopNumber}. Tap its row to reschedule.`
      : `${conflicts.length} stops are still booked for earlier times. Tap their rows to reschedule.`;

  return <Banner tone="warning" icon="schedule" message={message} />;
}
