import {
  formatDate,
  formatDateRange,
  formatDuration,
  formatPeriod,
  formatShortDate,
  formatTime,
} from "../date-format";
import { getPeriodRange, toInstant } from "../dates";

const TODAY = "2027-01-12";

describe("formatDate", () => {
  it.each([
    ["2027-01-12", "Today"],
    ["2027-01-13", "Tomorrow"],
    ["2027-01-11", "Yesterday"],
    ["2027-01-08", "Fri, Jan 8"],
    ["2026-11-28", "Nov 28, 2026"],
  ])("formats %s as %s", (date, expectedText) => {
    expect(formatDate(date, TODAY)).toBe(expectedText);
  });
});

describe("formatShortDate", () => {
  it.each([
    ["2027-01-08", "Jan 8"],
    ["2026-11-28", "Nov 28, 2026"],
  ])("formats %s as %s", (date, expectedText) => {
    expect(formatShortDate(date, TODAY)).toBe(expectedText);
  });
});

describe("formatTime", () => {
  it("uses the local 12-hour clock", () => {
    expect(formatTime(toInstant(TODAY, "09:30"))).toBe("9:30 AM");
  });
});

describe("formatDuration", () => {
  it.each([
    [0, "0m"],
    [45, "45m"],
    [65, "1h 5m"],
    [120, "2h"],
  ])("formats %d minutes as %s", (minutes, expectedText) => {
    expect(formatDuration(minutes)).toBe(expectedText);
  });
});

it("names both years of a range that spans two", () => {
  expect(formatDateRange({ startDate: "2026-01-01", endDate: "2027-01-31" })).toBe(
    "Jan 1, 2026 – Jan 31, 2027",
  );
});

describe("formatPeriod", () => {
  it.each([
    ["week", "2027-01-08", "Jan 3–9"],
    ["week", "2026-12-01", "Nov 29 – Dec 5, 2026"],
    ["quarter", "2026-11-05", "Q4 2026"],
  ] as const)("formats the %s of %s as %s", (period, date, expected) => {
    expect(formatPeriod(period, getPeriodRange(date, period), "2027-01-08")).toBe(expected);
  });
});
