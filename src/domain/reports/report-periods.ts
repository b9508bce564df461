import dayjs from "dayjs";

import {
  addDays,
  type DateRange,
  getDayOfMonth,
  getPeriodRange,
  type LocalDate,
  type Period,
  toLocalDate,
} from "@/domain/dates";
import { formatPercent } from "@/domain/decimal";

/** April, counted from zero. Returns for the previous year are due in it. */
const LAST_FILING_MONTH_INDEX = 3;

const BUCKET_PERIODS = {
  day: "day",
  week: "day",
  month: "week",
  quarter: "month",
  year: "month",
} as const satisfies Record<Period, Period>;

/** One bar of a chart. */
interface ChartBucket {
  range: DateRange;
  label: string;
}

export interface RevenueBucket extends ChartBucket {
  revenueCents: number;
}

/** The part of `range` that is not after `today`. */
export function getElapsedRange({ startDate, endDate }: DateRange, today: LocalDate): DateRange {
  return { startDate, endDate: endDate < today ? endDate : today };
}

/** The period that contains `date`. The current year ends today, as a year to date does. */
export function getReportRange(date: LocalDate, period: Period, today: LocalDate): DateRange {
  const range = getPeriodRange(date, period);
  return period === "year" ? getElapsedRange(range, today) : range;
}

/** The period before that of `date`. While that one is running, this one ends at the same point. */
export function getComparisonRange(date: LocalDate, period: Period, today: LocalDate): DateRange {
  const { startDate, endDate } = getPeriodRange(date, period);
  const previousRange = getPeriodRange(addDays(startDate, -1), period);
  if (endDate <= today) return previousRange;

  const samePoint =
    period === "week" ? dayjs(today).subtract(1, "week") : dayjs(today).subtract(1, period);
  return getElapsedRange(previousRange, toLocalDate(samePoint.toDate()));
}

/** A whole percentage, or null when `previousCents` is not positive. */
export function calculateChangePercent(currentCents: number, previousCents: number): number | null {
  if (previousCents <= 0) return null;
  return Math.round((currentCents / previousCents) * 100) - 100;
}

/** "Up 12%", "Down 5%" or "No change" */
export function formatChange(changePercent: number): string {
  if (changePercent === 0) return "No change";
  return `${changePercent > 0 ? "Up" : "Down"} ${formatPercent(Math.abs(changePercent))}`;
}

/** A single day is charted within its week. */
function getChartRange(date: LocalDate, period: Period): DateRange {
  return getPeriodRange(date, period === "day" ? "week" : period);
}

/** Splits `range` at each boundary of `period`. The first and last parts may be short. */
export function splitRange(range: DateRange, period: Period): DateRange[] {
  const parts: DateRange[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const { endDate } = getElapsedRange(getPeriodRange(startDate, period), range.endDate);
    parts.push({ startDate, endDate });
    startDate = addDays(endDate, 1);
  }
  return parts;
}

/** "Mon", "3–9" or "Jan" */
function formatBucketLabel({ startDate, endDate }: DateRange, bucketPeriod: Period): string {
  if (bucketPeriod !== "week")
    return dayjs(startDate).format(bucketPeriod === "day" ? "ddd" : "MMM");
  const [startDay, endDay] = [startDate, endDate].map(getDayOfMonth);
  return startDay === endDay ? String(startDay) : `${startDay}–${endDay}`;
}

export function listChartBuckets(date: LocalDate, period: Period): ChartBucket[] {
  const bucketPeriod = BUCKET_PERIODS[period];
  return splitRange(getChartRange(date, period), bucketPeriod).map((range) => ({
    range,
    label: formatBucketLabel(range, bucketPeriod),
  }));
}

/** The date on which tax reports open: from January to April, the last day of the previous year. */
export function getDefaultTaxDate(today: LocalDate): LocalDate {
  if (dayjs(today).month() > LAST_FILING_MONTH_INDEX) return today;
  return addDays(getPeriodRange(today, "year").startDate, -1);
}
