import { index, sqliteTable } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const maintenanceTemplates = sqliteTable(
  "maintenance_templates",
  defineRecordColumns<"maintenanceTemplate">(),
  (table) => [defineUnsyncedIndex("maintenance_templates", table)],
);

export const maintenanceRecords = sqliteTable(
  "maintenance_records",
  {
    ...defineRecordColumns<"maintenanceRecord">(),
    vehicleId: defineTextField("vehicle_id", "vehicleId").notNull(),
    date: defineTextField("date", "date").notNull(),
    jobId: defineTextField("job_id", "jobId"),
  },
  (table) => [
    defineUnsyncedIndex("maintenance_records", table),
    index("maintenance_records_by_vehicle").on(table.vehicleId, table.date),
    index("maintenance_records_by_date").on(table.date),
    index("maintenance_records_by_job").on(table.jobId),
  ],
);

export const reminders = sqliteTable(
  "reminders",
  {
    ...defineRecordColumns<"reminder">(),
    vehicleId: defineTextField("vehicle_id", "vehicleId").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("reminders", table),
    index("reminders_by_vehicle").on(table.vehicleId),
  ],
);
