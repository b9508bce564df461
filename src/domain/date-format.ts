import dayjs from "dayjs";

import {
  countDaysBetween,
  type DateRange,
  type Instant,
  type LocalDate,
  MINUTES_PER_HOUR,
  type Period,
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

/** "Jan 8", "Jan 3–9" or "Jan 31 – Feb 6", with the year if `endDate` is outside that of `today`. */
export function formatDateRange({ startDate, endDate }: DateRange, today?: LocalDate): string {
  const [start, end] = [dayjs(startDate), dayjs(endDate)];
  if (!today && !start.isSame(end, "year")) {
    return `${formatFullDate(startDate)} – ${formatFullDate(endDate)}`;
  }
  const yearSuffix = today && end.isSame(today, "year") ? "" : end.format(", YYYY");
  if (startDate === endDate) return start.format("MMM D") + yearSuffix;
  const endText = end.format(start.isSame(end, "month") ? "–D" : " – MMM D");
  return start.format("MMM D") + endText + yearSuffix;
}

/** "Today", "Jan 3–9", "January 2027", "Q1 2027" or "2027" */
export function formatPeriod(period: Period, range: DateRange, today: LocalDate): string {
  const start = dayjs(range.startDate);
  switch (period) {
    case "day":
      return formatDate(range.startDate, today);
    case "week":
      return formatDateRange(range, today);
    case "month":
      return start.format("MMMM YYYY");
    case "quarter":
      return `Q${start.quarter()} ${start.year()}`;
    case "year":
      return start.format("YYYY");
  }
}

/** "9:30 AM" */
export function formatTime(instant: Instant | Date): string {
  return dayjs(instant).format("h:mm A");
}

/** "Today, 9:30 AM" or "Fri, Jan 8, 9:30 AM" */
export function formatDateTime(instant: Instant, today: LocalDate): string {
  return `${formatDate(toLocalDate(instant), today)}, ${formatTime(instant)}`;
}

/** "Jan 8, 2027, 9:30 AM" */
export function formatFullDateTime(instant: Instant): string {
  return `${formatFullDate(toLocalDate(instant))}, ${formatTime(instant)}`;
}

/** "1h 5m", "2h" or "45m" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}
