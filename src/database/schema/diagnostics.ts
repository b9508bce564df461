import { index, sqliteTable } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const diagnosticScans = sqliteTable(
  "diagnostic_scans",
  {
    ...defineRecordColumns<"diagnosticScan">(),
    vehicleId: defineTextField("vehicle_id", "vehicleId").notNull(),
    jobId: defineTextField("job_id", "jobId"),
    at: defineTextField("at", "at").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("diagnostic_scans", table),
    index("diagnostic_scans_by_vehicle").on(table.vehicleId, table.at),
    index("diagnostic_scans_by_at").on(table.at),
  ],
);

export const inspections = sqliteTable(
  "inspections",
  {
    ...defineRecordColumns<"inspection">(),
    jobId: defineTextField("job_id", "jobId").notNull(),
    vehicleId: defineTextField("vehicle_id", "vehicleId").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("inspections", table),
    index("inspections_by_job").on(table.jobId),
    index("inspections_by_vehicle").on(table.vehicleId),
  ],
);
