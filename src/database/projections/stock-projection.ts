import { findRecords } from "@/database/records";
import { calculateStockQuantities } from "@/database/repositories/stock";
import { jobParts, parts, purchases, stockCounts } from "@/database/schema/inventory";
import { partSummaries } from "@/database/schema/inventory-projections";
import type { Part } from "@/domain/entities";
import { getStockStatus } from "@/domain/inventory";
import { multiplyCents } from "@/domain/money";
import { buildSearchText, buildSortKey } from "@/domain/search";

import type { Projection } from "./projection";
import { replaceRows } from "./replace-rows";

function buildPartSummary({ id, data }: Part, qty: string): typeof partSummaries.$inferInsert {
  return {
    partId: id,
    qty,
    isLow: getStockStatus(qty, data.reorderLevel) !== "in_stock",
    valueCents: Math.max(multiplyCents(data.unitCostCents, qty), 0),
    sortKey: buildSortKey(data.name),
    searchText: buildSearchText([data.name, data.partNumber]),
  };
}

export const stockProjection: Projection = {
  keyColumns: [parts.id, purchases.partId, stockCounts.partId, jobParts.partId],
  async refreshRows(tx, keys) {
    const partRecords = await findRecords(tx, "part", keys);
    const quantities = await calculateStockQuantities(tx, keys);
    const summaries = partRecords
      .filter(({ deletedAt }) => !deletedAt)
      .map((part) => buildPartSummary(part, quantities.get(part.id) ?? "0"));
    await replaceRows(tx, partSummaries, { keyColumn: partSummaries.partId, keys }, summaries);
  },
};
