import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

export type NamedEntity = "supplier" | "blueprint" | "maintenanceTemplate";

/** One row per record that is listed and searched by its name alone. Deleted records have none. */
export const nameEntries = sqliteTable(
  "name_entries",
  {
    recordId: text("record_id").primaryKey(),
    entity: text("entity").$type<NamedEntity>().notNull(),
    sortKey: text("sort_key").notNull(),
    searchText: text("search_text").notNull(),
  },
  (table) => [index("name_entries_by_sort_key").on(table.entity, table.sortKey, table.recordId)],
);
