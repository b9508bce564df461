import dayjs from "dayjs";

import {
  countDaysBetween,
  countMinutesBetween,
  type Instant,
  type LocalDate,
  MINUTES_PER_HOUR,
  toLocalDate,
} from "./dates";

const RELATIVE_DAY_LABELS = new Map([
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
]);

/** "Jan 8, 2027" */
export function formatFullDate(date: LocalDate): string {
  return dayjs(date).format("MMM D, YYYY");
}

/** "Friday, January 8" */
export function formatLongDate(date: LocalDate): string {
  return dayjs(date).format("dddd, MMMM D");
}

/** "Jan 8", or "Jan 8, 2026" outside the year of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return dayjs(date).isSame(today, "year") ? dayjs(date).format("MMM D") : formatFullDate(date);
}

/** "Today", "Tomorrow", "Yesterday", "Fri, Jan 8", or "Jan 8, 2026" outside the year of `today`. */
export function formatDate(date: LocalDate, today: LocalDate): string {
  const relativeLabel = RELATIVE_DAY_LABELS.get(countDaysBetween(today, date));
  if (relativeLabel) return relativeLabel;
  return dayjs(date).isSame(today, "year")
    ? dayjs(date).format("ddd, MMM D")
    : formatFullDate(date);
}

/** "9:30 AM" */
export function formatTime(instant: Instant | Date): string {
  return dayjs(instant).format("h:mm A");
}

/** "Today, 9:30 AM" or "Fri, Jan 8, 9:30 AM" */
export function formatDateTime(instant: Instant, today: LocalDate): string {
  return `${formatDate(toLocalDate(instant), today)}, ${formatTime(instant)}`;
}

/** "1h 5m", "2h" or "45m" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** "Just now" or "5 min ago" within the hour before `now`; otherwise as `formatDateTime`. */
export function formatRelativeTime(instant: Instant, now: Instant): string {
  const elapsedMinutes = countMinutesBetween(instant, now);
  if (elapsedMinutes < 1) return "Just now";
  if (elapsedMinutes < MINUTES_PER_HOUR) return `${elapsedMinutes} min ago`;
  return formatDateTime(instant, toLocalDate(now));
}
