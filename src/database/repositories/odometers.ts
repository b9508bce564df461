import { and } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { deleteRecord, findRecords, restoreRecord, updateRecord } from "@/database/records";
import { diagnosticScans } from "@/database/schema/diagnostics";
import { syncedTables } from "@/database/schema/synced-tables";
import { toLocalDate } from "@/domain/dates";
import {
  buildOdometerHistory,
  type DatedOdometer,
  type OdometerEntry,
  type OdometerSource,
} from "@/domain/odometer";
import { groupBy } from "@/utils/collections";

/** The tables that hold odometer readings. */
export const odometerTables = [
  syncedTables.vehicle,
  syncedTables.odometerReading,
  syncedTables.maintenanceRecord,
  diagnosticScans,
];

type VehicleOdometerSource = OdometerSource & { vehicleId: string };

async function listVehicleSources(
  reader: Reader,
  vehicleIds: readonly string[],
): Promise<VehicleOdometerSource[]> {
  const vehicles = await findRecords(reader, "vehicle", vehicleIds);
  return vehicles.map(({ id, createdAt, data: { odometer, odometerDate } }) => {
    const date = odometerDate ?? toLocalDate(createdAt);
    return { entity: "vehicle", id, createdAt, vehicleId: id, date, odometer };
  });
}

async function listDatedSources(
  reader: Reader,
  entity: "odometerReading" | "maintenanceRecord" | "diagnosticScan",
  vehicleIds: readonly string[],
): Promise<VehicleOdometerSource[]> {
  const table = syncedTables[entity];
  const rows = await reader
    .select({ id: table.id, createdAt: table.createdAt, data: table.data })
    .from(table)
    .where(and(isOneOf(table.vehicleId, vehicleIds), isNotDeleted(table)));
  return rows.map(({ id, createdAt, data }) => {
    const date = "date" in data ? data.date : toLocalDate(data.at);
    return { entity, id, createdAt, vehicleId: data.vehicleId, date, odometer: data.odometer ?? 0 };
  });
}

/** Maps each vehicle's id to its readings from all sources, the current one first. */
export async function findOdometerHistories(
  reader: Reader,
  vehicleIds: readonly string[],
): Promise<Map<string, OdometerEntry[]>> {
  const sources = [
    ...(await listVehicleSources(reader, vehicleIds)),
    ...(await listDatedSources(reader, "odometerReading", vehicleIds)),
    ...(await listDatedSources(reader, "maintenanceRecord", vehicleIds)),
    ...(await listDatedSources(reader, "diagnosticScan", vehicleIds)),
  ];
  const groups = [...groupBy(sources, ({ vehicleId }) => vehicleId)];
  return new Map(groups.map(([vehicleId, group]) => [vehicleId, buildOdometerHistory(group)]));
}

export async function listOdometerHistory(
  reader: Reader,
  vehicleId: string,
): Promise<OdometerEntry[]> {
  return (await findOdometerHistories(reader, [vehicleId])).get(vehicleId) ?? [];
}

/** Maps each vehicle's id to its current odometer in miles; 0 means unknown. */
export async function findCurrentOdometers(
  reader: Reader,
  vehicleIds: readonly string[],
): Promise<Map<string, number>> {
  const histories = await findOdometerHistories(reader, vehicleIds);
  return new Map(vehicleIds.map((id) => [id, histories.get(id)?.at(0)?.odometer ?? 0]));
}

/** Corrects every record that holds `entry`. A maintenance record and a scan keep their date. */
export async function correctOdometerEntry(
  tx: Transaction,
  entry: OdometerEntry,
  { date, odometer }: DatedOdometer,
): Promise<void> {
  for (const { entity, id } of entry.sources) {
    if (entity === "vehicle") {
      await updateRecord(tx, entity, id, { odometer, odometerDate: date });
    } else if (entity === "odometerReading") {
      await updateRecord(tx, entity, id, { odometer, date });
    } else {
      await updateRecord(tx, entity, id, { odometer });
    }
  }
}

/** A vehicle, maintenance record or scan stays, without its reading. */
export async function removeOdometerEntry(tx: Transaction, entry: OdometerEntry): Promise<void> {
  for (const { entity, id } of entry.sources) {
    if (entity === "odometerReading") {
      await deleteRecord(tx, entity, id);
    } else {
      await updateRecord(tx, entity, id, { odometer: entity === "diagnosticScan" ? undefined : 0 });
    }
  }
}

export async function restoreOdometerEntry(tx: Transaction, entry: OdometerEntry): Promise<void> {
  for (const { entity, id, odometer } of entry.sources) {
    if (entity === "odometerReading") {
      await restoreRecord(tx, entity, id);
    } else {
      await updateRecord(tx, entity, id, { odometer });
    }
  }
}
