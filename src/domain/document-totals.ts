import Big from "big.js";

import { sumBy } from "@/utils/collections";

import { roundToInteger } from "./decimal";
import { calculateLaborCents } from "./labor";
import { multiplyCents } from "./money";

/** A timed line carries `minutes` in place of `qty`, and its unit amounts are hourly rates. */
export interface LineQuantity {
  qty?: string;
  minutes?: number;
}

export interface PricedLine extends LineQuantity {
  unitPriceCents: number;
}

interface DocumentTotalsInput {
  lineItems: readonly (PricedLine & { taxable: boolean })[];
  discountCents: number;
  taxRatePercent: string;
  taxExempt: boolean;
}

export interface DocumentTotals {
  /** The sum of the lines, before the discount. */
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
}

/** Extends a unit price or unit cost by the line's quantity, rounding once. */
export function calculateExtendedCents(line: LineQuantity, unitCents: number): number {
  return line.minutes === undefined
    ? multiplyCents(unitCents, line.qty ?? "1")
    : calculateLaborCents(line.minutes, unitCents);
}

export function calculateLineTotalCents(line: PricedLine): number {
  return calculateExtendedCents(line, line.unitPriceCents);
}

export function calculateSubtotalCents(lineItems: readonly PricedLine[]): number {
  return sumBy(lineItems, calculateLineTotalCents);
}

/**
 * Rounds each line once, then the tax once per document. The discount, capped at the subtotal, is
 * shared between taxable and untaxed lines in proportion, unrounded, before tax.
 */
export function calculateDocumentTotals(document: DocumentTotalsInput): DocumentTotals {
  const { lineItems, discountCents, taxRatePercent, taxExempt } = document;
  const subtotalCents = calculateSubtotalCents(lineItems);
  const taxableCents = calculateSubtotalCents(lineItems.filter((line) => line.taxable));
  const netCents = subtotalCents - Math.min(discountCents, Math.max(subtotalCents, 0));
  if (taxExempt || subtotalCents === 0) return { subtotalCents, taxCents: 0, totalCents: netCents };

  // One division, performed last, keeps an exact half cent exact.
  const taxCents = roundToInteger(
    new Big(taxableCents)
      .times(netCents)
      .times(taxRatePercent)
      .div(new Big(subtotalCents).times(100)),
  );
  return { subtotalCents, taxCents, totalCents: netCents + taxCents };
}

/** The discount that `totals` include. It is less than the stored one if that exceeds the subtotal. */
export function getAppliedDiscountCents(totals: DocumentTotals): number {
  return totals.subtotalCents + totals.taxCents - totals.totalCents;
}
