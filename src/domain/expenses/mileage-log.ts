import Big from "big.js";

import { type LocalDate, toLocalDate } from "@/domain/dates";
import { formatDecimal, subtractDecimals } from "@/domain/decimal";
import type { Trip, TripCategory, YearlyOdometerData } from "@/domain/entities";
import { groupBy, sumBy } from "@/utils/collections";

import { calculateDeductionCents, type DatedRate, findRatePerMile } from "./mileage-rates";
import { listMissingFields } from "./trips";

export interface RatedTrip extends Trip {
  /** The local date of its start. */
  date: LocalDate;
  /** Absent unless this is a business trip on a date that has a rate. */
  ratePerMile?: string;
}

/** The sums of one or more trips that share a category and a rate. */
export interface TripGroup {
  category: TripCategory;
  /** The local date of the earliest trip. */
  date: LocalDate;
  /** Applies only if `category` is "business". */
  ratePerMile?: string;
  tripCount: number;
  miles: string;
  parkingAndTollsCents: number;
  incompleteTripIds: string[];
}

export interface RateTotal {
  ratePerMile: string;
  miles: string;
  deductionCents: number;
}

/** Miles are decimal strings. */
export interface MileageSummary {
  tripCount: number;
  businessMiles: string;
  commutingMiles: string;
  personalMiles: string;
  totalMiles: string;
  rateTotals: RateTotal[];
  /** Business miles times their rate, rounded once per rate, as on a tax return. */
  deductionCents: number;
  /** Of business trips. Deductible in addition to `deductionCents`. */
  parkingAndTollsCents: number;
  /** Business trips without a rate, which `deductionCents` leaves out. */
  unratedTripCount: number;
  /** The date of one such trip. */
  unratedDate?: LocalDate;
  incompleteTripIds: string[];
}

export type OdometerReadings = Pick<YearlyOdometerData, "startOdometer" | "endOdometer">;

export interface VehicleUsage {
  totalMiles: string;
  /** Neither business nor commuting, including miles that only the odometer shows. */
  otherMiles: string;
  /** A whole number. Absent if the vehicle was not driven. */
  businessPercent?: number;
  /** Whether the trips add up to more than the odometer moved. */
  exceedsOdometer: boolean;
}

export function rateTrip(trip: Trip, ownerRates: readonly DatedRate[]): RatedTrip {
  const date = toLocalDate(trip.data.start);
  const isBusiness = trip.data.category === "business";
  return { ...trip, date, ratePerMile: isBusiness ? findRatePerMile(date, ownerRates) : undefined };
}

export function getTripDeductionCents({ data, ratePerMile }: RatedTrip): number | undefined {
  return ratePerMile ? calculateDeductionCents(data.miles, ratePerMile) : undefined;
}

export function isUnrated({ data, ratePerMile }: RatedTrip): boolean {
  return data.category === "business" && ratePerMile === undefined;
}

function sumMiles(groups: readonly TripGroup[]): string {
  return groups.reduce((sum, { miles }) => sum.plus(miles), new Big(0)).toFixed();
}

function listRateTotals(businessGroups: readonly TripGroup[]): RateTotal[] {
  const groupsByRate = groupBy(businessGroups, ({ ratePerMile }) => ratePerMile);
  return [...groupsByRate].flatMap(([ratePerMile, groups]) => {
    if (ratePerMile === undefined) return [];
    const miles = sumMiles(groups);
    return { ratePerMile, miles, deductionCents: calculateDeductionCents(miles, ratePerMile) };
  });
}

/** `groups` must be in date order. */
export function summarizeTripGroups(groups: readonly TripGroup[]): MileageSummary {
  const listCategory = (category: TripCategory): TripGroup[] =>
    groups.filter((group) => group.category === category);
  const businessGroups = listCategory("business");
  const unratedGroups = businessGroups.filter(({ ratePerMile }) => ratePerMile === undefined);
  const rateTotals = listRateTotals(businessGroups);

  return {
    tripCount: sumBy(groups, (group) => group.tripCount),
    businessMiles: sumMiles(businessGroups),
    commutingMiles: sumMiles(listCategory("commuting")),
    personalMiles: sumMiles(listCategory("personal")),
    totalMiles: sumMiles(groups),
    rateTotals,
    deductionCents: sumBy(rateTotals, (total) => total.deductionCents),
    parkingAndTollsCents: sumBy(businessGroups, (group) => group.parkingAndTollsCents),
    unratedTripCount: sumBy(unratedGroups, (group) => group.tripCount),
    unratedDate: unratedGroups.at(0)?.date,
    incompleteTripIds: groups.flatMap((group) => group.incompleteTripIds),
  };
}

export function summarizeTrips(trips: readonly RatedTrip[]): MileageSummary {
  const groups = trips.map(({ id, date, ratePerMile, data }) => ({
    category: data.category,
    date,
    ratePerMile,
    tripCount: 1,
    miles: data.miles,
    parkingAndTollsCents: data.parkingCents + data.tollsCents,
    incompleteTripIds: listMissingFields(data).length > 0 ? [id] : [],
  }));
  return summarizeTripGroups(groups);
}

/** One vehicle's year. The total comes from the odometer once both readings are known. */
export function calculateVehicleUsage(
  summary: MileageSummary,
  { startOdometer, endOdometer }: OdometerReadings,
): VehicleUsage {
  const odometerMiles =
    startOdometer && endOdometer
      ? subtractDecimals(endOdometer, startOdometer)
      : summary.totalMiles;
  const exceedsOdometer = new Big(summary.totalMiles).gt(odometerMiles);
  const totalMiles = exceedsOdometer ? summary.totalMiles : odometerMiles;
  const businessShare = Number(summary.businessMiles) / Number(totalMiles);

  return {
    totalMiles,
    otherMiles: subtractDecimals(
      subtractDecimals(totalMiles, summary.businessMiles),
      summary.commutingMiles,
    ),
    businessPercent: Number(totalMiles) > 0 ? Math.round(businessShare * 100) : undefined,
    exceedsOdometer,
  };
}

export function formatOdometerReadings({ startOdometer, endOdometer }: OdometerReadings): string {
  if (startOdometer && endOdometer) {
    return `Odometer ${formatDecimal(startOdometer)} to ${formatDecimal(endOdometer)}`;
  }
  if (startOdometer) return `Odometer ${formatDecimal(startOdometer)} at start of year`;
  return endOdometer
    ? `Odometer ${formatDecimal(endOdometer)} at end of year`
    : "No odometer readings";
}
