import Big from "big.js";
import { and, sql } from "drizzle-orm";

import { sumColumn } from "@/database/aggregates";
import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { createOrUpdateRecord, createRecord, getRecord, updateRecord } from "@/database/records";
import { jobParts, purchases, QUANTITY_SCALE, stockCounts } from "@/database/schema/inventory";
import { toLocalDate } from "@/domain/dates";
import { subtractDecimals } from "@/domain/decimal";
import type { Purchase, PurchaseData, StockCount, StockCountData } from "@/domain/entities";

const STOCK_SOURCES = [
  { table: stockCounts, sign: 1 },
  { table: purchases, sign: 1 },
  { table: jobParts, sign: -1 },
];

export interface PurchaseInput extends PurchaseData {
  /** Makes `unitCostCents` the part's cost from now on. */
  updatesPartCost?: boolean;
}

export type StockCountInput = Pick<StockCountData, "partId" | "countedQty" | "notes">;

/** Sums stock from its source records, by part id. A part that never moved has no entry. */
export async function calculateStockQuantities(
  reader: Reader,
  partIds: readonly string[],
): Promise<Map<string, string>> {
  const quantities = new Map<string, string>();
  for (const { table, sign } of STOCK_SOURCES) {
    const sums = await reader
      .select({
        partId: sql<string>`${table.partId}`,
        scaledQty: sumColumn(table.scaledQty),
      })
      .from(table)
      .where(and(isOneOf(table.partId, partIds), isNotDeleted(table)))
      .groupBy(table.partId);
    for (const { partId, scaledQty } of sums) {
      const change = new Big(scaledQty).times(sign).div(QUANTITY_SCALE);
      quantities.set(partId, change.plus(quantities.get(partId) ?? 0).toFixed());
    }
  }
  return quantities;
}

/** Updates the purchase `purchaseId`, or creates one when it is undefined. */
export async function savePurchase(
  tx: Transaction,
  { updatesPartCost, ...data }: PurchaseInput,
  purchaseId?: string,
): Promise<Purchase> {
  const { partId, unitCostCents } = data;
  const part = await getRecord(tx, "part", partId);
  if (updatesPartCost && part.data.unitCostCents !== unitCostCents) {
    await updateRecord(tx, "part", partId, { unitCostCents });
  }
  return createOrUpdateRecord(tx, "purchase", data, purchaseId);
}

/** Stores the difference from the derived stock, so that a use on another device still applies. */
export async function recordStockCount(
  tx: Transaction,
  input: StockCountInput,
): Promise<StockCount> {
  const quantities = await calculateStockQuantities(tx, [input.partId]);
  return createRecord(tx, "stockCount", {
    ...input,
    date: toLocalDate(tx.getNow()),
    adjustmentQty: subtractDecimals(input.countedQty, quantities.get(input.partId) ?? "0"),
  });
}
