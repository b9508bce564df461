import { addDays, type LocalDate } from "@/domain/dates";
import type { ClientData, InvoiceData, PaymentData, PaymentMethod } from "@/domain/entities";
import type { Settings } from "@/domain/settings";

import type { DocumentInput } from "./documents";
import type { InvoiceStatus } from "./invoice-balance";

/** The fields of an invoice that its editor sets. */
export type InvoiceInput = DocumentInput & Pick<InvoiceData, "quoteIds" | "issuedAt" | "dueAt">;

/** The content of an invoice that is created from a job or from quotes. */
export type NewInvoiceInput = Omit<
  InvoiceInput,
  "issuedAt" | "dueAt" | "discountCents" | "taxRate"
> &
  Partial<Pick<InvoiceInput, "discountCents" | "taxRate">>;

/** The fields of a payment that its form edits. */
export type PaymentInput = Pick<PaymentData, "amountCents" | "method" | "date" | "reference">;

interface SavedInvoice {
  status: InvoiceStatus;
  data: InvoiceData;
}

export const INVOICE_STATUS_LABELS: Record<InvoiceStatus, string> = {
  draft: "Draft",
  sent: "Sent",
  partial: "Partial",
  paid: "Paid",
  void: "Void",
};

export const PAYMENT_METHODS = [
  "cash",
  "check",
  "card",
  "link",
  "other",
] as const satisfies PaymentMethod[];

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: "Cash",
  check: "Check",
  card: "Card",
  link: "Link",
  other: "Other",
};

/** Applies the client's payment terms, or else the business default. */
export function calculateDueDate(
  issuedAt: LocalDate,
  client: ClientData | undefined,
  settings: Settings,
): LocalDate {
  return addDays(issuedAt, client?.paymentTermsDays ?? settings.documents.paymentTermsDays);
}

/**
 * Returns the stored data if `invoice` was issued to the client `clientId`. A save then keeps its
 * exemption and snapshots; otherwise the save takes them from the current records.
 */
export function findIssuedData(
  invoice: SavedInvoice | undefined,
  clientId: string,
): InvoiceData | undefined {
  const isIssued = invoice !== undefined && invoice.status !== "draft";
  return isIssued && invoice.data.clientId === clientId ? invoice.data : undefined;
}
