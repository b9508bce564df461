import { hasErrorCode } from "@/api/api-error";
import type { PullResponse } from "@/api/api-types";
import { pullRecords } from "@/api/sync-api";
import type { Database, Transaction } from "@/database/database";
import { deferIndexes, restoreIndexes } from "@/database/deferred-indexes";
import { rebuildProjections } from "@/database/projections/projection-refresh";
import { storeVersions, upsertVersions } from "@/database/record-storage";
import { saveConflicts } from "@/database/repositories/sync/conflicts";
import { discardOutdatedNumberBlocks } from "@/database/repositories/sync/number-blocks";
import {
  getSyncCheckpoint,
  updateSyncCheckpoint,
} from "@/database/repositories/sync/sync-checkpoint";
import {
  countUnsyncedRecords,
  findUnsyncedRecords,
  requeueAllRecords,
} from "@/database/repositories/sync/sync-queue";
import type { EntityName, SyncRecord } from "@/domain/records";
import { isConflicting, isNewerVersion } from "@/domain/sync/record-versions";
import { groupBy, indexById } from "@/utils/collections";

import type { SyncContext } from "./sync-context";

type RecordsByEntity = Map<EntityName, SyncRecord[]>;

/** Stores the pulled versions of one entity. Returns the local changes that they overwrote. */
async function mergePulledRecords(
  tx: Transaction,
  entity: EntityName,
  pulledRecords: SyncRecord[],
): Promise<SyncRecord[]> {
  const ids = pulledRecords.map(({ id }) => id);
  const unsyncedById = indexById(await findUnsyncedRecords(tx, entity, ids));
  const acceptedRecords: SyncRecord[] = [];
  const overwrittenRecords: SyncRecord[] = [];

  for (const pulled of pulledRecords) {
    const local = unsyncedById.get(pulled.id);
    if (local && isNewerVersion(local, pulled)) {
      continue;
    }
    if (local && isConflicting(local, pulled)) {
      overwrittenRecords.push(local);
    }
    acceptedRecords.push(pulled);
  }
  await storeVersions(tx, entity, acceptedRecords, "synced");
  return overwrittenRecords;
}

async function mergePage(tx: Transaction, recordsByEntity: RecordsByEntity): Promise<void> {
  const overwrittenRecords: SyncRecord[] = [];
  for (const [entity, pulledRecords] of recordsByEntity) {
    overwrittenRecords.push(...(await mergePulledRecords(tx, entity, pulledRecords)));
  }
  if (overwrittenRecords.length > 0) {
    await saveConflicts(tx, overwrittenRecords);
  }
}

/**
 * No screen reads records before the first sync ends, so its last page builds the indexes and
 * projections, once, in the transaction that sets `lastSyncedAt`.
 */
async function storeFirstSyncPage(
  tx: Transaction,
  recordsByEntity: RecordsByEntity,
  { hasMore }: Pick<PullResponse, "hasMore">,
): Promise<void> {
  if (hasMore) {
    await deferIndexes(tx);
  }
  const { pending, rejected } = await countUnsyncedRecords(tx);
  if (pending + rejected > 0) {
    await mergePage(tx, recordsByEntity);
  } else {
    for (const [entity, pulledRecords] of recordsByEntity) {
      await upsertVersions(tx, entity, pulledRecords, "synced");
    }
  }
  if (!hasMore) {
    await restoreIndexes(tx);
    await rebuildProjections(tx);
  }
}

/** A page and its cursor commit together, so a killed app resumes without skipping a record. */
export function applyPulledPage(database: Database, page: PullResponse): Promise<void> {
  const { records, cursor, hasMore, remainingCount } = page;
  return database.write(async (tx) => {
    const { lastSyncedAt, pulledCount } = await getSyncCheckpoint(tx);
    const recordsByEntity = groupBy(records, ({ entity }) => entity);
    if (lastSyncedAt === null) {
      await storeFirstSyncPage(tx, recordsByEntity, { hasMore });
    } else {
      await mergePage(tx, recordsByEntity);
    }
    if (recordsByEntity.has("numberingSettings")) {
      await discardOutdatedNumberBlocks(tx);
    }
    const progress = hasMore
      ? { pulledCount: pulledCount + records.length }
      : { pulledCount: 0, lastSyncedAt: tx.getNow().toISOString() };
    await updateSyncCheckpoint(tx, { cursor, remainingCount, ...progress });
  });
}

async function pullPages({ database, apiClient }: SyncContext): Promise<void> {
  const { cursor } = await getSyncCheckpoint(database.reader);
  let page = await pullRecords(apiClient, cursor ?? undefined);
  while (page.hasMore) {
    // The next page downloads while this one is applied.
    [page] = await Promise.all([
      pullRecords(apiClient, page.cursor),
      applyPulledPage(database, page),
    ]);
  }
  await applyPulledPage(database, page);
}

/** Applies everything that the server has after the stored cursor. */
export async function pullChanges(context: SyncContext): Promise<void> {
  try {
    await pullPages(context);
  } catch (error) {
    if (!hasErrorCode(error, "cursor_invalid")) {
      throw error;
    }
    // The server was restored from a backup. What a full pull does not confirm is pushed again.
    await context.database.write(async (tx) => {
      await requeueAllRecords(tx);
      await updateSyncCheckpoint(tx, { cursor: null, pulledCount: 0, needsMediaReupload: true });
    });
    await pullPages(context);
  }
}
