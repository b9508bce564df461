import { eq } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { isNotDeleted } from "@/database/conditions";
import { findRecords } from "@/database/records";
import { type NamedEntity, nameEntries } from "@/database/schema/name-entries";
import { syncedTables } from "@/database/schema/synced-tables";
import type { EntityName, StoredRecord } from "@/domain/records";
import type { ExportRow, ExportTable } from "@/export/export-table";
import { attachRelatedRecords, type RelatedRecords } from "@/export/related-records";

type RowSource<Row extends ExportRow> = Omit<ExportTable<Row>, "title" | "columns">;

type ReferringEntity =
  | "appointment"
  | "diagnosticScan"
  | "maintenanceRecord"
  | "odometerReading"
  | "purchase"
  | "sentMessage"
  | "stockCount"
  | "timeEntry";

/** The paging fields of a table that lists the records of `entity` by name. */
export function defineRowsByName<E extends NamedEntity>(entity: E): RowSource<StoredRecord<E>> {
  return {
    idColumn: nameEntries.recordId,
    sortColumn: nameEntries.sortKey,
    sortKind: "name",
    recordTable: syncedTables[entity],
    condition: eq(nameEntries.entity, entity),
    findRows: (reader, ids) => findRecords(reader, entity, ids),
  };
}

/** The paging fields of a table that lists the records of `entity` by their creation time. */
export function defineRowsByCreation<E extends EntityName>(entity: E): RowSource<StoredRecord<E>> {
  const table = syncedTables[entity];
  return {
    idColumn: table.id,
    sortColumn: table.createdAt,
    sortKind: "instant",
    condition: isNotDeleted(table),
    findRows: (reader, ids) => findRecords(reader, entity, ids),
  };
}

/** The paging fields of a table that lists the records of `entity` by a date or an instant. */
export function defineRowsByTime<E extends ReferringEntity>(
  entity: E,
  sortColumn: SQLiteColumn,
  sortKind: "date" | "instant",
): RowSource<StoredRecord<E> & RelatedRecords> {
  const table = syncedTables[entity];
  return {
    idColumn: table.id,
    sortColumn,
    sortKind,
    condition: isNotDeleted(table),
    findRows: async (reader, ids) =>
      attachRelatedRecords(reader, await findRecords(reader, entity, ids)),
  };
}
