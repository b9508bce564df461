import Big from "big.js";

import { formatDateTime, formatTime } from "@/domain/date-format";
import { type Instant, type LocalDate, toInstant, toLocalDate, toLocalTime } from "@/domain/dates";
import { formatDecimal, subtractDecimals } from "@/domain/decimal";
import type { TripCategory, TripData } from "@/domain/entities";
import { type LocationFix, summarizeTrack, type TrackSummary } from "@/domain/trip-distance";

/** The fields that can change while a trip is being recorded. */
export type TripDetails = Pick<TripData, "purpose" | "jobId" | "category" | "serviceVehicleId">;

/** What a new trip starts with when it is made for a stop. */
export type TripDefaults = Partial<Pick<TripData, "purpose" | "jobId" | "endAddr">>;

export type TripDistance = { miles: string } | { startOdometer: string; endOdometer: string };

export interface TripInput
  extends TripDetails, Pick<TripData, "startAddr" | "endAddr" | "parkingCents" | "tollsCents"> {
  date: LocalDate;
  /** `HH:mm`, local. */
  time: string;
  distance: TripDistance;
}

type RequiredTripField = "miles" | "purpose" | "destination";

export const TRIP_CATEGORY_LABELS: Record<TripCategory, string> = {
  business: "Business",
  commuting: "Commuting",
  personal: "Personal",
};

/** The first fix that a platform delivers can be a cached one, from wherever it last had a signal. */
const MAX_FIRST_FIX_AGE_MS = 30_000;

export function isTripRunning({ distanceSource, end }: TripData): boolean {
  return distanceSource === "gps" && end === undefined;
}

/** What the log lacks for `trip`. Only a business trip needs a purpose and a destination. */
export function listMissingFields(trip: TripData): RequiredTripField[] {
  const missingFields: RequiredTripField[] = [];
  if (Number(trip.miles) <= 0) missingFields.push("miles");
  if (trip.category === "business" && !trip.purpose) missingFields.push("purpose");
  if (trip.category === "business" && !trip.endAddr) missingFields.push("destination");
  return missingFields;
}

export function createRunningTrip(details: Partial<TripDetails>, start: Instant): TripData {
  return {
    ...details,
    start,
    startAddr: "",
    endAddr: "",
    miles: "0",
    purpose: details.purpose ?? "",
    category: details.category ?? "business",
    distanceSource: "gps",
    parkingCents: 0,
    tollsCents: 0,
  };
}

export function summarizeTripTrack(start: Instant, fixes: readonly LocationFix[]): TrackSummary {
  const earliestMs = Date.parse(start) - MAX_FIRST_FIX_AGE_MS;
  return summarizeTrack(fixes.filter(({ timestampMs }) => timestampMs >= earliestMs));
}

/** A recorded distance is logged in tenths of a mile, as an odometer shows it. */
export function roundTrackMiles({ miles }: TrackSummary): string {
  return new Big(miles).round(1, Big.roundHalfUp).toFixed();
}

export function applyTrack(trip: TripData, fixes: readonly LocationFix[], end: Instant): TripData {
  const track = summarizeTripTrack(trip.start, fixes);
  return {
    ...trip,
    end,
    miles: roundTrackMiles(track),
    startLat: track.startPosition?.lat,
    startLng: track.startPosition?.lng,
    endLat: track.endPosition?.lat,
    endLng: track.endPosition?.lng,
  };
}

export function getDistanceMiles(distance: TripDistance): string {
  return "miles" in distance
    ? distance.miles
    : subtractDecimals(distance.endOdometer, distance.startOdometer);
}

function toDistanceFields(
  distance: TripDistance,
  previous: TripData | undefined,
): Pick<TripData, "miles" | "distanceSource" | "startOdometer" | "endOdometer"> {
  if (!("miles" in distance)) {
    return { ...distance, miles: getDistanceMiles(distance), distanceSource: "odometer" };
  }
  const isMeasured =
    previous?.distanceSource === "gps" && new Big(previous.miles).eq(distance.miles);
  return {
    miles: distance.miles,
    distanceSource: isMeasured ? "gps" : "manual",
    startOdometer: undefined,
    endOdometer: undefined,
  };
}

/** An unchanged start keeps its seconds, and a changed one keeps the trip's duration. */
function toTimeFields(
  date: LocalDate,
  time: string,
  previous: TripData | undefined,
): Pick<TripData, "start" | "end"> {
  if (previous && toLocalDate(previous.start) === date && toLocalTime(previous.start) === time) {
    return { start: previous.start, end: previous.end };
  }
  const start = toInstant(date, time);
  if (!previous?.end) return { start };
  const durationMs = Date.parse(previous.end) - Date.parse(previous.start);
  return { start, end: new Date(Date.parse(start) + durationMs).toISOString() };
}

/** The trip after the form is saved. `previous` is undefined for a new trip. */
export function applyTripInput(
  previous: TripData | undefined,
  { date, time, distance, ...fields }: TripInput,
): TripData {
  return {
    ...previous,
    ...fields,
    ...toTimeFields(date, time, previous),
    ...toDistanceFields(distance, previous),
  };
}

/** Keeps at least one decimal: "214.0" or "1,204.25". */
export function formatMileCount(miles: string): string {
  const digits = formatDecimal(miles);
  return digits.includes(".") ? digits : `${digits}.0`;
}

export function formatTripMiles(miles: string): string {
  return `${formatMileCount(miles)} mi`;
}

export function formatTripTitle({ purpose, start }: TripData): string {
  return purpose || `Trip at ${formatTime(start)}`;
}

/** "Started 9:22 AM", with the date if it is not `today`. */
export function formatTripStart(start: Instant, today: LocalDate): string {
  return `Started ${toLocalDate(start) === today ? formatTime(start) : formatDateTime(start, today)}`;
}

/** The street lines only: "92 Pine Ave to 418 Alder St". */
export function formatTripRoute(startAddress: string, endAddress = ""): string | undefined {
  const [startStreet] = startAddress.split(",");
  const [endStreet] = endAddress.split(",");
  if (startStreet && endStreet) return `${startStreet} to ${endStreet}`;
  if (startStreet) return `From ${startStreet}`;
  return endStreet ? `To ${endStreet}` : undefined;
}
