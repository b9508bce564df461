import {
  calculateChangePercent,
  getComparisonRange,
  getDefaultTaxDate,
  getReportRange,
  listChartBuckets,
} from "../report-periods";

describe("getComparisonRange", () => {
  it.each([
    ["day", "2027-01-08", "2027-01-07", "2027-01-07"],
    ["week", "2027-01-05", "2026-12-27", "2026-12-29"],
    ["month", "2027-01-08", "2026-12-01", "2026-12-08"],
    ["month", "2027-03-30", "2027-02-01", "2027-02-28"],
    ["month", "2027-04-30", "2027-03-01", "2027-03-31"],
    ["year", "2028-02-29", "2027-01-01", "2027-02-28"],
  ] as const)("compares the %s up to %s with %s to %s", (period, today, startDate, endDate) => {
    expect(getComparisonRange(today, period, today)).toEqual({ startDate, endDate });
  });

  it("compares a finished period with the whole previous one", () => {
    expect(getComparisonRange("2026-11-05", "month", "2027-01-08")).toEqual({
      startDate: "2026-10-01",
      endDate: "2026-10-31",
    });
  });
});

describe("getReportRange", () => {
  it("ends the current year today", () => {
    expect(getReportRange("2027-01-01", "year", "2027-01-08").endDate).toBe("2027-01-08");
  });
});

describe("calculateChangePercent", () => {
  it.each([
    [11200, 10000, 12],
    [0, 10000, -100],
    [5000, 0, null],
    [5000, -100, null],
  ])("compares %i with %i as %p", (currentCents, previousCents, expected) => {
    expect(calculateChangePercent(currentCents, previousCents)).toBe(expected);
  });
});

describe("listChartBuckets", () => {
  it("splits a month into weeks that stay inside it", () => {
    const labels = listChartBuckets("2027-01-08", "month").map(({ label }) => label);

    expect(labels).toEqual(["1–2", "3–9", "10–16", "17–23", "24–30", "31"]);
  });
});

describe("getDefaultTaxDate", () => {
  it.each([
    ["2027-01-01", "2026-12-31"],
    ["2027-04-30", "2026-12-31"],
    ["2027-05-01", "2027-05-01"],
  ])("on %s returns %s", (today, expected) => {
    expect(getDefaultTaxDate(today)).toBe(expected);
  });
});
