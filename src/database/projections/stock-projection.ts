import { calculateStockQuantities } from "@/database/repositories/inventory/stock";
import { jobParts, parts, purchases, stockCounts } from "@/database/schema/inventory";
import { partSummaries } from "@/database/schema/inventory-projections";
import { needsReorder } from "@/domain/inventory/inventory";
import { multiplyCents } from "@/domain/money";
import { buildSearchText, buildSortKey } from "@/domain/search";

import type { Projection } from "./projection";
import { insertRows } from "./projection-rows";
import { defineSourceQuery, type SourceRecord } from "./source-query";

const findParts = defineSourceQuery("part");

function buildPartSummary(
  { id, data }: SourceRecord<"part">,
  stockQty: string | undefined,
): typeof partSummaries.$inferInsert {
  const qty = stockQty ?? "0";
  return {
    partId: id,
    qty,
    isLow: needsReorder(stockQty, data.reorderLevel),
    valueCents: Math.max(multiplyCents(data.unitCostCents, qty), 0),
    sortKey: buildSortKey(data.name),
    searchText: buildSearchText([data.name, data.partNumber]),
  };
}

export const stockProjection: Projection = {
  keyColumns: [parts.id, purchases.partId, stockCounts.partId, jobParts.partId],
  rebuildColumn: parts.id,
  outputColumns: [partSummaries.partId],
  async writeRows(tx, keys) {
    const partRecords = await findParts(tx, keys);
    const quantities = await calculateStockQuantities(tx, keys);
    const summaries = partRecords.map((part) => buildPartSummary(part, quantities.get(part.id)));
    await insertRows(tx, partSummaries, summaries);
  },
};
