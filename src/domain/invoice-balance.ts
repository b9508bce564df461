import { sumBy } from "@/utils/collections";

import { addDays, countDaysBetween, type LocalDate } from "./dates";
import type { InvoiceData, PaymentData } from "./entities";

export type InvoiceStatus = InvoiceData["status"] | "partial" | "paid";

export interface InvoiceBalance {
  status: InvoiceStatus;
  /** Payments less refunds. */
  paidCents: number;
  /** Negative when the invoice is overpaid. */
  balanceCents: number;
}

/** The days late that divide the two overdue groups of the aging summary. */
export const AGING_THRESHOLD_DAYS = 30;

/**
 * Derives the status and balance. Payments take precedence over the stored status, because one
 * device can void an invoice or edit its draft while another records money against it.
 */
export function calculateInvoiceBalance(
  invoice: Pick<InvoiceData, "status" | "totalCents">,
  payments: readonly Pick<PaymentData, "amountCents" | "creditCents">[],
): InvoiceBalance {
  const paidCents = sumBy(payments, (payment) => payment.amountCents);
  const creditCents = sumBy(payments, (payment) => payment.creditCents ?? 0);
  const balanceCents = invoice.totalCents - paidCents - creditCents;

  if (invoice.status === "void" && paidCents === 0) {
    return { status: "void", paidCents, balanceCents: 0 };
  }
  if (invoice.status === "draft" && payments.length === 0) {
    return { status: "draft", paidCents, balanceCents };
  }
  if (balanceCents <= 0) return { status: "paid", paidCents, balanceCents };
  return { status: paidCents > 0 ? "partial" : "sent", paidCents, balanceCents };
}

/** Whether the client owes money on an invoice with `status`. */
export function isOpenStatus(status: InvoiceStatus): boolean {
  return status === "sent" || status === "partial";
}

/** Days past the due date; 0 through the due date itself, and for an invoice that is not open. */
export function countDaysLate(
  invoice: { status: InvoiceStatus; dueAt: LocalDate },
  today: LocalDate,
): number {
  return isOpenStatus(invoice.status) ? Math.max(countDaysBetween(invoice.dueAt, today), 0) : 0;
}

/** The earliest due date that is at most `AGING_THRESHOLD_DAYS` late. */
export function getAgingThresholdDate(today: LocalDate): LocalDate {
  return addDays(today, -AGING_THRESHOLD_DAYS);
}
