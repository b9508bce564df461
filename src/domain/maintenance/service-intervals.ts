import { addDays, type LocalDate } from "@/domain/dates";
import type {
  MaintenanceRecordData,
  MaintenanceTemplate,
  MaintenanceTemplateData,
} from "@/domain/entities";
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

/** When a service is next due. No field depends on the current date, so it can be stored. */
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
  record: Pick<MaintenanceRecordData, "service" | "templateId">,
  template: MaintenanceTemplate,
): boolean {
  return record.templateId === template.id || isSameService(record.service, template.data.service);
}

/**
 * A service without a reading counts miles from the first reading taken on or after its date. An
 * earlier reading could make it overdue too soon.
 */
function findStartOdometer(
  lastService: DatedOdometer,
  odometerHistory: readonly DatedOdometer[],
): number | undefined {
  if (lastService.odometer > 0) return lastService.odometer;
  return odometerHistory.filter(({ date }) => date >= lastService.date).at(-1)?.odometer;
}

function getEarlierDate(left: LocalDate, right: LocalDate): LocalDate {
  return left < right ? left : right;
}

/** Applies whichever interval comes first. `odometerHistory` starts with the current reading. */
export function calculateServiceSchedule(
  { intervalDays, intervalMiles }: MaintenanceTemplateData,
  lastService: DatedOdometer,
  odometerHistory: readonly DatedOdometer[],
): ServiceSchedule {
  const dueDate = intervalDays ? addDays(lastService.date, intervalDays) : null;
  const dueFrom = dueDate ? addDays(dueDate, -DUE_WITHIN_DAYS) : MAX_DATE;
  const overdueFrom = dueDate ? addDays(dueDate, 1) : MAX_DATE;

  const current = odometerHistory.at(0);
  const startOdometer = findStartOdometer(lastService, odometerHistory);
  if (!intervalMiles || !startOdometer || !current) {
    return { dueDate, dueOdometer: null, remainingMiles: null, dueFrom, overdueFrom };
  }

  const dueOdometer = startOdometer + intervalMiles;
  const remainingMiles = dueOdometer - current.odometer;
  return {
    dueDate,
    dueOdometer,
    remainingMiles,
    dueFrom: remainingMiles <= DUE_WITHIN_MILES ? getEarlierDate(dueFrom, current.date) : dueFrom,
    overdueFrom: remainingMiles < 0 ? getEarlierDate(overdueFrom, current.date) : overdueFrom,
  };
}

export function getServiceStatus(
  { dueFrom, overdueFrom }: ServiceSchedule,
  today: LocalDate,
): ServiceStatus {
  if (overdueFrom <= today) return "overdue";
  return dueFrom <= today ? "due" : "good";
}
