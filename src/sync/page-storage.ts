import type { PagePosition, PullResponse } from "@/api/api-types";
import type { BulkPage } from "@/api/sync-api";
import { parseBulkLines, storeBulkLines } from "@/database/bulk-lines";
import type { Transaction } from "@/database/database";
import { storeVersions } from "@/database/record-storage";
import { saveConflicts } from "@/database/repositories/sync/conflicts";
import { discardOutdatedNumberBlocks } from "@/database/repositories/sync/number-blocks";
import {
  getSyncCheckpoint,
  updateSyncCheckpoint,
} from "@/database/repositories/sync/sync-checkpoint";
import { countUnsyncedRecords, findUnsyncedRecords } from "@/database/repositories/sync/sync-queue";
import type { EntityName, SyncRecord } from "@/domain/records";
import { isConflicting, isNewerVersion } from "@/domain/sync/record-versions";
import { groupBy, indexById } from "@/utils/collections";

/** Stores the pulled versions of one entity. Returns the local changes that they overwrote. */
async function mergeEntityRecords(
  tx: Transaction,
  entity: EntityName,
  pulledRecords: SyncRecord[],
): Promise<SyncRecord[]> {
  const pulledIds = pulledRecords.map(({ id }) => id);
  const unsyncedById = indexById(await findUnsyncedRecords(tx, entity, pulledIds));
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

async function mergeRecords(tx: Transaction, pulledRecords: SyncRecord[]): Promise<void> {
  const overwrittenRecords: SyncRecord[] = [];
  for (const [entity, records] of groupBy(pulledRecords, (record) => record.entity)) {
    overwrittenRecords.push(...(await mergeEntityRecords(tx, entity, records)));
  }
  if (overwrittenRecords.length > 0) {
    await saveConflicts(tx, overwrittenRecords);
  }
}

/** A page and its cursor commit together, so a killed app resumes without skipping a record. */
async function advanceCheckpoint(
  tx: Transaction,
  { cursor, hasMore, remainingCount }: PagePosition,
  recordCount: number,
): Promise<void> {
  const progress = hasMore
    ? { pulledCount: (await getSyncCheckpoint(tx)).pulledCount + recordCount }
    : { pulledCount: 0, lastSyncedAt: tx.getNow().toISOString() };
  await updateSyncCheckpoint(tx, { cursor, remainingCount, ...progress });
}

export async function storePage(tx: Transaction, page: PullResponse): Promise<void> {
  await mergeRecords(tx, page.records);
  if (page.records.some(({ entity }) => entity === "numberingSettings")) {
    await discardOutdatedNumberBlocks(tx);
  }
  await advanceCheckpoint(tx, page, page.records.length);
}

async function mergeBulkPage(tx: Transaction, { groups }: BulkPage): Promise<void> {
  const records: SyncRecord[] = [];
  for (const { entity, lines } of groups) {
    records.push(...(await parseBulkLines(tx, entity, lines)));
  }
  await mergeRecords(tx, records);
}

/** Like `storePage`, but may leave projections and number blocks outdated. */
export async function storeBulkPage(tx: Transaction, page: BulkPage): Promise<void> {
  const { pending, rejected } = await countUnsyncedRecords(tx);
  if (pending + rejected > 0) {
    await mergeBulkPage(tx, page);
  } else {
    for (const { entity, lines } of page.groups) {
      await storeBulkLines(tx, entity, lines);
    }
  }
  await advanceCheckpoint(tx, page, page.recordCount);
}
