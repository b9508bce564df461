import { index, sqliteTable } from "drizzle-orm/sqlite-core";

import {
  defineBooleanField,
  defineIntegerField,
  defineRecordColumns,
  defineTextField,
  defineUnsyncedIndex,
} from "./record-columns";

export const timeEntries = sqliteTable(
  "time_entries",
  {
    ...defineRecordColumns<"timeEntry">(),
    jobId: defineTextField("job_id", "jobId"),
    start: defineTextField("start", "start").notNull(),
    end: defineTextField("end", "end"),
    billable: defineBooleanField("billable", "billable").notNull(),
    minutes: defineIntegerField("minutes", "minutes").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("time_entries", table),
    index("time_entries_by_job").on(table.jobId),
    index("time_entries_by_start").on(table.start),
    index("time_entries_by_end").on(table.end),
  ],
);
