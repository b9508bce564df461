import type { QuoteDetail } from "@/database/repositories/quote-details";
import { getQuoteSendOptions } from "@/hooks/documents/billing-send-options";

import { type BillingDocument, useBillingDocument } from "./use-billing-document";

export function useQuoteDocument(quote: QuoteDetail): BillingDocument {
  return useBillingDocument(getQuoteSendOptions(quote));
}
