import { Badge, type BadgeProps } from "@/components/shared/badge";
import { getStockStatus, type StockedPart, type StockStatus } from "@/domain/inventory";

const STATUS_BADGES: Record<StockStatus, BadgeProps> = {
  in_stock: { label: "In stock", tone: "success" },
  low: { label: "Low", tone: "warning" },
  out: { label: "Out", tone: "danger" },
  negative: { label: "Below zero", tone: "danger" },
};

interface StockBadgeProps {
  part: StockedPart;
}

export function getStockBadgeProps({ qty, data }: StockedPart): BadgeProps {
  return STATUS_BADGES[getStockStatus(qty, data.reorderLevel)];
}

export function StockBadge({ part }: StockBadgeProps) {
  return <Badge {...getStockBadgeProps(part)} />;
}
