import { sql } from "drizzle-orm";
import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { JobStatus, JobType } from "@/domain/entities";

import {
  defineBooleanField,
  defineIntegerField,
  defineRecordColumns,
  defineTextField,
  defineUnsyncedIndex,
} from "./record-columns";

export const jobs = sqliteTable(
  "jobs",
  {
    ...defineRecordColumns<"job">(),
    status: defineTextField<JobStatus>("status", "status").notNull(),
    type: defineTextField<JobType>("type", "type").notNull(),
    scheduledAt: defineTextField("scheduled_at", "scheduledAt"),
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
  ],
);

export const tasks = sqliteTable(
  "tasks",
  {
    ...defineRecordColumns<"task">(),
    jobId: defineTextField("job_id", "jobId").notNull(),
    vehicleId: defineTextField("vehicle_id", "vehicleId"),
    done: defineBooleanField("done", "done").notNull(),
    order: defineIntegerField("order", "order").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("tasks", table),
    index("tasks_by_job").on(table.jobId, table.vehicleId),
  ],
);

export const photos = sqliteTable(
  "photos",
  {
    ...defineRecordColumns<"photo">(),
    jobId: defineTextField("job_id", "jobId").notNull(),
    takenAt: defineTextField("taken_at", "takenAt").notNull(),
  },
  (table) => [defineUnsyncedIndex("photos", table), index("photos_by_job").on(table.jobId)],
);

export const timelineEvents = sqliteTable(
  "timeline_events",
  {
    ...defineRecordColumns<"timelineEvent">(),
    jobId: defineTextField("job_id", "jobId").notNull(),
    at: defineTextField("at", "at").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("timeline_events", table),
    index("timeline_events_by_job").on(table.jobId, table.at),
  ],
);

export const vehicleProgress = sqliteTable(
  "vehicle_progress",
  {
    ...defineRecordColumns<"vehicleProgress">(),
    jobId: defineTextField("job_id", "jobId").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("vehicle_progress", table),
    index("vehicle_progress_by_job").on(table.jobId),
  ],
);
