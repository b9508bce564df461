import { sqliteTable } from "drizzle-orm/sqlite-core";

import type { ClientType } from "@/domain/entities";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const clients = sqliteTable(
  "clients",
  {
    ...defineRecordColumns<"client">(),
    type: defineTextField<ClientType>("type", "type").notNull(),
    archivedAt: defineTextField("archived_at", "archivedAt"),
  },
  (table) => [defineUnsyncedIndex("clients", table)],
);
