import type { PaymentInput } from "@/domain/billing/invoices";
import type { InvoiceData, PaymentData, PaymentLinkData } from "@/domain/entities";

import { DEFAULT_DATE, MISSING_RECORD_ID } from "./defaults";
import { buildDocumentContent } from "./documents";

export function buildInvoice(overrides: Partial<InvoiceData> = {}): InvoiceData {
  return {
    number: "INV-00001",
    clientId: MISSING_RECORD_ID,
    quoteIds: [],
    issuedAt: DEFAULT_DATE,
    dueAt: DEFAULT_DATE,
    status: "sent",
    ...buildDocumentContent(overrides),
    ...overrides,
  };
}

export function buildPaymentInput(overrides: Partial<PaymentInput> = {}): PaymentInput {
  return { amountCents: 10000, method: "cash", date: DEFAULT_DATE, ...overrides };
}

export function buildPayment(overrides: Partial<PaymentData> = {}): PaymentData {
  return {
    ...(overrides.quoteId === undefined && { invoiceId: MISSING_RECORD_ID }),
    ...buildPaymentInput(),
    ...overrides,
  };
}

export function buildPaymentLink(overrides: Partial<PaymentLinkData> = {}): PaymentLinkData {
  return {
    invoiceId: MISSING_RECORD_ID,
    url: "https://pay.example.com/link_1",
    providerRef: "link_1",
    amountCents: 10000,
    status: "active",
    ...overrides,
  };
}
