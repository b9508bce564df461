import { hasErrorCode } from "@/api/api-error";
import type { PullResponse } from "@/api/api-types";
import { pullRecords } from "@/api/sync-api";
import type { Database, Transaction } from "@/database/database";
import { storeVersions } from "@/database/record-storage";
import { saveConflicts } from "@/database/repositories/conflicts";
import { getSyncCheckpoint, updateSyncCheckpoint } from "@/database/repositories/sync-checkpoint";
import { findUnsyncedRecords, requeueAllRecords } from "@/database/repositories/sync-queue";
import { isConflicting, isNewerVersion } from "@/domain/record-versions";
import type { EntityName, SyncRecord } from "@/domain/records";
import { groupBy, indexById } from "@/utils/collections";

import { discardOutdatedNumberBlocks } from "./number-blocks";
import type { SyncContext } from "./sync-context";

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

async function advanceCheckpoint(tx: Transaction, page: PullResponse): Promise<void> {
  const { cursor, remainingCount } = page;
  const progress = page.hasMore
    ? { pulledCount: (await getSyncCheckpoint(tx)).pulledCount + page.records.length }
    : { pulledCount: 0, lastSyncedAt: tx.getNow().toISOString() };
  await updateSyncCheckpoint(tx, { cursor, remainingCount, ...progress });
}

/** A page and its cursor commit together, so a killed app resumes without skipping a record. */
export function applyPulledPage(database: Database, page: PullResponse): Promise<void> {
  return database.write(async (tx) => {
    const recordsByEntity = groupBy(page.records, ({ entity }) => entity);
    const overwrittenRecords: SyncRecord[] = [];
    for (const [entity, pulledRecords] of recordsByEntity) {
      overwrittenRecords.push(...(await mergePulledRecords(tx, entity, pulledRecords)));
    }
    if (overwrittenRecords.length > 0) {
      await saveConflicts(tx, overwrittenRecords);
    }
    if (recordsByEntity.has("numberingSettings")) {
      await discardOutdatedNumberBlocks(tx);
    }
    await advanceCheckpoint(tx, page);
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
