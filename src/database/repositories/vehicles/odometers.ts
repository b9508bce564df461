import { and, type SQL, sql } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { deleteRecord, findRecords, restoreRecord, updateRecord } from "@/database/records";
import { diagnosticScans } from "@/database/schema/diagnostics";
import { maintenanceRecords } from "@/database/schema/maintenance";
import { syncedTables } from "@/database/schema/synced-tables";
import { odometerReadings } from "@/database/schema/vehicles";
import { toLocalDate } from "@/domain/dates";
import {
  buildOdometerHistory,
  type DatedOdometer,
  type OdometerEntry,
  type OdometerSource,
} from "@/domain/vehicles/odometer";
import { groupBy } from "@/utils/collections";

/** The tables that hold odometer readings. */
export const odometerTables = [
  syncedTables.vehicle,
  odometerReadings,
  maintenanceRecords,
  diagnosticScans,
];

type VehicleOdometerSource = OdometerSource & { vehicleId: string };
type DatedTable = typeof odometerReadings | typeof maintenanceRecords;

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
  condition: SQL,
): Promise<VehicleOdometerSource[]> {
  const table = syncedTables[entity];
  const rows = await reader
    .select({ id: table.id, createdAt: table.createdAt, data: table.data })
    .from(table)
    .where(and(condition, isNotDeleted(table)));
  return rows.map(({ id, createdAt, data }) => {
    const date = "date" in data ? data.date : toLocalDate(data.at);
    return { entity, id, createdAt, vehicleId: data.vehicleId, date, odometer: data.odometer ?? 0 };
  });
}

/** Matches the one row of each vehicle that `buildOdometerHistory` would put first. */
function matchLatestReadings(table: DatedTable, vehicleIds: readonly string[]): SQL {
  const latestId = sql`
    select id from ${table}
    where vehicle_id = vehicle_ids.value and deleted_at is null and data ->> 'odometer' > 0
    order by date desc, created_at desc, id desc limit 1`;
  return sql`${table.id} in (
    select (${latestId}) from json_each(${JSON.stringify(vehicleIds)}) as vehicle_ids
  )`;
}

async function readHistories(
  reader: Reader,
  vehicleIds: readonly string[],
  matchRows: (table: DatedTable) => SQL,
): Promise<Map<string, OdometerEntry[]>> {
  const isVehicleScan = isOneOf(diagnosticScans.vehicleId, vehicleIds);
  const sources = [
    ...(await listVehicleSources(reader, vehicleIds)),
    ...(await listDatedSources(reader, "odometerReading", matchRows(odometerReadings))),
    ...(await listDatedSources(reader, "maintenanceRecord", matchRows(maintenanceRecords))),
    ...(await listDatedSources(reader, "diagnosticScan", isVehicleScan)),
  ];
  const groups = [...groupBy(sources, ({ vehicleId }) => vehicleId)];
  return new Map(groups.map(([vehicleId, group]) => [vehicleId, buildOdometerHistory(group)]));
}

/** Maps each vehicle's id to its readings from all sources, the current one first. */
export function findOdometerHistories(
  reader: Reader,
  vehicleIds: readonly string[],
): Promise<Map<string, OdometerEntry[]>> {
  return readHistories(reader, vehicleIds, (table) => isOneOf(table.vehicleId, vehicleIds));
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
  const histories = await readHistories(reader, vehicleIds, (table) =>
    matchLatestReadings(table, vehicleIds),
  );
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
