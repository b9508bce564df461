import { formatShortDate } from "@/domain/date-format";
import { countDaysBetween, type LocalDate } from "@/domain/dates";
import type { MaintenanceTemplateData } from "@/domain/entities";
import { formatMiles } from "@/domain/vehicles/vehicles";
import { formatCount } from "@/utils/text";

import { DUE_WITHIN_DAYS, getServiceStatus, type ServiceSchedule } from "./service-intervals";

const DAYS_PER_YEAR = 365;

const STATUS_TONES = { good: "success", due: "warning", overdue: "danger" } as const;

interface ServiceText {
  /** "880 mi over", "In 12 days" or "Good" */
  summary: string;
  /** "Was due at 141,500 mi" or "Due Jan 20" */
  detail: string;
}

interface ServiceDescription extends ServiceText {
  tone: "success" | "warning" | "danger" | "neutral";
}

function joinAlternatives(alternatives: (string | false)[]): string {
  return alternatives.filter(Boolean).join(" or ");
}

function formatDays(dayCount: number): string {
  const isWholeYears = dayCount % DAYS_PER_YEAR === 0;
  return isWholeYears
    ? formatCount(dayCount / DAYS_PER_YEAR, "year")
    : formatCount(dayCount, "day");
}

/** "Every 5,000 mi or 180 days" */
export function formatIntervals({ intervalMiles, intervalDays }: MaintenanceTemplateData): string {
  const intervals = joinAlternatives([
    intervalMiles !== undefined && formatMiles(intervalMiles),
    intervalDays !== undefined && formatDays(intervalDays),
  ]);
  return intervals ? `Every ${intervals}` : "No interval";
}

function describeByMiles(dueOdometer: number, remainingMiles: number): ServiceText {
  const dueMiles = formatMiles(dueOdometer);
  if (remainingMiles < 0) {
    return { summary: `${formatMiles(-remainingMiles)} over`, detail: `Was due at ${dueMiles}` };
  }
  const summary = remainingMiles === 0 ? "Due now" : `In ${formatMiles(remainingMiles)}`;
  return { summary, detail: `Due at ${dueMiles}` };
}

function describeByDate(dueDate: LocalDate, today: LocalDate): ServiceText {
  const remainingDays = countDaysBetween(today, dueDate);
  const date = formatShortDate(dueDate, today);
  if (remainingDays < 0) {
    return { summary: `${formatCount(-remainingDays, "day")} over`, detail: `Was due ${date}` };
  }
  const summary = remainingDays === 0 ? "Due today" : `In ${formatCount(remainingDays, "day")}`;
  return { summary, detail: `Due ${date}` };
}

/** Describes a service by the interval that gives it its status. */
export function describeService(schedule: ServiceSchedule, today: LocalDate): ServiceDescription {
  const { dueDate, dueOdometer, remainingMiles } = schedule;
  const status = getServiceStatus(schedule, today);
  const tone = STATUS_TONES[status];
  const isPastOdometer = remainingMiles !== null && remainingMiles < 0;

  if (dueDate && !isPastOdometer && countDaysBetween(today, dueDate) <= DUE_WITHIN_DAYS) {
    return { ...describeByDate(dueDate, today), tone };
  }
  if (status !== "good" && dueOdometer !== null && remainingMiles !== null) {
    return { ...describeByMiles(dueOdometer, remainingMiles), tone };
  }
  const limits = joinAlternatives([
    dueDate !== null && formatShortDate(dueDate, today),
    dueOdometer !== null && `at ${formatMiles(dueOdometer)}`,
  ]);
  return limits
    ? { summary: "Good", detail: `Due ${limits}`, tone }
    : { summary: "Unknown", detail: "Needs an odometer reading", tone: "neutral" };
}
