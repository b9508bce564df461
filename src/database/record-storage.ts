import { sql } from "drizzle-orm";

import type { EntityName, StoredRecord, SyncState } from "@/domain/records";

import type { Transaction } from "./database";
import { selectJsonRows } from "./json-rows";
import { markStaleKeys } from "./projections/projection-refresh";
import { syncedTables } from "./schema/synced-tables";

export type RecordVersion = Omit<StoredRecord<EntityName>, "syncState" | "data"> & {
  data: unknown;
};

/** Inserts or overwrites `versions` as they are, in one statement. Projections are not updated. */
export async function upsertVersions(
  tx: Transaction,
  entity: EntityName,
  versions: readonly RecordVersion[],
  syncState: SyncState,
): Promise<void> {
  // SQLite's grammar needs a WHERE clause between a SELECT and ON CONFLICT.
  await tx.run(sql`
    insert into ${syncedTables[entity]}
      (id, revision, ancestor_revisions, created_at, updated_at, deleted_at, sync_state, data)
    select value ->> '$.id', value ->> '$.revision', value -> '$.ancestorRevisions',
      value ->> '$.createdAt', value ->> '$.updatedAt', value ->> '$.deletedAt', ${syncState},
      value -> '$.data'
    from ${selectJsonRows(versions)} where true
    on conflict (id) do update set
      revision = excluded.revision, ancestor_revisions = excluded.ancestor_revisions,
      created_at = excluded.created_at, updated_at = excluded.updated_at,
      deleted_at = excluded.deleted_at, sync_state = excluded.sync_state, sync_error = null,
      data = excluded.data
  `);
}

/**
 * Upserts `versions` and marks the projection rows that they affect. It is the last step of both a
 * local write and a pull.
 */
export async function storeVersions(
  tx: Transaction,
  entity: EntityName,
  versions: readonly RecordVersion[],
  syncState: SyncState,
): Promise<void> {
  if (versions.length === 0) {
    return;
  }
  const table = syncedTables[entity];
  const ids = versions.map(({ id }) => id);
  await markStaleKeys(tx, table, ids);
  await upsertVersions(tx, entity, versions, syncState);
  await markStaleKeys(tx, table, ids);
}
