import dayjs from "dayjs";
import quarterOfYear from "dayjs/plugin/quarterOfYear";

dayjs.extend(quarterOfYear);

/** A calendar date in the device's time zone, as `YYYY-MM-DD`. Text order is date order. */
export type LocalDate = string;

/** A UTC ISO 8601 timestamp with exactly three decimals. Text order is time order. */
export type Instant = string;

/** Includes both `startDate` and `endDate`. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Includes `startInstant` and excludes `endInstant`. */
export interface InstantRange {
  startInstant: Instant;
  endInstant: Instant;
}

export type Period = "day" | "week" | "month" | "quarter" | "year";

export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;

const MILLISECONDS_PER_MINUTE = 60_000;
const SATURDAY_INDEX = 6;
const MONTHS_PER_PERIOD = { month: 1, quarter: 3, year: 12 };

const LOCAL_DATE_FORMAT = "YYYY-MM-DD";

// The functions that run per record or per chart bar use `Date`: dayjs is slow without a JIT compiler.

function formatLocalDate(date: Date): LocalDate {
  const year = String(date.getFullYear()).padStart(4, "0");
  const month = String(date.getMonth() + 1).padStart(2, "0");
  const day = String(date.getDate()).padStart(2, "0");
  return `${year}-${month}-${day}`;
}

/** The local date on which `instant` falls, which may differ from the date in its UTC text. */
export function toLocalDate(instant: Instant | Date): LocalDate {
  return formatLocalDate(new Date(instant));
}

/** The local time of day of `instant`, as `HH:mm`. */
export function toLocalTime(instant: Instant | Date): string {
  return dayjs(instant).format("HH:mm");
}

/** The instant at which the local clock shows `time` (`HH:mm`) on `date`. */
export function toInstant(date: LocalDate, time = "00:00"): Instant {
  return dayjs(`${date}T${time}`).toISOString();
}

/** Local midnight of `date`. `new Date(date)` would give UTC midnight instead. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(getYear(date), getMonthIndex(date), getDayOfMonth(date));
}

export function isLocalDate(text: string): boolean {
  const parsedDate = dayjs(text);
  return parsedDate.isValid() && parsedDate.format(LOCAL_DATE_FORMAT) === text;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(
    new Date(getYear(date), getMonthIndex(date), getDayOfMonth(date) + dayCount),
  );
}

/** Calendar days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return Math.round(dayjs(endDate).diff(startDate, "day", true));
}

/** Elapsed time, rounded to the minute. A daylight saving change does not affect it. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.round((Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_MINUTE);
}

/** The day, week (Sunday to Saturday), month, quarter or year that contains `date`. */
export function getPeriodRange(date: LocalDate, period: Period): DateRange {
  if (period === "day") return { startDate: date, endDate: date };
  if (period === "week") {
    const weekdayIndex = parseLocalDate(date).getDay();
    return {
      startDate: addDays(date, -weekdayIndex),
      endDate: addDays(date, SATURDAY_INDEX - weekdayIndex),
    };
  }
  const monthCount = MONTHS_PER_PERIOD[period];
  const firstMonthIndex = Math.floor(getMonthIndex(date) / monthCount) * monthCount;
  return {
    startDate: formatLocalDate(new Date(getYear(date), firstMonthIndex, 1)),
    // Day 0 of a month is the last day of the one before it.
    endDate: formatLocalDate(new Date(getYear(date), firstMonthIndex + monthCount, 0)),
  };
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

function getMonthIndex(date: LocalDate): number {
  return Number(date.slice(5, 7)) - 1;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Every year from the latest of `years` down to the earliest. */
export function listYearsSpanning(years: readonly number[]): number[] {
  const latestYear = Math.max(...years);
  const yearCount = latestYear - Math.min(...years) + 1;
  return Array.from({ length: yearCount }, (_, index) => latestYear - index);
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

/** The bounds with which to query a column of instants by local dates. */
export function toInstantRange(range: DateRange): InstantRange {
  return {
    startInstant: toInstant(range.startDate),
    endInstant: toInstant(addDays(range.endDate, 1)),
  };
}

/** Splits an interval at each local midnight. The parts add up to `countMinutesBetween`. */
export function splitMinutesByDate(
  start: Instant,
  end: Instant,
): { date: LocalDate; minutes: number }[] {
  const dailyMinutes = [];
  let allocatedMinutes = 0;
  const endDate = toLocalDate(end);
  for (let date = toLocalDate(start); ; date = addDays(date, 1)) {
    const partEnd = date < endDate ? toInstant(addDays(date, 1)) : end;
    const elapsedMinutes = countMinutesBetween(start, partEnd);
    dailyMinutes.push({ date, minutes: elapsedMinutes - allocatedMinutes });
    if (partEnd >= end) return dailyMinutes;
    allocatedMinutes = elapsedMinutes;
  }
}

/** The IANA name of the device's time zone, such as "America/Chicago". */
export function getLocalTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
