import dayjs from "dayjs";

import { StatRow } from "@/components/shared/stat-row";
import { formatTime } from "@/domain/date-format";
import type { LocalDate } from "@/domain/dates";
import type { Job } from "@/domain/entities";
import { isJobDone } from "@/domain/jobs";
import { formatWholeDollars } from "@/domain/money";
import { useCollectedCents } from "@/hooks/billing/use-invoices";
import { formatCount } from "@/utils/text";

interface TodayStatsProps {
  today: LocalDate;
  stops: Job[];
}

export function TodayStats({ today, stops }: TodayStatsProps) {
  const { data: collectedCents } = useCollectedCents(today);
  const doneCount = stops.filter(({ data }) => isJobDone(data.status)).length;
  const nextStopAt = stops.find(({ data }) => data.status === "scheduled")?.data.scheduledAt;

  return (
    <StatRow
      stats={[
        {
          value: dayjs(today).format("ddd, MMM D"),
          label:
            stops.length > 0
              ? `${doneCount} of ${formatCount(stops.length, "stop")} done`
              : "No stops",
        },
        ...(nextStopAt ? [{ value: formatTime(nextStopAt), label: "Next stop" }] : []),
        {
          value: collectedCents === undefined ? "–" : formatWholeDollars(collectedCents),
          label: "Collected",
        },
      ]}
    />
  );
}
