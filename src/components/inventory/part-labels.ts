import type { BadgeProps } from "@/components/shared/badge";
import { calculateLineMarginPercent } from "@/domain/billing/line-items";
import { formatPercent } from "@/domain/decimal";
import type { PartData } from "@/domain/entities";
import { getStockStatus, type StockedPart, type StockStatus } from "@/domain/inventory/inventory";

const STATUS_BADGES: Record<StockStatus, BadgeProps> = {
  in_stock: { label: "In stock", tone: "success" },
  low: { label: "Low", tone: "warning" },
  out: { label: "Out", tone: "danger" },
  negative: { label: "Below zero", tone: "danger" },
};

export function getStockBadge({ qty, data }: StockedPart): BadgeProps {
  return STATUS_BADGES[getStockStatus(qty, data.reorderLevel)];
}

/** "Cost each", or "$4.50 per qt" for a part that has a unit. */
export function formatPerUnit(subject: string, unit: string | undefined): string {
  return unit ? `${subject} per ${unit}` : `${subject} each`;
}

/** "48%", or undefined when the part lacks a cost or a price. */
export function formatPartMargin(part: PartData): string | undefined {
  const marginPercent = calculateLineMarginPercent(part);
  return marginPercent === null ? undefined : formatPercent(marginPercent);
}
