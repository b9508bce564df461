import { and, eq } from "drizzle-orm";

import type { Reader, Transaction } from "@/database/database";
import type { Page } from "@/database/page";
import { createRecord, findRecord, getRecordColumns, updateRecord } from "@/database/records";
import { matchEveryTerm } from "@/database/repositories/search-conditions";
import { searchEntries } from "@/database/schema/search";
import { vehicles } from "@/database/schema/vehicles";
import { type LocalDate, toLocalDate } from "@/domain/dates";
import type { Client, Vehicle } from "@/domain/entities";
import type { VehicleInput } from "@/domain/vehicles/vehicles";

import { findCurrentOdometers } from "./odometers";
import { attachHealthScores, type VehicleListItem } from "./vehicle-health";

export interface VehicleFilter {
  clientId?: string;
  search?: string;
}

export interface VehicleDetail extends VehicleListItem {
  /** Undefined until the client has been pulled. */
  client?: Client;
}

/** Lists vehicles by unit number, or by make and model where they have none. */
export async function listVehicles(
  reader: Reader,
  { clientId, search = "" }: VehicleFilter,
  today: LocalDate,
  page: Page,
): Promise<VehicleListItem[]> {
  const vehicleRecords = await reader
    .select(getRecordColumns(vehicles))
    .from(searchEntries)
    .innerJoin(vehicles, eq(vehicles.id, searchEntries.recordId))
    .where(
      and(
        clientId === undefined ? undefined : eq(searchEntries.clientId, clientId),
        eq(searchEntries.entity, "vehicle"),
        matchEveryTerm(search),
      ),
    )
    .orderBy(searchEntries.sortKey, searchEntries.recordId)
    .limit(page.limit)
    .offset(page.offset);
  return attachHealthScores(reader, vehicleRecords, today);
}

/** Returns a deleted vehicle too, because its jobs still link to it. */
export async function findVehicleDetail(
  reader: Reader,
  vehicleId: string,
  today: LocalDate,
): Promise<VehicleDetail | null> {
  const vehicle = await findRecord(reader, "vehicle", vehicleId);
  if (!vehicle) return null;
  const [listItem] = await attachHealthScores(reader, [vehicle], today);
  return { ...listItem, client: await findRecord(reader, "client", vehicle.data.clientId) };
}

/**
 * Updates the vehicle `vehicleId`, or creates one when it is undefined. On an update, an
 * `input.odometer` that differs from the current odometer is added as a reading dated today.
 */
export async function saveVehicle(
  tx: Transaction,
  input: VehicleInput & { clientId: string },
  vehicleId?: string,
): Promise<Vehicle> {
  const today = toLocalDate(tx.getNow());
  if (!vehicleId) return createRecord(tx, "vehicle", { ...input, odometerDate: today });

  const { odometer, ...fields } = input;
  const currentOdometers = await findCurrentOdometers(tx, [vehicleId]);
  if (odometer > 0 && odometer !== currentOdometers.get(vehicleId)) {
    await createRecord(tx, "odometerReading", { vehicleId, date: today, odometer });
  }
  return updateRecord(tx, "vehicle", vehicleId, fields);
}
