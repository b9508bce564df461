import { createRecord, getRecord } from "@/database/records";
import { readVehicleSnapshots } from "@/database/repositories/billing/document-snapshots";
import { addDays, toInstant } from "@/domain/dates";
import { exceedsNextReading } from "@/domain/vehicles/odometer";
import { buildDiagnosticScan } from "@test/builders/diagnostics";
import { buildMaintenanceRecord } from "@test/builders/maintenance";
import { buildOdometerReading } from "@test/builders/vehicles";
import { seedServicedVehicle } from "@test/fixtures/maintenance-records";
import { openTestDatabase } from "@test/storage/test-database";

import {
  correctOdometerEntry,
  listOdometerHistory,
  removeOdometerEntry,
  restoreOdometerEntry,
} from "../odometers";
import { findVehicleDetail, saveVehicle } from "../vehicles";

const TODAY = "2027-01-08";

let database;
let vehicleId;

beforeEach(async () => {
  let nowMs = Date.parse(toInstant(TODAY, "12:00"));
  database = await openTestDatabase({ getNow: () => new Date(nowMs++) });
  ({ vehicleId } = await database.write((tx) => seedServicedVehicle(tx, { daysAgo: 30 })));
});

afterEach(() => database.close());

function insertRecord(entity, data) {
  return database.write((tx) => createRecord(tx, entity, { ...data, vehicleId }));
}

function addReading(odometer, date = TODAY) {
  return insertRecord("odometerReading", buildOdometerReading({ date, odometer }));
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
    await insertRecord(entity, data);

    expect((await getVehicle()).currentOdometer).toBe(53000);
  });

  it("is the latest by date, not the highest or the last entered", async () => {
    await addReading(520000, addDays(TODAY, -10));

    expect((await getVehicle()).currentOdometer).toBe(52000);
  });

  it("is the last entered among readings of one date", async () => {
    await addReading(530000);
    await addReading(53000);

    expect((await getVehicle()).currentOdometer).toBe(53000);
  });

  it("ignores a later record that has no reading", async () => {
    await insertRecord("diagnosticScan", buildDiagnosticScan({ at: toInstant(TODAY, "09:00") }));

    expect((await getVehicle()).currentOdometer).toBe(52000);
  });

  it("is copied to a new document", async () => {
    await addReading(53000);

    const [snapshot] = await readVehicleSnapshots(database.reader, [vehicleId]);

    expect(snapshot.odometer).toBe(53000);
  });
});

describe("corrections", () => {
  it("clears the overdue service when 520,000 is corrected to 52,000", async () => {
    await addReading(520000);
    expect((await getVehicle()).healthScore).toBe(90);

    await correctCurrentEntry(52000);

    expect((await getVehicle()).healthScore).toBe(100);
  });

  it("corrects every record that repeats the reading", async () => {
    await addReading(530000);
    await insertRecord(
      "maintenanceRecord",
      buildMaintenanceRecord({ date: TODAY, odometer: 530000 }),
    );

    await correctCurrentEntry(53000);

    expect((await listHistory()).map(({ odometer }) => odometer)).toEqual([53000, 52000, 50000]);
  });

  it("flags a reading that exceeds the next one", async () => {
    await addReading(510000, addDays(TODAY, -10));

    const history = await listHistory();

    expect(history.map((_, index) => exceedsNextReading(history, index))).toEqual([
      false,
      true,
      false,
    ]);
  });

  it("keeps a maintenance record whose reading is removed", async () => {
    const [, recordEntry] = await listHistory();

    await database.write((tx) => removeOdometerEntry(tx, recordEntry));

    expect(await getRecord(database.reader, "maintenanceRecord", recordEntry.id)).toMatchObject({
      deletedAt: null,
      data: { odometer: 0 },
    });
  });

  it("restores a removed reading", async () => {
    await addReading(53000);
    const [entry] = await listHistory();
    await database.write((tx) => removeOdometerEntry(tx, entry));
    expect((await getVehicle()).currentOdometer).toBe(52000);

    await database.write((tx) => restoreOdometerEntry(tx, entry));

    expect((await getVehicle()).currentOdometer).toBe(53000);
  });
});

describe("saveVehicle", () => {
  async function saveChanges(changes) {
    const { data } = await getVehicle();
    await database.write((tx) => saveVehicle(tx, { ...data, ...changes }, vehicleId));
  }

  it("adds a changed odometer as today's reading", async () => {
    await saveChanges({ odometer: 53000 });

    expect(await listHistory()).toMatchObject([
      { date: TODAY, odometer: 53000 },
      { odometer: 52000 },
      { odometer: 50000 },
    ]);
  });

  it("adds no reading for an unchanged odometer", async () => {
    await saveChanges({ plate: "NEW123" });

    expect(await listHistory()).toHaveLength(2);
  });
});
