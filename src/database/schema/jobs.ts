import { sql } from "drizzle-orm";
import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { JobStatus, JobType } from "@/domain/entities";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const jobs = sqliteTable(
  "jobs",
  {
    ...defineRecordColumns<"job">(),
    clientId: defineTextField("client_id", "clientId").notNull(),
    status: defineTextField<JobStatus>("status", "status").notNull(),
    type: defineTextField<JobType>("type", "type").notNull(),
    scheduledAt: defineTextField("scheduled_at", "scheduledAt"),
    completedAt: defineTextField("completed_at", "completedAt"),
    /** Orders lists, where an unscheduled job takes its creation time. */
    sortAt: text("sort_at")
      .generatedAlwaysAs(sql`coalesce(scheduled_at, created_at)`)
      .notNull(),
  },
  (table) => [
    defineUnsyncedIndex("jobs", table),
    index("jobs_by_scheduled_at").on(table.scheduledAt),
    index("jobs_by_sort_at").on(table.sortAt),
    index("jobs_by_status").on(table.status, table.sortAt),
    index("jobs_by_client").on(table.clientId, table.sortAt),
  ],
);
