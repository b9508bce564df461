import { hasErrorCode } from "@/api/api-error";
import { type PulledPage, pullPage } from "@/api/sync-api";
import type { Database, Transaction } from "@/database/database";
import { deferIndexes, restoreIndexes } from "@/database/deferred-indexes";
import { rebuildProjections } from "@/database/projections/projection-refresh";
import { storeVersionRows, upsertVersionRows } from "@/database/record-storage";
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
import { listStagedEnvelopes, selectStagedRecords, stageRecords } from "@/database/staged-records";
import type { EntityName, SyncRecord } from "@/domain/records";
import { isConflicting, isNewerVersion } from "@/domain/sync/record-versions";
import { indexById, sumBy } from "@/utils/collections";

import type { SyncContext } from "./sync-context";

/** Stores the staged versions of one entity. Returns the local changes that they overwrote. */
async function mergeStagedRecords(tx: Transaction, entity: EntityName): Promise<SyncRecord[]> {
  const pulledVersions = await listStagedEnvelopes(tx, entity);
  const pulledIds = pulledVersions.map(({ id }) => id);
  const unsyncedById = indexById(await findUnsyncedRecords(tx, entity, pulledIds));
  const acceptedIds: string[] = [];
  const overwrittenRecords: SyncRecord[] = [];

  for (const pulled of pulledVersions) {
    const local = unsyncedById.get(pulled.id);
    if (local && isNewerVersion(local, pulled)) {
      continue;
    }
    if (local && isConflicting(local, pulled)) {
      overwrittenRecords.push(local);
    }
    acceptedIds.push(pulled.id);
  }
  const versionRows = selectStagedRecords(entity, acceptedIds);
  await storeVersionRows(tx, entity, { ids: acceptedIds, versionRows }, "synced");
  return overwrittenRecords;
}

async function mergePage(tx: Transaction, entities: EntityName[]): Promise<void> {
  const overwrittenRecords: SyncRecord[] = [];
  for (const entity of entities) {
    overwrittenRecords.push(...(await mergeStagedRecords(tx, entity)));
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
  entities: EntityName[],
  { hasMore }: Pick<PulledPage, "hasMore">,
): Promise<void> {
  if (hasMore) {
    await deferIndexes(tx);
  }
  const { pending, rejected } = await countUnsyncedRecords(tx);
  if (pending + rejected > 0) {
    await mergePage(tx, entities);
  } else {
    for (const entity of entities) {
      await upsertVersionRows(tx, entity, selectStagedRecords(entity), "synced");
    }
  }
  if (!hasMore) {
    await restoreIndexes(tx);
    await rebuildProjections(tx);
  }
}

/**
 * A page and its cursor commit together, so a killed app resumes without skipping a record. Only
 * the last page waits for the disk: after a power loss, the others are pulled again.
 */
export function applyPulledPage(database: Database, page: PulledPage): Promise<void> {
  const { recordsJson, cursor, hasMore, remainingCount } = page;
  const write = hasMore ? database.writeUnflushed : database.write;
  return write(async (tx) => {
    const { lastSyncedAt, pulledCount } = await getSyncCheckpoint(tx);
    const recordCountByEntity = await stageRecords(tx, recordsJson);
    const entities = [...recordCountByEntity.keys()];
    if (lastSyncedAt === null) {
      await storeFirstSyncPage(tx, entities, { hasMore });
    } else {
      await mergePage(tx, entities);
    }
    if (entities.includes("numberingSettings")) {
      await discardOutdatedNumberBlocks(tx);
    }
    const progress = hasMore
      ? { pulledCount: pulledCount + sumBy([...recordCountByEntity], ([, count]) => count) }
      : { pulledCount: 0, lastSyncedAt: tx.getNow().toISOString() };
    await updateSyncCheckpoint(tx, { cursor, remainingCount, ...progress });
  });
}

async function pullPages({ database, apiClient }: SyncContext): Promise<void> {
  const { cursor } = await getSyncCheckpoint(database.reader);
  let page = await pullPage(apiClient, cursor ?? undefined);
  while (page.hasMore) {
    // The next page downloads while this one is applied.
    [page] = await Promise.all([pullPage(apiClient, page.cursor), applyPulledPage(database, page)]);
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
