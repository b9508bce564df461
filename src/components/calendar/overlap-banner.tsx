import { Banner } from "@/components/shared/banner";
import { toLocalDate } from "@/domain/dates";
import { isJobDone } from "@/domain/jobs/jobs";
import { formatOverlapWarning } from "@/domain/schedule/calendar";
import { filterOverlapping, type TimeInterval } from "@/domain/schedule/calendar-layout";
import { useVisits } from "@/hooks/schedule/use-visits";

interface OverlapBannerProps {
  interval: TimeInterval;
  /** The job or appointment that `interval` is for. Its stored time is not an overlap. */
  visitId?: string;
}

/** Names the unfinished visits that share time with `interval`, if there are any. */
export function OverlapBanner({ interval, visitId }: OverlapBannerProps) {
  const { data: visits = [] } = useVisits({
    startDate: toLocalDate(interval.start),
    endDate: toLocalDate(interval.end),
  });
  const otherVisits = visits.filter(({ id, status }) => id !== visitId && !isJobDone(status));
  const message = formatOverlapWarning(filterOverlapping(otherVisits, interval));

  return message ? <Banner tone="warning" message={message} /> : null;
}
