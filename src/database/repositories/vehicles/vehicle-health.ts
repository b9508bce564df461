import { and, max, sql } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { defineBulkQuery } from "@/database/prepared-query";
import { diagnosticScans } from "@/database/schema/diagnostics";
import { vehicleServices, vehicleServiceTables } from "@/database/schema/vehicle-services";
import type { LocalDate } from "@/domain/dates";
import type { DiagnosticScanData, Vehicle } from "@/domain/entities";
import { getServiceStatus } from "@/domain/maintenance/service-intervals";
import { calculateHealthScore } from "@/domain/vehicles/health-score";
import { groupBy } from "@/utils/collections";

import { findCurrentOdometers, odometerTables } from "./odometers";

/** The tables that `attachHealthScores` reads. */
export const vehicleHealthTables = [...odometerTables, ...vehicleServiceTables];

export interface VehicleListItem extends Vehicle {
  healthScore: number;
  /** The stored codes of the latest scan. */
  activeCodes: string[];
  /** Miles; 0 means unknown. Show this, never `data.odometer`, which is only the first reading. */
  currentOdometer: number;
}

const selectServiceDates = defineBulkQuery(
  {
    vehicleId: vehicleServices.vehicleId,
    dueFrom: vehicleServices.dueFrom,
    overdueFrom: vehicleServices.overdueFrom,
  },
  (selection) =>
    selection
      .from(vehicleServices)
      .where(isOneOf(vehicleServices.vehicleId, sql.placeholder("vehicleIds"))),
);

async function getLatestScans(
  reader: Reader,
  vehicleIds: string[],
): Promise<Map<string, DiagnosticScanData>> {
  // SQLite reads the ungrouped `data` from the row that has the maximum `at`.
  const rows = await reader
    .select({ data: diagnosticScans.data, at: max(diagnosticScans.at) })
    .from(diagnosticScans)
    .where(and(isOneOf(diagnosticScans.vehicleId, vehicleIds), isNotDeleted(diagnosticScans)))
    .groupBy(diagnosticScans.vehicleId);
  return new Map(rows.map(({ data }) => [data.vehicleId, data]));
}

export async function attachHealthScores(
  reader: Reader,
  vehicles: Vehicle[],
  today: LocalDate,
): Promise<VehicleListItem[]> {
  if (vehicles.length === 0) return [];
  const vehicleIds = vehicles.map(({ id }) => id);
  const scansByVehicleId = await getLatestScans(reader, vehicleIds);
  const odometersByVehicleId = await findCurrentOdometers(reader, vehicleIds);
  const services = await selectServiceDates(reader, { vehicleIds });
  const overdueServicesByVehicleId = groupBy(
    services.filter((service) => getServiceStatus(service, today) === "overdue"),
    ({ vehicleId }) => vehicleId,
  );

  return vehicles.map((vehicle) => {
    const activeCodes = scansByVehicleId.get(vehicle.id)?.codes ?? [];
    const healthScore = calculateHealthScore({
      overdueServiceCount: overdueServicesByVehicleId.get(vehicle.id)?.length ?? 0,
      activeCodeCount: activeCodes.length,
    });
    const currentOdometer = odometersByVehicleId.get(vehicle.id) ?? 0;
    return { ...vehicle, healthScore, activeCodes, currentOdometer };
  });
}
