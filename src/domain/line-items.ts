import { formatDuration } from "./date-format";
import { formatDecimal, formatPercent } from "./decimal";
import type { DocumentContent, LineItem, LineItemKind } from "./entities";
import { calculateMarginPercent } from "./margin";
import { formatMoney } from "./money";
import type { Settings } from "./settings";

export const LINE_ITEM_KINDS = ["labor", "part", "fee"] as const satisfies LineItemKind[];

export const LINE_ITEM_KIND_LABELS: Record<LineItemKind, string> = {
  labor: "Labor",
  part: "Part",
  fee: "Fee",
};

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

/** "Labor · 1.5 h × $120.00", "Labor · 50m at $95.00/h", "Part · 2 × $74.00" or "Fee" */
export function formatLineItemDetail({
  kind,
  qty = "1",
  minutes,
  unitPriceCents,
}: LineItem): string {
  const kindLabel = LINE_ITEM_KIND_LABELS[kind];
  const unitPrice = formatMoney(unitPriceCents);
  if (minutes !== undefined) return `${kindLabel} · ${formatDuration(minutes)} at ${unitPrice}/h`;
  if (kind === "labor") return `${kindLabel} · ${formatDecimal(qty)} h × ${unitPrice}`;
  if (kind === "fee" && qty === "1") return kindLabel;
  return `${kindLabel} · ${formatDecimal(qty)} × ${unitPrice}`;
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
