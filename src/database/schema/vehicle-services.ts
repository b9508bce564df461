import { isNotNull } from "drizzle-orm";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ReminderList } from "@/domain/maintenance/reminders";

/** One row per vehicle and template with a matching record: its `ServiceSchedule` and reminder. */
export const vehicleServices = sqliteTable(
  "vehicle_services",
  {
    vehicleId: text("vehicle_id").notNull(),
    templateId: text("template_id").notNull(),
    /** The latest matching record, which started the interval. */
    maintenanceRecordId: text("maintenance_record_id").notNull(),
    dueDate: text("due_date"),
    dueOdometer: integer("due_odometer"),
    remainingMiles: integer("remaining_miles"),
    dueFrom: text("due_from").notNull(),
    overdueFrom: text("overdue_from").notNull(),
    /** NULL for a deleted vehicle, and for one whose client is archived, deleted or not pulled. */
    reminderList: text("reminder_list").$type<ReminderList>(),
    sentAt: text("sent_at"),
    /** A scheduled or in-progress job that includes the service. */
    jobId: text("job_id"),
  },
  (table) => [
    primaryKey({ columns: [table.vehicleId, table.templateId] }),
    // Orders the lists and covers their filters and counts.
    index("vehicle_services_by_overdue_from").on(
      table.reminderList,
      table.overdueFrom,
      table.vehicleId,
      table.templateId,
      table.dueFrom,
      table.sentAt,
    ),
    index("vehicle_services_by_due_from").on(table.reminderList, table.dueFrom, table.overdueFrom),
    index("vehicle_services_by_job").on(table.jobId).where(isNotNull(table.jobId)),
  ],
);

export type VehicleService = typeof vehicleServices.$inferSelect;
