import { and, max } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { getRecordColumns } from "@/database/records";
import { diagnosticScans } from "@/database/schema/diagnostics";
import { maintenanceRecords, maintenanceTemplates } from "@/database/schema/maintenance";
import { type LocalDate, toLocalDate } from "@/domain/dates";
import type { DiagnosticScanData, MaintenanceRecordData, Vehicle } from "@/domain/entities";
import { calculateHealthScore } from "@/domain/health-score";
import { getCurrentOdometer, isServiceOverdue } from "@/domain/service-intervals";
import { groupBy } from "@/utils/collections";

/** The tables that `attachHealthScores` reads. */
export const vehicleHealthTables = [diagnosticScans, maintenanceRecords, maintenanceTemplates];

export interface VehicleListItem extends Vehicle {
  healthScore: number;
}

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

async function getMaintenanceRecords(
  reader: Reader,
  vehicleIds: string[],
): Promise<Map<string, MaintenanceRecordData[]>> {
  const rows = await reader
    .select({ data: maintenanceRecords.data })
    .from(maintenanceRecords)
    .where(
      and(isOneOf(maintenanceRecords.vehicleId, vehicleIds), isNotDeleted(maintenanceRecords)),
    );
  return groupBy(
    rows.map(({ data }) => data),
    ({ vehicleId }) => vehicleId,
  );
}

export async function attachHealthScores(
  reader: Reader,
  vehicles: Vehicle[],
  today: LocalDate,
): Promise<VehicleListItem[]> {
  const vehicleIds = vehicles.map(({ id }) => id);
  const scansByVehicleId = await getLatestScans(reader, vehicleIds);
  const recordsByVehicleId = await getMaintenanceRecords(reader, vehicleIds);
  const templates = await reader
    .select(getRecordColumns(maintenanceTemplates))
    .from(maintenanceTemplates)
    .where(isNotDeleted(maintenanceTemplates));

  return vehicles.map((vehicle) => {
    const records = recordsByVehicleId.get(vehicle.id) ?? [];
    const { odometer, odometerDate = toLocalDate(vehicle.createdAt) } = vehicle.data;
    const current = {
      date: today,
      odometer: getCurrentOdometer([...records, { date: odometerDate, odometer }]),
    };
    const healthScore = calculateHealthScore({
      overdueServiceCount: templates.filter((template) =>
        isServiceOverdue(template, records, current),
      ).length,
      activeCodeCount: scansByVehicleId.get(vehicle.id)?.codes.length ?? 0,
    });
    return { ...vehicle, healthScore };
  });
}
