import { getTableName } from "drizzle-orm";

import type { SqliteValue } from "@/adapters/sqlite/sqlite-adapter";
import type { EntityName, StoredRecord, SyncState } from "@/domain/records";

import type { Transaction } from "./database";
import { JSON_ROWS } from "./json-rows";
import { markStaleKeys } from "./projections/projection-refresh";
import { RECORD_ROW_COLUMNS } from "./record-rows";
import { syncedTables } from "./schema/synced-tables";

type RecordVersion = Omit<StoredRecord, "syncState">;

/** Selects a `RecordRow` for each version. Its parameters are a sync state and the versions as JSON. */
const VERSION_ROW_QUERY = `
  select value ->> '$.id', value ->> '$.revision', value -> '$.ancestorRevisions',
    value ->> '$.createdAt', value ->> '$.updatedAt', value ->> '$.deletedAt', ?, value -> '$.data'
  from ${JSON_ROWS}
`;

/** Inserts or overwrites each `RecordRow` that `rowQuery` selects. Projections are not updated. */
export async function upsertRecordRows(
  tx: Transaction,
  entity: EntityName,
  rowQuery: string,
  parameters: SqliteValue[],
): Promise<void> {
  // SQLite's grammar needs a WHERE clause between a SELECT and ON CONFLICT.
  const statement = `
    insert into "${getTableName(syncedTables[entity])}" (${RECORD_ROW_COLUMNS})
    select * from (${rowQuery}) where true
    on conflict (id) do update set
      revision = excluded.revision, ancestor_revisions = excluded.ancestor_revisions,
      created_at = excluded.created_at, updated_at = excluded.updated_at,
      deleted_at = excluded.deleted_at, sync_state = excluded.sync_state, sync_error = null,
      data = excluded.data
  `;
  await tx.executeStatement(statement, parameters);
}

/**
 * Upserts `versions` as they are, and marks the projection rows that they affect. It is the last
 * step of both a local write and a pull.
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
  await upsertRecordRows(tx, entity, VERSION_ROW_QUERY, [syncState, JSON.stringify(versions)]);
  await markStaleKeys(tx, table, ids);
}
