import { countMinutesBetween } from "@/domain/dates";
import { applyTripInput, isTripRunning } from "@/domain/expenses/trips";
import { buildTrip } from "@test/builders/mileage";

import {
  mileageRateSchema,
  toTripFormValues,
  type TripFormValues,
  tripSchema,
} from "../mileage-schemas";

const RECORDED_TRIP = buildTrip({
  start: "2027-01-08T17:22:41.250Z",
  end: "2027-01-08T17:52:41.250Z",
  distanceSource: "gps",
  startLat: 30.2,
  startLng: -97.7,
});
const VALUES = toTripFormValues(RECORDED_TRIP);

function buildValues(distance: Partial<TripFormValues["distance"]>) {
  return { ...VALUES, distance: { ...VALUES.distance, ...distance } };
}

describe("trip form", () => {
  it("changes nothing when it is saved as it opened", () => {
    expect(applyTripInput(RECORDED_TRIP, tripSchema.parse(VALUES))).toEqual(RECORDED_TRIP);
  });

  it("no longer credits GPS with corrected miles", () => {
    const input = tripSchema.parse(buildValues({ miles: "14" }));

    expect(applyTripInput(RECORDED_TRIP, input)).toMatchObject({
      miles: "14",
      distanceSource: "manual",
    });
  });

  it("subtracts odometer readings exactly", () => {
    const values = buildValues({
      mode: "odometer",
      startOdometer: "84,210.1",
      endOdometer: "84222.4",
    });

    expect(applyTripInput(undefined, tripSchema.parse(values)).miles).toBe("12.3");
  });

  it("ignores the hidden miles in odometer mode", () => {
    const readings = { startOdometer: "100", endOdometer: "112" };

    const { distance } = tripSchema.parse(
      buildValues({ mode: "odometer", miles: "x", ...readings }),
    );

    expect(distance).toEqual(readings);
  });

  it("keeps the duration of a trip that moves to another date", () => {
    const input = tripSchema.parse({ ...VALUES, date: "2027-01-02" });

    const { start, end = start } = applyTripInput(RECORDED_TRIP, input);

    expect(countMinutesBetween(start, end)).toBe(30);
  });

  it("ends a running trip whose miles are typed", () => {
    const runningTrip = { ...RECORDED_TRIP, end: undefined, miles: "0" };

    expect(isTripRunning(applyTripInput(runningTrip, tripSchema.parse(VALUES)))).toBe(false);
  });

  it.each([
    [{ miles: "" }, "Enter the miles you drove."],
    [{ miles: "-3" }, "Enter more than 0."],
    [{ miles: "84210" }, "Enter 3,000 miles or less."],
    [{ mode: "odometer", startOdometer: "", endOdometer: "90" }, "Enter the odometer reading."],
    [
      { mode: "odometer", startOdometer: "100", endOdometer: "90" },
      "Enter more than the start reading.",
    ],
    [
      { mode: "odometer", startOdometer: "8421", endOdometer: "84222" },
      "That's over 3,000 miles. Check both readings.",
    ],
  ] as const)("rejects the distance %o", (distance, expectedMessage) => {
    const { error } = tripSchema.safeParse(buildValues(distance));

    expect(error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
  });
});

it.each([
  [{ ratePerMile: "72.5" }, "Enter the rate in dollars: 72.5 cents is 0.725."],
  [{ startDate: "2027-07-01", endDate: "2027-06-30" }, "Pick the first day or later."],
  [{ endDate: "2028-01-01" }, "Pick a day in the same year."],
])("rejects a rate with %o", (overrides, expectedMessage) => {
  const values = { ratePerMile: "0.7", startDate: "2027-01-01", endDate: "2027-12-31" };

  const { error } = mileageRateSchema.safeParse({ ...values, ...overrides });

  expect(error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});
