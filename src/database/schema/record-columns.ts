import { type SQL, sql } from "drizzle-orm";
import {
  index,
  type IndexBuilder,
  integer,
  type SQLiteColumn,
  text,
} from "drizzle-orm/sqlite-core";

import type { EntityData, EntityName, SyncState } from "@/domain/records";

/** The columns that every synced table has: the sync envelope, and the entity's fields as JSON. */
export function defineRecordColumns<E extends EntityName>() {
  return {
    id: text("id").primaryKey(),
    revision: text("revision").notNull(),
    ancestorRevisions: text("ancestor_revisions", { mode: "json" }).$type<string[]>().notNull(),
    createdAt: text("created_at").notNull(),
    updatedAt: text("updated_at").notNull(),
    deletedAt: text("deleted_at"),
    syncState: text("sync_state").$type<SyncState>().notNull(),
    /** The server's reason for rejecting this revision. */
    syncError: text("sync_error"),
    data: text("data", { mode: "json" }).$type<EntityData<E>>().notNull(),
  };
}

/** Matches the rows that no pull has confirmed. Queries that use it are served by the unsynced index. */
export const IS_UNSYNCED = "sync_state <> 'synced'";

/** The partial index that every synced table needs, so that its queue is read without a scan. */
export function defineUnsyncedIndex(
  tableName: string,
  table: { syncState: SQLiteColumn; updatedAt: SQLiteColumn },
): IndexBuilder {
  return index(`${tableName}_unsynced`)
    .on(table.updatedAt)
    .where(sql`${table.syncState} <> 'synced'`);
}

function extractField(fieldPath: string): SQL {
  return sql.raw(`json_extract(data, '$.${fieldPath}')`);
}

/** A read-only column for the text field of `data` at `fieldPath`, such as "billTo.name". */
export function defineTextField<T extends string = string>(columnName: string, fieldPath: string) {
  return text(columnName).$type<T>().generatedAlwaysAs(extractField(fieldPath));
}

/** A read-only column for the integer field of `data` at `fieldPath`. */
export function defineIntegerField(columnName: string, fieldPath: string) {
  return integer(columnName).generatedAlwaysAs(extractField(fieldPath));
}

/** A read-only column for the boolean field of `data` at `fieldPath`. */
export function defineBooleanField(columnName: string, fieldPath: string) {
  return integer(columnName, { mode: "boolean" }).generatedAlwaysAs(extractField(fieldPath));
}
