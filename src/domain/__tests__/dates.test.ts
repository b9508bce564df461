import { getTimeZoneFixture } from "@test/fixtures/time-zone-fixtures";

import {
  addDays,
  countDaysBetween,
  countMinutesBetween,
  getPeriodRange,
  isDateInRange,
  isLocalDate,
  parseLocalDate,
  splitMinutesByDate,
  toInstant,
  toInstantRange,
  toLocalDate,
  toLocalTime,
} from "../dates";

const { shortDate, longDate, dateAfterLongDate, newYearInstant } = getTimeZoneFixture();

describe("local dates", () => {
  it("keeps a date through repeated conversions to Date and back", () => {
    const convertDate = (date) => toLocalDate(parseLocalDate(date));

    expect(convertDate(convertDate(convertDate("2026-03-31")))).toBe("2026-03-31");
  });

  it("takes an instant's date from the local clock, not from its UTC text", () => {
    const instants = [new Date(Date.parse(newYearInstant) - 1), newYearInstant];

    expect(instants.map(toLocalDate)).toEqual(["2026-12-31", "2027-01-01"]);
  });

  it("takes an instant's time from the local clock", () => {
    expect(toLocalTime(newYearInstant)).toBe("00:00");
  });

  it("adds calendar days across the end of daylight saving time", () => {
    expect(addDays(longDate, 1)).toBe(dateAfterLongDate);
  });

  it("counts calendar days across the start of daylight saving time", () => {
    expect(countDaysBetween(shortDate, addDays(shortDate, 2))).toBe(2);
  });

  it("accepts a leap day", () => {
    expect(isLocalDate("2028-02-29")).toBe(true);
  });

  it.each(["2026-02-30", "2026-1-5", "Invalid Date", ""])("rejects %j as a date", (text) => {
    expect(isLocalDate(text)).toBe(false);
  });
});

describe("ranges", () => {
  it.each([
    ["day", "2027-01-08", "2027-01-08"],
    ["week", "2027-01-03", "2027-01-09"],
    ["month", "2027-01-01", "2027-01-31"],
    ["quarter", "2027-01-01", "2027-03-31"],
    ["year", "2027-01-01", "2027-12-31"],
  ])("finds the %s that contains a date", (period, startDate, endDate) => {
    expect(getPeriodRange("2027-01-08", period)).toEqual({ startDate, endDate });
  });

  it("ends February of a leap year on the 29th", () => {
    expect(getPeriodRange("2028-02-10", "month").endDate).toBe("2028-02-29");
  });

  it("includes the last day", () => {
    expect(isDateInRange("2026-12-31", getPeriodRange("2026-06-01", "year"))).toBe(true);
  });

  it("ends an instant range at the local midnight after the last day", () => {
    expect(toInstantRange(getPeriodRange("2026-06-01", "year")).endInstant).toBe(newYearInstant);
  });

  it("spans 23 hours on the day that daylight saving time starts", () => {
    const { startInstant, endInstant } = toInstantRange(getPeriodRange(shortDate, "day"));

    expect(countMinutesBetween(startInstant, endInstant)).toBe(23 * 60);
  });
});

describe("elapsed time", () => {
  it("omits the hour that daylight saving time skips", () => {
    const start = toInstant(shortDate, "01:30");
    const end = toInstant(shortDate, "03:30");

    expect(countMinutesBetween(start, end)).toBe(60);
  });

  it("gives no part to the date at whose midnight an interval ends", () => {
    const start = toInstant("2026-05-01", "22:00");

    expect(splitMinutesByDate(start, toInstant("2026-05-02"))).toEqual([
      { date: "2026-05-01", minutes: 120 },
    ]);
  });

  it("splits an overnight interval at midnight", () => {
    const start = toInstant("2026-05-01", "22:00");
    const end = toInstant("2026-05-02", "06:00");

    expect(splitMinutesByDate(start, end)).toEqual([
      { date: "2026-05-01", minutes: 120 },
      { date: "2026-05-02", minutes: 360 },
    ]);
  });
});
