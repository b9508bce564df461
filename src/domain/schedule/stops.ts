import { calculatePathMeters, type Coordinates, METERS_PER_MILE } from "@/domain/coordinates";
import { type Instant, toLocalDate } from "@/domain/dates";
import { formatDecimal } from "@/domain/decimal";
import type { Job } from "@/domain/entities";
import { isJobDone } from "@/domain/jobs/jobs";
import { orderStops } from "@/domain/route";

import type { Visit } from "./visits";

/** A smaller saving would read as zero, and is no reason to change the order. */
const MIN_SAVED_MILES = 0.05;

type RouteStop = Pick<Visit, "id" | "start" | "status" | "coordinates">;

export interface PlannedRoute {
  stopIds: string[];
  /** Direct distance, counted from the origin. Zero exactly if the order is unchanged. */
  savedMiles: number;
}

/** An appointment stores no status. It is done once it has ended or its job was finished that day. */
export function getStopStatus(visit: Visit & { job?: Job }, now: Instant): Visit["status"] {
  if (visit.kind === "job") return visit.status;
  const completedAt = visit.job?.data.completedAt;
  const isJobFinished = completedAt && toLocalDate(completedAt) >= toLocalDate(visit.start);
  return isJobFinished || visit.end <= now ? "completed" : "scheduled";
}

/** Puts `stops` in the order of `stopIds`. Those that it lacks follow in their given order. */
export function sortStops<T extends { id: string }>(
  stops: readonly T[],
  stopIds: readonly string[],
): T[] {
  const indexesById = new Map(stopIds.map((id, index) => [id, index]));
  const getIndex = ({ id }: T) => indexesById.get(id) ?? stopIds.length;
  return [...stops].sort((first, second) => getIndex(first) - getIndex(second));
}

export function filterOpenStops<T extends RouteStop>(stops: readonly T[]): T[] {
  return stops.filter(({ status }) => !isJobDone(status));
}

/** The first of `stops` that is in progress, or else the first that has not been started. */
export function findCurrentStop<T extends RouteStop>(stops: readonly T[]): T | undefined {
  return (
    stops.find(({ status }) => status === "in_progress") ??
    stops.find(({ status }) => status === "scheduled")
  );
}

/** The first unstarted stop that precedes the unstarted `stop` although it is booked later. */
export function findTimeConflict<T extends RouteStop>(stops: readonly T[], stop: T): T | undefined {
  if (stop.status !== "scheduled") return undefined;
  return stops
    .slice(0, stops.indexOf(stop))
    .find(({ status, start }) => status === "scheduled" && start > stop.start);
}

/** The direct distance through those of `stops` that have coordinates, from `origin` if given. */
export function calculateRouteMiles(stops: readonly RouteStop[], origin?: Coordinates): number {
  const points = [origin, ...stops.map(({ coordinates }) => coordinates)].filter(
    (point) => point !== undefined,
  );
  return calculatePathMeters(points) / METERS_PER_MILE;
}

/** "4.2 mi", or "27 mi" from 10 miles. */
export function formatRouteMiles(miles: number): string {
  return `${formatDecimal(miles.toFixed(miles < 10 ? 1 : 0))} mi`;
}

/** The stops that `planRoute` can move: not started, and with coordinates. */
export function filterRoutableStops<T extends RouteStop>(stops: readonly T[]): (T & Coordinates)[] {
  return stops.flatMap((stop) =>
    stop.status === "scheduled" && stop.coordinates ? { ...stop, ...stop.coordinates } : [],
  );
}

/**
 * Orders the routable stops after those that are done or in progress, and before those without
 * coordinates. Without `position`, the origin is the last started stop, or else the first stop.
 */
export function planRoute(stops: readonly RouteStop[], position?: Coordinates): PlannedRoute {
  const unchangedRoute = { stopIds: stops.map(({ id }) => id), savedMiles: 0 };
  const routableStops = filterRoutableStops(stops);
  if (routableStops.length < 2) return unchangedRoute;

  const startedStops = [
    ...stops.filter(({ status }) => isJobDone(status)),
    ...stops.filter(({ status }) => status === "in_progress"),
  ];
  const lastVisited = startedStops.flatMap(({ coordinates }) => coordinates ?? []).at(-1);
  const origin = position ?? lastVisited ?? routableStops[0];
  const orderedStops = orderStops(origin, routableStops);
  const savedMiles =
    calculateRouteMiles(routableStops, origin) - calculateRouteMiles(orderedStops, origin);
  if (savedMiles < MIN_SAVED_MILES) return unchangedRoute;

  const leadingIds = [...startedStops, ...orderedStops].map(({ id }) => id);
  return { stopIds: sortStops(stops, leadingIds).map(({ id }) => id), savedMiles };
}

/** The ids of `stops` after moving the one at `fromIndex` to `toIndex`. */
export function moveStop(
  stops: readonly RouteStop[],
  fromIndex: number,
  toIndex: number,
): string[] {
  const stopIds = stops.map(({ id }) => id);
  stopIds.splice(toIndex, 0, ...stopIds.splice(fromIndex, 1));
  return stopIds;
}

export function isInTimeOrder(stops: readonly RouteStop[]): boolean {
  return stops.slice(1).every(({ start }, index) => stops[index].start <= start);
}
