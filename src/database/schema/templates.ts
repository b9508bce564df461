import { sqliteTable } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineUnsyncedIndex } from "./record-columns";

export const blueprints = sqliteTable("blueprints", defineRecordColumns<"blueprint">(), (table) => [
  defineUnsyncedIndex("blueprints", table),
]);
