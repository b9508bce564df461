import { createRecord, updateRecord } from "@/database/records";
import { addDays, toInstant } from "@/domain/dates";
import { buildDiagnosticScan } from "@test/builders/diagnostics";
import { buildMaintenanceRecord } from "@test/builders/maintenance";
import { buildVehicle } from "@test/builders/vehicles";
import { FIRST_PAGE, openTestDatabase } from "@test/storage/test-database";

import { findVehicleDetail, listVehicles } from "../vehicles";

const TODAY = "2027-01-08";
const CLIENT_ID = "fleet-client";

let database;

beforeEach(async () => {
  database = await openTestDatabase({ getNow: () => new Date(toInstant(TODAY, "12:00")) });
});

afterEach(() => database.close());

function insertRecord(entity, data) {
  return database.write((tx) => createRecord(tx, entity, data));
}

function createVehicle(overrides = {}) {
  return insertRecord("vehicle", buildVehicle({ clientId: CLIENT_ID, ...overrides }));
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

describe("health score", () => {
  let vehicleId;

  beforeEach(async () => {
    ({ id: vehicleId } = await createVehicle({ odometer: 52000, odometerDate: TODAY }));
    await insertRecord("maintenanceTemplate", {
      name: "Oil",
      service: "Oil change",
      intervalDays: 90,
      intervalMiles: 5000,
    });
  });

  async function getHealthScore() {
    const vehicle = await findVehicleDetail(database.reader, vehicleId, TODAY);
    return vehicle.healthScore;
  }

  function recordOilChange({ daysAgo, odometer }) {
    const date = addDays(TODAY, -daysAgo);
    return insertRecord(
      "maintenanceRecord",
      buildMaintenanceRecord({ vehicleId, service: "oil change", date, odometer }),
    );
  }

  function recordScan(time, codes) {
    return insertRecord(
      "diagnosticScan",
      buildDiagnosticScan({ vehicleId, at: toInstant(TODAY, time), codes }),
    );
  }

  it("is 100 for a vehicle without history", async () => {
    expect(await getHealthScore()).toBe(100);
  });

  it.each([
    { daysAgo: 90, odometer: 47000, expectedScore: 100 },
    { daysAgo: 91, odometer: 47000, expectedScore: 90 },
    { daysAgo: 90, odometer: 46999, expectedScore: 90 },
    { daysAgo: 90, odometer: 0, expectedScore: 100 },
  ])(
    "is $expectedScore after a service $daysAgo days ago at $odometer miles",
    async ({ expectedScore, ...service }) => {
      await recordOilChange(service);

      expect(await getHealthScore()).toBe(expectedScore);
    },
  );

  it("measures the interval from the latest service", async () => {
    await recordOilChange({ daysAgo: 10, odometer: 51000 });
    await recordOilChange({ daysAgo: 200, odometer: 40000 });

    expect(await getHealthScore()).toBe(100);
  });

  it("uses the latest odometer reading rather than the highest", async () => {
    const mistypedReading = { odometer: 520000, odometerDate: addDays(TODAY, -30) };
    await database.write((tx) => updateRecord(tx, "vehicle", vehicleId, mistypedReading));
    await recordOilChange({ daysAgo: 10, odometer: 52000 });

    expect(await getHealthScore()).toBe(100);
  });

  it("ignores pending and permanent codes", async () => {
    const codes = { pendingCodes: ["P0171"], permanentCodes: ["P0420"] };
    await insertRecord("diagnosticScan", buildDiagnosticScan({ vehicleId, ...codes }));

    expect(await getHealthScore()).toBe(100);
  });

  it("counts the codes of the latest scan only", async () => {
    await recordScan("10:00", ["P0301"]);
    await recordScan("09:00", ["P0301", "P0171", "P0420"]);

    expect(await getHealthScore()).toBe(85);
  });
});
