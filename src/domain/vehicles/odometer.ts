import type { Instant, LocalDate } from "@/domain/dates";
import { groupBy } from "@/utils/collections";

/** The entities that have an `odometer` field. */
export type OdometerEntity = "vehicle" | "odometerReading" | "maintenanceRecord" | "diagnosticScan";

export interface DatedOdometer {
  date: LocalDate;
  /** Miles. */
  odometer: number;
}

/** One record's reading. An `odometer` of 0 means that the record has none. */
export interface OdometerSource extends DatedOdometer {
  entity: OdometerEntity;
  id: string;
  createdAt: Instant;
}

/** A reading with every record that repeats it, such as a job's reading and its services. */
export interface OdometerEntry extends DatedOdometer {
  id: string;
  sources: OdometerSource[];
}

const MAX_PLAUSIBLE_INCREASE_MILES = 100_000;

/** Where several records hold a reading, the first of these names it. */
const ORIGIN_LABELS: [OdometerEntity, string][] = [
  ["maintenanceRecord", "Maintenance record"],
  ["diagnosticScan", "OBD2 scan"],
  ["vehicle", "Vehicle details"],
];

/** The id makes the order the same on every device. */
function getSortKey({ date, createdAt, id }: OdometerSource): string {
  return `${date} ${createdAt} ${id}`;
}

/**
 * Orders readings by date, latest first, so the first entry is the current odometer even if it is
 * not the highest. Within a date, the record created last comes first.
 */
export function buildOdometerHistory(sources: readonly OdometerSource[]): OdometerEntry[] {
  const sortedSources = sources
    .filter(({ odometer }) => odometer > 0)
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
  const groups = groupBy(sortedSources, ({ date, odometer }) => `${date} ${odometer}`);
  return [...groups.values()].map((group) => {
    const { id, date, odometer } = group[0];
    return { id, date, odometer, sources: group };
  });
}

/** Undefined for a reading that stands alone. */
export function formatOdometerOrigin({ sources }: OdometerEntry): string | undefined {
  return ORIGIN_LABELS.find(([entity]) => sources.some((source) => source.entity === entity))?.[1];
}

/** False if the date belongs to a maintenance record or a scan. */
export function hasEditableDate({ sources }: OdometerEntry): boolean {
  return sources.every(({ entity }) => entity === "vehicle" || entity === "odometerReading");
}

/** True if the entry at `index` exceeds the reading after it, so one of the two is probably a typo. */
export function exceedsNextReading(history: readonly DatedOdometer[], index: number): boolean {
  return index > 0 && history[index].odometer > history[index - 1].odometer;
}

/** True if `odometer` probably has a digit too many. A `currentOdometer` of 0 means none is on file. */
export function isImplausibleIncrease(currentOdometer: number, odometer: number): boolean {
  return currentOdometer > 0 && odometer - currentOdometer > MAX_PLAUSIBLE_INCREASE_MILES;
}
