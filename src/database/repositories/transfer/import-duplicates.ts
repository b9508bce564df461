import { eq, type SQL, sql } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { clients } from "@/database/schema/clients";
import { duplicateKeys, plannedRecords } from "@/database/schema/import-plan";
import { type SyncedTable, syncedTables } from "@/database/schema/synced-tables";
import { vehicles } from "@/database/schema/vehicles";
import { scanTable } from "@/database/table-scan";
import type { ImportedEntity, KnownRecord } from "@/domain/transfer/imports";

type KeyRow = [key: string, id: string, rowNumber: number | null, dataJson: string];

/** No screen shows the vehicle of a deleted client. */
function isVisible(entity: ImportedEntity): SQL {
  if (entity !== "vehicle") return isNotDeleted(syncedTables[entity]);
  return sql`${isNotDeleted(vehicles)} and exists (
    select 1 from ${clients} where ${eq(clients.id, vehicles.clientId)} and ${isNotDeleted(clients)}
  )`;
}

/** Passes the saved records that a row can duplicate to `onBatch`. */
export function scanExistingRecords<E extends ImportedEntity>(
  reader: Reader,
  entity: E,
  onBatch: (records: KnownRecord<E>[]) => Promise<void>,
): Promise<void> {
  const table: SyncedTable = syncedTables[entity];
  return scanTable<[id: string, dataJson: string]>(
    reader,
    { table, columns: [table.id, table.data], condition: isVisible(entity) },
    (rows) => onBatch(rows.map(([id, dataJson]) => ({ id, data: JSON.parse(dataJson) }))),
  );
}

/** Replaces the record of a key that is already stored. */
export async function storeDuplicateKeys(
  tx: Transaction,
  entity: ImportedEntity,
  entries: readonly [key: string, recordId: string][],
): Promise<void> {
  // SQLite's grammar needs a WHERE clause between a SELECT and ON CONFLICT.
  await tx.run(sql`
    insert into ${duplicateKeys} (entity, key, record_id)
    select ${entity}, value ->> 0, value ->> 1 from json_each(${JSON.stringify(entries)}) where true
    on conflict (entity, key) do update set record_id = excluded.record_id
  `);
}

/** The keys of one record map to the same object. A key that is not stored is absent. */
export async function findRecordsByKey<E extends ImportedEntity>(
  reader: Reader,
  entity: E,
  keys: readonly string[],
): Promise<Map<string, KnownRecord<E>>> {
  const table: SyncedTable = syncedTables[entity];
  const rows = await reader.values<KeyRow>(sql`
    select ${duplicateKeys.key}, ${duplicateKeys.recordId}, ${plannedRecords.rowNumber},
      coalesce(${plannedRecords.data}, ${table.data})
    from ${duplicateKeys}
    left join ${plannedRecords} on ${eq(plannedRecords.id, duplicateKeys.recordId)}
    left join ${table} on ${eq(table.id, duplicateKeys.recordId)}
    where ${eq(duplicateKeys.entity, entity)} and ${isOneOf(duplicateKeys.key, keys)}
  `);
  const recordsById = new Map<string, KnownRecord<E>>();
  const recordsByKey = new Map<string, KnownRecord<E>>();
  for (const [key, id, rowNumber, dataJson] of rows) {
    const record = recordsById.get(id) ?? {
      id,
      data: JSON.parse(dataJson),
      rowNumber: rowNumber ?? undefined,
    };
    recordsById.set(id, record);
    recordsByKey.set(key, record);
  }
  return recordsByKey;
}
