import { index, sqliteTable } from "drizzle-orm/sqlite-core";

import type { TripCategory } from "@/domain/entities";

import { defineRecordColumns, defineTextField, defineUnsyncedIndex } from "./record-columns";

export const trips = sqliteTable(
  "trips",
  {
    ...defineRecordColumns<"trip">(),
    start: defineTextField("start", "start").notNull(),
    end: defineTextField("end", "end"),
    category: defineTextField<TripCategory>("category", "category").notNull(),
    serviceVehicleId: defineTextField("service_vehicle_id", "serviceVehicleId"),
  },
  (table) => [defineUnsyncedIndex("trips", table), index("trips_by_start").on(table.start)],
);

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
