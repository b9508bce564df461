import { index, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** One row per element of a job's `vehicleIds`, because SQLite cannot index a JSON array. */
export const jobVehicles = sqliteTable(
  "job_vehicles",
  {
    jobId: text("job_id").notNull(),
    vehicleId: text("vehicle_id").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.jobId, table.vehicleId] }),
    index("job_vehicles_by_vehicle").on(table.vehicleId),
  ],
);
