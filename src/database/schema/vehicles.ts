import { index, sqliteTable } from "drizzle-orm/sqlite-core";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const vehicles = sqliteTable(
  "vehicles",
  {
    ...defineRecordColumns<"vehicle">(),
    clientId: defineTextField("client_id", "clientId").notNull(),
  },
  (table) => [
    defineUnsyncedIndex("vehicles", table),
    index("vehicles_by_client").on(table.clientId),
  ],
);

export const odometerReadings = sqliteTable(
  "odometer_readings",
  {
    ...defineRecordColumns<"odometerReading">(),
    vehicleId: defineTextField("vehicle_id", "vehicleId").notNull(),
    date: defineTextField("date", "date").notNull(),
    jobId: defineTextField("job_id", "jobId"),
  },
  (table) => [
    defineUnsyncedIndex("odometer_readings", table),
    index("odometer_readings_by_vehicle").on(table.vehicleId, table.date),
    index("odometer_readings_by_date").on(table.date),
    index("odometer_readings_by_job").on(table.jobId),
  ],
);
