import { sqliteTable } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineUnsyncedIndex } from "./record-columns";

export const importBatches = sqliteTable(
  "import_batches",
  defineRecordColumns<"importBatch">(),
  (table) => [defineUnsyncedIndex("import_batches", table)],
);
