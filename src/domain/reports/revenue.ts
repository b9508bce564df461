import { scaleInteger } from "@/domain/decimal";
import { calculateExtendedCents, calculateLineTotalCents } from "@/domain/document-totals";
import type { DocumentContent, LineItem } from "@/domain/entities";
import { listKeys } from "@/utils/collections";

/** Whether a sale counts on the dates of its payments or on the date of its invoice. */
export type RevenueBasis = "payment" | "invoice";

export const REVENUE_BASIS_LABELS: Record<RevenueBasis, string> = {
  payment: "Payment date",
  invoice: "Invoice date",
};

/**
 * All or part of an invoice, after its discount. What `revenueCents` has beyond the exempt and
 * taxable amounts is untaxed. What it has beyond parts, labor and fees is not on an invoice.
 */
export interface SaleAmounts {
  revenueCents: number;
  taxCents: number;
  exemptCents: number;
  taxableCents: number;
  partCents: number;
  laborCents: number;
  feeCents: number;
  partCostCents: number;
  laborCostCents: number;
  feeCostCents: number;
}

type PricedInvoice = Pick<
  DocumentContent,
  "lineItems" | "taxRate" | "taxExempt" | "taxCents" | "totalCents"
>;

const ZERO_AMOUNTS: SaleAmounts = {
  revenueCents: 0,
  taxCents: 0,
  exemptCents: 0,
  taxableCents: 0,
  partCents: 0,
  laborCents: 0,
  feeCents: 0,
  partCostCents: 0,
  laborCostCents: 0,
  feeCostCents: 0,
};

const AMOUNT_FIELDS = listKeys(ZERO_AMOUNTS);

/** `cents` × `numerator` / `denominator`, rounded once, and at most `cents`. */
function prorateCents(cents: number, numerator: number, denominator: number): number {
  if (cents === 0 || numerator >= denominator) return cents;
  return scaleInteger(cents, numerator, denominator);
}

/** Scales the prices of `sale` down to `revenueCents`, so that the three kinds add up to it. */
function scaleRevenue(sale: SaleAmounts, revenueCents: number): SaleAmounts {
  const scaleCents = (cents: number) => prorateCents(cents, revenueCents, sale.revenueCents);
  const partCents = scaleCents(sale.partCents);
  const partAndLaborCents = scaleCents(sale.partCents + sale.laborCents);
  return {
    ...sale,
    revenueCents,
    exemptCents: scaleCents(sale.exemptCents),
    taxableCents: scaleCents(sale.taxableCents),
    partCents,
    laborCents: partAndLaborCents - partCents,
    feeCents: revenueCents - partAndLaborCents,
  };
}

/** The prices and costs of `lineItems`, before any discount or tax. */
export function sumLineItems(lineItems: readonly LineItem[]): SaleAmounts {
  const amounts = { ...ZERO_AMOUNTS };
  for (const line of lineItems) {
    const priceCents = calculateLineTotalCents(line);
    amounts.revenueCents += priceCents;
    amounts.taxableCents += line.taxable ? priceCents : 0;
    amounts[`${line.kind}Cents`] += priceCents;
    amounts[`${line.kind}CostCents`] += calculateExtendedCents(line, line.unitCostCents);
  }
  return amounts;
}

/** A whole invoice. At a tax rate of zero, all of it is untaxed. */
export function calculateSaleAmounts(invoice: PricedInvoice): SaleAmounts {
  const { lineItems, taxRate, taxExempt, taxCents, totalCents } = invoice;
  const amounts = scaleRevenue(sumLineItems(lineItems), totalCents - taxCents);
  return {
    ...amounts,
    taxCents,
    exemptCents: taxExempt ? amounts.revenueCents : 0,
    taxableCents: taxExempt || Number(taxRate) === 0 ? 0 : amounts.taxableCents,
  };
}

/** A deposit that no issued invoice has yet. It is revenue without tax, kind or cost. */
export function createDepositAmounts(amountCents: number): SaleAmounts {
  return { ...ZERO_AMOUNTS, revenueCents: amountCents };
}

/**
 * The part of `sale` within its first `paidCents`. An overpayment is revenue only. Costs follow
 * `peakPaidCents`, because a refund does not recover what the work cost.
 */
function calculatePaidShare(
  sale: SaleAmounts,
  paidCents: number,
  peakPaidCents: number,
): SaleAmounts {
  const totalCents = sale.revenueCents + sale.taxCents;
  const appliedCents = Math.min(Math.max(paidCents, 0), totalCents);
  const taxCents = prorateCents(sale.taxCents, appliedCents, totalCents);
  return {
    ...scaleRevenue(sale, appliedCents - taxCents),
    revenueCents: paidCents - taxCents,
    taxCents,
    partCostCents: prorateCents(sale.partCostCents, peakPaidCents, totalCents),
    laborCostCents: prorateCents(sale.laborCostCents, peakPaidCents, totalCents),
    feeCostCents: prorateCents(sale.feeCostCents, peakPaidCents, totalCents),
  };
}

function subtractAmounts(minuend: SaleAmounts, subtrahend: SaleAmounts): SaleAmounts {
  const difference = { ...minuend };
  for (const field of AMOUNT_FIELDS) difference[field] -= subtrahend[field];
  return difference;
}

/**
 * Returns the share of `sale` in each of `amountsCents`, which are in payment order. Shares are
 * rounded cumulatively, so those of a paid invoice add up to exactly `sale`.
 */
export function calculatePaymentShares(
  sale: SaleAmounts,
  amountsCents: readonly number[],
): SaleAmounts[] {
  let paidCents = 0;
  let peakPaidCents = 0;
  let paidShare = ZERO_AMOUNTS;
  return amountsCents.map((amountCents) => {
    const previousShare = paidShare;
    paidCents += amountCents;
    peakPaidCents = Math.max(peakPaidCents, paidCents);
    paidShare = calculatePaidShare(sale, paidCents, peakPaidCents);
    return subtractAmounts(paidShare, previousShare);
  });
}

/** Returns the negative share of `sale` that each of the positive `creditsCents` takes back. */
export function calculateCreditShares(
  sale: SaleAmounts,
  creditsCents: readonly number[],
): SaleAmounts[] {
  const totalCents = sale.revenueCents + sale.taxCents;
  return calculatePaymentShares(sale, [totalCents, ...creditsCents.map((cents) => -cents)]).slice(
    1,
  );
}
