import { addDays, countDaysBetween, type LocalDate } from "@/domain/dates";
import type { InvoiceData, PaymentData } from "@/domain/entities";
import { isDeposit, isProviderPayment, sumPayments } from "@/domain/payments/payments";
import { sumBy } from "@/utils/collections";

export type InvoiceStatus = InvoiceData["status"] | "partial" | "paid";

export interface InvoiceBalance {
  status: InvoiceStatus;
  /** Payments and deposits, less refunds. */
  paidCents: number;
  /** The amount by which refunds lower what is owed. */
  creditCents: number;
  /** Negative when the invoice is overpaid. */
  balanceCents: number;
}

type BalancePayment = Pick<PaymentData, "amountCents" | "creditCents" | "quoteId" | "providerRef">;

/** The days late that divide the two overdue groups of the aging summary. */
const AGING_THRESHOLD_DAYS = 30;

export const AGING_GROUPS = [
  { field: "notDueCents", label: "Not due yet" },
  { field: "overdueCents", label: `1–${AGING_THRESHOLD_DAYS} days late` },
  { field: "longOverdueCents", label: `Over ${AGING_THRESHOLD_DAYS} days` },
] as const;

/**
 * The credit of each of `payments`, which are in date order. The server credits a provider's refund
 * without knowing of an overpayment, so that credit is limited to the balance that the refund leaves.
 */
export function listAppliedCredits(
  totalCents: number,
  payments: readonly BalancePayment[],
): number[] {
  let balanceCents = totalCents;
  return payments.map((payment) => {
    const { amountCents, creditCents = 0 } = payment;
    const owedCents = Math.max(balanceCents - amountCents, 0);
    const appliedCents = isProviderPayment(payment)
      ? Math.min(creditCents, owedCents)
      : creditCents;
    balanceCents -= amountCents + appliedCents;
    return appliedCents;
  });
}

/**
 * Derives the status and balance. Payments take precedence over the stored status, because one
 * device can void an invoice or edit its draft while another records money against it. Deposits
 * do not: they belong to the quote, and move to its next invoice.
 */
export function calculateInvoiceBalance(
  invoice: Pick<InvoiceData, "status" | "totalCents">,
  payments: readonly BalancePayment[],
): InvoiceBalance {
  const directPayments = payments.filter((payment) => !isDeposit(payment));
  if (invoice.status === "void" && sumPayments(directPayments) === 0) {
    return { status: "void", paidCents: 0, creditCents: 0, balanceCents: 0 };
  }

  const paidCents = sumPayments(payments);
  const creditCents = sumBy(listAppliedCredits(invoice.totalCents, payments), (cents) => cents);
  const balanceCents = invoice.totalCents - paidCents - creditCents;
  const amounts = { paidCents, creditCents, balanceCents };

  if (invoice.status === "draft" && directPayments.length === 0) {
    return { status: "draft", ...amounts };
  }
  if (balanceCents <= 0) return { status: "paid", ...amounts };
  return { status: paidCents > 0 ? "partial" : "sent", ...amounts };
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
