import { StatRow } from "@/components/shared/stat-row";
import { formatDecimal } from "@/domain/decimal";
import { useReminderCount } from "@/hooks/reminders/use-reminders";

export function ReminderStats() {
  const { data: overdueCount = 0 } = useReminderCount("overdue");
  const { data: dueCount = 0 } = useReminderCount("due");
  const { data: bookedCount = 0 } = useReminderCount("booked");

  return (
    <StatRow
      stats={[
        { label: "Overdue", value: formatDecimal(overdueCount) },
        { label: "Due soon", value: formatDecimal(dueCount) },
        { label: "Booked", value: formatDecimal(bookedCount) },
      ]}
    />
  );
}
