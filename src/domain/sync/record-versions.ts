import type { EntityName, StoredRecord, SyncRecord, SyncState } from "@/domain/records";

type Version = Pick<SyncRecord, "revision" | "ancestorRevisions" | "updatedAt">;

/** One variant per entity in `E`, so that `entity` still narrows `data` when `E` is a union. */
type SyncRecordOf<E extends EntityName> = {
  [Entity in E]: Omit<StoredRecord<Entity>, "syncState"> & { entity: Entity };
}[E];

export function toSyncRecord<E extends EntityName>(
  entity: E,
  { syncState, ...version }: Omit<StoredRecord<E>, "syncState"> & { syncState?: SyncState },
): SyncRecordOf<E> {
  return { entity, ...version };
}

/** Versions of a record are ordered by `(updatedAt, revision)`, on every device and the server. */
export function isNewerVersion(version: Version, other: Version): boolean {
  return version.updatedAt === other.updatedAt
    ? version.revision > other.revision
    : version.updatedAt > other.updatedAt;
}

/** Whether `newer` was written without knowledge of `older`, so that replacing it loses a change. */
export function isConflicting(older: Version, newer: Version): boolean {
  return older.revision !== newer.revision && !newer.ancestorRevisions.includes(older.revision);
}

/** Depends only on `older`, so a device and the server that see one conflict create one record. */
export function createConflictRecord(older: SyncRecord): SyncRecord {
  return {
    entity: "syncConflict",
    id: older.revision,
    revision: older.revision,
    ancestorRevisions: [],
    createdAt: older.updatedAt,
    updatedAt: older.updatedAt,
    deletedAt: null,
    data: older,
  };
}
