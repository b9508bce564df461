import type { ConflictFilter } from "@/database/repositories/conflicts";
import type { UnsyncedState } from "@/database/repositories/sync-queue";

export const syncKeys = {
  lastSyncedAt: ["sync", "lastSyncedAt"],
  pullProgress: ["sync", "pullProgress"],
  unsyncedCounts: ["sync", "unsyncedCounts"],
  queuedRecords: (state: UnsyncedState) => ["sync", "queuedRecords", state],
  conflictCounts: ["sync", "conflictCounts"],
  conflicts: (filter: ConflictFilter) => ["sync", "conflicts", filter],
  conflictDetail: (conflictId: string) => ["sync", "conflictDetail", conflictId],
  recordConflict: (recordId: string) => ["sync", "recordConflict", recordId],
} as const;
