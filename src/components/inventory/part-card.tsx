import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { Badge } from "@/components/shared/badge";
import { RecordCard } from "@/components/shared/record-card";
import { formatQuantity, type StockedPart } from "@/domain/inventory/inventory";
import { formatMoney } from "@/domain/money";
import { joinDetails } from "@/utils/text";

import { formatPartMargin, getStockBadge } from "./part-labels";

interface PartCardProps {
  part: StockedPart;
}

export const PartCard = memo(function PartCard({ part }: PartCardProps) {
  const navigation = useNavigation();
  const { name, unit, unitPriceCents } = part.data;
  const badge = getStockBadge(part);
  const margin = formatPartMargin(part.data);

  return (
    <RecordCard
      tone={badge.tone}
      title={name}
      subtitle={joinDetails([
        formatMoney(unitPriceCents),
        margin && `${margin} margin`,
        `Reorder at ${formatQuantity(part.data.reorderLevel)}`,
      ])}
      value={formatQuantity(part.qty, unit)}
      badge={badge.tone !== "success" && <Badge {...badge} />}
      unsynced={part.syncState !== "synced"}
      onPress={() => navigation.navigate("PartDetail", { partId: part.id })}
    />
  );
});
