import { type LocalDate, toLocalDate } from "@/domain/dates";
import type {
  BillToSnapshot,
  BusinessSnapshot,
  Inspection,
  InspectionData,
  InspectionItem,
  InspectionRating,
  VehicleSnapshot,
} from "@/domain/entities";
import { deriveRecordId } from "@/domain/record-ids";
import type { Tone } from "@/theme/colors";

import { TREAD_DEPTH_UNIT } from "./inspection-checklist";

export const INSPECTION_RATINGS: readonly InspectionRating[] = ["good", "watch", "needs_work"];

export const RATING_BADGES: Record<InspectionRating, { label: string; tone: Tone }> = {
  good: { label: "Good", tone: "success" },
  watch: { label: "Watch", tone: "warning" },
  needs_work: { label: "Needs work", tone: "danger" },
};

export type InspectionKey = Pick<InspectionData, "jobId" | "vehicleId">;

export type CustomItemInput = Pick<InspectionItem, "section" | "name" | "measurementUnit">;

export interface InspectionPhoto {
  id: string;
  remoteId?: string;
}

/** An item with those of its photos that have been pulled and are not deleted. */
export interface InspectionItemDetail extends InspectionItem {
  photos: InspectionPhoto[];
}

export interface InspectionReport {
  date: LocalDate;
  business: BusinessSnapshot;
  client?: BillToSnapshot;
  vehicle: VehicleSnapshot;
  items: InspectionItemDetail[];
  notes?: string;
}

export function deriveInspectionId({ jobId, vehicleId }: InspectionKey): string {
  return deriveRecordId("inspection", jobId, vehicleId);
}

export function getInspectionDate({
  data,
  createdAt,
}: Pick<Inspection, "data" | "createdAt">): LocalDate {
  return toLocalDate(data.completedAt ?? createdAt);
}

/** A `rating` of undefined selects the items that have not been checked. */
export function filterByRating<Item extends InspectionItem>(
  items: readonly Item[],
  rating: InspectionRating | undefined,
): Item[] {
  return items.filter((item) => item.rating === rating);
}

export function countRatedItems(items: readonly InspectionItem[]): number {
  return items.filter(({ rating }) => rating !== undefined).length;
}

/** The items that need work, then those to watch. */
export function listFindings<Item extends InspectionItem>(items: readonly Item[]): Item[] {
  return [...filterByRating(items, "needs_work"), ...filterByRating(items, "watch")];
}

/** "12 of 40 checked" */
export function formatInspectionProgress(items: readonly InspectionItem[]): string {
  return `${countRatedItems(items)} of ${items.length} checked`;
}

/** "2.5 mm", "4/32 in" or "3%" */
export function formatMeasurement({
  measurement,
  measurementUnit,
}: InspectionItem): string | undefined {
  if (measurement === undefined || measurementUnit === undefined) return measurement;
  const separator = [TREAD_DEPTH_UNIT, "%"].includes(measurementUnit) ? "" : " ";
  return `${measurement}${separator}${measurementUnit}`;
}
