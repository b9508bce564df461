import type { Transaction } from "@/database/database";
import { calculateStockQuantities } from "@/database/repositories/inventory/stock";
import { jobParts, parts, purchases, stockCounts } from "@/database/schema/inventory";
import { partSummaries } from "@/database/schema/inventory-projections";
import { needsReorder } from "@/domain/inventory/inventory";
import { multiplyCents } from "@/domain/money";
import { buildSearchText, buildSortKey } from "@/domain/search";

import type { Projection } from "./projection";
import { insertRows } from "./projection-rows";
import { defineRecordProjection, type SourceRecord } from "./record-projection";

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

async function insertPartSummaries(
  tx: Transaction,
  records: SourceRecord<"part">[],
): Promise<void> {
  const partIds = records.map(({ id }) => id);
  const quantities = await calculateStockQuantities(tx, partIds);
  const summaries = records.map((part) => buildPartSummary(part, quantities.get(part.id)));
  await insertRows(tx, partSummaries, summaries);
}

export const stockProjection: Projection = {
  ...defineRecordProjection({
    entity: "part",
    outputColumn: partSummaries.partId,
    writeRecordRows: insertPartSummaries,
  }),
  keyColumns: [parts.id, purchases.partId, stockCounts.partId, jobParts.partId],
};
