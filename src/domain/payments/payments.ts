import { PAYMENT_METHOD_LABELS, type PaymentInput } from "@/domain/billing/invoices";
import type { Payment, PaymentData } from "@/domain/entities";
import { sumBy } from "@/utils/collections";
import { joinDetails } from "@/utils/text";

/** The record that a payment is stored against: an invoice, or a quote for a deposit. */
export type PaymentTarget = { invoiceId: string } | { quoteId: string };

/** One payment, such as a check, that is divided among several invoices. */
export interface SplitPaymentInput extends PaymentInput {
  /** The amounts add up to `amountCents`. */
  allocations: { invoiceId: string; amountCents: number }[];
}

/** How many days of payments a statement lists. */
export const STATEMENT_PERIOD_DAYS = 90;

/** True for a deposit and for the refund of one. */
export function isDeposit(payment: Pick<PaymentData, "quoteId">): boolean {
  return payment.quoteId !== undefined;
}

export function isRefund(payment: Pick<PaymentData, "amountCents">): boolean {
  return payment.amountCents < 0;
}

/** The server records these from the payment provider's events, so the app never changes one. */
export function isProviderPayment(payment: Pick<PaymentData, "providerRef">): boolean {
  return payment.providerRef !== undefined;
}

/** The payments and refunds that are stored against the invoice itself, without its deposits. */
export function getDirectPayments(payments: readonly Payment[]): PaymentData[] {
  return payments.map(({ data }) => data).filter((payment) => !isDeposit(payment));
}

/** Payments less refunds. */
export function sumPayments(payments: readonly Pick<PaymentData, "amountCents">[]): number {
  return sumBy(payments, ({ amountCents }) => amountCents);
}

/** "Check · 2207", "Deposit · cash" or "Refund · card" */
export function formatPaymentTitle(payment: PaymentData): string {
  const methodLabel = PAYMENT_METHOD_LABELS[payment.method];
  if (!isRefund(payment) && !isDeposit(payment)) {
    return joinDetails([methodLabel, payment.reference]);
  }
  const kindLabel = isRefund(payment) ? "Refund" : "Deposit";
  return joinDetails([kindLabel, methodLabel.toLowerCase(), payment.reference]);
}

/**
 * Splits `amountCents` into one share per element of `limitsCents`, filling each limit in order.
 * The last share also takes whatever exceeds the sum of the limits.
 */
export function allocateAmount(amountCents: number, limitsCents: readonly number[]): number[] {
  let remainingCents = amountCents;
  return limitsCents.map((limitCents, index) => {
    const isLast = index === limitsCents.length - 1;
    const shareCents = isLast ? remainingCents : Math.min(remainingCents, Math.max(limitCents, 0));
    remainingCents -= shareCents;
    return shareCents;
  });
}
