import { getTableName, sql } from "drizzle-orm";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import { isOneOf } from "./conditions";
import { deferredIndexes } from "./schema/sync";
import { syncedTables } from "./schema/synced-tables";

type SchemaWriter = Pick<SqliteRemoteDatabase, "insert" | "delete" | "run">;

/**
 * Drops the secondary indexes of the synced tables until `restoreIndexes`, because building an
 * index once is faster than updating it in every commit of a bulk load. The sync queue's stay.
 */
export async function deferIndexes(tx: SchemaWriter): Promise<void> {
  const tableNames = Object.values(syncedTables).map(getTableName);
  const indexes = await tx
    .insert(deferredIndexes)
    .select(
      sql`select name, sql from sqlite_schema
        where type = 'index' and sql is not null and ${isOneOf(sql`tbl_name`, tableNames)}
          and name <> tbl_name || '_unsynced'`,
    )
    .returning();
  for (const { name } of indexes) {
    await tx.run(sql`drop index ${sql.identifier(name)}`);
  }
}

export async function restoreIndexes(tx: SchemaWriter): Promise<void> {
  for (const { createStatement } of await tx.delete(deferredIndexes).returning()) {
    await tx.run(sql.raw(createStatement));
  }
}
