import {
  calculateDeductionCents,
  findRatePerMile,
  formatRate,
  formatRatePeriod,
  getRateSource,
  listRatePeriods,
  toDatedRate,
} from "../mileage-rates";

function describePeriods(...parameters: Parameters<typeof listRatePeriods>) {
  return listRatePeriods(...parameters).map((period) => [
    formatRatePeriod(period),
    getRateSource(period),
    period.ratePerMile ?? period.suggestedRatePerMile,
  ]);
}

it.each([
  ["2020-12-31", undefined],
  ["2021-01-01", "0.56"],
  ["2022-06-30", "0.585"],
  ["2022-07-01", "0.625"],
  ["2023-12-31", "0.655"],
  ["2024-02-29", "0.67"],
  ["2025-05-05", "0.7"],
  ["2026-06-30", "0.725"],
  ["2026-07-01", undefined],
  ["2027-01-01", undefined],
])("gives %s the bundled rate %s", (date, expectedRate) => {
  expect(findRatePerMile(date, [])).toBe(expectedRate);
});

it("offers 0.76 for the second half of 2026 as a suggestion", () => {
  expect(describePeriods(2026, [])).toEqual([
    ["Jan 1 – Jun 30, 2026", "bundled", "0.725"],
    ["Jul 1 – Dec 31, 2026", "suggested", "0.76"],
  ]);
});

it("reports a year without any rate as one missing period", () => {
  expect(describePeriods(2027, [])).toEqual([["2027", "missing", undefined]]);
});

it("overrides both halves of a year with the owner's rate for that year", () => {
  const ownerRate = toDatedRate({ year: 2022, ratePerMile: "0.60" });

  expect(describePeriods(2022, [ownerRate])).toEqual([["2022", "owner", "0.6"]]);
});

it("keeps the bundled rate outside the range of the owner's rate", () => {
  const ownerRate = { startDate: "2025-03-01", endDate: "2025-03-31", ratePerMile: "0.8" };

  expect(describePeriods(2025, [ownerRate])).toEqual([
    ["Jan 1 – Feb 28, 2025", "bundled", "0.7"],
    ["Mar 1 – Mar 31, 2025", "owner", "0.8"],
    ["Apr 1 – Dec 31, 2025", "bundled", "0.7"],
  ]);
});

it("applies the later-starting of two overlapping rates", () => {
  const ownerRates = [
    { startDate: "2027-07-01", endDate: "2027-12-31", ratePerMile: "0.8" },
    toDatedRate({ year: 2027, ratePerMile: "0.7" }),
  ];

  expect(findRatePerMile("2027-08-01", ownerRates)).toBe("0.8");
});

it.each([
  ["12.5", "0.70", 875],
  ["1", "0.585", 59],
])("deducts %s miles at %s as %i cents", (miles, ratePerMile, expectedCents) => {
  expect(calculateDeductionCents(miles, ratePerMile)).toBe(expectedCents);
});

it.each([
  ["0.7", "$0.70"],
  ["0.725", "$0.725"],
])("formats the rate %s as %s", (ratePerMile, expectedText) => {
  expect(formatRate(ratePerMile)).toBe(expectedText);
});
