import { toInstant } from "@/domain/dates";
import type { TripData } from "@/domain/entities";
import { setUpMileageFixture } from "@test/fixtures/mileage-fixture";

import {
  getMileageLog,
  getMileageSummary,
  listLogYears,
  listTrips,
  listVehicleYears,
} from "../mileage-log";

const { database, createServiceVehicle, createTrip } = setUpMileageFixture();

describe("getMileageSummary", () => {
  it("deducts only business miles, parking and tolls", async () => {
    await createTrip("2025-03-01", { miles: "12.5", parkingCents: 400, tollsCents: 175 });
    await createTrip("2025-03-02", { miles: "3.1", category: "commuting", tollsCents: 900 });
    await createTrip("2025-03-03", { miles: "0.2", category: "personal" });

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
    await createTrip("2022-06-30", { miles: "0.1", tollsCents: 175 });
    await createTrip("2022-07-01", overrides);

    const { summary } = await getMileageLog(database.reader, 2022);

    expect(await getMileageSummary(database.reader, 2022)).toEqual(summary);
  });

  it("selects the rate by the local start date", async () => {
    await createTrip("2022-06-30", { miles: "100", start: toInstant("2022-06-30", "23:30") });
    await createTrip("2022-07-01", { miles: "10", start: toInstant("2022-07-01", "00:30") });

    expect((await getMileageSummary(database.reader, 2022)).deductionCents).toBe(5850 + 625);
  });

  it("counts a trip in the local year of its start", async () => {
    await createTrip("2025-12-31", { miles: "1", start: toInstant("2025-12-31", "23:59") });
    await createTrip("2026-01-01", { miles: "2", start: toInstant("2026-01-01", "00:00") });

    expect((await getMileageSummary(database.reader, 2025)).totalMiles).toBe("1");
  });

  it("rounds once per rate", async () => {
    await createTrip("2026-01-05", { miles: "1" });
    await createTrip("2026-01-06", { miles: "1" });

    expect((await getMileageSummary(database.reader, 2026)).deductionCents).toBe(145);
  });

  it("leaves a trip unrated while its rate is only suggested", async () => {
    await createTrip("2026-08-01", { miles: "10" });

    expect(await getMileageSummary(database.reader, 2026)).toMatchObject({
      deductionCents: 0,
      unratedTripCount: 1,
      unratedDate: "2026-08-01",
    });
  });

  it("omits a running trip", async () => {
    await createTrip("2025-03-01", { distanceSource: "gps" });

    expect((await getMileageSummary(database.reader, 2025)).tripCount).toBe(0);
  });

  it("omits a deleted trip", async () => {
    const { id } = await createTrip("2025-03-02");
    await database.deleteRecord("trip", id);

    expect((await getMileageSummary(database.reader, 2025)).tripCount).toBe(0);
  });

  it.each<[Partial<TripData>, number]>([
    [{ purpose: "" }, 1],
    [{ endAddr: "" }, 1],
    [{ miles: "0" }, 1],
    [{ startAddr: "" }, 0],
    [{ purpose: "", endAddr: "", category: "personal" }, 0],
  ])("counts a trip with %o as %i incomplete", async (overrides, expectedCount) => {
    await createTrip("2025-03-01", overrides);

    expect((await getMileageSummary(database.reader, 2025)).incompleteTripIds).toHaveLength(
      expectedCount,
    );
  });
});

describe("listTrips", () => {
  it("pages a year's trips, latest first", async () => {
    for (const date of ["2025-01-01", "2025-03-01", "2025-02-01", "2026-01-01"])
      await createTrip(date);

    const trips = await listTrips(database.reader, { year: 2025 }, { limit: 2, offset: 1 });

    expect(trips.map(({ date }) => date)).toEqual(["2025-02-01", "2025-01-01"]);
  });
});

describe("listLogYears", () => {
  it("lists the years back to the first trip", async () => {
    await createTrip("2024-05-01");

    expect(await listLogYears(database.reader, 2027)).toEqual([2027, 2026, 2025, 2024]);
  });
});

describe("listVehicleYears", () => {
  it("flags trips that add up to more than the odometer moved", async () => {
    const { id } = await createServiceVehicle({ startOdometer: "100", endOdometer: "110" });
    await createTrip("2025-03-01", { serviceVehicleId: id, miles: "12.5" });

    const [{ usage }] = await listVehicleYears(database.reader, 2025);

    expect(usage).toMatchObject({ totalMiles: "12.5", otherMiles: "0", exceedsOdometer: true });
  });
});
