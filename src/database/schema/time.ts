import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const timeEntries = sqliteTable(
  "time_entries",
  {
    ...defineRecordColumns<"timeEntry">(),
    jobId: defineTextField("job_id", "jobId"),
    start: defineTextField("start", "start").notNull(),
    end: defineTextField("end", "end"),
  },
  (table) => [
    defineUnsyncedIndex("time_entries", table),
    index("time_entries_by_job").on(table.jobId),
    index("time_entries_by_start").on(table.start),
    index("time_entries_by_end").on(table.end),
  ],
);

/** One row per finished time entry and local date, so an entry over midnight has several. */
export const dailyTime = sqliteTable(
  "daily_time",
  {
    timeEntryId: text("time_entry_id").notNull(),
    date: text("date").notNull(),
    billable: integer("billable", { mode: "boolean" }).notNull(),
    minutes: integer("minutes").notNull(),
    laborCents: integer("labor_cents").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.timeEntryId, table.date] }),
    index("daily_time_by_date").on(table.date, table.billable, table.minutes, table.laborCents),
  ],
);
