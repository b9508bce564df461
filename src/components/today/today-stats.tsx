import dayjs from "dayjs";

import { getDistanceStat } from "@/components/route/distance-stat";
import { type Stat, StatRow } from "@/components/shared/stat-row";
import type { Stop } from "@/database/repositories/schedule/route-plans";
import { formatTime } from "@/domain/date-format";
import type { LocalDate } from "@/domain/dates";
import { formatWholeDollars } from "@/domain/money";
import { filterOpenStops } from "@/domain/schedule/stops";
import { useCollectedCents } from "@/hooks/billing/use-invoices";
import { formatCount, formatFigure } from "@/utils/text";

interface TodayStatsProps {
  today: LocalDate;
  /** Undefined until the stops have loaded. */
  stops: readonly Stop[] | undefined;
}

function getNextStopStat(stops: readonly Stop[]): Stat | undefined {
  const nextStop = stops.find(({ status }) => status === "scheduled");
  return nextStop && { value: formatTime(nextStop.start), label: "Next stop" };
}

function formatStopProgress(stops: readonly Stop[]): string {
  if (stops.length === 0) return "No stops";
  const doneCount = stops.length - filterOpenStops(stops).length;
  return `${doneCount} of ${formatCount(stops.length, "stop")} done`;
}

export function TodayStats({ today, stops }: TodayStatsProps) {
  const { data: collectedCents } = useCollectedCents(today);
  const stats = [
    {
      value: dayjs(today).format("ddd, MMM D"),
      label: stops ? formatStopProgress(stops) : "Today's date",
    },
    stops && (getDistanceStat(stops) ?? getNextStopStat(stops)),
    { value: formatFigure(collectedCents, formatWholeDollars), label: "Collected" },
  ];

  return <StatRow stats={stats.filter((stat) => stat !== undefined)} />;
}
