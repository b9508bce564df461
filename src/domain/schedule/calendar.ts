import dayjs from "dayjs";

import { formatDateTime, formatDuration, formatTime } from "@/domain/date-format";
import {
  addDays,
  countDaysBetween,
  type DateRange,
  type Instant,
  isDateInRange,
  type LocalDate,
  splitMinutesByDate,
  toInstant,
  toLocalDate,
} from "@/domain/dates";
import type { AppointmentData } from "@/domain/entities";
import { getDefaultScheduledAt } from "@/domain/jobs/jobs";
import { sumBy } from "@/utils/collections";
import { formatCount, joinDetails } from "@/utils/text";

import { type TimeInterval, WORKDAY_START_TIME } from "./calendar-layout";
import { calculateEnd } from "./time-entries";
import { DEFAULT_VISIT_MINUTES, type Visit } from "./visits";

export type CalendarPeriod = "day" | "week";

/** The fields of an appointment that its form edits. */
export type AppointmentInput = Omit<AppointmentData, "lat" | "lng">;

/** A time for the job or appointment `id`. */
export type VisitTime = Pick<Visit, "id" | "kind" | "start" | "end">;

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function shiftDate(date: LocalDate, period: CalendarPeriod, step: number): LocalDate {
  return toLocalDate(dayjs(date).add(step, period).toDate());
}

export function createVisitInterval(start: Instant, durationMinutes?: number): TimeInterval {
  return { start, end: calculateEnd(start, durationMinutes || DEFAULT_VISIT_MINUTES) };
}

/** The time to offer for a new visit on `date`. */
export function suggestStart(date: LocalDate, now: Date): Instant {
  return date === toLocalDate(now)
    ? getDefaultScheduledAt(now)
    : toInstant(date, WORKDAY_START_TIME);
}

/** "9:00 AM – 10:30 AM" */
export function formatTimeInterval({ start, end }: TimeInterval): string {
  return `${formatTime(start)} – ${formatTime(end)}`;
}

/** "Today, 9:00 AM – 10:30 AM", or "Today, 11:00 PM – Tomorrow, 1:00 AM" */
export function formatDateTimeInterval({ start, end }: TimeInterval, today: LocalDate): string {
  const isSameDate = toLocalDate(start) === toLocalDate(end);
  const endLabel = isSameDate ? formatTime(end) : formatDateTime(end, today);
  return `${formatDateTime(start, today)} – ${endLabel}`;
}

/** "4 visits · 6h". Only the time inside `range` counts. */
export function formatBookedTotal(visits: readonly TimeInterval[], range: DateRange): string {
  const dailyMinutes = visits
    .flatMap(({ start, end }) => splitMinutesByDate(start, end))
    .filter(({ date }) => isDateInRange(date, range));
  return joinDetails([
    formatCount(visits.length, "visit"),
    formatDuration(sumBy(dailyMinutes, ({ minutes }) => minutes)),
  ]);
}

/** Undefined if `overlappingVisits` is empty. */
export function formatOverlapWarning(overlappingVisits: readonly Visit[]): string | undefined {
  const [first, ...others] = overlappingVisits;
  if (!first) return undefined;
  const suffix = others.length > 0 ? ` and ${formatCount(others.length, "other visit")}` : "";
  // The line may break after the dash, but not inside either time.
  const timeText = formatTimeInterval(first).replace(/ (?!\d)/g, "\u00A0");
  return `Overlaps ${first.title} (${timeText})${suffix}.`;
}
