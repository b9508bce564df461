import { Mutex } from "async-mutex";

import type { Adapters } from "@/adapters/adapters";
import type { Database } from "@/database/database";
import {
  endTrip,
  findActiveTrip,
  listDeviceTrips,
  releaseDeviceTrip,
  startTrip,
} from "@/database/repositories/expenses/trips";
import type { RatedTrip } from "@/domain/expenses/mileage-log";
import { isTripRunning, type TripDetails } from "@/domain/expenses/trips";

export interface RecordingContext {
  adapters: Pick<Adapters, "createId" | "location">;
  database: Database;
}

/** The device has one tracking task, so changes to it run one at a time. */
const trackingMutex = new Mutex();

/** Does nothing if this device is already recording. A failure leaves no trip and no tracking. */
export function startRecording(
  { adapters: { createId, location }, database }: RecordingContext,
  details: Partial<TripDetails>,
): Promise<void> {
  return trackingMutex.runExclusive(async () => {
    if (await findActiveTrip(database.reader)) return;
    const tripId = createId();
    try {
      await location.startTracking(tripId);
      await database.write((tx) => startTrip(tx, tripId, details));
    } catch (error) {
      await location.stopTracking();
      await location.deleteTrack(tripId);
      throw error;
    }
  });
}

/** Returns undefined if this device is not recording. If the save fails, recording continues. */
export function endRecording({
  adapters: { location },
  database,
}: RecordingContext): Promise<RatedTrip | undefined> {
  return trackingMutex.runExclusive(async () => {
    const activeTrip = await findActiveTrip(database.reader);
    if (!activeTrip) return undefined;
    const fixes = await location.readTrack(activeTrip.id);
    const trip = await database.write((tx) => endTrip(tx, activeTrip.id, fixes));
    await location.stopTracking();
    await location.deleteTrack(trip.id);
    return trip;
  });
}

/**
 * Makes tracking match the database: resumes it after the app was killed, and stops it after the
 * trip was discarded, or was finished on another device.
 */
export function reconcileTracking({
  adapters: { location },
  database,
}: RecordingContext): Promise<void> {
  return trackingMutex.runExclusive(async () => {
    const activeTrip = await findActiveTrip(database.reader);
    await (activeTrip ? location.startTracking(activeTrip.id) : location.stopTracking());
  });
}

/** Deletes the tracks of ended trips and looks up their addresses. Rejects if a lookup fails. */
export async function finalizeEndedTrips({
  adapters: { location },
  database,
}: RecordingContext): Promise<void> {
  async function findAddress(lat?: number, lng?: number): Promise<string | undefined> {
    if (lat === undefined || lng === undefined) return undefined;
    return location.reverseGeocode({ lat, lng });
  }

  for (const { id, data, deletedAt } of await listDeviceTrips(database.reader)) {
    if (isTripRunning(data) && !deletedAt) continue;
    await location.deleteTrack(id);
    const startAddr = await findAddress(data.startLat, data.startLng);
    const endAddr = await findAddress(data.endLat, data.endLng);
    await database.write((tx) => releaseDeviceTrip(tx, id, { startAddr, endAddr }));
  }
}
