import { sql } from "drizzle-orm";

import type { EntityName, SyncState } from "@/domain/records";
import { type RecordVersion, toVersionRow } from "@/domain/sync/version-rows";

import type { Transaction } from "./database";
import { selectJsonElements } from "./json-rows";
import { markStaleKeys } from "./projections/projection-refresh";
import { syncedTables } from "./schema/synced-tables";

/**
 * Inserts or overwrites the versions in `arrayJsons`, arrays of `VersionRow`, in one statement.
 * Projections are not updated.
 */
export async function upsertVersionRows(
  tx: Transaction,
  entity: EntityName,
  arrayJsons: readonly string[],
  syncState: SyncState,
): Promise<void> {
  // SQLite's grammar needs a WHERE clause between a SELECT and ON CONFLICT.
  await tx.run(sql`
    insert into ${syncedTables[entity]}
      (id, revision, ancestor_revisions, created_at, updated_at, deleted_at, data, sync_state)
    select value ->> '$[0]', value ->> '$[1]', value -> '$[2]', value ->> '$[3]', value ->> '$[4]',
      value ->> '$[5]', value -> '$[6]', ${syncState}
    from ${selectJsonElements(arrayJsons)} where true
    on conflict (id) do update set
      revision = excluded.revision, ancestor_revisions = excluded.ancestor_revisions,
      created_at = excluded.created_at, updated_at = excluded.updated_at,
      deleted_at = excluded.deleted_at, sync_state = excluded.sync_state, sync_error = null,
      data = excluded.data
  `);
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
  await upsertVersionRows(tx, entity, [JSON.stringify(versions.map(toVersionRow))], syncState);
  await markStaleKeys(tx, table, ids);
}
