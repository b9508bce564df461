import { formatDuration } from "@/domain/date-format";
import { calculateSubtotalCents } from "@/domain/document-totals";
import type { Blueprint, BlueprintData, LineItem } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import { formatCount, joinDetails } from "@/utils/text";

/** Copies the blueprint's priced lines, grouped under `vehicleId` if it is given. */
export function createBlueprintLineItems({ data }: Blueprint, vehicleId?: string): LineItem[] {
  return data.lineItems.map((line) => ({ ...line, vehicleId }));
}

/** "6 steps · 1h 30m" */
export function formatBlueprintSummary({ steps, durationMinutes }: BlueprintData): string {
  return joinDetails([
    steps.length > 0 ? formatCount(steps.length, "step") : "No steps",
    durationMinutes !== undefined && formatDuration(durationMinutes),
  ]);
}

/** The flat rate for one vehicle before tax, or undefined for a blueprint without priced lines. */
export function formatBlueprintPrice({ lineItems }: BlueprintData): string | undefined {
  return lineItems.length > 0 ? formatMoney(calculateSubtotalCents(lineItems)) : undefined;
}
