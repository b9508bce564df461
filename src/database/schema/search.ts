import { type SQL, sql } from "drizzle-orm";
import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

export type SearchEntity = "client" | "vehicle" | "job";

/** One short row per searchable record, with everything that a list filters or sorts by. */
export const searchEntries = sqliteTable(
  "search_entries",
  {
    recordId: text("record_id").primaryKey(),
    entity: text("entity").$type<SearchEntity>().notNull(),
    /** The client that the record belongs to; for a client, its own id. */
    clientId: text("client_id").notNull(),
    type: text("type"),
    status: text("status"),
    sortKey: text("sort_key").notNull(),
    /** The record's own fields, normalized by `buildSearchText`. */
    searchText: text("search_text").notNull(),
    /** The `searchText` of a job's vehicles. */
    vehicleText: text("vehicle_text"),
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
      table.vehicleText,
    ),
    index("search_entries_by_client").on(
      table.clientId,
      table.entity,
      table.sortKey,
      table.recordId,
    ),
  ],
);

/**
 * Narrows a lookup by id to `entity`. The unary plus stops the planner from scanning every entry
 * of `entity` in the covering index instead.
 */
export function isEntryOf(entity: SearchEntity): SQL {
  return sql`+${searchEntries.entity} = ${entity}`;
}
