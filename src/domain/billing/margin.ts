import Big from "big.js";

import { roundToInteger } from "@/domain/decimal";
import {
  calculateExtendedCents,
  calculateSubtotalCents,
  type PricedLine,
} from "@/domain/document-totals";
import { sumBy } from "@/utils/collections";

export interface CostedLine extends PricedLine {
  unitCostCents: number;
}

interface DocumentMargin {
  costCents: number;
  profitCents: number;
  marginPercent: number | null;
}

/** (price - cost) / price as a whole percentage, or null when `priceCents` is not positive. */
export function calculateMarginPercent(priceCents: number, costCents: number): number | null {
  if (priceCents <= 0) return null;
  return roundToInteger(new Big(priceCents - costCents).times(100).div(priceCents));
}

/** The margin of a quote or invoice, after its discount and before tax. */
export function calculateDocumentMargin(document: {
  lineItems: readonly CostedLine[];
  discountCents: number;
}): DocumentMargin {
  const { lineItems, discountCents } = document;
  const priceCents = Math.max(calculateSubtotalCents(lineItems) - discountCents, 0);
  const costCents = sumBy(lineItems, (line) => calculateExtendedCents(line, line.unitCostCents));
  return {
    costCents,
    profitCents: priceCents - costCents,
    marginPercent: calculateMarginPercent(priceCents, costCents),
  };
}
