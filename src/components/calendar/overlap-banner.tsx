import { Banner } from "@/components/shared/banner";
import { formatOverlapWarning } from "@/domain/calendar";
import { filterOverlapping, type TimeInterval } from "@/domain/calendar-layout";
import { toLocalDate } from "@/domain/dates";
import { useVisits } from "@/hooks/schedule/use-visits";

interface OverlapBannerProps {
  interval: TimeInterval;
  /** The job or appointment that `interval` is for. Its stored time is not an overlap. */
  visitId?: string;
}

/** Names the visits that share time with `interval`. Renders nothing if there are none. */
export function OverlapBanner({ interval, visitId }: OverlapBannerProps) {
  const { data: visits = [] } = useVisits({
    startDate: toLocalDate(interval.start),
    endDate: toLocalDate(interval.end),
  });
  const otherVisits = visits.filter(({ id }) => id !== visitId);
  const message = formatOverlapWarning(filterOverlapping(otherVisits, interval));

  return message ? <Banner tone="warning" message={message} /> : null;
}
