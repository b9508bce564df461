import dayjs from "dayjs";

import {
  type DateRange,
  type Instant,
  type LocalDate,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toInstant,
  toInstantRange,
  toLocalDate,
} from "@/domain/dates";

export const WORKDAY_START_TIME = "08:00";

/** A shorter visit is drawn this long, so that it can be read and pressed. */
const MIN_BLOCK_MINUTES = 30;

/** Includes `start` and excludes `end`. */
export interface TimeInterval {
  start: Instant;
  end: Instant;
}

/** The part of a visit that is drawn on one day. Minutes are wall-clock minutes since midnight. */
export interface CalendarBlock<T> {
  visit: T;
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnCount: number;
  /** Whether the booked time overlaps another's. Short visits can share columns without that. */
  hasOverlap: boolean;
}

/** Follows the wall clock, so it matches the grid's hour labels on a daylight saving day too. */
export function getMinuteOfDay(instant: Instant): number {
  const time = dayjs(instant);
  return time.hour() * MINUTES_PER_HOUR + time.minute();
}

/** The `candidates` that share time with `interval`. Back-to-back intervals do not. */
export function filterOverlapping<T extends TimeInterval>(
  candidates: readonly T[],
  interval: TimeInterval,
): T[] {
  return candidates.filter(
    (other) => other !== interval && other.start < interval.end && interval.start < other.end,
  );
}

/** The `visits` of which some part falls in `range`. */
export function filterByDateRange<T extends TimeInterval>(
  visits: readonly T[],
  range: DateRange,
): T[] {
  const { startInstant, endInstant } = toInstantRange(range);
  return filterOverlapping(visits, { start: startInstant, end: endInstant });
}

function createBlocks<T extends TimeInterval>(
  visits: readonly T[],
  date: LocalDate,
): CalendarBlock<T>[] {
  const range = { startDate: date, endDate: date };
  const { startInstant, endInstant } = toInstantRange(range);
  const dayVisits = filterByDateRange(visits, range);
  return dayVisits.map((visit) => {
    const clippedStart = visit.start <= startInstant ? 0 : getMinuteOfDay(visit.start);
    const clippedEnd = visit.end >= endInstant ? MINUTES_PER_DAY : getMinuteOfDay(visit.end);
    const startMinute = Math.min(clippedStart, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
    return {
      visit,
      startMinute,
      endMinute: Math.max(clippedEnd, startMinute + MIN_BLOCK_MINUTES),
      columnIndex: 0,
      columnCount: 1,
      hasOverlap: filterOverlapping(dayVisits, visit).length > 0,
    };
  });
}

/** Splits `sortedBlocks` at each time that no block covers. */
function splitIntoClusters<T>(sortedBlocks: CalendarBlock<T>[]): CalendarBlock<T>[][] {
  const clusters: CalendarBlock<T>[][] = [];
  let clusterEndMinute = 0;
  for (const block of sortedBlocks) {
    if (block.startMinute >= clusterEndMinute) clusters.push([]);
    clusters[clusters.length - 1].push(block);
    clusterEndMinute = Math.max(clusterEndMinute, block.endMinute);
  }
  return clusters;
}

function assignColumns<T>(cluster: CalendarBlock<T>[]): CalendarBlock<T>[] {
  const columnEndMinutes: number[] = [];
  const blocks = cluster.map((block) => {
    const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= block.startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = block.endMinute;
    return { ...block, columnIndex };
  });
  return blocks.map((block) => ({ ...block, columnCount: columnEndMinutes.length }));
}

/** Positions the parts of `visits` that fall on `date`, in time order. No two blocks intersect. */
export function calculateDayLayout<T extends TimeInterval>(
  visits: readonly T[],
  date: LocalDate,
): CalendarBlock<T>[] {
  const sortedBlocks = createBlocks(visits, date).sort(
    (first, second) => first.startMinute - second.startMinute || second.endMinute - first.endMinute,
  );
  return splitIntoClusters(sortedBlocks).flatMap(assignColumns);
}

/** The time of day that a grid of `dates` opens on. `visits` are those that the grid shows. */
export function getInitialMinute(
  visits: readonly TimeInterval[],
  dates: readonly LocalDate[],
  now: Instant,
): number {
  if (visits.length === 0) {
    const isToday = dates.every((date) => date === toLocalDate(now));
    return getMinuteOfDay(isToday ? now : toInstant(dates[0], WORKDAY_START_TIME));
  }
  const startMinutes = visits
    .filter(({ start }) => dates.includes(toLocalDate(start)))
    .map(({ start }) => getMinuteOfDay(start));
  return startMinutes.length > 0 ? Math.min(...startMinutes) : 0;
}
