import type { ConflictResolutionData } from "@/domain/entities";
import type { SyncRecord } from "@/domain/records";

import { MISSING_RECORD_ID } from "./defaults";

/** The record that preserves `olderVersion`, as the server writes it. */
export function buildSyncConflict(olderVersion: SyncRecord): SyncRecord {
  return {
    entity: "syncConflict",
    id: olderVersion.revision,
    revision: olderVersion.revision,
    ancestorRevisions: [],
    createdAt: olderVersion.updatedAt,
    updatedAt: olderVersion.updatedAt,
    deletedAt: null,
    data: olderVersion,
  };
}

export function buildConflictResolution(
  overrides: Partial<ConflictResolutionData> = {},
): ConflictResolutionData {
  return { conflictId: MISSING_RECORD_ID, outcome: "kept_current", ...overrides };
}
