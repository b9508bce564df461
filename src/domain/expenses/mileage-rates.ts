import Big from "big.js";

import { formatShortDate } from "@/domain/date-format";
import {
  addDays,
  type DateRange,
  getYear,
  getYearRange,
  isDateInRange,
  listYearsSpanning,
  type LocalDate,
} from "@/domain/dates";
import { roundToInteger } from "@/domain/decimal";
import type { MileageRateData } from "@/domain/entities";

/** A rate in dollars per mile, for a range within one year. */
export interface DatedRate extends DateRange {
  ratePerMile: string;
}

/** A stretch of a year over which the rate does not change. */
export interface RatePeriod extends DateRange {
  /** Absent if the period has no rate. */
  ratePerMile?: string;
  /** Offered for a period without a rate. It never applies until the owner saves it. */
  suggestedRatePerMile?: string;
  /** The owner's rate that supplies `ratePerMile`, if any. */
  ownerRate?: DatedRate;
}

export type RateSource = "owner" | "bundled" | "suggested" | "missing";

const FIRST_BUNDLED_YEAR = 2021;

/** The IRS standard mileage rates for business use. */
const BUNDLED_RATES: DatedRate[] = [
  { startDate: "2021-01-01", endDate: "2021-12-31", ratePerMile: "0.56" },
  { startDate: "2022-01-01", endDate: "2022-06-30", ratePerMile: "0.585" },
  { startDate: "2022-07-01", endDate: "2022-12-31", ratePerMile: "0.625" },
  { startDate: "2023-01-01", endDate: "2023-12-31", ratePerMile: "0.655" },
  { startDate: "2024-01-01", endDate: "2024-12-31", ratePerMile: "0.67" },
  { startDate: "2025-01-01", endDate: "2025-12-31", ratePerMile: "0.7" },
  { startDate: "2026-01-01", endDate: "2026-06-30", ratePerMile: "0.725" },
];

/** Rates whose source is too weak to apply them without the owner's confirmation. */
const SUGGESTED_RATES: DatedRate[] = [
  { startDate: "2026-07-01", endDate: "2026-12-31", ratePerMile: "0.76" },
];

export function toDatedRate({ year, ratePerMile, startDate, endDate }: MileageRateData): DatedRate {
  const yearRange = getYearRange(year);
  return {
    startDate: startDate ?? yearRange.startDate,
    endDate: endDate ?? yearRange.endDate,
    ratePerMile: new Big(ratePerMile).toFixed(),
  };
}

/** Rates saved on two offline devices can overlap. The one that starts later then applies. */
function findCoveringRate(rates: readonly DatedRate[], date: LocalDate): DatedRate | undefined {
  return rates
    .filter((rate) => isDateInRange(date, rate))
    .sort((rate, other) => rate.startDate.localeCompare(other.startDate))
    .at(-1);
}

export function findRatePerMile(
  date: LocalDate,
  ownerRates: readonly DatedRate[],
): string | undefined {
  return (findCoveringRate(ownerRates, date) ?? findCoveringRate(BUNDLED_RATES, date))?.ratePerMile;
}

/** Divides `year` into consecutive periods, earliest first. */
export function listRatePeriods(year: number, ownerRates: readonly DatedRate[]): RatePeriod[] {
  const yearRange = getYearRange(year);
  const boundaryDates = [yearRange, ...ownerRates, ...BUNDLED_RATES, ...SUGGESTED_RATES]
    .filter(({ endDate }) => endDate >= yearRange.startDate)
    .flatMap(({ startDate, endDate }) => [startDate, addDays(endDate, 1)])
    .filter((date) => isDateInRange(date, yearRange));
  const startDates = [...new Set(boundaryDates)].sort().filter((date) => {
    const ownerRate = findCoveringRate(ownerRates, date);
    return !ownerRate || ownerRate !== findCoveringRate(ownerRates, addDays(date, -1));
  });

  return startDates.map((startDate, index) => {
    const nextStartDate = startDates.at(index + 1);
    return {
      startDate,
      endDate: nextStartDate ? addDays(nextStartDate, -1) : yearRange.endDate,
      ratePerMile: findRatePerMile(startDate, ownerRates),
      suggestedRatePerMile: findCoveringRate(SUGGESTED_RATES, startDate)?.ratePerMile,
      ownerRate: findCoveringRate(ownerRates, startDate),
    };
  });
}

/** Every period from `currentYear` back to the first known rate, latest first. */
export function listRateHistory(
  currentYear: number,
  ownerRates: readonly DatedRate[],
): RatePeriod[] {
  const ownerYears = ownerRates.map(({ startDate }) => getYear(startDate));
  return listYearsSpanning([FIRST_BUNDLED_YEAR, currentYear, ...ownerYears]).flatMap((year) =>
    listRatePeriods(year, ownerRates).reverse(),
  );
}

export function getRateSource(period: RatePeriod): RateSource {
  if (period.ratePerMile) return period.ownerRate ? "owner" : "bundled";
  return period.suggestedRatePerMile ? "suggested" : "missing";
}

/** The parts of `rate` that lie before and after `range`. */
export function subtractRange(rate: DatedRate, range: DateRange): DatedRate[] {
  if (rate.endDate < range.startDate || rate.startDate > range.endDate) return [rate];
  return [
    { ...rate, endDate: addDays(range.startDate, -1) },
    { ...rate, startDate: addDays(range.endDate, 1) },
  ].filter(({ startDate, endDate }) => startDate <= endDate);
}

export function calculateDeductionCents(miles: string, ratePerMile: string): number {
  return roundToInteger(new Big(miles).times(ratePerMile).times(100));
}

/** Keeps at least two decimals: "0.70" or "0.725". */
export function formatRateInput(ratePerMile: string): string {
  const rate = new Big(ratePerMile);
  return rate.round(2).eq(rate) ? rate.toFixed(2) : rate.toFixed();
}

export function formatRate(ratePerMile: string): string {
  return `$${formatRateInput(ratePerMile)}`;
}

/** "2027" for a whole year, otherwise "Jul 1 – Dec 31, 2026". */
export function formatRatePeriod({ startDate, endDate }: DateRange): string {
  const year = getYear(startDate);
  const yearRange = getYearRange(year);
  if (startDate === yearRange.startDate && endDate === yearRange.endDate) return String(year);
  return `${formatShortDate(startDate, startDate)} – ${formatShortDate(endDate, startDate)}, ${year}`;
}
