import type { EntityData, EntityName, StoredRecord, SyncRecord } from "@/domain/records";

import { toSyncRecord } from "./record-versions";

export type RecordVersion = Omit<StoredRecord, "syncState">;

/** A version without its field names, as a bulk page carries it and as SQLite receives it. */
export type VersionRow = [
  id: string,
  revision: string,
  ancestorRevisions: string[],
  createdAt: string,
  updatedAt: string,
  deletedAt: string | null,
  data: EntityData,
];

export function toVersionRow(version: RecordVersion): VersionRow {
  const { id, revision, ancestorRevisions, createdAt, updatedAt, deletedAt, data } = version;
  return [id, revision, ancestorRevisions, createdAt, updatedAt, deletedAt, data];
}

export function fromVersionRow(entity: EntityName, row: VersionRow): SyncRecord {
  const [id, revision, ancestorRevisions, createdAt, updatedAt, deletedAt, data] = row;
  const version = { id, revision, ancestorRevisions, createdAt, updatedAt, deletedAt, data };
  return toSyncRecord(entity, version);
}
