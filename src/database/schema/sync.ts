import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** How far this device has pulled. Holds at most one row. */
export const syncCheckpoint = sqliteTable("sync_checkpoint", {
  id: integer("id").primaryKey(),
  cursor: text("cursor"),
  /** When a pull last reached the end; null until the first sync completes. */
  lastSyncedAt: text("last_synced_at"),
  /** The number of records that the unfinished pull has applied; 0 once it reaches the end. */
  pulledCount: integer("pulled_count").notNull().default(0),
  /** The server's upper bound on the number of records after `cursor`. */
  remainingCount: integer("remaining_count").notNull().default(0),
  /** Set when a server restore is detected; cleared when the media queue has requeued its files. */
  needsMediaReupload: integer("needs_media_reupload", { mode: "boolean" }).notNull().default(false),
});

/** The indexes that an unfinished first sync has dropped. */
export const deferredIndexes = sqliteTable("deferred_indexes", {
  name: text("name").primaryKey(),
  createStatement: text("create_statement").notNull(),
});

/** The unused part of each range of document numbers that the server reserved for this device. */
export const numberBlocks = sqliteTable(
  "number_blocks",
  {
    kind: text("kind", { enum: ["invoice", "quote"] }).notNull(),
    nextNumber: integer("next_number").notNull(),
    lastNumber: integer("last_number").notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.lastNumber] })],
);
