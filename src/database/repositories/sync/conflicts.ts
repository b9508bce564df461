import { and, count, desc, eq, isNotNull, isNull, ne, or, type SQL, sql } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import type { Page } from "@/database/page";
import { storeVersions } from "@/database/record-storage";
import { findRecords } from "@/database/records";
import { conflictResolutions, syncConflicts } from "@/database/schema/conflicts";
import type { ConflictOutcome } from "@/domain/entities";
import type { SyncRecord } from "@/domain/records";
import { createConflictRecord } from "@/domain/sync/record-versions";
import { indexById } from "@/utils/collections";

export type ConflictFilter = "unreviewed" | "reviewed";

export interface Conflict {
  id: string;
  /** The version that lost to a concurrent edit. */
  olderVersion: SyncRecord;
  /** Null until the owner has reviewed the conflict. */
  outcome: ConflictOutcome | null;
}

/** The tables that this module's lists and counts read. */
export const conflictTables = [syncConflicts, conflictResolutions];

const isResolutionOfConflict = and(
  eq(conflictResolutions.conflictId, syncConflicts.id),
  isNotDeleted(conflictResolutions),
);

/** Two devices that review one conflict create another, which needs no review of its own. */
const isAboutOwnerData = ne(syncConflicts.recordEntity, "conflictResolution");

function selectConflicts(reader: Reader, condition: SQL | undefined) {
  const outcome = sql<ConflictOutcome | null>`${conflictResolutions.data} ->> 'outcome'`;
  return reader
    .select({ id: syncConflicts.id, olderVersion: syncConflicts.data, outcome })
    .from(syncConflicts)
    .leftJoin(conflictResolutions, isResolutionOfConflict)
    .where(and(isAboutOwnerData, condition))
    .orderBy(desc(syncConflicts.updatedAt));
}

/** The conflicts of a job and of the records that belong to it, reviewed or not, newest first. */
export function listJobConflicts(reader: Reader, jobId: string): Promise<Conflict[]> {
  return selectConflicts(
    reader,
    or(eq(syncConflicts.recordId, jobId), eq(syncConflicts.jobId, jobId)),
  );
}

export function listConflicts(
  reader: Reader,
  filter: ConflictFilter,
  page: Page,
): Promise<Conflict[]> {
  const condition =
    filter === "reviewed" ? isNotNull(conflictResolutions.id) : isNull(conflictResolutions.id);
  return selectConflicts(reader, condition).limit(page.limit).offset(page.offset);
}

export function listUnreviewedConflicts(reader: Reader): Promise<Conflict[]> {
  return selectConflicts(reader, isNull(conflictResolutions.id));
}

export async function findConflict(reader: Reader, id: string): Promise<Conflict | undefined> {
  const [conflict] = await selectConflicts(reader, eq(syncConflicts.id, id));
  return conflict;
}

export async function findUnreviewedConflict(
  reader: Reader,
  recordId: string,
): Promise<Conflict | undefined> {
  const condition = and(eq(syncConflicts.recordId, recordId), isNull(conflictResolutions.id));
  const [conflict] = await selectConflicts(reader, condition).limit(1);
  return conflict;
}

export async function countConflicts(reader: Reader): Promise<Record<ConflictFilter, number>> {
  const [{ total, reviewed }] = await reader
    .select({ total: count(), reviewed: count(conflictResolutions.id) })
    .from(syncConflicts)
    .leftJoin(conflictResolutions, isResolutionOfConflict)
    .where(isAboutOwnerData);
  return { unreviewed: total - reviewed, reviewed };
}

/** A conflict that the server has already delivered is left as it is. */
export async function saveConflicts(tx: Transaction, olderRecords: SyncRecord[]): Promise<void> {
  const conflicts = olderRecords.map(createConflictRecord);
  const ids = conflicts.map(({ id }) => id);
  const existingById = indexById(await findRecords(tx, "syncConflict", ids));
  const newConflicts = conflicts.filter(({ id }) => !existingById.has(id));
  await storeVersions(tx, "syncConflict", newConflicts, "pending");
}

/** Runs `action`, and saves as a conflict the prior version of each record that it changes. */
export async function keepReplacedVersions<T>(
  tx: Transaction,
  action: () => Promise<T>,
): Promise<T> {
  const priorVersionsById = new Map<string, SyncRecord>();
  tx.onReplaceVersion = (version) => {
    if (!priorVersionsById.has(version.id)) priorVersionsById.set(version.id, version);
  };
  try {
    const result = await action();
    await saveConflicts(tx, [...priorVersionsById.values()]);
    return result;
  } finally {
    tx.onReplaceVersion = undefined;
  }
}
