import { and, not, or, type SQL, sql } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Transaction } from "@/database/database";
import { deleteRecords, findRecords, updateRecord } from "@/database/records";
import { stockCounts } from "@/database/schema/inventory";
import { type SyncedTable, syncedTables } from "@/database/schema/synced-tables";
import type { ImportKind } from "@/domain/entities";
import type { EntityName } from "@/domain/records";
import type { ImportedEntity, UndoResult } from "@/domain/transfer/imports";
import { splitIntoChunks } from "@/utils/collections";

const RECORDS_PER_WRITE = 1000;

interface UndoStep {
  entity: ImportedEntity;
  /** The entities whose data can hold the id of an `entity` record. */
  referrers: EntityName[];
}

/** Vehicles go before clients and parts before suppliers, so that only a kept one counts as a use. */
const UNDO_STEPS: Record<ImportKind, UndoStep[]> = {
  clients: [
    {
      entity: "vehicle",
      referrers: [
        "job",
        "quote",
        "invoice",
        "odometerReading",
        "maintenanceRecord",
        "diagnosticScan",
        "inspection",
      ],
    },
    {
      entity: "client",
      referrers: ["vehicle", "job", "quote", "invoice", "appointment", "sentMessage"],
    },
  ],
  parts: [
    {
      entity: "part",
      referrers: ["stockCount", "purchase", "jobPart", "job", "quote", "invoice", "blueprint"],
    },
    { entity: "supplier", referrers: ["part", "purchase", "jobPart"] },
  ],
};

function isFromBatch(table: SyncedTable, batchId: string): SQL {
  return sql`(${table.data} ->> 'importBatchId' is ${batchId})`;
}

function isUneditedImport(table: SyncedTable, batchId: string): SQL {
  return sql`(${isFromBatch(table, batchId)} and ${table.updatedAt} = ${table.createdAt})`;
}

/** Matches the records whose id is in a `referrer`'s field such as `partId` or `vehicleIds`, at any depth. */
function isReferencedBy(entity: ImportedEntity, referrer: EntityName, batchId: string): SQL {
  const table: SyncedTable = syncedTables[referrer];
  const isReference = and(
    isNotDeleted(table),
    sql`node.type = 'text' and (node.key = ${`${entity}Id`} or node.path = ${`$.${entity}Ids`})`,
    // A part's own opening count is not a use of it.
    referrer === "stockCount" ? not(isUneditedImport(table, batchId)) : undefined,
  );
  return sql`${syncedTables[entity].id} in (
    select node.atom from ${table}, json_tree(${table.data}) as node where ${isReference}
  )`;
}

async function listIds(
  tx: Transaction,
  entity: ImportedEntity,
  condition: SQL | undefined,
): Promise<string[]> {
  const table: SyncedTable = syncedTables[entity];
  const rows = await tx
    .select({ id: sql<string>`${table.id}` })
    .from(table)
    .where(and(isNotDeleted(table), condition));
  return rows.map(({ id }) => id);
}

async function deleteInChunks(
  tx: Transaction,
  entity: ImportedEntity,
  ids: string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(ids, RECORDS_PER_WRITE)) {
    await deleteRecords(tx, entity, await findRecords(tx, entity, chunk));
  }
}

/** Deletes the records that the batch created, except those that have since been edited or used. */
export async function undoImport(tx: Transaction, batchId: string): Promise<UndoResult> {
  const batch = await updateRecord(tx, "importBatch", batchId, {
    undoneAt: tx.getNow().toISOString(),
  });
  const result = { removedCount: 0, keptCount: 0 };
  for (const { entity, referrers } of UNDO_STEPS[batch.data.kind]) {
    const table: SyncedTable = syncedTables[entity];
    const isUsed = or(...referrers.map((referrer) => isReferencedBy(entity, referrer, batchId)));
    const unusedIds = await listIds(
      tx,
      entity,
      sql`${isUneditedImport(table, batchId)} and not ${isUsed}`,
    );
    await deleteInChunks(tx, entity, unusedIds);
    if (entity === "part") {
      const countIds = await listIds(tx, "stockCount", isOneOf(stockCounts.partId, unusedIds));
      await deleteInChunks(tx, "stockCount", countIds);
    }
    result.removedCount += unusedIds.length;
    result.keptCount += (await listIds(tx, entity, isFromBatch(table, batchId))).length;
  }
  return result;
}
