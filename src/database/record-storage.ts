import { type SQL, sql } from "drizzle-orm";

import type { EntityName, StoredRecord, SyncState } from "@/domain/records";

import type { Transaction } from "./database";
import { selectJsonRows } from "./json-rows";
import { markStaleKeys } from "./projections/projection-refresh";
import { syncedTables } from "./schema/synced-tables";

type RecordVersion = Omit<StoredRecord<EntityName>, "syncState" | "data"> & {
  data: unknown;
};

/**
 * Inserts or overwrites versions as they are, in one statement. Projections are not updated.
 * `versionRows` is a subquery with a `RecordVersion` as JSONB in the column `value`.
 */
export async function upsertVersionRows(
  tx: Transaction,
  entity: EntityName,
  versionRows: SQL,
  syncState: SyncState,
): Promise<void> {
  // SQLite's grammar needs a WHERE clause between a SELECT and ON CONFLICT.
  await tx.run(sql`
    insert into ${syncedTables[entity]}
      (id, revision, ancestor_revisions, created_at, updated_at, deleted_at, sync_state, data)
    select value ->> '$.id', value ->> '$.revision', value -> '$.ancestorRevisions',
      value ->> '$.createdAt', value ->> '$.updatedAt', value ->> '$.deletedAt', ${syncState},
      value -> '$.data'
    from ${versionRows} where true
    on conflict (id) do update set
      revision = excluded.revision, ancestor_revisions = excluded.ancestor_revisions,
      created_at = excluded.created_at, updated_at = excluded.updated_at,
      deleted_at = excluded.deleted_at, sync_state = excluded.sync_state, sync_error = null,
      data = excluded.data
  `);
}

/**
 * Upserts the versions of the records `ids`, and marks the projection rows that they affect. It is
 * the last step of both a local write and a pull.
 */
export async function storeVersionRows(
  tx: Transaction,
  entity: EntityName,
  { ids, versionRows }: { ids: string[]; versionRows: SQL },
  syncState: SyncState,
): Promise<void> {
  if (ids.length === 0) {
    return;
  }
  const table = syncedTables[entity];
  await markStaleKeys(tx, table, ids);
  await upsertVersionRows(tx, entity, versionRows, syncState);
  await markStaleKeys(tx, table, ids);
}

export function storeVersions(
  tx: Transaction,
  entity: EntityName,
  versions: readonly RecordVersion[],
  syncState: SyncState,
): Promise<void> {
  const ids = versions.map(({ id }) => id);
  const versionRows = selectJsonRows(versions);
  return storeVersionRows(tx, entity, { ids, versionRows }, syncState);
}
