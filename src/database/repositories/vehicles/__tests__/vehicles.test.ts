import { getRecord } from "@/database/records";
import { toInstant } from "@/domain/dates";
import { CLIENT_ID } from "@test/builders/defaults";
import { buildVehicle } from "@test/builders/vehicles";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { seedServicedVehicle } from "@test/fixtures/maintenance-records";
import { FIRST_PAGE } from "@test/storage/test-database";

import { listOdometerHistory } from "../odometers";
import { listVehicles, saveVehicle } from "../vehicles";

const TODAY = "2027-01-08";

const database = setUpDatabase({ now: toInstant(TODAY, "12:00") });

function createVehicle(overrides = {}) {
  return database.createRecord("vehicle", buildVehicle({ clientId: CLIENT_ID, ...overrides }));
}

describe("listVehicles", () => {
  async function listUnitNumbers(search = "") {
    const vehicles = await listVehicles(
      database.reader,
      { clientId: CLIENT_ID, search },
      TODAY,
      FIRST_PAGE,
    );
    return vehicles.map(({ data }) => data.unitNumber);
  }

  it("orders unit numbers numerically", async () => {
    for (const unitNumber of ["10", "2", "1"]) await createVehicle({ unitNumber });

    expect(await listUnitNumbers()).toEqual(["1", "2", "10"]);
  });

  it("searches only the client's own vehicles", async () => {
    await createVehicle({ unitNumber: "1", model: "Transit" });
    await createVehicle({ unitNumber: "2", model: "Express" });
    await createVehicle({ unitNumber: "3", model: "Transit", clientId: "other-client" });

    expect(await listUnitNumbers("transit")).toEqual(["1"]);
  });
});

describe("saveVehicle", () => {
  let vehicleId;

  beforeEach(async () => {
    ({ vehicleId } = await database.write((tx) => seedServicedVehicle(tx, { daysAgo: 30 })));
  });

  async function saveChanges(changes) {
    const { data } = await getRecord(database.reader, "vehicle", vehicleId);
    await database.write((tx) => saveVehicle(tx, { ...data, ...changes }, vehicleId));
  }

  it("adds a changed odometer as today's reading", async () => {
    await saveChanges({ odometer: 53000 });

    expect(await listOdometerHistory(database.reader, vehicleId)).toMatchObject([
      { date: TODAY, odometer: 53000 },
      { odometer: 52000 },
      { odometer: 50000 },
    ]);
  });

  it("adds no reading for an unchanged odometer", async () => {
    await saveChanges({ plate: "NEW123" });

    expect(await listOdometerHistory(database.reader, vehicleId)).toHaveLength(2);
  });
});
