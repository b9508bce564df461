import { useNavigation } from "@react-navigation/native";

import { Banner } from "@/components/shared/banner";
import { Column } from "@/components/shared/column";
import { Row } from "@/components/shared/row";
import { useInventoryTotals } from "@/hooks/inventory/use-parts";
import { useReminderCount } from "@/hooks/reminders/use-reminders";
import { useIsLargeText } from "@/theme/use-is-large-text";
import { formatCount } from "@/utils/text";

export function TodayAlerts() {
  const navigation = useNavigation();
  const lowCount = useInventoryTotals().data?.lowCount ?? 0;
  const { data: dueCount = 0 } = useReminderCount("all");
  const isLargeText = useIsLargeText();
  // An empty row would still add the screen's gap.
  if (lowCount === 0 && dueCount === 0) return null;

  const Container = isLargeText ? Column : Row;
  return (
    <Container gap="sm">
      {lowCount > 0 && (
        <Banner
          grow={!isLargeText}
          tone="warning"
          icon="inventory-2"
          message={`${formatCount(lowCount, "part")} low`}
          onPress={() => navigation.navigate("Inventory", { filter: "low" })}
        />
      )}
      {dueCount > 0 && (
        <Banner
          grow={!isLargeText}
          tone="danger"
          icon="notifications"
          message={`${formatCount(dueCount, "service")} due`}
          onPress={() => navigation.navigate("Reminders")}
        />
      )}
    </Container>
  );
}
