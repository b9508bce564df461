import { addDays, toLocalDate } from "@/domain/dates";
import { buildJob } from "@test/builders/jobs";
import { buildOdometerReading, buildVehicle } from "@test/builders/vehicles";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { readVehicleSnapshots } from "../document-snapshots";

const database = setUpDatabase();

it("copies a vehicle's current odometer", async () => {
  const vehicle = buildVehicle({ odometer: 52000, odometerDate: "2027-01-07" });
  const { id: vehicleId } = await database.createRecord("vehicle", vehicle);
  const reading = buildOdometerReading({ vehicleId, odometer: 53000, date: "2027-01-08" });
  await database.createRecord("odometerReading", reading);

  const [snapshot] = await readVehicleSnapshots(database.reader, [vehicleId]);

  expect(snapshot.odometer).toBe(53000);
});

describe("a job without a reading of its own", () => {
  async function readPrintedOdometer(readingAgeDays: number) {
    const job = await database.createRecord("job", buildJob());
    const odometerDate = addDays(toLocalDate(job.createdAt), -readingAgeDays);
    const vehicle = buildVehicle({ odometer: 52000, odometerDate });
    const { id: vehicleId } = await database.createRecord("vehicle", vehicle);
    const [snapshot] = await readVehicleSnapshots(database.reader, [vehicleId], job.id);
    return snapshot.odometer;
  }

  it("copies a reading from the day on which it was created", async () => {
    expect(await readPrintedOdometer(0)).toBe(52000);
  });

  it("omits an earlier reading", async () => {
    expect(await readPrintedOdometer(1)).toBeUndefined();
  });
});
