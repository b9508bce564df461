import { index, sqliteTable } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const vehicles = sqliteTable(
  "vehicles",
  {
    ...defineRecordColumns<"vehicle">(),
    clientId: defineTextField("client_id", "clientId").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("vehicles", table),
    index("vehicles_by_client").on(table.clientId),
  ],
);
