import { sql } from "drizzle-orm";
import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineUnsyncedIndex } from "./record-columns";

export const blueprints = sqliteTable(
  "blueprints",
  {
    ...defineRecordColumns<"blueprint">(),
    sortTitle: text("sort_title")
      .generatedAlwaysAs(sql`lower(json_extract(data, '$.title'))`)
      .notNull(),
  },
  (table) => [defineUnsyncedIndex("blueprints", table)],
);
