import { formatDuration } from "@/domain/date-format";
import { formatDecimal, formatPercent } from "@/domain/decimal";
import { calculateSubtotalCents } from "@/domain/document-totals";
import type {
  DocumentContent,
  LineItem,
  LineItemKind,
  PartCondition,
  VehicleSnapshot,
} from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import type { Settings } from "@/domain/settings";
import { groupBy } from "@/utils/collections";
import { joinDetails } from "@/utils/text";

import { calculateMarginPercent } from "./margin";

export const LINE_ITEM_KINDS = ["labor", "part", "fee"] as const satisfies LineItemKind[];

export const LINE_ITEM_KIND_LABELS: Record<LineItemKind, string> = {
  labor: "Labor",
  part: "Part",
  fee: "Fee",
};

export const PART_CONDITIONS = ["new", "used", "rebuilt"] as const satisfies PartCondition[];

export const PART_CONDITION_LABELS: Record<PartCondition, string> = {
  new: "New",
  used: "Used",
  rebuilt: "Rebuilt",
};

export interface LineGroup {
  /** Undefined for the lines that belong to no single vehicle. */
  vehicle?: VehicleSnapshot;
  /** `index` is the line's index in the document. */
  entries: { line: LineItem; index: number }[];
  subtotalCents: number;
}

const TAXED_KIND_LABELS: Record<LineItemKind, string> = {
  labor: "Tax on labor",
  part: "Tax on parts",
  fee: "Tax on fees",
};

/** A blank line of `kind`, with the rates and the tax treatment from `settings`. */
export function createLineItem(kind: LineItemKind, { tax, pricing }: Settings): LineItem {
  const taxableByKind = { labor: tax.laborTaxable, part: true, fee: tax.feesTaxable };
  return {
    kind,
    description: "",
    qty: "1",
    unitPriceCents: kind === "labor" ? pricing.hourlyRateCents : 0,
    unitCostCents: kind === "labor" ? (pricing.hourlyCostCents ?? 0) : 0,
    taxable: taxableByKind[kind],
    partCondition: kind === "part" ? "new" : undefined,
  };
}

/** Null for a line with no price, and for one with no cost, whose margin of 100% says nothing. */
export function calculateLineMarginPercent(
  line: Pick<LineItem, "unitPriceCents" | "unitCostCents">,
): number | null {
  return line.unitCostCents > 0
    ? calculateMarginPercent(line.unitPriceCents, line.unitCostCents)
    : null;
}

function formatUnitPricing({
  kind,
  qty = "1",
  minutes,
  unitPriceCents,
}: LineItem): string | undefined {
  const unitPrice = formatMoney(unitPriceCents);
  if (minutes !== undefined) return `${formatDuration(minutes)} at ${unitPrice}/h`;
  if (kind === "labor") return `${formatDecimal(qty)} h × ${unitPrice}`;
  return kind === "fee" && qty === "1" ? undefined : `${formatDecimal(qty)} × ${unitPrice}`;
}

/** "Labor", "Fee" or "Rebuilt part" */
export function formatLineKind({ kind, partCondition }: LineItem): string {
  return partCondition
    ? `${PART_CONDITION_LABELS[partCondition]} part`
    : LINE_ITEM_KIND_LABELS[kind];
}

/** "Labor · 1.5 h × $120.00", "Labor · 50m at $95.00/h", "New part · BR-900 · 2 × $74.00" or "Fee" */
export function formatLineItemDetail(line: LineItem): string {
  return joinDetails([formatLineKind(line), line.partNumber, formatUnitPricing(line)]);
}

/**
 * Returns the non-empty groups in the order of `vehicles`, followed by the lines that name none of
 * them. A document with fewer than two vehicles has only that last group.
 */
export function groupLinesByVehicle(
  lineItems: readonly LineItem[],
  vehicles: readonly VehicleSnapshot[],
): LineGroup[] {
  const fleetVehicles = vehicles.length > 1 ? vehicles : [];
  const entriesByVehicle = groupBy(
    lineItems.map((line, index) => ({ line, index })),
    ({ line }) => fleetVehicles.find(({ vehicleId }) => vehicleId === line.vehicleId),
  );
  return [...fleetVehicles, undefined].flatMap((vehicle) => {
    const entries = entriesByVehicle.get(vehicle);
    if (!entries) return [];
    return {
      vehicle,
      entries,
      subtotalCents: calculateSubtotalCents(entries.map(({ line }) => line)),
    };
  });
}

/** "Tax (8.25%)", "Tax (exempt)", or "Tax on parts (8.25%)" when only one of several kinds is taxed. */
export function formatTaxLabel({
  lineItems,
  taxRate,
  taxExempt,
}: Pick<DocumentContent, "lineItems" | "taxRate" | "taxExempt">): string {
  if (taxExempt) return "Tax (exempt)";
  const taxedKind = lineItems.find((line) => line.taxable)?.kind;
  const isOnlyTaxedKind =
    taxedKind !== undefined &&
    lineItems.some((line) => !line.taxable) &&
    lineItems.every((line) => line.taxable === (line.kind === taxedKind));
  return `${isOnlyTaxedKind ? TAXED_KIND_LABELS[taxedKind] : "Tax"} (${formatPercent(taxRate)})`;
}
