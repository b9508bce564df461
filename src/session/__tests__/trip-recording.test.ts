import { randomUUID } from "node:crypto";

import { getRecord } from "@/database/records";
import { listRunningTrips } from "@/database/repositories/expenses/trips";
import { createStandInLocation, type StandInLocation } from "@dev/stand-ins/stand-in-location";
import { createStandInNetwork, type StandInNetwork } from "@dev/stand-ins/stand-in-network";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import {
  endRecording,
  finalizeEndedTrips,
  reconcileTracking,
  type RecordingContext,
  startRecording,
} from "../trip-recording";

const database = setUpDatabase();
let network: StandInNetwork;
let location: StandInLocation;
let context: RecordingContext;

beforeEach(() => {
  network = createStandInNetwork();
  location = createStandInLocation(network);
  context = { adapters: { createId: randomUUID, location }, database };
});

async function startDrive() {
  await startRecording(context, { purpose: "Front brakes" });
  location.driveTo("418 Alder St");
  const [{ id }] = await listRunningTrips(database.reader);
  return id;
}

async function getTrip(tripId: string) {
  return (await getRecord(database.reader, "trip", tripId)).data;
}

it("starts one trip when asked twice at once", async () => {
  await Promise.all([startRecording(context, {}), startRecording(context, {})]);

  expect(await listRunningTrips(database.reader)).toHaveLength(1);
});

it("creates no trip if tracking cannot start", async () => {
  location.setPermission("denied");

  await expect(startRecording(context, {})).rejects.toThrow("denied");

  expect(await listRunningTrips(database.reader)).toEqual([]);
});

it("stops tracking when the trip ends", async () => {
  await startDrive();

  await endRecording(context);

  expect(location.isTracking).toBe(false);
});

it("deletes the track when the trip ends", async () => {
  const tripId = await startDrive();

  await endRecording(context);

  expect(await location.readTrack(tripId)).toEqual([]);
});

it("loses no miles when a first attempt to end the trip fails", async () => {
  await startDrive();
  jest.spyOn(database, "write").mockRejectedValueOnce(new Error("disk full"));
  await expect(endRecording(context)).rejects.toThrow("disk full");

  expect((await endRecording(context))?.data.miles).toBe("4");
});

it("resumes the same track after the system stopped tracking", async () => {
  await startDrive();
  await location.stopTracking();

  await reconcileTracking(context);
  location.driveTo("2210 Burleson Rd");

  expect((await endRecording(context))?.data.miles).toBe("8");
});

it("stops tracking a deleted trip", async () => {
  const tripId = await startDrive();
  await database.deleteRecord("trip", tripId);

  await reconcileTracking(context);

  expect(location.isTracking).toBe(false);
});

it("fills in the addresses of a trip that ended offline once it is online", async () => {
  const tripId = await startDrive();
  network.setOnline(false);
  await endRecording(context);
  await expect(finalizeEndedTrips(context)).rejects.toThrow("network");

  network.setOnline(true);
  await finalizeEndedTrips(context);

  expect(await getTrip(tripId)).toMatchObject({
    startAddr: "2210 Burleson Rd, Austin, TX",
    endAddr: "418 Alder St, Austin, TX",
  });
});

it("keeps an address that was typed before the lookup", async () => {
  const tripId = await startDrive();
  await endRecording(context);
  await database.updateRecord("trip", tripId, { endAddr: "Dana's" });

  await finalizeEndedTrips(context);

  expect((await getTrip(tripId)).endAddr).toBe("Dana's");
});
