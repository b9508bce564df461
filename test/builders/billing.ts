import type { InvoiceData, PaymentData } from "@/domain/entities";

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

export function buildPayment(overrides: Partial<PaymentData> = {}): PaymentData {
  return {
    ...(overrides.quoteId === undefined && { invoiceId: MISSING_RECORD_ID }),
    amountCents: 10000,
    method: "cash",
    date: DEFAULT_DATE,
    ...overrides,
  };
}
