import { and, desc, eq, isNull } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import {
  createRecord,
  deleteRecord,
  findRecord,
  getRecordColumns,
  saveRecord,
  updateRecord,
  writeRecords,
} from "@/database/records";
import { serviceVehicles, trips } from "@/database/schema/mileage";
import type { ServiceVehicle, ServiceVehicleData } from "@/domain/entities";
import type { OdometerReadings } from "@/domain/expenses/mileage-log";
import { deriveRecordId } from "@/domain/record-ids";
import { RuleError } from "@/domain/rule-error";
import { isDeepEqual } from "@/utils/equality";

export interface ServiceVehicleInput
  extends Omit<ServiceVehicleData, "archivedAt">, OdometerReadings {
  /** The year of the odometer readings. */
  year: number;
}

function getOdometerId(serviceVehicleId: string, year: number): string {
  return deriveRecordId("yearlyOdometer", serviceVehicleId, String(year));
}

/** Oldest first, archived ones included. */
export function listServiceVehicles(reader: Reader): Promise<ServiceVehicle[]> {
  return reader
    .select(getRecordColumns(serviceVehicles))
    .from(serviceVehicles)
    .where(isNotDeleted(serviceVehicles))
    .orderBy(serviceVehicles.createdAt);
}

export async function listActiveVehicles(reader: Reader, search = ""): Promise<ServiceVehicle[]> {
  return (await listServiceVehicles(reader)).filter(
    ({ data }) => !data.archivedAt && data.name.toLowerCase().includes(search.toLowerCase()),
  );
}

/** The vehicle that a new trip starts with: that of the latest trip, or else the newest one. */
export async function findDefaultVehicleId(reader: Reader): Promise<string | undefined> {
  const vehicles = await listActiveVehicles(reader);
  const latestTrips = await reader
    .select({ vehicleId: trips.serviceVehicleId })
    .from(trips)
    .where(isNotDeleted(trips))
    .orderBy(desc(trips.start))
    .limit(1);
  return (vehicles.find(({ id }) => id === latestTrips.at(0)?.vehicleId) ?? vehicles.at(-1))?.id;
}

/** A year without a start reading starts where the previous year ended. */
export async function getOdometerReadings(
  reader: Reader,
  serviceVehicleId: string,
  year: number,
): Promise<OdometerReadings> {
  const record = await findRecord(reader, "yearlyOdometer", getOdometerId(serviceVehicleId, year));
  const previous = await findRecord(
    reader,
    "yearlyOdometer",
    getOdometerId(serviceVehicleId, year - 1),
  );
  return {
    startOdometer: record?.data.startOdometer ?? previous?.data.endOdometer,
    endOdometer: record?.data.endOdometer,
  };
}

/** The first vehicle also takes the trips that were logged before there was one. */
async function createServiceVehicle(
  tx: Transaction,
  data: ServiceVehicleData,
): Promise<ServiceVehicle> {
  const isFirstVehicle = (await listServiceVehicles(tx)).length === 0;
  const vehicle = await createRecord(tx, "serviceVehicle", data);
  if (isFirstVehicle) {
    const unassignedTrips = await tx
      .select({ id: trips.id, data: trips.data })
      .from(trips)
      .where(and(isNull(trips.serviceVehicleId), isNotDeleted(trips)));
    const writes = unassignedTrips.map((trip) => ({
      id: trip.id,
      data: { ...trip.data, serviceVehicleId: vehicle.id },
    }));
    await writeRecords(tx, "trip", writes);
  }
  return vehicle;
}

/** Updates the vehicle `vehicleId`, or creates one when it is undefined. */
export async function saveServiceVehicle(
  tx: Transaction,
  { year, startOdometer, endOdometer, ...data }: ServiceVehicleInput,
  vehicleId?: string,
): Promise<ServiceVehicle> {
  const vehicle = vehicleId
    ? await updateRecord(tx, "serviceVehicle", vehicleId, data)
    : await createServiceVehicle(tx, data);

  const readings = { startOdometer, endOdometer };
  if (!isDeepEqual(readings, await getOdometerReadings(tx, vehicle.id, year))) {
    const odometer = { ...readings, serviceVehicleId: vehicle.id, year };
    await saveRecord(tx, "yearlyOdometer", getOdometerId(vehicle.id, year), odometer);
  }
  return vehicle;
}

export async function setServiceVehicleArchived(
  tx: Transaction,
  vehicleId: string,
  isArchived: boolean,
): Promise<void> {
  const archivedAt = isArchived ? tx.getNow().toISOString() : undefined;
  await updateRecord(tx, "serviceVehicle", vehicleId, { archivedAt });
}

export async function deleteServiceVehicle(tx: Transaction, vehicleId: string): Promise<void> {
  const tripCount = await tx.$count(
    trips,
    and(eq(trips.serviceVehicleId, vehicleId), isNotDeleted(trips)),
  );
  if (tripCount > 0) throw new RuleError("This vehicle has trips in your log. Retire it instead.");
  await deleteRecord(tx, "serviceVehicle", vehicleId);
}
