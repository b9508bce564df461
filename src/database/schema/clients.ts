import { sqliteTable } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const clients = sqliteTable(
  "clients",
  {
    ...defineRecordColumns<"client">(),
    archivedAt: defineTextField("archived_at", "archivedAt"),
  },
  (table) => [defineUnsyncedIndex("clients", table)],
);
