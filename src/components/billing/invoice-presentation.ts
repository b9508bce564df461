import type { IconName } from "@/components/shared/icon";
import { countDaysLate, type InvoiceStatus } from "@/domain/billing/invoice-balance";
import { INVOICE_STATUS_LABELS } from "@/domain/billing/invoices";
import { formatShortDate } from "@/domain/date-format";
import { countDaysBetween, type LocalDate } from "@/domain/dates";
import type { InvoiceData, PaymentMethod } from "@/domain/entities";
import { formatMoney } from "@/domain/money";
import type { Tone } from "@/theme/colors";
import { formatCount } from "@/utils/text";

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: "neutral",
  sent: "info",
  partial: "warning",
  paid: "success",
  void: "neutral",
};

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: "payments",
  check: "edit-note",
  card: "credit-card",
  link: "link",
  other: "account-balance",
};

/** The status badge of an invoice. Being late takes precedence over "Sent" and "Partial". */
export function getInvoiceBadge(
  {
    status,
    balanceCents,
    data,
  }: { status: InvoiceStatus; balanceCents: number; data: InvoiceData },
  today: LocalDate,
): { label: string; tone: Tone } {
  if (status === "paid" && balanceCents < 0) {
    return { label: `${formatMoney(-balanceCents)} overpaid`, tone: "success" };
  }
  const daysLate = countDaysLate({ status, dueAt: data.dueAt }, today);
  if (daysLate === 0) return { label: INVOICE_STATUS_LABELS[status], tone: STATUS_TONES[status] };
  return { label: `${formatCount(daysLate, "day")} late`, tone: "danger" };
}

/** "due today", "due tomorrow" or "due Feb 4" */
export function formatDueDate(dueAt: LocalDate, today: LocalDate): string {
  const daysUntilDue = countDaysBetween(today, dueAt);
  if (daysUntilDue === 0) return "due today";
  return daysUntilDue === 1 ? "due tomorrow" : `due ${formatShortDate(dueAt, today)}`;
}
