import type { IconName } from "@/components/shared/icon";
import { ListRow } from "@/components/shared/list-row";
import type { StockMovement } from "@/database/repositories/inventory/stock-history";
import { formatShortDate } from "@/domain/date-format";
import { toLocalDate } from "@/domain/dates";
import {
  formatQuantity,
  formatQuantityChange,
  getPurchaseKind,
  negateQuantity,
} from "@/domain/inventory/inventory";
import { formatMoney } from "@/domain/money";
import { useToday } from "@/hooks/time/use-today";
import type { Tone } from "@/theme/colors";
import { joinDetails } from "@/utils/text";

import { formatPerUnit } from "./part-labels";

const PURCHASE_STYLES = {
  purchase: { title: "Bought", icon: "add-shopping-cart", tone: "success" },
  return: { title: "Returned", icon: "assignment-return", tone: "warning" },
} as const;

interface MovementDescription {
  title: string;
  icon: IconName;
  tone: Tone;
  changeQty: string;
  detail?: string;
  caption?: string;
}

interface StockMovementRowProps {
  movement: StockMovement;
  unit?: string;
  onPress: () => void;
}

function describeMovement(movement: StockMovement, unit?: string): MovementDescription {
  switch (movement.kind) {
    case "purchase":
      return {
        ...PURCHASE_STYLES[getPurchaseKind(movement.data)],
        changeQty: movement.data.qty,
        detail: movement.supplier?.data.name,
        caption: formatPerUnit(formatMoney(movement.data.unitCostCents), unit),
      };
    case "count":
      return {
        title: `Counted ${formatQuantity(movement.data.countedQty, unit)}`,
        icon: "fact-check",
        tone: "neutral",
        changeQty: movement.data.adjustmentQty,
        detail: movement.data.notes,
      };
    case "use":
      return {
        title: movement.job?.deletedAt ? "Used on a deleted job" : "Used on a job",
        icon: "build",
        tone: "info",
        changeQty: negateQuantity(movement.data.qty),
        detail: movement.job?.data.title,
      };
  }
}

export function StockMovementRow({ movement, unit, onPress }: StockMovementRowProps) {
  const today = useToday();
  const { title, icon, tone, changeQty, detail, caption } = describeMovement(movement, unit);
  const date = movement.data.date ?? toLocalDate(movement.createdAt);

  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={title}
      subtitle={joinDetails([formatShortDate(date, today), detail])}
      value={formatQuantityChange(changeQty, unit)}
      valueCaption={caption}
      unsynced={movement.syncState !== "synced"}
      onPress={onPress}
    />
  );
}
