import { useNavigation } from "@react-navigation/native";

import { Banner } from "@/components/shared/banner";
import { useInventoryTotals } from "@/hooks/inventory/use-parts";
import { formatCount } from "@/utils/text";

/** Opens the low-stock list. Renders nothing while no part is low. */
export function LowStockAlert() {
  const navigation = useNavigation();
  const lowCount = useInventoryTotals().data?.lowCount ?? 0;
  if (lowCount === 0) return null;

  return (
    <Banner
      grow
      tone="warning"
      icon="inventory-2"
      message={`${formatCount(lowCount, "part")} low`}
      onPress={() => navigation.navigate("Inventory", { filter: "low" })}
    />
  );
}
