import { addDays, type LocalDate } from "./dates";
import type { MaintenanceRecordData, MaintenanceTemplate } from "./entities";

export interface DatedOdometer {
  date: LocalDate;
  /** Miles; 0 means unknown. */
  odometer: number;
}

/** Of items with the same date, the last one wins. */
function findLatest<T extends { date: LocalDate }>(items: T[]): T | undefined {
  return items.reduce<T | undefined>(
    (latest, item) => (latest && latest.date > item.date ? latest : item),
    undefined,
  );
}

/** The known reading with the latest date, not the highest, so that a typo can be corrected. */
export function getCurrentOdometer(readings: DatedOdometer[]): number {
  return findLatest(readings.filter(({ odometer }) => odometer > 0))?.odometer ?? 0;
}

function isMatchingRecord(record: MaintenanceRecordData, template: MaintenanceTemplate): boolean {
  return (
    record.templateId === template.id ||
    record.service.toLowerCase() === template.data.service.toLowerCase()
  );
}

/** True once either interval has passed since the latest matching record. False without one. */
export function isServiceOverdue(
  template: MaintenanceTemplate,
  records: MaintenanceRecordData[],
  current: DatedOdometer,
): boolean {
  const lastService = findLatest(records.filter((record) => isMatchingRecord(record, template)));
  if (!lastService) return false;

  const { intervalDays, intervalMiles } = template.data;
  const isPastDate =
    intervalDays !== undefined && current.date > addDays(lastService.date, intervalDays);
  const isPastOdometer =
    intervalMiles !== undefined &&
    lastService.odometer > 0 &&
    current.odometer > lastService.odometer + intervalMiles;
  return isPastDate || isPastOdometer;
}
