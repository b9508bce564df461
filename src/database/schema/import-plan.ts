import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ImportedEntity, PlannedRow } from "@/domain/transfer/imports";

// These tables hold one import from its preview until it is saved. They are not synced.

export const plannedRows = sqliteTable(
  "planned_rows",
  {
    rowNumber: integer("row_number").primaryKey(),
    /** The index of the row's status in `ROW_STATUSES`. */
    statusIndex: integer("status_index").notNull(),
    data: text("data", { mode: "json" }).$type<PlannedRow>().notNull(),
  },
  (table) => [index("planned_rows_status").on(table.statusIndex)],
);

export const plannedRecords = sqliteTable("planned_records", {
  id: text("id").primaryKey(),
  entity: text("entity").$type<ImportedEntity>().notNull(),
  rowNumber: integer("row_number").notNull(),
  data: text("data", { mode: "json" }).notNull(),
});

export const duplicateKeys = sqliteTable(
  "duplicate_keys",
  {
    entity: text("entity").$type<ImportedEntity>().notNull(),
    key: text("key").notNull(),
    /** A planned record, or one that is already in the entity's table. */
    recordId: text("record_id").notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.key] })],
);
