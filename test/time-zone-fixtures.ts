import type { Instant, LocalDate } from "@/domain/dates";

interface TimeZoneFixture {
  /** The day on which the clock skips from 02:00 to 03:00. */
  shortDate: LocalDate;
  /** The day on which an hour repeats. */
  longDate: LocalDate;
  dateAfterLongDate: LocalDate;
  /** Local midnight at the start of 2027. */
  newYearInstant: Instant;
}

const US_DATES = {
  shortDate: "2026-03-08",
  longDate: "2026-11-01",
  dateAfterLongDate: "2026-11-02",
};

const FIXTURES: Record<string, TimeZoneFixture | undefined> = {
  "America/Los_Angeles": { ...US_DATES, newYearInstant: "2027-01-01T08:00:00.000Z" },
  "America/New_York": { ...US_DATES, newYearInstant: "2027-01-01T05:00:00.000Z" },
  "Australia/Sydney": {
    shortDate: "2026-10-04",
    longDate: "2026-04-05",
    dateAfterLongDate: "2026-04-06",
    newYearInstant: "2026-12-31T13:00:00.000Z",
  },
};

/** Known dates and instants of the time zone that the current Jest project sets. */
export function getTimeZoneFixture(): TimeZoneFixture {
  const fixture = FIXTURES[process.env.TZ ?? ""];
  if (!fixture) throw new Error(`No time zone fixture for TZ="${process.env.TZ}"`);
  return fixture;
}
