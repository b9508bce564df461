import { and, eq, sql } from "drizzle-orm";

import { isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import {
  deleteRecord,
  findRecord,
  findRecords,
  saveRecord,
  writeRecords,
} from "@/database/records";
import { findQuoteDetail } from "@/database/repositories/quotes/quote-details";
import { syncConflicts } from "@/database/schema/conflicts";
import { syncedTables } from "@/database/schema/synced-tables";
import type { ConflictOutcome } from "@/domain/entities";
import { isLockedStage } from "@/domain/quotes/quotes";
import { deriveRecordId } from "@/domain/record-ids";
import type { EntityName, SyncRecord } from "@/domain/records";
import { RuleError } from "@/domain/rule-error";
import { formatRecordName } from "@/domain/sync/record-labels";
import { toSyncRecord } from "@/domain/sync/record-versions";
import { compareVersions, type FieldDifference } from "@/domain/sync/version-comparison";

import { type Conflict, findConflict, saveConflicts } from "./conflicts";

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export interface ConflictDetail extends Conflict {
  currentVersion: SyncRecord;
  differences: FieldDifference[];
}

export interface ConflictReview {
  conflictId: string;
  outcome: ConflictOutcome;
}

/** Names every record, of any entity, whose id occurs in the data of `versions`. */
async function findReferencedNames(
  reader: Reader,
  versions: SyncRecord[],
): Promise<Map<string, string>> {
  const ids = JSON.stringify(versions.map(({ data }) => data)).match(UUID_PATTERN) ?? [];
  const selects = Object.entries(syncedTables).map(
    ([entity, table]) =>
      sql`select distinct ${entity} from ${table} where ${isOneOf(table.id, ids)}`,
  );
  const entityRows = await reader.values<[EntityName]>(sql.join(selects, sql` union all `));
  const namesById = new Map<string, string>();
  for (const [entity] of entityRows) {
    for (const record of await findRecords(reader, entity, ids)) {
      namesById.set(record.id, formatRecordName(toSyncRecord(entity, record)));
    }
  }
  return namesById;
}

/** Undefined until both the conflict and its record have been pulled. */
export async function findConflictDetail(
  reader: Reader,
  conflictId: string,
): Promise<ConflictDetail | undefined> {
  const conflict = await findConflict(reader, conflictId);
  if (!conflict) return undefined;
  const { olderVersion } = conflict;
  const record = await findRecord(reader, olderVersion.entity, olderVersion.id);
  if (!record) return undefined;

  const currentVersion = toSyncRecord(olderVersion.entity, record);
  const recordNames = await findReferencedNames(reader, [olderVersion, currentVersion]);
  const differences = compareVersions(olderVersion, currentVersion, recordNames);
  return { ...conflict, currentVersion, differences };
}

/** Saves the content of `version` as a new edit, which supersedes the current version everywhere. */
async function rewriteVersion(tx: Transaction, version: SyncRecord): Promise<void> {
  const { entity, id, deletedAt } = version;
  let { data } = version;
  if (version.entity === "invoice" || version.entity === "quote") {
    // A client may already have seen the number, so a document never loses it.
    const current = await findRecord(tx, version.entity, id);
    data = { ...version.data, number: version.data.number ?? current?.data.number };
  }
  await writeRecords(tx, entity, [{ id, data, isDeleted: Boolean(deletedAt) }]);
}

async function assertIsRestorable(reader: Reader, { entity, id }: SyncRecord): Promise<void> {
  const quote = entity === "quote" ? await findQuoteDetail(reader, id) : undefined;
  if (quote && isLockedStage(quote.stage)) {
    throw new RuleError("This quote has been approved or invoiced, so it can't be changed.");
  }
}

function getResolutionId(conflictId: string): string {
  return deriveRecordId("conflictResolution", conflictId);
}

/** Records the owner's choice. Returns the state before it, for `undoConflictReview`. */
export async function reviewConflict(
  tx: Transaction,
  review: ConflictReview,
): Promise<ConflictDetail> {
  const { conflictId, outcome } = review;
  const conflict = await findConflictDetail(tx, conflictId);
  if (!conflict) {
    throw new Error(`No conflict with a stored record has id ${conflictId}`);
  }
  if (outcome === "restored_older") {
    await assertIsRestorable(tx, conflict.olderVersion);
    await rewriteVersion(tx, conflict.olderVersion);
  }
  await saveRecord(tx, "conflictResolution", getResolutionId(conflictId), review);
  // A conflict is immutable, so one that the server rejected would otherwise stay queued forever.
  await tx
    .delete(syncConflicts)
    .where(and(eq(syncConflicts.id, conflictId), eq(syncConflicts.syncState, "rejected")));
  return conflict;
}

export async function undoConflictReview(
  tx: Transaction,
  { conflictId, outcome }: ConflictReview,
  previous: ConflictDetail,
): Promise<void> {
  if (outcome === "restored_older") {
    await rewriteVersion(tx, previous.currentVersion);
  }
  await saveConflicts(tx, [previous.olderVersion]);
  await deleteRecord(tx, "conflictResolution", getResolutionId(conflictId));
}
