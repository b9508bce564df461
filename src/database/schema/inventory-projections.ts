import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** One short row per part that is not deleted, with its derived stock. */
export const partSummaries = sqliteTable(
  "part_summaries",
  {
    partId: text("part_id").primaryKey(),
    /** A decimal string. */
    qty: text("qty").notNull(),
    isLow: integer("is_low", { mode: "boolean" }).notNull(),
    /** The stock at the part's unit cost; 0 when the quantity is negative. */
    valueCents: integer("value_cents").notNull(),
    sortKey: text("sort_key").notNull(),
    searchText: text("search_text").notNull(),
  },
  (table) => [
    index("part_summaries_by_sort_key").on(table.sortKey, table.partId, table.searchText),
    // Orders the low-stock list and covers the totals.
    index("part_summaries_by_stock").on(table.isLow, table.sortKey, table.partId, table.valueCents),
  ],
);
