import Big from "big.js";

import { roundToInteger } from "./decimal";
import type { DocumentTotals } from "./document-totals";

type TaxedTotal = Pick<DocumentTotals, "taxCents" | "totalCents">;

/** The tax within the first `paidCents` of an invoice. An overpayment contains none. */
function calculateCollectedTaxCents(
  { taxCents, totalCents }: TaxedTotal,
  paidCents: number,
): number {
  if (paidCents <= 0) return 0;
  if (paidCents >= totalCents) return taxCents;
  return roundToInteger(new Big(paidCents).times(taxCents).div(totalCents));
}

/**
 * Returns the tax share of each of `amountsCents`, which are in payment order. Shares are rounded
 * cumulatively, so those of a paid invoice add up to exactly its tax.
 */
export function calculateTaxShares(invoice: TaxedTotal, amountsCents: readonly number[]): number[] {
  let paidCents = 0;
  return amountsCents.map((amountCents) => {
    const previousTaxCents = calculateCollectedTaxCents(invoice, paidCents);
    paidCents += amountCents;
    return calculateCollectedTaxCents(invoice, paidCents) - previousTaxCents;
  });
}
