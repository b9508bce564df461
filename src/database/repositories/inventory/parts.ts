import { and, count, eq } from "drizzle-orm";

import { sumColumn } from "@/database/aggregates";
import { isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import type { Page } from "@/database/page";
import { createRecord, getRecordColumns, updateRecord } from "@/database/records";
import { matchEveryTerm } from "@/database/repositories/search-conditions";
import { jobParts, parts, purchases, stockCounts } from "@/database/schema/inventory";
import { partSummaries } from "@/database/schema/inventory-projections";
import type { PartInput, StockedPart } from "@/domain/inventory/inventory";

import { calculateStockQuantities, recordStockCount } from "./stock";

export interface PartFilter {
  search?: string;
  /** Lists only the parts at or below their reorder level. */
  isLow?: boolean;
}

export interface InventoryTotals {
  partCount: number;
  lowCount: number;
  valueCents: number;
}

/** The tables that a part's quantity is derived from. */
export const stockTables = [parts, purchases, stockCounts, jobParts];

function selectStockedParts(reader: Reader) {
  return reader
    .select({ ...getRecordColumns(parts), qty: partSummaries.qty })
    .from(partSummaries)
    .innerJoin(parts, eq(parts.id, partSummaries.partId));
}

/** Lists parts in name order. */
export function listParts(
  reader: Reader,
  { search = "", isLow }: PartFilter,
  page: Page,
): Promise<StockedPart[]> {
  return selectStockedParts(reader)
    .where(
      and(
        isLow ? eq(partSummaries.isLow, true) : undefined,
        matchEveryTerm(search, partSummaries.searchText),
      ),
    )
    .orderBy(partSummaries.sortKey, partSummaries.partId)
    .limit(page.limit)
    .offset(page.offset);
}

/** Returns the parts among `partIds` that are not deleted. */
export function findStockedParts(
  reader: Reader,
  partIds: readonly string[],
): Promise<StockedPart[]> {
  return selectStockedParts(reader).where(isOneOf(partSummaries.partId, partIds));
}

export async function findStockedPart(reader: Reader, partId: string): Promise<StockedPart | null> {
  const [part] = await findStockedParts(reader, [partId]);
  return part ?? null;
}

export async function getInventoryTotals(reader: Reader): Promise<InventoryTotals> {
  const [totals] = await reader
    .select({
      partCount: count(),
      lowCount: sumColumn(partSummaries.isLow),
      valueCents: sumColumn(partSummaries.valueCents),
    })
    .from(partSummaries);
  return totals;
}

/** Updates the part `partId`, or creates one, with its opening count, when it is undefined. */
export async function savePart(
  tx: Transaction,
  { openingQty = "0", ...data }: PartInput,
  partId?: string,
): Promise<StockedPart> {
  if (partId) {
    const quantities = await calculateStockQuantities(tx, [partId]);
    const part = await updateRecord(tx, "part", partId, data);
    return { ...part, qty: quantities.get(partId) ?? "0" };
  }
  const part = await createRecord(tx, "part", data);
  if (Number(openingQty) !== 0) {
    await recordStockCount(tx, { partId: part.id, countedQty: openingQty });
  }
  return { ...part, qty: openingQty };
}
