import { randomUUID } from "node:crypto";

import { deleteRecord, getRecord, updateRecord } from "@/database/records";
import { listRunningTrips } from "@/database/repositories/expenses/trips";
import { summarizeTripTrack } from "@/domain/expenses/trips";
import { createStandInLocation, STREET_POSITIONS } from "@dev/stand-ins/stand-in-location";
import { createStandInNetwork } from "@dev/stand-ins/stand-in-network";
import { openTestDatabase } from "@test/storage/test-database";

import {
  endRecording,
  finalizeEndedTrips,
  reconcileTracking,
  startRecording,
} from "../trip-recording";

async function createFixture() {
  const network = createStandInNetwork();
  const location = createStandInLocation(network);
  const database = await openTestDatabase();
  return { network, location, database, adapters: { createId: randomUUID, location } };
}

let fixture: Awaited<ReturnType<typeof createFixture>>;

beforeEach(async () => {
  fixture = await createFixture();
});

afterEach(() => fixture.database.close());

async function startDrive() {
  await startRecording(fixture, { purpose: "Front brakes" });
  fixture.location.driveTo("418 Alder St");
  const [{ id }] = await listRunningTrips(fixture.database.reader);
  return id;
}

async function getTrip(tripId: string) {
  return (await getRecord(fixture.database.reader, "trip", tripId)).data;
}

it("starts one trip when asked twice at once", async () => {
  await Promise.all([startRecording(fixture, {}), startRecording(fixture, {})]);

  expect(await listRunningTrips(fixture.database.reader)).toHaveLength(1);
});

it("creates no trip if tracking cannot start", async () => {
  fixture.location.setPermission("denied");

  await expect(startRecording(fixture, {})).rejects.toThrow("denied");

  expect(await listRunningTrips(fixture.database.reader)).toEqual([]);
});

it("stops tracking and erases the track when the trip ends", async () => {
  const tripId = await startDrive();

  await endRecording(fixture);

  expect(fixture.location.isTracking).toBe(false);
  expect(await fixture.location.readTrack(tripId)).toEqual([]);
});

it("loses no miles when a first attempt to end the trip fails", async () => {
  await startDrive();
  jest.spyOn(fixture.database, "write").mockRejectedValueOnce(new Error("disk full"));
  await expect(endRecording(fixture)).rejects.toThrow("disk full");

  expect((await endRecording(fixture))?.data.miles).toBe("4");
});

it("resumes the same track after the system stopped tracking", async () => {
  await startDrive();
  await fixture.location.stopTracking();

  await reconcileTracking(fixture);
  fixture.location.driveTo("2210 Burleson Rd");

  expect((await endRecording(fixture))?.data.miles).toBe("8");
});

it("stops tracking a deleted trip", async () => {
  const tripId = await startDrive();
  await fixture.database.write((tx) => deleteRecord(tx, "trip", tripId));

  await reconcileTracking(fixture);

  expect(fixture.location.isTracking).toBe(false);
});

it("fills in the addresses of a trip that ended offline once it is online", async () => {
  const tripId = await startDrive();
  fixture.network.setOnline(false);
  await endRecording(fixture);
  await expect(finalizeEndedTrips(fixture)).rejects.toThrow("network");

  fixture.network.setOnline(true);
  await finalizeEndedTrips(fixture);

  expect(await getTrip(tripId)).toMatchObject({
    startAddr: "2210 Burleson Rd, Austin, TX",
    endAddr: "418 Alder St, Austin, TX",
  });
});

it("keeps an address that was typed before the lookup", async () => {
  const tripId = await startDrive();
  await endRecording(fixture);
  await fixture.database.write((tx) => updateRecord(tx, "trip", tripId, { endAddr: "Dana's" }));

  await finalizeEndedTrips(fixture);

  expect((await getTrip(tripId)).endAddr).toBe("Dana's");
});

it("ignores a cached fix from before the trip", () => {
  const start = "2027-01-08T17:00:00.000Z";
  const fixes = [
    {
      ...STREET_POSITIONS["92 Pine Ave"],
      accuracyMeters: 5,
      timestampMs: Date.parse(start) - 3_600_000,
    },
    { ...STREET_POSITIONS["418 Alder St"], accuracyMeters: 5, timestampMs: Date.parse(start) },
  ];

  expect(summarizeTripTrack(start, fixes).miles).toBe(0);
});
