import { and, count, eq, type Placeholder, type SQL, sql } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import type { Page } from "@/database/page";
import { definePreparedQuery } from "@/database/prepared-query";
import { getRecordColumns } from "@/database/records";
import { isUnsynced } from "@/database/schema/record-columns";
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

function hasState(table: SyncedTable, state: UnsyncedState | Placeholder): SQL {
  // SQLite uses a partial index only if the query repeats the index's condition.
  return sql`${isUnsynced(table)} and ${table.syncState} = ${state}`;
}

/** Joins one SELECT per synced table into a single statement. */
export function unionSyncedTables(buildSelect: (table: SyncedTable, entity: string) => SQL): SQL {
  const selects = Object.entries(syncedTables).map(([entity, table]) => buildSelect(table, entity));
  return sql.join(selects, sql` union all `);
}

const selectEntitiesWithState = definePreparedQuery((reader) => {
  const state = sql.placeholder("state");
  const entities = unionSyncedTables(
    (table, entity) =>
      sql`select ${entity} as entity where exists (select 1 from ${table} where ${hasState(table, state)})`,
  );
  return reader.select({ entity: sql<EntityName>`entity` }).from(sql`(${entities})`);
});

const selectCountsByState = definePreparedQuery((reader) => {
  const states = unionSyncedTables(
    (table) => sql`select ${table.syncState} as state from ${table} where ${isUnsynced(table)}`,
  );
  const state = sql<UnsyncedState>`state`;
  return reader
    .select({ state, recordCount: count() })
    .from(sql`(${states})`)
    .groupBy(state);
});

async function listEntitiesWithState(reader: Reader, state: UnsyncedState): Promise<EntityName[]> {
  const rows = await selectEntitiesWithState(reader, { state });
  return rows.map(({ entity }) => entity);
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
  const queuedRecords: QueuedRecord[] = [];
  for (const entity of await listEntitiesWithState(reader, state)) {
    const condition = hasState(syncedTables[entity], state);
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
    (table, entity) =>
      sql`select ${entity}, ${table.id}, ${table.updatedAt} as saved_at from ${table} where ${hasState(table, state)}`,
  );
  const keys = await reader.values<[EntityName, string]>(
    sql`${queuedKeys} order by saved_at limit ${limit} offset ${offset}`,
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
  const condition = and(isUnsynced(table), isOneOf(table.id, ids));
  const queuedRecords = await selectQueuedRecords(reader, entity, condition, ids.length);
  return queuedRecords.map(({ record }) => record);
}

export async function countUnsyncedRecords(reader: Reader): Promise<UnsyncedCounts> {
  const counts = { pending: 0, rejected: 0 };
  for (const { state, recordCount } of await selectCountsByState(reader)) {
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
      .where(hasState(table, "rejected"));
  }
}

export async function requeueAllRecords(tx: Transaction): Promise<void> {
  for (const table of Object.values(syncedTables)) {
    await tx.update(table).set({ syncState: "pending", syncError: null });
  }
}
