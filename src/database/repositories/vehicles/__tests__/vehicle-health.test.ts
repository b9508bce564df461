import { addDays, toInstant } from "@/domain/dates";
import { buildDiagnosticScan } from "@test/builders/diagnostics";
import { buildMaintenanceRecord, buildMaintenanceTemplate } from "@test/builders/maintenance";
import { buildVehicle } from "@test/builders/vehicles";
import { setUpDatabase } from "@test/fixtures/database-fixture";

import { findVehicleDetail } from "../vehicles";

const TODAY = "2027-01-08";

const database = setUpDatabase({ now: toInstant(TODAY, "12:00") });

let vehicleId;

beforeEach(async () => {
  const vehicle = buildVehicle({ odometer: 52000, odometerDate: TODAY });
  const template = buildMaintenanceTemplate({
    service: "Oil change",
    intervalDays: 90,
    intervalMiles: 5000,
  });
  vehicleId = (await database.createRecord("vehicle", vehicle)).id;
  await database.createRecord("maintenanceTemplate", template);
});

async function getHealthScore() {
  const vehicle = await findVehicleDetail(database.reader, vehicleId, TODAY);
  return vehicle.healthScore;
}

function recordOilChange({ daysAgo, odometer }) {
  const date = addDays(TODAY, -daysAgo);
  return database.createRecord(
    "maintenanceRecord",
    buildMaintenanceRecord({ vehicleId, service: "oil change", date, odometer }),
  );
}

function recordScan(time, codes) {
  return database.createRecord(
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
  await database.updateRecord("vehicle", vehicleId, mistypedReading);
  await recordOilChange({ daysAgo: 10, odometer: 52000 });

  expect(await getHealthScore()).toBe(100);
});

it("ignores pending and permanent codes", async () => {
  const codes = { pendingCodes: ["P0171"], permanentCodes: ["P0420"] };
  await database.createRecord("diagnosticScan", buildDiagnosticScan({ vehicleId, ...codes }));

  expect(await getHealthScore()).toBe(100);
});

it("counts the codes of the latest scan only", async () => {
  await recordScan("10:00", ["P0301"]);
  await recordScan("09:00", ["P0301", "P0171", "P0420"]);

  expect(await getHealthScore()).toBe(85);
});
