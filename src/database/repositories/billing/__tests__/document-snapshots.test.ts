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
