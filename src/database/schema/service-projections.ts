import { isNotNull, sql } from "drizzle-orm";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ReminderList } from "@/domain/maintenance/reminders";

/** One row per maintenance template. A deleted one keeps its `lastServices`, for a quick undo. */
export const serviceIntervals = sqliteTable("service_intervals", {
  templateId: text("template_id").primaryKey(),
  service: text("service").notNull(),
  intervalDays: integer("interval_days"),
  intervalMiles: integer("interval_miles"),
  deletedAt: text("deleted_at"),
});

/**
 * One row per vehicle and template with a matching record. No column depends on the template's
 * intervals, so editing them rewrites no row.
 */
export const lastServices = sqliteTable(
  "last_services",
  {
    vehicleId: text("vehicle_id").notNull(),
    templateId: text("template_id").notNull(),
    /** The latest matching record, which started the interval. */
    maintenanceRecordId: text("maintenance_record_id").notNull(),
    startDate: text("start_date").notNull(),
    /** NULL, like `drivenMiles`, until the vehicle has a reading from `startDate` or later. */
    startOdometer: integer("start_odometer"),
    /** The miles from `startOdometer` to the current reading. */
    drivenMiles: integer("driven_miles"),
    /** The date of the current reading. */
    readingDate: text("reading_date"),
    /** NULL for a deleted vehicle, and for one whose client is archived, deleted or not pulled. */
    reminderList: text("reminder_list").$type<ReminderList>(),
    sentAt: text("sent_at"),
    /** A scheduled or in-progress job that includes the service. */
    jobId: text("job_id"),
  },
  (table) => [
    primaryKey({ columns: [table.vehicleId, table.templateId] }),
    // Covers the filters and counts. Latest first, so that a page's sort discards most rows at once.
    index("last_services_by_list").on(
      table.reminderList,
      table.templateId,
      sql`julianday(start_date) desc`,
      table.drivenMiles,
      table.readingDate,
      table.sentAt,
      table.vehicleId,
    ),
    index("last_services_by_job").on(table.jobId).where(isNotNull(table.jobId)),
  ],
);
