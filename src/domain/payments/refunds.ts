import type { InvoiceBalance } from "@/domain/billing/invoice-balance";
import type { PaymentInput } from "@/domain/billing/invoices";
import type { Payment, PaymentData, PaymentMethod } from "@/domain/entities";
import { groupBy } from "@/utils/collections";

import { allocateAmount, getDirectPayments, isDeposit, isRefund, sumPayments } from "./payments";

interface RefundedInvoice extends InvoiceBalance {
  id: string;
  payments: readonly Payment[];
}

/**
 * The part of a refund that is credited, so that it does not fall due again. That is all of it
 * except what returns an overpayment, and none on a draft, which is not owed yet.
 */
function calculateRefundCreditCents(
  refundCents: number,
  { status, balanceCents }: Pick<InvoiceBalance, "status" | "balanceCents">,
): number {
  if (status === "draft") return 0;
  const excessCents = Math.max(-balanceCents, 0);
  return Math.max(refundCents - excessCents, 0);
}

/**
 * Builds the records that refund the positive `input.amountCents`: from the invoice's own payments
 * first, then from each quote's deposits. The refund of a deposit is stored against its quote, so
 * that the two stay together when the invoice is voided.
 */
export function buildInvoiceRefunds(invoice: RefundedInvoice, input: PaymentInput): PaymentData[] {
  const deposits = invoice.payments.map(({ data }) => data).filter(isDeposit);
  const sources = [
    { fields: { invoiceId: invoice.id }, payments: getDirectPayments(invoice.payments) },
    ...[...groupBy(deposits, ({ quoteId }) => quoteId)].map(([quoteId, payments]) => ({
      fields: { quoteId, creditedInvoiceId: invoice.id },
      payments,
    })),
  ];
  const amountsCents = allocateAmount(
    input.amountCents,
    sources.map(({ payments }) => sumPayments(payments)),
  );
  const creditsCents = allocateAmount(
    calculateRefundCreditCents(input.amountCents, invoice),
    amountsCents,
  );

  return sources
    .map(({ fields }, index) => ({
      ...input,
      ...fields,
      amountCents: -amountsCents[index],
      creditCents: creditsCents[index] || undefined,
    }))
    .filter(({ amountCents }) => amountCents !== 0);
}

/** Money usually goes back the way it last came. `payments` is in date order. */
export function getDefaultRefundMethod(payments: readonly Pick<Payment, "data">[]): PaymentMethod {
  return payments.findLast(({ data }) => !isRefund(data))?.data.method ?? "cash";
}
