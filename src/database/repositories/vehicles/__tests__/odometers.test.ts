import { getRecord } from "@/database/records";
import { addDays, toInstant } from "@/domain/dates";
import { buildDiagnosticScan } from "@test/builders/diagnostics";
import { buildMaintenanceRecord } from "@test/builders/maintenance";
import { buildOdometerReading } from "@test/builders/vehicles";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { seedServicedVehicle } from "@test/fixtures/maintenance-records";

import {
  correctOdometerEntry,
  listOdometerHistory,
  removeOdometerEntry,
  restoreOdometerEntry,
} from "../odometers";
import { findVehicleDetail } from "../vehicles";

const TODAY = "2027-01-08";

const database = setUpDatabase({ now: toInstant(TODAY, "12:00") });
let vehicleId;

beforeEach(async () => {
  ({ vehicleId } = await database.write((tx) => seedServicedVehicle(tx, { daysAgo: 30 })));
});

function createVehicleRecord(entity, data) {
  return database.createRecord(entity, { ...data, vehicleId });
}

function createReading(odometer, date = TODAY) {
  return createVehicleRecord("odometerReading", buildOdometerReading({ date, odometer }));
}

function getVehicle() {
  return findVehicleDetail(database.reader, vehicleId, TODAY);
}

function listHistory() {
  return listOdometerHistory(database.reader, vehicleId);
}

async function correctCurrentEntry(odometer) {
  const [entry] = await listHistory();
  await database.write((tx) => correctOdometerEntry(tx, entry, { date: entry.date, odometer }));
}

describe("current odometer", () => {
  it.each([
    ["odometerReading", buildOdometerReading({ date: TODAY, odometer: 53000 })],
    ["maintenanceRecord", buildMaintenanceRecord({ date: TODAY, odometer: 53000 })],
    ["diagnosticScan", buildDiagnosticScan({ at: toInstant(TODAY, "09:00"), odometer: 53000 })],
  ])("follows a later %s", async (entity, data) => {
    await createVehicleRecord(entity, data);

    expect((await getVehicle()).currentOdometer).toBe(53000);
  });

  it("is the latest by date, not the highest or the last entered", async () => {
    await createReading(520000, addDays(TODAY, -10));

    expect((await getVehicle()).currentOdometer).toBe(52000);
  });

  it("is the last entered among readings of one date", async () => {
    await createReading(530000);
    database.setNow(toInstant(TODAY, "12:01"));
    await createReading(53000);

    expect((await getVehicle()).currentOdometer).toBe(53000);
  });

  it("ignores a later record that has no reading", async () => {
    await createVehicleRecord(
      "diagnosticScan",
      buildDiagnosticScan({ at: toInstant(TODAY, "09:00") }),
    );

    expect((await getVehicle()).currentOdometer).toBe(52000);
  });
});

describe("corrections", () => {
  it("makes a service overdue with a mistyped 520,000", async () => {
    await createReading(520000);

    expect((await getVehicle()).healthScore).toBe(90);
  });

  it("clears the overdue service when 520,000 is corrected to 52,000", async () => {
    await createReading(520000);

    await correctCurrentEntry(52000);

    expect((await getVehicle()).healthScore).toBe(100);
  });

  it("corrects every record that repeats the reading", async () => {
    await createReading(530000);
    await createVehicleRecord(
      "maintenanceRecord",
      buildMaintenanceRecord({ date: TODAY, odometer: 530000 }),
    );

    await correctCurrentEntry(53000);

    expect((await listHistory()).map(({ odometer }) => odometer)).toEqual([53000, 52000, 50000]);
  });

  it("keeps a maintenance record whose reading is removed", async () => {
    const [, recordEntry] = await listHistory();

    await database.write((tx) => removeOdometerEntry(tx, recordEntry));

    expect(await getRecord(database.reader, "maintenanceRecord", recordEntry.id)).toMatchObject({
      deletedAt: null,
      data: { odometer: 0 },
    });
  });

  it("returns to the previous reading when the current one is removed", async () => {
    await createReading(53000);
    const [entry] = await listHistory();

    await database.write((tx) => removeOdometerEntry(tx, entry));

    expect((await getVehicle()).currentOdometer).toBe(52000);
  });

  it("restores a removed reading", async () => {
    await createReading(53000);
    const [entry] = await listHistory();
    await database.write((tx) => removeOdometerEntry(tx, entry));

    await database.write((tx) => restoreOdometerEntry(tx, entry));

    expect((await getVehicle()).currentOdometer).toBe(53000);
  });
});
