import type { InvoiceDetail } from "@/database/repositories/invoice-details";
import { getInvoiceSendOptions } from "@/hooks/documents/billing-send-options";

import { type BillingDocument, useBillingDocument } from "./use-billing-document";

export function useInvoiceDocument(invoice: InvoiceDetail): BillingDocument {
  return useBillingDocument(getInvoiceSendOptions(invoice));
}
