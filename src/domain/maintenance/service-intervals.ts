import type { LocalDate } from "@/domain/dates";
import type { MaintenanceRecordData } from "@/domain/entities";
import type { DatedOdometer } from "@/domain/vehicles/odometer";

export const DUE_WITHIN_DAYS = 14;
export const DUE_WITHIN_MILES = 500;

/** Sorts after every real date. */
export const MAX_DATE: LocalDate = "9999-12-31";

export type ServiceStatus = "good" | "due" | "overdue";

/** The fields of a maintenance record that its form edits. */
export type MaintenanceRecordInput = Pick<
  MaintenanceRecordData,
  "service" | "date" | "odometer" | "notes"
>;

/** When a service is next due. No field depends on the current date. */
export interface ServiceSchedule {
  dueDate: LocalDate | null;
  dueOdometer: number | null;
  /** `dueOdometer` less the current odometer. */
  remainingMiles: number | null;
  /** The first date with the status "due", or `MAX_DATE` if only a new reading can cause it. */
  dueFrom: LocalDate;
  /** Like `dueFrom`, for the status "overdue". */
  overdueFrom: LocalDate;
}

export function isSameService(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}

export function isMatchingRecord(
  record: { templateId: string | null; service: string },
  template: { templateId: string; service: string },
): boolean {
  return (
    record.templateId === template.templateId || isSameService(record.service, template.service)
  );
}

/**
 * A service without a reading counts miles from the first reading taken on or after its date. An
 * earlier reading could make it overdue too soon. `odometerHistory` starts with the current reading.
 */
export function findStartOdometer(
  lastService: DatedOdometer,
  odometerHistory: readonly DatedOdometer[],
): number | undefined {
  if (lastService.odometer > 0) return lastService.odometer;
  return odometerHistory.filter(({ date }) => date >= lastService.date).at(-1)?.odometer;
}

export function getServiceStatus(
  { dueFrom, overdueFrom }: Pick<ServiceSchedule, "dueFrom" | "overdueFrom">,
  today: LocalDate,
): ServiceStatus {
  if (overdueFrom <= today) return "overdue";
  return dueFrom <= today ? "due" : "good";
}
