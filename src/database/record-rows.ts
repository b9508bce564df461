import type { EntityName, StoredRecord, SyncState } from "@/domain/records";

export type RecordRow = [
  id: string,
  revision: string,
  ancestorRevisionsJson: string,
  createdAt: string,
  updatedAt: string,
  deletedAt: string | null,
  syncState: SyncState,
  dataJson: string,
];

/** The columns of a synced table that make a `RecordRow`. */
export const RECORD_ROW_COLUMNS =
  "id, revision, ancestor_revisions, created_at, updated_at, deleted_at, sync_state, data";

export function parseRecordRow<E extends EntityName>(row: RecordRow): StoredRecord<E> {
  return {
    id: row[0],
    revision: row[1],
    ancestorRevisions: JSON.parse(row[2]),
    createdAt: row[3],
    updatedAt: row[4],
    deletedAt: row[5],
    syncState: row[6],
    data: JSON.parse(row[7]),
  };
}
