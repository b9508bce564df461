import { and, eq, inArray } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader, Transaction } from "@/database/database";
import {
  createRecord,
  getRecord,
  getRecordColumns,
  saveRecord,
  updateRecord,
} from "@/database/records";
import { deviceTrips, isRunning, trips } from "@/database/schema/mileage";
import type { Trip, TripData } from "@/domain/entities";
import { type RatedTrip, rateTrip } from "@/domain/expenses/mileage-log";
import {
  applyTrack,
  applyTripInput,
  createRunningTrip,
  type TripDetails,
  type TripInput,
} from "@/domain/expenses/trips";
import type { LocationFix } from "@/domain/trip-distance";

import { listOwnerRates } from "./mileage-rates";
import { findDefaultVehicleId } from "./service-vehicles";

export interface RunningTrip extends Trip {
  /** False for a trip that another device is recording. */
  isOnThisDevice: boolean;
}

export async function listRunningTrips(reader: Reader): Promise<RunningTrip[]> {
  const rows = await reader
    .select({ ...getRecordColumns(trips), deviceTripId: deviceTrips.tripId })
    .from(trips)
    .leftJoin(deviceTrips, eq(deviceTrips.tripId, trips.id))
    .where(and(isRunning(trips), isNotDeleted(trips)))
    .orderBy(trips.start);
  return rows.map(({ deviceTripId, ...trip }) => ({
    ...trip,
    isOnThisDevice: deviceTripId !== null,
  }));
}

/** The trip that this device is recording. */
export async function findActiveTrip(reader: Reader): Promise<Trip | undefined> {
  return (await listRunningTrips(reader)).find((trip) => trip.isOnThisDevice);
}

/** The trips in `deviceTrips`, deleted ones included. */
export function listDeviceTrips(reader: Reader): Promise<Trip[]> {
  return reader
    .select(getRecordColumns(trips))
    .from(trips)
    .where(inArray(trips.id, reader.select().from(deviceTrips)));
}

export async function startTrip(
  tx: Transaction,
  tripId: string,
  details: Partial<TripDetails>,
): Promise<void> {
  const serviceVehicleId = await findDefaultVehicleId(tx);
  const data = createRunningTrip({ serviceVehicleId, ...details }, tx.getNow().toISOString());
  await createRecord(tx, "trip", data, tripId);
  await tx.insert(deviceTrips).values({ tripId });
}

async function writeTrip(tx: Transaction, tripId: string, data: TripData): Promise<RatedTrip> {
  return rateTrip(await saveRecord(tx, "trip", tripId, data), await listOwnerRates(tx));
}

export async function endTrip(
  tx: Transaction,
  tripId: string,
  fixes: readonly LocationFix[],
): Promise<RatedTrip> {
  const { data } = await getRecord(tx, "trip", tripId);
  return writeTrip(tx, tripId, applyTrack(data, fixes, tx.getNow().toISOString()));
}

/** Updates the trip `tripId`, or creates one when it is undefined. */
export async function saveTrip(
  tx: Transaction,
  input: TripInput,
  tripId?: string,
): Promise<RatedTrip> {
  const previous = tripId ? await getRecord(tx, "trip", tripId) : undefined;
  return writeTrip(tx, tripId ?? tx.createId(), applyTripInput(previous?.data, input));
}

/** Fills in the addresses that the owner has not typed, and removes the trip from `deviceTrips`. */
export async function releaseDeviceTrip(
  tx: Transaction,
  tripId: string,
  addresses: Partial<Pick<TripData, "startAddr" | "endAddr">>,
): Promise<void> {
  const { data } = await getRecord(tx, "trip", tripId);
  const startAddr = data.startAddr || (addresses.startAddr ?? "");
  const endAddr = data.endAddr || (addresses.endAddr ?? "");
  if (startAddr !== data.startAddr || endAddr !== data.endAddr) {
    await updateRecord(tx, "trip", tripId, { startAddr, endAddr });
  }
  await tx.delete(deviceTrips).where(eq(deviceTrips.tripId, tripId));
}
