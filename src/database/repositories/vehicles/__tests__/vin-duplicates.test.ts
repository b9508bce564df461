import { createRecord, deleteRecord } from "@/database/records";
import { buildClient } from "@test/builders/clients";
import { buildVehicle } from "@test/builders/vehicles";
import { openTestDatabase } from "@test/storage/test-database";

import { findVinDuplicate } from "../vin-duplicates";

const VIN = "1HGCM82633A004352";
const VEHICLE_ID = "vehicle-1";

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.write(async (tx) => {
    const client = await createRecord(tx, "client", buildClient({ name: "Lee Okafor" }));
    await createRecord(tx, "vehicle", buildVehicle({ clientId: client.id, vin: VIN }), VEHICLE_ID);
  });
});

afterEach(() => database.close());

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
    await database.write((tx) => deleteRecord(tx, "vehicle", VEHICLE_ID));

    expect(await findVinDuplicate(database.reader, VIN)).toBeNull();
  });
});
