import { exceedsNextReading } from "../odometer";

it("flags only the reading that exceeds the next one", () => {
  const history = [
    { date: "2027-01-07", odometer: 52000 },
    { date: "2026-12-29", odometer: 510000 },
    { date: "2026-12-09", odometer: 50000 },
  ];

  const flags = history.map((_, index) => exceedsNextReading(history, index));

  expect(flags).toEqual([false, true, false]);
});
