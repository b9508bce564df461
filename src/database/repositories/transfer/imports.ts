import { and, desc, eq, sql } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import type { Page } from "@/database/page";
import { refreshProjections } from "@/database/projections/projection-refresh";
import { createRecord, findRecords, getRecordColumns, writeRecords } from "@/database/records";
import { clients } from "@/database/schema/clients";
import { importBatches } from "@/database/schema/imports";
import { type SyncedTable, syncedTables } from "@/database/schema/synced-tables";
import { vehicles } from "@/database/schema/vehicles";
import type { ImportBatch } from "@/domain/entities";
import type { StoredRecord } from "@/domain/records";
import {
  countImportedRows,
  IMPORTED_ENTITIES,
  type ImportedEntity,
  type ImportPlan,
  type PlannedRecord,
} from "@/domain/transfer/imports";
import { splitIntoChunks, sumBy } from "@/utils/collections";

export const RECORDS_PER_WRITE = 1000;

/** Every record of `entity` that is not deleted, for duplicate detection. */
export async function listExistingRecords<E extends ImportedEntity>(
  reader: Reader,
  entity: E,
): Promise<StoredRecord<E>[]> {
  const table: SyncedTable = syncedTables[entity];
  const rows = await reader
    .select({ id: sql<string>`${table.id}` })
    .from(table)
    .where(isNotDeleted(table));
  return findRecords(
    reader,
    entity,
    rows.map(({ id }) => id),
  );
}

/** Leaves out the vehicles of deleted clients, which no screen shows. */
export function listExistingVehicles(reader: Reader): Promise<PlannedRecord<"vehicle">[]> {
  return reader
    .select({ id: vehicles.id, data: vehicles.data })
    .from(vehicles)
    .innerJoin(clients, eq(clients.id, vehicles.clientId))
    .where(and(isNotDeleted(vehicles), isNotDeleted(clients)));
}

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

/** Creates the plan's records, each marked with the id of a new batch. */
export async function saveImport(
  tx: Transaction,
  plan: ImportPlan,
  onProgress?: (progress: number) => void,
): Promise<ImportBatch> {
  const importedRowCount = countImportedRows(plan);
  const batch = await createRecord(tx, "importBatch", {
    kind: plan.kind,
    fileName: plan.fileName,
    importedRowCount,
    skippedRowCount: plan.rows.length - importedRowCount,
  });

  const recordCount = sumBy(IMPORTED_ENTITIES, (entity) => plan.records[entity]?.length ?? 0);
  let writtenCount = 0;
  for (const entity of IMPORTED_ENTITIES) {
    const records: PlannedRecord<ImportedEntity>[] = plan.records[entity] ?? [];
    for (const chunk of splitIntoChunks(records, RECORDS_PER_WRITE)) {
      const writes = chunk.map(({ id, data }) => ({
        id,
        data: { ...data, importBatchId: batch.id },
      }));
      await writeRecords(tx, entity, writes);
      // Left to the commit, this work would be missing from the progress.
      await refreshProjections(tx);
      writtenCount += chunk.length;
      onProgress?.(writtenCount / recordCount);
    }
  }
  return batch;
}
