import { and, eq, getTableName, type SQL, sql } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import type { Page } from "@/database/page";
import { getRecordColumns } from "@/database/records";
import { IS_UNSYNCED } from "@/database/schema/record-columns";
import { type SyncedTable, syncedTables } from "@/database/schema/synced-tables";
import type { EntityName, SyncRecord, SyncState } from "@/domain/records";
import { toSyncRecord } from "@/domain/sync/record-versions";
import { groupBy } from "@/utils/collections";

export type UnsyncedState = Exclude<SyncState, "synced">;

export type UnsyncedCounts = Record<UnsyncedState, number>;

export interface QueuedRecord {
  record: SyncRecord;
  /** The server's reason, for a rejected record. */
  error: string | null;
}

// SQLite uses a partial index only if the query repeats the index's condition.
const STATE_CONDITIONS: Record<UnsyncedState, string> = {
  pending: `${IS_UNSYNCED} and sync_state = 'pending'`,
  rejected: `${IS_UNSYNCED} and sync_state = 'rejected'`,
};

const TABLE_NAMES = Object.entries(syncedTables).map(([entity, table]) => ({
  entity,
  tableName: getTableName(table),
}));

/** Joins one SELECT per synced table, as text: building them with Drizzle takes about 10 ms. */
function unionSyncedTables(buildSelect: (tableName: string, entity: string) => string): SQL {
  const selects = TABLE_NAMES.map(({ entity, tableName }) => buildSelect(tableName, entity));
  return sql.raw(selects.join(" union all "));
}

function buildEntityQuery(state: UnsyncedState): SQL {
  return unionSyncedTables(
    (tableName, entity) =>
      `select '${entity}' where exists (select 1 from "${tableName}" where ${STATE_CONDITIONS[state]})`,
  );
}

// Built once, because the queue is checked after every save.
const ENTITY_QUERIES = {
  pending: buildEntityQuery("pending"),
  rejected: buildEntityQuery("rejected"),
};
const STATE_QUERY = unionSyncedTables(
  (tableName) => `select sync_state from "${tableName}" where ${IS_UNSYNCED}`,
);

async function listEntitiesWithState(reader: Reader, state: UnsyncedState): Promise<EntityName[]> {
  const rows = await reader.values<[EntityName]>(ENTITY_QUERIES[state]);
  return rows.map(([entity]) => entity);
}

async function selectQueuedRecords(
  reader: Reader,
  entity: EntityName,
  condition: SQL | undefined,
  limit: number,
): Promise<QueuedRecord[]> {
  const table: SyncedTable = syncedTables[entity];
  const rows = await reader
    .select({ ...getRecordColumns(table), error: table.syncError })
    .from(table)
    .where(condition)
    .limit(limit);
  return rows.map(({ error, ...row }) => ({ record: toSyncRecord(entity, row), error }));
}

export async function hasPendingRecords(reader: Reader): Promise<boolean> {
  const entities = await listEntitiesWithState(reader, "pending");
  return entities.length > 0;
}

export async function listQueuedRecords(
  reader: Reader,
  state: UnsyncedState,
  limit: number,
): Promise<QueuedRecord[]> {
  const condition = sql.raw(STATE_CONDITIONS[state]);
  const queuedRecords: QueuedRecord[] = [];
  for (const entity of await listEntitiesWithState(reader, state)) {
    const remainingCount = limit - queuedRecords.length;
    queuedRecords.push(...(await selectQueuedRecords(reader, entity, condition, remainingCount)));
  }
  return queuedRecords;
}

export async function listOldestQueuedRecords(
  reader: Reader,
  state: UnsyncedState,
  { limit, offset }: Page,
): Promise<QueuedRecord[]> {
  const queuedKeys = unionSyncedTables(
    (tableName, entity) =>
      `select '${entity}', id, updated_at from "${tableName}" where ${STATE_CONDITIONS[state]}`,
  );
  const keys = await reader.values<[EntityName, string]>(
    sql`${queuedKeys} order by updated_at limit ${limit} offset ${offset}`,
  );
  const queuedRecords: QueuedRecord[] = [];
  for (const [entity, entityKeys] of groupBy(keys, ([entity]) => entity)) {
    const ids = entityKeys.map(([, id]) => id);
    const condition = isOneOf(syncedTables[entity].id, ids);
    queuedRecords.push(...(await selectQueuedRecords(reader, entity, condition, limit)));
  }
  return queuedRecords.sort((a, b) => a.record.updatedAt.localeCompare(b.record.updatedAt));
}

/** Returns the pending and rejected records among `ids`. */
export async function findUnsyncedRecords(
  reader: Reader,
  entity: EntityName,
  ids: readonly string[],
): Promise<SyncRecord[]> {
  const table = syncedTables[entity];
  const condition = and(sql.raw(IS_UNSYNCED), isOneOf(table.id, ids));
  const queuedRecords = await selectQueuedRecords(reader, entity, condition, ids.length);
  return queuedRecords.map(({ record }) => record);
}

export async function countUnsyncedRecords(reader: Reader): Promise<UnsyncedCounts> {
  const rows = await reader.values<[UnsyncedState, number]>(
    sql`select sync_state, count(*) from (${STATE_QUERY}) group by sync_state`,
  );
  const counts = { pending: 0, rejected: 0 };
  for (const [state, recordCount] of rows) {
    counts[state] = recordCount;
  }
  return counts;
}

/** Has no effect if the row has been edited since `record` was read. */
export async function markRecordRejected(
  tx: Transaction,
  { entity, id, revision }: SyncRecord,
  error: string,
): Promise<void> {
  const table = syncedTables[entity];
  await tx
    .update(table)
    .set({ syncState: "rejected", syncError: error })
    .where(and(eq(table.id, id), eq(table.revision, revision)));
}

export async function requeueRejectedRecords(tx: Transaction): Promise<void> {
  for (const entity of await listEntitiesWithState(tx, "rejected")) {
    const table = syncedTables[entity];
    await tx
      .update(table)
      .set({ syncState: "pending", syncError: null })
      .where(sql.raw(STATE_CONDITIONS.rejected));
  }
}

export async function requeueAllRecords(tx: Transaction): Promise<void> {
  for (const table of Object.values(syncedTables)) {
    await tx.update(table).set({ syncState: "pending", syncError: null });
  }
}
