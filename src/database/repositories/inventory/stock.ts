import { sql } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { defineBulkQuery } from "@/database/prepared-query";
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

const selectStockSums = defineBulkQuery(
  { partId: sql<string>`part_id`, scaledQty: sql<number>`sum(change)` },
  (selection) => {
    const changes = STOCK_SOURCES.map(
      ({ table, sign }) => sql`
        select ${table.partId}, ${sign} * sum(${table.scaledQty}) as change from ${table}
        where ${isOneOf(table.partId, sql.placeholder("partIds"))} and ${isNotDeleted(table)}
        group by ${table.partId}`,
    );
    return selection.from(sql`(${sql.join(changes, sql` union all `)})`).groupBy(sql`part_id`);
  },
);

/** Sums stock from its source records, by part id. A part that never moved has no entry. */
export async function calculateStockQuantities(
  reader: Reader,
  partIds: readonly string[],
): Promise<Map<string, string>> {
  const sums = await selectStockSums(reader, { partIds });
  // The quotient of two integers prints exactly if it has at most 15 significant digits.
  return new Map(sums.map(({ partId, scaledQty }) => [partId, String(scaledQty / QUANTITY_SCALE)]));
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
