import { type SQL, sql } from "drizzle-orm";
import { index, type SQLiteColumn, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { DistanceSource } from "@/domain/entities";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

/** Matches the trips that some device is recording. Queries that use it are served by an index. */
export function isRunning(table: { end: SQLiteColumn; distanceSource: SQLiteColumn }): SQL {
  return sql`(${table.end} is null and ${table.distanceSource} is 'gps')`;
}

export const trips = sqliteTable(
  "trips",
  {
    ...defineRecordColumns<"trip">(),
    start: defineTextField("start", "start").notNull(),
    end: defineTextField("end", "end"),
    distanceSource: defineTextField<DistanceSource>("distance_source", "distanceSource"),
    serviceVehicleId: defineTextField("service_vehicle_id", "serviceVehicleId"),
  },
  (table) => [
    defineUnsyncedIndex("trips", table),
    index("trips_by_start").on(table.start),
    index("trips_running").on(table.start).where(isRunning(table)),
  ],
);

/** Unsynced. The trips that this device is recording, or whose addresses it has yet to look up. */
export const deviceTrips = sqliteTable("device_trips", { tripId: text("trip_id").primaryKey() });

export const serviceVehicles = sqliteTable(
  "service_vehicles",
  defineRecordColumns<"serviceVehicle">(),
  (table) => [defineUnsyncedIndex("service_vehicles", table)],
);

export const yearlyOdometers = sqliteTable(
  "yearly_odometers",
  defineRecordColumns<"yearlyOdometer">(),
  (table) => [defineUnsyncedIndex("yearly_odometers", table)],
);

export const mileageRates = sqliteTable(
  "mileage_rates",
  defineRecordColumns<"mileageRate">(),
  (table) => [defineUnsyncedIndex("mileage_rates", table)],
);
