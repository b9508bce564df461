import { LowStockAlert } from "@/components/inventory/low-stock-alert";
import { ServicesDueAlert } from "@/components/reminders/services-due-alert";
import { Row } from "@/components/shared/row";
import { useInventoryTotals } from "@/hooks/inventory/use-parts";
import { useReminderCount } from "@/hooks/reminders/use-reminders";

export function TodayAlerts() {
  const lowCount = useInventoryTotals().data?.lowCount;
  const dueCount = useReminderCount("all").data;
  // An empty row would still add the screen's gap.
  if (!lowCount && !dueCount) return null;

  return (
    <Row gap="sm">
      <LowStockAlert />
      <ServicesDueAlert />
    </Row>
  );
}
