import { calculateDocumentTotals } from "@/domain/document-totals";
import type { DocumentContent, LineItem } from "@/domain/entities";

export function buildLineItem(overrides: Partial<LineItem> = {}): LineItem {
  return {
    kind: "labor",
    description: "Replace front brake pads",
    ...(overrides.minutes === undefined && { qty: "1" }),
    unitCostCents: 0,
    unitPriceCents: 10000,
    taxable: true,
    ...overrides,
  };
}

/** Totals are computed from the lines. Without `lineItems`, one line is priced at `totalCents`. */
export function buildDocumentContent(overrides: Partial<DocumentContent> = {}): DocumentContent {
  const content = {
    lineItems: [buildLineItem({ unitPriceCents: overrides.totalCents ?? 10000 })],
    taxRate: "0",
    taxExempt: false,
    discountCents: 0,
    vehicles: [],
    ...overrides,
  };
  const totals = calculateDocumentTotals({ ...content, taxRatePercent: content.taxRate });
  return { ...totals, ...content };
}
