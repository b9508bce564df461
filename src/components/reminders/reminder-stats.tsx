import { StatRow } from "@/components/shared/stat-row";
import { formatDecimal } from "@/domain/decimal";
import { useReminderCount } from "@/hooks/reminders/use-reminders";
import { formatFigure } from "@/utils/text";

export function ReminderStats() {
  const { data: overdueCount } = useReminderCount("overdue");
  const { data: dueCount } = useReminderCount("due");
  const { data: bookedCount } = useReminderCount("booked");

  return (
    <StatRow
      stats={[
        { label: "Overdue", value: formatFigure(overdueCount, formatDecimal) },
        { label: "Due soon", value: formatFigure(dueCount, formatDecimal) },
        { label: "Booked", value: formatFigure(bookedCount, formatDecimal) },
      ]}
    />
  );
}
