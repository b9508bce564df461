import Big from "big.js";
import dayjs from "dayjs";

import {
  countMinutesBetween,
  type Instant,
  type LocalDate,
  MINUTES_PER_HOUR,
  splitMinutesByDate,
  toLocalDate,
} from "@/domain/dates";
import { formatDecimal } from "@/domain/decimal";
import type { TimeEntry, TimeEntryData } from "@/domain/entities";
import { calculateLaborCents } from "@/domain/labor";
import { formatMoney } from "@/domain/money";
import type { Settings } from "@/domain/settings";
import { sumBy } from "@/utils/collections";
import { joinDetails } from "@/utils/text";

const SECONDS_PER_MINUTE = 60;

/** The fields of a time entry that its form edits. `minutes` is absent while the timer runs. */
export interface TimeEntryInput extends Pick<
  TimeEntryData,
  "jobId" | "start" | "billable" | "rateCents" | "description"
> {
  minutes?: number;
}

type TimeTerms = Pick<TimeEntryData, "billable" | "rateCents">;

/** The part of a time entry that falls on one local date. */
export interface DailyShare {
  date: LocalDate;
  minutes: number;
  laborCents: number;
}

export function isTimerRunning({ data }: Pick<TimeEntry, "data">): boolean {
  return data.end === undefined;
}

/** New time is at the default rate, and billable if it is on a job. */
export function getDefaultTimeTerms(jobId: string | undefined, settings: Settings): TimeTerms {
  return { billable: jobId !== undefined, rateCents: settings.pricing.hourlyRateCents };
}

/** A blank manual entry. It records work already done, so it starts at the previous full hour. */
export function createManualEntryInput(
  jobId: string | undefined,
  settings: Settings,
  now: Date,
): TimeEntryInput {
  const start = dayjs(now).subtract(1, "hour").startOf("hour").toISOString();
  return { ...getDefaultTimeTerms(jobId, settings), jobId, start, minutes: 0 };
}

export function toTimeEntryInput(entry: TimeEntry): TimeEntryInput {
  return { ...entry.data, minutes: isTimerRunning(entry) ? undefined : entry.data.minutes };
}

/** Never negative, although a device with a faster clock can put `start` after `now`. */
function countElapsedSeconds(start: Instant, now: Instant): number {
  return Math.max(dayjs(now).diff(start, "second"), 0);
}

/** The minutes of `entry`. A running timer has its whole minutes up to `now`. */
export function countWorkedMinutes(entry: TimeEntryData, now: Instant): number {
  if (entry.end !== undefined) return entry.minutes;
  return Math.floor(countElapsedSeconds(entry.start, now) / SECONDS_PER_MINUTE);
}

/** The labor cost of `entries`, billable or not, each at its own rate. */
export function sumLaborCents(entries: readonly Pick<TimeEntry, "data">[], now: Instant): number {
  return sumBy(entries, ({ data }) =>
    calculateLaborCents(countWorkedMinutes(data, now), data.rateCents),
  );
}

/** The changes that stop a timer. It never ends before `start`. */
export function getStopChanges(
  start: Instant,
  now: Instant,
): Pick<TimeEntryData, "end" | "minutes"> {
  const end = now < start ? start : now;
  return { end, minutes: countMinutesBetween(start, end) };
}

export function calculateEnd(start: Instant, minutes: number): Instant {
  return dayjs(start).add(minutes, "minute").toISOString();
}

/**
 * Splits a finished entry at each local midnight; a running one has no shares. Labor is rounded
 * cumulatively, so the shares add up to the entry's labor cost.
 */
export function splitTimeEntry({ start, end, rateCents }: TimeEntryData): DailyShare[] {
  if (end === undefined) return [];
  if (end <= start) return [{ date: toLocalDate(start), minutes: 0, laborCents: 0 }];

  let allocatedMinutes = 0;
  return splitMinutesByDate(start, end).map(({ date, minutes }) => {
    const allocatedCents = calculateLaborCents(allocatedMinutes, rateCents);
    allocatedMinutes += minutes;
    const laborCents = calculateLaborCents(allocatedMinutes, rateCents) - allocatedCents;
    return { date, minutes, laborCents };
  });
}

/** "0:42:18" */
export function formatElapsedTime(start: Instant, now: Instant): string {
  const totalSeconds = countElapsedSeconds(start, now);
  const totalMinutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const minutes = String(totalMinutes % MINUTES_PER_HOUR).padStart(2, "0");
  const seconds = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, "0");
  return `${Math.floor(totalMinutes / MINUTES_PER_HOUR)}:${minutes}:${seconds}`;
}

/** Decimal hours, for totals: 30 gives "0.5 h". */
export function formatHours(minutes: number): string {
  return `${formatDecimal(new Big(minutes).div(MINUTES_PER_HOUR).toFixed(2))} h`;
}

/** "$120/h" or "$92.50/h" */
export function formatHourlyRate(rateCents: number): string {
  return `${formatMoney(rateCents).replace(/\.00$/, "")}/h`;
}

/** "Billable · $120/h" */
export function formatTimeTerms({ billable, rateCents }: TimeTerms): string {
  return joinDetails([billable ? "Billable" : "Not billable", formatHourlyRate(rateCents)]);
}

export function formatTimeEntryTitle(entry: TimeEntryData, jobTitle: string | undefined): string {
  return jobTitle ?? entry.description ?? "General time";
}

export function formatTimerOverlap(timerCount: number): string {
  return `${timerCount} timers overlap. Stop the one you don't need.`;
}
