import { StatRow } from "@/components/shared/stat-row";
import { getPeriodRange, type LocalDate, type Period } from "@/domain/dates";
import { formatHours } from "@/domain/schedule/time-entries";
import { useTimeTotals } from "@/hooks/time/use-time-entries";
import { formatFigure } from "@/utils/text";

interface TimeStatsProps {
  today: LocalDate;
}

function useHoursText(today: LocalDate, period: Period): string {
  const { data: totals } = useTimeTotals(getPeriodRange(today, period));
  return formatFigure(totals?.minutes, formatHours);
}

export function TimeStats({ today }: TimeStatsProps) {
  const stats = [
    { label: "Today", value: useHoursText(today, "day") },
    { label: "This week", value: useHoursText(today, "week") },
    { label: "This month", value: useHoursText(today, "month") },
  ];

  return <StatRow stats={stats} />;
}
