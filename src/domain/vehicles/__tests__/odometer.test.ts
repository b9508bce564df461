import { exceedsNextReading, isImplausibleIncrease } from "../odometer";

it("flags only the reading that exceeds the next one", () => {
  const history = [
    { date: "2027-01-07", odometer: 52000 },
    { date: "2026-12-29", odometer: 510000 },
    { date: "2026-12-09", odometer: 50000 },
  ];

  const flags = history.map((_, index) => exceedsNextReading(history, index));

  expect(flags).toEqual([false, true, false]);
});

describe("isImplausibleIncrease", () => {
  it.each([
    ["a reading with an extra digit", 42000, 425000, true],
    ["several years of driving", 42000, 110000, false],
    ["a first reading", 0, 425000, false],
  ])("judges %s", (_description, currentOdometer, odometer, expected) => {
    expect(isImplausibleIncrease(currentOdometer, odometer)).toBe(expected);
  });
});
