import Big from "big.js";

import { formatDecimal, subtractDecimals } from "@/domain/decimal";
import type { LineItem, Part, PartData, PurchaseData } from "@/domain/entities";
import { multiplyCents } from "@/domain/money";
import type { Settings } from "@/domain/settings";

/** A part with its derived quantity, which can be fractional or negative. */
export type StockedPart = Part & { qty: string };

export type StockStatus = "in_stock" | "low" | "out" | "negative";

export type PurchaseKind = "purchase" | "return";

/** The fields that the part form edits. `openingQty` applies to a new part only. */
export type PartInput = Omit<PartData, "importBatchId"> & { openingQty?: string };

export function getStockStatus(qty: string, reorderLevel: string): StockStatus {
  const quantity = new Big(qty);
  if (quantity.lt(0)) return "negative";
  if (quantity.eq(0)) return "out";
  return quantity.lte(reorderLevel) ? "low" : "in_stock";
}

/**
 * Whether a part raises the low-stock alert. `qty` is undefined for a part that was never stocked,
 * which is only a price-list entry unless it has a reorder level.
 */
export function needsReorder(qty: string | undefined, reorderLevel: string): boolean {
  if (qty === undefined) return Number(reorderLevel) > 0;
  return getStockStatus(qty, reorderLevel) !== "in_stock";
}

export function getPurchaseKind({ qty }: PurchaseData): PurchaseKind {
  return Number(qty) < 0 ? "return" : "purchase";
}

export function negateQuantity(qty: string): string {
  return subtractDecimals("0", qty);
}

/** "5.7 qt", or "3" for a part that is counted in pieces. */
export function formatQuantity(qty: string, unit?: string): string {
  return unit ? `${formatDecimal(qty)} ${unit}` : formatDecimal(qty);
}

/** "+12 qt" or "-1" */
export function formatQuantityChange(qty: string, unit?: string): string {
  return `${Number(qty) > 0 ? "+" : ""}${formatQuantity(qty, unit)}`;
}

/** `costCents` plus the default markup, rounded to the cent. */
export function suggestPriceCents(costCents: number, pricing: Settings["pricing"]): number {
  return multiplyCents(costCents, new Big(pricing.partsMarkupPercent).div(100).plus(1).toFixed());
}

/** A line for one unit of `part`. Adding it to a document does not change stock. */
export function createPartLineItem({ id, data }: Part): LineItem {
  return {
    kind: "part",
    description: data.name,
    qty: "1",
    unitCostCents: data.unitCostCents,
    unitPriceCents: data.unitPriceCents,
    taxable: true,
    partNumber: data.partNumber,
    partCondition: "new",
    partId: id,
  };
}
