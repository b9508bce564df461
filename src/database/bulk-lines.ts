import type { EntityName, SyncRecord } from "@/domain/records";
import { toSyncRecord } from "@/domain/sync/record-versions";

import type { Transaction } from "./database";
import { parseRecordRow, type RecordRow } from "./record-rows";
import { upsertRecordRows } from "./record-storage";

/**
 * A header has `id` and `revision`, of 36 characters each, then `createdAt`, `updatedAt` and, only in
 * a deleted record, `deletedAt`, of 24 each. It ends with `ancestorRevisions` as a JSON array.
 */
const IS_DELETED = "substr(header, 121, 1) <> cast('[' as blob)";

/**
 * Selects a `RecordRow` for each record in the lines of a bulk page, which are its parameters. A line
 * is a JSON object that maps each record's header to its data. The header is read as a blob, in which
 * `substr` counts no characters, and the OFFSET stops SQLite from decoding it for each column.
 */
function buildRowQuery(lineCount: number): string {
  const lineRows = Array(lineCount).fill("(?)").join();
  return `
    select
      cast(substr(header, 1, 36) as text) as id,
      cast(substr(header, 37, 36) as text) as revision,
      cast(substr(header, iif(${IS_DELETED}, 145, 121)) as text) as ancestor_revisions,
      cast(substr(header, 73, 24) as text) as created_at,
      cast(substr(header, 97, 24) as text) as updated_at,
      iif(${IS_DELETED}, cast(substr(header, 121, 24) as text), null) as deleted_at,
      'synced' as sync_state,
      data
    from (
      select cast(key as blob) as header, value as data
      from (values ${lineRows}), json_each(column1) limit -1 offset 0
    )
  `;
}

/** Overwrites any local version of the records in `lines`. Projections are not updated. */
export function storeBulkLines(
  tx: Transaction,
  entity: EntityName,
  lines: string[],
): Promise<void> {
  return upsertRecordRows(tx, entity, buildRowQuery(lines.length), lines);
}

export async function parseBulkLines(
  tx: Transaction,
  entity: EntityName,
  lines: string[],
): Promise<SyncRecord[]> {
  const rows = await tx.executeStatement(buildRowQuery(lines.length), lines);
  return rows.map((row) => toSyncRecord(entity, parseRecordRow(row as RecordRow)));
}
