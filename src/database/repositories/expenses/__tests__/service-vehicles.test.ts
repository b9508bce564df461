import { setUpMileageFixture } from "@test/fixtures/mileage-fixture";

import { listVehicleYears } from "../mileage-log";
import {
  deleteServiceVehicle,
  findDefaultVehicleId,
  getOdometerReadings,
  setServiceVehicleArchived,
} from "../service-vehicles";

const { database, createServiceVehicle, createTrip } = setUpMileageFixture();

it("assigns earlier trips to the first vehicle", async () => {
  await createTrip("2025-03-01");

  const { id } = await createServiceVehicle();

  expect(await listVehicleYears(database.reader, 2025)).toMatchObject([
    { vehicle: { id }, summary: { tripCount: 1 } },
  ]);
});

it("defaults to the vehicle of the latest trip", async () => {
  const van = await createServiceVehicle();
  await createServiceVehicle({ name: "Truck" });
  await createTrip("2025-03-01", { serviceVehicleId: van.id });

  expect(await findDefaultVehicleId(database.reader)).toBe(van.id);
});

it("never defaults to an archived vehicle", async () => {
  const { id } = await createServiceVehicle();

  await database.write((tx) => setServiceVehicleArchived(tx, id, true));

  expect(await findDefaultVehicleId(database.reader)).toBeUndefined();
});

it("refuses to delete a vehicle that has trips", async () => {
  const { id } = await createServiceVehicle();
  await createTrip("2025-03-01", { serviceVehicleId: id });

  await expect(database.write((tx) => deleteServiceVehicle(tx, id))).rejects.toThrow("Retire it");
});

it("starts a year at the previous year's end reading", async () => {
  const { id } = await createServiceVehicle({ endOdometer: "84120" });

  expect(await getOdometerReadings(database.reader, id, 2026)).toEqual({
    startOdometer: "84120",
  });
});
