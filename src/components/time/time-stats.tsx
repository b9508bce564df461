import { StatRow } from "@/components/shared/stat-row";
import { formatDuration } from "@/domain/date-format";
import { getPeriodRange, type LocalDate, type Period } from "@/domain/dates";
import { useTimeTotals } from "@/hooks/time/use-time-entries";
import { formatFigure } from "@/utils/text";

interface TimeStatsProps {
  today: LocalDate;
}

function useDurationText(today: LocalDate, period: Period): string {
  const { data: totals } = useTimeTotals(getPeriodRange(today, period));
  return formatFigure(totals?.minutes, formatDuration);
}

export function TimeStats({ today }: TimeStatsProps) {
  const stats = [
    { label: "Today", value: useDurationText(today, "day") },
    { label: "This week", value: useDurationText(today, "week") },
    { label: "This month", value: useDurationText(today, "month") },
  ];

  return <StatRow stats={stats} />;
}
