import { useNavigation } from "@react-navigation/native";

import { Banner } from "@/components/shared/banner";
import { Row } from "@/components/shared/row";
import { useInventoryTotals } from "@/hooks/inventory/use-parts";
import { useReminderCount } from "@/hooks/reminders/use-reminders";
import { formatCount } from "@/utils/text";

export function TodayAlerts() {
  const navigation = useNavigation();
  const lowCount = useInventoryTotals().data?.lowCount ?? 0;
  const { data: dueCount = 0 } = useReminderCount("all");
  // An empty row would still add the screen's gap.
  if (lowCount === 0 && dueCount === 0) return null;

  return (
    <Row gap="sm">
      {lowCount > 0 && (
        <Banner
          grow
          tone="warning"
          icon="inventory-2"
          message={`${formatCount(lowCount, "part")} low`}
          onPress={() => navigation.navigate("Inventory", { filter: "low" })}
        />
      )}
      {dueCount > 0 && (
        <Banner
          grow
          tone="danger"
          icon="notifications"
          message={`${formatCount(dueCount, "service")} due`}
          onPress={() => navigation.navigate("Reminders")}
        />
      )}
    </Row>
  );
}
