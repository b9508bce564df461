import { type SQL, sql } from "drizzle-orm";

import { bindJson, isOneOf } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import { defineBulkQuery } from "@/database/prepared-query";
import { deleteRecord, restoreRecord, updateRecord } from "@/database/records";
import { diagnosticScans } from "@/database/schema/diagnostics";
import { maintenanceRecords } from "@/database/schema/maintenance";
import { odometerReadings, vehicles } from "@/database/schema/vehicles";
import { type Instant, type LocalDate, toLocalDate } from "@/domain/dates";
import {
  buildOdometerHistory,
  type DatedOdometer,
  type OdometerEntity,
  type OdometerEntry,
} from "@/domain/vehicles/odometer";
import { groupBy } from "@/utils/collections";

/** The tables that hold odometer readings. */
export const odometerTables = [vehicles, odometerReadings, maintenanceRecords, diagnosticScans];

type DatedTable = typeof odometerReadings | typeof maintenanceRecords;

/** Maps each vehicle's id to readings from all sources, the current one first. */
type HistoryReader = (
  reader: Reader,
  vehicleIds: readonly string[],
) => Promise<Map<string, OdometerEntry[]>>;

const vehicleIdsPlaceholder = sql.placeholder("vehicleIds");

const sourceFields = {
  entity: sql<OdometerEntity>`entity`,
  id: sql<string>`id`,
  createdAt: sql<Instant>`created_at`,
  vehicleId: sql<string>`vehicle_id`,
  odometer: sql<number>`coalesce(data ->> 'odometer', 0)`,
  date: sql<LocalDate | null>`date`,
  /** Dates a source that has no `date`. */
  at: sql<Instant>`at`,
};

function selectSources(matchRows: (table: DatedTable) => SQL): SQL {
  return sql`(
    select 'vehicle' as entity, id, created_at, data, id as vehicle_id,
      data ->> 'odometerDate' as date, created_at as at
    from ${vehicles} where ${isOneOf(vehicles.id, vehicleIdsPlaceholder)}
    union all
    select 'odometerReading', id, created_at, data, vehicle_id, date, created_at
    from ${odometerReadings} where ${matchRows(odometerReadings)} and deleted_at is null
    union all
    select 'maintenanceRecord', id, created_at, data, vehicle_id, date, created_at
    from ${maintenanceRecords} where ${matchRows(maintenanceRecords)} and deleted_at is null
    union all
    select 'diagnosticScan', id, created_at, data, vehicle_id, null, at from ${diagnosticScans}
    where ${isOneOf(diagnosticScans.vehicleId, vehicleIdsPlaceholder)} and deleted_at is null
  )`;
}

function defineHistoryReader(matchRows: (table: DatedTable) => SQL): HistoryReader {
  const selectRows = defineBulkQuery(sourceFields, (selection) =>
    selection.from(selectSources(matchRows)),
  );
  return async (reader, vehicleIds) => {
    const rows = vehicleIds.length > 0 ? await selectRows(reader, { vehicleIds }) : [];
    const histories = new Map<string, OdometerEntry[]>();
    groupBy(rows, ({ vehicleId }) => vehicleId).forEach((vehicleRows, vehicleId) => {
      const sources = vehicleRows.map(({ entity, id, createdAt, odometer, date, at }) => ({
        entity,
        id,
        createdAt,
        odometer,
        date: date ?? toLocalDate(at),
      }));
      histories.set(vehicleId, buildOdometerHistory(sources));
    });
    return histories;
  };
}

/** Matches the one row of each vehicle that `buildOdometerHistory` would put first. */
function matchLatestReadings(table: DatedTable): SQL {
  const latestRowid = sql`
    select rowid from ${table}
    where vehicle_id = vehicle_ids.value and deleted_at is null and data ->> 'odometer' > 0
    order by date desc, created_at desc, id desc limit 1`;
  return sql`rowid in (
    select (${latestRowid}) from json_each(${bindJson(vehicleIdsPlaceholder)}) as vehicle_ids
  )`;
}

export const findOdometerHistories = defineHistoryReader((table) =>
  isOneOf(table.vehicleId, vehicleIdsPlaceholder),
);

/** Like `findOdometerHistories`, but it may omit any reading except the current one. */
export const findLatestReadings = defineHistoryReader(matchLatestReadings);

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
  const histories = await findLatestReadings(reader, vehicleIds);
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
