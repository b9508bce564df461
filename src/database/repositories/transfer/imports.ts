import { desc, eq } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import type { Page } from "@/database/page";
import { refreshProjections } from "@/database/projections/projection-refresh";
import { findRecord, getRecordColumns, saveRecord, writeRecords } from "@/database/records";
import { plannedRecords } from "@/database/schema/import-plan";
import { importBatches } from "@/database/schema/imports";
import { scanTable } from "@/database/table-scan";
import type { ImportBatch } from "@/domain/entities";
import { RuleError } from "@/domain/rule-error";
import {
  countImportedRows,
  countSkippedRows,
  IMPORTED_ENTITIES,
  type ImportPlan,
} from "@/domain/transfer/imports";
import { sumBy } from "@/utils/collections";

import { clearImportPlan, findFirstPlannedRecordId } from "./import-plan";

/** Latest first. */
export function listImportBatches(reader: Reader, page: Page): Promise<ImportBatch[]> {
  return reader
    .select(getRecordColumns(importBatches))
    .from(importBatches)
    .where(isNotDeleted(importBatches))
    .orderBy(desc(importBatches.createdAt))
    .limit(page.limit)
    .offset(page.offset);
}

/** Creates the records of `plan`, each marked with its batch's id. A second call writes nothing. */
export async function saveImport(
  tx: Transaction,
  plan: ImportPlan,
  onProgress?: (progress: number) => void,
): Promise<ImportBatch> {
  const savedBatch = await findRecord(tx, "importBatch", plan.batchId);
  if (savedBatch) return savedBatch;
  if ((await findFirstPlannedRecordId(tx)) !== plan.firstRecordId) {
    throw new RuleError("This preview is out of date. Go back and tap Preview again.");
  }

  const batch = await saveRecord(tx, "importBatch", plan.batchId, {
    kind: plan.kind,
    fileName: plan.fileName,
    importedRowCount: countImportedRows(plan),
    skippedRowCount: countSkippedRows(plan),
  });

  const recordCount = sumBy(IMPORTED_ENTITIES, (entity) => plan.recordCounts[entity] ?? 0);
  let writtenCount = 0;
  for (const entity of IMPORTED_ENTITIES) {
    const scan = {
      table: plannedRecords,
      columns: [plannedRecords.id, plannedRecords.data],
      condition: eq(plannedRecords.entity, entity),
    };
    await scanTable<[id: string, dataJson: string]>(tx, scan, async (rows) => {
      const writes = rows.map(([id, dataJson]) => ({
        id,
        data: { ...JSON.parse(dataJson), importBatchId: batch.id },
      }));
      await writeRecords(tx, entity, writes);
      // Left to the commit, the stale keys would accumulate and the progress would omit this work.
      await refreshProjections(tx);
      writtenCount += writes.length;
      onProgress?.(writtenCount / recordCount);
    });
  }
  await clearImportPlan(tx);
  return batch;
}
