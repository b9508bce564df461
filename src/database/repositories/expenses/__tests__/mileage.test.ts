import type { Database } from "@/database/database";
import { createRecord, deleteRecord } from "@/database/records";
import { formatCsv } from "@/documents/csv";
import { renderMileageLog } from "@/documents/mileage/mileage-log-document";
import { TRIP_COLUMNS } from "@/documents/mileage/trip-columns";
import { VEHICLE_YEAR_COLUMNS } from "@/documents/mileage/vehicle-columns";
import { toInstant } from "@/domain/dates";
import type { TripData } from "@/domain/entities";
import { buildTrip } from "@test/builders/mileage";
import { getDocumentText } from "@test/documents/document-text";
import { openTestDatabase } from "@test/storage/test-database";

import {
  getMileageLog,
  getMileageSummary,
  listLogYears,
  listTrips,
  listVehicleYears,
} from "../mileage-log";
import { listOwnerRates, saveOwnerRate } from "../mileage-rates";
import {
  deleteServiceVehicle,
  findDefaultVehicleId,
  getOdometerReadings,
  saveServiceVehicle,
  type ServiceVehicleInput,
  setServiceVehicleArchived,
} from "../service-vehicles";

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

afterEach(() => database.close());

function addTrip(date: string, overrides: Partial<TripData> = {}) {
  const trip = buildTrip({ start: toInstant(date, "09:00"), end: undefined, ...overrides });
  return database.write((tx) => createRecord(tx, "trip", trip));
}

function addRate(startDate: string, endDate: string, ratePerMile: string) {
  return database.write((tx) => saveOwnerRate(tx, { startDate, endDate, ratePerMile }));
}

function addVehicle(overrides: Partial<ServiceVehicleInput> = {}) {
  return database.write((tx) => saveServiceVehicle(tx, { name: "Van", year: 2025, ...overrides }));
}

describe("year summary", () => {
  it("deducts only business miles, parking and tolls", async () => {
    await addTrip("2025-03-01", { miles: "12.5", parkingCents: 400, tollsCents: 175 });
    await addTrip("2025-03-02", { miles: "3.1", category: "commuting", tollsCents: 900 });
    await addTrip("2025-03-03", { miles: "0.2", category: "personal" });

    expect(await getMileageSummary(database.reader, 2025)).toMatchObject({
      businessMiles: "12.5",
      commutingMiles: "3.1",
      personalMiles: "0.2",
      totalMiles: "15.8",
      deductionCents: 875,
      parkingAndTollsCents: 575,
    });
  });

  it.each<Partial<TripData>>([
    { miles: "0.07" },
    { miles: "0" },
    { purpose: "" },
    { endAddr: "" },
    { category: "personal", purpose: "", endAddr: "" },
  ])("equals the summary of the printed log with a trip of %j", async (overrides) => {
    await addTrip("2022-06-30", { miles: "0.1", tollsCents: 175 });
    await addTrip("2022-07-01", overrides);

    const { summary } = await getMileageLog(database.reader, 2022);

    expect(await getMileageSummary(database.reader, 2022)).toEqual(summary);
  });

  it("selects the rate by the local start date", async () => {
    await addTrip("2022-06-30", { miles: "100", start: toInstant("2022-06-30", "23:30") });
    await addTrip("2022-07-01", { miles: "10", start: toInstant("2022-07-01", "00:30") });

    expect((await getMileageSummary(database.reader, 2022)).deductionCents).toBe(5850 + 625);
  });

  it("counts a trip in the local year of its start", async () => {
    await addTrip("2025-12-31", { miles: "1", start: toInstant("2025-12-31", "23:59") });
    await addTrip("2026-01-01", { miles: "2", start: toInstant("2026-01-01", "00:00") });

    expect((await getMileageSummary(database.reader, 2025)).totalMiles).toBe("1");
  });

  it("rounds once per rate", async () => {
    await addTrip("2026-01-05", { miles: "1" });
    await addTrip("2026-01-06", { miles: "1" });

    expect((await getMileageSummary(database.reader, 2026)).deductionCents).toBe(145);
  });

  it("leaves a trip unrated while its rate is only suggested", async () => {
    await addTrip("2026-08-01", { miles: "10" });

    expect(await getMileageSummary(database.reader, 2026)).toMatchObject({
      deductionCents: 0,
      unratedTripCount: 1,
      unratedDate: "2026-08-01",
    });
  });

  it("omits running and deleted trips", async () => {
    await addTrip("2025-03-01", { distanceSource: "gps" });
    const { id } = await addTrip("2025-03-02");
    await database.write((tx) => deleteRecord(tx, "trip", id));

    expect((await getMileageSummary(database.reader, 2025)).tripCount).toBe(0);
  });

  it.each<[Partial<TripData>, number]>([
    [{ purpose: "" }, 1],
    [{ endAddr: "" }, 1],
    [{ miles: "0" }, 1],
    [{ startAddr: "" }, 0],
    [{ purpose: "", endAddr: "", category: "personal" }, 0],
  ])("counts a trip with %o as %i incomplete", async (overrides, expectedCount) => {
    await addTrip("2025-03-01", overrides);

    expect((await getMileageSummary(database.reader, 2025)).incompleteTripIds).toHaveLength(
      expectedCount,
    );
  });
});

it("pages a year's trips, latest first", async () => {
  for (const date of ["2025-01-01", "2025-03-01", "2025-02-01", "2026-01-01"]) await addTrip(date);

  const trips = await listTrips(database.reader, { year: 2025 }, { limit: 2, offset: 1 });

  expect(trips.map(({ date }) => date)).toEqual(["2025-02-01", "2025-01-01"]);
});

it("lists the years back to the first trip", async () => {
  await addTrip("2024-05-01");

  expect(await listLogYears(database.reader, 2027)).toEqual([2027, 2026, 2025, 2024]);
});

it("keeps the rest of a year's rate when its first half is replaced", async () => {
  await addRate("2027-01-01", "2027-12-31", "0.7");

  await addRate("2027-01-01", "2027-06-30", "0.75");

  expect(new Set(await listOwnerRates(database.reader))).toEqual(
    new Set([
      { startDate: "2027-01-01", endDate: "2027-06-30", ratePerMile: "0.75" },
      { startDate: "2027-07-01", endDate: "2027-12-31", ratePerMile: "0.7" },
    ]),
  );
});

describe("service vehicles", () => {
  it("assigns earlier trips to the first vehicle", async () => {
    await addTrip("2025-03-01");

    const { id } = await addVehicle();

    expect(await listVehicleYears(database.reader, 2025)).toMatchObject([
      { vehicle: { id }, summary: { tripCount: 1 } },
    ]);
  });

  it("defaults to the vehicle of the latest trip", async () => {
    const van = await addVehicle();
    await addVehicle({ name: "Truck" });
    await addTrip("2025-03-01", { serviceVehicleId: van.id });

    expect(await findDefaultVehicleId(database.reader)).toBe(van.id);
  });

  it("never defaults to an archived vehicle", async () => {
    const { id } = await addVehicle();

    await database.write((tx) => setServiceVehicleArchived(tx, id, true));

    expect(await findDefaultVehicleId(database.reader)).toBeUndefined();
  });

  it("refuses to delete a vehicle that has trips", async () => {
    const { id } = await addVehicle();
    await addTrip("2025-03-01", { serviceVehicleId: id });

    await expect(database.write((tx) => deleteServiceVehicle(tx, id))).rejects.toThrow("Retire it");
  });

  it("starts a year at the previous year's end reading", async () => {
    const { id } = await addVehicle({ endOdometer: "84120" });

    expect(await getOdometerReadings(database.reader, id, 2026)).toEqual({
      startOdometer: "84120",
    });
  });

  it("flags trips that add up to more than the odometer moved", async () => {
    const { id } = await addVehicle({ startOdometer: "100", endOdometer: "110" });
    await addTrip("2025-03-01", { serviceVehicleId: id, miles: "12.5" });

    const [{ usage }] = await listVehicleYears(database.reader, 2025);

    expect(usage).toMatchObject({ totalMiles: "12.5", otherMiles: "0", exceedsOdometer: true });
  });
});

describe("exported log", () => {
  async function createLog() {
    await addTrip("2025-03-01", { purpose: 'Pads <worn> & 17" rotors', tollsCents: 175 });
    await addTrip("2025-03-02", { miles: "7.5", category: "commuting" });
    await addVehicle({ inServiceDate: "2024-06-01", startOdometer: "100", endOdometer: "150" });
    return getMileageLog(database.reader, 2025);
  }

  it.each([
    [
      "each trip's date, purpose, destination and miles",
      "Mar 1 9:00 AM Pads &lt;worn&gt; &amp; 17&quot; rotors 418 Alder St From 92 Pine Ave 12.5 $8.75",
    ],
    [
      "the vehicle's in-service date and miles",
      "Van Odometer 100 to 150 Jun 1, 2024 12.5 25% 7.5 30.0 50.0",
    ],
    [
      "the deduction with tolls on top",
      "12.5 mi at $0.70 $8.75 Parking and tolls $1.75 Total deduction $10.50",
    ],
  ])("prints %s", async (_, expectedText) => {
    expect(getDocumentText(renderMileageLog(await createLog()))).toContain(expectedText);
  });

  it("writes one CSV row per trip", async () => {
    expect(formatCsv(TRIP_COLUMNS, (await createLog()).entries)).toContain(
      '2025-03-01,Business,"Pads <worn> & 17"" rotors",92 Pine Ave,418 Alder St,12.5,0.7,8.75,0.00,1.75,Van,',
    );
  });

  it("writes one CSV row per vehicle", async () => {
    expect(formatCsv(VEHICLE_YEAR_COLUMNS, (await createLog()).vehicleYears)).toContain(
      "Van,,2024-06-01,100,150,50,12.5,7.5,30,8.75,1.75",
    );
  });
});
