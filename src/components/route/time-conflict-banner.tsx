import { Banner } from "@/components/shared/banner";
import type { Stop } from "@/database/repositories/route-plans";
import { formatTime } from "@/domain/date-format";
import { findTimeConflict } from "@/domain/stops";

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
  const summary =
    conflicts.length === 1
      ? `Your ${formatTime(stop.start)} now comes after your ${formatTime(laterStop.start)}.`
      : `${conflicts.length} stops now come after ones booked later.`;

  return (
    <Banner
      tone="warning"
      icon="schedule"
      message={`${summary} No times were changed. Tap a stop to reschedule it.`}
    />
  );
}
