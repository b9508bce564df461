import type { Transaction } from "@/database/database";
import { getSettings } from "@/database/repositories/settings";
import { storePlannedRecords } from "@/database/repositories/transfer/import-plan";
import type { LocalDate } from "@/domain/dates";
import type { PartData } from "@/domain/entities";
import { formatQuantity, suggestPriceCents } from "@/domain/inventory/inventory";
import { formatMoney } from "@/domain/money";
import type { KnownRecord, RowOutcome } from "@/domain/transfer/imports";
import { joinDetails } from "@/utils/text";

import {
  describeDuplicate,
  type DuplicateIndex,
  indexExistingRecords,
  loadDuplicateIndex,
} from "./duplicate-index";
import { getText, type MappedRow } from "./mapped-rows";
import { getPartName, parsePart, type ParsedPartRow } from "./part-rows";
import { createImportedOutcome, type RowPlanner } from "./row-planner";

/** What one chunk of rows can match, and what it adds. */
interface ChunkRecords {
  parts: DuplicateIndex<"part">;
  suppliers: DuplicateIndex<"supplier">;
  stockCounts: KnownRecord<"stockCount">[];
}

function formatPartSummary(part: PartData, openingQty: string): string {
  return joinDetails([
    `${formatQuantity(openingQty, part.unit)} in stock`,
    `Cost ${formatMoney(part.unitCostCents)}`,
    `Price ${formatMoney(part.unitPriceCents)}`,
  ]);
}

/** Plans each part with its opening count, and each supplier that is named but does not exist. */
export async function createPartPlanner(tx: Transaction, today: LocalDate): Promise<RowPlanner> {
  const { pricing } = await getSettings(tx);
  await indexExistingRecords(tx, "part");
  await indexExistingRecords(tx, "supplier");

  function resolveSupplierId(row: MappedRow, { suppliers }: ChunkRecords): string | undefined {
    const data = { name: getText(row, "supplier") };
    if (!data.name) return undefined;
    const knownSupplier = suppliers.findDuplicate(data);
    if (knownSupplier) return knownSupplier.id;
    const id = tx.createId();
    suppliers.addRecord({ id, data, rowNumber: row.rowNumber });
    return id;
  }

  function planPart(
    { row, data, openingQty, problems }: ParsedPartRow,
    records: ChunkRecords,
  ): RowOutcome {
    if (!data) return { status: "invalid", messages: problems };
    const duplicate = records.parts.findDuplicate(data);
    if (duplicate) {
      return {
        status: "duplicate",
        summary: data.partNumber,
        messages: [describeDuplicate("part", duplicate)],
      };
    }

    data.supplierId = resolveSupplierId(row, records);
    const messages: string[] = [];
    if (!getText(row, "unitCostCents")) messages.push("No cost in the file, so it's $0.00.");
    if (!getText(row, "unitPriceCents")) {
      data.unitPriceCents = suggestPriceCents(data.unitCostCents, pricing);
      messages.push("No price in the file, so it has your usual markup.");
    }

    const partId = tx.createId();
    records.parts.addRecord({ id: partId, data, rowNumber: row.rowNumber });
    if (openingQty !== "0") {
      records.stockCounts.push({
        id: tx.createId(),
        data: { partId, date: today, countedQty: openingQty, adjustmentQty: openingQty },
        rowNumber: row.rowNumber,
      });
    }
    return createImportedOutcome(formatPartSummary(data, openingQty), messages);
  }

  async function planRows(rows: MappedRow[]): Promise<RowOutcome[]> {
    const parsedRows = rows.map(parsePart);
    const partCandidates = parsedRows.flatMap(({ data }) => data ?? []);
    const supplierNames = new Set(rows.map((row) => getText(row, "supplier")));
    const supplierCandidates = [...supplierNames].map((name) => ({ name }));
    const records: ChunkRecords = {
      parts: await loadDuplicateIndex(tx, "part", partCandidates),
      suppliers: await loadDuplicateIndex(tx, "supplier", supplierCandidates),
      stockCounts: [],
    };

    const outcomes = parsedRows.map((parsedRow) => planPart(parsedRow, records));
    await records.parts.storeChanges();
    await records.suppliers.storeChanges();
    await storePlannedRecords(tx, "stockCount", records.stockCounts);
    return outcomes;
  }

  return { getTitle: getPartName, planRows };
}
