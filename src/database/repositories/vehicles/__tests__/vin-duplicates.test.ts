import { buildClient } from "@test/builders/clients";
import { buildVehicle } from "@test/builders/vehicles";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { findVinDuplicate } from "../vin-duplicates";

const VIN = "1HGCM82633A004352";
const VEHICLE_ID = "vehicle-1";

const database = setUpDatabase();

beforeEach(async () => {
  const client = await database.createRecord("client", buildClient({ name: "Lee Okafor" }));
  const vehicle = buildVehicle({ clientId: client.id, vin: VIN });
  await database.createRecord("vehicle", vehicle, VEHICLE_ID);
});

describe("findVinDuplicate", () => {
  it("returns the owner of the vehicle that has the VIN", async () => {
    expect((await findVinDuplicate(database.reader, VIN)).client.name).toBe("Lee Okafor");
  });

  it("returns null for another VIN", async () => {
    expect(await findVinDuplicate(database.reader, "1FTFW1ETXEFA00142")).toBeNull();
  });

  it("ignores the vehicle being edited", async () => {
    expect(await findVinDuplicate(database.reader, VIN, VEHICLE_ID)).toBeNull();
  });

  it("ignores a deleted vehicle", async () => {
    await database.deleteRecord("vehicle", VEHICLE_ID);

    expect(await findVinDuplicate(database.reader, VIN)).toBeNull();
  });
});
