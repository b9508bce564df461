import { getTableName, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import { isOneOf } from "./conditions";
import type { Transaction } from "./database";
import { deferredIndexes } from "./schema/sync";
import { syncedTables } from "./schema/synced-tables";

/**
 * Building an index parses every record of its table again. These tables have long records or
 * indexes in time order, for which that costs more than updating the indexes row by row.
 */
const ALWAYS_INDEXED_TABLES: SQLiteTable[] = [
  syncedTables.invoice,
  syncedTables.job,
  syncedTables.quote,
  syncedTables.quoteApproval,
  syncedTables.timeEntry,
  syncedTables.trip,
];

export type DroppedIndex = typeof deferredIndexes.$inferSelect;

/**
 * Drops the secondary indexes of `tables`, because building an index once is faster than updating
 * it for each row of a bulk load. The sync queue's indexes stay.
 */
export async function dropIndexes(tx: Transaction, tables: SQLiteTable[]): Promise<DroppedIndex[]> {
  const isOnTable = isOneOf(sql`tbl_name`, tables.map(getTableName));
  const indexes = await tx
    .select({ name: sql<string>`name`, createStatement: sql<string>`sql` })
    .from(sql`sqlite_schema`)
    .where(
      sql`type = 'index' and sql is not null and ${isOnTable} and name <> tbl_name || '_unsynced'`,
    );
  for (const { name } of indexes) {
    await tx.run(sql`drop index ${sql.identifier(name)}`);
  }
  return indexes;
}

export async function createIndexes(tx: Transaction, indexes: DroppedIndex[]): Promise<void> {
  for (const { createStatement } of indexes) {
    await tx.run(sql.raw(createStatement));
  }
}

/** Drops the indexes of most synced tables until `restoreIndexes`, which may run after a restart. */
export async function deferIndexes(tx: Transaction): Promise<void> {
  const tables = Object.values(syncedTables).filter(
    (table) => !ALWAYS_INDEXED_TABLES.includes(table),
  );
  const indexes = await dropIndexes(tx, tables);
  if (indexes.length > 0) {
    await tx.insert(deferredIndexes).values(indexes);
  }
}

export async function restoreIndexes(tx: Transaction): Promise<void> {
  await createIndexes(tx, await tx.delete(deferredIndexes).returning());
}
