import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** One short row per searchable record, with everything that a list filters or sorts by. */
export const searchEntries = sqliteTable(
  "search_entries",
  {
    recordId: text("record_id").primaryKey(),
    entity: text("entity").$type<"client" | "vehicle" | "job">().notNull(),
    /** The client that the record belongs to; for a client, its own id. */
    clientId: text("client_id").notNull(),
    type: text("type"),
    status: text("status"),
    sortKey: text("sort_key").notNull(),
    /** The record's own fields only, so that an edit refreshes exactly one row. */
    searchText: text("search_text").notNull(),
  },
  (table) => [
    // A covering index: a search scans it in list order, stops at a full page and parses no JSON.
    index("search_entries_by_sort_key").on(
      table.entity,
      table.sortKey,
      table.recordId,
      table.status,
      table.type,
      table.clientId,
      table.searchText,
    ),
    index("search_entries_by_client").on(
      table.clientId,
      table.entity,
      table.sortKey,
      table.recordId,
    ),
  ],
);
