import { and, asc, desc, type SQL } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import type { Reader } from "@/database/database";
import type { Page } from "@/database/page";
import { findRecords, getRecordColumns, selectRecords } from "@/database/records";
import { readBusinessSnapshot } from "@/database/repositories/billing/document-snapshots";
import { mileageRates, trips } from "@/database/schema/mileage";
import {
  type DateRange,
  getYear,
  getYearRange,
  listYearsSpanning,
  toInstantRange,
  toLocalDate,
} from "@/domain/dates";
import type { BusinessSnapshot, ServiceVehicle } from "@/domain/entities";
import {
  calculateVehicleUsage,
  type MileageSummary,
  type OdometerReadings,
  type RatedTrip,
  rateTrip,
  summarizeTripGroups,
  summarizeTrips,
  type VehicleUsage,
} from "@/domain/expenses/mileage-log";
import { groupBy, indexById } from "@/utils/collections";

import { listOwnerRates } from "./mileage-rates";
import { getOdometerReadings, listServiceVehicles } from "./service-vehicles";
import { isInLog, listTripGroups } from "./trip-groups";

export interface TripFilter {
  year: number;
  /** Limits the list to these trips. */
  tripIds?: string[];
}

export interface LogEntry extends RatedTrip {
  vehicleName?: string;
  jobTitle?: string;
  clientName?: string;
}

export interface VehicleYear {
  /** Absent for the trips that have no vehicle. */
  vehicle?: ServiceVehicle;
  readings: OdometerReadings;
  summary: MileageSummary;
  usage: VehicleUsage;
}

export interface MileageLog {
  year: number;
  business: BusinessSnapshot;
  summary: MileageSummary;
  vehicleYears: VehicleYear[];
  entries: LogEntry[];
}

/** The tables that `listTrips` and `getMileageSummary` read. */
export const mileageTables = [trips, mileageRates];

/** Latest first. */
export async function listTrips(
  reader: Reader,
  { year, tripIds }: TripFilter,
  { limit, offset }: Page,
): Promise<RatedTrip[]> {
  const ownerRates = await listOwnerRates(reader);
  const rows = await reader
    .select(getRecordColumns(trips))
    .from(trips)
    .where(and(isInLog(toInstantRange(getYearRange(year))), tripIds && isOneOf(trips.id, tripIds)))
    .orderBy(desc(trips.start))
    .limit(limit)
    .offset(offset);
  return rows.map((trip) => rateTrip(trip, ownerRates));
}

async function listRatedTrips(reader: Reader, condition: SQL | undefined): Promise<RatedTrip[]> {
  const ownerRates = await listOwnerRates(reader);
  const rows = await selectRecords(reader, "trip", condition, [trips.start]);
  return rows.map((trip) => rateTrip(trip, ownerRates));
}

export async function getMileageSummary(reader: Reader, year: number): Promise<MileageSummary> {
  return summarizeTripGroups(await listTripGroups(reader, year));
}

/** Latest first: this year, last year, and every year from the first trip to the last. */
export async function listLogYears(reader: Reader, currentYear: number): Promise<number[]> {
  const years = [currentYear - 1, currentYear];
  for (const order of [asc, desc]) {
    const rows = await reader
      .select({ start: trips.start })
      .from(trips)
      .where(isNotDeleted(trips))
      .orderBy(order(trips.start))
      .limit(1);
    years.push(...rows.map(({ start }) => getYear(toLocalDate(start))));
  }
  return listYearsSpanning(years);
}

/** Adds the names that an export prints. */
async function toLogEntries(reader: Reader, ratedTrips: RatedTrip[]): Promise<LogEntry[]> {
  const jobIds = ratedTrips.flatMap(({ data }) => data.jobId ?? []);
  const jobs = await findRecords(reader, "job", jobIds);
  const clientIds = jobs.map(({ data }) => data.clientId);
  const jobsById = indexById(jobs);
  const clientsById = indexById(await findRecords(reader, "client", clientIds));
  const vehiclesById = indexById(await listServiceVehicles(reader));

  return ratedTrips.map((trip) => {
    const { jobId, serviceVehicleId } = trip.data;
    const job = jobId ? jobsById.get(jobId) : undefined;
    return {
      ...trip,
      vehicleName: serviceVehicleId && vehiclesById.get(serviceVehicleId)?.data.name,
      jobTitle: job?.data.title,
      clientName: job && clientsById.get(job.data.clientId)?.data.name,
    };
  });
}

/** Earliest first. */
export async function listLogEntries(reader: Reader, range: DateRange): Promise<LogEntry[]> {
  return toLogEntries(reader, await listRatedTrips(reader, isInLog(toInstantRange(range))));
}

/** Earliest first. */
export async function findLogEntries(
  reader: Reader,
  tripIds: readonly string[],
): Promise<LogEntry[]> {
  return toLogEntries(reader, await listRatedTrips(reader, isOneOf(trips.id, tripIds)));
}

/** One item per service vehicle, then one for the trips without a vehicle, if there are any. */
export async function listVehicleYears(reader: Reader, year: number): Promise<VehicleYear[]> {
  const vehicles = await listServiceVehicles(reader);
  const tripsByVehicle = groupBy(
    await listRatedTrips(reader, isInLog(toInstantRange(getYearRange(year)))),
    ({ data }) => vehicles.find(({ id }) => id === data.serviceVehicleId),
  );

  const vehicleYears: VehicleYear[] = [];
  for (const vehicle of new Set([...vehicles, ...tripsByVehicle.keys()])) {
    const readings = vehicle ? await getOdometerReadings(reader, vehicle.id, year) : {};
    const summary = summarizeTrips(tripsByVehicle.get(vehicle) ?? []);
    const usage = calculateVehicleUsage(summary, readings);
    vehicleYears.push({ vehicle, readings, summary, usage });
  }
  return vehicleYears;
}

export async function getMileageLog(reader: Reader, year: number): Promise<MileageLog> {
  const entries = await listLogEntries(reader, getYearRange(year));
  const vehicleYears = await listVehicleYears(reader, year);
  return {
    year,
    business: await readBusinessSnapshot(reader),
    summary: summarizeTrips(entries),
    vehicleYears: vehicleYears.filter(
      ({ summary, readings }) => summary.tripCount > 0 || readings.endOdometer,
    ),
    entries,
  };
}
